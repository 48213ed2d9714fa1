"""Production settings from environment variables.

gunicorn's master process imports this module, so it uses the standard library only.
"""

import os
import sys
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import urlsplit

REQUIRED_VARIABLES = (
    "SECRET_KEY",
    "DATABASE_URL",
    "REDIS_URL",
    "PUBLIC_URL",
    "OPERATOR_CONTACT",
    "PHOTO_DIRECTORY",
    "MAIL_SERVER",
    "MAIL_SENDER",
)
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
DATABASE_SCHEMES = ("postgresql", "postgres", "postgresql+psycopg")
MAIL_SECURITY_MODES = ("starttls", "tls", "none")


class SettingsError(Exception):
    """Its message is one line that names the variable, and never contains a secret value."""


@dataclass(frozen=True, kw_only=True, repr=False)
class Settings:
    secret_key: str
    database_url: str
    database_timeout_seconds: int
    redis_url: str
    public_url: str
    operator_contact: str
    photo_directory: Path
    proxy_count: int
    mail_server: str
    mail_port: int
    mail_security: str
    mail_username: str | None
    mail_password: str | None
    mail_sender: str


def load_settings_or_exit() -> Settings:
    try:
        return parse_settings(os.environ)
    except SettingsError as error:
        sys.exit(f"Cueline cannot start: {error}")


def parse_settings(environment: Mapping[str, str]) -> Settings:
    variables = {name: value for name, value in environment.items() if value.strip()}
    missing_names = [name for name in REQUIRED_VARIABLES if name not in variables]
    if missing_names:
        raise SettingsError(f"missing environment variables: {', '.join(missing_names)}")
    if ("MAIL_USERNAME" in variables) != ("MAIL_PASSWORD" in variables):
        raise SettingsError("MAIL_USERNAME and MAIL_PASSWORD must be set together")
    if "@" not in variables["MAIL_SENDER"]:
        raise SettingsError("MAIL_SENDER must contain an e-mail address")
    mail_security = variables.get("MAIL_SECURITY", "starttls")
    if mail_security not in MAIL_SECURITY_MODES:
        raise SettingsError(f"MAIL_SECURITY must be one of {', '.join(MAIL_SECURITY_MODES)}")
    return Settings(
        secret_key=parse_secret_key(variables["SECRET_KEY"]),
        database_url=parse_url(variables, "DATABASE_URL", DATABASE_SCHEMES),
        database_timeout_seconds=parse_integer(variables, "DATABASE_TIMEOUT_SECONDS", 10, 1, 300),
        redis_url=parse_url(variables, "REDIS_URL", ("redis", "rediss")),
        public_url=parse_url(variables, "PUBLIC_URL", ("https", "http")),
        operator_contact=variables["OPERATOR_CONTACT"],
        photo_directory=parse_photo_directory(variables["PHOTO_DIRECTORY"]),
        proxy_count=parse_integer(variables, "PROXY_COUNT", 0, 0, 10),
        mail_server=variables["MAIL_SERVER"],
        mail_port=parse_integer(variables, "MAIL_PORT", 587, 1, 65535),
        mail_security=mail_security,
        mail_username=variables.get("MAIL_USERNAME"),
        mail_password=variables.get("MAIL_PASSWORD"),
        mail_sender=variables["MAIL_SENDER"],
    )


def parse_secret_key(value: str) -> str:
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise SettingsError(
            f"SECRET_KEY must have at least {MIN_SECRET_LENGTH} random characters; "
            "generate one with `openssl rand -hex 32`"
        )
    return value


def parse_url(variables: Mapping[str, str], name: str, schemes: tuple[str, ...]) -> str:
    value = variables[name]
    try:
        parts = urlsplit(value)
        is_valid = parts.scheme in schemes and "://" in value and parts.port != 0
    except ValueError:
        is_valid = False
    if not is_valid:
        raise SettingsError(f"{name} must be a valid URL that starts with {schemes[0]}://")
    return value


def parse_integer(
    variables: Mapping[str, str], name: str, default: int, minimum: int, maximum: int
) -> int:
    value = variables.get(name, str(default))
    if not value.isdecimal() or not minimum <= int(value) <= maximum:
        raise SettingsError(f"{name}={value!r} must be an integer from {minimum} to {maximum}")
    return int(value)


def parse_photo_directory(value: str) -> Path:
    directory = Path(value).absolute()
    if not (os.access(directory, os.W_OK) and directory.is_dir()):
        raise SettingsError(f"PHOTO_DIRECTORY={value!r} must be an existing, writable directory")
    return directory

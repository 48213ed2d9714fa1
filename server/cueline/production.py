"""Construction of the production application from environment variables."""

import os
from collections.abc import Mapping
from pathlib import Path

from flask import Flask

from cueline.app import create_app
from cueline.core.config import Config, build_config
from cueline.core.mail import SmtpMailSender
from cueline.core.photo_storage import DirectoryPhotoStorage
from cueline.core.realtime import RedisEventPublisher
from cueline.core.services import Services
from cueline.notifications.push import SocketPushSender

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
MAIL_SECURITY_MODES = ("starttls", "tls", "none")


class ConfigurationError(Exception):
    pass


def load_config(environment: Mapping[str, str]) -> Config:
    missing_names = [name for name in REQUIRED_VARIABLES if not environment.get(name)]
    if missing_names:
        raise ConfigurationError(f"Missing environment variables: {', '.join(missing_names)}")
    secret_key = environment["SECRET_KEY"]
    if len(secret_key) < MIN_SECRET_LENGTH or len(set(secret_key)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ConfigurationError(
            f"SECRET_KEY must have at least {MIN_SECRET_LENGTH} random characters; "
            "generate one with `openssl rand -hex 32`"
        )
    mail_security = environment.get("MAIL_SECURITY", "starttls")
    if mail_security not in MAIL_SECURITY_MODES:
        raise ConfigurationError(f"MAIL_SECURITY={mail_security!r} is not in {MAIL_SECURITY_MODES}")
    return build_config(
        database_url=environment["DATABASE_URL"],
        redis_url=environment["REDIS_URL"],
        secret_key=secret_key,
        public_url=environment["PUBLIC_URL"],
        operator_contact=environment["OPERATOR_CONTACT"],
    ) | {
        "PROXY_COUNT": int(environment.get("PROXY_COUNT", "0")),
        "PHOTO_DIRECTORY": Path(environment["PHOTO_DIRECTORY"]),
        "MAIL_SERVER": environment["MAIL_SERVER"],
        "MAIL_PORT": int(environment.get("MAIL_PORT", "587")),
        "MAIL_USE_TLS": mail_security == "starttls",
        "MAIL_USE_SSL": mail_security == "tls",
        "MAIL_USERNAME": environment.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": environment.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": environment["MAIL_SENDER"],
    }


def create_production_app() -> Flask:
    config = load_config(os.environ)
    event_publisher = RedisEventPublisher(config["REDIS_URL"], config["SOCKETIO_CHANNEL"])
    services = Services(
        mail_sender=SmtpMailSender(),
        push_sender=SocketPushSender(event_publisher),
        event_publisher=event_publisher,
        photo_storage=DirectoryPhotoStorage(config["PHOTO_DIRECTORY"]),
    )
    return create_app(config, services)

import pytest

from cueline.production import build_production_config
from cueline.settings import REQUIRED_VARIABLES, SettingsError, parse_settings
from dev.processes import build_production_environment


@pytest.fixture
def environment(tmp_path):
    return build_production_environment("postgresql://localhost/cueline", tmp_path)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_blank_required_variable_is_named(environment, name):
    with pytest.raises(SettingsError, match=f"missing environment variables: {name}$"):
        parse_settings(environment | {name: " "})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "0123456789abcdef"),
        ("SECRET_KEY", "changeme" * 8),
        ("DATABASE_URL", "sqlite:///cueline.db"),
        ("DATABASE_URL", "postgresql://localhost:port/cueline"),
        ("DATABASE_TIMEOUT_SECONDS", "0"),
        ("REDIS_URL", "localhost:6379"),
        ("PUBLIC_URL", "cueline.example.com"),
        ("PHOTO_DIRECTORY", "missing/directory"),
        ("PROXY_COUNT", "-1"),
        ("MAIL_PORT", "smtp"),
        ("MAIL_SECURITY", "ssl"),
        ("MAIL_SENDER", "Cueline"),
        ("MAIL_USERNAME", "cueline"),
    ],
)
def test_invalid_variable_is_named(environment, name, value):
    with pytest.raises(SettingsError, match=f"^{name}"):
        parse_settings(environment | {name: value})


def test_error_does_not_repeat_a_password(environment):
    with pytest.raises(SettingsError) as raised:
        parse_settings(environment | {"DATABASE_URL": "mysql://cueline:quillfeather@localhost/db"})

    assert "quillfeather" not in str(raised.value)


def test_mail_is_encrypted_by_default(environment):
    del environment["MAIL_SECURITY"]

    assert build_production_config(parse_settings(environment))["MAIL_USE_TLS"]

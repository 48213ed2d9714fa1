"""Construction of the production application."""

from flask import Flask

from cueline.app import create_app
from cueline.core.config import Config, build_config
from cueline.core.mail import SmtpMailSender
from cueline.core.photo_storage import DirectoryPhotoStorage
from cueline.core.realtime import RedisEventPublisher
from cueline.core.services import Services
from cueline.notifications.push import SocketPushSender
from cueline.settings import Settings


def build_production_config(settings: Settings) -> Config:
    return build_config(
        database_url=settings.database_url,
        redis_url=settings.redis_url,
        secret_key=settings.secret_key,
        public_url=settings.public_url,
        operator_contact=settings.operator_contact,
    ) | {
        "PROXY_COUNT": settings.proxy_count,
        "MAIL_SERVER": settings.mail_server,
        "MAIL_PORT": settings.mail_port,
        "MAIL_USE_TLS": settings.mail_security == "starttls",
        "MAIL_USE_SSL": settings.mail_security == "tls",
        "MAIL_USERNAME": settings.mail_username,
        "MAIL_PASSWORD": settings.mail_password,
        "MAIL_DEFAULT_SENDER": settings.mail_sender,
    }


def create_production_app(settings: Settings) -> Flask:
    config = build_production_config(settings)
    event_publisher = RedisEventPublisher(config["REDIS_URL"], config["SOCKETIO_CHANNEL"])
    services = Services(
        mail_sender=SmtpMailSender(),
        push_sender=SocketPushSender(event_publisher),
        event_publisher=event_publisher,
        photo_storage=DirectoryPhotoStorage(settings.photo_directory),
    )
    return create_app(config, services)

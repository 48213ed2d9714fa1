"""Development entry point: the real application with recording senders and the /dev routes."""

import re

from flask import Flask
from flask_cors import CORS

from cueline import app as application
from cueline.core.photo_storage import DirectoryPhotoStorage
from cueline.core.rate_limits import limiter
from cueline.core.realtime import RedisEventPublisher
from cueline.core.services import Services
from cueline.notifications.push import SocketPushSender
from dev.outbox import Outbox, RecordingMailSender, RecordingPushSender
from dev.routes import BLUEPRINTS
from dev.settings import SERVER_DIRECTORY, build_development_config

# The preview, and 10.0.2.2, which is the host's loopback address inside the Android emulator.
LOCAL_ORIGIN_PATTERN = re.compile(r"^http://(localhost|127\.0\.0\.1|10\.0\.2\.2)(:\d+)?$")
PHOTO_DIRECTORY = SERVER_DIRECTORY / "instance" / "photos"


def is_local_origin(origin: str | None) -> bool:
    return origin is not None and LOCAL_ORIGIN_PATTERN.match(origin) is not None


def create_app() -> Flask:
    config = build_development_config()
    config["SOCKETIO_ALLOWED_ORIGINS"] = is_local_origin
    event_publisher = RedisEventPublisher(config["REDIS_URL"], config["SOCKETIO_CHANNEL"])
    services = Services(
        mail_sender=RecordingMailSender(Outbox(config, "mail")),
        push_sender=RecordingPushSender(Outbox(config, "push"), SocketPushSender(event_publisher)),
        event_publisher=event_publisher,
        photo_storage=DirectoryPhotoStorage(PHOTO_DIRECTORY),
    )
    app = application.create_app(config, services)
    CORS(app, origins=[LOCAL_ORIGIN_PATTERN], expose_headers=["Retry-After"], max_age=3600)
    for blueprint in BLUEPRINTS:
        limiter.exempt(blueprint)
        app.register_blueprint(blueprint, url_prefix="/dev")
    return app

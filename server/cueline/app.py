from pathlib import Path

from flask import Flask
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from cueline import features
from cueline.accounts.authentication import authenticate_request
from cueline.accounts.sockets import create_socket_server
from cueline.core.config import Config
from cueline.core.database import db
from cueline.core.error_handlers import register_error_handlers
from cueline.core.jobs import create_celery
from cueline.core.json_provider import OrjsonProvider
from cueline.core.log_context import enable_request_logging
from cueline.core.openapi import create_api
from cueline.core.rate_limits import limiter
from cueline.core.services import Services
from cueline.core.transaction import finish_read_transaction

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(config: Config, services: Services) -> Flask:
    app = Flask("cueline", static_folder=None)
    app.config.from_mapping(config)
    app.json = OrjsonProvider(app)
    app.extensions["services"] = services

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    JWTManager(app)
    Mail(app)
    app.extensions["celery"] = create_celery(app, features.INTERVAL_BY_PERIODIC_TASK)

    enable_request_logging(app)
    # Authentication precedes the limiter, which counts per user.
    app.before_request(authenticate_request)
    limiter.init_app(app)
    app.after_request(finish_read_transaction)
    register_features(app)
    register_error_handlers(app)

    # ProxyFix wraps Socket.IO, which compares the Origin with the forwarded scheme and host.
    create_socket_server(app)
    proxy_count = app.config["PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def register_features(app: Flask) -> None:
    api = app.extensions["api"] = create_api(app)
    for api_blueprint in features.API_BLUEPRINTS:
        api.register_blueprint(api_blueprint)
    for page_blueprint in features.PAGE_BLUEPRINTS:
        app.register_blueprint(page_blueprint)
    for command in features.COMMANDS:
        app.cli.add_command(command)

"""Flask configuration that is the same for every entry point."""

from datetime import timedelta
from typing import Any

import orjson
from sqlalchemy import make_url

Config = dict[str, Any]

MAX_BODY_BYTES = 64 * 1024
# No query is long enough to repay compilation. The default page cost, which assumes a spinning
# disk, turns lookups of a few hundred ids into table scans.
POSTGRESQL_OPTIONS = "-c timezone=UTC -c jit=off -c random_page_cost=1.1"
REDIS_TIMEOUT_SECONDS = 1
REDIS_TIMEOUT_OPTIONS = {
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
}


def build_config(
    *, database_url: str, redis_url: str, secret_key: str, public_url: str, operator_contact: str
) -> Config:
    """Return the base configuration, which an entry point may extend or override."""
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    # Prefixing keys and channels with the database name lets installations share one Redis.
    redis_prefix = f"{url.database}:"
    return {
        "SECRET_KEY": secret_key,
        "PUBLIC_URL": public_url.rstrip("/"),
        "OPERATOR_CONTACT": operator_contact,
        "PROXY_COUNT": 0,
        "MAX_CONTENT_LENGTH": MAX_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": 10,
            "max_overflow": 10,
            "pool_timeout": 10,
            "pool_pre_ping": True,
            "hide_parameters": True,
            "json_deserializer": orjson.loads,
            "connect_args": {"connect_timeout": 3, "options": POSTGRESQL_OPTIONS},
        },
        "REDIS_URL": redis_url,
        "REDIS_PREFIX": redis_prefix,
        "SOCKETIO_MESSAGE_QUEUE": redis_url,
        "SOCKETIO_CHANNEL": f"{redis_prefix}socketio",
        "SOCKETIO_ASYNC_MODE": "gevent",
        "SOCKETIO_ALLOWED_ORIGINS": None,
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(minutes=15),
        "JWT_REFRESH_TOKEN_EXPIRES": timedelta(days=90),
        "RATELIMIT_STORAGE_URI": redis_url,
        "RATELIMIT_STORAGE_OPTIONS": dict(REDIS_TIMEOUT_OPTIONS),
        "RATELIMIT_KEY_PREFIX": redis_prefix,
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        # Only the first failing request falls back; without this, concurrent ones answer 500.
        "RATELIMIT_SWALLOW_ERRORS": True,
        "CELERY": {
            "broker_url": redis_url,
            "broker_transport_options": {
                "global_keyprefix": redis_prefix,
                # A killed worker's task runs again while its sign-in code is still valid.
                "visibility_timeout": 120,
                # A request that enqueues a task tries to connect twice, without a pause.
                "max_retries": 1,
                "interval_start": 0,
                # A worker's blocking read has no timeout, and must notice a vanished host.
                "socket_keepalive": True,
                **REDIS_TIMEOUT_OPTIONS,
            },
            "broker_connection_retry_on_startup": True,
            "broker_connection_max_retries": None,
            # A sign-in code must not wait in the prefetch buffer of a busy process.
            "worker_prefetch_multiplier": 1,
            "task_publish_retry": False,
            "task_ignore_result": True,
        },
        "API_TITLE": "Cueline",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
    }

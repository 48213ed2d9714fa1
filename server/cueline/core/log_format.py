"""Logs as one JSON object a line, without personal data or credentials.

gunicorn's master process imports this module, so it uses the standard library only.
"""

import json
import logging
import re
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any

context_fields: ContextVar[dict[str, Any]] = ContextVar("context_fields")
"""Fields of the current request or task, which every record receives."""

REDACTED = "[redacted]"
MAX_TEXT_LENGTH = 2000
# The application logs none of these, but libraries and exceptions quote their input.
SENSITIVE_PATTERN = re.compile(
    "|".join(
        [
            r"(?s:DETAIL: .*)",  # PostgreSQL's copy of a row or key
            r"(?<=\S)\?[^\s'\"]+",  # query string
            r"(?<=/p/)\w+|(?<=/photos/)\w+",  # public page token, photo key
            r"eyJ[\w.-]+",  # JSON Web Token
            r"\w[^\s<(\"@]{0,254}@[^\s>)\"']+",  # e-mail address, URL with a password
            r"(?<![\w.-])\d{6}(?![\w-])",  # sign-in code
            r"(?<![\w.:])-?\d{1,3}\.\d{3,}(?![\w.])",  # latitude or longitude
        ]
    )
)


def redact_text(text: str) -> str:
    return SENSITIVE_PATTERN.sub(REDACTED, text[:MAX_TEXT_LENGTH])


def describe_exception(error: BaseException) -> dict[str, Any]:
    description: dict[str, Any] = {
        "type": type(error).__name__,
        "message": redact_text(str(error)),
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if error.__cause__ is not None:
        description["cause"] = describe_exception(error.__cause__)
    return description


class JsonFormatter(logging.Formatter):
    """Adds the dictionary passed as `extra={"fields": ...}`, which is not redacted."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "pid": record.process,
            "message": redact_text(record.getMessage()),
            **context_fields.get({}),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1] is not None:
            entry["exception"] = describe_exception(record.exc_info[1])
        return json.dumps(entry)


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"level": "INFO", "handlers": ["stderr"]},
    "loggers": {
        "gunicorn.error": {"level": "INFO", "propagate": True},
        # gunicorn's access log has whole URLs; `log_context` logs route patterns instead.
        "gunicorn.access": {"level": "WARNING"},
        # At INFO these log every packet, and the handshake packet has an access token.
        "engineio": {"level": "WARNING"},
        "socketio": {"level": "WARNING"},
        "flask-limiter": {"level": "WARNING"},
        # Celery's process pool turns propagation off for this logger.
        "multiprocessing": {"level": "WARNING", "handlers": ["stderr"], "propagate": False},
        "alembic": {"level": "WARNING"},
    },
}

"""Request ids, and the log fields of the current request or task."""

import logging
import logging.config
import re
import time
from typing import Any
from uuid import uuid4

from celery import signals
from flask import Flask, Response, g, request

from cueline.core.log_format import LOGGING_CONFIG, context_fields

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f-]{32,36}")


def enable_request_logging(app: Flask) -> None:
    """Call before registering other request hooks, so that their refusals are logged too."""
    app.before_request(start_request_log)
    app.after_request(finish_request_log)
    app.teardown_request(clear_context_fields)


def start_request_log() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_valid = REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
    g.request_id = proxy_request_id if is_valid else uuid4().hex
    g.request_start_time = time.perf_counter()
    context_fields.set({"requestId": g.request_id})


def finish_request_log(response: Response) -> Response:
    """Log the route's pattern, because a path can contain a token."""
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.request_start_time) * 1000, 1),
    }
    logger.info("Request finished", extra={"fields": fields})
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response


def clear_context_fields(error: BaseException | None = None, **signal_arguments: Any) -> None:
    context_fields.set({})


def enable_task_logging() -> None:
    """Replace Celery's log configuration."""
    signals.setup_logging.connect(configure_logging)
    signals.task_prerun.connect(start_task_log)
    signals.task_postrun.connect(clear_context_fields)


def configure_logging(**signal_arguments: Any) -> None:
    logging.config.dictConfig(LOGGING_CONFIG)
    logging.captureWarnings(True)


def start_task_log(task: Any, task_id: str, **signal_arguments: Any) -> None:
    request_id = (task.request.headers or {}).get("requestId")
    context_fields.set({"requestId": request_id, "task": task.name, "taskId": task_id})


@signals.before_task_publish.connect
def add_request_id_header(headers: dict[str, Any], **signal_arguments: Any) -> None:
    """Give a task the id of the request that enqueued it."""
    headers["requestId"] = context_fields.get({}).get("requestId")

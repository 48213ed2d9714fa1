"""Conversion of every exception into the one error shape."""

import logging
from typing import Any

from flask import Flask, Response, jsonify
from flask.typing import ResponseReturnValue
from werkzeug.exceptions import HTTPException

from cueline.core import errors
from cueline.core.database import DATABASE_FAILURES
from cueline.core.errors import RefusalError
from cueline.core.localization import localize_text

logger = logging.getLogger(__name__)

REFUSAL_BY_STATUS_CODE = {
    refusal.status_code: refusal
    for refusal in (
        errors.FORBIDDEN,
        errors.NOT_FOUND,
        errors.METHOD_NOT_ALLOWED,
        errors.PAYLOAD_TOO_LARGE,
        errors.RATE_LIMITED,
        errors.INTERNAL_ERROR,
        errors.SERVICE_UNAVAILABLE,
    )
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(RefusalError, build_refusal_response)
    app.register_error_handler(HTTPException, handle_http_exception)
    for error_class in DATABASE_FAILURES:
        app.register_error_handler(error_class, handle_database_failure)


def build_refusal_response(error: RefusalError) -> Response:
    body: dict[str, Any] = {
        "error": error.refusal.code,
        "message": localize_text(error.refusal.message, **error.values),
    }
    if error.details is not None:
        body["details"] = error.details
    response = jsonify(body)
    response.status_code = error.refusal.status_code
    return response


def handle_http_exception(error: HTTPException) -> ResponseReturnValue:
    """Answer Werkzeug's errors. Flask logs an unhandled exception and passes it here as a 500."""
    if error.response is not None:
        return error
    refusal = REFUSAL_BY_STATUS_CODE.get(error.code or 500, errors.BAD_REQUEST)
    response = build_refusal_response(RefusalError(refusal))
    response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    return response


def handle_database_failure(error: Exception) -> Response:
    logger.error("Database operation failed", exc_info=error)
    return build_refusal_response(RefusalError(errors.SERVICE_UNAVAILABLE))

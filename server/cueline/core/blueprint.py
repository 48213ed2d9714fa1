"""The blueprint class of API routes."""

from collections.abc import Callable
from typing import Any, NoReturn

import flask_smorest
from flask import Request
from marshmallow import Schema, ValidationError, missing
from webargs.flaskparser import FlaskParser

from cueline.core.access import AccessLevel, get_access_level
from cueline.core.errors import PAYLOAD_TOO_LARGE, VALIDATION_FAILED, RefusalError
from cueline.core.schemas import convert_to_camel_case


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        """Parse with the app's JSON provider. An empty body counts as an empty object."""
        body = req.get_data()
        # Werkzeug truncates a chunked body at the limit without an error.
        if req.content_length is None and len(body) == req.max_content_length:
            raise RefusalError(PAYLOAD_TOO_LARGE)
        return req.get_json(force=True) if body else missing

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        (location_messages,) = error.messages_dict.values()
        message_by_field = flatten_messages(location_messages)
        field_name, message = next(iter(message_by_field.items()))
        raise RefusalError(
            VALIDATION_FAILED, {"fields": message_by_field}, cause=f"{field_name}: {message}"
        )


def flatten_messages(messages: Any, path: str = "") -> dict[str, str]:
    """Map the dotted path of each invalid field to its first message."""
    if not isinstance(messages, dict):
        return {path: str(messages[0])}
    message_by_field: dict[str, str] = {}
    for key, nested_messages in messages.items():
        message_by_field |= flatten_messages(nested_messages, f"{path}.{key}".lstrip("."))
    return message_by_field


class Blueprint(flask_smorest.Blueprint):
    """Its name is the OpenAPI tag, and each view's name in camelCase is the operation id."""

    ARGUMENTS_PARSER = RequestParser()

    def body(self, schema: type[Schema]) -> Any:
        """Validate the JSON body and pass its fields as keyword arguments."""
        return self.arguments(schema, as_kwargs=True)

    def query(self, schema: type[Schema]) -> Any:
        """Validate the query string and pass its fields as keyword arguments."""
        return self.arguments(schema, location="query", as_kwargs=True)

    def add_url_rule(
        self, rule: str, endpoint: str | None, view_func: Callable[..., Any], **options: Any
    ) -> None:
        documentation: dict[str, Any] = {"operationId": convert_to_camel_case(view_func.__name__)}
        if get_access_level(view_func) is AccessLevel.ANONYMOUS:
            documentation["security"] = []
        super().add_url_rule(rule, endpoint, self.doc(**documentation)(view_func), **options)

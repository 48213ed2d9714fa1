"""Generation of the OpenAPI document."""

from typing import Any

import flask_smorest
from apispec.ext.marshmallow import MarshmallowPlugin
from apispec.ext.marshmallow.openapi import OpenAPIConverter
from flask import Flask
from marshmallow import fields

from cueline.core.schemas import ErrorSchema


class NamedEnumConverter(OpenAPIConverter):
    """Documents each enum once as a component, which gives the app's client a named type."""

    def field2property(self, field: fields.Field[Any]) -> dict[str, Any]:
        if not isinstance(field, fields.Enum):
            return super().field2property(field)
        name = field.enum.__name__
        if name not in self.spec.components.schemas:
            values = [member.value for member in field.enum]
            self.spec.components.schema(name, {"type": "string", "enum": values})
        reference = {"$ref": f"#/components/schemas/{name}"}
        return {"anyOf": [reference, {"type": "null"}]} if field.allow_none else reference


class NamedEnumPlugin(MarshmallowPlugin):
    Converter = NamedEnumConverter


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


def create_api(app: Flask) -> Api:
    api = Api(
        app, spec_kwargs={"marshmallow_plugin": NamedEnumPlugin(), "security": [{"bearer": []}]}
    )
    api.spec.components.security_scheme(
        "bearer", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    return api

"""Dumping of response schemas, several times faster than marshmallow's generic loop.

marshmallow resolves each field's attribute, default and format again for every object. Here they
are resolved once per field.
"""

from collections.abc import Callable
from datetime import date, datetime
from functools import partial
from operator import attrgetter
from typing import Any, NamedTuple

from marshmallow import fields

Converter = Callable[[Any], Any]

CONVERTER_BY_FIELD_CLASS: dict[type, Converter] = {
    fields.Boolean: bool,
    fields.Date: date.isoformat,
    fields.DateTime: datetime.isoformat,
    fields.Float: float,
    fields.Integer: int,
    fields.String: str,
    fields.UUID: str,
}


class FieldDumper(NamedTuple):
    key: str
    get_value: Callable[[Any], Any]
    convert: Converter
    """Called for values other than None."""


def build_field_dumper(name: str, field: fields.Field[Any], attribute_path: str) -> FieldDumper:
    """A field of a class that this module does not know serializes itself."""
    key = field.data_key or name
    converter = find_converter(field)
    if converter is None:
        return FieldDumper(key, partial(field.serialize, name), lambda value: value)
    return FieldDumper(key, attrgetter(attribute_path), converter)


def find_converter(field: fields.Field[Any]) -> Converter | None:
    if type(field) is fields.Enum and field.by_value:
        return {member: member.value for member in field.enum}.__getitem__
    if type(field) is fields.Nested:
        return field.schema.dump
    if type(field) is fields.List and (convert_item := find_converter(field.inner)):
        return lambda items: list(map(convert_item, items))
    return CONVERTER_BY_FIELD_CLASS.get(type(field))

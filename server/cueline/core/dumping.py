"""Dumping of response schemas, several times faster than marshmallow's generic loop.

marshmallow resolves each field's attribute, default and format again for every object. Here they
are resolved once per schema, and one call reads all attributes of an object.
"""

from collections.abc import Callable, Sequence
from datetime import date, datetime
from operator import attrgetter
from typing import Any, NamedTuple

from marshmallow import fields

Converter = Callable[[Any], Any]


def keep_value(value: Any) -> Any:
    """The converter of fields whose attributes must already have the field's type."""
    return value


CONVERTER_BY_FIELD_CLASS: dict[type, Converter] = {
    fields.Boolean: keep_value,
    fields.Integer: keep_value,
    fields.String: keep_value,
    fields.Date: date.isoformat,
    fields.DateTime: datetime.isoformat,
    fields.Float: float,
    fields.UUID: str,
}


class DumpedField(NamedTuple):
    key: str
    name: str
    attribute_path: str
    field: fields.Field[Any]


def build_dumper(dumped_fields: Sequence[DumpedField]) -> Callable[[Any], dict[str, Any]]:
    """A field of a class that this module does not know serializes itself."""
    keys, paths, converters, custom_fields = [], [], [], []
    for dumped_field in dumped_fields:
        key, _, path, field = dumped_field
        convert = find_converter(field)
        if convert is None:
            custom_fields.append(dumped_field)
            continue
        keys.append(key)
        paths.append(path)
        if convert is not keep_value:
            converters.append((key, convert))
    get_values = build_tuple_getter(paths)

    def dump_object(source: Any) -> dict[str, Any]:
        data = dict(zip(keys, get_values(source), strict=False))
        for key, convert in converters:
            if (value := data[key]) is not None:
                data[key] = convert(value)
        for key, name, _, field in custom_fields:
            data[key] = field.serialize(name, source)
        return data

    return dump_object


def build_tuple_getter(paths: Sequence[str]) -> Callable[[Any], tuple[Any, ...]]:
    """Like `attrgetter`, but the result is a tuple for any number of paths."""
    if len(paths) > 1:
        return attrgetter(*paths)
    return lambda source: tuple(attrgetter(path)(source) for path in paths)


def find_converter(field: fields.Field[Any]) -> Converter | None:
    """Return the converter of values other than None."""
    if type(field) is fields.Enum and field.by_value:
        return {member: member.value for member in field.enum}.__getitem__
    if type(field) is fields.Nested:
        return field.schema.dump
    if type(field) is fields.List and (convert_item := find_converter(field.inner)):
        return lambda items: list(map(convert_item, items))
    return CONVERTER_BY_FIELD_CLASS.get(type(field))

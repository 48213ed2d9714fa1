"""Base schemas and fields. Attributes are snake_case in Python and camelCase in JSON."""

import re
import unicodedata
from collections.abc import Callable
from datetime import UTC, datetime
from functools import cached_property
from types import SimpleNamespace
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from cueline.core.dumping import DumpedField, build_dumper
from cueline.core.localization import LocalizedText, get_request_language, localize_text

EARLIEST_TIME = datetime(2000, 1, 1, tzinfo=UTC)
LATEST_TIME = datetime(2100, 1, 1, tzinfo=UTC)
# Invisible, often pasted by accident, and able to reverse a score shown after a name.
DIRECTION_CONTROL_PATTERN = re.compile(r"[\u202a-\u202e\u2066-\u2069]")

UNSUPPORTED_CHARACTER = LocalizedText(
    en="The text contains a character that can’t be saved.",
    ru="В тексте есть символ, который нельзя сохранить.",
)
TIME_OUT_OF_RANGE = LocalizedText(
    en="The year must be between 2000 and 2099.", ru="Год должен быть от 2000 до 2099."
)


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class RequestSchema(Schema):
    """Schema of a request body or query string. Unknown fields are ignored."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class ResponseSchema(RequestSchema):
    """Schema of a response. Every field is present; a nullable one sets `allow_none`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True

    def get_attribute_path(self, attribute: str) -> str:
        """Return the dotted path from the dumped object to `attribute` of a field."""
        return attribute

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        """Dump as marshmallow does, but without hooks, and fail on a missing attribute."""
        if self.many if many is None else many:
            return [self.dump(item, many=False) for item in obj]
        return self._dump_object(SimpleNamespace(**obj) if isinstance(obj, dict) else obj)

    @cached_property
    def _dump_object(self) -> Callable[[Any], dict[str, Any]]:
        return build_dumper(
            [
                DumpedField(
                    field.data_key or name,
                    name,
                    self.get_attribute_path(field.attribute or name),
                    field,
                )
                for name, field in self.dump_fields.items()
            ]
        )


class Text(fields.String):
    """Text that a player typed: trimmed, composed (NFC) and free of control characters."""

    def __init__(
        self, *, max_length: int, min_length: int = 1, multiline: bool = False, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.validators.insert(0, validate.Length(min=min_length, max=max_length))
        self.multiline = multiline

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if any(unicodedata.category(char) in ("Cc", "Cs") and not char.isspace() for char in text):
            raise ValidationError(localize_text(UNSUPPORTED_CHARACTER))
        text = unicodedata.normalize("NFC", DIRECTION_CONTROL_PATTERN.sub("", text))
        return text.strip() if self.multiline else " ".join(text.split())


class Timestamp(fields.AwareDateTime):
    """An ISO 8601 time with an offset, loaded as UTC, in a range safe for date arithmetic."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        time = super()._deserialize(value, attr, data, **kwargs)
        if not EARLIEST_TIME <= time < LATEST_TIME:
            raise ValidationError(localize_text(TIME_OUT_OF_RANGE))
        return time.astimezone(UTC)


class BoundedInteger(fields.Integer):
    """A JSON integer from `minimum` to `maximum`. Fractions and strings are refused."""

    def __init__(self, minimum: int, maximum: int, **kwargs: Any) -> None:
        super().__init__(strict=True, validate=validate.Range(minimum, maximum), **kwargs)


class Localized(fields.String):
    """Dumps a `LocalizedText` in the language of the request."""

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> str | None:
        return None if value is None else value.get_template(get_request_language())


class ErrorSchema(Schema):
    error = fields.String(required=True)
    message = fields.String(required=True)
    details = fields.Dict()

"""Keyset pagination: lists are `{items, nextCursor}`, and a page costs the same at any depth."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any, Generic, TypeVar
from uuid import UUID

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer
from marshmallow import Schema, fields, validate
from sqlalchemy import Select, literal, tuple_

from cueline.core.database import db
from cueline.core.errors import Refusal, RefusalError
from cueline.core.localization import LocalizedText
from cueline.core.schemas import RequestSchema, ResponseSchema

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 200

INVALID_CURSOR = Refusal(
    "invalid_cursor",
    400,
    LocalizedText(
        en="This list has changed. Pull down to refresh it.",
        ru="Список изменился. Потяните вниз, чтобы обновить.",
    ),
)

Item = TypeVar("Item")


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: Sequence[Item]
    next_cursor: str | None = None


class PageQuerySchema(RequestSchema):
    cursor = fields.String(load_default=None, allow_none=False, validate=validate.Length(max=1000))
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )


@cache
def build_page_schema(item_schema: type[Schema]) -> type[Schema]:
    """Return the schema of a page of `item_schema`: `MatchPage` for `MatchSchema`."""
    return ResponseSchema.from_dict(
        {
            "items": fields.List(fields.Nested(item_schema)),
            "next_cursor": fields.String(allow_none=True),
        },
        name=item_schema.__name__.removesuffix("Schema") + "PageSchema",
    )


def fetch_page(
    statement: Select[Item],
    sort_keys: Sequence[Any],
    cursor: str | None,
    limit: int,
    *,
    descending: bool = False,
    parameters: Mapping[str, Any] | None = None,
) -> Page[Item]:
    """Fetch a page of `statement` in the order of `sort_keys`: non-null and unique together."""
    if cursor is not None:
        key_tuple, cursor_tuple = tuple_(*sort_keys), tuple_(*decode_cursor(cursor, sort_keys))
        statement = statement.where(
            key_tuple < cursor_tuple if descending else key_tuple > cursor_tuple
        )
    ordering = [key.desc() if descending else key for key in sort_keys]
    rows = db.session.execute(
        statement.add_columns(*sort_keys).order_by(*ordering).limit(limit + 1), parameters
    ).all()
    next_cursor = encode_cursor(rows[limit - 1][1:], sort_keys) if len(rows) > limit else None
    return Page([row[0] for row in rows[:limit]], next_cursor)


def encode_cursor(values: Sequence[Any], sort_keys: Sequence[Any]) -> str:
    """Return a signed cursor for the row whose `sort_keys` have `values`."""
    json_values = [str(value) if isinstance(value, datetime | UUID) else value for value in values]
    return create_cursor_serializer(sort_keys).dumps(json_values)


def decode_cursor(cursor: str, sort_keys: Sequence[Any]) -> list[Any]:
    """Return one SQL literal per sort key, or refuse a cursor that was made for other keys."""
    try:
        values = create_cursor_serializer(sort_keys).loads(cursor)
    except BadData as error:
        raise RefusalError(INVALID_CURSOR) from error
    return [
        literal(parse_cursor_value(value, key.type.python_type), key.type)
        for value, key in zip(values, sort_keys, strict=True)
    ]


def parse_cursor_value(value: Any, python_type: type) -> Any:
    if python_type is datetime:
        return datetime.fromisoformat(value)
    return UUID(value) if python_type is UUID else value


def create_cursor_serializer(sort_keys: Sequence[Any]) -> URLSafeSerializer:
    # With the key types in the salt, a valid signature proves that the values fit the keys.
    key_types = ",".join(type(key.type).__name__ for key in sort_keys)
    return URLSafeSerializer(current_app.config["SECRET_KEY"], salt=f"cursor:{key_types}")

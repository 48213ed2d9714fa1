"""Keyset pagination: lists are `{items, nextCursor}`, and a page costs the same at any depth."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache, cached_property
from typing import Any, Generic, TypeVar
from uuid import UUID

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer
from marshmallow import Schema, fields, validate
from sqlalchemy import ColumnElement, Integer, Select, bindparam, tuple_

from cueline.core.database import db
from cueline.core.errors import Refusal, RefusalError
from cueline.core.localization import LocalizedText
from cueline.core.schemas import RequestSchema, ResponseSchema

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 200
# One more than the page size: the extra row shows that another page follows.
ROW_LIMIT = bindparam("row_limit", type_=Integer)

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


@dataclass
class PageQuery(Generic[Item]):
    """The statements of a list's pages. A frequent list builds its query once, under `cache`."""

    select_items: Callable[..., Select[Item]]
    """Returns the list's statement with the given conditions. Usually `statement.where`."""
    sort_keys: Sequence[Any]
    """Non-null and unique together."""
    descending: bool = False

    def fetch(
        self, cursor: str | None, limit: int, parameters: Mapping[str, Any] | None = None
    ) -> Page[Item]:
        parameters = {**(parameters or {}), ROW_LIMIT.key: limit + 1}
        if cursor is None:
            statement = self._first_page_statement
        else:
            statement = self._later_page_statement
            values = decode_cursor(cursor, self.sort_keys)
            parameters |= {f"cursor_{index}": value for index, value in enumerate(values)}
        rows = db.session.execute(statement, parameters).all()
        is_last_page = len(rows) <= limit
        next_cursor = None if is_last_page else encode_cursor(rows[limit - 1][1:], self.sort_keys)
        return Page([row[0] for row in rows[:limit]], next_cursor)

    @cached_property
    def _first_page_statement(self) -> Select[*tuple[Any, ...]]:
        return self._select_page()

    @cached_property
    def _later_page_statement(self) -> Select[*tuple[Any, ...]]:
        keys = tuple_(*self.sort_keys)
        cursor = tuple_(
            *(bindparam(f"cursor_{index}", type_=key.type) for index, key in enumerate(keys))
        )
        return self._select_page(keys < cursor if self.descending else keys > cursor)

    def _select_page(self, *conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
        ordering = [key.desc() if self.descending else key for key in self.sort_keys]
        statement = self.select_items(*conditions).add_columns(*self.sort_keys)
        return statement.order_by(*ordering).limit(ROW_LIMIT)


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
    return PageQuery(statement.where, sort_keys, descending).fetch(cursor, limit, parameters)


def encode_cursor(values: Sequence[Any], sort_keys: Sequence[Any]) -> str:
    """Return a signed cursor for the row whose `sort_keys` have `values`."""
    json_values = [str(value) if isinstance(value, datetime | UUID) else value for value in values]
    return create_cursor_serializer(sort_keys).dumps(json_values)


def decode_cursor(cursor: str, sort_keys: Sequence[Any]) -> list[Any]:
    """Return one value per sort key, or refuse a cursor that was made for other keys."""
    try:
        values = create_cursor_serializer(sort_keys).loads(cursor)
    except BadData as error:
        raise RefusalError(INVALID_CURSOR) from error
    return [
        parse_cursor_value(value, key.type.python_type)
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

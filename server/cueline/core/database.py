import enum
from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any, TypeVar, cast
from uuid import UUID

from flask_sqlalchemy import SQLAlchemy
from psycopg import Connection, OperationalError, sql
from sqlalchemy import (
    ARRAY,
    BindParameter,
    ColumnElement,
    CompoundSelect,
    DateTime,
    Enum,
    MetaData,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    exc,
    func,
    literal_column,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase

from cueline.core.errors import NOT_FOUND, RefusalError

# Failures that a later attempt may not meet: connections, timeouts, deadlocks, an exhausted pool.
# PostgreSQL reports a terminated idle transaction as InternalError; COPY raises psycopg's class.
DATABASE_FAILURES = (exc.OperationalError, exc.InternalError, exc.TimeoutError, OperationalError)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 - SQLAlchemy declares this as a class variable.
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            create_constraint=True,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})

Model = TypeVar("Model", bound=Base)
# Building a statement costs more than executing it, so a frequent one is built once, under `cache`,
# with bind parameters in place of the values.
IdOrParameter = UUID | BindParameter[UUID]


def build_id_condition(
    column: SQLColumnExpression[UUID | None], parameter_name: str
) -> ColumnElement[bool]:
    """Test `column` against a bound list of ids. Unlike IN, the SQL is equal for every length."""
    return column == any_(bindparam(parameter_name, type_=ARRAY(Uuid)))


def build_lookup_condition(
    column: SQLColumnExpression[UUID], ids: Select[Any] | CompoundSelect[Any]
) -> ColumnElement[bool]:
    """Test `column` against `ids` through its index. With IN, PostgreSQL may scan the table."""
    return column == any_(func.array(ids.scalar_subquery()))


def inline_constant(member: enum.StrEnum) -> ColumnElement[str]:
    """Put `member` into the SQL text, so that a cached plan can use a partial index on it."""
    return literal_column(f"'{member.value}'", Text)


def get_row(model: type[Model], row_id: UUID) -> Model:
    """Return the `model` row with primary key `row_id`, or refuse with 404."""
    row = db.session.get(model, row_id)
    if row is None:
        raise RefusalError(NOT_FOUND)
    return row


def lock_row(model: type[Model], row_id: UUID) -> Model:
    """Lock the row until the transaction ends and reload it, or refuse with 404.

    FOR NO KEY UPDATE lets other transactions insert rows that reference this one.
    """
    db.session.flush()
    row = db.session.get(
        model, row_id, with_for_update={"of": model, "key_share": True}, populate_existing=True
    )
    if row is None:
        raise RefusalError(NOT_FOUND)
    return row


def get_driver_connection() -> Connection[Any]:
    """Return the psycopg connection of the session's transaction. Flush before using it."""
    return cast(Connection[Any], db.session.connection().connection.driver_connection)


def copy_records(model: type[Base], records: Sequence[Mapping[str, Any]]) -> None:
    """Insert `records`, which have equal keys in equal order, with COPY and no model default."""
    db.session.flush()
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, records[0]))
    )
    with get_driver_connection().cursor() as cursor, cursor.copy(statement) as copy:
        for record in records:
            values = record.values()
            copy.write_row([item.value if isinstance(item, enum.Enum) else item for item in values])

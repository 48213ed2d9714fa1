import enum
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase

from cueline.core.errors import NOT_FOUND, RefusalError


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

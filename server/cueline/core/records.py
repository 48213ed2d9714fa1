"""Loading of read-only dataclasses, for long lists in which ORM objects would dominate the time."""

from collections.abc import Callable, Sequence
from dataclasses import fields
from typing import TYPE_CHECKING, Any, TypeVar

from sqlalchemy import Row
from sqlalchemy.orm import Bundle

from cueline.core.database import Base

if TYPE_CHECKING:
    from _typeshed import DataclassInstance

Record = TypeVar("Record", bound="DataclassInstance")


class RecordBundle(Bundle[Record]):
    """Selects a `record_class` from the columns of `model` that are named like its fields.

    `expressions` supply the other fields. A null first field, as in an outer join, yields None.
    """

    def __init__(self, record_class: type[Record], model: type[Base], **expressions: Any) -> None:
        names = [field.name for field in fields(record_class) if field.init]
        columns = [
            expressions[name] if name in expressions else getattr(model, name) for name in names
        ]
        super().__init__(record_class.__name__, *columns, single_entity=True)
        self.record_class = record_class

    def create_row_processor(
        self, query: Any, procs: Sequence[Callable[[Row[Any]], Any]], labels: Sequence[str]
    ) -> Callable[[Row[Any]], Record | None]:
        def build_record(row: Row[Any]) -> Record | None:
            values = [get_value(row) for get_value in procs]
            return None if values[0] is None else self.record_class(*values)

        return build_record

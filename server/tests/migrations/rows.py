"""The rows of a whole database as JSON values, independent of the current models."""

import orjson
from sqlalchemy import inspect, text

from cueline.core.database import db


def list_table_names():
    table_names = inspect(db.session.connection()).get_table_names()
    return [name for name in table_names if name != "alembic_version"]


def dump_rows():
    return {
        name: db.session.scalars(text(f"SELECT to_jsonb(r) FROM {name} r ORDER BY 1")).all()
        for name in list_table_names()
    }


def insert_rows(rows_by_table):
    """Fill the existing tables and columns in one statement, so that foreign keys need no order."""
    table_names = list_table_names()
    insertions = ", ".join(
        f"inserted_{name} AS (INSERT INTO {name}"
        f" SELECT * FROM jsonb_populate_recordset(NULL::{name}, CAST(:{name} AS jsonb)))"
        for name in table_names
    )
    parameters = {name: orjson.dumps(rows_by_table[name]).decode() for name in table_names}
    db.session.execute(text(f"WITH {insertions} SELECT 1"), parameters)
    db.session.commit()

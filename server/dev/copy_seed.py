"""Replace the database with a copy of the sample city: `python -m dev.copy_seed`.

The seed runs once a day for each version of the seed modules and migrations. Later calls copy its
result from a template database.
"""

import hashlib
import subprocess
import sys
from datetime import UTC, datetime

import psycopg
from psycopg import sql

from dev.databases import connect_to_server, drop_database, get_database_name
from dev.settings import DATABASE_URL, SERVER_DIRECTORY

TEMPLATE_PREFIX = "cueline_seed_"
SOURCE_PATTERNS = ["dev/seed/**/*.py", "migrations/versions/*.py"]


def copy_seed() -> None:
    daily_prefix = f"{TEMPLATE_PREFIX}{datetime.now(UTC):%Y%m%d}_"
    template_name = daily_prefix + calculate_source_digest()
    database_name = get_database_name(DATABASE_URL)
    drop_database(DATABASE_URL)
    with connect_to_server(DATABASE_URL) as connection:
        connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [template_name])
        template_names = list_template_names(connection)
        if template_name in template_names:
            copy_database(connection, template_name, database_name)
            return
        subprocess.run([sys.executable, "-m", "dev.prepare"], check=True)
        copy_database(connection, database_name, template_name)
        for name in template_names:
            if not name.startswith(daily_prefix):
                statement = sql.SQL("DROP DATABASE IF EXISTS {}")
                connection.execute(statement.format(sql.Identifier(name)))


def calculate_source_digest() -> str:
    paths = sorted(path for pattern in SOURCE_PATTERNS for path in SERVER_DIRECTORY.glob(pattern))
    return hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()[:12]


def list_template_names(connection: psycopg.Connection) -> list[str]:
    name_pattern = rf"^{TEMPLATE_PREFIX}\d{{8}}_[0-9a-f]{{12}}$"
    rows = connection.execute("SELECT datname FROM pg_database WHERE datname ~ %s", [name_pattern])
    return [name for (name,) in rows]


def copy_database(connection: psycopg.Connection, source_name: str, target_name: str) -> None:
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE {}")
    connection.execute(statement.format(sql.Identifier(target_name), sql.Identifier(source_name)))


if __name__ == "__main__":
    copy_seed()

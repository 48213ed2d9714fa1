"""Creation and removal of development and test databases."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from cueline.core.database_locale import ASCII_LOCALES


def derive_database_url(database_url: str, suffix: str) -> str:
    """Return the address of the database named like that of `database_url` plus `_suffix`."""
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    """Create the database of `database_url` in UTF-8, unless it exists."""
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0 {}")
        has_ascii_locale = connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = 'template0' AND datctype = ANY(%s)",
            [list(ASCII_LOCALES)],
        ).fetchone()
        locale_option = sql.SQL("LOCALE 'C.UTF-8'" if has_ascii_locale else "")
        connection.execute(statement.format(sql.Identifier(name), locale_option))


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url))))


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL names no database")
    return name


def connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False), autocommit=True, connect_timeout=3
    )

from sqlalchemy import Connection, text

ASCII_LOCALES = ("C", "POSIX")


class DatabaseLocaleError(Exception):
    pass


def check_database_locale(connection: Connection) -> None:
    """Require UTF-8 and a locale that knows non-ASCII letters, which trigram indexes depend on."""
    encoding, locale = connection.execute(
        text(
            "SELECT pg_encoding_to_char(encoding), datctype FROM pg_database"
            " WHERE datname = current_database()"
        )
    ).one()
    if encoding != "UTF8" or locale in ASCII_LOCALES:
        raise DatabaseLocaleError(
            f"The database has encoding={encoding} and locale={locale}; create it with "
            "`createdb --template template0 --encoding UTF8 --locale C.UTF-8`"
        )

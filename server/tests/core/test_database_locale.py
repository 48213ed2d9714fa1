import pytest
from sqlalchemy import NullPool, create_engine, make_url

from cueline.core.database_locale import DatabaseLocaleError, check_database_locale
from dev.databases import connect_to_server, derive_database_url, drop_database, get_database_name


@pytest.fixture
def c_locale_connection(database_url):
    url = derive_database_url(database_url, "c_locale")
    options = "TEMPLATE template0 ENCODING UTF8 LOCALE 'C'"
    with connect_to_server(url) as connection:
        connection.execute(f'CREATE DATABASE "{get_database_name(url)}" {options}')
    engine = create_engine(make_url(url).set(drivername="postgresql+psycopg"), poolclass=NullPool)
    with engine.connect() as connection:
        yield connection
    drop_database(url)


def test_database_in_the_c_locale_is_refused(c_locale_connection):
    with pytest.raises(DatabaseLocaleError, match="locale=C;"):
        check_database_locale(c_locale_connection)

from contextlib import contextmanager

from sqlalchemy import event, text

from cueline.core.database import Base, db


def delete_all_rows():
    """Empty every table in one statement, which is faster than TRUNCATE and needs no order."""
    deletions = ", ".join(
        f'deleted_{name} AS (DELETE FROM "{name}")' for name in Base.metadata.tables
    )
    db.session.execute(text(f"WITH {deletions} SELECT 1"))
    db.session.commit()
    db.session.expunge_all()


@contextmanager
def record_queries():
    """Yield a list that receives each SQL statement executed in the block."""
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)


def count_request_queries(client, path, user):
    """Return how many SQL statements a successful GET of `path` executes."""
    headers = client.create_headers(user)
    with record_queries() as statements:
        response = client.get(path, headers=headers)
    assert response.status_code == 200, response.json
    return len(statements)

import click
from flask.cli import with_appcontext

from cueline.core.database import db
from cueline.core.transaction import open_transaction
from cueline.ratings.verification import find_differences


@click.command("verify-ratings")
@with_appcontext
def verify_ratings() -> None:
    """Recalculate ratings, reputation and history snapshots, and list stored values that differ.

    It reads in one transaction and takes no lock, so it is safe on a live database.
    """
    difference_count = 0
    with open_transaction():
        db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        for difference in find_differences():
            click.echo(difference)
            difference_count += 1
    if difference_count:
        raise click.ClickException(f"Found differences: {difference_count}")
    click.echo("All ratings, reputation and snapshots equal a calculation from scratch.")

from typing import BinaryIO

import click
from flask.cli import with_appcontext

from cueline.clubs.csv_reader import ClubImportError, read_csv_table
from cueline.clubs.importing import import_rows
from cueline.core.transaction import open_transaction


@click.command("import-clubs")
@click.argument("file", type=click.File("rb"))
@click.option("--encoding", default="utf-8-sig", help="Encoding of FILE, if it is not UTF-8.")
@with_appcontext
def import_clubs(file: BinaryIO, encoding: str) -> None:
    """Add the clubs of the CSV FILE, all or none. Existing clubs stay as they are."""
    try:
        table = read_csv_table(file.read().decode(encoding))
        with open_transaction():
            summary = import_rows(table.rows)
    except (UnicodeError, LookupError) as error:
        raise click.ClickException(
            f"Nothing was imported: {error}. Save the file as 'CSV UTF-8', "
            "or pass --encoding (such as cp1252, cp1251 or utf-16)."
        ) from error
    except ClubImportError as error:
        raise click.ClickException(f"Nothing was imported.\n{error}") from error
    if table.ignored_headings:
        click.echo(f"Ignored columns: {', '.join(table.ignored_headings)}", err=True)
    click.echo(f"Clubs added: {summary.added_count}. Already listed: {summary.existing_count}.")

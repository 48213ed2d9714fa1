import click
from flask.cli import with_appcontext

from cueline.accounts.models import Role
from cueline.accounts.users import find_user_by_email
from cueline.core.transaction import open_transaction


@click.command("grant-moderator")
@click.argument("email")
@with_appcontext
def grant_moderator(email: str) -> None:
    """Give the moderator role to the account with EMAIL."""
    with open_transaction():
        user = find_user_by_email(email)
        if user is None or user.is_deleted:
            raise click.ClickException(f"No account has email={email!r}. Sign up in the app first.")
        user.role = Role.MODERATOR
    click.echo(f"{user.display_name} is now a moderator.")

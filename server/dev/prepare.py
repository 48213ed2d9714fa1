"""Create, migrate and seed the development database: `python -m dev.prepare`."""

import click
import flask_migrate
import psycopg
from redis import Redis, RedisError
from sqlalchemy import select

from cueline.accounts.models import User
from cueline.app import create_app
from cueline.core.config import REDIS_TIMEOUT_SECONDS
from cueline.core.database import db
from dev.databases import create_database, drop_database
from dev.fakes import create_fake_services
from dev.seed import seed_database
from dev.seed.players import TEST_LOGINS
from dev.settings import DATABASE_URL, REDIS_URL, build_development_config


@click.command()
@click.option("--reset", is_flag=True, help="Drop the database first.")
@click.option("--seed/--no-seed", default=True, help="Fill an empty database with a sample city.")
def prepare_database(reset: bool, seed: bool) -> None:
    check_redis()
    try:
        if reset:
            drop_database(DATABASE_URL)
        create_database(DATABASE_URL)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise click.ClickException(
            f"PostgreSQL is not usable: start it, or set DATABASE_URL in .env ({cause})"
        ) from error

    config = build_development_config()
    config["CELERY"]["task_always_eager"] = True
    with create_app(config, create_fake_services()).app_context():
        flask_migrate.upgrade()
        if not seed:
            return
        if db.session.scalar(select(User.id).limit(1)) is None:
            click.echo("Seeding the sample city...")
            seed_database()
    click.echo("Test logins (codes appear here and in the preview's dev panel):")
    for login in TEST_LOGINS:
        click.echo(f"  {login.email:<20} {login.description}")


def check_redis() -> None:
    try:
        Redis.from_url(REDIS_URL, socket_connect_timeout=REDIS_TIMEOUT_SECONDS).ping()
    except RedisError as error:
        raise click.ClickException(
            f"Redis is not usable: start it, or set REDIS_URL in .env ({error})"
        ) from error


if __name__ == "__main__":
    prepare_database()

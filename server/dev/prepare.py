"""Creates, migrates and seeds the development database, then prints the URLs and logins."""

import sys

import click
import flask_migrate
import psycopg
import redis
from sqlalchemy import exists, select

from baton.accounts.models import User
from baton.core.database import db
from baton.core.settings import Settings
from baton.core.transactions import commit_transaction
from dev.app import create_development_app
from dev.databases import create_missing_database, drop_database
from dev.seed.accounts import ACCOUNTS
from dev.seed.database import seed_database
from dev.settings import DATA_DIRECTORY, METRO_PORT, build_development_settings


def check_redis(settings: Settings) -> None:
    client = redis.Redis.from_url(settings.redis_url, socket_connect_timeout=5)
    try:
        client.ping()
    except redis.RedisError:
        sys.exit("Cannot reach Redis. Start it, or set REDIS_URL to its address.")


def prepare_database(settings: Settings, *, reset: bool) -> None:
    try:
        if reset:
            drop_database(settings.database_url)
        create_missing_database(settings.database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(
            "Cannot use PostgreSQL. Start it, or set DATABASE_URL to its address, "
            f"with a role that may create databases ({cause})."
        )


def print_instructions(settings: Settings) -> None:
    click.echo(f"App preview        http://127.0.0.1:{METRO_PORT}/today")
    click.echo(f"Write as a client  {settings.public_url}/dev/client")
    click.echo(f"Sent e-mail        {settings.public_url}/dev/mail")
    click.echo(f"Back office        {settings.public_url}/admin")
    click.echo(f"API                {settings.public_url}/api/v1")
    for account in ACCOUNTS.values():
        click.echo(f"  {account['email']:24}{account['password']:13}{account['description']}")


@click.command()
@click.option("--reset", is_flag=True, help="Delete all data first.")
@click.option("--seed/--no-seed", default=True, help="Fill an empty database with demo data.")
def main(reset: bool, seed: bool) -> None:
    settings = build_development_settings()
    DATA_DIRECTORY.mkdir(exist_ok=True)
    check_redis(settings)
    prepare_database(settings, reset=reset)
    with create_development_app().app_context():
        flask_migrate.upgrade()
        if seed and not db.session.scalar(select(exists(User))):
            seed_database()
            commit_transaction()
    if seed:
        print_instructions(settings)


if __name__ == "__main__":
    main()

"""Checks the services, then creates, migrates and fills the development database."""

import click
from redis import Redis, RedisError
from sqlalchemy.exc import OperationalError

from dev.adapters import create_dev_adapters
from dev.database import prepare_database
from dev.demo.loader import load_demo_data
from dev.settings import DevSettings
from kickslot.core.database import parse_database_url
from kickslot.runtime_factory import create_celery, create_runtime


@click.command()
@click.option("--reset", is_flag=True, help="Drop the database first.")
@click.option("--demo/--no-demo", default=True, help="Load the demo data into an empty database.")
def prepare_environment(reset: bool, demo: bool) -> None:
    settings = DevSettings()
    try:
        Redis.from_url(settings.redis_url).ping()
    except RedisError as error:
        raise SystemExit(f"Start Redis, or set REDIS_URL: {error}") from None
    try:
        prepare_database(settings.database_url, drop_existing=reset)
    except OperationalError as error:
        url = parse_database_url(settings.database_url).set(drivername="postgresql")
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(f"Start PostgreSQL, or set DATABASE_URL (now {url}): {cause}") from None
    if demo:
        adapters = create_dev_adapters(settings).build_adapters()
        load_demo_data(create_runtime(settings, adapters, create_celery(settings)))


if __name__ == "__main__":
    prepare_environment()

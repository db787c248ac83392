from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, create_engine, make_url, text
from sqlalchemy.pool import NullPool
from sqlalchemy.schema import CreateSchema

from dev.models import SCHEMA_NAME, DevBase
from kickslot.core.database import parse_database_url
from kickslot.core.migrations import migrate_database


@contextmanager
def connect_to_server(database_url: str) -> Iterator[Connection]:
    """Connect to the maintenance database of the server in `database_url`."""
    url = parse_database_url(database_url).set(database="postgres")
    engine = create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        yield connection


def quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(make_url(database_url).database or "")


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        name = quote_database_name(connection, database_url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def create_database(database_url: str, *, drop_existing: bool) -> None:
    if drop_existing:
        drop_database(database_url)
    with connect_to_server(database_url) as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(statement, {"name": make_url(database_url).database}):
            name = quote_database_name(connection, database_url)
            connection.execute(text(f"CREATE DATABASE {name}"))


def prepare_database(database_url: str, *, drop_existing: bool = False) -> None:
    """Create and migrate the database, and add the stand-ins' schema."""
    create_database(database_url, drop_existing=drop_existing)
    migrate_database(database_url)
    with create_engine(parse_database_url(database_url), poolclass=NullPool).begin() as connection:
        connection.execute(CreateSchema(SCHEMA_NAME, if_not_exists=True))
        DevBase.metadata.create_all(connection)

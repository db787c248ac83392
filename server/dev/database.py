from sqlalchemy import create_engine, text
from sqlalchemy.pool import NullPool
from sqlalchemy.schema import CreateSchema

from dev.models import SCHEMA_NAME, DevBase
from kickslot.core.database import parse_database_url
from kickslot.core.migrations import migrate_database


def create_database(database_url: str, *, drop_existing: bool) -> None:
    url = parse_database_url(database_url)
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    quoted_name = engine.dialect.identifier_preparer.quote(url.database or "")
    with engine.connect() as connection:
        if drop_existing:
            connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(statement, {"name": url.database}):
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))


def prepare_database(database_url: str, *, drop_existing: bool = False) -> None:
    """Create and migrate the database, and add the stand-ins' schema."""
    create_database(database_url, drop_existing=drop_existing)
    migrate_database(database_url)
    with create_engine(parse_database_url(database_url), poolclass=NullPool).begin() as connection:
        connection.execute(CreateSchema(SCHEMA_NAME, if_not_exists=True))
        DevBase.metadata.create_all(connection)

from datetime import datetime, timedelta
from functools import partial
from uuid import UUID, uuid4

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import MetaData, Table, text

from dev.database import create_database
from kickslot.core.database import Base, create_database_engine
from kickslot.core.migrations import create_alembic_config, migrate_database
from tests.support.clock import START_TIME
from tests.support.database import create_test_settings

PLACEHOLDERS_BY_TYPE = {bool: False, datetime: START_TIME, float: 0, int: 0, list: [], str: ""}


@pytest.fixture
def engine_at_0002():
    database_url = create_test_settings("migration").database_url
    create_database(database_url, drop_existing=True)
    command.upgrade(create_alembic_config(database_url), "0002")
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


def insert_row(connection, table_name, **values):
    """Required columns that `values` omits get a placeholder. Returns the row's id."""
    table = Table(table_name, MetaData(), autoload_with=connection, resolve_fks=False)
    placeholders = PLACEHOLDERS_BY_TYPE | {UUID: uuid4()}
    row = {
        column.name: placeholders.get(column.type.python_type, [])
        for column in table.c
        if not column.nullable
    }
    connection.execute(table.insert().values(row | values))
    return row.get("id")


def test_migrations_match_models(runtime):
    with runtime.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_0003_fills_the_copied_columns(engine_at_0002):
    period = {"start_at": START_TIME, "end_at": START_TIME + timedelta(hours=1)}
    with engine_at_0002.begin() as connection:
        insert = partial(insert_row, connection)
        region_id = insert("regions")
        user_id = insert("users", region_id=region_id)
        complex_id = insert("complexes", owner_id=user_id, region_id=region_id, deposit_pct=30)
        field_id = insert("fields", complex_id=complex_id, base_price=100, format=5)
        booking_id = insert("bookings", field_id=field_id, **period)
        insert("refunds", payment_id=insert("payments", booking_id=booking_id, amount=100))
        match_id = insert("matches", **period)
        insert("vacancies", match_id=match_id, region_id=region_id, publisher_id=user_id)
        insert("popularity_totals", user_id=user_id)

    migrate_database(engine_at_0002.url.render_as_string(hide_password=False))

    statement = text(
        "SELECT payments.complex_id, refunds.complex_id, start_at, popularity_totals.region_id"
        " FROM payments, refunds, vacancies, popularity_totals"
    )
    with engine_at_0002.connect() as connection:
        row = connection.execute(statement).one()
    assert row == (complex_id, complex_id, START_TIME, region_id)

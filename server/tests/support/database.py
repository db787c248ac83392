import os
from contextlib import contextmanager

from sqlalchemy import event, make_url, text

from dev.models import DevBase
from dev.settings import DevSettings
from kickslot.core.database import Base


def create_test_settings(name, **values):
    """Return settings for a database of the tests' own, beside the development database."""
    url = make_url(DevSettings().database_url)
    database_name = f"{url.database}_{name}_{os.environ.get('PYTEST_XDIST_WORKER', 'main')}"
    return DevSettings(
        database_url=url.set(database=database_name).render_as_string(hide_password=False),
        redis_namespace=database_name,
        **values,
    )


def list_tables():
    return [*Base.metadata.tables.values(), *DevBase.metadata.tables.values()]


def delete_all_rows(engine):
    """One statement, so foreign keys are checked at its end. TRUNCATE is far slower."""
    tables = list_tables()
    deletions = [f"t{index} AS (DELETE FROM {table})" for index, table in enumerate(tables)]
    with engine.begin() as connection:
        # Otherwise each foreign key's check is planned again for every row.
        connection.execute(text("SET LOCAL plan_cache_mode = auto"))
        connection.execute(text(f"WITH {', '.join(deletions)} SELECT"))


@contextmanager
def record_statements(runtime):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    engines = (runtime.engine, runtime.async_read_pool.engine.sync_engine)
    for engine in engines:
        event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        for engine in engines:
            event.remove(engine, "before_cursor_execute", record_statement)

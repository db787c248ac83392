"""Copies every row of the database, so that one scenario serves many tests."""

from sqlalchemy import text

from tests.support.database import list_tables


def read_snapshot(engine):
    """Return each table's rows as JSON text, in a stable order. Empty tables are left out."""
    queries = [
        f"SELECT '{table}', json_agg(t ORDER BY t::text)::text FROM {table} t HAVING count(*) > 0"
        for table in list_tables()
    ]
    with engine.connect() as connection:
        return dict(connection.execute(text(" UNION ALL ".join(queries))).all())


def insert_snapshot(engine, snapshot):
    """One statement, so foreign keys are checked at its end."""
    tables = [table for table in list_tables() if str(table) in snapshot]
    insertions = []
    for table in tables:
        columns = ", ".join(f'"{column.name}"' for column in table.c if not column.computed)
        insertions.append(
            f"new_{table.name} AS (INSERT INTO {table} ({columns}) OVERRIDING SYSTEM VALUE "
            f"SELECT {columns} FROM json_populate_recordset(NULL::{table}, :{table.name}))"
        )
    parameters = {table.name: snapshot[str(table)] for table in tables}
    with engine.begin() as connection:
        connection.execute(text(f"WITH {', '.join(insertions)} SELECT"), parameters)

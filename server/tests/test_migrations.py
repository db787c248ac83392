from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from kickslot.core.database import Base


def test_migrations_match_models(runtime):
    with runtime.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []

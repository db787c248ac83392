import os

from alembic import context

from kickslot.core.database import Base, create_database_engine
from kickslot.core.discovery import import_feature_modules

import_feature_modules("*models.py")

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()

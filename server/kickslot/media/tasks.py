from datetime import timedelta
from typing import Any

from sqlalchemy import ARRAY, Select, Uuid, delete, except_, func, select

from kickslot.core.database import Base
from kickslot.core.jobs import run_periodically
from kickslot.core.runtime import Runtime
from kickslot.media.models import Image

# An upload is unreferenced until its form is saved.
UPLOAD_GRACE_PERIOD = timedelta(hours=24)
PURGE_BATCH_SIZE = 5000


def list_reference_queries() -> list[Select[Any]]:
    """Select the values of every foreign key to `images`, and of every UUID array.

    An array cannot declare a foreign key. Reading one that holds other ids is harmless, since
    no other table's id equals an image's.
    """
    queries: list[Select[Any]] = []
    for table in Base.metadata.tables.values():
        for column in table.columns:
            if any(key.column.table is Image.__table__ for key in column.foreign_keys):
                queries.append(select(column).where(column.is_not(None)))
            elif isinstance(column.type, ARRAY) and isinstance(column.type.item_type, Uuid):
                queries.append(select(func.unnest(column)))
    return queries


@run_periodically(interval_seconds=3600)
def purge_unreferenced_images(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        old_ids = select(Image.id).where(Image.created_at < transaction.now - UPLOAD_GRACE_PERIOD)
        is_unreferenced = Image.id.in_(except_(old_ids, *list_reference_queries()))
        # `require_own_image` locks an image that is being attached. The deletion repeats the
        # condition, to see a reference that was committed just before this lock was taken.
        locked_ids = transaction.session.scalars(
            select(Image.id)
            .where(is_unreferenced)
            .with_for_update(skip_locked=True)
            .limit(PURGE_BATCH_SIZE)
        ).all()
        if locked_ids:
            transaction.session.execute(
                delete(Image).where(Image.id.in_(locked_ids), is_unreferenced)
            )

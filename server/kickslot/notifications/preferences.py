from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from kickslot.core.runtime import Transaction
from kickslot.notifications.models import MutedNotificationKind, NotificationKind


def list_muted_kinds(transaction: Transaction, user_id: UUID) -> list[NotificationKind]:
    statement = select(MutedNotificationKind.kind).filter_by(user_id=user_id)
    return sorted(transaction.session.scalars(statement))


def set_push_enabled(
    transaction: Transaction, user_id: UUID, kind: NotificationKind, *, is_enabled: bool
) -> None:
    if is_enabled:
        transaction.session.execute(
            delete(MutedNotificationKind).filter_by(user_id=user_id, kind=kind)
        )
    else:
        transaction.session.execute(
            insert(MutedNotificationKind)
            .values(user_id=user_id, kind=kind)
            .on_conflict_do_nothing()
        )

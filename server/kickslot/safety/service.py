from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, SQLColumnExpression, and_, exists, or_, select

from kickslot.core.runtime import Transaction
from kickslot.safety.models import UserBlock


def build_block_condition(
    user_id: UUID | BindParameter[UUID], other_user_id: UUID | SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Whether either user has blocked the other."""
    return exists().where(
        or_(
            and_(UserBlock.blocker_id == user_id, UserBlock.blocked_id == other_user_id),
            and_(UserBlock.blocker_id == other_user_id, UserBlock.blocked_id == user_id),
        )
    )


def has_block_between(transaction: Transaction, user_id: UUID, other_user_id: UUID) -> bool:
    return transaction.session.scalars(select(build_block_condition(user_id, other_user_id))).one()

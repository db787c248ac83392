from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from kickslot.availability.models import FavouriteField
from kickslot.core.errors import require_found
from kickslot.core.runtime import Transaction
from kickslot.venues.models import Field
from kickslot.venues.service import find_listed_field


def build_favourite_condition(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Whether a `Field` is a favourite of `user_id`."""
    return Field.id.in_(select(FavouriteField.field_id).filter_by(user_id=user_id))


def is_favourite(transaction: Transaction, user_id: UUID, field_id: UUID) -> bool:
    statement = select(exists().where(Field.id == field_id, build_favourite_condition(user_id)))
    return transaction.session.scalars(statement).one()


def add_favourite(transaction: Transaction, user_id: UUID, field_id: UUID) -> None:
    require_found(find_listed_field(transaction, field_id), "field")
    transaction.session.execute(
        insert(FavouriteField)
        .values(created_at=transaction.now, user_id=user_id, field_id=field_id)
        .on_conflict_do_nothing()
    )


def remove_favourite(transaction: Transaction, user_id: UUID, field_id: UUID) -> None:
    transaction.session.execute(
        delete(FavouriteField).filter_by(user_id=user_id, field_id=field_id)
    )

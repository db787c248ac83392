"""An owner's edits run one at a time, and under the locks of the fields that they affect."""

from uuid import UUID

from kickslot.bookings.locking import lock_complex_fields, lock_fields
from kickslot.core.runtime import Transaction
from kickslot.venues.models import Complex, Field
from kickslot.venues.service import get_owned_complex, get_owned_field


def lock_owner(transaction: Transaction, owner_id: UUID) -> None:
    """Serialise the checks of names and counts that span an owner's complexes and fields."""
    transaction.acquire_lock(f"venues:{owner_id}")


def lock_owned_complex(transaction: Transaction, owner_id: UUID, complex_id: UUID) -> Complex:
    lock_owner(transaction, owner_id)
    complex_ = get_owned_complex(transaction, owner_id, complex_id)
    lock_complex_fields(transaction, complex_id)
    return complex_


def lock_owned_field(transaction: Transaction, owner_id: UUID, field_id: UUID) -> Field:
    lock_owner(transaction, owner_id)
    field = get_owned_field(transaction, owner_id, field_id)
    lock_fields(transaction, [field_id])
    return field

"""Suspending and restoring users and complexes. Confirmed bookings stay."""

from uuid import UUID

from sqlalchemy import select

from kickslot.accounts.models import AuthSession, User
from kickslot.accounts.sessions import revoke_sessions
from kickslot.bookings.models import Booking
from kickslot.bookings.owner_changes import cancel_as_owner
from kickslot.challenges.lifecycle import cancel_user_challenges
from kickslot.core.errors import ConflictError, require_found
from kickslot.core.outbox import add_outbox_message
from kickslot.core.runtime import Transaction
from kickslot.moderation.reports import close_reports
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import EMAIL_TOPIC, notify_users
from kickslot.owner_venues.locking import lock_owned_complex
from kickslot.privacy.withdrawal import cancel_own_holds, find_successor_id, lock_affected_fields
from kickslot.realtime.service import publish_change
from kickslot.safety.models import ReportStatus
from kickslot.teams.roster import transfer_captaincy
from kickslot.teams.service import lock_team
from kickslot.venues.models import Complex


def lock_complex(transaction: Transaction, complex_id: UUID) -> Complex:
    complex_ = require_found(transaction.session.get(Complex, complex_id), "complex")
    return lock_owned_complex(transaction, complex_.owner_id, complex_id)


def notify_owner(transaction: Transaction, complex_: Complex, title: str, body: str) -> None:
    publish_change(transaction, [complex_.owner_id], "complexes")
    notify_users(
        transaction,
        [complex_.owner_id],
        NotificationKind.VENUE,
        title=title,
        body=body,
        link="/owner/fields",
        email_text=f"{body}\nSupport: {transaction.settings.support_url}",
    )


def suspend_complex(transaction: Transaction, complex_id: UUID) -> None:
    """Unlist the complex, and cancel its unconfirmed bookings, those of challenges included."""
    complex_ = lock_complex(transaction, complex_id)
    if complex_.suspended_at:
        return
    complex_.suspended_at = transaction.now
    holds = select(Booking).where(
        Booking.field.has(complex_id=complex_id), Booking.hold_expires_at.is_not(None)
    )
    for hold in transaction.session.scalars(holds).all():
        cancel_as_owner(transaction, hold)
    body = f"Players can't find or book {complex_.name}. Confirmed bookings still stand."
    notify_owner(transaction, complex_, "Your complex is suspended", body)


def restore_complex(transaction: Transaction, complex_id: UUID) -> None:
    complex_ = lock_complex(transaction, complex_id)
    if complex_.suspended_at:
        complex_.suspended_at = None
        body = f"The suspension of {complex_.name} has been lifted."
        notify_owner(transaction, complex_, "Your complex is back", body)


def lock_user(transaction: Transaction, user_id: UUID) -> User:
    user = transaction.session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    return require_found(user if user and not user.deleted_at else None, "user")


def cancel_unconfirmed_bookings(transaction: Transaction, user_id: UUID) -> None:
    transaction.acquire_lock(f"checkout:{user_id}")
    lock_affected_fields(transaction, user_id)
    cancel_user_challenges(transaction, user_id)
    cancel_own_holds(transaction, user_id)


def send_account_email(transaction: Transaction, user: User, subject: str, text: str) -> None:
    text = f"{text}\nSupport: {transaction.settings.support_url}"
    add_outbox_message(transaction, EMAIL_TOPIC, user_id=user.id, subject=subject, text=text)


def suspend_user(transaction: Transaction, user_id: UUID) -> None:
    """An owner's complexes are suspended too, since nobody could run them."""
    user = lock_user(transaction, user_id)
    close_reports(transaction, user_id, ReportStatus.UPHELD)
    if user.suspended_at:
        return
    user.suspended_at = transaction.now
    revoke_sessions(transaction, AuthSession.user_id == user_id)
    complex_ids = select(Complex.id).where(Complex.owner_id == user_id)
    for complex_id in transaction.session.scalars(complex_ids).all():
        suspend_complex(transaction, complex_id)
    cancel_unconfirmed_bookings(transaction, user_id)
    text = "You can't sign in for now. Confirmed bookings still stand."
    send_account_email(transaction, user, "Your Kickslot account is suspended", text)


def replace_suspended_captain(transaction: Transaction, team_id: UUID) -> UUID:
    """Return the new captain's id. Only a captain can invite, challenge and report results."""
    team = lock_team(transaction, team_id)
    if not (team.captain_id and transaction.session.get_one(User, team.captain_id).suspended_at):
        raise ConflictError("captain_active", "This team's captain isn't suspended.")
    successor_id = find_successor_id(transaction, team)
    if successor_id is None or transaction.session.get_one(User, successor_id).suspended_at:
        raise ConflictError("no_successor", "This team has no other member who could lead it.")
    transfer_captaincy(transaction, team, successor_id)
    return successor_id


def restore_user(transaction: Transaction, user_id: UUID) -> None:
    """Also restores the complexes that the user's suspension suspended."""
    user = lock_user(transaction, user_id)
    if user.suspended_at is None:
        return
    complex_ids = select(Complex.id).filter_by(owner_id=user_id, suspended_at=user.suspended_at)
    for complex_id in transaction.session.scalars(complex_ids).all():
        restore_complex(transaction, complex_id)
    user.suspended_at = None
    send_account_email(transaction, user, "Your Kickslot account is back", "You can sign in again.")

"""Socket events and notifications about a challenge."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from kickslot.accounts.models import User
from kickslot.bookings.descriptions import describe_booking
from kickslot.bookings.events import get_field_channel
from kickslot.bookings.owner_changes import list_customer_ids
from kickslot.challenges.models import Acceptance, Challenge, ClosureReason
from kickslot.core.clock import format_local_time
from kickslot.core.money import format_amount
from kickslot.core.runtime import Transaction
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.realtime.service import publish_change, publish_event
from kickslot.safety.service import build_block_condition
from kickslot.teams.models import Team
from kickslot.teams.service import IS_ACTIVE_PLAYER, list_member_ids

# Outbox topics. Payload: `challenge_id`.
CHALLENGE_POSTED_TOPIC = "challenge_posted"
# Payload: `challenge_id`, and the `payment_id` of the poster's half.
CHALLENGE_ACCEPTED_TOPIC = "challenge_accepted"

CLOSURE_EXPLANATIONS = {
    ClosureReason.EXPIRED: "No match was agreed in time, so the slot is free again.",
    ClosureReason.CANCELLED_BY_CAPTAIN: "A captain called it off.",
    ClosureReason.CANCELLED_BY_VENUE: "The venue closed the slot.",
    ClosureReason.CAPTAIN_UNAVAILABLE: "The captain who posted it no longer leads the team.",
    ClosureReason.PAYMENT_FAILED: "Its payment didn't go through.",
}


def publish_challenge_change(transaction: Transaction, challenge: Challenge) -> None:
    """Reaches the teams, and anyone who has the challenge open."""
    user_ids = [challenge.captain_id, *list_member_ids(transaction, challenge.team_id)]
    for acceptance in challenge.acceptances[-1:]:
        user_ids += list_member_ids(transaction, acceptance.team_id)
    publish_change(transaction, user_ids, "challenges")
    channel = get_field_channel(challenge.booking.field_id)
    publish_event(transaction, [channel], "challenge.updated", {"challengeId": challenge.id})


def notify_captains(
    transaction: Transaction,
    challenge: Challenge,
    user_ids: Iterable[UUID | None],
    title: str,
    body: str,
    *,
    is_emailed: bool = True,
) -> None:
    notify_users(
        transaction,
        user_ids,
        NotificationKind.CHALLENGE,
        title=title,
        body=body,
        link=f"/challenges/{challenge.id}",
        email_text=body if is_emailed else None,
    )


def announce_posting(transaction: Transaction, challenge: Challenge) -> None:
    """Notify the other captains of the region, once."""
    if challenge.announced_at or challenge.closure_reason or challenge.acceptance:
        return
    if challenge.team.hidden_at:
        return
    challenge.announced_at = transaction.now
    statement = (
        select(User.id)
        .join(Team, Team.captain_id == User.id)
        .where(
            Team.region_id == challenge.region_id,
            Team.hidden_at.is_(None),
            IS_ACTIVE_PLAYER,
            User.id != challenge.captain_id,
            ~build_block_condition(challenge.captain_id, User.id),
        )
    )
    captain_ids = transaction.session.scalars(statement).all()
    body = f"{challenge.team.public_name} want a match: {describe_booking(challenge.booking)}."
    title = "New challenge nearby"
    notify_captains(transaction, challenge, captain_ids, title, body, is_emailed=False)
    publish_change(transaction, captain_ids, "challenges")


def announce_acceptance(
    transaction: Transaction, challenge: Challenge, acceptance: Acceptance
) -> None:
    body = (
        f"{acceptance.team.public_name} accepted your challenge for "
        f"{describe_booking(challenge.booking)}. The field is booked once both halves are paid."
    )
    recipient_ids = [challenge.captain_id]
    title = "Challenge accepted"
    notify_captains(transaction, challenge, recipient_ids, title, body, is_emailed=False)
    publish_challenge_change(transaction, challenge)


def send_payment_request(
    transaction: Transaction, challenge: Challenge, acceptance: Acceptance
) -> None:
    booking, half = challenge.booking, acceptance.poster_payment
    body = (
        f"Pay {format_amount(half.amount, half.currency)} by "
        f"{format_local_time(acceptance.expires_at, booking.time_zone)} to play "
        f"{acceptance.team.public_name}: {describe_booking(booking)}."
    )
    notify_users(
        transaction,
        [challenge.captain_id],
        NotificationKind.PAYMENT,
        title="Pay your team's half",
        body=body,
        link=f"/bookings/{booking.id}/payments/{half.id}",
        email_text=f"{body}\n{half.checkout_url}",
    )
    publish_challenge_change(transaction, challenge)


def announce_confirmation(
    transaction: Transaction, challenge: Challenge, acceptance: Acceptance
) -> None:
    """The accepting captain receives the match's own notification."""
    body = f"Both halves are paid. You play {acceptance.team.public_name}: "
    body += f"{describe_booking(challenge.booking)}."
    recipient_ids = [challenge.captain_id]
    notify_captains(transaction, challenge, recipient_ids, "Match on", body, is_emailed=False)


def announce_reopening(
    transaction: Transaction, challenge: Challenge, acceptance: Acceptance
) -> None:
    description = describe_booking(challenge.booking)
    for user_id, has_failed, other_team in (
        (challenge.captain_id, acceptance.has_poster_failed, acceptance.team),
        (acceptance.captain_id, acceptance.has_opponent_failed, challenge.team),
    ):
        cause = (
            "Your team's half wasn't paid"
            if has_failed
            else f"The match with {other_team.public_name} fell through"
        )
        body = f"{cause}, so the challenge for {description} is open again."
        notify_captains(transaction, challenge, [user_id], "Challenge reopened", body)
    publish_challenge_change(transaction, challenge)


def announce_closure(
    transaction: Transaction,
    challenge: Challenge,
    acceptance: Acceptance | None,
    reason: ClosureReason,
) -> None:
    """`acceptance` is the one that the closure affects."""
    recipient_ids = {challenge.captain_id, acceptance.captain_id if acceptance else None}
    if reason == ClosureReason.CANCELLED_BY_VENUE:
        # These users receive the venue's own notification.
        recipient_ids -= list_customer_ids(challenge.booking)
    elif reason == ClosureReason.CANCELLED_BY_CAPTAIN and not challenge.booking.confirmed_at:
        recipient_ids.remove(challenge.captain_id)
    title = "Challenge expired" if reason == ClosureReason.EXPIRED else "Challenge cancelled"
    body = f"{describe_booking(challenge.booking)}. {CLOSURE_EXPLANATIONS[reason]}"
    notify_captains(transaction, challenge, recipient_ids, title, body)
    publish_challenge_change(transaction, challenge)

from uuid import UUID

from sqlalchemy import Select, select

from kickslot.bookings.events import BOOKING_RELEASED_TOPIC
from kickslot.challenges.events import CHALLENGE_POSTED_TOPIC, announce_posting
from kickslot.challenges.lifecycle import lock_challenge, lock_unconfirmed_challenges
from kickslot.challenges.models import Acceptance, Challenge
from kickslot.core.jobs import run_periodically
from kickslot.core.outbox import Payload, handle_topic
from kickslot.core.runtime import Runtime
from kickslot.teams.events import CAPTAIN_CHANGED_TOPIC


def synchronize_selected_challenges(runtime: Runtime, statement: Select[UUID]) -> None:
    with runtime.begin_read() as transaction:
        challenge_ids = transaction.session.scalars(statement).all()
    for challenge_id in challenge_ids:
        with runtime.begin_transaction() as transaction:
            lock_challenge(transaction, challenge_id)


@run_periodically(interval_seconds=5)
def end_overdue_acceptances(runtime: Runtime) -> None:
    statement = select(Acceptance.challenge_id).where(
        Acceptance.ended_at.is_(None),
        Acceptance.confirmed_at.is_(None),
        Acceptance.expires_at <= runtime.adapters.clock.get_time(),
    )
    synchronize_selected_challenges(runtime, statement)


@handle_topic(BOOKING_RELEASED_TOPIC)
def close_released_challenge(runtime: Runtime, payload: Payload) -> None:
    statement = select(Challenge.id).where(Challenge.booking_id == UUID(payload["booking_id"]))
    synchronize_selected_challenges(runtime, statement)


@handle_topic(CAPTAIN_CHANGED_TOPIC)
def cancel_previous_captain_challenges(runtime: Runtime, payload: Payload) -> None:
    team_id = UUID(payload["team_id"])
    with runtime.begin_transaction() as transaction:
        lock_unconfirmed_challenges(
            transaction, Challenge.team_id == team_id, Acceptance.team_id == team_id
        )


@handle_topic(CHALLENGE_POSTED_TOPIC)
def announce_posted_challenge(runtime: Runtime, payload: Payload) -> None:
    with runtime.begin_transaction() as transaction:
        announce_posting(transaction, lock_challenge(transaction, UUID(payload["challenge_id"])))

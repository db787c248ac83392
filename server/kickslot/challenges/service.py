"""Finding challenges."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Date,
    Select,
    and_,
    bindparam,
    cast,
    func,
    or_,
    select,
    union,
)
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from kickslot.bookings.models import Booking
from kickslot.challenges.models import Acceptance, Challenge
from kickslot.challenges.schemas import NearbyChallengeQuery
from kickslot.core.errors import require_found
from kickslot.core.runtime import Transaction
from kickslot.safety.service import build_block_condition
from kickslot.teams.models import Team
from kickslot.teams.service import select_team_ids
from kickslot.venues.models import Complex, Field


def select_challenges() -> Select[Challenge]:
    """Select challenges with all that `build_challenge_summary` reads."""
    return (
        select(Challenge)
        .join(Challenge.team)
        .join(Challenge.booking)
        .join(Booking.field)
        .join(Field.complex)
        .options(
            contains_eager(Challenge.team),
            contains_eager(Challenge.booking)
            .contains_eager(Booking.field)
            .contains_eager(Field.complex),
            selectinload(Challenge.acceptances).options(
                joinedload(Acceptance.team),
                joinedload(Acceptance.poster_payment),
                joinedload(Acceptance.opponent_payment),
            ),
        )
    )


def build_public_condition(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return and_(Team.hidden_at.is_(None), ~build_block_condition(user_id, Challenge.captain_id))


def build_own_condition(user_id: UUID) -> ColumnElement[bool]:
    """Whether `user_id` posted or accepted the challenge, or is in one of its teams."""
    team_ids = select_team_ids(user_id)
    challenge_ids = union(
        select(Challenge.id).where(Challenge.captain_id == user_id),
        select(Challenge.id).where(Challenge.team_id.in_(team_ids)),
        select(Acceptance.challenge_id).where(Acceptance.captain_id == user_id),
        select(Acceptance.challenge_id).where(
            Acceptance.team_id.in_(team_ids), Acceptance.ended_at.is_(None)
        ),
    )
    return Challenge.id.in_(challenge_ids)


def build_open_condition(now: BindParameter[datetime]) -> ColumnElement[bool]:
    """The SQL form of `state.get_challenge_status(...) == OPEN`."""
    is_accepted = Challenge.acceptances.any(
        and_(
            Acceptance.ended_at.is_(None),
            Acceptance.expires_at > now,
            Acceptance.team.has(Team.captain_id == Acceptance.captain_id),
        )
    )
    return and_(
        Challenge.expires_at > now,
        Booking.hold_expires_at > now,
        Team.captain_id == Challenge.captain_id,
        ~is_accepted,
    )


NEARBY_CHALLENGES_STATEMENT = select_challenges().where(
    Challenge.region_id == bindparam("region_id"),
    Challenge.team_id.not_in(select_team_ids(bindparam("user_id"))),
    build_open_condition(bindparam("now")),
    build_public_condition(bindparam("user_id")),
)


def select_nearby_challenges(
    user_id: UUID, region_id: UUID, query: NearbyChallengeQuery, now: datetime
) -> Select[Challenge]:
    """Select the region's open challenges of teams that `user_id` is not in."""
    statement = NEARBY_CHALLENGES_STATEMENT.params(user_id=user_id, region_id=region_id, now=now)
    if query.level:
        statement = statement.where(Challenge.level == query.level)
    if query.format:
        statement = statement.where(Field.format == query.format.value)
    if query.date:
        local_date = cast(func.timezone(Complex.time_zone, Booking.start), Date)
        statement = statement.where(local_date == query.date)
    return statement


def get_visible_challenge(transaction: Transaction, user_id: UUID, challenge_id: UUID) -> Challenge:
    is_visible = or_(build_public_condition(user_id), build_own_condition(user_id))
    statement = select_challenges().where(Challenge.id == challenge_id, is_visible)
    return require_found(transaction.session.scalar(statement), "challenge")


def get_posted_challenge(transaction: Transaction, user_id: UUID, challenge_id: UUID) -> Challenge:
    statement = select(Challenge).filter_by(id=challenge_id, captain_id=user_id)
    return require_found(transaction.session.scalar(statement), "challenge")


def get_booking_challenge(transaction: Transaction, user_id: UUID, booking_id: UUID) -> Challenge:
    statement = select_challenges().where(Booking.id == booking_id, build_own_condition(user_id))
    return require_found(transaction.session.scalar(statement), "challenge")

"""Finding and presenting vacancies."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, bindparam, case, func, or_, select
from sqlalchemy.orm import contains_eager, selectinload

from kickslot.accounts.authentication import OnboardedCaller
from kickslot.accounts.models import User
from kickslot.accounts.service import build_user_summary
from kickslot.attendance.sides import list_manager_ids
from kickslot.bookings.models import Booking, BookingStatus
from kickslot.core.errors import require_found
from kickslot.core.runtime import Transaction
from kickslot.guests.models import GuestRequest, GuestRequestStatus, Vacancy
from kickslot.guests.schemas import GuestRequestResponse, VacancyResponse, VacancySummary
from kickslot.matches.line_ups import (
    build_line_up_condition,
    list_line_up_ids,
    select_line_up_match_ids,
)
from kickslot.matches.models import Match, MatchSide
from kickslot.matches.service import build_match_summary, lock_match
from kickslot.safety.service import build_block_condition
from kickslot.teams.models import Team
from kickslot.teams.service import IS_ACTIVE_PLAYER
from kickslot.venues.models import Field

IS_HOME_SIDE = Vacancy.side == MatchSide.HOME
SIDE_TEAM_ID = case((IS_HOME_SIDE, Match.home_team_id), else_=Match.away_team_id)
SIDE_BOOKER_ID = case((IS_HOME_SIDE, Booking.booker_id), else_=Booking.co_booker_id)
ACTIVE_STATUSES = (GuestRequestStatus.PENDING, GuestRequestStatus.ACCEPTED)


def select_vacancies() -> Select[Vacancy]:
    """Select vacancies with all that `build_vacancy_summary` reads."""
    match_option = contains_eager(Vacancy.match)
    return (
        select(Vacancy)
        .join(Vacancy.match)
        .join(Vacancy.publisher)
        .outerjoin(Match.booking)
        .outerjoin(Team, Team.id == SIDE_TEAM_ID)
        .options(
            match_option.joinedload(Match.home_team),
            match_option.joinedload(Match.away_team),
            match_option.contains_eager(Match.booking)
            .joinedload(Booking.field)
            .lazyload(Field.complex),
            contains_eager(Vacancy.publisher),
            selectinload(Vacancy.requests).joinedload(GuestRequest.user),
        )
    )


def build_public_condition(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Whether `user_id`, who is not in the line-up, may see a row of `select_vacancies`."""
    return (
        IS_ACTIVE_PLAYER
        & Team.hidden_at.is_(None)
        & ~build_block_condition(user_id, func.coalesce(Team.captain_id, Vacancy.publisher_id))
        & ~build_block_condition(user_id, SIDE_BOOKER_ID)
    )


OPEN_VACANCIES_STATEMENT = select_vacancies().where(
    Vacancy.region_id == bindparam("region_id"),
    Vacancy.player_count > 0,
    Vacancy.start > bindparam("now"),
    Match.cancelled_at.is_(None),
    Booking.status.is_distinct_from(BookingStatus.CANCELLED),
    build_public_condition(bindparam("user_id")),
    # On `Match.id`, this condition would make PostgreSQL scan the table of matches.
    Vacancy.match_id.not_in(select_line_up_match_ids(bindparam("user_id"))),
)


def select_open_vacancies(user: OnboardedCaller, now: datetime) -> Select[Vacancy]:
    return OPEN_VACANCIES_STATEMENT.params(user_id=user.id, region_id=user.region_id, now=now)


def get_visible_vacancy(transaction: Transaction, user_id: UUID, vacancy_id: UUID) -> Vacancy:
    is_visible = or_(build_line_up_condition(user_id), build_public_condition(user_id))
    statement = select_vacancies().where(Vacancy.id == vacancy_id, is_visible)
    return require_found(transaction.session.scalar(statement), "vacancy")


def lock_visible_vacancy(transaction: Transaction, user_id: UUID, vacancy_id: UUID) -> Vacancy:
    """Return the current state of a vacancy, under the lock of its match."""
    lock_match(transaction, get_visible_vacancy(transaction, user_id, vacancy_id).match_id)
    transaction.session.expire_all()
    return get_visible_vacancy(transaction, user_id, vacancy_id)


def find_side_vacancy(transaction: Transaction, match: Match, side: MatchSide) -> Vacancy | None:
    statement = select(Vacancy).filter_by(match_id=match.id, side=side)
    return transaction.session.scalar(statement)


def map_guest_costs(transaction: Transaction, match: Match) -> dict[UUID, int]:
    """Map each accepted guest's user id to the cost that they agreed to."""
    statement = (
        select(GuestRequest.user_id, GuestRequest.cost)
        .join(Vacancy)
        .where(Vacancy.match_id == match.id, GuestRequest.status == GuestRequestStatus.ACCEPTED)
    )
    return dict(transaction.session.execute(statement).all())


def build_request_response(request: GuestRequest) -> GuestRequestResponse:
    return GuestRequestResponse(
        user=build_user_summary(request.user),
        status=request.status,
        is_goalkeeper=request.is_goalkeeper,
        cost=request.cost,
    )


def build_vacancy_summary(vacancy: Vacancy, user_id: UUID, now: datetime) -> VacancySummary:
    match = build_match_summary(vacancy.match, now)
    booking = vacancy.match.booking
    own_request = vacancy.find_request(user_id)
    return VacancySummary(
        id=vacancy.id,
        match=match,
        team=match.home_team if vacancy.side == MatchSide.HOME else match.away_team,
        publisher=build_user_summary(vacancy.publisher),
        format=booking.field.format if booking else None,
        player_count=vacancy.player_count,
        goalkeeper_count=vacancy.goalkeeper_count,
        cost=vacancy.cost,
        currency=vacancy.currency,
        own_request=build_request_response(own_request) if own_request else None,
    )


def list_active_requests(
    transaction: Transaction, vacancy: Vacancy, manager_id: UUID
) -> list[GuestRequest]:
    """Omits the pending requests that a block or a suspension prevents from being accepted."""
    is_acceptable = IS_ACTIVE_PLAYER & ~build_block_condition(manager_id, User.id)
    statement = (
        select(GuestRequest)
        .join(GuestRequest.user)
        .options(contains_eager(GuestRequest.user))
        .where(
            GuestRequest.vacancy_id == vacancy.id,
            or_(
                GuestRequest.status == GuestRequestStatus.ACCEPTED,
                (GuestRequest.status == GuestRequestStatus.PENDING) & is_acceptable,
            ),
        )
        .order_by(GuestRequest.created_at, GuestRequest.id)
    )
    return list(transaction.session.scalars(statement))


def build_vacancy_response(
    transaction: Transaction, vacancy: Vacancy, user_id: UUID
) -> VacancyResponse:
    is_manager = user_id in list_manager_ids(vacancy.match, vacancy.side)
    requests = list_active_requests(transaction, vacancy, user_id) if is_manager else []
    return VacancyResponse(
        **dict(build_vacancy_summary(vacancy, user_id, transaction.now)),
        is_manager=is_manager,
        is_in_line_up=user_id in list_line_up_ids(transaction, vacancy.match_id),
        requests=[build_request_response(request) for request in requests],
    )

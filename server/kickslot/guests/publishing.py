"""Publishing, editing and closing a vacancy."""

from uuid import UUID

from sqlalchemy import or_, select

from kickslot.attendance.service import count_replies
from kickslot.attendance.sides import (
    find_managed_side,
    find_player,
    is_upcoming,
    require_upcoming,
)
from kickslot.core.errors import ForbiddenError, InvalidFieldError
from kickslot.core.money import format_amount, parse_amount, split_amount
from kickslot.core.runtime import Transaction
from kickslot.guests.events import publish_vacancy_change
from kickslot.guests.models import GuestRequestStatus, Vacancy, select_region_id
from kickslot.guests.requests import discard_request, expire_unfillable_requests
from kickslot.guests.schemas import (
    MAX_OPENING_COUNT,
    MatchVacancyResponse,
    VacancyDefaults,
    VacancyRequest,
)
from kickslot.guests.service import build_vacancy_response, find_side_vacancy, select_vacancies
from kickslot.matches.line_ups import LineUpPlayer, list_line_up
from kickslot.matches.models import Match, MatchSide
from kickslot.matches.service import lock_match
from kickslot.regions.models import Region


def get_match_region(transaction: Transaction, match: Match, side: MatchSide) -> Region:
    statement = select(Region).where(Region.id == select_region_id(match, side))
    return transaction.session.scalars(statement).one()


def get_match_currency(transaction: Transaction, match: Match, side: MatchSide) -> str:
    return (match.booking or get_match_region(transaction, match, side)).currency


def build_vacancy_defaults(
    transaction: Transaction, match: Match, line_up: list[LineUpPlayer], side: MatchSide
) -> VacancyDefaults:
    """Suggest the missing players, at an equal share of the price for a full line-up."""
    counts = count_replies(match, line_up, side)
    player_count = max(1, counts.missing_count)
    side_count = 2 if match.away_team_id else 1
    total = match.booking.total if match.booking and not match.tournament_id else 0
    return VacancyDefaults(
        player_count=player_count,
        max_player_count=MAX_OPENING_COUNT,
        cost=split_amount(total, side_count * (counts.in_count + player_count))[0],
        currency=get_match_currency(transaction, match, side),
    )


def build_match_vacancy_response(
    transaction: Transaction, match: Match, user_id: UUID
) -> MatchVacancyResponse:
    line_up = list_line_up(transaction, match.id)
    player = find_player(line_up, user_id)
    managed_side = find_managed_side(match, user_id)
    side = managed_side or (player.side if player else None)
    vacancy = find_side_vacancy(transaction, match, side) if side else None
    return MatchVacancyResponse(
        vacancy=build_vacancy_response(transaction, vacancy, user_id) if vacancy else None,
        defaults=build_vacancy_defaults(transaction, match, line_up, managed_side)
        if managed_side and is_upcoming(match, transaction.now)
        else None,
    )


def parse_cost(text: str, match: Match, currency: str) -> int:
    try:
        cost = parse_amount(text or "0", currency)
    except ValueError as error:
        raise InvalidFieldError("cost", str(error)) from error
    if match.booking and not match.tournament_id and cost > match.booking.total:
        total_text = format_amount(match.booking.total, currency)
        raise InvalidFieldError("cost", f"Enter at most {total_text}, the price of the booking.")
    return cost


def publish_vacancy(
    transaction: Transaction, match: Match, user_id: UUID, request: VacancyRequest
) -> Vacancy:
    """Set the openings of the side that `user_id` manages, under the lock of `match`."""
    side = find_managed_side(match, user_id)
    if side is None:
        raise ForbiddenError("manager_required", "Only the booker or a captain can find guests.")
    require_upcoming(match, transaction.now)
    if request.goalkeeper_count > request.player_count:
        message = "Goalkeepers count as players. Add players or remove goalkeepers."
        raise InvalidFieldError("goalkeeperCount", message)
    currency = get_match_currency(transaction, match, side)
    cost = parse_cost(request.cost, match, currency)
    region = get_match_region(transaction, match, side)
    vacancy = find_side_vacancy(transaction, match, side) or Vacancy(
        created_at=transaction.now, match_id=match.id, side=side, start=match.start
    )
    vacancy.region_id, vacancy.publisher_id, vacancy.is_closed = region.id, user_id, False
    vacancy.player_count, vacancy.goalkeeper_count = request.player_count, request.goalkeeper_count
    vacancy.cost, vacancy.currency = cost, currency
    transaction.session.add(vacancy)
    transaction.session.flush()
    for guest_request in vacancy.requests:
        if guest_request.status == GuestRequestStatus.PENDING:
            guest_request.cost = min(guest_request.cost, cost)
    expire_unfillable_requests(transaction, vacancy)
    publish_vacancy_change(transaction, vacancy)
    return vacancy


def close_vacancy(transaction: Transaction, vacancy: Vacancy) -> None:
    """Accepted guests stay in the line-up. The caller holds the lock of the match."""
    vacancy.player_count, vacancy.goalkeeper_count, vacancy.is_closed = 0, 0, True
    expire_unfillable_requests(transaction, vacancy)
    publish_vacancy_change(transaction, vacancy)


def leave_vacancies(transaction: Transaction, user_id: UUID) -> None:
    """Close the upcoming vacancies of `user_id`, and restore the openings that they fill."""
    statement = select_vacancies().where(
        Match.start > transaction.now,
        or_(Vacancy.publisher_id == user_id, Vacancy.requests.any(user_id=user_id)),
    )
    for vacancy in transaction.session.scalars(statement.order_by(Match.id)).all():
        lock_match(transaction, vacancy.match_id)
        transaction.session.expire(vacancy)
        if vacancy.publisher_id == user_id:
            close_vacancy(transaction, vacancy)
        if is_upcoming(vacancy.match, transaction.now):
            discard_request(transaction, vacancy, user_id, user_id)

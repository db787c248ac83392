"""Asking to join, and the answers. The caller holds the lock of the vacancy's match."""

from uuid import UUID

from sqlalchemy import delete

from kickslot.accounts.models import User
from kickslot.accounts.service import get_display_name
from kickslot.attendance.sides import list_manager_ids, require_upcoming, upsert_match_player
from kickslot.core.errors import ConflictError, ForbiddenError, NotFoundError, require_found
from kickslot.core.runtime import Transaction
from kickslot.guests.events import notify_about_request, publish_vacancy_change
from kickslot.guests.models import GuestRequest, GuestRequestStatus, Vacancy
from kickslot.guests.schemas import GuestJoinRequest
from kickslot.guests.service import ACTIVE_STATUSES, list_active_requests
from kickslot.matches.events import get_match_link
from kickslot.matches.line_ups import list_line_up_ids
from kickslot.matches.models import AttendanceReply, MatchPlayer, PlayerOrigin


def require_manager(vacancy: Vacancy, user_id: UUID) -> None:
    if user_id not in list_manager_ids(vacancy.match, vacancy.side):
        raise ForbiddenError("manager_required", "Only the booker or the captain can do that.")


def require_opening(
    transaction: Transaction, vacancy: Vacancy, user_id: UUID, is_goalkeeper: bool
) -> None:
    require_upcoming(vacancy.match, transaction.now)
    if user_id in list_line_up_ids(transaction, vacancy.match_id):
        raise ConflictError("already_in_line_up", "This player is already in the line-up.")
    if not vacancy.has_opening(is_goalkeeper):
        position = "goalkeeper" if is_goalkeeper else "outfield"
        raise ConflictError("vacancy_filled", f"No {position} place is open in this match.")


def notify_managers(
    transaction: Transaction, vacancy: Vacancy, request: GuestRequest, action_text: str
) -> None:
    manager_ids = list_manager_ids(vacancy.match, vacancy.side)
    title = f"{get_display_name(request.user)} {action_text}"
    notify_about_request(transaction, vacancy, request, manager_ids, title)


def expire_unfillable_requests(transaction: Transaction, vacancy: Vacancy) -> None:
    for request in vacancy.requests:
        is_pending = request.status == GuestRequestStatus.PENDING
        if is_pending and not vacancy.has_opening(request.is_goalkeeper):
            request.status = GuestRequestStatus.EXPIRED
            title = "That place is no longer open"
            notify_about_request(transaction, vacancy, request, [request.user_id], title)


def request_opening(
    transaction: Transaction, vacancy: Vacancy, user_id: UUID, join_request: GuestJoinRequest
) -> None:
    """A repeated request changes nothing."""
    request = vacancy.find_request(user_id)
    if request and request.status in ACTIVE_STATUSES:
        return
    if request and request.status == GuestRequestStatus.DECLINED:
        raise ForbiddenError("request_declined", "Your request for this match was declined.")
    require_opening(transaction, vacancy, user_id, join_request.is_goalkeeper)
    if join_request.expected_cost is not None and join_request.expected_cost < vacancy.cost:
        raise ConflictError("cost_changed", "The cost has gone up. Check it before you ask.")
    if request is None:
        request = GuestRequest(user_id=user_id, user=transaction.session.get_one(User, user_id))
        vacancy.requests.append(request)
    request.created_at, request.status = transaction.now, GuestRequestStatus.PENDING
    request.is_goalkeeper, request.cost = join_request.is_goalkeeper, vacancy.cost
    notify_managers(transaction, vacancy, request, "wants to play")
    publish_vacancy_change(transaction, vacancy)


def accept_request(
    transaction: Transaction, vacancy: Vacancy, manager_id: UUID, user_id: UUID
) -> None:
    """A repeated request changes nothing."""
    request = require_found(vacancy.find_request(user_id), "request")
    if request.status == GuestRequestStatus.ACCEPTED:
        return
    require_opening(transaction, vacancy, user_id, request.is_goalkeeper)
    if request not in list_active_requests(transaction, vacancy, manager_id):
        raise NotFoundError("request")
    request.status = GuestRequestStatus.ACCEPTED
    vacancy.add_openings(-1, request.is_goalkeeper)
    upsert_match_player(
        transaction, vacancy.match, user_id, vacancy.side, PlayerOrigin.GUEST, AttendanceReply.IN
    )
    link = get_match_link(vacancy.match)
    notify_about_request(transaction, vacancy, request, [user_id], "You're in the line-up", link)
    expire_unfillable_requests(transaction, vacancy)
    publish_vacancy_change(transaction, vacancy)


def release_opening(transaction: Transaction, vacancy: Vacancy, request: GuestRequest) -> None:
    """Take an accepted guest out of the line-up, and restore their opening."""
    require_upcoming(vacancy.match, transaction.now)
    transaction.session.execute(
        delete(MatchPlayer).filter_by(match_id=vacancy.match_id, user_id=request.user_id)
    )
    if not vacancy.is_closed:
        vacancy.add_openings(1, request.is_goalkeeper)


def withdraw_request(transaction: Transaction, vacancy: Vacancy, request: GuestRequest) -> None:
    if request.status == GuestRequestStatus.ACCEPTED:
        release_opening(transaction, vacancy, request)
        notify_managers(transaction, vacancy, request, "left the match")
    publish_vacancy_change(transaction, vacancy)
    vacancy.requests.remove(request)


def decline_request(transaction: Transaction, vacancy: Vacancy, request: GuestRequest) -> None:
    title = "Your request wasn't accepted"
    if request.status == GuestRequestStatus.ACCEPTED:
        release_opening(transaction, vacancy, request)
        title = "You were removed from the line-up"
    request.status = GuestRequestStatus.DECLINED
    notify_about_request(transaction, vacancy, request, [request.user_id], title)
    publish_vacancy_change(transaction, vacancy)


def discard_request(
    transaction: Transaction, vacancy: Vacancy, caller_id: UUID, user_id: UUID
) -> None:
    """The player withdraws, or a manager declines. A repeated request changes nothing."""
    if caller_id != user_id:
        require_manager(vacancy, caller_id)
    request = vacancy.find_request(user_id)
    if request is None or request.status not in ACTIVE_STATUSES:
        return
    if caller_id == user_id:
        withdraw_request(transaction, vacancy, request)
    else:
        decline_request(transaction, vacancy, request)

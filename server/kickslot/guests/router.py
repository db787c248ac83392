from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from limits import RateLimitItemPerHour

from kickslot.accounts.authentication import CurrentUser
from kickslot.attendance.sides import require_player_role
from kickslot.core.pagination import Page, PageQuery, fetch_page
from kickslot.core.rate_limits import enforce_rate_limit
from kickslot.core.runtime import AppRuntime
from kickslot.guests import publishing, requests, service
from kickslot.guests.models import Vacancy
from kickslot.guests.schemas import (
    GuestJoinRequest,
    MatchVacancyResponse,
    VacancyRequest,
    VacancyResponse,
    VacancySummary,
)
from kickslot.matches.service import get_visible_match, lock_visible_match

REQUEST_LIMIT = RateLimitItemPerHour(30)

router = APIRouter(tags=["matches"])


# The list follows the user's region, which is part of the account.
@router.get("/vacancies", tags=["account"])
def list_vacancies(
    query: Annotated[PageQuery, Query()], user: CurrentUser, runtime: AppRuntime
) -> Page[VacancySummary]:
    with runtime.begin_read() as transaction:
        now = transaction.now
        statement = service.select_open_vacancies(user, now)
        vacancies, next_cursor = fetch_page(
            transaction.session, statement, query, [Vacancy.start, Vacancy.id]
        )
        items = [service.build_vacancy_summary(vacancy, user.id, now) for vacancy in vacancies]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/vacancies/{vacancy_id}")
def get_vacancy(vacancy_id: UUID, user: CurrentUser, runtime: AppRuntime) -> VacancyResponse:
    with runtime.begin_read() as transaction:
        vacancy = service.get_visible_vacancy(transaction, user.id, vacancy_id)
        return service.build_vacancy_response(transaction, vacancy, user.id)


@router.get("/matches/{match_id}/vacancy")
def get_match_vacancy(
    match_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> MatchVacancyResponse:
    with runtime.begin_read() as transaction:
        match = get_visible_match(transaction, user.id, match_id)
        return publishing.build_match_vacancy_response(transaction, match, user.id)


@router.put("/matches/{match_id}/vacancy")
def publish_vacancy(
    match_id: UUID, request: VacancyRequest, user: CurrentUser, runtime: AppRuntime
) -> VacancyResponse:
    """Replaces the open places of the caller's side."""
    with runtime.begin_transaction() as transaction:
        match = lock_visible_match(transaction, user.id, match_id)
        vacancy = publishing.publish_vacancy(transaction, match, user.id, request)
        return service.build_vacancy_response(transaction, vacancy, user.id)


@router.post("/vacancies/{vacancy_id}/close", status_code=204)
def close_vacancy(vacancy_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        vacancy = service.lock_visible_vacancy(transaction, user.id, vacancy_id)
        requests.require_manager(vacancy, user.id)
        publishing.close_vacancy(transaction, vacancy)


@router.post("/vacancies/{vacancy_id}/requests", status_code=204)
def create_guest_request(
    vacancy_id: UUID, request: GuestJoinRequest, user: CurrentUser, runtime: AppRuntime
) -> None:
    require_player_role(user)
    message = f"You can ask to join {REQUEST_LIMIT.amount} matches an hour. Try later."
    enforce_rate_limit(runtime, REQUEST_LIMIT, f"guest-request:{user.id}", message)
    with runtime.begin_transaction() as transaction:
        vacancy = service.lock_visible_vacancy(transaction, user.id, vacancy_id)
        requests.request_opening(transaction, vacancy, user.id, request)


@router.post("/vacancies/{vacancy_id}/requests/{user_id}/accept", status_code=204)
def accept_guest_request(
    vacancy_id: UUID, user_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        vacancy = service.lock_visible_vacancy(transaction, user.id, vacancy_id)
        requests.require_manager(vacancy, user.id)
        requests.accept_request(transaction, vacancy, user.id, user_id)


@router.delete("/vacancies/{vacancy_id}/requests/{user_id}", status_code=204)
def discard_guest_request(
    vacancy_id: UUID, user_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> None:
    """Withdraw or decline a request. An accepted guest leaves the line-up."""
    with runtime.begin_transaction() as transaction:
        vacancy = service.lock_visible_vacancy(transaction, user.id, vacancy_id)
        requests.discard_request(transaction, vacancy, user.id, user_id)

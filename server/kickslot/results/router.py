from uuid import UUID

from fastapi import APIRouter

from kickslot.accounts.authentication import CurrentUser
from kickslot.core.runtime import AppRuntime
from kickslot.matches.result_schemas import ResultRequest
from kickslot.matches.service import get_visible_match
from kickslot.results import service
from kickslot.results.responses import build_result_response
from kickslot.results.schemas import AgreementRequest, DisputeRequest, MatchResultResponse

router = APIRouter(prefix="/matches/{match_id}/result", tags=["matches", "tournaments"])


@router.get("")
def get_match_result(match_id: UUID, user: CurrentUser, runtime: AppRuntime) -> MatchResultResponse:
    with runtime.begin_read() as transaction:
        match = get_visible_match(transaction, user.id, match_id)
        return build_result_response(transaction, match, user)


@router.post("")
def report_result(
    match_id: UUID, request: ResultRequest, user: CurrentUser, runtime: AppRuntime
) -> MatchResultResponse:
    with runtime.begin_transaction() as transaction:
        match = service.lock_visible_result(transaction, user.id, match_id)
        service.report_result(transaction, match, user.id, request)
        return build_result_response(transaction, match, user)


@router.post("/agreement")
def agree_with_result(
    match_id: UUID, request: AgreementRequest, user: CurrentUser, runtime: AppRuntime
) -> MatchResultResponse:
    with runtime.begin_transaction() as transaction:
        match = service.lock_visible_result(transaction, user.id, match_id)
        service.agree_with_report(transaction, match, user.id, request)
        return build_result_response(transaction, match, user)


@router.post("/dispute")
def dispute_result(
    match_id: UUID, request: DisputeRequest, user: CurrentUser, runtime: AppRuntime
) -> MatchResultResponse:
    with runtime.begin_transaction() as transaction:
        match = service.lock_visible_result(transaction, user.id, match_id)
        service.dispute_report(transaction, match, user.id, request)
        return build_result_response(transaction, match, user)

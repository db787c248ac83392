from uuid import UUID

from fastapi import APIRouter

from kickslot.accounts.authentication import CurrentUser
from kickslot.bookings.checkouts import build_charge_request, open_checkout
from kickslot.core.runtime import AppRuntime
from kickslot.cost_sharing import service
from kickslot.cost_sharing.events import COST_SPLITS_TAG
from kickslot.cost_sharing.responses import build_split_response
from kickslot.cost_sharing.schemas import (
    CashSettlementRequest,
    CostSplitRequest,
    MatchCostSplitResponse,
)
from kickslot.cost_sharing.side_costs import find_side_cost, lock_own_side_cost, lock_side_cost
from kickslot.payments.schemas import PaymentResponse

router = APIRouter(prefix="/matches/{match_id}/cost-split", tags=[COST_SPLITS_TAG])


# A payment changes the positions, and a reply changes the proposal.
@router.get("", tags=["bookings", "matches"])
def get_cost_split(
    match_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> MatchCostSplitResponse:
    with runtime.begin_read() as transaction:
        cost = find_side_cost(transaction, user.id, match_id)
        return MatchCostSplitResponse(
            split=build_split_response(transaction, cost, user.id) if cost else None
        )


@router.put("", status_code=204)
def request_cost_shares(
    match_id: UUID, request: CostSplitRequest, user: CurrentUser, runtime: AppRuntime
) -> None:
    """Splits among those who are in now. What was paid toward an earlier split is credited."""
    with runtime.begin_transaction() as transaction:
        cost = lock_own_side_cost(transaction, user.id, match_id)
        service.request_shares(transaction, cost, request.expected_user_ids)


@router.post("/payments", status_code=201, tags=["bookings"])
def create_share_payment(match_id: UUID, user: CurrentUser, runtime: AppRuntime) -> PaymentResponse:
    with runtime.begin_transaction() as transaction:
        cost = lock_side_cost(transaction, user.id, match_id)
        payment = service.start_share_payment(transaction, cost, user.id)
        charge = build_charge_request(runtime.settings, cost.booking, payment)
    return open_checkout(runtime, charge)


@router.put("/shares/{user_id}/cash", status_code=204)
def settle_share_in_cash(
    match_id: UUID,
    user_id: UUID,
    request: CashSettlementRequest,
    user: CurrentUser,
    runtime: AppRuntime,
) -> None:
    with runtime.begin_transaction() as transaction:
        cost = lock_own_side_cost(transaction, user.id, match_id)
        service.settle_in_cash(transaction, cost, user_id, request.expected_amount)


@router.delete("/shares/{user_id}/cash", status_code=204)
def clear_share_cash(match_id: UUID, user_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        service.clear_cash(transaction, lock_own_side_cost(transaction, user.id, match_id), user_id)


@router.post("/reminders", status_code=204)
def send_share_reminder(match_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        service.remind_debtors(transaction, lock_own_side_cost(transaction, user.id, match_id))

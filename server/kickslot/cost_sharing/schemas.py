from datetime import datetime
from uuid import UUID

from pydantic import Field

from kickslot.accounts.schemas import UserSummary
from kickslot.core.money import MAX_AMOUNT
from kickslot.core.schemas import RequestModel, ResponseModel


class CostSplitRequest(RequestModel):
    # The players that the booker was shown. The request fails if they have changed since.
    expected_user_ids: list[UUID] | None = Field(default=None, max_length=100)


class CashSettlementRequest(RequestModel):
    # The `outstandingAmount` that the booker was shown. The request fails if it has changed since.
    expected_amount: int = Field(ge=-MAX_AMOUNT * 10, le=MAX_AMOUNT * 10)


class ProposedShare(ResponseModel):
    user: UserSummary
    amount: int
    # Whether a guest's agreed cost lowered `amount`.
    is_capped: bool


class ShareResponse(ResponseModel):
    user: UserSummary
    # 0 once the booking is cancelled.
    amount: int
    # Paid toward the booking, less refunds.
    paid_amount: int
    # Share payments that were refunded, after a cancellation or beyond the balance.
    refunded_amount: int
    # Handed to the booker. On the booker's own share, the negated sum of the others.
    cash_amount: int
    # `amount` less both. Negative if the player has paid too much.
    outstanding_amount: int
    # The part of `outstanding_amount` that the app can charge now.
    payable_amount: int


class CostSplitResponse(ResponseModel):
    booking_id: UUID
    description: str
    booker: UserSummary
    is_booker: bool
    is_half: bool
    is_cancelled: bool
    currency: str
    amount: int
    balance: int
    is_requested: bool
    own_share: ShareResponse | None
    # The rest is empty except for the booker. `shares` excludes the booker's own.
    shares: list[ShareResponse]
    # What a split would request now. Empty if that is impossible or would change nothing.
    proposal: list[ProposedShare]
    can_remind: bool
    next_reminder_at: datetime | None


class MatchCostSplitResponse(ResponseModel):
    """`split` is null if the user's side has no cost to share."""

    split: CostSplitResponse | None

from unicodedata import normalize
from uuid import UUID

from kickslot.accounts.models import User
from kickslot.accounts.service import build_user_summary
from kickslot.bookings.descriptions import describe_booking
from kickslot.core.clock import convert_to_local
from kickslot.core.runtime import Transaction
from kickslot.cost_sharing.models import CostShare
from kickslot.cost_sharing.schemas import CostSplitResponse, ShareResponse
from kickslot.cost_sharing.service import (
    find_next_reminder_time,
    list_changed_user_ids,
    propose_shares,
)
from kickslot.cost_sharing.side_costs import SideCost


def build_share_response(cost: SideCost, share: CostShare) -> ShareResponse:
    position = cost.get_position(share)
    return ShareResponse(
        user=build_user_summary(share.user),
        amount=position.amount,
        paid_amount=position.paid_amount,
        refunded_amount=cost.get_refunded_amount(share),
        cash_amount=position.cash_amount,
        outstanding_amount=position.outstanding_amount,
        payable_amount=cost.get_payable_amount(share),
    )


def list_teammate_shares(cost: SideCost) -> list[ShareResponse]:
    """Omits a player who has no share and never paid."""
    shares = [build_share_response(cost, share) for share in cost.teammate_shares]
    return sorted(
        (
            share
            for share in shares
            if share.amount or share.paid_amount or share.refunded_amount or share.cash_amount
        ),
        key=lambda share: (normalize("NFKD", share.user.nickname).casefold(), share.user.id),
    )


def build_split_response(
    transaction: Transaction, cost: SideCost, user_id: UUID
) -> CostSplitResponse:
    booking = cost.booking
    is_booker = user_id == cost.booker_id
    own_share = cost.find_share(user_id)
    proposal = propose_shares(transaction, cost) if is_booker else []
    next_time = find_next_reminder_time(cost, transaction.now) if is_booker else None
    return CostSplitResponse(
        booking_id=booking.id,
        description=describe_booking(booking),
        booker=build_user_summary(transaction.session.get_one(User, cost.booker_id)),
        is_booker=is_booker,
        is_half=cost.is_half,
        is_cancelled=cost.is_cancelled,
        currency=booking.currency,
        amount=cost.amount,
        balance=0 if cost.is_cancelled else booking.balance,
        is_requested=cost.split is not None,
        own_share=build_share_response(cost, own_share) if own_share else None,
        shares=list_teammate_shares(cost) if is_booker else [],
        proposal=proposal if list_changed_user_ids(cost, proposal) else [],
        can_remind=is_booker and next_time is None and bool(cost.list_debtor_shares()),
        next_reminder_at=convert_to_local(next_time, booking.time_zone) if next_time else None,
    )

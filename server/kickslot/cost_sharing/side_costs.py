"""One side's cost, with its split and each player's position in it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from kickslot.attendance.sides import find_player, get_side_booker_id
from kickslot.bookings.locking import lock_booking
from kickslot.bookings.models import Booking, BookingSource, BookingStatus
from kickslot.bookings.service import can_pay_online
from kickslot.core.errors import ForbiddenError, require_found
from kickslot.core.money import split_amount
from kickslot.core.runtime import Transaction
from kickslot.cost_sharing.amounts import SharePosition
from kickslot.cost_sharing.models import CostShare, CostSplit
from kickslot.matches.line_ups import list_line_up
from kickslot.matches.models import Match, MatchSide
from kickslot.matches.service import get_visible_match
from kickslot.payments.models import PaymentKind


@dataclass
class SideCost:
    match: Match
    booking: Booking
    side: MatchSide
    booker_id: UUID
    # None until payment is requested.
    split: CostSplit | None

    @property
    def is_half(self) -> bool:
        return self.booking.source == BookingSource.CHALLENGE

    @property
    def is_cancelled(self) -> bool:
        return self.booking.status == BookingStatus.CANCELLED

    @property
    def amount(self) -> int:
        if not self.is_half:
            return self.booking.total
        home_half, away_half = split_amount(self.booking.total, 2)
        return home_half if self.side == MatchSide.HOME else away_half

    @property
    def shares(self) -> list[CostShare]:
        return self.split.shares if self.split else []

    @property
    def teammate_shares(self) -> list[CostShare]:
        return [share for share in self.shares if share.user_id != self.booker_id]

    def find_share(self, user_id: UUID) -> CostShare | None:
        return self.split.find_share(user_id) if self.split else None

    def get_position(self, share: CostShare) -> SharePosition:
        """Reads the ledger, so any refund reopens the share. A cancellation voids every share."""
        # A payment at the venue names no payer, and counts as the booker's.
        paid_amount = sum(
            payment.net_amount
            for payment in self.booking.payments
            if (payment.payer_id or self.booking.booker_id) == share.user_id
        )
        cash_amount = share.cash_amount
        if share.user_id == self.booker_id:
            cash_amount = -sum(other.cash_amount for other in self.teammate_shares)
        return SharePosition(0 if self.is_cancelled else share.amount, paid_amount, cash_amount)

    def get_refunded_amount(self, share: CostShare) -> int:
        return sum(
            payment.refunded_amount
            for payment in self.booking.payments
            if (payment.kind, payment.payer_id) == (PaymentKind.TEAMMATE_SHARE, share.user_id)
        )

    def get_payable_amount(self, share: CostShare) -> int:
        """Return min(outstanding, balance). One side of a challenge never pays for the other."""
        if not can_pay_online(self.booking):
            return 0
        side_balance = sum(self.get_position(other).outstanding_amount for other in self.shares)
        outstanding_amount = self.get_position(share).outstanding_amount
        return max(0, min(outstanding_amount, side_balance, self.booking.balance))

    def list_debtor_shares(self) -> list[CostShare]:
        return [
            share
            for share in self.teammate_shares
            if self.get_position(share).outstanding_amount > 0
        ]


def find_user_side(
    transaction: Transaction, match: Match, splits: list[CostSplit], user_id: UUID
) -> MatchSide | None:
    """A player with a share keeps access to it after leaving the line-up."""
    sides = [side for side in MatchSide if get_side_booker_id(match, side) == user_id]
    sides += [split.side for split in splits if split.find_share(user_id)]
    if sides:
        return sides[0]
    get_visible_match(transaction, user_id, match.id)
    player = find_player(list_line_up(transaction, match.id), user_id)
    return player.side if player else None


def find_side_cost(transaction: Transaction, user_id: UUID, match_id: UUID) -> SideCost | None:
    """Return None for a fixture, a free booking, or a user who is on neither side."""
    match = require_found(transaction.session.get(Match, match_id), "match")
    splits = list(transaction.session.scalars(select(CostSplit).filter_by(match_id=match_id)))
    side = find_user_side(transaction, match, splits, user_id)
    booker_id = get_side_booker_id(match, side) if side else None
    if side is None or booker_id is None or match.booking is None or match.booking.total == 0:
        return None
    split = next((split for split in splits if split.side == side), None)
    return SideCost(match, match.booking, side, booker_id, split)


def lock_side_cost(transaction: Transaction, user_id: UUID, match_id: UUID) -> SideCost:
    """Return the current state of the user's side, under the booking's lock."""
    cost = require_found(find_side_cost(transaction, user_id, match_id), "cost to share")
    lock_booking(transaction, cost.booking.id)
    return require_found(find_side_cost(transaction, user_id, match_id), "cost to share")


def lock_own_side_cost(transaction: Transaction, user_id: UUID, match_id: UUID) -> SideCost:
    cost = lock_side_cost(transaction, user_id, match_id)
    if cost.booker_id != user_id:
        raise ForbiddenError("booker_required", "Only the player who booked can do that.")
    return cost

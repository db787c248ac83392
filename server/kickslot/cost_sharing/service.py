"""Requesting, paying and settling shares. The caller holds the booking's lock."""

from datetime import datetime, timedelta
from uuid import UUID

from kickslot.accounts.models import User
from kickslot.accounts.service import build_user_summary
from kickslot.bookings.checkouts import get_or_add_payment
from kickslot.core.clock import format_local_time
from kickslot.core.errors import ConflictError, RateLimitError, require_found
from kickslot.core.runtime import Transaction
from kickslot.cost_sharing.amounts import compute_shares
from kickslot.cost_sharing.events import notify_about_share, publish_split_change
from kickslot.cost_sharing.models import CostShare, CostSplit
from kickslot.cost_sharing.schemas import ProposedShare
from kickslot.cost_sharing.side_costs import SideCost
from kickslot.guests.service import map_guest_costs
from kickslot.matches.line_ups import list_line_up
from kickslot.matches.models import AttendanceReply
from kickslot.payments.models import Payment, PaymentKind

REMINDER_INTERVAL = timedelta(hours=24)


def list_attending_users(transaction: Transaction, cost: SideCost) -> list[User]:
    """Replies close at kick-off. If no teammate was in by then, those with no reply count as in."""
    line_up = list_line_up(transaction, cost.match.id)
    players = [player for player in line_up if player.side == cost.side]
    attending_users = [player.user for player in players if player.reply == AttendanceReply.IN]
    has_teammate = any(user.id != cost.booker_id for user in attending_users)
    if has_teammate or transaction.now < cost.booking.start:
        return attending_users
    return [player.user for player in players if player.reply != AttendanceReply.OUT]


def propose_shares(transaction: Transaction, cost: SideCost) -> list[ProposedShare]:
    """Split among the side's players who are in. Empty if only the booker is."""
    booker = transaction.session.get_one(User, cost.booker_id)
    attending_users = list_attending_users(transaction, cost)
    users = [user for user in attending_users if user is not booker]
    if cost.is_cancelled or not (users or cost.split):
        return []
    caps = map_guest_costs(transaction, cost.match)
    # A booker who is out still pays what no guest's cost covers.
    if booker in attending_users or all(user.id in caps for user in users):
        users.insert(0, booker)
    amounts = compute_shares(cost.amount, [user.id for user in users], caps)
    equal_amount = cost.amount // len(users)
    return [
        ProposedShare(
            user=build_user_summary(user),
            amount=amounts[user.id],
            is_capped=amounts[user.id] == caps.get(user.id) and amounts[user.id] < equal_amount,
        )
        for user in users
    ]


def list_changed_user_ids(cost: SideCost, proposal: list[ProposedShare]) -> set[UUID]:
    current_amounts = {(share.user_id, share.amount) for share in cost.shares}
    proposed_amounts = {(share.user.id, share.amount) for share in proposal}
    return {user_id for user_id, amount in current_amounts ^ proposed_amounts if amount}


def request_shares(
    transaction: Transaction, cost: SideCost, expected_user_ids: list[UUID] | None
) -> None:
    """Fix the shares, and notify the players whose share changed."""
    if cost.is_cancelled:
        raise ConflictError("booking_cancelled", "This booking was cancelled.")
    proposal = propose_shares(transaction, cost)
    amounts = {share.user.id: share.amount for share in proposal}
    if not amounts:
        raise ConflictError("nobody_in", "Nobody else has said they're in yet.")
    if expected_user_ids is not None and set(expected_user_ids) != set(amounts):
        raise ConflictError("line_up_changed", "Someone's reply just changed. Check the shares.")
    changed_user_ids = list_changed_user_ids(cost, proposal)
    if cost.split is None:
        cost.split = CostSplit(created_at=transaction.now, match_id=cost.match.id, side=cost.side)
        transaction.session.add(cost.split)
    new_user_ids = {cost.booker_id, *amounts} - {share.user_id for share in cost.shares}
    cost.shares.extend(
        CostShare(created_at=transaction.now, user_id=user_id, cash_amount=0)
        for user_id in new_user_ids
    )
    for share in cost.shares:
        share.amount = amounts.get(share.user_id, 0)
    transaction.session.flush()
    changed_shares = [share for share in cost.teammate_shares if share.user_id in changed_user_ids]
    for share in changed_shares:
        title = "Payment request" if share.user_id in new_user_ids else "Your share has changed"
        notify_about_share(transaction, cost, share, title)
    publish_split_change(transaction, cost)


def start_share_payment(transaction: Transaction, cost: SideCost, user_id: UUID) -> Payment:
    amount = cost.get_payable_amount(require_found(cost.find_share(user_id), "share"))
    if amount == 0:
        raise ConflictError("nothing_to_pay", "There's nothing left for you to pay in the app.")
    return get_or_add_payment(
        transaction, cost.booking, user_id, PaymentKind.TEAMMATE_SHARE, amount
    )


def get_teammate_share(cost: SideCost, user_id: UUID) -> CostShare:
    return require_found(cost.find_share(user_id) if user_id != cost.booker_id else None, "share")


def settle_in_cash(
    transaction: Transaction, cost: SideCost, user_id: UUID, expected_amount: int
) -> None:
    """Record that the outstanding amount changed hands. The booking's ledger is not touched."""
    share = get_teammate_share(cost, user_id)
    outstanding_amount = cost.get_position(share).outstanding_amount
    if outstanding_amount not in (0, expected_amount):
        raise ConflictError("amount_changed", "This amount has just changed. Check it again.")
    share.cash_amount += outstanding_amount
    publish_split_change(transaction, cost)


def clear_cash(transaction: Transaction, cost: SideCost, user_id: UUID) -> None:
    get_teammate_share(cost, user_id).cash_amount = 0
    publish_split_change(transaction, cost)


def find_next_reminder_time(cost: SideCost, now: datetime) -> datetime | None:
    """Return None if no earlier reminder prevents one at `now`."""
    reminded_at = cost.split.reminded_at if cost.split else None
    if reminded_at is None or reminded_at + REMINDER_INTERVAL <= now:
        return None
    return reminded_at + REMINDER_INTERVAL


def remind_debtors(transaction: Transaction, cost: SideCost) -> None:
    debtor_shares = cost.list_debtor_shares()
    if cost.split is None or not debtor_shares:
        raise ConflictError("nothing_owed", "Nobody owes anything.")
    if next_time := find_next_reminder_time(cost, transaction.now):
        time_text = format_local_time(next_time, cost.booking.time_zone)
        raise RateLimitError(f"You can send one reminder a day. Try again from {time_text}.")
    cost.split.reminded_at = transaction.now
    for share in debtor_shares:
        notify_about_share(transaction, cost, share, "Payment reminder")

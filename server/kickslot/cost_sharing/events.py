from kickslot.accounts.models import User
from kickslot.accounts.service import get_display_name
from kickslot.bookings.descriptions import describe_booking
from kickslot.core.money import format_amount
from kickslot.core.runtime import Transaction
from kickslot.cost_sharing.models import CostShare
from kickslot.cost_sharing.side_costs import SideCost
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.realtime.service import publish_change

COST_SPLITS_TAG = "costSplits"


def get_split_link(cost: SideCost) -> str:
    return f"/matches/{cost.match.id}/cost-split"


def publish_split_change(transaction: Transaction, cost: SideCost) -> None:
    publish_change(transaction, [share.user_id for share in cost.shares], COST_SPLITS_TAG)


def describe_position(cost: SideCost, share: CostShare, booker_name: str) -> str:
    outstanding_amount = cost.get_position(share).outstanding_amount
    amount_text = format_amount(abs(outstanding_amount), cost.booking.currency)
    booking_text = describe_booking(cost.booking)
    if outstanding_amount > 0:
        return f"{booker_name} asks you to pay {amount_text} for {booking_text}."
    if outstanding_amount < 0:
        return f"{booker_name} owes you {amount_text} for {booking_text}."
    return f"You have nothing left to pay for {booking_text}."


def notify_about_share(
    transaction: Transaction, cost: SideCost, share: CostShare, title: str
) -> None:
    """Tell the player what they owe now, also by email."""
    booker_name = get_display_name(transaction.session.get_one(User, cost.booker_id))
    body = describe_position(cost, share, booker_name)
    notify_users(
        transaction,
        [share.user_id],
        NotificationKind.PAYMENT,
        title=title,
        body=body,
        link=get_split_link(cost),
        email_text=f"{body}\nOpen the match in Kickslot to see your share.",
        named_user_id=cost.booker_id,
        collapse_key=f"share:{share.id}",
    )

from uuid import UUID

from sqlalchemy import select

from kickslot.accounts.service import get_display_name
from kickslot.bookings.descriptions import describe_booking
from kickslot.checkout.approvals import PAYMENT_ACCEPTED_TOPIC
from kickslot.core.money import format_amount
from kickslot.core.outbox import Payload, handle_topic
from kickslot.core.runtime import Runtime, Transaction
from kickslot.cost_sharing.events import get_split_link, publish_split_change
from kickslot.cost_sharing.models import CostShare, CostSplit
from kickslot.cost_sharing.side_costs import SideCost, find_side_cost
from kickslot.matches.models import Match
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.payments.models import Payment


def notify_booker(
    transaction: Transaction, cost: SideCost, share: CostShare, payment: Payment
) -> None:
    amount_text = format_amount(payment.net_amount, payment.currency)
    notify_users(
        transaction,
        [cost.booker_id],
        NotificationKind.PAYMENT,
        title=f"{get_display_name(share.user)} paid {amount_text}",
        body=f"Toward {describe_booking(cost.booking)}.",
        link=get_split_link(cost),
        named_user_id=share.user_id,
        collapse_key=f"share-payment:{payment.id}",
    )


@handle_topic(PAYMENT_ACCEPTED_TOPIC)
def announce_share_payment(runtime: Runtime, payload: Payload) -> None:
    """Any payment lowers the balance, and so changes what the other players can pay in the app."""
    with runtime.begin_transaction() as transaction:
        payment = transaction.session.get_one(Payment, UUID(payload["payment_id"]))
        row = transaction.session.execute(
            select(CostShare, Match.id)
            .join_from(CostShare, CostSplit)
            .join(Match)
            .where(Match.booking_id == payment.booking_id, CostShare.user_id == payment.payer_id)
        ).first()
        if row is None:
            return
        share, match_id = row
        cost = find_side_cost(transaction, share.user_id, match_id)
        assert cost is not None, f"share has no side cost: share_id={share.id}"
        publish_split_change(transaction, cost)
        if share.user_id != cost.booker_id and payment.net_amount:
            notify_booker(transaction, cost, share, payment)

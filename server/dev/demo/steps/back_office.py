"""The demo admin, with reports to review and a stuck refund."""

from dataclasses import replace
from datetime import timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.demo.bookings import add_paid_booking
from dev.demo.lookups import get_region, get_team, list_fields
from dev.demo.schedule import find_free_slot
from dev.factories import add_entity
from kickslot.backoffice.admins import grant_admin_role
from kickslot.bookings.models import ReleaseReason
from kickslot.bookings.transitions import release_booking
from kickslot.campaigns.models import Campaign, CampaignStatus
from kickslot.chat.schemas import ChatMessageRequest
from kickslot.chat.sending import store_message
from kickslot.core.gateway import GatewayError
from kickslot.core.models import OutboxMessage
from kickslot.core.runtime import Transaction
from kickslot.safety.models import Report, ReportReason, ReportTargetKind
from kickslot.teams.models import Team
from kickslot.teams.service import list_member_ids

ORDER = 86

# scripts/dev.mjs prints this address.
ADMIN_EMAIL = "admin@kickslot.test"
CHAT_TEXTS = [
    "Tough loss tonight. Same time next week?",
    "Sorry about the second goal, I lost it in the lights.",
    "You're useless in goal. Do us all a favour and stay at home.",
]


def add_reports(transaction: Transaction, team: Team, member_ids: list[UUID]) -> None:
    for index, text in enumerate(CHAT_TEXTS):
        backdated = replace(transaction, now=transaction.now - timedelta(minutes=330 - index))
        request = ChatMessageRequest(conversation_id=team.id, client_id=uuid4().hex, text=text)
        message = store_message(backdated, member_ids[index], request)
    campaign = transaction.session.scalars(
        select(Campaign)
        .filter_by(status=CampaignStatus.ACTIVE)
        .order_by(Campaign.headline)
        .limit(1)
    ).one()
    kinds, reasons = ReportTargetKind, ReportReason
    reports = [
        (kinds.MESSAGE, message.id, message.sender_id, reasons.HARASSMENT, "Every single week."),
        (kinds.PLAYER, member_ids[3], member_ids[3], reasons.IMPERSONATION, "That's my cousin."),
        (kinds.BANNER, campaign.id, campaign.owner_id, reasons.SPAM, ""),
    ]
    for index, (kind, target_id, user_id, reason, note) in enumerate(reports):
        values = {
            "created_at": transaction.now - timedelta(hours=5 - 2 * index),
            "reporter_id": member_ids[1],
            "target_kind": kind,
            "target_id": target_id,
            "reported_user_id": user_id,
            "reason": reason,
            "note": note,
        }
        add_entity(transaction, Report, values)


def add_stuck_refund(transaction: Transaction, booker_id: UUID) -> None:
    field = list_fields(transaction, get_region(transaction, "Madrid South"))[0]
    slot = find_free_slot(transaction, field, day_offset=5, hour=18)
    booking = add_paid_booking(transaction, field, [slot], booker_id)
    backdated = replace(transaction, now=transaction.now - timedelta(hours=3))
    release_booking(backdated, booking, ReleaseReason.CANCELLED_BY_PLAYER)
    refund_id = str(booking.payments[0].refunds[0].id)
    message = transaction.session.scalars(
        select(OutboxMessage).where(OutboxMessage.payload["refund_id"].astext == refund_id)
    ).one()
    message.attempt_count = 8
    message.last_error = repr(GatewayError("refund refused: the account's balance is too low"))
    # The worker would otherwise complete it before anyone has seen it.
    message.due_at = transaction.now + timedelta(days=365)


def add_demo_data(transaction: Transaction, random: Random) -> None:
    grant_admin_role(transaction.session, ADMIN_EMAIL, transaction.now - timedelta(days=30))
    team = get_team(transaction, "Canal United")
    member_ids = sorted(list_member_ids(transaction, team.id))
    add_reports(transaction, team, member_ids)
    add_stuck_refund(transaction, member_ids[0])

"""Filing a report. A target that the reporter cannot see is a 404."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.dialects.postgresql import insert

from kickslot.accounts.authentication import OnboardedCaller
from kickslot.campaigns.banners import get_live_campaign
from kickslot.campaigns.service import get_region_date
from kickslot.chat.conversations import get_subject
from kickslot.chat.models import ChatMessage
from kickslot.core.errors import InvalidRequestError, require_found
from kickslot.core.runtime import Transaction
from kickslot.moderation.reporting_schemas import ReportRequest
from kickslot.players.service import get_active_player
from kickslot.safety.models import Report, ReportTargetKind
from kickslot.teams.service import get_visible_team

AuthorLookup = Callable[[Transaction, OnboardedCaller, UUID], UUID | None]


def get_sender_id(transaction: Transaction, reporter: OnboardedCaller, message_id: UUID) -> UUID:
    statement = select(ChatMessage).filter_by(id=message_id, hidden_at=None)
    message = require_found(transaction.session.scalar(statement), "message")
    get_subject(transaction, reporter.id, message.conversation_id)
    return message.sender_id


def get_player_id(transaction: Transaction, reporter: OnboardedCaller, user_id: UUID) -> UUID:
    return get_active_player(transaction, user_id).id


def get_captain_id(
    transaction: Transaction, reporter: OnboardedCaller, team_id: UUID
) -> UUID | None:
    return get_visible_team(transaction, reporter.id, team_id).captain_id


def get_advertiser_id(
    transaction: Transaction, reporter: OnboardedCaller, campaign_id: UUID
) -> UUID:
    today = get_region_date(transaction, reporter.region_id)
    return get_live_campaign(transaction, reporter.region_id, today, campaign_id).owner_id


AUTHOR_LOOKUPS: dict[ReportTargetKind, AuthorLookup] = {
    ReportTargetKind.MESSAGE: get_sender_id,
    ReportTargetKind.PLAYER: get_player_id,
    ReportTargetKind.TEAM: get_captain_id,
    ReportTargetKind.BANNER: get_advertiser_id,
}


def file_report(
    transaction: Transaction, reporter: OnboardedCaller, request: ReportRequest
) -> None:
    """Reporting a target again replaces the reason and note of the reporter's open report."""
    author_id = AUTHOR_LOOKUPS[request.target_kind](transaction, reporter, request.target_id)
    if author_id == reporter.id:
        raise InvalidRequestError("own_content", "You can't report yourself.")
    transaction.session.execute(
        insert(Report)
        .values(
            created_at=transaction.now,
            reporter_id=reporter.id,
            reported_user_id=author_id,
            **request.model_dump(),
        )
        .on_conflict_do_update(
            index_elements=[Report.target_id, Report.target_kind, Report.reporter_id],
            index_where=text("status = 'open'"),
            set_={"reason": request.reason, "note": request.note},
        )
    )

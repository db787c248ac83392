"""Who belongs to a conversation. Access is never stored: it derives from rosters and line-ups."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kickslot.chat.models import Conversation
from kickslot.chat.schemas import ConversationResponse
from kickslot.core.errors import require_found
from kickslot.core.runtime import Transaction
from kickslot.matches.events import get_match_title
from kickslot.matches.line_ups import build_line_up_condition, list_line_up_ids
from kickslot.matches.models import Match
from kickslot.matches.service import build_match_summary, select_matches
from kickslot.teams.models import Team
from kickslot.teams.service import build_team_summary, list_member_ids, select_team_ids

Subject = Team | Match


def get_subject(transaction: Transaction, user_id: UUID, conversation_id: UUID) -> Subject:
    """Return the team or match of a conversation. Raises `NotFoundError` for a non-member."""
    session = transaction.session
    subject: Subject | None = session.scalar(
        select(Team).where(Team.id == conversation_id, Team.id.in_(select_team_ids(user_id)))
    )
    if subject is None:
        subject = session.scalar(
            select_matches().where(Match.id == conversation_id, build_line_up_condition(user_id))
        )
    return require_found(subject, "chat")


def list_participant_ids(transaction: Transaction, subject: Subject) -> set[UUID]:
    if isinstance(subject, Team):
        return set(list_member_ids(transaction, subject.id))
    return list_line_up_ids(transaction, subject.id)


def lock_conversation(transaction: Transaction, subject: Subject) -> Conversation:
    """Insert the conversation of `subject` if it is missing, and lock its row."""
    foreign_key = {"team_id" if isinstance(subject, Team) else "match_id": subject.id}
    transaction.session.execute(
        insert(Conversation)
        .values(id=subject.id, created_at=transaction.now, **foreign_key)
        .on_conflict_do_nothing()
    )
    return transaction.session.get_one(
        Conversation, subject.id, with_for_update={"key_share": True}, populate_existing=True
    )


def get_conversation_title(subject: Subject) -> str:
    return subject.name if isinstance(subject, Team) else get_match_title(subject)


def build_conversation_response(transaction: Transaction, subject: Subject) -> ConversationResponse:
    return ConversationResponse(
        id=subject.id,
        title=get_conversation_title(subject),
        team=build_team_summary(subject) if isinstance(subject, Team) else None,
        match=build_match_summary(subject, transaction.now) if isinstance(subject, Match) else None,
    )

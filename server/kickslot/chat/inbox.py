"""A user's list of conversations, and what they have not read."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ScalarSelect,
    SQLColumnExpression,
    Subquery,
    func,
    literal,
    or_,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased, joinedload

from kickslot.chat.conversations import Subject, build_conversation_response, lock_conversation
from kickslot.chat.history import (
    build_message_response,
    build_read_sequence,
    build_readable_condition,
)
from kickslot.chat.models import ChatMessage, ChatReadMarker, Conversation
from kickslot.chat.notifications import mark_chat_notification_read
from kickslot.chat.schemas import ConversationListItem
from kickslot.core.pagination import Page, PageQuery, decode_cursor, encode_cursor
from kickslot.core.runtime import Transaction
from kickslot.matches.line_ups import build_line_up_condition
from kickslot.matches.models import Match
from kickslot.teams.models import Team
from kickslot.teams.service import select_team_ids

# The app shows "99+", so counting further would only cost time.
MAX_UNREAD_COUNT = 100


def select_subjects(user_id: UUID) -> Subquery:
    """Select `id` and `created_at` of the user's teams, and of their matches with a chat row."""
    return union_all(
        select(Team.id, Team.created_at).where(Team.id.in_(select_team_ids(user_id))),
        select(Match.id, Match.created_at)
        .join(Conversation, Conversation.match_id == Match.id)
        .where(build_line_up_condition(user_id)),
    ).subquery("subjects")


def select_unread_count(
    user_id: UUID, conversation_id: SQLColumnExpression[UUID]
) -> ScalarSelect[int]:
    unread_messages = (
        select(ChatMessage.id)
        .where(
            ChatMessage.conversation_id == conversation_id,
            ChatMessage.sequence > build_read_sequence(user_id, conversation_id),
            ChatMessage.sender_id != user_id,
            build_readable_condition(user_id),
        )
        .correlate_except(ChatMessage)
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    return select(func.count()).select_from(unread_messages).scalar_subquery()


def count_unread_messages(
    transaction: Transaction, user_id: UUID, conversation_id: UUID | None
) -> int:
    """Count in all of the user's conversations, or only in `conversation_id`."""
    subjects = select_subjects(user_id)
    statement = select(func.sum(select_unread_count(user_id, subjects.c.id))).select_from(subjects)
    if conversation_id:
        statement = statement.where(subjects.c.id == conversation_id)
    return int(transaction.session.scalar(statement) or 0)


def fetch_conversation_page(
    transaction: Transaction, user_id: UUID, query: PageQuery
) -> Page[ConversationListItem]:
    """List every team's chat and each match's chat that has a message, latest activity first."""
    subjects = select_subjects(user_id)
    last_message = aliased(
        ChatMessage,
        select(ChatMessage)
        .where(ChatMessage.conversation_id == subjects.c.id, build_readable_condition(user_id))
        .order_by(ChatMessage.sequence.desc())
        .limit(1)
        .lateral(),
    )
    active_at = func.coalesce(last_message.created_at, subjects.c.created_at)
    statement = (
        select(Team, Match, last_message, select_unread_count(user_id, subjects.c.id), active_at)
        .select_from(subjects)
        .outerjoin(Team, Team.id == subjects.c.id)
        .outerjoin(Match, Match.id == subjects.c.id)
        .outerjoin(last_message, true())
        .where(or_(Team.id.is_not(None), last_message.id.is_not(None)))
        .options(
            joinedload(last_message.sender),
            *map(joinedload, (Match.home_team, Match.away_team, Match.booking)),
        )
        .order_by(active_at.desc(), subjects.c.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        cursor_key = tuple_(*map(literal, decode_cursor(query.cursor, [datetime, UUID])))
        statement = statement.where(tuple_(active_at, subjects.c.id) < cursor_key)
    rows = transaction.session.execute(statement).all()
    items = [
        ConversationListItem(
            **dict(build_conversation_response(transaction, team or match)),
            last_message=build_message_response(message) if message else None,
            unread_count=unread_count,
        )
        for team, match, message, unread_count, _ in rows[: query.limit]
    ]
    if len(rows) <= query.limit:
        return Page(items=items, next_cursor=None)
    *_, last_active_at = rows[query.limit - 1]
    return Page(items=items, next_cursor=encode_cursor([last_active_at, items[-1].id]))


def advance_read_marker(
    transaction: Transaction, user_id: UUID, subject: Subject, sequence: int
) -> None:
    """The marker never moves back, nor past the last message."""
    sequence = min(sequence, lock_conversation(transaction, subject).last_sequence)
    transaction.session.execute(
        insert(ChatReadMarker)
        .values(
            created_at=transaction.now,
            conversation_id=subject.id,
            user_id=user_id,
            sequence=sequence,
        )
        .on_conflict_do_update(
            index_elements=["conversation_id", "user_id"],
            set_={"sequence": func.greatest(ChatReadMarker.sequence, sequence)},
        )
    )
    if transaction.session.scalar(select(select_unread_count(user_id, literal(subject.id)))) == 0:
        mark_chat_notification_read(transaction, user_id, subject.id)

"""A user's list of conversations, and what they have not read."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ScalarSelect,
    SQLColumnExpression,
    bindparam,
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

USER_ID: BindParameter[UUID] = bindparam("user_id")

# `id` and `created_at` of the user's teams, and of their matches with a chat row.
SUBJECTS = union_all(
    select(Team.id, Team.created_at).where(Team.id.in_(select_team_ids(USER_ID))),
    select(Match.id, Match.created_at)
    .join(Conversation, Conversation.match_id == Match.id)
    .where(build_line_up_condition(USER_ID)),
).subquery("subjects")


def select_unread_count(
    user_id: UUID | BindParameter[UUID], conversation_id: SQLColumnExpression[UUID]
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


UNREAD_COUNT = select_unread_count(USER_ID, SUBJECTS.c.id)
UNREAD_TOTAL_STATEMENT = select(func.sum(UNREAD_COUNT)).select_from(SUBJECTS)
LAST_MESSAGE = aliased(
    ChatMessage,
    select(ChatMessage)
    .where(ChatMessage.conversation_id == SUBJECTS.c.id, build_readable_condition(USER_ID))
    .order_by(ChatMessage.sequence.desc())
    .limit(1)
    .lateral(),
)
ACTIVE_AT = func.coalesce(LAST_MESSAGE.created_at, SUBJECTS.c.created_at)
CONVERSATIONS_STATEMENT = (
    select(Team, Match, LAST_MESSAGE, UNREAD_COUNT, ACTIVE_AT)
    .select_from(SUBJECTS)
    .outerjoin(Team, Team.id == SUBJECTS.c.id)
    .outerjoin(Match, Match.id == SUBJECTS.c.id)
    .outerjoin(LAST_MESSAGE, true())
    .where(or_(Team.id.is_not(None), LAST_MESSAGE.id.is_not(None)))
    .options(
        joinedload(LAST_MESSAGE.sender),
        *map(joinedload, (Match.home_team, Match.away_team, Match.booking)),
    )
    .order_by(ACTIVE_AT.desc(), SUBJECTS.c.id.desc())
    .limit(bindparam("row_count"))
)


def count_unread_messages(
    transaction: Transaction, user_id: UUID, conversation_id: UUID | None
) -> int:
    """Count in all of the user's conversations, or only in `conversation_id`."""
    statement = UNREAD_TOTAL_STATEMENT
    if conversation_id:
        statement = statement.where(SUBJECTS.c.id == conversation_id)
    return int(transaction.session.scalar(statement, {"user_id": user_id}) or 0)


def fetch_conversation_page(
    transaction: Transaction, user_id: UUID, query: PageQuery
) -> Page[ConversationListItem]:
    """List every team's chat and each match's chat that has a message, latest activity first."""
    statement = CONVERSATIONS_STATEMENT
    if query.cursor:
        cursor_key = tuple_(*map(literal, decode_cursor(query.cursor, [datetime, UUID])))
        statement = statement.where(tuple_(ACTIVE_AT, SUBJECTS.c.id) < cursor_key)
    parameters = {"user_id": user_id, "row_count": query.limit + 1}
    rows = transaction.session.execute(statement, parameters).all()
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

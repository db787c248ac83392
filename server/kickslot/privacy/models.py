"""The indexes with which redaction finds a user's names in the largest tables."""

from typing import Any

from sqlalchemy import ColumnElement, Index, func, literal_column
from sqlalchemy.orm import InstrumentedAttribute

from kickslot.accounts.models import User
from kickslot.chat.models import ChatMessage
from kickslot.front_desk.models import Reservation
from kickslot.matches.models import Match
from kickslot.notifications.models import Notification
from kickslot.venues.models import Block

HAS_CHALLENGE_LINK = Notification.link.like(literal_column("'/challenges/%'"))


def build_mention_condition(column: InstrumentedAttribute[Any]) -> ColumnElement[bool]:
    """Whether `column` can hold an email or an `@username`."""
    return column.like(literal_column("'%@%'"))


for text_column in (
    Block.reason,
    ChatMessage.text,
    Match.venue_name,
    Notification.body,
    Notification.title,
    Reservation.customer_name,
):
    Index(
        f"ix_{text_column.class_.__tablename__}_{text_column.key}_mentions",
        text_column.class_.id,
        postgresql_where=build_mention_condition(text_column),
    )
Index("ix_notifications_challenge_link", Notification.link, postgresql_where=HAS_CHALLENGE_LINK)
Index("ix_users_lower_nickname", func.lower(User.nickname))

"""Removes a user's names from free text, which no foreign key ties to them.

The email and `@username` are removed from everyone's text. A bare name can be any word, so it is
removed only from text by or for people who dealt with the user.
"""

import re
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    delete,
    exists,
    func,
    or_,
    select,
    union,
    update,
)
from sqlalchemy.orm import InstrumentedAttribute

from kickslot.accounts.models import User
from kickslot.accounts.service import DELETED_USER_NAME
from kickslot.bookings.models import Booking
from kickslot.campaigns.models import Campaign
from kickslot.challenges.models import Challenge
from kickslot.chat.models import ChatMessage
from kickslot.core.models import OutboxMessage
from kickslot.core.runtime import Transaction
from kickslot.front_desk.models import InvitationStatus, Reservation
from kickslot.matches.line_ups import LINE_UPS
from kickslot.matches.models import Match
from kickslot.notifications.models import Notification
from kickslot.notifications.service import EMAIL_TOPIC
from kickslot.privacy.models import HAS_CHALLENGE_LINK, build_mention_condition
from kickslot.results.models import ResultReport
from kickslot.safety.models import Report
from kickslot.teams.models import Team, TeamMembership
from kickslot.tournaments.models import PointDeduction, Tournament
from kickslot.venues.models import Block, Complex, Field

# A shorter name would match ordinary words, and identifies nobody.
MIN_NAME_LENGTH = 3

# Public text of other people, in which a bare name is more likely an ordinary word.
PUBLIC_TEXT_COLUMNS = (Tournament.description, Match.venue_name, Campaign.headline)

TextScope = tuple[InstrumentedAttribute[Any], ColumnElement[bool]]


def select_all_team_ids(user_id: UUID) -> Select[UUID]:
    """Select the teams that `user_id` is or was in."""
    return select(TeamMembership.team_id).where(TeamMembership.user_id == user_id)


def list_contact_ids(transaction: Transaction, user_id: UUID) -> list[UUID]:
    """Return the user, everyone they shared a team or match with, and their venues' owners."""
    session = transaction.session
    team_ids = select_all_team_ids(user_id)
    match_ids = session.scalars(select(LINE_UPS.c.match_id).where(LINE_UPS.c.user_id == user_id))
    statement = union(
        select(TeamMembership.user_id).where(TeamMembership.team_id.in_(team_ids)),
        select(LINE_UPS.c.user_id).where(LINE_UPS.c.match_id.in_(match_ids.all())),
        select(Complex.owner_id)
        .join(Field)
        .join(Booking)
        .where(Booking.booker_id == user_id, Booking.confirmed_at.is_not(None)),
        select(Complex.owner_id).join(Reservation).where(Reservation.invitee_id == user_id),
    )
    return [user_id, *session.scalars(statement)]


def list_text_scopes(
    transaction: Transaction, user_id: UUID, contact_ids: list[UUID]
) -> list[TextScope]:
    """Return each free-text column with the condition for the rows to redact."""
    is_contact_venue = Complex.owner_id.in_(contact_ids)
    # An upcoming entry that is not linked to the user is for another person of that name.
    is_past_entry = ~Reservation.bookings.any(Booking.end > transaction.now)
    is_past_customer = Reservation.complex.has(is_contact_venue) & is_past_entry
    return [
        (Notification.title, Notification.user_id.in_(contact_ids)),
        (Notification.body, Notification.user_id.in_(contact_ids)),
        (ChatMessage.text, ChatMessage.sender_id.in_(contact_ids)),
        (Report.note, or_(Report.reported_user_id == user_id, Report.reporter_id.in_(contact_ids))),
        (Reservation.customer_name, or_(Reservation.invitee_id == user_id, is_past_customer)),
        (Block.reason, Block.field_id.in_(select(Field.id).join(Complex).where(is_contact_venue))),
        (Team.name, Team.captain_id == user_id),
        (Team.contact, Team.captain_id.in_(contact_ids)),
        (Challenge.note, Challenge.captain_id.in_(contact_ids)),
        (ResultReport.reason, ResultReport.reporter_id.in_(contact_ids)),
        (PointDeduction.reason, PointDeduction.team_id.in_(select_all_team_ids(user_id))),
        (Tournament.name, Tournament.organiser_id == user_id),
        (Field.name, Field.complex.has(owner_id=user_id)),
        (Complex.address, Complex.owner_id == user_id),
        (User.bio, User.id.in_(contact_ids)),
        (Complex.name, Complex.owner_id == user_id),
    ]


def is_distinctive_name(transaction: Transaction, user_id: UUID, name: str) -> bool:
    is_duplicate = exists().where(func.lower(User.nickname) == func.lower(name), User.id != user_id)
    return len(name) >= MIN_NAME_LENGTH and not transaction.session.scalar(select(is_duplicate))


def list_identifiers(user: User) -> list[str]:
    return [user.email, f"@{user.username}"] if user.username else [user.email]


def build_identifier_pattern(identifiers: list[str]) -> str:
    """Return a PostgreSQL regular expression that skips longer emails and usernames."""
    return rf"(?<![\w@])(?<!\w\.)(?:{'|'.join(map(re.escape, identifiers))})(?![\w@]|\.\w)"


def build_name_pattern(transaction: Transaction, user: User) -> str:
    """Return a PostgreSQL regular expression for all of the user's names, as whole words."""
    identifiers = list_identifiers(user)
    if user.username and is_distinctive_name(transaction, user.id, user.username):
        identifiers.append(user.username)
    pattern = build_identifier_pattern(identifiers)
    if user.nickname and is_distinctive_name(transaction, user.id, user.nickname):
        return rf"{pattern}|(?<!\w){re.escape(user.nickname)}(?!\w)"
    return pattern


def replace_names(text: SQLColumnExpression[Any], pattern: str) -> ColumnElement[str]:
    return func.regexp_replace(text.collate("und-x-icu"), pattern, DELETED_USER_NAME, "gi")


def redact_column(transaction: Transaction, text_scope: TextScope, pattern: str) -> None:
    column, condition = text_scope
    redacted_text = replace_names(column, pattern)
    transaction.session.execute(
        update(column.class_)
        .where(condition, column != redacted_text)
        .values({column: redacted_text})
    )


def redact_identifiers(transaction: Transaction, user: User) -> None:
    """This reads every text that contains "@", so call it before taking any field's lock."""
    identifiers = list_identifiers(user)
    pattern = build_identifier_pattern(identifiers)
    # A ghost team's contact that names the user can hold their phone number too.
    is_own_contact = Team.contact.regexp_match(pattern, flags="i")
    transaction.session.execute(update(Team).where(is_own_contact).values(contact=None))
    columns = [column for column, _ in list_text_scopes(transaction, user.id, contact_ids=[])]
    for column in (*columns, *PUBLIC_TEXT_COLUMNS):
        has_identifier = or_(*(column.icontains(name, autoescape=True) for name in identifiers))
        condition = build_mention_condition(column) & has_identifier
        redact_column(transaction, (column, condition), pattern)
    # A challenge is announced to a whole region, with a team name that can contain a nickname.
    links = select(func.concat("/challenges/", Challenge.id)).where(Challenge.captain_id == user.id)
    announcements = (Notification.body, HAS_CHALLENGE_LINK & Notification.link.in_(links))
    redact_column(transaction, announcements, build_name_pattern(transaction, user))


def redact_pending_emails(
    transaction: Transaction, user_id: UUID, contact_ids: list[UUID], pattern: str
) -> None:
    payload = OutboxMessage.payload
    is_email, recipient_id = OutboxMessage.topic == EMAIL_TOPIC, payload["user_id"].astext
    transaction.session.execute(delete(OutboxMessage).where(is_email, recipient_id == str(user_id)))
    redacted_values = func.jsonb_build_object(
        *("subject", replace_names(payload["subject"].astext, pattern)),
        *("text", replace_names(payload["text"].astext, pattern)),
    )
    transaction.session.execute(
        update(OutboxMessage)
        .where(is_email, recipient_id.in_(map(str, contact_ids)))
        .values(payload=payload.concat(redacted_values))
    )


def redact_names(transaction: Transaction, user: User) -> None:
    pattern = build_name_pattern(transaction, user)
    contact_ids = list_contact_ids(transaction, user.id)
    transaction.session.execute(
        update(Reservation)
        .filter_by(invitee_id=user.id, invitation_status=InvitationStatus.ACCEPTED)
        .values(customer_name=DELETED_USER_NAME, customer_phone="")
    )
    for text_scope in list_text_scopes(transaction, user.id, contact_ids):
        redact_column(transaction, text_scope, pattern)
    redact_pending_emails(transaction, user.id, contact_ids, pattern)

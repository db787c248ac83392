"""Conversations of the test logins' teams, and of their next match."""

from dataclasses import replace
from datetime import timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import select

from dev.demo.lookups import get_team, get_user
from kickslot.chat.conversations import Subject, list_participant_ids
from kickslot.chat.inbox import advance_read_marker
from kickslot.chat.schemas import ChatMessageRequest
from kickslot.chat.sending import store_message
from kickslot.core.runtime import Transaction
from kickslot.matches.models import Match

ORDER = 70

DAY_MINUTES = 24 * 60
# Each line is (age in minutes, sender, text). A sender is a username, or an index of the others.
Script = list[tuple[int, str | int, str]]

WOLVES_SCRIPT: Script = [
    (3 * DAY_MINUTES + 40, 0, "What a comeback that was. My legs still hurt."),
    (3 * DAY_MINUTES + 32, 1, "Who took the ball home?"),
    (3 * DAY_MINUTES + 30, "dani", "It's in my car, with the bibs."),
    (DAY_MINUTES + 25, "dani", "The field is booked for the Rovers game. Who's in?"),
    (DAY_MINUTES + 21, 2, "In! I'll go in goal for the first half."),
    (DAY_MINUTES + 12, 0, "Count me in"),
    (48, "dani", "That makes seven. Warm-up is 20 minutes before kick-off."),
    (21, 1, "I'm driving from Plaza de Castilla"),
    (20, 1, "Two free seats"),
    (6, 3, "Save one for me, please!"),
]
ROVERS_SCRIPT: Script = [
    (DAY_MINUTES + 90, "marta", "Wolves again this week. Let's not concede early."),
    (DAY_MINUTES + 70, 0, "I'll mark their number 9."),
    (35, 1, "Does anyone have spare shin pads?"),
]
MATCH_SCRIPT: Script = [
    (190, "dani", "Hi Rovers! We'll play in blue."),
    (172, "marta", "Red for us, so no bibs needed."),
    (171, "marta", "We'll bring a match ball. See you there!"),
]


def add_conversation(transaction: Transaction, subject: Subject, script: Script) -> None:
    """Each sender has read the chat up to their own last message."""
    login_ids = {name: get_user(transaction, name).id for name in ("dani", "marta")}
    other_ids = sorted(list_participant_ids(transaction, subject).difference(login_ids.values()))
    for age_minutes, sender, text in script:
        sender_id = login_ids[sender] if isinstance(sender, str) else other_ids[sender]
        backdated = replace(transaction, now=transaction.now - timedelta(minutes=age_minutes))
        request = ChatMessageRequest(conversation_id=subject.id, client_id=uuid4().hex, text=text)
        message = store_message(backdated, sender_id, request)
        advance_read_marker(backdated, sender_id, subject, message.sequence)


def add_demo_data(transaction: Transaction, random: Random) -> None:
    wolves, rovers = get_team(transaction, "North Wolves"), get_team(transaction, "Río Rovers")
    add_conversation(transaction, wolves, WOLVES_SCRIPT)
    add_conversation(transaction, rovers, ROVERS_SCRIPT)
    next_match = transaction.session.scalars(
        select(Match)
        .filter_by(home_team_id=wolves.id, away_team_id=rovers.id)
        .where(Match.start > transaction.now)
        .order_by(Match.start)
        .limit(1)
    ).one()
    add_conversation(transaction, next_match, MATCH_SCRIPT)

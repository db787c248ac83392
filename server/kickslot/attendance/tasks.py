from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Select, exists, select
from sqlalchemy.dialects.postgresql import insert

from kickslot.attendance.models import MatchReminder, ReminderKind
from kickslot.core.jobs import run_periodically
from kickslot.core.runtime import Runtime, Transaction
from kickslot.matches.events import describe_match, get_match_link
from kickslot.matches.line_ups import list_line_up
from kickslot.matches.models import AttendanceReply, Match
from kickslot.matches.service import IS_MATCH_ACTIVE
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users


@dataclass(frozen=True)
class ReminderRule:
    kind: ReminderKind
    lead_time: timedelta
    recipient_reply: AttendanceReply | None
    title: str


REMINDER_RULES = (
    ReminderRule(ReminderKind.REPLY, timedelta(hours=24), None, "Are you in?"),
    ReminderRule(ReminderKind.KICK_OFF, timedelta(hours=2), AttendanceReply.IN, "Kick-off soon"),
)


def select_due_matches(rule: ReminderRule, now: datetime) -> Select[Match]:
    is_sent = exists().where(
        MatchReminder.match_id == Match.id,
        MatchReminder.kind == rule.kind,
        MatchReminder.start == Match.start,
    )
    return select(Match).where(
        Match.start > now, Match.start <= now + rule.lead_time, IS_MATCH_ACTIVE, ~is_sent
    )


def send_reminder(transaction: Transaction, match: Match, rule: ReminderRule) -> None:
    """Does nothing if another worker has sent this reminder."""
    inserted_id = transaction.session.scalar(
        insert(MatchReminder)
        .values(match_id=match.id, kind=rule.kind, start=match.start)
        .on_conflict_do_nothing()
        .returning(MatchReminder.match_id)
    )
    if inserted_id is None:
        return
    line_up = list_line_up(transaction, match.id)
    notify_users(
        transaction,
        [player.user.id for player in line_up if player.reply == rule.recipient_reply],
        NotificationKind.REMINDER,
        title=rule.title,
        body=describe_match(match),
        link=get_match_link(match),
    )


def send_next_reminder(runtime: Runtime, rule: ReminderRule) -> bool:
    """Return whether a reminder was due."""
    with runtime.begin_transaction() as transaction:
        match = transaction.session.scalar(
            select_due_matches(rule, transaction.now)
            .limit(1)
            .with_for_update(key_share=True, skip_locked=True)
        )
        if match:
            send_reminder(transaction, match, rule)
        return match is not None


@run_periodically(interval_seconds=60)
def send_match_reminders(runtime: Runtime) -> None:
    for rule in REMINDER_RULES:
        while send_next_reminder(runtime, rule):
            pass

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from kickslot.core.clock import format_local_time
from kickslot.core.runtime import Transaction
from kickslot.matches.line_ups import list_line_up_ids
from kickslot.matches.models import Match
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.realtime.service import publish_change


class MatchChange(StrEnum):
    """Each value is the title of the notification."""

    CREATED = "New match"
    MOVED = "Match moved"
    POSTPONED = "Match postponed"
    CANCELLED = "Match cancelled"


def get_match_link(match: Match) -> str:
    return f"/matches/{match.id}"


def get_match_title(match: Match) -> str:
    team_names = [team.public_name for team in (match.home_team, match.away_team) if team]
    return " vs ".join(team_names) or "Friendly match"


def describe_match(match: Match) -> str:
    """Return text for a notification: the teams, the time and the venue."""
    start_text = format_local_time(match.start, match.time_zone) if match.start else None
    return " · ".join(filter(None, [get_match_title(match), start_text, match.venue_name]))


def publish_match_change(transaction: Transaction, match: Match) -> None:
    publish_change(transaction, list_line_up_ids(transaction, match.id), "matches")


def announce_match_change(
    transaction: Transaction,
    match: Match,
    change: MatchChange,
    informed_user_ids: Iterable[UUID | None] = (),
) -> None:
    """Notify the line-up except `informed_user_ids`. All changes but a creation are emailed."""
    line_up_ids = list_line_up_ids(transaction, match.id)
    publish_change(transaction, line_up_ids, "matches")
    description = describe_match(match)
    notify_users(
        transaction,
        line_up_ids.difference(informed_user_ids),
        NotificationKind.MATCH,
        title=change.value,
        body=description,
        link=get_match_link(match),
        email_text=None if change == MatchChange.CREATED else f"{change}: {description}",
    )

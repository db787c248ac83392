"""Filters for the templates."""

import re
from collections.abc import Callable
from datetime import datetime

from babel.dates import format_timedelta

from kickslot.accounts.models import Role, User
from kickslot.core.clock import convert_to_local
from kickslot.core.money import convert_to_decimal, format_amount
from kickslot.matches.models import Match
from kickslot.matches.result_schemas import ResultRequest
from kickslot.owner_venues.responses import get_complex_status
from kickslot.teams.models import Team

# Enum values whose words are not what an admin should read.
LABELS = {
    "hate": "Hate speech",
    "inappropriate": "Inappropriate content",
    "full": "Full price",
    "half": "Challenge half",
    "booking_released": "Booking cancelled",
    "acceptance_ended": "Challenge fell through",
    "amount_mismatch": "Wrong amount charged",
    "made_by_admin": "Made by an admin",
    "refunded_at_processor": "Fully refunded",
    "head_to_head": "Head-to-head",
}


def format_label(value: str) -> str:
    return LABELS.get(value) or value.replace("_", " ").capitalize()


def format_time(instant: datetime, time_zone: str = "UTC") -> str:
    local_time = convert_to_local(instant, time_zone)
    suffix = " UTC" if time_zone == "UTC" else ""
    return f"{local_time:%a} {local_time.day} {local_time:%b %Y, %H:%M}{suffix}"


def format_age(instant: datetime, now: datetime) -> str:
    if (now - instant).total_seconds() < 60:
        return "just now"
    return format_timedelta(instant - now, add_direction=True, locale="en")


def format_user(user: User) -> str:
    return "Deleted user" if user.deleted_at else user.nickname or user.email


def format_score(result: ResultRequest | Match) -> str:
    score = f"{result.home_score}–{result.away_score}"
    if result.home_shootout_score is None:
        return score
    return f"{score} ({result.home_shootout_score}–{result.away_shootout_score} on penalties)"


def format_fixture_title(match: Match) -> str:
    placeholder = "Bye" if match.cancelled_at else "To be decided"
    teams = (match.home_team, match.away_team)
    return " vs ".join(team.name if team else placeholder for team in teams)


def format_error(error_repr: str) -> str:
    """Return the message of an exception's `repr`."""
    match = re.fullmatch(r"""\w+\((["'])(.+)\1\)""", error_repr)
    return match[2] if match else error_repr


def get_user_status(user: User) -> str:
    if user.deleted_at:
        return "deleted"
    if user.suspended_at:
        return "suspended"
    return "active" if user.onboarded_at or user.role == Role.ADMIN else "signing_up"


def get_team_status(team: Team) -> str:
    if team.disbanded_at:
        return "disbanded"
    if team.hidden_at:
        return "hidden"
    return "ghost_team" if team.is_ghost else "active"


TEMPLATE_FILTERS: dict[str, Callable[..., object]] = {
    "age": format_age,
    "amount": format_amount,
    "complex_status": get_complex_status,
    "decimal": convert_to_decimal,
    "error_text": format_error,
    "fixture_title": format_fixture_title,
    "label": format_label,
    "local": convert_to_local,
    "score": format_score,
    "team_status": get_team_status,
    "time": format_time,
    "user": format_user,
    "user_status": get_user_status,
}

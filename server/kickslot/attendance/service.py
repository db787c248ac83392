"""Replying in or out, and counting the replies."""

from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from kickslot.accounts.service import get_display_name
from kickslot.attendance.invite_links import can_invite, find_invite_url
from kickslot.attendance.schemas import AttendanceCounts, AttendanceResponse
from kickslot.attendance.sides import (
    find_player,
    is_upcoming,
    list_manager_ids,
    require_upcoming,
    upsert_match_player,
)
from kickslot.core.errors import ForbiddenError
from kickslot.core.runtime import Transaction
from kickslot.matches.events import describe_match, get_match_link, publish_match_change
from kickslot.matches.line_ups import LineUpPlayer, list_line_up
from kickslot.matches.models import AttendanceReply, Match, MatchSide
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users


def count_replies(
    match: Match, line_up: Iterable[LineUpPlayer], side: MatchSide
) -> AttendanceCounts:
    counts = Counter(player.reply for player in line_up if player.side == side)
    required_count = match.booking.field.format if match.booking else 0
    return AttendanceCounts(
        in_count=counts[AttendanceReply.IN],
        out_count=counts[AttendanceReply.OUT],
        unanswered_count=counts[None],
        player_count=max(counts.total(), required_count),
        missing_count=max(0, required_count - counts[AttendanceReply.IN]),
    )


def build_attendance_response(
    transaction: Transaction, match: Match, user_id: UUID
) -> AttendanceResponse:
    line_up = list_line_up(transaction, match.id)
    player = find_player(line_up, user_id)
    is_inviter = can_invite(match, user_id, transaction.now)
    return AttendanceResponse(
        counts=count_replies(match, line_up, player.side) if player else None,
        reply=player.reply if player else None,
        can_reply=player is not None and is_upcoming(match, transaction.now),
        can_invite=is_inviter,
        invite_url=find_invite_url(transaction, match) if is_inviter else None,
    )


def store_reply(
    transaction: Transaction, match: Match, user_id: UUID, reply: AttendanceReply
) -> None:
    """The caller holds the lock of `match`. The side's managers are told of a dropout."""
    player = find_player(list_line_up(transaction, match.id), user_id)
    if player is None:
        raise ForbiddenError("not_in_line_up", "Only this match's players can reply.")
    require_upcoming(match, transaction.now)
    upsert_match_player(transaction, match, user_id, player.side, player.origin, reply)
    publish_match_change(transaction, match)
    if (player.reply, reply) == (AttendanceReply.IN, AttendanceReply.OUT):
        notify_users(
            transaction,
            list_manager_ids(match, player.side) - {user_id},
            NotificationKind.MATCH,
            title=f"{get_display_name(player.user)} dropped out",
            body=describe_match(match),
            link=get_match_link(match),
            named_user_id=user_id,
            collapse_key=f"attendance:{match.id}:{user_id}",
        )

"""A booker's revocable link. Whoever has it joins the line-up without approval."""

import re
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from kickslot.accounts.models import User
from kickslot.accounts.service import get_display_name
from kickslot.attendance.models import MatchInviteLink
from kickslot.attendance.sides import (
    get_side_booker_id,
    is_upcoming,
    require_upcoming,
    upsert_match_player,
)
from kickslot.core.codes import CODE_ALPHABET, generate_code
from kickslot.core.errors import ConflictError, ForbiddenError, NotFoundError
from kickslot.core.runtime import Transaction
from kickslot.matches.events import describe_match, get_match_link, publish_match_change
from kickslot.matches.line_ups import list_line_up_ids
from kickslot.matches.models import AttendanceReply, Match, MatchPlayer, MatchSide, PlayerOrigin
from kickslot.matches.service import (
    lock_match,
    lock_visible_match,
    select_matches,
)
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.safety.service import has_block_between

# The app tells a typed match code from a team code by this length.
CODE_LENGTH = 12
CODE_PATTERN = re.compile(f"[{CODE_ALPHABET}]{{{CODE_LENGTH}}}")
MAX_LINE_UP_SIZE = 60


def can_invite(match: Match, user_id: UUID, now: datetime) -> bool:
    return user_id == get_side_booker_id(match, MatchSide.HOME) and is_upcoming(match, now)


def get_booker(transaction: Transaction, match: Match) -> User:
    return transaction.session.get_one(User, get_side_booker_id(match, MatchSide.HOME))


def lock_invitable_match(transaction: Transaction, user_id: UUID, match_id: UUID) -> Match:
    match = lock_visible_match(transaction, user_id, match_id)
    require_upcoming(match, transaction.now)
    if not can_invite(match, user_id, transaction.now):
        raise ForbiddenError("booker_required", "Only the player who booked can invite by link.")
    return match


def find_invite_url(transaction: Transaction, match: Match) -> str | None:
    link = transaction.session.get(MatchInviteLink, match.id)
    return f"{transaction.settings.public_url}/play/{link.code}" if link else None


def ensure_invite_link(transaction: Transaction, match: Match) -> None:
    transaction.session.execute(
        insert(MatchInviteLink)
        .values(match_id=match.id, code=generate_code(CODE_LENGTH))
        .on_conflict_do_nothing(index_elements=["match_id"])
    )


def revoke_invite_link(transaction: Transaction, match: Match) -> None:
    transaction.session.execute(delete(MatchInviteLink).filter_by(match_id=match.id))


def find_match_by_code(transaction: Transaction, typed_code: str) -> Match | None:
    code = typed_code.strip().upper()
    if not CODE_PATTERN.fullmatch(code):
        return None
    match_ids = select(MatchInviteLink.match_id).filter_by(code=code)
    return transaction.session.scalar(select_matches().where(Match.id.in_(match_ids)))


def get_invited_match(transaction: Transaction, user_id: UUID, code: str) -> Match:
    """A block between `user_id` and the booker reads as a revoked link."""
    match = find_match_by_code(transaction, code)
    if match is None or has_block_between(transaction, user_id, get_booker(transaction, match).id):
        raise NotFoundError("invitation. Check the code, or ask the sender for a new link")
    return match


def join_with_code(transaction: Transaction, user_id: UUID, code: str) -> Match:
    """Add `user_id` to the booker's side, as in. A repeated request changes nothing."""
    lock_match(transaction, get_invited_match(transaction, user_id, code).id)
    # The booker may have revoked the link during the wait for the lock.
    match = get_invited_match(transaction, user_id, code)
    line_up_ids = list_line_up_ids(transaction, match.id)
    if user_id in line_up_ids:
        return match
    require_upcoming(match, transaction.now)
    if len(line_up_ids) >= MAX_LINE_UP_SIZE:
        raise ConflictError("line_up_full", f"A match takes up to {MAX_LINE_UP_SIZE} players.")
    upsert_match_player(
        transaction, match, user_id, MatchSide.HOME, PlayerOrigin.INVITEE, AttendanceReply.IN
    )
    publish_match_change(transaction, match)
    notify_users(
        transaction,
        [get_booker(transaction, match).id],
        NotificationKind.MATCH,
        title=f"{get_display_name(transaction.session.get_one(User, user_id))} is in",
        body=describe_match(match),
        link=get_match_link(match),
        named_user_id=user_id,
    )
    return match


def remove_invitee(transaction: Transaction, match: Match, user_id: UUID) -> None:
    """Does nothing unless `user_id` joined by link. The caller holds the lock of `match`."""
    publish_match_change(transaction, match)
    removed_id = transaction.session.scalar(
        delete(MatchPlayer)
        .filter_by(match_id=match.id, user_id=user_id, origin=PlayerOrigin.INVITEE)
        .returning(MatchPlayer.user_id)
    )
    notify_users(
        transaction,
        [removed_id],
        NotificationKind.MATCH,
        title="You were removed from the line-up",
        body=describe_match(match),
        link="/matches",
    )

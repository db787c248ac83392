"""Who organises each side of a match, and until when its line-up can change."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from kickslot.accounts.authentication import OnboardedCaller
from kickslot.accounts.models import Role
from kickslot.core.errors import ConflictError, ForbiddenError
from kickslot.core.runtime import Transaction
from kickslot.matches.line_ups import LineUpPlayer
from kickslot.matches.models import AttendanceReply, Match, MatchPlayer, MatchSide, PlayerOrigin
from kickslot.matches.schemas import MatchStatus
from kickslot.matches.service import get_match_status

STARTED_MESSAGE = "This match has kicked off, so its line-up is fixed."
MESSAGES_BY_STATUS = {
    MatchStatus.UNSCHEDULED: "This match has no date yet.",
    MatchStatus.IN_PROGRESS: STARTED_MESSAGE,
    MatchStatus.FINISHED: STARTED_MESSAGE,
    MatchStatus.CANCELLED: "This match was cancelled.",
}


def get_side_booker_id(match: Match, side: MatchSide) -> UUID | None:
    """Return the player who pays for `side`. A fixture has none."""
    if match.booking is None or match.tournament_id:
        return None
    return match.booking.booker_id if side == MatchSide.HOME else match.booking.co_booker_id


def list_manager_ids(match: Match, side: MatchSide) -> set[UUID]:
    """Return the booker and the captain of `side`."""
    team = match.home_team if side == MatchSide.HOME else match.away_team
    user_ids = (get_side_booker_id(match, side), team.captain_id if team else None)
    return {user_id for user_id in user_ids if user_id}


def find_managed_side(match: Match, user_id: UUID) -> MatchSide | None:
    return next((side for side in MatchSide if user_id in list_manager_ids(match, side)), None)


def find_player(line_up: Iterable[LineUpPlayer], user_id: UUID) -> LineUpPlayer | None:
    return next((player for player in line_up if player.user.id == user_id), None)


def is_upcoming(match: Match, now: datetime) -> bool:
    return get_match_status(match, now) == MatchStatus.SCHEDULED


def require_upcoming(match: Match, now: datetime) -> None:
    if not is_upcoming(match, now):
        raise ConflictError("line_up_fixed", MESSAGES_BY_STATUS[get_match_status(match, now)])


def require_player_role(user: OnboardedCaller) -> None:
    if user.role != Role.PLAYER:
        raise ForbiddenError("player_required", "You need a player account to join a match.")


def upsert_match_player(
    transaction: Transaction,
    match: Match,
    user_id: UUID,
    side: MatchSide,
    origin: PlayerOrigin,
    reply: AttendanceReply,
) -> None:
    values = {"side": side, "origin": origin, "reply": reply}
    transaction.session.execute(
        insert(MatchPlayer)
        .values(created_at=transaction.now, match_id=match.id, user_id=user_id, **values)
        .on_conflict_do_update(index_elements=["match_id", "user_id"], set_=values)
    )

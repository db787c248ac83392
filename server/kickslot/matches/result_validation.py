"""The rules of a score and its players' statistics. No I/O."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from kickslot.core.errors import InvalidRequestError
from kickslot.matches.models import MatchSide
from kickslot.matches.result_schemas import ResultRequest


@dataclass(frozen=True)
class ResultConstraints:
    # The match's participants.
    sides_by_user_id: Mapping[UUID, MatchSide]
    team_names: Mapping[MatchSide, str]
    duration_minutes: int
    needs_shootout_on_draw: bool


class InvalidResultError(InvalidRequestError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_result", message)


def validate_shootout(result: ResultRequest, needs_shootout_on_draw: bool) -> None:
    shootout_scores = (result.home_shootout_score, result.away_shootout_score)
    if not needs_shootout_on_draw or result.home_score != result.away_score:
        if shootout_scores != (None, None):
            raise InvalidResultError("Only a drawn knockout match has a penalty shoot-out.")
    elif None in shootout_scores or shootout_scores[0] == shootout_scores[1]:
        raise InvalidResultError("A knockout match needs a winner. Enter the shoot-out score.")


def validate_players(result: ResultRequest, constraints: ResultConstraints) -> None:
    user_ids = {player.user_id for player in result.players}
    if len(user_ids) < len(result.players):
        raise InvalidResultError("Enter each player only once.")
    if not user_ids <= constraints.sides_by_user_id.keys():
        raise InvalidResultError("Enter only players who took part in this match.")
    if any(player.minutes > constraints.duration_minutes for player in result.players):
        raise InvalidResultError(
            f"Nobody can play more than the match's {constraints.duration_minutes} minutes."
        )


def validate_side(result: ResultRequest, constraints: ResultConstraints, side: MatchSide) -> None:
    """Fewer player goals than the score are valid: the rest are own goals."""
    score = result.home_score if side == MatchSide.HOME else result.away_score
    players = [
        player for player in result.players if constraints.sides_by_user_id[player.user_id] == side
    ]
    totals = {
        "goals": sum(player.goals for player in players),
        "assists": sum(player.assists for player in players),
    }
    for statistic_name, total in totals.items():
        if total > score:
            raise InvalidResultError(
                f"{constraints.team_names[side]} scored {score}, "
                f"but their players' {statistic_name} add up to {total}."
            )


def validate_result(result: ResultRequest, constraints: ResultConstraints) -> None:
    validate_shootout(result, constraints.needs_shootout_on_draw)
    validate_players(result, constraints)
    for side in MatchSide:
        validate_side(result, constraints, side)

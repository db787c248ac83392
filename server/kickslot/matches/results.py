"""Storing a confirmed result, whoever confirms it."""

from datetime import timedelta

from sqlalchemy import delete, select

from kickslot.core.errors import ConflictError
from kickslot.core.outbox import add_outbox_message
from kickslot.core.runtime import Transaction
from kickslot.matches.events import get_match_link
from kickslot.matches.line_ups import list_line_up, list_line_up_ids
from kickslot.matches.models import Match, MatchSide, ResultStatus
from kickslot.matches.result_models import PlayerStat
from kickslot.matches.result_schemas import ResultRequest
from kickslot.matches.result_validation import ResultConstraints, validate_result
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.realtime.service import publish_change
from kickslot.teams.models import Team

# Payload: `match_id`. Also published for a correction.
RESULT_CONFIRMED_TOPIC = "result_confirmed"
UNSCHEDULED_DURATION_MINUTES = 90


def get_teams_by_side(match: Match) -> dict[MatchSide, Team]:
    if match.home_team is None or match.away_team is None:
        raise ConflictError("two_teams_required", "A result needs two teams.")
    return {MatchSide.HOME: match.home_team, MatchSide.AWAY: match.away_team}


def get_duration_minutes(match: Match) -> int:
    if match.start is None or match.end is None:
        return UNSCHEDULED_DURATION_MINUTES
    return (match.end - match.start) // timedelta(minutes=1)


def get_winning_side(match: Match) -> MatchSide | None:
    """Return None for a draw and for a match without a confirmed result."""
    home_key = (match.home_score, match.home_shootout_score)
    away_key = (match.away_score, match.away_shootout_score)
    if match.result_status != ResultStatus.CONFIRMED or home_key == away_key:
        return None
    return MatchSide.HOME if home_key > away_key else MatchSide.AWAY


def describe_result(match: Match, result: ResultRequest) -> str:
    home_team, away_team = get_teams_by_side(match).values()
    text = (
        f"{home_team.public_name} {result.home_score}–{result.away_score} {away_team.public_name}"
    )
    if result.home_shootout_score is None:
        return text
    return f"{text} ({result.home_shootout_score}–{result.away_shootout_score} on penalties)"


def get_result_constraints(
    transaction: Transaction, match: Match, needs_shootout_on_draw: bool
) -> ResultConstraints:
    return ResultConstraints(
        sides_by_user_id={
            player.user.id: player.side
            for player in list_line_up(transaction, match.id)
            if player.is_participant
        },
        team_names={side: team.public_name for side, team in get_teams_by_side(match).items()},
        duration_minutes=get_duration_minutes(match),
        needs_shootout_on_draw=needs_shootout_on_draw,
    )


def get_confirmed_result(transaction: Transaction, match: Match) -> ResultRequest | None:
    if match.result_status != ResultStatus.CONFIRMED:
        return None
    stats = transaction.session.scalars(select(PlayerStat).where(PlayerStat.match_id == match.id))
    return ResultRequest.model_validate(
        {
            "home_score": match.home_score,
            "away_score": match.away_score,
            "home_shootout_score": match.home_shootout_score,
            "away_shootout_score": match.away_shootout_score,
            "players": list(stats),
        },
        from_attributes=True,
    )


def set_score(match: Match, result: ResultRequest, status: ResultStatus) -> None:
    match.home_score, match.away_score = result.home_score, result.away_score
    match.home_shootout_score = result.home_shootout_score
    match.away_shootout_score = result.away_shootout_score
    match.result_status = status


def clear_score(match: Match) -> None:
    match.home_score = match.away_score = None
    match.home_shootout_score = match.away_shootout_score = None
    match.result_status = ResultStatus.NONE


def replace_player_stats(
    transaction: Transaction, match: Match, result: ResultRequest, constraints: ResultConstraints
) -> None:
    teams = get_teams_by_side(match)
    transaction.session.execute(delete(PlayerStat).where(PlayerStat.match_id == match.id))
    for player in result.players:
        side = constraints.sides_by_user_id[player.user_id]
        transaction.session.add(
            PlayerStat(
                created_at=transaction.now,
                match_id=match.id,
                team_id=teams[side].id,
                side=side,
                **player.model_dump(),
            )
        )


def store_confirmed_result(
    transaction: Transaction,
    match: Match,
    result: ResultRequest,
    needs_shootout_on_draw: bool = False,
    *,
    is_announced: bool = True,
) -> None:
    """Confirm or correct the result of a locked `match`, ending a pending report or dispute."""
    constraints = get_result_constraints(transaction, match, needs_shootout_on_draw)
    validate_result(result, constraints)
    previous_result = get_confirmed_result(transaction, match)
    if previous_result and previous_result.model_dump() == result.model_dump():
        return
    set_score(match, result, ResultStatus.CONFIRMED)
    replace_player_stats(transaction, match, result, constraints)
    add_outbox_message(transaction, RESULT_CONFIRMED_TOPIC, match_id=match.id)
    if is_announced:
        line_up_ids = list_line_up_ids(transaction, match.id)
        publish_change(transaction, line_up_ids, "matches")
        notify_users(
            transaction,
            line_up_ids,
            NotificationKind.RESULT,
            title="Result corrected" if previous_result else "Result confirmed",
            body=describe_result(match, result),
            link=get_match_link(match),
            collapse_key=f"result:{match.id}",
        )

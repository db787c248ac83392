"""Friendly results in every state. Yesterday's match also awaits the test login's rating."""

from random import Random

from sqlalchemy import select

from dev.demo.bookings import add_paid_booking
from dev.demo.lookups import get_region, get_team, list_fields
from dev.demo.schedule import find_free_slot
from kickslot.core.runtime import Transaction
from kickslot.matches.booking_matches import get_or_create_match
from kickslot.matches.line_ups import list_line_up
from kickslot.matches.models import Match, MatchSide
from kickslot.matches.result_schemas import PlayerStatRequest, ResultRequest
from kickslot.matches.results import store_confirmed_result
from kickslot.results.reports import list_reports
from kickslot.results.schemas import DisputeRequest
from kickslot.results.service import dispute_report, report_result
from kickslot.teams.models import Team

ORDER = 60


def add_friendly(transaction: Transaction, home: Team, away: Team, day_offset: int) -> Match:
    assert home.captain_id
    field = list_fields(transaction, get_region(transaction, "Madrid North"))[0]
    slot = find_free_slot(transaction, field, day_offset, hour=19)
    booking = add_paid_booking(transaction, field, [slot], home.captain_id)
    booking.team_id = home.id
    transaction.session.flush()
    return get_or_create_match(transaction, booking, away)


def build_result(
    transaction: Transaction, match: Match, home_score: int, away_score: int
) -> ResultRequest:
    """Each side's first players score one goal each, and its last player assists once."""
    line_up = list_line_up(transaction, match.id)
    players = []
    for side, score in ((MatchSide.HOME, home_score), (MatchSide.AWAY, away_score)):
        user_ids = [player.user.id for player in line_up if player.side == side]
        players += [
            PlayerStatRequest(
                user_id=user_id,
                goals=int(index < score),
                assists=int(score > 0 and user_id == user_ids[-1]),
                minutes=60,
            )
            for index, user_id in enumerate(user_ids)
        ]
    return ResultRequest(home_score=home_score, away_score=away_score, players=players)


def add_demo_data(transaction: Transaction, random: Random) -> None:
    team_names = ("North Wolves", "Río Rovers", "Atlético Tetuán", "Los Pinos FC")
    wolves, rovers, atletico, pinos = (get_team(transaction, name) for name in team_names)
    assert rovers.captain_id
    assert atletico.captain_id
    assert pinos.captain_id

    oldest = transaction.session.scalars(
        select(Match)
        .where(Match.home_team_id == wolves.id, Match.tournament_id.is_(None))
        .order_by(Match.start)
        .limit(1)
    ).one()
    result = build_result(transaction, oldest, 3, 1)
    store_confirmed_result(transaction, oldest, result, is_announced=False)

    reported = add_friendly(transaction, atletico, wolves, day_offset=-1)
    result = build_result(transaction, reported, 2, 2)
    report_result(transaction, reported, atletico.captain_id, result)

    disputed = add_friendly(transaction, rovers, pinos, day_offset=-2)
    result = build_result(transaction, disputed, 3, 2)
    report_result(transaction, disputed, rovers.captain_id, result)
    request = DisputeRequest(
        report_id=list_reports(transaction, disputed.id)[0].id,
        result=build_result(transaction, disputed, 2, 2),
        reason="Their third goal came after the final whistle.",
    )
    dispute_report(transaction, disputed, pinos.captain_id, request)

"""Carmen's tournaments: a finished one, a league in mid-season, a knockout and a draft."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime, time, timedelta
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete

from dev.demo.images import add_illustration
from dev.demo.lookups import get_region, get_team, get_user, list_fields
from dev.demo.steps.teams import TEAMS
from kickslot.core.runtime import Transaction
from kickslot.matches.line_ups import list_line_up
from kickslot.matches.models import Match, MatchSide
from kickslot.matches.result_schemas import PlayerStatRequest, ResultRequest
from kickslot.matches.results import store_confirmed_result
from kickslot.notifications.models import Notification, NotificationKind
from kickslot.tournaments import entries, service
from kickslot.tournaments.bracket import advance_bracket
from kickslot.tournaments.finishing import close_tournament
from kickslot.tournaments.fixtures import NEEDS_RESULT, list_fixtures
from kickslot.tournaments.models import Fixture, PendingCelebration, Tournament, TournamentFormat
from kickslot.tournaments.scheduling import reserve_round
from kickslot.tournaments.schemas import RoundScheduleRequest, TournamentRequest
from kickslot.venues.slots import get_local_date

ORDER = 50

TEAM_NAMES = [name for name, _ in TEAMS]
# A team's chance of scoring from each attack. The other teams have the default.
SCORING_RATES = {"North Wolves": 0.42, "Río Rovers": 0.48, "Atlético Tetuán": 0.33}
DEFAULT_SCORING_RATE = 0.22
ATTACK_COUNT = 7
MATCH_MINUTES = 60


def add_draft(
    transaction: Transaction, team_names: Sequence[str], illustration: str, **values: object
) -> Tournament:
    organiser = get_user(transaction, "carmen")
    image_id = add_illustration(transaction, organiser.id, illustration)
    request = TournamentRequest.model_validate({"cover_id": image_id, **values})
    region = get_region(transaction, "Madrid North")
    tournament = service.add_tournament(transaction, organiser, region.id, request)
    for name in team_names:
        entry = entries.add_entry(transaction, tournament, get_team(transaction, name))
        entries.admit_entry(tournament, entry)
    return tournament


def create_player_stats(
    random: Random, user_ids: Sequence[UUID], score: int
) -> list[PlayerStatRequest]:
    """The first players score most, and the last ones assist most."""
    weights = [1 / (index + 1) for index in range(len(user_ids))]
    goals = Counter(random.choices(user_ids, weights, k=score))
    assists = Counter(random.choices(user_ids[::-1], weights, k=max(score - 1, 0)))
    return [
        PlayerStatRequest(
            user_id=user_id,
            goals=goals[user_id],
            assists=assists[user_id],
            yellow=int(random.random() < 0.08),
            red=int(random.random() < 0.006 and user_id != user_ids[0]),
            minutes=random.choice([40, 50, MATCH_MINUTES, MATCH_MINUTES]),
        )
        for user_id in user_ids
    ]


def play_match(transaction: Transaction, random: Random, match: Match, is_knockout: bool) -> None:
    line_up = list_line_up(transaction, match.id)
    scores, players = [], []
    for side, team in ((MatchSide.HOME, match.home_team), (MatchSide.AWAY, match.away_team)):
        assert team
        rate = SCORING_RATES.get(team.name, DEFAULT_SCORING_RATE)
        scores.append(sum(random.random() < rate for _ in range(ATTACK_COUNT)))
        user_ids = [player.user.id for player in line_up if player.side == side]
        user_ids.sort(key=lambda user_id: user_id != team.captain_id)
        players += create_player_stats(random, user_ids, scores[-1])
    result = ResultRequest(home_score=scores[0], away_score=scores[1], players=players)
    if is_knockout and scores[0] == scores[1]:
        result.home_shootout_score, result.away_shootout_score = 4, 3
    store_confirmed_result(transaction, match, result, is_knockout, is_announced=False)


def play_rounds(
    transaction: Transaction, random: Random, tournament: Tournament, day_offsets: Sequence[int]
) -> None:
    """Start `tournament`, and play one round on each of the past days `day_offsets`."""
    service.start_tournament(transaction, tournament.organiser, tournament.id)
    is_knockout = tournament.format == TournamentFormat.KNOCKOUT
    time_zone = tournament.region.time_zone
    for round_number, day_offset in enumerate(day_offsets, start=1):
        day = get_local_date(transaction.now, time_zone) + timedelta(days=day_offset)
        is_in_round = Fixture.round_number == round_number
        for fixture in list_fixtures(transaction, tournament, is_in_round, NEEDS_RESULT):
            match = fixture.match
            start = datetime.combine(day, time(10 + fixture.pairing_index), ZoneInfo(time_zone))
            match.start, match.end = start, start + timedelta(minutes=MATCH_MINUTES)
            match.venue_name = "Polideportivo La Ventilla"
            play_match(transaction, random, match, is_knockout)
        if is_knockout:
            advance_bracket(transaction, tournament)


def reserve_next_round(
    transaction: Transaction, tournament: Tournament, round_number: int, day_offset: int
) -> None:
    fields = list_fields(transaction, tournament.region)
    today = get_local_date(transaction.now, tournament.region.time_zone)
    request = RoundScheduleRequest(
        date=today + timedelta(days=day_offset),
        start_hour=17,
        field_ids=[item.id for item in fields if item.complex.owner_id == tournament.organiser_id],
    )
    reserve_round(transaction, tournament.organiser, tournament.id, round_number, request)


def add_demo_data(transaction: Transaction, random: Random) -> None:
    finished = add_draft(transaction, TEAM_NAMES[:4], "night", name="Floodlight Series")
    play_rounds(transaction, random, finished, [-83, -76, -69])
    close_tournament(transaction, finished.organiser, finished.id)

    cup_team_names = [*TEAM_NAMES[:2], *TEAM_NAMES[7:]]
    cup = add_draft(transaction, cup_team_names, "day", name="Chamartín Cup", format="knockout")
    play_rounds(transaction, random, cup, [-11])
    reserve_next_round(transaction, cup, 2, day_offset=12)

    league = add_draft(
        transaction,
        TEAM_NAMES[:8],
        "dusk",
        name="Madrid City League",
        description="Seven-a-side, home and away, one round a week.",
        is_double_round_robin=True,
    )
    league.created_at += timedelta(microseconds=1)
    play_rounds(transaction, random, league, range(-54, 0, 7))
    reserve_next_round(transaction, league, 9, day_offset=9)

    draft = add_draft(
        transaction,
        TEAM_NAMES[8:11],
        "night",
        name="Five-a-side Open",
        description="Six teams, Thursday evenings. Bring both kits.",
        max_team_count=6,
    )
    entries.add_entry(transaction, draft, get_team(transaction, TEAM_NAMES[11]))

    # The test logins have seen the celebration, and their inboxes keep only recent news.
    transaction.session.execute(delete(PendingCelebration))
    transaction.session.execute(
        delete(Notification).where(Notification.kind == NotificationKind.TOURNAMENT)
    )

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import func, select

from kickslot.core.runtime import Transaction
from kickslot.matches.service import build_match_summary
from kickslot.media.service import build_optional_image_response
from kickslot.teams.schemas import TeamSummary
from kickslot.teams.service import build_team_summary, select_team_ids
from kickslot.tournaments.access import Actor, can_organise, list_admitted_entries
from kickslot.tournaments.bracket import get_winner
from kickslot.tournaments.entries import has_vacancy
from kickslot.tournaments.finishing import count_pending_fixtures, list_teams_in_position
from kickslot.tournaments.fixtures import NEEDS_RESULT, list_fixtures
from kickslot.tournaments.leaders import list_top_scorers
from kickslot.tournaments.models import (
    EntryStatus,
    Fixture,
    Tournament,
    TournamentFormat,
    TournamentStatus,
)
from kickslot.tournaments.schemas import (
    CelebrationResponse,
    EntryResponse,
    FixtureResponse,
    PointDeductionResponse,
    StandingsRowResponse,
    TournamentResponse,
    TournamentSummary,
)
from kickslot.tournaments.standings import StandingsRow, tally_results
from kickslot.tournaments.table import list_deductions, list_results, load_standings
from kickslot.venues.slots import get_local_date

KNOCKOUT_ROUND_NAMES = ("Final", "Semi-finals", "Quarter-finals", "Round of 16", "Round of 32")
STANDINGS_COLUMNS = StandingsRowResponse.model_fields.keys() - {"team"}


def build_fixture_response(
    transaction: Transaction, tournament: Tournament, fixture: Fixture
) -> FixtureResponse:
    is_knockout = tournament.format == TournamentFormat.KNOCKOUT
    winner = get_winner(fixture.match) if is_knockout else None
    return FixtureResponse(
        match=build_match_summary(fixture.match, transaction.now),
        round_number=fixture.round_number,
        round_name=(
            KNOCKOUT_ROUND_NAMES[tournament.round_count - fixture.round_number]
            if is_knockout
            else f"Round {fixture.round_number}"
        ),
        absence=fixture.absence,
        winner_team_id=winner.id if winner else None,
    )


def build_row_response(row: StandingsRow, team: TeamSummary) -> StandingsRowResponse:
    return StandingsRowResponse(
        team=team, **{column: getattr(row, column) for column in STANDINGS_COLUMNS}
    )


def map_team_summaries(tournament: Tournament) -> dict[UUID, TeamSummary]:
    return {entry.team_id: build_team_summary(entry.team) for entry in tournament.entries}


def list_own_team_ids(transaction: Transaction, actor: Actor) -> set[UUID]:
    return set(transaction.session.scalars(select_team_ids(actor.id)))


def build_summary(
    tournament: Tournament, actor: Actor, own_team_ids: Collection[UUID], round_number: int | None
) -> TournamentSummary:
    teams = [entry.team for entry in list_admitted_entries(tournament)]
    is_organiser = can_organise(actor, tournament)
    request_count = sum(entry.status == EntryStatus.REQUESTED for entry in tournament.entries)
    return TournamentSummary(
        id=tournament.id,
        name=tournament.name,
        format=tournament.format,
        status=tournament.status,
        region_name=tournament.region.name,
        cover=build_optional_image_response(tournament.cover_id),
        banner=build_optional_image_response(tournament.banner_id),
        team_count=len(teams),
        max_team_count=tournament.max_team_count,
        is_open_for_entry=tournament.status == TournamentStatus.DRAFT and has_vacancy(tournament),
        round_count=tournament.round_count,
        current_round_number=round_number,
        champions=[build_team_summary(team) for team in list_teams_in_position(tournament, 1)],
        own_teams=[build_team_summary(team) for team in teams if team.id in own_team_ids],
        can_organise=is_organiser,
        request_count=request_count if is_organiser else 0,
    )


def map_round_numbers(
    transaction: Transaction, tournaments: Sequence[Tournament]
) -> dict[UUID, int]:
    """Map each tournament's id to its first round that still needs a result."""
    rows = transaction.session.execute(
        select(Fixture.tournament_id, func.min(Fixture.round_number))
        .join(Fixture.match)
        .where(Fixture.tournament_id.in_([item.id for item in tournaments]), NEEDS_RESULT)
        .group_by(Fixture.tournament_id)
    )
    return dict(rows.all())


def build_summaries(
    transaction: Transaction, actor: Actor, tournaments: Sequence[Tournament]
) -> list[TournamentSummary]:
    round_numbers = map_round_numbers(transaction, tournaments)
    own_team_ids = list_own_team_ids(transaction, actor)
    return [
        build_summary(tournament, actor, own_team_ids, round_numbers.get(tournament.id))
        for tournament in tournaments
    ]


def build_tournament_response(
    transaction: Transaction, actor: Actor, tournament: Tournament
) -> TournamentResponse:
    own_team_ids = list_own_team_ids(transaction, actor)
    round_number = map_round_numbers(transaction, [tournament]).get(tournament.id)
    summary = build_summary(tournament, actor, own_team_ids, round_number)
    teams = map_team_summaries(tournament)
    is_league = tournament.format == TournamentFormat.LEAGUE
    rows = load_standings(transaction, tournament) if is_league else []
    ties = [] if is_league else list_fixtures(transaction, tournament)
    return TournamentResponse(
        **dict(summary),
        description=tournament.description,
        organiser_name=tournament.organiser.nickname or "Kickslot",
        is_double_round_robin=tournament.is_double_round_robin,
        tie_break=tournament.tie_break,
        today=get_local_date(transaction.now, tournament.region.time_zone),
        entries=[
            EntryResponse(team=teams[entry.team_id], status=entry.status, seed=entry.seed)
            for entry in tournament.entries
            if entry.status != EntryStatus.REQUESTED
            or summary.can_organise
            or entry.team_id in own_team_ids
        ],
        standings=[build_row_response(row, teams[row.team_id]) for row in rows],
        deductions=[
            PointDeductionResponse(
                id=item.id, team=teams[item.team_id], points=item.points, reason=item.reason
            )
            for item in list_deductions(transaction, tournament)
        ],
        bracket=[build_fixture_response(transaction, tournament, tie) for tie in ties],
        top_scorers=list_top_scorers(transaction, tournament.id),
        pending_fixture_count=count_pending_fixtures(transaction, tournament),
    )


def build_celebration_response(
    transaction: Transaction, tournament: Tournament
) -> CelebrationResponse:
    teams = map_team_summaries(tournament)
    if tournament.format == TournamentFormat.LEAGUE:
        rows = {row.team_id: row for row in load_standings(transaction, tournament)}
    else:
        rows = tally_results(teams, list_results(transaction, tournament))
    return CelebrationResponse(
        name=tournament.name,
        format=tournament.format,
        champions=[
            build_row_response(rows[team.id], teams[team.id])
            for team in list_teams_in_position(tournament, 1)
        ],
        runners_up=[teams[team.id] for team in list_teams_in_position(tournament, 2)],
        top_scorers=list_top_scorers(transaction, tournament.id),
    )

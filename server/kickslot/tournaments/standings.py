"""A league table from its results. Pure functions."""

from collections.abc import Callable, Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from itertools import groupby
from uuid import UUID

WIN_POINTS = 3
DRAW_POINTS = 1


class TieBreak(StrEnum):
    GOAL_DIFFERENCE = "goal_difference"
    HEAD_TO_HEAD = "head_to_head"


@dataclass(frozen=True)
class MatchResult:
    home_team_id: UUID
    away_team_id: UUID
    home_score: int
    away_score: int
    # Both teams were absent, so both lose.
    is_double_walkover: bool = False


@dataclass
class StandingsRow:
    team_id: UUID
    position: int = 0
    win_count: int = 0
    draw_count: int = 0
    loss_count: int = 0
    goals_for: int = 0
    goals_against: int = 0
    deducted_points: int = 0

    @property
    def match_count(self) -> int:
        return self.win_count + self.draw_count + self.loss_count

    @property
    def goal_difference(self) -> int:
        return self.goals_for - self.goals_against

    @property
    def points(self) -> int:
        return WIN_POINTS * self.win_count + DRAW_POINTS * self.draw_count - self.deducted_points

    def add_result(self, goals_for: int, goals_against: int, is_forfeit: bool) -> None:
        self.goals_for += goals_for
        self.goals_against += goals_against
        if is_forfeit or goals_for < goals_against:
            self.loss_count += 1
        elif goals_for > goals_against:
            self.win_count += 1
        else:
            self.draw_count += 1


SortKey = Callable[[StandingsRow], tuple[int, ...]]


def tally_results(
    team_ids: Iterable[UUID], results: Iterable[MatchResult]
) -> dict[UUID, StandingsRow]:
    """Count only the `results` in which both teams are among `team_ids`."""
    rows = {team_id: StandingsRow(team_id) for team_id in team_ids}
    for result in results:
        home_row, away_row = rows.get(result.home_team_id), rows.get(result.away_team_id)
        if home_row and away_row:
            home_row.add_result(result.home_score, result.away_score, result.is_double_walkover)
            away_row.add_result(result.away_score, result.home_score, result.is_double_walkover)
    return rows


def group_rows(rows: Iterable[StandingsRow], key: SortKey) -> list[list[StandingsRow]]:
    """Return the groups of rows with an equal `key`, highest first."""
    return [list(group) for _, group in groupby(sorted(rows, key=key, reverse=True), key)]


def get_overall_key(row: StandingsRow, tie_break: TieBreak) -> tuple[int, ...]:
    """Return the criteria that precede the head-to-head ones."""
    if tie_break == TieBreak.HEAD_TO_HEAD:
        return (row.points,)
    return (row.points, row.goal_difference, row.goals_for)


def break_tie(
    tied_rows: Sequence[StandingsRow], results: Collection[MatchResult], tie_break: TieBreak
) -> list[list[StandingsRow]]:
    mutual_rows = tally_results((row.team_id for row in tied_rows), results)

    def get_key(row: StandingsRow) -> tuple[int, ...]:
        mutual_row = mutual_rows[row.team_id]
        if tie_break == TieBreak.GOAL_DIFFERENCE:
            return (mutual_row.points,)
        return (mutual_row.points, mutual_row.goal_difference, row.goal_difference, row.goals_for)

    return group_rows(tied_rows, get_key)


def compute_standings(
    team_ids: Sequence[UUID],
    results: Collection[MatchResult],
    tie_break: TieBreak = TieBreak.GOAL_DIFFERENCE,
    point_deductions: Mapping[UUID, int] | None = None,
) -> list[StandingsRow]:
    """Return the table, best first. Level teams share a position, in the order of `team_ids`.

    The results of a team that is not in `team_ids`, such as a withdrawn one, are ignored.
    """
    rows = tally_results(team_ids, results).values()
    for row in rows:
        row.deducted_points = (point_deductions or {}).get(row.team_id, 0)
    table: list[StandingsRow] = []
    for tied_rows in group_rows(rows, lambda row: get_overall_key(row, tie_break)):
        for level_rows in break_tie(tied_rows, results, tie_break):
            for row in level_rows:
                row.position = len(table) + 1
            table.extend(level_rows)
    return table

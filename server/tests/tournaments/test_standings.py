from uuid import uuid4

from kickslot.tournaments.standings import MatchResult, TieBreak, compute_standings

TEAM_IDS = {name: uuid4() for name in "ABCD"}
NAMES = {team_id: name for name, team_id in TEAM_IDS.items()}


def parse_result(text):
    home, score, away = text.split()
    return MatchResult(TEAM_IDS[home], TEAM_IDS[away], *map(int, score.split("-")))


def compute_table(result_texts, names="ABCD", **options):
    team_ids = [TEAM_IDS[name] for name in names]
    rows = compute_standings(team_ids, [parse_result(text) for text in result_texts], **options)
    return [(row.position, NAMES[row.team_id], row.points) for row in rows]


def test_win_gives_three_points_and_draw_one():
    table = compute_table(["A 2-0 B", "C 1-1 A"], "ABC")

    assert table == [(1, "A", 4), (2, "C", 1), (3, "B", 0)]


def test_level_teams_share_a_position():
    table = compute_table(["A 1-0 D", "B 0-0 C"])

    assert [position for position, _, _ in table] == [1, 2, 2, 4]


def test_goal_difference_precedes_goals_scored():
    table = compute_table(["A 4-3 C", "B 2-0 D"])

    assert table[:2] == [(1, "B", 3), (2, "A", 3)]


def test_goals_scored_break_an_equal_goal_difference():
    table = compute_table(["A 1-0 C", "B 3-2 D"])

    assert table[:2] == [(1, "B", 3), (2, "A", 3)]


def test_head_to_head_points_are_the_last_default_criterion():
    table = compute_table(["B 1-0 A", "A 1-0 C", "D 1-0 B"])

    assert table[1:3] == [(2, "B", 3), (3, "A", 3)]


def test_head_to_head_precedes_overall_goal_difference():
    table = compute_table(["B 1-0 A", "A 9-0 C"], "ABC", tie_break=TieBreak.HEAD_TO_HEAD)

    assert table[:2] == [(1, "B", 3), (2, "A", 3)]


def test_three_way_tie_uses_goal_difference_among_the_tied_teams():
    results = ["A 1-0 B", "B 2-0 C", "C 4-0 A", "A 20-0 D", "B 9-0 D", "C 1-0 D"]

    table = compute_table(results, tie_break=TieBreak.HEAD_TO_HEAD)

    assert [name for _, name, _ in table] == ["C", "B", "A", "D"]


def test_deduction_can_make_points_negative():
    table = compute_table(["A 1-0 B"], "AB", point_deductions={TEAM_IDS["A"]: 4})

    assert table == [(1, "B", 0), (2, "A", -1)]


def test_results_of_an_unlisted_team_are_ignored():
    table = compute_table(["A 5-0 C", "B 1-0 A"], "AB")

    assert table == [(1, "B", 3), (2, "A", 0)]


def test_double_walkover_is_a_loss_for_both_teams():
    team_ids = [TEAM_IDS["A"], TEAM_IDS["B"]]

    rows = compute_standings(team_ids, [MatchResult(*team_ids, 0, 0, is_double_walkover=True)])

    assert [(row.loss_count, row.points) for row in rows] == [(1, 0), (1, 0)]

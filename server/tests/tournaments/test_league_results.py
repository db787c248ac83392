from tests.support.bookings import get_slot_status
from tests.support.client import read_json
from tests.support.database import record_statements


def play_duel(duel, home_score, away_score, goals_by_client=None):
    players = [
        {"userId": client.id, "goals": goals} for client, goals in (goals_by_client or {}).items()
    ]
    [match] = duel.list_matches()
    read_json(duel.play_match(match, home_score, away_score, players=players))
    return match


def get_pending_celebration_id(client):
    return read_json(client.get("/home"))["celebrationTournamentId"]


def test_result_updates_the_table(duel):
    play_duel(duel, 3, 1)

    assert duel.list_table() == [("North Wolves", 3), ("Río Rovers", 0)]


def test_result_before_the_end_is_refused(duel):
    [match] = duel.list_matches()
    read_json(duel.schedule_match(match))

    assert duel.put_result(match, 1, 0).json()["code"] == "match_not_finished"


def test_correction_updates_the_table_and_the_scorers(player, duel):
    match = play_duel(duel, 3, 1, {player: 3})

    read_json(duel.put_result(match, 0, 1))

    assert duel.list_table() == [("Río Rovers", 3), ("North Wolves", 0)]
    assert duel.get_detail()["topScorers"] == []


def test_card_ranking_puts_a_red_card_first(player, other_player, duel):
    players = [{"userId": player.id, "yellow": 2}, {"userId": other_player.id, "red": 1}]
    read_json(duel.play_match(duel.list_matches()[0], 0, 0, players=players))

    leaders = read_json(player.get(f"{duel.path}/leaders", statistic="cards"))["items"]

    assert [leader["teamName"] for leader in leaders] == ["Río Rovers", "North Wolves"]


def test_walkover_is_three_nil_and_credits_no_scorer(player, duel):
    match = play_duel(duel, 1, 0, {player: 1})

    read_json(duel.award_walkover(match, "home"))

    detail = duel.get_detail()
    assert (detail["standings"][0]["goalsFor"], detail["topScorers"]) == (3, [])


def test_walkover_frees_a_future_slot(player, field, duel):
    read_json(duel.schedule_round(field))

    read_json(duel.award_walkover(duel.list_matches()[0], "away"))

    assert get_slot_status(player, field) == "free"


def test_both_absent_teams_lose(duel):
    read_json(duel.award_walkover(duel.list_matches()[0], "both"))

    rows = duel.get_detail()["standings"]
    assert [(row["lossCount"], row["points"]) for row in rows] == [(1, 0), (1, 0)]


def test_correcting_a_double_walkover_to_a_draw_gives_points(duel):
    match = play_duel(duel, 0, 0)
    read_json(duel.award_walkover(match, "both"))

    read_json(duel.put_result(match, 0, 0))

    assert [points for _, points in duel.list_table()] == [1, 1]


def test_repeated_deduction_counts_once(team, duel):
    body = {"teamId": str(team.id), "points": 2, "reason": "Unpaid fee"}

    for _ in range(2):
        duel.post("/deductions", body)

    assert duel.list_table() == [("Río Rovers", 0), ("North Wolves", -2)]


def test_deleted_deduction_restores_the_points(owner, team, duel):
    body = {"teamId": str(team.id), "points": 2, "reason": "Unpaid fee"}
    read_json(duel.post("/deductions", body))
    [deduction] = duel.get_detail()["deductions"]

    read_json(owner.delete(f"{duel.path}/deductions/{deduction['id']}"))

    assert [points for _, points in duel.list_table()] == [0, 0]


def test_withdrawal_removes_results_and_remaining_fixtures(team, league):
    read_json(league.play_match(league.list_matches()[0], 0, 5))

    read_json(league.post(f"/entries/{team.id}/withdraw"))

    assert league.list_table() == [("Team B", 0), ("Team C", 0), ("Team D", 0)]
    assert len(league.list_matches()) == 3


def test_finishing_needs_every_result(league):
    assert league.post("/finish").json()["code"] == "results_missing"


def test_finished_tournament_is_frozen(duel):
    match = play_duel(duel, 1, 0)
    read_json(duel.post("/finish"))

    assert duel.put_result(match, 0, 1).json()["code"] == "tournament_finished"


def test_celebration_names_champion_runner_up_and_tied_top_scorers(player, other_player, duel):
    play_duel(duel, 3, 2, {player: 2, other_player: 2})
    read_json(duel.post("/finish"))

    celebration = read_json(player.get(f"{duel.path}/celebration"))

    assert [row["team"]["name"] for row in celebration["champions"]] == ["North Wolves"]
    assert [team["name"] for team in celebration["runnersUp"]] == ["Río Rovers"]
    assert [leader["goals"] for leader in celebration["topScorers"]] == [2, 2]


def test_level_teams_share_the_title(duel):
    play_duel(duel, 1, 1)

    read_json(duel.post("/finish"))

    assert len(duel.get_detail()["champions"]) == 2


def test_celebration_is_pending_until_each_participant_sees_it(player, other_player, duel):
    play_duel(duel, 1, 0)
    read_json(duel.post("/finish"))

    read_json(player.put(f"{duel.path}/celebration/seen"))
    read_json(duel.post("/finish"))

    assert get_pending_celebration_id(player) is None
    assert get_pending_celebration_id(other_player) == duel.id


def test_leaders_statement_count_is_independent_of_the_rows(runtime, player, other_player, duel):
    match = play_duel(duel, 1, 1, {player: 1})
    with record_statements(runtime) as initial_statements:
        player.get(f"{duel.path}/leaders", statistic="goals")
    players = [{"userId": client.id, "goals": 1} for client in (player, other_player)]
    read_json(duel.put_result(match, 1, 1, players=players))

    with record_statements(runtime) as statements:
        leaders = read_json(player.get(f"{duel.path}/leaders", statistic="goals"))["items"]

    assert (len(leaders), len(statements)) == (2, len(initial_statements))

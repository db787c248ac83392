from datetime import timedelta

from tests.support.client import list_notification_titles, read_json
from tests.support.results import (
    dispute_result,
    get_medal,
    get_profile,
    get_result,
    rate_match,
    report_result,
    start_tournament,
)


def decide_result(organiser, match, home_score, away_score, **values):
    body = {"homeScore": home_score, "awayScore": away_score, **values}
    read_json(organiser.put(f"/fixtures/{match['id']}/result", body))


def test_silence_updates_the_standings(owner, rivals, clock, run_jobs):
    path, match = start_tournament(owner, rivals)
    report_result(rivals.home_captain, match)

    clock.advance_time(timedelta(hours=48))
    run_jobs()

    assert [row["points"] for row in read_json(owner.get(path))["standings"]] == [3, 0]


def test_organisers_result_ends_a_pending_report(owner, rivals, clock, run_jobs):
    _, match = start_tournament(owner, rivals)
    report_result(rivals.home_captain, match)
    decide_result(owner, match, 0, 0)

    clock.advance_time(timedelta(hours=48))
    run_jobs()

    assert get_result(owner, match)["result"]["homeScore"] == 0


def test_organisers_result_ends_a_dispute(owner, rivals):
    _, match = start_tournament(owner, rivals)
    report_result(rivals.home_captain, match)
    dispute_result(rivals.away_captain, match)

    decide_result(owner, match, 2, 1)

    state = get_result(rivals.home_captain, match)
    assert (state["status"], state["reports"]) == ("confirmed", [])
    assert "Result disputed" in list_notification_titles(owner)


def test_correction_updates_the_tournament_statistics(owner, rivals):
    _, match = start_tournament(owner, rivals)
    scorer = rivals.home_player
    rivals.confirm_result(match, 3, 3, players=[{"userId": scorer.id, "goals": 3}])

    decide_result(owner, match, 1, 1, players=[{"userId": scorer.id, "goals": 1}])

    [tournament] = get_profile(scorer)["tournamentStats"]
    assert (tournament["tournamentName"], tournament["stats"]["goals"]) == ("City League", 1)


def test_knockout_draw_needs_a_shootout(owner, rivals):
    _, match = start_tournament(owner, rivals, "knockout")

    assert "shoot-out" in report_result(rivals.home_captain, match, 1, 1).json()["message"]


def test_shootout_decides_the_teams_form(owner, rivals):
    _, match = start_tournament(owner, rivals, "knockout")

    rivals.confirm_result(match, 1, 1, homeShootoutScore=4, awayShootoutScore=3)

    assert read_json(owner.get(f"/teams/{match['homeTeam']['id']}/record"))["form"] == ["win"]


def test_double_walkover_is_a_loss_for_both_and_is_not_rated(owner, rivals):
    _, match = start_tournament(owner, rivals)

    read_json(owner.put(f"/fixtures/{match['id']}/walkover", {"absence": "both"}))

    assert read_json(owner.get(f"/teams/{rivals.home_team.id}/record"))["form"] == ["loss"]
    assert rate_match(rivals.home_player, match).status_code == 409


def test_report_of_a_withdrawn_team_never_counts(owner, rivals, clock, run_jobs):
    path, match = start_tournament(owner, rivals)
    report_result(rivals.home_captain, match)
    read_json(owner.post(f"{path}/entries/{rivals.away_team.id}/withdraw"))

    clock.advance_time(timedelta(hours=48))
    run_jobs()

    assert get_result(owner, match)["status"] == "none"


def test_finishing_awards_every_tied_top_scorer(owner, rivals, run_jobs):
    path, match = start_tournament(owner, rivals)
    goals = {rivals.home_player: 2, rivals.away_player: 2, rivals.home_captain: 1}
    players = [{"userId": client.id, "goals": count} for client, count in goals.items()]
    rivals.confirm_result(match, 4, 3, players=players)
    progress = get_medal(rivals.home_captain, "top_scorer")

    read_json(owner.post(f"{path}/finish"))
    run_jobs()

    assert (progress["progress"], progress["target"]) == (1, 2)
    assert [get_medal(client, "top_scorer")["count"] for client in goals] == [1, 1, 0]


def test_walkover_result_names_the_absent_side(owner, rivals):
    _, match = start_tournament(owner, rivals)

    read_json(owner.put(f"/fixtures/{match['id']}/walkover", {"absence": "away"}))

    assert get_result(rivals.home_captain, match)["absence"] == "away"

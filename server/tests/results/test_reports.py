from datetime import timedelta
from uuid import UUID

import pytest

from kickslot.accounts.models import Role
from kickslot.core.errors import ConflictError
from kickslot.matches.result_schemas import ResultRequest
from kickslot.results.confirmation import decide_dispute
from tests.support.client import list_notification_titles, read_json
from tests.support.results import (
    MATCH_END,
    agree_with_result,
    dispute_result,
    get_profile,
    get_result,
    report_result,
)
from tests.support.teams import create_match, get_match


def test_report_notifies_and_emails_the_other_captain(rivals, match, inbox, run_jobs):
    report_result(rivals.home_captain, match)
    run_jobs()

    [email] = inbox.list_messages("email", rivals.away_captain.user.email)
    assert "North Wolves 3–1 Río Rovers" in email["text"]
    assert list_notification_titles(rivals.away_captain) == ["Result reported"]


@pytest.mark.parametrize(
    ("delay", "expected_status"),
    [(timedelta(hours=48, seconds=-1), "reported"), (timedelta(hours=48), "confirmed")],
)
def test_silence_confirms_after_48_hours(rivals, match, clock, run_jobs, delay, expected_status):
    report_result(rivals.home_captain, match)

    clock.advance_time(delay)
    run_jobs()

    assert get_match(rivals.away_player, match)["resultStatus"] == expected_status


@pytest.mark.parametrize(("home_score", "expected_hours"), [(4, 48), (3, 8)])
def test_only_a_changed_report_restarts_the_deadline(
    rivals, match, clock, home_score, expected_hours
):
    report_result(rivals.home_captain, match, home_score=3)
    clock.advance_time(timedelta(hours=40))

    state = read_json(report_result(rivals.home_captain, match, home_score=home_score))

    assert state["secondsUntilConfirmation"] == expected_hours * 3600


def test_only_a_confirmed_result_counts(rivals, match):
    report_result(
        rivals.home_captain, match, players=[{"userId": rivals.home_player.id, "goals": 2}]
    )
    reported_goals = get_profile(rivals.home_player)["stats"]["goals"]

    agree_with_result(rivals.away_captain, match)

    assert (reported_goals, get_profile(rivals.home_player)["stats"]["goals"]) == (0, 2)


def test_agreement_amends_the_captains_own_side(rivals, match):
    scorers = [rivals.home_player, rivals.away_captain]
    players = [{"userId": scorer.id, "goals": 1} for scorer in scorers]
    report_result(rivals.home_captain, match, players=players)

    amendment = [{"userId": rivals.away_player.id, "goals": 1}]
    state = read_json(agree_with_result(rivals.away_captain, match, players=amendment))

    scorer_ids = {player["userId"] for player in state["result"]["players"]}
    assert scorer_ids == {rivals.home_player.id, rivals.away_player.id}


def test_agreement_cannot_amend_the_other_side(rivals, match):
    report_result(rivals.home_captain, match)

    amendment = [{"userId": rivals.home_player.id, "red": 1}]
    response = agree_with_result(rivals.away_captain, match, players=amendment)

    assert response.json()["code"] == "own_side_only"


def test_repeated_agreement_succeeds(rivals, match):
    report_id = read_json(report_result(rivals.home_captain, match))["reports"][0]["id"]
    agree_with_result(rivals.away_captain, match, reportId=report_id)

    response = agree_with_result(rivals.away_captain, match, reportId=report_id)

    assert read_json(response)["status"] == "confirmed"


def test_agreement_with_a_replaced_report_is_refused(rivals, match):
    report_id = read_json(report_result(rivals.home_captain, match))["reports"][0]["id"]
    report_result(rivals.home_captain, match, home_score=9)

    response = agree_with_result(rivals.away_captain, match, reportId=report_id)

    assert response.json()["code"] == "report_changed"


def test_reporter_cannot_agree_with_their_own_report(rivals, match):
    report_id = read_json(report_result(rivals.home_captain, match))["reports"][0]["id"]

    response = agree_with_result(rivals.home_captain, match, reportId=report_id)

    assert response.status_code == 403


def test_second_captain_cannot_overwrite_a_report(rivals, match):
    report_result(rivals.home_captain, match)

    assert report_result(rivals.away_captain, match, 0, 5).json()["code"] == "already_reported"


def test_only_captains_report(rivals, match, player):
    responses = [report_result(client, match) for client in (rivals.home_player, player)]

    assert [response.status_code for response in responses] == [403, 404]


def test_result_is_reported_after_the_end(rivals, processor, field, clock):
    match = rivals.book_match(processor, field)
    clock.set_time(MATCH_END - timedelta(seconds=1))

    assert report_result(rivals.home_captain, match).json()["code"] == "match_not_finished"


def test_result_needs_two_teams(rivals, processor, field, clock):
    match = create_match(rivals.home_captain, processor, field, rivals.home_team)
    clock.set_time(MATCH_END)

    assert report_result(rivals.home_captain, match).json()["code"] == "two_teams_required"


@pytest.mark.parametrize(
    ("statistics", "expected_text"),
    [
        ({"goals": 4}, "goals add up to 4"),
        ({"assists": 4}, "assists add up to 4"),
        ({"yellow": 3}, "2 or less"),
        ({"red": 2}, "1 or less"),
        ({"minutes": 61}, "60 minutes"),
        ({"goals": -1}, "0 or more"),
        ({"userId": str(UUID(int=1))}, "took part"),
    ],
)
def test_impossible_statistics_are_refused(rivals, match, statistics, expected_text):
    players = [{"userId": rivals.home_player.id, **statistics}]

    response = report_result(rivals.home_captain, match, players=players)

    assert response.status_code == 422
    assert expected_text in response.json()["message"]


def test_dispute_keeps_both_versions_past_the_deadline(rivals, match, clock, run_jobs):
    report_result(rivals.home_captain, match)
    dispute_result(rivals.away_captain, match)

    clock.advance_time(timedelta(days=5))
    run_jobs()

    state = get_result(rivals.home_captain, match)
    assert state["status"] == "disputed"
    assert [report["result"]["homeScore"] for report in state["reports"]] == [3, 2]


def test_dispute_reaches_the_reporter_and_the_admins(rivals, match, create_client):
    admin = create_client(role=Role.ADMIN)
    report_result(rivals.home_captain, match)

    dispute_result(rivals.away_captain, match)

    assert list_notification_titles(admin) == ["Result disputed"]
    assert list_notification_titles(rivals.home_captain) == ["Result disputed"]


def test_players_do_not_see_the_reason_of_a_dispute(rivals, match):
    report_result(rivals.home_captain, match)
    dispute_result(rivals.away_captain, match)

    assert get_result(rivals.home_player, match)["reports"] == []


def test_late_dispute_is_refused_while_the_worker_is_down(rivals, match, clock):
    report_id = read_json(report_result(rivals.home_captain, match))["reports"][0]["id"]
    clock.advance_time(timedelta(hours=48))

    response = dispute_result(rivals.away_captain, match, reportId=report_id)

    assert response.json()["code"] == "result_confirmed"


def test_reporter_ends_a_dispute_by_accepting_the_other_version(rivals, match):
    report_result(rivals.home_captain, match)
    dispute_result(rivals.away_captain, match)

    state = read_json(agree_with_result(rivals.home_captain, match))

    assert (state["status"], state["result"]["homeScore"]) == ("confirmed", 2)


def test_decision_confirms_a_disputed_result(rivals, match, runtime):
    report_result(rivals.home_captain, match)
    dispute_result(rivals.away_captain, match)

    with runtime.begin_transaction() as transaction:
        decide_dispute(transaction, UUID(match["id"]), ResultRequest(home_score=1, away_score=1))

    decided_match = get_match(rivals.home_player, match)
    assert (decided_match["resultStatus"], decided_match["homeScore"]) == ("confirmed", 1)


def test_decision_needs_an_open_dispute(rivals, match, runtime):
    rivals.confirm_result(match, 3, 1)

    with pytest.raises(ConflictError), runtime.begin_transaction() as transaction:
        decide_dispute(transaction, UUID(match["id"]), ResultRequest(home_score=0, away_score=1))

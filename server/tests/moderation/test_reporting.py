from uuid import uuid4

import pytest
from sqlalchemy import select

from dev import factories
from kickslot.safety.models import Report
from tests.support.accounts import map_errors_by_field
from tests.support.campaigns import create_campaign
from tests.support.chat import add_messages
from tests.support.client import read_json
from tests.support.teams import create_team


def send_report(client, target_kind, target_id, **values):
    body = {"targetKind": target_kind, "targetId": str(target_id), "reason": "spam"}
    return client.post("/reports", body | values)


def list_reports(runtime):
    with runtime.begin_read() as transaction:
        return transaction.session.scalars(select(Report)).all()


@pytest.fixture
def target_ids(runtime, player, other_player, owner, field):
    team = create_team(other_player, player)
    add_messages(runtime, other_player, team.id, "Buy now")
    [message] = read_json(player.get(f"/chats/{team.id}/messages"))["items"]
    return {
        "message": message["id"],
        "player": other_player.id,
        "team": str(team.id),
        "banner": create_campaign(runtime, owner, field)["id"],
    }


@pytest.mark.parametrize("kind", ["message", "player", "team", "banner"])
def test_report_is_stored_with_the_targets_author(
    runtime, player, other_player, owner, target_ids, kind
):
    read_json(send_report(player, kind, target_ids[kind]))

    [report] = list_reports(runtime)
    expected_author = owner if kind == "banner" else other_player
    assert (str(report.target_id), report.status) == (target_ids[kind], "open")
    assert report.reported_user_id == expected_author.user.id


@pytest.mark.parametrize("kind", ["message", "player", "team", "banner"])
def test_unknown_target_is_not_found(player, kind):
    assert send_report(player, kind, uuid4()).status_code == 404


@pytest.mark.parametrize("kind", ["message", "banner"])
def test_target_that_the_reporter_cannot_see_is_not_found(runtime, create_client, target_ids, kind):
    with runtime.begin_transaction() as transaction:
        other_region = factories.add_region(transaction, name="South")

    response = send_report(create_client(other_region), kind, target_ids[kind])

    assert response.status_code == 404


def test_reporting_oneself_is_refused(player):
    assert send_report(player, "player", player.id).status_code == 422


def test_repeated_report_replaces_the_open_one(runtime, player, other_player):
    send_report(player, "player", other_player.id)

    send_report(player, "player", other_player.id, reason="hate", note=" Slurs ")

    assert [(report.reason, report.note) for report in list_reports(runtime)] == [("hate", "Slurs")]


@pytest.mark.parametrize("values", [{"reason": "other"}, {"note": "x" * 1001}])
def test_missing_or_long_note_is_named(player, other_player, values):
    response = send_report(player, "player", other_player.id, **values)

    assert list(map_errors_by_field(response)) == ["note"]


def test_eleventh_report_in_an_hour_is_refused(player, other_player):
    status_codes = [send_report(player, "player", other_player.id).status_code for _ in range(11)]

    assert status_codes == [204] * 10 + [429]

from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from kickslot.accounts.models import Role
from kickslot.campaigns.models import Campaign
from kickslot.campaigns.service import MAX_OPEN_CAMPAIGN_COUNT
from tests.support.accounts import map_errors_by_field
from tests.support.campaigns import (
    add_image,
    build_campaign_request,
    create_campaign,
    list_campaigns,
    list_headlines,
    set_status,
)
from tests.support.client import read_json
from tests.support.database import record_statements


@pytest.fixture
def other_owner(create_client):
    return create_client(role=Role.OWNER)


@pytest.mark.parametrize(
    ("values", "delivery", "headlines"),
    [
        ({}, "live", ["Winter nights"]),
        ({"isDraft": True}, "draft", []),
        ({"startDate": "2027-01-12"}, "scheduled", []),
    ],
)
def test_delivery_matches_what_players_see(
    runtime, owner, player, field, values, delivery, headlines
):
    campaign = create_campaign(runtime, owner, field, **values)

    assert (campaign["delivery"], list_headlines(player)) == (delivery, headlines)


@pytest.mark.parametrize(
    ("statuses", "headlines"),
    [(["paused"], []), (["paused", "active"], ["Winter nights"]), (["ended", "ended"], [])],
)
def test_status_controls_the_banner(runtime, owner, player, field, statuses, headlines):
    campaign = create_campaign(runtime, owner, field)

    for status in statuses:
        read_json(set_status(owner, campaign, status))

    assert list_headlines(player) == headlines


def test_ended_campaign_cannot_resume(runtime, owner, field):
    campaign = create_campaign(runtime, owner, field)
    set_status(owner, campaign, "ended")

    assert set_status(owner, campaign, "active").json()["code"] == "campaign_ended"


def test_campaign_reads_as_ended_after_its_last_day(runtime, clock, owner, field):
    create_campaign(runtime, owner, field)

    clock.advance_time(timedelta(days=7))

    assert list_campaigns(owner)[0]["status"] == "ended"


def test_hidden_campaign_is_not_shown_and_cannot_resume(runtime, owner, player, field):
    campaign = create_campaign(runtime, owner, field)

    with runtime.begin_transaction() as transaction:
        transaction.session.execute(update(Campaign).values(hidden_at=transaction.now))

    assert list_headlines(player) == []
    assert set_status(owner, campaign, "active").json()["code"] == "campaign_hidden"


def test_edit_changes_the_banner(runtime, owner, player, field):
    campaign = create_campaign(runtime, owner, field)
    request = build_campaign_request(runtime, owner, field, headline="  Spring \n nights ")

    owner.put(f"/owner/campaigns/{campaign['id']}", request)

    assert list_headlines(player) == ["Spring nights"]


def test_retried_request_creates_one_campaign(runtime, owner, field):
    request = build_campaign_request(runtime, owner, field)

    ids = {read_json(owner.post("/owner/campaigns", request))["id"] for _ in range(2)}

    assert len(ids) == 1


@pytest.mark.parametrize(
    ("values", "invalid_field"),
    [
        ({"imageId": None}, "imageId"),
        ({"headline": "x" * 41}, "headline"),
        ({"regionIds": []}, "regionIds"),
        ({"regionIds": [str(uuid4())]}, "regionIds"),
        ({"startDate": "2027-01-18"}, "endDate"),
        ({"startDate": "2027-01-01", "endDate": "2027-01-10"}, "endDate"),
    ],
)
def test_invalid_request_names_its_field(runtime, owner, field, values, invalid_field):
    request = build_campaign_request(runtime, owner, field, **values)

    response = owner.post("/owner/campaigns", request)

    assert list(map_errors_by_field(response)) == [invalid_field]


def test_open_campaign_count_is_limited(runtime, owner, field):
    for _ in range(MAX_OPEN_CAMPAIGN_COUNT):
        create_campaign(runtime, owner, field)

    response = owner.post("/owner/campaigns", build_campaign_request(runtime, owner, field))

    assert response.json()["code"] == "campaign_limit"


def test_owner_cannot_target_another_owners_field(runtime, other_owner, field):
    request = build_campaign_request(runtime, other_owner, field)

    response = other_owner.post("/owner/campaigns", request)

    assert list(map_errors_by_field(response)) == ["target"]


def test_owner_cannot_use_another_users_image(runtime, owner, player, field):
    request = build_campaign_request(runtime, owner, field, imageId=add_image(runtime, player))

    response = owner.post("/owner/campaigns", request)

    assert list(map_errors_by_field(response)) == ["imageId"]


def test_owner_cannot_read_another_owners_campaigns_or_targets(runtime, owner, other_owner, field):
    create_campaign(runtime, owner, field)

    assert list_campaigns(other_owner) == []
    assert read_json(other_owner.get("/owner/campaign-options"))["targets"] == []


def test_targets_list_fields_before_tournaments(owner, field):
    read_json(owner.post("/tournaments", {"name": "Autumn Cup", "format": "knockout"}))

    targets = read_json(owner.get("/owner/campaign-options"))["targets"]

    assert [target["kind"] for target in targets] == ["field", "tournament"]


def test_owner_cannot_change_another_owners_campaign(runtime, owner, other_owner, field):
    campaign = create_campaign(runtime, owner, field)
    request = build_campaign_request(runtime, other_owner, field)

    assert set_status(other_owner, campaign, "ended").status_code == 404
    assert other_owner.put(f"/owner/campaigns/{campaign['id']}", request).status_code == 404


def test_statement_count_is_independent_of_campaign_count(runtime, owner, player, field):
    statement_counts = set()
    for _ in range(3):
        create_campaign(runtime, owner, field)
        with record_statements(runtime) as statements:
            list_campaigns(owner)
            list_headlines(player)
        statement_counts.add(len(statements))

    assert len(statement_counts) == 1

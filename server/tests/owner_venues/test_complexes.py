from concurrent.futures import ThreadPoolExecutor
from datetime import datetime

import pytest

from dev import factories
from kickslot.accounts.models import Role
from tests.support.accounts import map_errors_by_field
from tests.support.bookings import create_paid_booking, get_booking, request_hold
from tests.support.client import read_json
from tests.support.database import record_statements
from tests.support.venues import (
    FIELD_REQUEST,
    build_complex_request,
    create_draft_complex,
    get_first_complex,
)

MONDAY_MORNING = {"weekday": 1, "openHour": 8, "closeHour": 12}


def update_complex(owner, field, region, **values):
    request = build_complex_request(region, **values)
    return owner.put(f"/owner/complexes/{field.complex_id}", request)


def set_publication(owner, complex_id, is_published):
    return owner.put(f"/owner/complexes/{complex_id}/publication", {"isPublished": is_published})


def test_new_complex_is_draft_with_region_defaults(owner, region):
    complex_ = create_draft_complex(owner, region)

    assert (complex_["currency"], complex_["timeZone"]) == ("EUR", "Europe/Madrid")
    assert (complex_["status"], complex_["completedSteps"]) == ("draft", ["complex"])


def test_today_is_local_to_complex(owner, region, clock):
    clock.set_time(datetime.fromisoformat("2027-01-20T23:15:00+00:00"))
    create_draft_complex(owner, region)
    create_draft_complex(owner, region, name="Canarias", timeZone="Atlantic/Canary")

    complexes = read_json(owner.get("/owner/complexes"))["items"]

    assert [complex_["today"] for complex_ in complexes] == ["2027-01-21", "2027-01-20"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("name", "  "),
        ("name", "x" * 61),
        ("address", ""),
        ("phone", "call me"),
        ("phone", "123"),
        ("location", None),
        ("location", {"lat": 0, "lng": 0}),
        ("timeZone", "Europe/Atlantis"),
        ("regionId", "00000000-0000-0000-0000-000000000000"),
        ("depositPct", 9),
        ("depositPct", 101),
        ("openingHours", []),
        ("openingHours", [MONDAY_MORNING, MONDAY_MORNING]),
    ],
)
def test_invalid_input_is_named(owner, region, name, value):
    response = owner.post("/owner/complexes", build_complex_request(region, **{name: value}))

    assert list(map_errors_by_field(response)) == [name]


@pytest.mark.parametrize("phone", ["910111222", "+34 910-111-222", "(011) 4555.0000"])
def test_phone_is_accepted_as_typed(owner, region, phone):
    assert create_draft_complex(owner, region, phone=phone)["phone"] == phone


def test_concurrent_retries_create_one_complex(owner, region):
    request = build_complex_request(region)

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(owner.post, ["/owner/complexes"] * 4, [request] * 4))

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


def test_shortened_hours_keep_existing_booking(owner, player, processor, field, region):
    booking = create_paid_booking(player, processor, field)

    read_json(update_complex(owner, field, region, openingHours=[MONDAY_MORNING], depositPct=50))

    booking = get_booking(player, booking)
    assert (booking["status"], booking["depositDue"]) == ("confirmed", 4860)


def test_shortened_hours_accept_no_new_booking(owner, player, field, region):
    read_json(update_complex(owner, field, region, openingHours=[MONDAY_MORNING]))

    assert request_hold(player, field).is_client_error


def test_day_past_midnight_lists_its_slots_under_that_day(owner, player, field, region):
    friday_night = {"weekday": 5, "openHour": 20, "closeHour": 3}

    read_json(update_complex(owner, field, region, openingHours=[friday_night]))

    days = read_json(player.get(f"/fields/{field.id}/slots"))["days"]
    assert {day["date"]: len(day["slots"]) for day in days}["2027-01-22"] == 7


def test_time_zone_is_fixed_while_bookings_are_upcoming(owner, player, processor, field, region):
    create_paid_booking(player, processor, field)

    response = update_complex(owner, field, region, timeZone="Atlantic/Canary")

    assert list(map_errors_by_field(response)) == ["timeZone"]


def test_currency_is_fixed_once_fields_have_prices(runtime, owner, field):
    with runtime.begin_transaction() as transaction:
        other_region = factories.add_region(transaction, currency="JPY")

    assert list(map_errors_by_field(update_complex(owner, field, other_region))) == ["regionId"]


def test_publishing_requires_verified_payout_account(owner, create_field):
    field = create_field({"published_at": None, "payout_verified_at": None})

    assert set_publication(owner, field.complex_id, True).json()["code"] == "payout_required"


def test_publishing_requires_active_field(owner, create_field):
    field = create_field({"published_at": None}, is_active=False)

    assert set_publication(owner, field.complex_id, True).json()["code"] == "field_required"


def test_publishing_does_not_lift_suspension(owner, create_field, clock):
    field = create_field({"published_at": None, "suspended_at": clock.get_time()})

    assert set_publication(owner, field.complex_id, True).json()["code"] == "complex_suspended"


@pytest.mark.parametrize("is_published", [True, False])
def test_publication_decides_bookability(owner, player, create_field, clock, is_published):
    field = create_field({"published_at": None if is_published else clock.get_time()})

    read_json(set_publication(owner, field.complex_id, is_published))

    assert request_hold(player, field).is_success == is_published


def test_checklist_follows_data(owner, player, processor, field):
    create_paid_booking(player, processor, field)

    steps = get_first_complex(owner)["completedSteps"]

    assert steps == ["complex", "payout", "field", "prices", "bookings"]


@pytest.mark.parametrize(("step", "is_optional"), [("photos", True), ("payout", False)])
def test_only_optional_step_can_be_skipped(owner, region, step, is_optional):
    complex_ = create_draft_complex(owner, region)

    owner.post(f"/owner/complexes/{complex_['id']}/skipped-steps", {"step": step})

    assert (step in get_first_complex(owner)["completedSteps"]) == is_optional


def test_statement_count_is_independent_of_complex_count(runtime, owner, create_field):
    create_field()
    with record_statements(runtime) as expected_statements:
        get_first_complex(owner)
    for _ in range(4):
        create_field()

    with record_statements(runtime) as statements:
        get_first_complex(owner)

    assert len(statements) == len(expected_statements)


def test_list_omits_other_owners_complexes(create_client, field):
    assert read_json(create_client(role=Role.OWNER).get("/owner/complexes"))["items"] == []


@pytest.mark.parametrize(("role", "status_code"), [(Role.OWNER, 404), (Role.PLAYER, 403)])
def test_other_user_cannot_read_or_change_complex(create_client, field, region, role, status_code):
    client = create_client(role=role)
    complex_path = f"/owner/complexes/{field.complex_id}"
    field_path = f"/owner/fields/{field.id}"

    responses = [
        client.put(complex_path, build_complex_request(region)),
        client.put(f"{complex_path}/publication", {"isPublished": False}),
        client.post(f"{complex_path}/skipped-steps", {"step": "photos"}),
        client.post(f"{complex_path}/payout-account"),
        client.post(f"{complex_path}/payout-account/refresh"),
        client.post(f"{complex_path}/fields", FIELD_REQUEST),
        client.put(field_path, FIELD_REQUEST),
        client.put(f"{field_path}/activation", {"isActive": False}),
        client.put(f"{field_path}/photos/{field.id}"),
        client.delete(f"{field_path}/photos/{field.id}"),
        client.put(f"{field_path}/photo-order", {"photoIds": []}),
        client.put(f"{field_path}/price-rules", {"rules": [], "baseVersion": ""}),
        client.get(f"{field_path}/price-preview"),
    ]

    assert {response.status_code for response in responses} == {status_code}

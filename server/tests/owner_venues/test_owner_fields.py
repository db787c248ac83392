import pytest

from kickslot.owner_venues.schemas import MAX_PHOTO_COUNT
from tests.support.accounts import map_errors_by_field
from tests.support.bookings import create_paid_booking, get_booking, request_hold
from tests.support.client import read_json
from tests.support.database import record_statements
from tests.support.venues import FIELD_REQUEST, upload_photo


def post_field(owner, complex_id, **values):
    return owner.post(f"/owner/complexes/{complex_id}/fields", FIELD_REQUEST | values)


def set_activation(owner, field, is_active):
    read_json(owner.put(f"/owner/fields/{field.id}/activation", {"isActive": is_active}))


def add_photo(owner, field):
    photo_id = upload_photo(owner)
    read_json(owner.put(f"/owner/fields/{field.id}/photos/{photo_id}"))
    return photo_id


def list_photo_ids(client, field):
    return [photo["id"] for photo in read_json(client.get(f"/fields/{field.id}"))["photos"]]


@pytest.mark.parametrize(
    ("currency", "text", "expected_price"),
    [
        ("EUR", "45,50", 4550),
        ("EUR", "45.50", 4550),
        ("EUR", " 45.5 ", 4550),
        ("EUR", "19.99", 1999),
        ("CLP", "25.000", 25000),
    ],
)
def test_typed_price_is_parsed(owner, create_field, currency, text, expected_price):
    complex_id = create_field({"currency": currency}).complex_id

    complex_ = read_json(post_field(owner, complex_id, basePrice=text))

    assert complex_["fields"][1]["basePrice"] == expected_price


def test_ambiguous_price_is_explained(owner, field):
    assert "ambiguous" in post_field(owner, field.complex_id, basePrice="1,234").json()["message"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("name", ""),
        ("name", " field 1 "),
        ("surface", "sand"),
        ("format", 11),
        ("basePrice", ""),
        ("basePrice", "0"),
        ("basePrice", "-5"),
        ("basePrice", "99999999999"),
    ],
)
def test_invalid_input_is_named(owner, field, name, value):
    assert list(map_errors_by_field(post_field(owner, field.complex_id, **{name: value}))) == [name]


def test_price_change_keeps_booking_total(owner, player, processor, field):
    booking = create_paid_booking(player, processor, field)

    read_json(owner.put(f"/owner/fields/{field.id}", FIELD_REQUEST | {"name": field.name}))

    assert get_booking(player, booking)["total"] == 16200


def test_deactivation_keeps_existing_booking(owner, player, processor, field):
    booking = create_paid_booking(player, processor, field)

    set_activation(owner, field, False)

    assert get_booking(player, booking)["status"] == "confirmed"


@pytest.mark.parametrize("is_active", [True, False])
def test_activation_decides_bookability(owner, player, create_field, is_active):
    field = create_field(is_active=not is_active)

    set_activation(owner, field, is_active)

    assert request_hold(player, field).is_success == is_active


def test_deactivation_takes_field_lock(runtime, owner, field):
    with record_statements(runtime) as statements:
        set_activation(owner, field, False)

    assert any("FOR NO KEY UPDATE" in statement for statement in statements)


def test_players_see_photos_in_owners_order(owner, player, field):
    photo_ids = [add_photo(owner, field) for _ in range(3)][::-1]

    read_json(owner.put(f"/owner/fields/{field.id}/photo-order", {"photoIds": photo_ids}))

    assert list_photo_ids(player, field) == photo_ids


def test_stale_order_loses_no_photo(owner, field):
    photo_ids = [add_photo(owner, field) for _ in range(2)]

    response = owner.put(f"/owner/fields/{field.id}/photo-order", {"photoIds": photo_ids[:1]})

    assert response.status_code == 409
    assert list_photo_ids(owner, field) == photo_ids


def test_adding_photo_twice_adds_it_once(owner, field):
    photo_id = add_photo(owner, field)

    read_json(owner.put(f"/owner/fields/{field.id}/photos/{photo_id}"))

    assert list_photo_ids(owner, field) == [photo_id]


def test_removed_photo_leaves_field(owner, field):
    removed_id, kept_id = add_photo(owner, field), add_photo(owner, field)

    read_json(owner.delete(f"/owner/fields/{field.id}/photos/{removed_id}"))

    assert list_photo_ids(owner, field) == [kept_id]


def test_other_users_upload_is_rejected(owner, player, field):
    assert owner.put(f"/owner/fields/{field.id}/photos/{upload_photo(player)}").status_code == 422


def test_photo_count_is_limited(owner, field):
    for _ in range(MAX_PHOTO_COUNT):
        add_photo(owner, field)

    response = owner.put(f"/owner/fields/{field.id}/photos/{upload_photo(owner)}")

    assert response.json()["code"] == "too_many_photos"

import pytest

from tests.support.accounts import map_errors_by_field
from tests.support.bookings import start_payment
from tests.support.client import list_notification_titles, read_json
from tests.support.schedule import get_owner_booking, request_reservation


@pytest.fixture
def reservation(owner, player, field):
    username = f" @{player.user.username.upper()} "
    return read_json(request_reservation(owner, field, username=username, weekCount=2))


def send_reply(client, reservation, accepts):
    return client.post(f"/reservations/{reservation['id']}/reply", {"accepts": accepts})


def list_booking_ids(client):
    return [booking["id"] for booking in read_json(client.get("/bookings"))["items"]]


def request_username_change(owner, reservation, username):
    body = {"customerName": "Old Boots", "username": username}
    return owner.put(f"/owner/bookings/{reservation['bookingIds'][0]}/customer", body)


def test_invitee_is_asked_before_anything_is_listed(player, reservation):
    assert list_notification_titles(player) == ["Is this booking yours?"]
    assert list_booking_ids(player) == []


def test_accepted_bookings_are_the_players_own(player, reservation):
    send_reply(player, reservation, accepts=True)

    assert list_booking_ids(player) == reservation["bookingIds"]


def test_accepted_booking_gets_a_match(player, reservation, run_jobs):
    run_jobs()
    send_reply(player, reservation, accepts=True)

    run_jobs()

    assert read_json(player.get(f"/bookings/{reservation['bookingIds'][0]}/match"))["match"]


def test_declining_keeps_the_venues_booking(owner, player, reservation):
    send_reply(player, reservation, accepts=False)

    booking = get_owner_booking(owner, reservation["bookingIds"][0])
    assert (booking["status"], booking["customer"]["invitationStatus"]) == ("confirmed", "declined")
    assert list_booking_ids(player) == []


def test_repeated_reply_succeeds(player, reservation):
    send_reply(player, reservation, accepts=True)

    assert send_reply(player, reservation, accepts=True).status_code == 204


def test_other_player_cannot_read_or_answer(other_player, reservation):
    assert other_player.get(f"/reservations/{reservation['id']}").status_code == 404
    assert send_reply(other_player, reservation, accepts=True).status_code == 404


def test_replaced_invitee_cannot_accept(owner, player, other_player, reservation):
    request_username_change(owner, reservation, other_player.user.username)

    assert send_reply(player, reservation, accepts=True).status_code == 404


def test_accepted_invitee_cannot_be_replaced(owner, player, other_player, reservation):
    send_reply(player, reservation, accepts=True)

    response = request_username_change(owner, reservation, other_player.user.username)

    assert list(map_errors_by_field(response)) == ["username"]


def test_ending_series_refunds_and_notifies_once(owner, player, processor, reservation):
    first_id, second_id = reservation["bookingIds"]
    send_reply(player, reservation, accepts=True)
    processor.approve(start_payment(player, {"id": second_id}, "balance"))

    owner.post(f"/owner/bookings/{first_id}/end-series")

    assert processor.list_refunded_amounts() == [15000]
    assert list_notification_titles(player).count("Your weekly booking has ended") == 1

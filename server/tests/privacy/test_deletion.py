from datetime import timedelta

import pytest

from dev import factories
from kickslot.tournaments.models import Tournament, TournamentFormat, TournamentStatus
from tests.support.accounts import map_errors_by_field, request_email_code, sign_in_by_email
from tests.support.bookings import (
    SATURDAY_EVENING,
    create_paid_booking,
    get_slot_status,
    hold_slot,
    request_hold,
    start_payment,
)
from tests.support.challenges import Captain, pay_both_halves
from tests.support.client import list_notification_titles, read_json
from tests.support.privacy import delete_account, request_deletion_code
from tests.support.schedule import ONE_WEEK, enter_bookings
from tests.support.teams import create_team, get_team, list_member_ids


def get_preview(client):
    return read_json(client.get("/me/deletion"))


def test_deletion_revokes_the_token(inbox, player):
    delete_account(player, inbox)

    assert player.get("/me").status_code == 401


def test_email_can_sign_up_again_as_a_new_account(anonymous_client, inbox, player):
    delete_account(player, inbox)

    user = read_json(sign_in_by_email(anonymous_client, inbox, player.user.email))["user"]

    assert user["id"] != player.id
    assert not user["isOnboarded"]


def test_wrong_code_deletes_nothing(inbox, player):
    code = request_deletion_code(player, inbox)

    response = player.post("/me/deletion", {"code": f"{(int(code) + 1) % 10**6:06}"})

    assert list(map_errors_by_field(response)) == ["code"]
    assert player.get("/me").status_code == 200


def test_sign_in_code_does_not_delete(anonymous_client, inbox, player):
    code = request_email_code(anonymous_client, inbox, player.user.email)

    assert player.post("/me/deletion", {"code": code}).status_code == 422


def test_upcoming_booking_is_named_as_a_blocker(processor, player, field):
    booking = create_paid_booking(player, processor, field)

    [blocker] = get_preview(player)["blockers"]

    assert blocker["link"] == f"/bookings/{booking['id']}"
    assert blocker["title"].startswith("Field 1 at Arena Chamartín")


def test_owners_blockers_are_the_earliest_bookings_with_a_count(owner, field):
    bookings = enter_bookings(owner, field, weekCount=5)

    preview = get_preview(owner)

    expected_links = [f"/owner/bookings/{booking['id']}" for booking in bookings[:3]]
    assert [blocker["link"] for blocker in preview["blockers"]] == expected_links
    assert preview["blockerCount"] == 5


def test_booking_confirmed_after_the_code_blocks_deletion(inbox, processor, player, field):
    code = request_deletion_code(player, inbox)
    create_paid_booking(player, processor, field)

    response = player.post("/me/deletion", {"code": code})

    assert (response.status_code, response.json()["code"]) == (409, "deletion_blocked")


def test_finished_booking_is_no_blocker(clock, processor, player, field):
    create_paid_booking(player, processor, field)

    clock.set_time(SATURDAY_EVENING + timedelta(hours=1))

    assert get_preview(player)["blockers"] == []


def test_hold_is_released(inbox, player, other_player, field):
    hold_slot(player, field)

    delete_account(player, inbox)

    assert get_slot_status(other_player, field) == "free"


@pytest.mark.parametrize("hold_age_minutes", [0, 11])
def test_payment_approved_after_deletion_is_refunded(
    clock, inbox, processor, player, other_player, field, hold_age_minutes
):
    payment = start_payment(player, hold_slot(player, field))
    clock.advance_time(timedelta(minutes=hold_age_minutes))
    delete_account(player, inbox)

    processor.approve(payment)

    assert processor.list_refunded_amounts() == [4860]
    assert get_slot_status(other_player, field) == "free"


def test_owners_fields_can_no_longer_be_booked(inbox, owner, player, field):
    delete_account(owner, inbox)

    assert read_json(player.get("/fields"))["items"] == []
    assert request_hold(player, field).status_code == 409


def test_hold_on_a_deleted_owners_field_is_cancelled(inbox, owner, player, field):
    booking = hold_slot(player, field)

    delete_account(owner, inbox)

    assert read_json(player.get(f"/bookings/{booking['id']}"))["status"] == "cancelled"


def test_longest_serving_member_becomes_captain(clock, inbox, create_client, player, other_player):
    team, newcomer = create_team(player, other_player), create_client()
    clock.advance_time(ONE_WEEK)
    read_json(newcomer.post(f"/teams/{team.id}/requests"))
    read_json(player.post(f"/teams/{team.id}/invitations", {"username": newcomer.user.username}))

    delete_account(player, inbox)

    assert get_team(other_player, team)["captainId"] == other_player.id
    assert list_member_ids(other_player, team) == [other_player.id, newcomer.id]
    assert list_notification_titles(other_player) == ["You're the captain"]


def test_team_without_other_members_is_disbanded(inbox, player, other_player):
    create_team(player)

    delete_account(player, inbox)

    assert read_json(other_player.get("/nearby/teams"))["items"] == []


def test_posted_challenge_is_cancelled_and_the_paid_half_refunded(
    runtime, inbox, processor, player, other_player, field
):
    challenge = Captain(runtime, player, "Home").post_challenge(field)
    opponent = Captain(runtime, other_player, "Away")
    processor.approve(opponent.accept_challenge(challenge))

    delete_account(player, inbox)

    assert opponent.get_challenge(challenge)["status"] == "cancelled"
    assert processor.list_refunded_amounts() == [8100]


def test_accepted_challenge_is_reopened(runtime, inbox, player, other_player, field):
    poster = Captain(runtime, other_player, "Home")
    challenge = poster.post_challenge(field)
    Captain(runtime, player, "Away").accept_challenge(challenge)

    delete_account(player, inbox)

    assert poster.get_challenge(challenge)["status"] == "open"


def test_confirmed_challenge_blocks_the_accepting_captain(
    runtime, processor, player, other_player, field
):
    poster, opponent = Captain(runtime, other_player, "Home"), Captain(runtime, player, "Away")
    pay_both_halves(poster, opponent, poster.post_challenge(field), processor)

    assert player.post("/me/deletion/code").status_code == 409


def add_tournament(runtime, organiser, status):
    values = {
        "organiser_id": organiser.user.id,
        "region_id": organiser.user.region_id,
        "name": "Winter League",
        "format": TournamentFormat.LEAGUE,
        "status": status,
    }
    with runtime.begin_transaction() as transaction:
        return factories.add_entity(transaction, Tournament, values)


def test_running_tournament_is_named_as_a_blocker(runtime, owner):
    add_tournament(runtime, owner, TournamentStatus.RUNNING)

    assert [blocker["title"] for blocker in get_preview(owner)["blockers"]] == ["Winter League"]


def test_draft_tournament_is_deleted(runtime, inbox, owner, player):
    draft = add_tournament(runtime, owner, TournamentStatus.DRAFT)

    delete_account(owner, inbox)

    assert player.get(f"/tournaments/{draft.id}").status_code == 404

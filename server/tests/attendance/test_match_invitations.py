import pytest

from dev.factories import add_entity
from kickslot.safety.models import UserBlock
from tests.support.bookings import SATURDAY_EVENING
from tests.support.client import list_notification_titles, read_json
from tests.support.match_day import create_invite_code, get_attendance, invite_players
from tests.support.teams import create_match


@pytest.fixture
def match(player, processor, field):
    return create_match(player, processor, field)


@pytest.fixture
def code(player, match):
    return create_invite_code(player, match)


def request_join(client, code):
    return client.post(f"/match-invitations/{code}/join")


def test_repeated_join_adds_invitee_once(player, other_player, match, code):
    request_join(other_player, code)
    request_join(other_player, code.lower())

    assert get_attendance(player, match)["counts"]["inCount"] == 2
    assert list_notification_titles(player).count("Marta is in") == 1


def test_reading_invitation_does_not_join(player, other_player, code):
    invitation = read_json(other_player.get(f"/match-invitations/{code}"))

    assert (invitation["booker"]["id"], invitation["isInLineUp"]) == (player.id, False)


def test_repeated_creation_keeps_link(player, match, code):
    assert create_invite_code(player, match) == code


def test_revoked_link_stops_working(player, other_player, anonymous_client, match, code):
    player.delete(f"/matches/{match['id']}/invite-link")

    assert request_join(other_player, code).status_code == 404
    assert anonymous_client.get(f"/play/{code}").status_code == 404


def test_invitee_neither_sees_nor_revokes_link(player, other_player, match):
    invite_players(player, match, other_player)

    assert get_attendance(other_player, match)["inviteUrl"] is None
    assert other_player.delete(f"/matches/{match['id']}/invite-link").status_code == 403


def test_removed_invitee_loses_match(player, other_player, match):
    invite_players(player, match, other_player)

    player.delete(f"/matches/{match['id']}/invitees/{other_player.id}")

    assert other_player.get(f"/matches/{match['id']}").status_code == 404


def test_invitee_removes_nobody(player, other_player, match):
    invite_players(player, match, other_player)

    assert other_player.delete(f"/matches/{match['id']}/invitees/{player.id}").status_code == 403


def test_blocked_player_cannot_join(runtime, player, other_player, code):
    with runtime.begin_transaction() as transaction:
        values = {"blocker_id": player.user.id, "blocked_id": other_player.user.id}
        add_entity(transaction, UserBlock, values)

    assert request_join(other_player, code).status_code == 404


def test_join_from_kick_off_is_refused(other_player, code, clock):
    clock.set_time(SATURDAY_EVENING)

    assert request_join(other_player, code).status_code == 409


def test_owner_cannot_join(owner, code):
    assert request_join(owner, code).status_code == 403


def test_page_shows_code_to_type_after_installing(anonymous_client, code):
    assert f">{code}</p>" in anonymous_client.get(f"/play/{code}").text


def test_page_opens_app_and_escapes_names(create_client, anonymous_client, processor, field):
    booker = create_client(nickname="<b>Dani</b>")
    code = create_invite_code(booker, create_match(booker, processor, field))

    page = anonymous_client.get(f"/play/{code}").text

    assert f"kickslot://play/{code}" in page
    assert "&lt;b&gt;Dani" in page

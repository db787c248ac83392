from datetime import timedelta

import pytest

from dev.factories import add_entity, add_region
from dev.team_factories import add_team
from kickslot.safety.models import UserBlock
from tests.support.bookings import SATURDAY_EVENING
from tests.support.client import list_notification_titles, read_json
from tests.support.database import record_statements
from tests.support.match_day import (
    add_guest,
    get_vacancy,
    publish_vacancy,
    request_acceptance,
    request_opening,
    request_publication,
)
from tests.support.privacy import delete_account
from tests.support.results import MATCH_END, Rivals, get_profile
from tests.support.teams import create_match, create_team, get_match, list_member_ids
from tests.support.tournaments import TournamentDriver


@pytest.fixture
def team(player):
    return create_team(player)


@pytest.fixture
def match(player, processor, field, team):
    return create_match(player, processor, field, team)


@pytest.fixture
def vacancy(player, match):
    return publish_vacancy(player, match)


def list_vacancy_ids(client):
    return [item["id"] for item in read_json(client.get("/vacancies"))["items"]]


def discard_request(client, vacancy, guest):
    return client.delete(f"/vacancies/{vacancy['id']}/requests/{guest.id}")


def insert_user_block(runtime, blocker, blocked):
    with runtime.begin_transaction() as transaction:
        values = {"blocker_id": blocker.user.id, "blocked_id": blocked.user.id}
        add_entity(transaction, UserBlock, values)


def test_vacancy_is_listed_only_for_non_members_in_region(
    runtime, player, other_player, create_client, vacancy
):
    with runtime.begin_transaction() as transaction:
        other_region = add_region(transaction, name="Madrid South")

    assert list_vacancy_ids(other_player) == [vacancy["id"]]
    assert list_vacancy_ids(create_client(region=other_region)) == []
    assert list_vacancy_ids(player) == []


def test_cancelled_match_lists_no_vacancy(player, other_player, match, vacancy):
    player.post(f"/bookings/{match['bookingId']}/cancel")

    assert list_vacancy_ids(other_player) == []
    assert request_opening(other_player, vacancy).status_code == 409


def test_request_cannot_be_accepted_from_kick_off(player, other_player, vacancy, clock):
    request_opening(other_player, vacancy)
    clock.set_time(SATURDAY_EVENING)

    assert request_acceptance(player, vacancy, other_player).status_code == 409


@pytest.mark.parametrize(("text", "expected_cost"), [(" 12,5 ", 1250), ("0", 0), ("", 0)])
def test_cost_is_parsed_as_typed(player, match, text, expected_cost):
    assert publish_vacancy(player, match, cost=text)["cost"] == expected_cost


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"cost": "162.01"}, "cost"),
        ({"cost": "ten"}, "cost"),
        ({"goalkeeper_count": 2}, "goalkeeperCount"),
        ({"player_count": 0}, "playerCount"),
    ],
)
def test_invalid_input_names_its_field(player, match, values, expected_field):
    response = request_publication(player, match, **values)

    assert response.json()["validationErrors"][0]["field"] == expected_field


def test_guest_joins_line_up_but_not_team(player, other_player, team, match, vacancy):
    add_guest(player, vacancy, other_player)

    line_up = get_match(other_player, match)["lineUp"]
    [entry] = [entry for entry in line_up if entry["user"]["id"] == other_player.id]
    assert (entry["origin"], entry["reply"], entry["isParticipant"]) == ("guest", "in", True)
    assert list_member_ids(player, team) == [player.id]


def test_repeated_acceptance_fills_one_opening(player, other_player, match):
    vacancy = publish_vacancy(player, match, player_count=2)
    add_guest(player, vacancy, other_player)

    read_json(request_acceptance(player, vacancy, other_player))

    assert get_vacancy(player, vacancy)["playerCount"] == 1


def test_goalkeeper_opening_is_kept_for_goalkeeper(player, other_player, create_client, match):
    vacancy = publish_vacancy(player, match, player_count=2, goalkeeper_count=1)
    add_guest(player, vacancy, other_player)

    assert request_opening(create_client(), vacancy).status_code == 409
    assert request_opening(create_client(), vacancy, isGoalkeeper=True).status_code == 204


def test_last_acceptance_expires_other_requests(player, other_player, create_client, vacancy):
    request_opening(other_player, vacancy)

    add_guest(player, vacancy, create_client())

    assert list_notification_titles(other_player) == ["That place is no longer open"]
    assert request_acceptance(player, vacancy, other_player).json()["code"] == "vacancy_filled"


def test_guest_who_leaves_reopens_opening(player, other_player, match, vacancy):
    add_guest(player, vacancy, other_player)

    discard_request(other_player, vacancy, other_player)

    assert list_vacancy_ids(other_player) == [vacancy["id"]]
    assert other_player.get(f"/matches/{match['id']}").status_code == 404


def test_closed_vacancy_stays_closed_when_guest_leaves(player, other_player, vacancy):
    add_guest(player, vacancy, other_player)
    player.post(f"/vacancies/{vacancy['id']}/close")

    discard_request(other_player, vacancy, other_player)

    assert get_vacancy(player, vacancy)["playerCount"] == 0


def test_declined_player_cannot_ask_again(player, other_player, vacancy):
    request_opening(other_player, vacancy)
    discard_request(player, vacancy, other_player)
    discard_request(other_player, vacancy, other_player)

    assert request_opening(other_player, vacancy).status_code == 403


def test_request_at_outdated_cost_is_refused(player, other_player, match, vacancy):
    publish_vacancy(player, match, cost="15")

    assert (
        request_opening(other_player, vacancy, expectedCost=1000).json()["code"] == "cost_changed"
    )


def test_only_manager_sees_and_answers_requests(other_player, create_client, vacancy):
    non_member = create_client()
    request_opening(other_player, vacancy)

    assert get_vacancy(non_member, vacancy)["requests"] == []
    assert request_acceptance(other_player, vacancy, other_player).status_code == 403
    assert discard_request(non_member, vacancy, other_player).status_code == 403
    assert non_member.post(f"/vacancies/{vacancy['id']}/close").status_code == 403


def test_away_captain_fills_away_side(player, other_player, create_client, processor, field, team):
    match = create_match(player, processor, field, team, create_team(other_player, name="Rovers"))
    guest = create_client()

    add_guest(other_player, publish_vacancy(other_player, match), guest)

    sides = {entry["user"]["id"]: entry["side"] for entry in get_match(guest, match)["lineUp"]}
    assert sides[guest.id] == "away"


def test_block_hides_vacancy(runtime, player, other_player, vacancy):
    insert_user_block(runtime, player, other_player)

    assert list_vacancy_ids(other_player) == []
    assert request_opening(other_player, vacancy).status_code == 404


def test_block_voids_pending_request(runtime, player, other_player, vacancy):
    request_opening(other_player, vacancy)

    insert_user_block(runtime, other_player, player)

    assert get_vacancy(player, vacancy)["requests"] == []
    assert request_acceptance(player, vacancy, other_player).status_code == 404


@pytest.mark.usefixtures("vacancy")
def test_list_statement_count_is_constant(
    runtime, other_player, create_client, create_field, processor
):
    with record_statements(runtime) as first_statements:
        list_vacancy_ids(other_player)
    for _ in range(3):
        booker = create_client()
        match = create_match(booker, processor, create_field(), create_team(booker))
        request_opening(other_player, publish_vacancy(booker, match))

    with record_statements(runtime) as statements:
        assert len(list_vacancy_ids(other_player)) == 4

    assert len(statements) == len(first_statements)


def test_vacancy_of_a_moved_match_is_listed_until_the_new_kick_off(
    owner, other_player, field, match, vacancy, clock, run_jobs
):
    start = SATURDAY_EVENING + timedelta(days=1)
    body = {"fieldId": str(field.id), "start": start.isoformat()}
    read_json(owner.post(f"/owner/bookings/{match['bookingId']}/move", body))
    run_jobs()

    clock.set_time(SATURDAY_EVENING)

    assert list_vacancy_ids(other_player) == [vacancy["id"]]


@pytest.fixture
def league(runtime, region, owner, player):
    """A running league whose only fixture is scheduled."""
    with runtime.begin_transaction() as transaction:
        team = add_team(transaction, region, [player.user])
    league = TournamentDriver(owner, (player, team), ghost_names="B").start()
    read_json(league.schedule_match(league.list_matches()[0]))
    return league


def test_vacancy_of_a_postponed_fixture_is_not_listed(owner, player, other_player, league):
    [fixture] = league.list_matches()
    publish_vacancy(player, fixture)

    read_json(owner.delete(f"/fixtures/{fixture['id']}/schedule"))

    assert list_vacancy_ids(other_player) == []


def test_vacancy_of_a_rescheduled_fixture_is_listed_until_the_new_kick_off(
    player, other_player, league, clock
):
    [fixture] = league.list_matches()
    vacancy = publish_vacancy(player, fixture)
    read_json(league.schedule_match(fixture, date="2027-01-23"))

    clock.set_time(SATURDAY_EVENING + timedelta(days=1))

    assert list_vacancy_ids(other_player) == [vacancy["id"]]


def test_list_pages_in_kick_off_order(player, other_player, processor, field, vacancy):
    start = SATURDAY_EVENING - timedelta(hours=1)
    earlier_vacancy = publish_vacancy(player, create_match(player, processor, field, start=start))

    first_page = read_json(other_player.get("/vacancies", limit=1))
    second_page = read_json(other_player.get("/vacancies", cursor=first_page["nextCursor"]))

    items = first_page["items"] + second_page["items"]
    assert [item["id"] for item in items] == [earlier_vacancy["id"], vacancy["id"]]


def test_deleted_guest_reopens_opening(player, other_player, vacancy, inbox):
    add_guest(player, vacancy, other_player)

    delete_account(other_player, inbox)

    assert get_vacancy(player, vacancy)["playerCount"] == 1
    assert not any("Marta" in title for title in list_notification_titles(player))


def test_guest_reads_match_chat_but_not_team_chat(player, other_player, team, match, vacancy):
    add_guest(player, vacancy, other_player)

    assert other_player.get(f"/chats/{match['id']}/messages").status_code == 200
    assert other_player.get(f"/chats/{team.id}/messages").status_code == 404


def test_guest_rates_match(player, other_player, match, vacancy, clock):
    add_guest(player, vacancy, other_player)
    clock.set_time(SATURDAY_EVENING + timedelta(hours=2))

    rating = {"matchId": match["id"], "facilityStars": 5, "thumbsUp": [player.id]}

    assert other_player.post("/ratings", rating).status_code == 201


def test_guest_goals_count_in_their_statistics(
    runtime, region, create_client, processor, field, clock
):
    rivals = Rivals.create(create_client, runtime, region)
    match, guest = rivals.book_match(processor, field), create_client()
    add_guest(rivals.home_captain, publish_vacancy(rivals.home_captain, match), guest)
    clock.set_time(MATCH_END)

    rivals.confirm_result(match, 2, 0, players=[{"userId": guest.id, "goals": 2}])

    assert get_profile(guest)["stats"]["goals"] == 2

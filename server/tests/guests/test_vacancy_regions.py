import pytest

from dev.factories import add_complex, add_field, add_region
from dev.team_factories import add_team
from tests.support.client import read_json
from tests.support.match_day import publish_vacancy
from tests.support.tournaments import TournamentDriver


@pytest.fixture
def other_region(runtime):
    with runtime.begin_transaction() as transaction:
        return add_region(transaction, name="Madrid South")


@pytest.fixture
def other_region_field(runtime, owner, other_region):
    with runtime.begin_transaction() as transaction:
        return add_field(transaction, add_complex(transaction, owner.user, other_region))


@pytest.fixture
def league(runtime, region, owner, player):
    with runtime.begin_transaction() as transaction:
        team = add_team(transaction, region, [player.user])
    return TournamentDriver(owner, (player, team), ghost_names="B").start()


def count_vacancies(client):
    return len(read_json(client.get("/vacancies"))["items"])


def test_vacancy_follows_its_fixture_to_a_field_in_another_region(
    owner, player, other_player, create_client, league, other_region, other_region_field
):
    [fixture] = league.list_matches()
    read_json(league.schedule_match(fixture))
    publish_vacancy(player, fixture)
    read_json(owner.delete(f"/fixtures/{fixture['id']}/schedule"))

    read_json(league.schedule_round(other_region_field))

    assert (count_vacancies(other_player), count_vacancies(create_client(other_region))) == (0, 1)


def test_vacancy_of_a_fixture_that_loses_its_booking_moves_to_the_team_region(
    player, other_player, create_client, league, other_region, other_region_field
):
    [fixture] = league.list_matches()
    read_json(league.schedule_round(other_region_field))
    publish_vacancy(player, fixture)

    read_json(league.schedule_match(fixture))

    assert (count_vacancies(other_player), count_vacancies(create_client(other_region))) == (1, 0)

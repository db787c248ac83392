import pytest

from dev.team_factories import add_team
from tests.support.tournaments import TournamentDriver


@pytest.fixture
def team(runtime, region, player):
    with runtime.begin_transaction() as transaction:
        return add_team(transaction, region, [player.user], name="North Wolves")


@pytest.fixture
def other_team(runtime, region, other_player):
    with runtime.begin_transaction() as transaction:
        return add_team(transaction, region, [other_player.user], name="Río Rovers")


@pytest.fixture
def draft(owner):
    return TournamentDriver(owner, maxTeamCount=2)


@pytest.fixture
def league(owner, player, team):
    """A running league of North Wolves and three ghost teams."""
    return TournamentDriver(owner, (player, team), ghost_names="BCD").start()


@pytest.fixture
def duel(owner, player, team, other_player, other_team):
    """A running league with one fixture: North Wolves vs Río Rovers."""
    return TournamentDriver(owner, (player, team), (other_player, other_team), name="Duel").start()

import pytest

from dev.team_factories import add_padded_team


@pytest.fixture
def team(runtime, player, other_player):
    """A team of `player` (the captain) and `other_player`, also on the live server."""
    with runtime.begin_transaction() as transaction:
        users = [player.user, other_player.user]
        return add_padded_team(transaction, users, 0, name="North Wolves")

"""The details that contain a list."""

import pytest

from tests.support.challenges import Captain
from tests.support.client import read_json
from tests.support.database import record_statements
from tests.support.match_day import add_guest, publish_vacancy, split_cost
from tests.support.teams import create_match, create_team


def count_statements(runtime, client, path):
    with record_statements(runtime) as statements:
        read_json(client.get(path))
    return len(statements)


@pytest.mark.parametrize("suffix", ["", "/attendance", "/cost-split", "/vacancy"])
def test_match_statement_count_is_independent_of_the_line_up(
    runtime, player, create_client, processor, field, suffix
):
    match = create_match(player, processor, field, create_team(player))
    vacancy = publish_vacancy(player, match, player_count=3)
    statement_counts = set()

    for _ in range(3):
        add_guest(player, vacancy, create_client())
        split_cost(player, match)
        statement_counts.add(count_statements(runtime, player, f"/matches/{match['id']}{suffix}"))

    assert len(statement_counts) == 1


def test_challenge_statement_count_is_independent_of_the_captained_teams(
    runtime, player, other_player, field
):
    challenge = Captain(runtime, other_player, "North Wolves").post_challenge(field)
    statement_counts = set()

    for _ in range(3):
        create_team(player, member_count=7)
        statement_counts.add(count_statements(runtime, player, f"/challenges/{challenge['id']}"))

    assert len(statement_counts) == 1

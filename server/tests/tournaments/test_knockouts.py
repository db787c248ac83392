import pytest

from tests.support.bookings import get_slot_status
from tests.support.client import read_json
from tests.support.tournaments import TournamentDriver


@pytest.fixture
def cup(owner):
    """The semi-finals are A vs D and B vs C."""
    return TournamentDriver(owner, ghost_names="ABCD", format="knockout").start()


def get_final(cup):
    return cup.get_detail()["bracket"][-1]["match"]


def play_semi_finals(cup):
    semi_finals = cup.list_matches()[:2]
    for match in semi_finals:
        read_json(cup.play_match(match, 1, 0))
    return semi_finals


def list_champions(cup):
    return [team["name"] for team in cup.get_detail()["champions"]]


def test_top_seeds_skip_the_first_round(owner):
    cup = TournamentDriver(owner, ghost_names="ABCDE", format="knockout").start()

    titles = [match["title"] for match in cup.list_matches()[:3]]

    assert titles == ["Team D vs Team E", "Team A", "Team B vs Team C"]


def test_draw_needs_a_shootout_score(cup):
    assert cup.play_match(cup.list_matches()[0], 1, 1).status_code == 422


def test_shootout_winner_advances(cup):
    match = cup.list_matches()[0]

    read_json(cup.play_match(match, 1, 1, homeShootoutScore=3, awayShootoutScore=4))

    assert get_final(cup)["homeTeam"]["name"] == "Team D"


def test_undecided_tie_cannot_be_scheduled(cup):
    assert cup.schedule_match(get_final(cup)).json()["code"] == "teams_undecided"


def test_corrected_winner_takes_the_next_tie_and_frees_its_slot(player, field, cup):
    first_match, _ = play_semi_finals(cup)
    read_json(cup.schedule_round(field, round_number=2))

    read_json(cup.put_result(first_match, 0, 1))

    assert get_final(cup)["title"] == "Team D vs Team B"
    assert get_slot_status(player, field) == "free"


@pytest.mark.parametrize(("score", "expected_status"), [((0, 1), 409), ((4, 0), 204)])
def test_correction_after_the_next_tie_must_keep_the_winner(cup, score, expected_status):
    first_match, _ = play_semi_finals(cup)
    read_json(cup.play_match(get_final(cup), 2, 0))

    assert cup.put_result(first_match, *score).status_code == expected_status


def test_double_walkover_gives_the_next_opponent_a_bye(cup):
    first_match, second_match, _ = cup.list_matches()
    read_json(cup.award_walkover(first_match, "both"))
    read_json(cup.play_match(second_match, 0, 1))

    read_json(cup.post("/finish"))

    assert list_champions(cup) == ["Team C"]


def test_withdrawal_gives_a_later_opponent_a_walkover(cup):
    first_match, second_match, _ = cup.list_matches()
    read_json(cup.play_match(first_match, 1, 0))
    read_json(cup.post(f"/entries/{cup.get_team_id('Team A')}/withdraw"))

    read_json(cup.play_match(second_match, 1, 0))

    assert (get_final(cup)["homeScore"], get_final(cup)["awayScore"]) == (0, 3)


def test_winner_of_the_final_is_champion(cup):
    play_semi_finals(cup)
    read_json(cup.play_match(get_final(cup), 0, 2))

    read_json(cup.post("/finish"))

    [champion] = read_json(cup.organiser.get(f"{cup.path}/celebration"))["champions"]
    assert (champion["team"]["name"], champion["winCount"]) == ("Team B", 2)


def test_scheduling_a_walkover_revokes_it_and_its_bye(cup):
    first_match, second_match, _ = cup.list_matches()
    read_json(cup.award_walkover(first_match, "both"))
    read_json(cup.play_match(second_match, 0, 1))

    read_json(cup.schedule_match(first_match))

    assert [match["title"] for match in cup.list_matches()] == ["Team A vs Team D", "Team C"]

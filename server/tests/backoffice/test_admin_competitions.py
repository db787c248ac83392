from io import BytesIO

import pytest
from PIL import Image

from tests.support.accounts import map_errors_by_field
from tests.support.client import read_json
from tests.support.teams import create_team, get_team
from tests.support.tournaments import TournamentDriver


@pytest.fixture
def ghost_path(admin, region):
    return admin.submit("/teams/create", name="Old Boots", regionId=region.id, contact="Paco 600")


@pytest.fixture
def league(owner):
    return TournamentDriver(owner, ghost_names="AB").start()


@pytest.fixture
def disputed_league(owner, player, other_player):
    """Return the league and its match's path. North Wolves say 3–1, and Río Rovers say 2–2."""
    entrants = (
        (player, create_team(player)),
        (other_player, create_team(other_player, name="Río Rovers")),
    )
    league = TournamentDriver(owner, *entrants).start()
    [match] = league.list_matches()
    read_json(league.schedule_match(match, date="2027-01-09"))
    path = f"/matches/{match['id']}"
    read_json(player.post(f"{path}/result", {"homeScore": 3, "awayScore": 1}))
    dispute = {
        "reportId": read_json(other_player.get(f"{path}/result"))["answerableReportId"],
        "result": {"homeScore": 2, "awayScore": 2},
        "reason": "It was a draw.",
    }
    read_json(other_player.post(f"{path}/result/dispute", dispute))
    return league, path


def test_dispute_shows_both_versions(admin, disputed_league):
    _, path = disputed_league

    page = admin.read_page(path)

    assert [text in page for text in ("Confirm 3–1", "It was a draw.", "Confirm 2–2")] == [True] * 3
    assert "North Wolves vs Río Rovers" in admin.read_page("/matches")


def test_decision_updates_the_table_and_the_scorers(admin, disputed_league, player):
    league, path = disputed_league

    admin.submit(f"{path}/decision", homeScore=2, awayScore=0, **{f"player.{player.id}.goals": 2})

    assert league.list_table() == [("North Wolves", 3), ("Río Rovers", 0)]
    assert [scorer["goals"] for scorer in league.get_detail()["topScorers"]] == [2]
    assert "Disputes 0" in admin.read_page("/")


def test_dispute_is_decided_once(admin, disputed_league):
    _, path = disputed_league
    admin.submit(f"{path}/decision", homeScore=2, awayScore=0)

    assert admin.post(f"{path}/decision", homeScore=0, awayScore=2).status_code == 409


def test_ghost_contact_is_edited_and_hidden_from_the_api(admin, ghost_path, region, player):
    admin.submit(f"{ghost_path}/edit", name="Old Boots", regionId=region.id, contact="Lola 611")

    assert "Lola 611" in admin.read_page(ghost_path)
    assert "Lola" not in str(read_json(player.get(ghost_path)))


def test_repeated_ghost_creation_is_refused(admin, ghost_path, region):
    response = admin.post("/teams/create", name="old  boots", regionId=region.id)

    assert list(map_errors_by_field(response)) == ["name"]


def test_ghost_team_enters_a_tournament_and_gets_a_result(admin, ghost_path, owner):
    league = TournamentDriver(owner, ghost_names="A")
    admin.submit(f"{ghost_path}/enter", tournamentId=league.id)
    [match] = league.start().list_matches()
    path = f"/matches/{match['id']}"
    admin.submit(f"{path}/schedule", date="2027-01-09", time="19:00", venueName="Town park")

    admin.submit(f"{path}/result", homeScore=1, awayScore=1)

    assert dict(league.list_table()) == {"Old Boots": 1, "Team A": 1}
    assert "1–1 Confirmed" in admin.read_page(ghost_path)


def test_hand_over_makes_a_real_team(admin, ghost_path, player):
    admin.submit(f"{ghost_path}/hand-over", captain=f"@{player.user.username.upper()}")

    team = read_json(player.get(ghost_path))
    assert (team["relation"], team["isGhost"], team["memberCount"]) == ("captain", False, 1)
    assert "Paco" not in admin.read_page(ghost_path)


def test_hand_over_needs_a_player(admin, ghost_path, owner):
    response = admin.post(f"{ghost_path}/hand-over", captain=owner.user.email)

    assert list(map_errors_by_field(response)) == ["captain"]


def test_real_team_cannot_be_handed_over(admin, player, other_player):
    team = create_team(player)

    admin.post(f"/teams/{team.id}/hand-over", captain=other_player.user.email)

    assert get_team(player, team)["captainId"] == player.id


def test_admin_creates_and_edits_a_tournament(admin, region, player):
    path = admin.submit("/tournaments/create", name="Winter Cup", regionId=region.id)

    admin.submit(f"{path}/edit", name="Spring Cup", format="knockout", maxTeamCount=4)

    tournament = read_json(player.get(path))
    assert (tournament["name"], tournament["format"]) == ("Spring Cup", "knockout")
    assert "Spring Cup" in admin.read_page("/tournaments")


def test_admin_deletes_a_draft(admin, owner):
    draft = TournamentDriver(owner)

    admin.submit(f"{draft.path}/delete")

    assert owner.get(draft.path).status_code == 404


def test_admin_admits_seeds_and_removes_teams(admin, owner, player):
    draft, team = TournamentDriver(owner, ghost_names="A"), create_team(player)
    read_json(player.put(f"{draft.path}/entries/{team.id}"))

    admin.submit(f"{draft.path}/ghost-teams", name="Team B")
    admin.submit(f"{draft.path}/entries/{team.id}/admit")
    admin.submit(f"{draft.path}/entries/{team.id}/seed", seed=1)
    admin.submit(f"{draft.path}/entries/{draft.get_team_id('Team A')}/remove")

    entries = draft.get_detail()["entries"]
    assert [entry["team"]["name"] for entry in entries] == ["North Wolves", "Team B"]
    assert "Seed 2" in admin.read_page(draft.path)


def test_cover_larger_than_a_json_body_survives_an_edit(admin, league):
    file = BytesIO()
    Image.effect_noise((800, 600), 64).save(file, "PNG")

    admin.submit(f"{league.path}/images", files={"file": file.getvalue()}, column="cover_id")
    admin.submit(f"{league.path}/edit", name="Renamed")

    assert league.get_detail()["cover"] is not None


def test_tournament_page_shows_its_cover(admin, league):
    file = BytesIO()
    Image.new("RGB", (80, 60)).save(file, "PNG")

    admin.submit(f"{league.path}/images", files={"file": file.getvalue()}, column="cover_id")

    assert f'src="{league.get_detail()["cover"]["listUrl"]}"' in admin.get(league.path).text


def test_admin_reserves_a_round_and_postpones_a_match(admin, league, field):
    values = {"round": 1, "date": "2027-01-16", "startHour": 19, "fieldIds": [str(field.id)]}
    admin.submit(f"{league.path}/schedule-round", **values)
    [match] = league.list_matches()

    admin.submit(f"/matches/{match['id']}/postpone")

    assert (match["status"], league.list_matches()[0]["status"]) == ("scheduled", "unscheduled")


def test_repeated_deduction_counts_once_and_can_be_restored(admin, league):
    values = {"teamId": league.get_team_id("Team A"), "points": 2, "reason": "Late"}
    for _ in range(2):
        admin.post(f"{league.path}/deductions", **values)
    [deduction] = league.get_detail()["deductions"]
    page = admin.read_page(league.path)

    admin.submit(f"{league.path}/deductions/{deduction['id']}/delete")

    assert page.count("Team A, −2 Late") == 1
    assert dict(league.list_table())["Team A"] == 0


def test_admin_withdraws_a_team(admin, league):
    admin.submit(f"{league.path}/entries/{league.get_team_id('Team A')}/withdraw")

    assert league.list_table() == [("Team B", 0)]


def test_admin_starts_awards_a_walkover_and_finishes(admin, owner):
    cup = TournamentDriver(owner, ghost_names="AB", format="knockout")
    admin.submit(f"{cup.path}/start")

    admin.submit(f"/matches/{cup.list_matches()[0]['id']}/walkover", absence="home")
    admin.submit(f"{cup.path}/finish")

    assert "Champion Team B" in admin.read_page(cup.path)

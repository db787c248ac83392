from functools import partial

import pytest

from dev import factories
from kickslot.accounts.models import Role
from kickslot.core.pagination import encode_cursor
from kickslot.moderation.ghost_teams import enter_ghost_team
from kickslot.teams.models import Team, TeamColor
from tests.support.client import list_notification_titles, read_json
from tests.support.database import record_statements
from tests.support.tournaments import TournamentDriver


def list_names(client, **query):
    return [item["name"] for item in read_json(client.get("/tournaments", **query))["items"]]


def test_player_cannot_create_a_tournament(player):
    assert player.post("/tournaments", {"name": "My Cup"}).status_code == 403


def test_more_than_32_teams_are_rejected(owner):
    assert owner.post("/tournaments", {"name": "Cup", "maxTeamCount": 33}).status_code == 422


def test_repeated_creation_adds_no_copy(owner, draft):
    response = owner.post("/tournaments", {"name": " city  LEAGUE "})

    assert response.json()["validationErrors"][0]["field"] == "name"


def test_list_covers_the_city_only(runtime, create_client, draft):
    with runtime.begin_transaction() as transaction:
        south = factories.add_region(transaction, name="Madrid South")
        lisbon = factories.add_region(transaction, name="Lisbon", city="Lisbon")

    assert list_names(create_client(south)) == ["City League"]
    assert list_names(create_client(lisbon)) == []


def test_pages_list_running_tournaments_before_drafts(owner, player, league):
    TournamentDriver(owner, name="Spring Cup")

    first_page = read_json(player.get("/tournaments", limit=1))

    assert first_page["items"][0]["name"] == "City League"
    assert list_names(player, cursor=first_page["nextCursor"]) == ["Spring Cup"]


def test_own_filter_lists_the_tournaments_of_own_teams(owner, player, league):
    TournamentDriver(owner, name="Spring Cup")

    assert list_names(player, filter="mine") == ["City League"]


@pytest.mark.parametrize("path", ["/tournaments", "{path}", "{path}/fixtures"])
def test_statement_count_does_not_grow(runtime, owner, player, path):
    counts = []
    for names in ("AB", "ABCDEF"):
        tournament = TournamentDriver(owner, ghost_names=names, name=names).start()
        with record_statements(runtime) as statements:
            read_json(player.get(path.format(path=tournament.path)))
        counts.append(len(statements))

    assert counts[0] == counts[1]


def test_repeated_request_notifies_the_organiser_once(owner, player, team, draft):
    for _ in range(2):
        read_json(player.put(f"{draft.path}/entries/{team.id}"))

    assert list_notification_titles(owner) == ["Entry request"]


def test_only_the_captain_asks_to_enter(other_player, team, draft):
    assert other_player.put(f"{draft.path}/entries/{team.id}").status_code == 403


def test_request_is_hidden_from_other_players(player, other_player, team, draft):
    read_json(player.put(f"{draft.path}/entries/{team.id}"))

    assert draft.get_detail(other_player)["entries"] == []


def test_team_that_did_not_ask_cannot_be_admitted(team, draft):
    assert draft.post(f"/entries/{team.id}/admit").status_code == 404


def test_full_tournament_admits_no_team(player, team, draft):
    read_json(player.put(f"{draft.path}/entries/{team.id}"))
    for name in ("Team A", "Team B"):
        read_json(draft.post("/ghost-teams", {"name": name}))

    assert draft.post(f"/entries/{team.id}/admit").json()["code"] == "tournament_full"


def test_captain_cannot_remove_another_team(owner, player, team, other_player):
    draft = TournamentDriver(owner, (player, team))

    assert other_player.delete(f"{draft.path}/entries/{team.id}").status_code == 403


def test_ghost_contact_is_in_no_response(owner, draft):
    read_json(draft.post("/ghost-teams", {"name": "Veterans", "contact": "Paco 600123"}))

    assert "600123" not in owner.get(draft.path).text


def remove_team(runtime, draft, team_id):
    """Return the team as it is stored afterwards."""
    read_json(draft.organiser.delete(f"{draft.path}/entries/{team_id}"))
    with runtime.begin_read() as transaction:
        return transaction.session.get(Team, team_id)


def test_removal_disbands_a_team_that_was_added_by_name(runtime, draft):
    read_json(draft.post("/ghost-teams", {"name": "Veterans", "contact": "Paco"}))

    team = remove_team(runtime, draft, draft.get_team_id("Veterans"))

    assert (team.disbanded_at is not None, team.contact) == (True, None)


def test_removal_keeps_an_admins_ghost_team(runtime, region, create_client, draft):
    admin = create_client(role=Role.ADMIN).user
    with runtime.begin_transaction() as transaction:
        ghost_team = Team(
            created_at=transaction.now,
            name="Veterans",
            color=next(iter(TeamColor)),
            region_id=region.id,
            is_ghost=True,
            contact="Paco",
        )
        transaction.session.add(ghost_team)
        transaction.session.flush()
        enter_ghost_team(transaction, admin, ghost_team.id, draft.id)

    team = remove_team(runtime, draft, ghost_team.id)

    assert (team.disbanded_at, team.contact) == (None, "Paco")


def test_changing_a_seed_shifts_the_others(owner):
    draft = TournamentDriver(owner, ghost_names="ABC")

    owner.put(f"{draft.path}/entries/{draft.get_team_id('Team C')}/seed", {"seed": 1})

    entries = draft.get_detail()["entries"]
    assert [(entry["seed"], entry["team"]["name"][-1]) for entry in entries] == [
        (1, "C"),
        (2, "A"),
        (3, "B"),
    ]


def test_start_needs_two_teams(draft):
    assert draft.post("/fixtures").json()["code"] == "too_few_teams"


def test_repeated_start_generates_and_notifies_once(player, league):
    league.start()

    assert len(league.list_matches()) == 6
    assert list_notification_titles(player).count("The fixtures are out") == 1


def test_start_declines_pending_requests(owner, player, team):
    draft = TournamentDriver(owner, ghost_names="AB")
    read_json(player.put(f"{draft.path}/entries/{team.id}"))

    draft.start()

    assert list_notification_titles(player) == ["Entry declined"]


def test_rules_are_fixed_after_the_start(owner, league):
    response = owner.put(league.path, {"name": "City League", "tieBreak": "head_to_head"})

    assert response.json()["validationErrors"][0]["field"] == "tieBreak"


def test_deleted_draft_is_not_found(owner, player, draft):
    read_json(owner.delete(draft.path))

    assert player.get(draft.path).status_code == 404


def test_draft_deletion_disbands_the_teams_that_were_added_by_name(runtime, owner, draft):
    read_json(draft.post("/ghost-teams", {"name": "Veterans", "contact": "Paco"}))
    team_id = draft.get_team_id("Veterans")

    read_json(owner.delete(draft.path))

    with runtime.begin_read() as transaction:
        team = transaction.session.get_one(Team, team_id)
    assert (team.disbanded_at is not None, team.contact) == (True, None)


def test_another_owner_cannot_organise(create_client, league):
    other_owner = create_client(role=Role.OWNER)
    fixture_path = f"/fixtures/{league.list_matches()[0]['id']}"
    requests = [
        partial(other_owner.put, league.path, {"name": "Mine"}),
        partial(other_owner.post, f"{league.path}/finish"),
        partial(other_owner.put, f"{fixture_path}/walkover", {"absence": "home"}),
        partial(other_owner.delete, f"{fixture_path}/schedule"),
    ]

    assert {request().status_code for request in requests} == {403}


def test_admin_can_organise(create_client, draft):
    admin = create_client(role=Role.ADMIN)

    assert admin.post(f"{draft.path}/ghost-teams", {"name": "Veterans"}).status_code == 204


def test_campaign_can_target_a_tournament(owner, draft):
    [target] = read_json(owner.get("/owner/campaign-options"))["targets"]

    assert (target["kind"], target["link"]) == ("tournament", draft.path)


def test_cursor_with_an_oversized_integer_is_rejected(player, league):
    response = player.get(f"{league.path}/fixtures", cursor=encode_cursor([10**30, 0]))

    assert response.status_code == 422

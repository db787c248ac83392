from pydantic import Field

from kickslot.accounts.schemas import UserSummary
from kickslot.core.pagination import PageQuery
from kickslot.core.schemas import ResponseModel
from kickslot.teams.schemas import TeamSummary


class NameSearchQuery(PageQuery):
    search: str = Field(default="", max_length=40)


class PlayerListItem(UserSummary):
    teams: list[TeamSummary]


class InvitableTeam(ResponseModel):
    team: TeamSummary
    is_invited: bool


class PlayerResponse(PlayerListItem):
    region_name: str
    # The viewer's captained teams that this player is not in.
    invitable_teams: list[InvitableTeam]

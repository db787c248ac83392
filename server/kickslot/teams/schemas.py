from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from kickslot.accounts.schemas import Username, UserSummary
from kickslot.core.schemas import RequestModel, ResponseModel
from kickslot.media.schemas import ImageResponse
from kickslot.teams.models import PendingKind, TeamColor


def collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


# The name of a team or a tournament.
Name = Annotated[str, Field(min_length=2, max_length=40), BeforeValidator(collapse_whitespace)]


class TeamRequest(RequestModel):
    name: Name
    color: TeamColor = TeamColor.BLUE
    crest_id: UUID | None = None


class TeamInvitationRequest(RequestModel):
    username: Username


class CaptainTransferRequest(RequestModel):
    user_id: UUID


class TeamSummary(ResponseModel):
    id: UUID
    name: str
    color: TeamColor
    crest: ImageResponse | None
    captain_id: UUID | None
    member_count: int
    is_ghost: bool


class TeamRelation(StrEnum):
    CAPTAIN = "captain"
    MEMBER = "member"
    INVITED = "invited"
    REQUESTED = "requested"
    NONE = "none"


class PendingMembershipResponse(ResponseModel):
    user: UserSummary
    kind: PendingKind


class InviteLink(ResponseModel):
    code: str
    url: str


class TeamResponse(TeamSummary):
    region_name: str
    created_at: datetime
    max_member_count: int
    is_disbanded: bool
    is_hidden: bool
    members: list[UserSummary]
    relation: TeamRelation
    can_request_to_join: bool
    # These two are empty for everyone but the captain.
    pending_memberships: list[PendingMembershipResponse]
    invite_link: InviteLink | None


class TeamInboxItem(PendingMembershipResponse):
    team: TeamSummary


class TeamInboxResponse(ResponseModel):
    """The invitations and requests that await the user's answer."""

    items: list[TeamInboxItem]

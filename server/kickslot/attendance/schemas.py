from kickslot.accounts.schemas import UserSummary
from kickslot.core.schemas import RequestModel, ResponseModel
from kickslot.matches.models import AttendanceReply
from kickslot.matches.schemas import MatchSummary


class AttendanceRequest(RequestModel):
    reply: AttendanceReply


class AttendanceCounts(ResponseModel):
    """One side's replies."""

    in_count: int
    out_count: int
    unanswered_count: int
    # The size of the side's line-up, or the field's format if that is larger.
    player_count: int
    # How many more players must be in to reach the field's format.
    missing_count: int


class AttendanceResponse(ResponseModel):
    # Null for a user who is not in the line-up.
    counts: AttendanceCounts | None
    reply: AttendanceReply | None
    can_reply: bool
    can_invite: bool
    invite_url: str | None


class MatchInvitationResponse(ResponseModel):
    match: MatchSummary
    booker: UserSummary
    counts: AttendanceCounts
    is_in_line_up: bool

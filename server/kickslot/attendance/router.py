from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from kickslot.accounts.authentication import CurrentUser
from kickslot.accounts.service import build_user_summary, get_display_name
from kickslot.app_links.pages import render_app_link_page
from kickslot.attendance import invite_links, service
from kickslot.attendance.schemas import (
    AttendanceRequest,
    AttendanceResponse,
    MatchInvitationResponse,
)
from kickslot.attendance.sides import find_player, is_upcoming, require_player_role
from kickslot.core.runtime import AppRuntime
from kickslot.core.templates import render_template
from kickslot.matches.events import describe_match
from kickslot.matches.line_ups import list_line_up
from kickslot.matches.models import MatchSide
from kickslot.matches.schemas import MatchSummary
from kickslot.matches.service import (
    build_match_summary,
    get_visible_match,
    lock_visible_match,
)

router = APIRouter(tags=["matches"])


@router.get("/matches/{match_id}/attendance", tags=["bookings", "teams"])
def get_attendance(match_id: UUID, user: CurrentUser, runtime: AppRuntime) -> AttendanceResponse:
    with runtime.begin_read() as transaction:
        match = get_visible_match(transaction, user.id, match_id)
        return service.build_attendance_response(transaction, match, user.id)


@router.put("/matches/{match_id}/attendance")
def reply_to_match(
    match_id: UUID, request: AttendanceRequest, user: CurrentUser, runtime: AppRuntime
) -> AttendanceResponse:
    with runtime.begin_transaction() as transaction:
        match = lock_visible_match(transaction, user.id, match_id)
        service.store_reply(transaction, match, user.id, request.reply)
        return service.build_attendance_response(transaction, match, user.id)


@router.post("/matches/{match_id}/invite-link", status_code=204)
def create_match_invite_link(match_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    """An existing link is kept."""
    with runtime.begin_transaction() as transaction:
        match = invite_links.lock_invitable_match(transaction, user.id, match_id)
        invite_links.ensure_invite_link(transaction, match)


@router.delete("/matches/{match_id}/invite-link", status_code=204)
def revoke_match_invite_link(match_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        match = invite_links.lock_invitable_match(transaction, user.id, match_id)
        invite_links.revoke_invite_link(transaction, match)


@router.delete("/matches/{match_id}/invitees/{user_id}", status_code=204)
def remove_match_invitee(
    match_id: UUID, user_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        match = invite_links.lock_invitable_match(transaction, user.id, match_id)
        invite_links.remove_invitee(transaction, match, user_id)


@router.get("/match-invitations/{code}")
def get_match_invitation(
    code: str, user: CurrentUser, runtime: AppRuntime
) -> MatchInvitationResponse:
    with runtime.begin_read() as transaction:
        match = invite_links.get_invited_match(transaction, user.id, code)
        line_up = list_line_up(transaction, match.id)
        return MatchInvitationResponse(
            match=build_match_summary(match, transaction.now),
            booker=build_user_summary(invite_links.get_booker(transaction, match)),
            counts=service.count_replies(match, line_up, MatchSide.HOME),
            is_in_line_up=find_player(line_up, user.id) is not None,
        )


@router.post("/match-invitations/{code}/join")
def join_match_by_code(code: str, user: CurrentUser, runtime: AppRuntime) -> MatchSummary:
    require_player_role(user)
    with runtime.begin_transaction() as transaction:
        match = invite_links.join_with_code(transaction, user.id, code)
        return build_match_summary(match, transaction.now)


@router.get("/play/{code}", include_in_schema=False)
def get_match_invite_page(code: str, runtime: AppRuntime) -> HTMLResponse:
    """The page that an invite link opens for someone without the app."""
    with runtime.begin_read() as transaction:
        match = invite_links.find_match_by_code(transaction, code)
        if match is None or not is_upcoming(match, transaction.now):
            return HTMLResponse(render_template("teams/templates/invalid_invite.html"), 404)
        normalized_code = code.strip().upper()
        return render_app_link_page(
            runtime.settings,
            "attendance/templates/invite.html",
            f"/play/{normalized_code}",
            booker_name=get_display_name(invite_links.get_booker(transaction, match)),
            match_description=describe_match(match),
            code=normalized_code,
        )

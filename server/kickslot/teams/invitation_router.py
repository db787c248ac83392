from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from limits import RateLimitItemPerHour

from kickslot.accounts.authentication import CurrentUser
from kickslot.app_links.pages import render_app_link_page
from kickslot.core.rate_limits import enforce_rate_limit
from kickslot.core.runtime import AppRuntime, Runtime
from kickslot.core.templates import render_template
from kickslot.teams import invitations, invite_links, responses
from kickslot.teams.schemas import (
    TeamInboxResponse,
    TeamInvitationRequest,
    TeamResponse,
    TeamSummary,
)
from kickslot.teams.service import build_team_summary, lock_captained_team, lock_team

PROPOSAL_LIMIT = RateLimitItemPerHour(60)

router = APIRouter(tags=["teams"])


def enforce_proposal_limit(runtime: Runtime, user_id: UUID) -> None:
    message = f"You can send {PROPOSAL_LIMIT.amount} invitations and requests an hour. Try later."
    enforce_rate_limit(runtime, PROPOSAL_LIMIT, f"team-proposal:{user_id}", message)


@router.get("/team-inbox")
def get_team_inbox(user: CurrentUser, runtime: AppRuntime) -> TeamInboxResponse:
    with runtime.begin_read() as transaction:
        return TeamInboxResponse(items=responses.list_inbox_items(transaction, user.id))


@router.post("/teams/{team_id}/invitations", status_code=204)
def invite_to_team(
    team_id: UUID, request: TeamInvitationRequest, user: CurrentUser, runtime: AppRuntime
) -> None:
    enforce_proposal_limit(runtime, user.id)
    with runtime.begin_transaction() as transaction:
        team = lock_captained_team(transaction, user.id, team_id)
        invitations.invite_player(transaction, team, request.username)


@router.post("/teams/{team_id}/requests", status_code=204)
def request_to_join_team(team_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    enforce_proposal_limit(runtime, user.id)
    with runtime.begin_transaction() as transaction:
        invitations.request_membership(transaction, lock_team(transaction, team_id), user.id)


@router.post("/teams/{team_id}/pending/{user_id}/accept", status_code=204)
def accept_pending_membership(
    team_id: UUID, user_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        invitations.accept_pending(transaction, lock_team(transaction, team_id), user.id, user_id)


@router.delete("/teams/{team_id}/pending/{user_id}", status_code=204)
def discard_pending_membership(
    team_id: UUID, user_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> None:
    """Decline or withdraw an invitation or a request."""
    with runtime.begin_transaction() as transaction:
        invitations.discard_pending(transaction, lock_team(transaction, team_id), user.id, user_id)


@router.post("/teams/{team_id}/invite-link", status_code=204)
def create_team_invite_link(team_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    """An existing link is kept."""
    with runtime.begin_transaction() as transaction:
        invite_links.ensure_invite_code(lock_captained_team(transaction, user.id, team_id))


@router.delete("/teams/{team_id}/invite-link", status_code=204)
def revoke_team_invite_link(team_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        lock_captained_team(transaction, user.id, team_id).invite_code = None


@router.get("/team-codes/{code}")
def get_team_by_code(code: str, user: CurrentUser, runtime: AppRuntime) -> TeamResponse:
    with runtime.begin_read() as transaction:
        team = invite_links.get_team_by_code(transaction, code)
        return responses.build_team_response(transaction, team, user)


@router.post("/team-codes/{code}/join")
def join_team_by_code(code: str, user: CurrentUser, runtime: AppRuntime) -> TeamSummary:
    with runtime.begin_transaction() as transaction:
        return build_team_summary(invite_links.join_with_code(transaction, user.id, code))


@router.get("/join/{code}", include_in_schema=False)
def get_team_invite_page(code: str, runtime: AppRuntime) -> HTMLResponse:
    """The page that an invite link opens for someone without the app."""
    with runtime.begin_read() as transaction:
        team = invite_links.find_team_by_code(transaction, code)
    if team is None:
        return HTMLResponse(render_template("teams/templates/invalid_invite.html"), 404)
    return render_app_link_page(
        runtime.settings,
        "teams/templates/invite.html",
        f"/join/{team.invite_code}",
        team_name=team.name,
        code=team.invite_code,
    )

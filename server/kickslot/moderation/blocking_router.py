from enum import Enum
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kickslot.accounts.authentication import CurrentUser
from kickslot.accounts.models import User
from kickslot.accounts.schemas import UserSummary
from kickslot.accounts.service import build_user_summary
from kickslot.core.pagination import Page, PageQuery, collate_name, fetch_page
from kickslot.core.runtime import AppRuntime
from kickslot.moderation.blocking import add_block, remove_block, select_blocked_users
from kickslot.safety.schemas import PlayerBlockResponse

# What the app refetches after a block changes.
AFFECTED_TAGS: list[str | Enum] = ["teams", "chats", "chatMessages", "challenges", "notifications"]

router = APIRouter(prefix="/me/blocked-players", tags=["blockedPlayers"])


@router.get("")
def list_blocked_players(
    query: Annotated[PageQuery, Query()], user: CurrentUser, runtime: AppRuntime
) -> Page[UserSummary]:
    with runtime.begin_read() as transaction:
        players, next_cursor = fetch_page(
            transaction.session,
            select_blocked_users(user.id),
            query,
            [collate_name(User.nickname), User.id],
        )
    return Page(items=[build_user_summary(player) for player in players], next_cursor=next_cursor)


@router.get("/{user_id}")
def get_player_block(user_id: UUID, user: CurrentUser, runtime: AppRuntime) -> PlayerBlockResponse:
    with runtime.begin_read() as transaction:
        statement = select_blocked_users(user.id).where(User.id == user_id)
        return PlayerBlockResponse(is_blocked=transaction.session.scalar(statement) is not None)


@router.put("/{user_id}", status_code=204, tags=AFFECTED_TAGS)
def block_player(user_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        add_block(transaction, user.id, user_id)


@router.delete("/{user_id}", status_code=204, tags=AFFECTED_TAGS)
def unblock_player(user_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        remove_block(transaction, user.id, user_id)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from kickslot.accounts.authentication import CurrentUser
from kickslot.core.pagination import Page, PageQuery, fetch_page
from kickslot.core.runtime import AppRuntime
from kickslot.notifications.models import Notification, NotificationKind, PushDevice
from kickslot.notifications.preferences import list_muted_kinds, set_push_enabled
from kickslot.notifications.schemas import (
    NotificationPreferenceRequest,
    NotificationPreferences,
    NotificationResponse,
    PushDeviceRequest,
    UnreadCountResponse,
)
from kickslot.notifications.service import mark_read

router = APIRouter()


@router.get("/notifications", tags=["notifications"])
def list_notifications(
    query: Annotated[PageQuery, Query()], user: CurrentUser, runtime: AppRuntime
) -> Page[NotificationResponse]:
    with runtime.begin_read() as transaction:
        notifications, next_cursor = fetch_page(
            transaction.session,
            select(Notification).where(Notification.user_id == user.id),
            query,
            [Notification.created_at, Notification.id],
            is_descending=True,
        )
    items = [NotificationResponse.model_validate(notification) for notification in notifications]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/notifications/unread-count", tags=["notifications"])
def get_unread_count(user: CurrentUser, runtime: AppRuntime) -> UnreadCountResponse:
    with runtime.begin_read() as transaction:
        statement = select(func.count()).where(
            Notification.user_id == user.id, Notification.read_at.is_(None)
        )
        return UnreadCountResponse(unread_count=transaction.session.scalars(statement).one())


@router.post("/notifications/read", status_code=204, tags=["notifications"])
def mark_all_notifications_read(user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        mark_read(transaction, user.id)


@router.post("/notifications/{notification_id}/read", status_code=204, tags=["notifications"])
def mark_notification_read(notification_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        mark_read(transaction, user.id, Notification.id == notification_id)


@router.get("/me/notification-preferences", tags=["notificationPreferences"])
def get_notification_preferences(user: CurrentUser, runtime: AppRuntime) -> NotificationPreferences:
    with runtime.begin_read() as transaction:
        return NotificationPreferences(muted_kinds=list_muted_kinds(transaction, user.id))


@router.put("/me/notification-preferences/{kind}", status_code=204)
def set_notification_preference(
    kind: NotificationKind,
    request: NotificationPreferenceRequest,
    user: CurrentUser,
    runtime: AppRuntime,
) -> None:
    with runtime.begin_transaction() as transaction:
        set_push_enabled(transaction, user.id, kind, is_enabled=request.is_enabled)


@router.put("/me/push-device", status_code=204)
def register_push_device(
    request: PushDeviceRequest, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            insert(PushDevice)
            .values(created_at=transaction.now, session_id=user.session_id, token=request.token)
            .on_conflict_do_update(index_elements=["token"], set_={"session_id": user.session_id})
        )

from typing import Any

from fastapi import APIRouter

from dev.adapters import StandIns

router = APIRouter()


@router.get("/dev/emails")
def list_emails(stand_ins: StandIns, recipient: str | None = None) -> list[dict[str, Any]]:
    return stand_ins.inbox.list_messages("email", recipient)


@router.get("/dev/pushes")
def list_pushes(stand_ins: StandIns, recipient: str | None = None) -> list[dict[str, Any]]:
    """`recipient` is a device token."""
    return stand_ins.inbox.list_messages("push", recipient)

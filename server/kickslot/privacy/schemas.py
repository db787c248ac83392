from enum import StrEnum

from kickslot.accounts.schemas import EmailCodeDigits
from kickslot.core.schemas import RequestModel, ResponseModel


class DeletionBlockerKind(StrEnum):
    BOOKING = "booking"
    VENUE_BOOKING = "venue_booking"
    TOURNAMENT = "tournament"


class DeletionBlocker(ResponseModel):
    """Something to settle before deletion. `link` is the path of the screen that settles it."""

    kind: DeletionBlockerKind
    title: str
    instruction: str
    link: str


class DeletionPreview(ResponseModel):
    erased_items: list[str]
    kept_items: list[str]
    # The earliest few of each kind. `blocker_count` counts them all.
    blockers: list[DeletionBlocker]
    blocker_count: int


class AccountDeletionRequest(RequestModel):
    code: EmailCodeDigits

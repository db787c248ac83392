from uuid import UUID

from fastapi import APIRouter

from kickslot.accounts.authentication import CurrentUser
from kickslot.core.runtime import AppRuntime
from kickslot.slot_alerts.schemas import SlotAlertRequest, SlotAlertResponse
from kickslot.slot_alerts.service import build_alert_response, delete_own_alert, get_or_create_alert

router = APIRouter(prefix="/slot-alerts", tags=["slot_alerts"])


@router.post("")
def create_slot_alert(
    request: SlotAlertRequest, user: CurrentUser, runtime: AppRuntime
) -> SlotAlertResponse:
    """A repeated request returns the same alert."""
    with runtime.begin_transaction() as transaction:
        return build_alert_response(get_or_create_alert(transaction, user.id, request))


@router.delete("/{alert_id}", status_code=204)
def delete_slot_alert(alert_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    """Also succeeds for an alert that was already sent or deleted."""
    with runtime.begin_transaction() as transaction:
        delete_own_alert(transaction, user.id, alert_id)

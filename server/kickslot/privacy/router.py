from uuid import UUID

from fastapi import APIRouter
from limits import RateLimitItemPerHour

from kickslot.accounts.authentication import ClientAddress, SignedInUser
from kickslot.accounts.email_codes import send_email_code
from kickslot.accounts.models import EmailCodePurpose, User
from kickslot.core.rate_limits import enforce_rate_limit
from kickslot.core.runtime import AppRuntime, Runtime
from kickslot.core.schemas import FileResponse
from kickslot.privacy.deletion import delete_account_with_code
from kickslot.privacy.export import export_user_data
from kickslot.privacy.preview import build_deletion_preview, require_no_blockers
from kickslot.privacy.schemas import AccountDeletionRequest, DeletionPreview

EXPORT_LIMIT = RateLimitItemPerHour(5)

router = APIRouter(prefix="/me")


def get_deletable_email(runtime: Runtime, user_id: UUID) -> str:
    """Checks for blockers early, so that they do not cost the user a code."""
    with runtime.begin_read() as transaction:
        user = transaction.session.get_one(User, user_id)
        require_no_blockers(transaction, user)
        return user.email


@router.post("/exports")
def export_account_data(caller: SignedInUser, runtime: AppRuntime) -> FileResponse:
    message = f"You can export your data {EXPORT_LIMIT.amount} times an hour. Try again later."
    enforce_rate_limit(runtime, EXPORT_LIMIT, f"exports:{caller.id}", message)
    with runtime.begin_read() as transaction:
        return export_user_data(transaction, caller.id)


@router.get("/deletion", tags=["bookings", "tournaments"])
def get_deletion_preview(caller: SignedInUser, runtime: AppRuntime) -> DeletionPreview:
    with runtime.begin_read() as transaction:
        return build_deletion_preview(transaction, transaction.session.get_one(User, caller.id))


@router.post("/deletion/code", status_code=204)
def request_deletion_code(
    caller: SignedInUser, client_address: ClientAddress, runtime: AppRuntime
) -> None:
    email = get_deletable_email(runtime, caller.id)
    send_email_code(runtime, email, EmailCodePurpose.ACCOUNT_DELETION, client_address)


@router.post("/deletion", status_code=204)
def delete_account(
    request: AccountDeletionRequest, caller: SignedInUser, runtime: AppRuntime
) -> None:
    delete_account_with_code(runtime, get_deletable_email(runtime, caller.id), request.code)

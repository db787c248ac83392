from fastapi import APIRouter
from sqlalchemy import select

from kickslot.accounts.authentication import CurrentOwner
from kickslot.core.runtime import AppRuntime
from kickslot.owner_venues.responses import build_complex_responses
from kickslot.owner_venues.schemas import OwnerComplexListResponse
from kickslot.venues.models import Complex

router = APIRouter(prefix="/owner")


@router.get("/complexes", tags=["complexes"])
def list_owner_complexes(owner: CurrentOwner, runtime: AppRuntime) -> OwnerComplexListResponse:
    statement = select(Complex).where(Complex.owner_id == owner.id)
    with runtime.begin_read() as transaction:
        complexes = transaction.session.scalars(
            statement.order_by(Complex.created_at, Complex.name)
        )
        return OwnerComplexListResponse(items=build_complex_responses(transaction, complexes.all()))

from uuid import UUID

from fastapi import APIRouter

from kickslot.accounts.authentication import CurrentOwner, CurrentUser
from kickslot.bookings import owner_changes
from kickslot.bookings.events import publish_booking_change
from kickslot.core.errors import require_found
from kickslot.core.runtime import AppRuntime
from kickslot.front_desk import access, details, invitations, reservations, series, venue_payments
from kickslot.front_desk.models import InvitationStatus
from kickslot.front_desk.schemas import (
    CustomerRequest,
    OwnerBookingResponse,
    ReservationInvitation,
    ReservationPreview,
    ReservationReply,
    ReservationRequest,
    ReservationResponse,
    ReservationSlot,
    VenuePaymentRequest,
)
from kickslot.tournaments.clashes import guard_booking_move
from kickslot.venues.service import get_owned_complex

router = APIRouter()


@router.post("/owner/complexes/{complex_id}/reservations/preview")
def preview_reservation(
    complex_id: UUID, request: ReservationRequest, owner: CurrentOwner, runtime: AppRuntime
) -> ReservationPreview:
    with runtime.begin_read() as transaction:
        complex_ = get_owned_complex(transaction, owner.id, complex_id)
        return reservations.build_preview(transaction, complex_, request)


@router.post("/owner/complexes/{complex_id}/reservations", status_code=201, tags=["bookings"])
def create_reservation(
    complex_id: UUID, request: ReservationRequest, owner: CurrentOwner, runtime: AppRuntime
) -> ReservationResponse:
    with runtime.begin_transaction() as transaction:
        complex_ = get_owned_complex(transaction, owner.id, complex_id)
        reservation = reservations.enter_reservation(transaction, complex_, request)
        booking_ids = [booking.id for booking in reservation.bookings]
        return ReservationResponse(id=reservation.id, booking_ids=booking_ids)


@router.get("/owner/bookings/{booking_id}", tags=["bookings"])
def get_owner_booking(
    booking_id: UUID, owner: CurrentOwner, runtime: AppRuntime
) -> OwnerBookingResponse:
    with runtime.begin_read() as transaction:
        booking = access.get_owned_booking(transaction, owner.id, booking_id)
        return details.build_owner_booking(transaction, booking)


@router.put("/owner/bookings/{booking_id}/customer", status_code=204, tags=["bookings"])
def update_booking_customer(
    booking_id: UUID, request: CustomerRequest, owner: CurrentOwner, runtime: AppRuntime
) -> None:
    """Applies to every booking of the same reservation."""
    with runtime.begin_transaction() as transaction:
        booking = access.lock_owned_booking(transaction, owner.id, booking_id)
        reservation = require_found(access.find_reservation(transaction, booking_id), "customer")
        reservations.set_customer(transaction, reservation, request)
        publish_booking_change(transaction, booking)


@router.post("/owner/bookings/{booking_id}/cancel", status_code=204, tags=["bookings"])
def cancel_owner_booking(booking_id: UUID, owner: CurrentOwner, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        booking = access.lock_owned_booking(transaction, owner.id, booking_id)
        owner_changes.cancel_as_owner(transaction, booking)


@router.post("/owner/bookings/{booking_id}/end-series", status_code=204, tags=["bookings"])
def end_booking_series(booking_id: UUID, owner: CurrentOwner, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        series.end_series(transaction, access.lock_owned_booking(transaction, owner.id, booking_id))


@router.post("/owner/bookings/{booking_id}/move", status_code=204, tags=["bookings"])
def move_owner_booking(
    booking_id: UUID, request: ReservationSlot, owner: CurrentOwner, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction, guard_booking_move(transaction, booking_id):
        booking = access.lock_owned_booking(transaction, owner.id, booking_id)
        fields = access.get_complex_fields(
            transaction, booking.field.complex_id, {request.field_id}
        )
        owner_changes.move_booking(transaction, booking, fields[request.field_id], request.start)


@router.post("/owner/bookings/{booking_id}/payments", status_code=204, tags=["bookings"])
def record_venue_payment(
    booking_id: UUID, request: VenuePaymentRequest, owner: CurrentOwner, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        booking = access.lock_owned_booking(transaction, owner.id, booking_id)
        venue_payments.add_venue_payment(transaction, booking, request)


@router.delete(
    "/owner/bookings/{booking_id}/payments/{payment_id}", status_code=204, tags=["bookings"]
)
def undo_venue_payment(
    booking_id: UUID, payment_id: UUID, owner: CurrentOwner, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        booking = access.lock_owned_booking(transaction, owner.id, booking_id)
        venue_payments.remove_venue_payment(transaction, booking, payment_id)


@router.get("/reservations/{reservation_id}", tags=["bookings"])
def get_reservation_invitation(
    reservation_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> ReservationInvitation:
    with runtime.begin_read() as transaction:
        reservation = invitations.get_invited_reservation(transaction, user.id, reservation_id)
        return invitations.build_invitation(transaction, reservation)


@router.post("/reservations/{reservation_id}/reply", status_code=204, tags=["bookings"])
def reply_to_reservation(
    reservation_id: UUID, request: ReservationReply, user: CurrentUser, runtime: AppRuntime
) -> None:
    status = InvitationStatus.ACCEPTED if request.accepts else InvitationStatus.DECLINED
    with runtime.begin_transaction() as transaction:
        invitations.answer_invitation(transaction, user.id, reservation_id, status)

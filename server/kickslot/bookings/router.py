from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import or_

from kickslot.accounts.authentication import CurrentUser
from kickslot.bookings import cancellation, holds, service
from kickslot.bookings.locking import lock_booking
from kickslot.bookings.models import Booking, ReleaseReason
from kickslot.bookings.schemas import (
    BookingGroup,
    BookingListQuery,
    BookingResponse,
    CancellationQuote,
    CancellationRequest,
)
from kickslot.core.pagination import Page, fetch_page
from kickslot.core.runtime import AppRuntime

router = APIRouter(prefix="/bookings")


@router.get("", tags=["bookings"])
def list_bookings(
    query: Annotated[BookingListQuery, Query()], user: CurrentUser, runtime: AppRuntime
) -> Page[BookingResponse]:
    with runtime.begin_read() as transaction:
        now = transaction.now
        bookings, next_cursor = fetch_page(
            transaction.session,
            service.select_bookings().where(
                or_(Booking.booker_id == user.id, Booking.co_booker_id == user.id),
                service.build_group_condition(query.group, now),
            ),
            query,
            [Booking.start, Booking.id],
            is_descending=query.group != BookingGroup.UPCOMING,
        )
        items = [service.build_booking_response(booking, user.id, now) for booking in bookings]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/{booking_id}", tags=["bookings"])
def get_booking(booking_id: UUID, user: CurrentUser, runtime: AppRuntime) -> BookingResponse:
    with runtime.begin_read() as transaction:
        booking = service.get_visible_booking(transaction, user.id, booking_id)
        return service.build_booking_response(booking, user.id, transaction.now)


@router.post("/{booking_id}/release", status_code=204, tags=["bookings"])
def release_hold(booking_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    """Leave checkout. A confirmed booking is not affected."""
    with runtime.begin_transaction() as transaction:
        booking = service.lock_own_booking(transaction, user.id, booking_id)
        holds.release_checkout_hold(transaction, booking, ReleaseReason.CHECKOUT_LEFT)


@router.get("/{booking_id}/cancellation")
def get_cancellation_quote(
    booking_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> CancellationQuote:
    with runtime.begin_read() as transaction:
        booking = service.get_visible_booking(transaction, user.id, booking_id)
        principal_id = service.get_principal_id(booking, user.id)
        refund_amounts = cancellation.plan_refunds(booking, principal_id, transaction.now)
        return cancellation.quote_cancellation(booking, principal_id, refund_amounts)


@router.post("/{booking_id}/cancel", tags=["bookings"])
def cancel_booking(
    booking_id: UUID,
    user: CurrentUser,
    runtime: AppRuntime,
    request: CancellationRequest | None = None,
) -> BookingResponse:
    with runtime.begin_transaction() as transaction:
        service.get_visible_booking(transaction, user.id, booking_id)
        booking = lock_booking(transaction, booking_id)
        expected_refund_amount = request.expected_refund_amount if request else None
        principal_id = service.get_principal_id(booking, user.id)
        cancellation.cancel_as_player(transaction, booking, principal_id, expected_refund_amount)
        return service.build_booking_response(booking, user.id, transaction.now)

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select

from kickslot.bookings.models import Booking, BookingStatus
from kickslot.core.errors import ConflictError, InvalidFieldError, InvalidRequestError
from kickslot.core.geography import build_distance_km
from kickslot.core.runtime import Transaction
from kickslot.core.schemas import Coordinates
from kickslot.owner_venues.fields import list_fields
from kickslot.owner_venues.locking import lock_owner
from kickslot.owner_venues.schemas import ComplexRequest
from kickslot.regions.models import Region
from kickslot.regions.service import get_chosen_region
from kickslot.venues.models import Complex, Field
from kickslot.venues.slots import OpeningPeriod

MAX_COMPLEX_COUNT = 20
MAX_KM_OUTSIDE_REGION = 50


def list_complexes(transaction: Transaction, owner_id: UUID) -> Sequence[Complex]:
    statement = select(Complex).where(Complex.owner_id == owner_id)
    return transaction.session.scalars(statement.order_by(Complex.created_at, Complex.name)).all()


def require_unique_name(transaction: Transaction, complex_: Complex, name: str) -> None:
    """This also keeps a repeated request from creating a second complex."""
    for other_complex in list_complexes(transaction, complex_.owner_id):
        if other_complex is not complex_ and other_complex.name.casefold() == name.casefold():
            raise InvalidFieldError("name", "You already have a complex with this name.")


def require_near_region(transaction: Transaction, region: Region, location: Coordinates) -> None:
    distance = build_distance_km(Region.lat, Region.lng, location.lat, location.lng)
    distance_km = transaction.session.scalars(select(distance).where(Region.id == region.id)).one()
    if distance_km > region.radius_km + MAX_KM_OUTSIDE_REGION:
        raise InvalidFieldError(
            "location",
            f"This spot is {distance_km:,.0f} km from {region.name}. "
            "Move the pin or choose another region.",
        )


def has_upcoming_bookings(transaction: Transaction, complex_: Complex) -> bool:
    is_upcoming = exists().where(
        Booking.field_id == Field.id,
        Field.complex_id == complex_.id,
        Booking.end > transaction.now,
        Booking.status != BookingStatus.CANCELLED,
    )
    return transaction.session.scalars(select(is_upcoming)).one()


def apply_request(
    transaction: Transaction, complex_: Complex, region: Region, request: ComplexRequest
) -> None:
    require_unique_name(transaction, complex_, request.name)
    require_near_region(transaction, region, request.location)
    complex_.region_id = region.id
    complex_.currency = region.currency
    complex_.time_zone = request.time_zone or region.time_zone
    complex_.name = request.name
    complex_.address = request.address
    complex_.phone = request.phone
    complex_.lat = request.location.lat
    complex_.lng = request.location.lng
    complex_.amenities = [amenity.value for amenity in dict.fromkeys(request.amenities)]
    complex_.deposit_pct = request.deposit_pct
    complex_.opening_hours = [
        OpeningPeriod(
            weekday=period.weekday, open_hour=period.open_hour, close_hour=period.close_hour
        )
        for period in request.opening_hours
    ]


def add_complex(transaction: Transaction, owner_id: UUID, request: ComplexRequest) -> Complex:
    lock_owner(transaction, owner_id)
    if len(list_complexes(transaction, owner_id)) >= MAX_COMPLEX_COUNT:
        message = f"An account can have up to {MAX_COMPLEX_COUNT} complexes."
        raise InvalidRequestError("too_many_complexes", message)
    complex_ = Complex(created_at=transaction.now, owner_id=owner_id)
    apply_request(transaction, complex_, get_chosen_region(transaction, request.region_id), request)
    transaction.session.add(complex_)
    transaction.session.flush()
    return complex_


def edit_complex(transaction: Transaction, complex_: Complex, request: ComplexRequest) -> None:
    region = get_chosen_region(transaction, request.region_id)
    if region.currency != complex_.currency and list_fields(transaction, complex_):
        raise InvalidFieldError(
            "regionId",
            f"Your prices are in {complex_.currency}, and {region.name} uses {region.currency}. "
            "Add another complex for that region.",
        )
    time_zone = request.time_zone or region.time_zone
    if time_zone != complex_.time_zone and has_upcoming_bookings(transaction, complex_):
        raise InvalidFieldError(
            "timeZone", "A new time zone would change the times of your upcoming bookings."
        )
    apply_request(transaction, complex_, region, request)


def publish_complex(transaction: Transaction, complex_: Complex) -> None:
    if complex_.suspended_at:
        raise ConflictError("complex_suspended", "Kickslot has suspended this complex.")
    if not complex_.payout_verified_at:
        raise ConflictError("payout_required", "Connect your bank before you publish.")
    if not any(field.is_active for field in list_fields(transaction, complex_)):
        raise ConflictError("field_required", "Add an active field before you publish.")
    complex_.published_at = complex_.published_at or transaction.now

"""What a deletion erases, what it keeps, and what must be settled first."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, or_, select

from kickslot.accounts.models import Role, User
from kickslot.bookings.descriptions import describe_booking, get_booking_link
from kickslot.bookings.models import Booking, BookingStatus
from kickslot.bookings.service import select_bookings
from kickslot.core.errors import ConflictError
from kickslot.core.pagination import count_rows
from kickslot.core.runtime import Transaction
from kickslot.privacy.schemas import DeletionBlocker, DeletionBlockerKind, DeletionPreview
from kickslot.tournaments.access import get_tournament_link
from kickslot.tournaments.models import IS_TOURNAMENT_LISTED, Tournament, TournamentStatus
from kickslot.venues.models import Complex, Field

MAX_LISTED_COUNT = 3
BOOKING_INSTRUCTION = "Cancel this booking, or let it be played."

ERASED_FOR_EVERYONE = ["Your email, username, nickname and photos"]
ERASED_FOR_PLAYERS = [
    "Your messages, points and medals",
    "Your place in your teams. A teammate becomes captain of any that you lead",
    "Unpaid holds and unconfirmed challenges",
]
ERASED_FOR_OWNERS = [
    "Your complexes' listings and phone numbers",
    "Your banner campaigns and draft tournaments",
]
KEPT_ITEMS = [
    "Past bookings, payments and refunds, for the accounts",
    "Past results and tables, which belong to the other players too",
]


def select_owned_field_ids(owner_id: UUID) -> Select[UUID]:
    return select(Field.id).join(Complex).where(Complex.owner_id == owner_id)


def select_organised_tournaments(user_id: UUID, status: TournamentStatus) -> Select[Tournament]:
    statement = select(Tournament).filter_by(organiser_id=user_id, status=status)
    return statement.where(IS_TOURNAMENT_LISTED).order_by(Tournament.created_at, Tournament.id)


def describe_own_booking(booking: Booking) -> DeletionBlocker:
    return DeletionBlocker(
        kind=DeletionBlockerKind.BOOKING,
        title=describe_booking(booking),
        instruction=BOOKING_INSTRUCTION,
        link=get_booking_link(booking),
    )


def describe_venue_booking(booking: Booking) -> DeletionBlocker:
    return DeletionBlocker(
        kind=DeletionBlockerKind.VENUE_BOOKING,
        title=describe_booking(booking),
        instruction=BOOKING_INSTRUCTION,
        link=f"/owner/bookings/{booking.id}",
    )


def describe_tournament(tournament: Tournament) -> DeletionBlocker:
    return DeletionBlocker(
        kind=DeletionBlockerKind.TOURNAMENT,
        title=tournament.name,
        instruction="Finish this tournament, which you organise.",
        link=get_tournament_link(tournament),
    )


def build_deletion_preview(transaction: Transaction, user: User) -> DeletionPreview:
    is_upcoming = and_(Booking.status == BookingStatus.CONFIRMED, Booking.end > transaction.now)
    bookings = select_bookings().where(is_upcoming).order_by(Booking.start, Booking.id)
    is_own = or_(Booking.booker_id == user.id, Booking.co_booker_id == user.id)
    is_at_own_venue = Booking.field_id.in_(select_owned_field_ids(user.id))
    sources: list[tuple[Select[Any], Callable[[Any], DeletionBlocker]]] = [
        (bookings.where(is_own, ~is_at_own_venue), describe_own_booking),
        (bookings.where(is_at_own_venue), describe_venue_booking),
        (select_organised_tournaments(user.id, TournamentStatus.RUNNING), describe_tournament),
    ]
    erased_for_role = ERASED_FOR_OWNERS if user.role == Role.OWNER else ERASED_FOR_PLAYERS
    return DeletionPreview(
        erased_items=ERASED_FOR_EVERYONE + erased_for_role,
        kept_items=KEPT_ITEMS,
        blockers=[
            describe_blocker(entity)
            for statement, describe_blocker in sources
            for entity in transaction.session.scalars(statement.limit(MAX_LISTED_COUNT)).all()
        ],
        blocker_count=sum(count_rows(transaction.session, statement) for statement, _ in sources),
    )


class DeletionBlockedError(ConflictError):
    def __init__(self, preview: DeletionPreview) -> None:
        blocker = preview.blockers[0]
        super().__init__(
            "deletion_blocked", f"Settle this first: {blocker.title}. {blocker.instruction}"
        )
        self.preview = preview


def require_no_blockers(transaction: Transaction, user: User) -> None:
    preview = build_deletion_preview(transaction, user)
    if preview.blockers:
        raise DeletionBlockedError(preview)

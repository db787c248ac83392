from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kickslot.bookings.models import Booking
from kickslot.core.database import Entity
from kickslot.core.gateway import ProcessorStatus
from kickslot.payments.models import Payment
from kickslot.teams.models import Team

MIN_AGE = 14
MAX_AGE = 70


class ChallengeLevel(StrEnum):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    PRO = "pro"


class ClosureReason(StrEnum):
    EXPIRED = "expired"
    CANCELLED_BY_CAPTAIN = "cancelled_by_captain"
    CANCELLED_BY_VENUE = "cancelled_by_venue"
    # The poster transferred the captaincy, or their account was suspended or deleted.
    CAPTAIN_UNAVAILABLE = "captain_unavailable"
    PAYMENT_FAILED = "payment_failed"


class Challenge(Entity):
    """Change a challenge or its acceptances only under `lifecycle.lock_challenge`."""

    __tablename__ = "challenges"
    __table_args__ = (
        CheckConstraint(
            f"{MIN_AGE} <= age_min AND age_min <= age_max AND age_max <= {MAX_AGE}", name="ages"
        ),
        Index(None, "region_id", "expires_at"),
        Index(None, "captain_id", "created_at"),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), unique=True)
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), index=True)
    # The poster: the team's captain at the time of posting.
    captain_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    region_id: Mapped[UUID] = mapped_column(ForeignKey("regions.id"))
    level: Mapped[ChallengeLevel]
    age_min: Mapped[int]
    age_max: Mapped[int]
    note: Mapped[str]
    # The sort key of open challenges. The owner can move a confirmed booking away from it.
    posted_start: Mapped[datetime]
    # The original end of the hold. No acceptance starts after it.
    expires_at: Mapped[datetime]
    announced_at: Mapped[datetime | None]
    closure_reason: Mapped[ClosureReason | None]
    # `mandate_id` is the idempotency key, and `mandate_ref` is the processor's reference.
    mandate_id: Mapped[UUID | None]
    mandate_ref: Mapped[str | None]
    mandate_status: Mapped[ProcessorStatus | None]

    booking: Mapped[Booking] = relationship()
    team: Mapped[Team] = relationship()
    acceptances: Mapped[list["Acceptance"]] = relationship(order_by="Acceptance.sequence_number")

    @property
    def acceptance(self) -> "Acceptance | None":
        """The acceptance that has not been ended. `state.get_active_acceptance` checks its time."""
        return next((item for item in self.acceptances if item.ended_at is None), None)


class Acceptance(Entity):
    """One team's attempt to take a challenge, with its two halves. A confirmed one never ends."""

    __tablename__ = "challenge_acceptances"
    __table_args__ = (
        Index(None, "challenge_id", "sequence_number", unique=True),
        Index(None, "challenge_id", unique=True, postgresql_where=text("ended_at IS NULL")),
        Index(
            None, "expires_at", postgresql_where=text("ended_at IS NULL AND confirmed_at IS NULL")
        ),
    )

    challenge_id: Mapped[UUID] = mapped_column(ForeignKey("challenges.id"))
    sequence_number: Mapped[int]
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), index=True)
    captain_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    poster_payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), unique=True)
    opponent_payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), unique=True)
    # The mandate that pays the poster's half. NULL means that a checkout does.
    mandate_ref: Mapped[str | None]
    # When the poster was sent the checkout.
    payment_requested_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]
    confirmed_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    # Whether each half was rejected or overdue when the acceptance ended.
    has_poster_failed: Mapped[bool] = mapped_column(default=False)
    has_opponent_failed: Mapped[bool] = mapped_column(default=False)

    team: Mapped[Team] = relationship()
    poster_payment: Mapped[Payment] = relationship(foreign_keys=[poster_payment_id])
    opponent_payment: Mapped[Payment] = relationship(foreign_keys=[opponent_payment_id])

    @property
    def halves(self) -> tuple[Payment, Payment]:
        return self.poster_payment, self.opponent_payment

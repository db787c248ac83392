from datetime import timedelta
from uuid import UUID

from sqlalchemy import ScalarSelect, delete, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from kickslot.accounts.models import User
from kickslot.bookings.models import Booking
from kickslot.calendars.events import build_content
from kickslot.calendars.links import (
    FEED_PATH,
    MATCH_FILE_PATH,
    build_google_event_url,
    build_google_subscription_url,
    build_signed_url,
    build_webcal_url,
    decode_key,
)
from kickslot.calendars.models import CalendarSubscription
from kickslot.calendars.schemas import (
    CalendarFeedLinks,
    CalendarSubscriptionResponse,
    MatchCalendarLinks,
)
from kickslot.core.errors import ConflictError, NotFoundError, require_found
from kickslot.core.runtime import Transaction
from kickslot.matches.line_ups import build_line_up_condition
from kickslot.matches.models import Match
from kickslot.matches.service import get_visible_match, select_matches

MATCH_LINK_LIFETIME = timedelta(hours=1)
FEED_HISTORY = timedelta(days=90)
MAX_FEED_MATCH_COUNT = 500


def build_subscription_response(
    transaction: Transaction, user_id: UUID
) -> CalendarSubscriptionResponse:
    statement = select(CalendarSubscription.id).filter_by(user_id=user_id)
    subscription_id = transaction.session.scalar(statement)
    if subscription_id is None:
        return CalendarSubscriptionResponse(links=None)
    feed_url = build_signed_url(transaction.settings, FEED_PATH, subscription_id.hex)
    return CalendarSubscriptionResponse(
        links=CalendarFeedLinks(
            feed_url=feed_url,
            webcal_url=build_webcal_url(feed_url),
            google_url=build_google_subscription_url(feed_url),
        )
    )


def add_subscription(transaction: Transaction, user_id: UUID) -> None:
    transaction.session.execute(
        insert(CalendarSubscription)
        .values(created_at=transaction.now, user_id=user_id)
        .on_conflict_do_nothing()
    )


def delete_subscription(transaction: Transaction, user_id: UUID) -> None:
    transaction.session.execute(delete(CalendarSubscription).filter_by(user_id=user_id))


def get_active_user_id(transaction: Transaction, user_id: UUID | ScalarSelect[UUID]) -> UUID:
    """Raise for a suspended or deleted user, whose links must stop working."""
    statement = select(User.id).where(
        User.id == user_id, User.suspended_at.is_(None), User.deleted_at.is_(None)
    )
    return require_found(transaction.session.scalar(statement), "calendar")


def list_feed_matches(transaction: Transaction, key: str) -> list[Match]:
    """Includes cancelled matches and fixtures with no time, so that their events are updated."""
    subscription_id = UUID(decode_key(transaction.settings, FEED_PATH, key))
    subscriber_id = select(CalendarSubscription.user_id).filter_by(id=subscription_id)
    user_id = get_active_user_id(transaction, subscriber_id.scalar_subquery())
    statement = (
        select_matches()
        .options(joinedload(Match.booking).joinedload(Booking.field))
        .where(build_line_up_condition(user_id))
        .where(or_(Match.end.is_(None), Match.end > transaction.now - FEED_HISTORY))
        .order_by(Match.start, Match.id)
        .limit(MAX_FEED_MATCH_COUNT)
    )
    return list(transaction.session.scalars(statement))


def build_match_links(
    transaction: Transaction, user_id: UUID, match_id: UUID
) -> MatchCalendarLinks:
    content = build_content(transaction, get_visible_match(transaction, user_id, match_id))
    if content is None:
        raise ConflictError("match_unscheduled", "This match doesn't have a date yet.")
    expiry_timestamp = int((transaction.now + MATCH_LINK_LIFETIME).timestamp())
    payload = [user_id.hex, match_id.hex, expiry_timestamp]
    return MatchCalendarLinks(
        file_url=build_signed_url(transaction.settings, MATCH_FILE_PATH, payload),
        google_url=build_google_event_url(content),
    )


def get_linked_match(transaction: Transaction, key: str) -> Match:
    user_id, match_id, expiry_timestamp = decode_key(transaction.settings, MATCH_FILE_PATH, key)
    if expiry_timestamp <= transaction.now.timestamp():
        raise NotFoundError("calendar")
    active_user_id = get_active_user_id(transaction, UUID(user_id))
    return get_visible_match(transaction, active_user_id, UUID(match_id))

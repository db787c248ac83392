"""URLs that a calendar app opens without a session.

Each secret is in the query string, which the access log omits.
"""

from datetime import UTC, datetime
from hashlib import sha256
from typing import Any
from urllib.parse import urlencode, urlsplit

from itsdangerous import BadData, URLSafeSerializer

from kickslot.calendars.events import EventContent
from kickslot.core.errors import NotFoundError
from kickslot.core.settings import Settings

FEED_PATH = "/calendar/matches.ics"
MATCH_FILE_PATH = "/calendar/match.ics"
GOOGLE_CALENDAR_URL = "https://calendar.google.com/calendar/render"


def create_serializer(settings: Settings, path: str) -> URLSafeSerializer:
    """`path` is the salt, so a key works only on the route that it was signed for."""
    return URLSafeSerializer(
        settings.token_secret.get_secret_value(), salt=path, signer_kwargs={"digest_method": sha256}
    )


def build_signed_url(settings: Settings, path: str, payload: object) -> str:
    return f"{settings.public_url}{path}?key={create_serializer(settings, path).dumps(payload)}"


def decode_key(settings: Settings, path: str, key: str) -> Any:  # noqa: ANN401
    try:
        return create_serializer(settings, path).loads(key)
    except BadData as error:
        raise NotFoundError("calendar") from error


def build_webcal_url(feed_url: str) -> str:
    return urlsplit(feed_url)._replace(scheme="webcal").geturl()


def build_google_subscription_url(feed_url: str) -> str:
    return f"{GOOGLE_CALENDAR_URL}?{urlencode({'cid': build_webcal_url(feed_url)})}"


def format_google_time(instant: datetime) -> str:
    return instant.astimezone(UTC).strftime("%Y%m%dT%H%M%SZ")


def build_google_event_url(content: EventContent) -> str:
    parameters = {
        "action": "TEMPLATE",
        "text": content.summary,
        "dates": f"{format_google_time(content.start)}/{format_google_time(content.end)}",
        "location": content.location,
        "details": content.description,
    }
    return f"{GOOGLE_CALENDAR_URL}?{urlencode(parameters)}"

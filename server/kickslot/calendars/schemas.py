from kickslot.core.schemas import ResponseModel


class MatchCalendarLinks(ResponseModel):
    file_url: str
    google_url: str


class CalendarFeedLinks(ResponseModel):
    feed_url: str
    webcal_url: str
    google_url: str


class CalendarSubscriptionResponse(ResponseModel):
    # None while the user has no subscription.
    links: CalendarFeedLinks | None

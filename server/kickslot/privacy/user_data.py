"""What export and deletion do with each column that refers to a user.

A test fails for a foreign key to `users` that has no line in `USER_DATA`.
"""

from collections.abc import Mapping
from dataclasses import dataclass, field
from enum import Enum, auto
from typing import Any

from sqlalchemy.orm import InstrumentedAttribute

from kickslot.accounts.models import AuthSession, SocialIdentity, SocialSignInCode
from kickslot.availability.models import FavouriteField
from kickslot.bookings.models import Booking
from kickslot.calendars.models import CalendarSubscription
from kickslot.campaigns.models import BannerEvent, Campaign
from kickslot.challenges.models import Acceptance, Challenge
from kickslot.chat.models import ChatMessage, ChatPresence, ChatReadMarker
from kickslot.cost_sharing.models import CostShare
from kickslot.front_desk.models import Reservation
from kickslot.guests.models import GuestRequest, Vacancy
from kickslot.matches.models import MatchPlayer
from kickslot.matches.result_models import PlayerStat
from kickslot.media.models import Image
from kickslot.notifications.models import MutedNotificationKind, Notification
from kickslot.payments.models import Payment
from kickslot.reputation.models import Medal, PopularityEntry, PopularityTotal, Rating
from kickslot.results.models import ResultReport
from kickslot.safety.models import Report, UserBlock
from kickslot.slot_alerts.models import SlotAlert
from kickslot.teams.models import PendingMembership, Team, TeamMembership
from kickslot.tournaments.models import PendingCelebration, Tournament
from kickslot.venues.models import Complex


class Treatment(Enum):
    DELETE = auto()
    # The row stays, and refers to the anonymised user.
    KEEP = auto()


@dataclass(frozen=True)
class UserData:
    column: InstrumentedAttribute[Any]
    treatment: Treatment
    # The export's key for these rows. None if they are secrets or belong to someone else.
    export_key: str | None
    # Columns that the export leaves out.
    omitted: tuple[str, ...] = ()
    # Values that deletion writes into the kept rows.
    overwritten: Mapping[str, object] = field(default_factory=dict)


DELETE, KEEP = Treatment.DELETE, Treatment.KEEP

# Deletion follows this order, so a table comes before the tables that it refers to.
USER_DATA = (
    UserData(AuthSession.user_id, DELETE, "sessions", omitted=("id",)),
    UserData(SocialIdentity.user_id, DELETE, "socialIdentities"),
    UserData(SocialSignInCode.user_id, DELETE, None),
    UserData(Notification.user_id, DELETE, "notifications"),
    UserData(Notification.named_user_id, DELETE, None),
    UserData(MutedNotificationKind.user_id, DELETE, "mutedNotificationKinds"),
    UserData(UserBlock.blocker_id, DELETE, "blockedPlayers"),
    UserData(UserBlock.blocked_id, DELETE, None),
    UserData(
        Report.reporter_id, KEEP, "reports", omitted=("reported_user_id",), overwritten={"note": ""}
    ),
    UserData(Report.reported_user_id, KEEP, None),
    UserData(Booking.booker_id, KEEP, "bookings"),
    UserData(Booking.co_booker_id, KEEP, "challengeBookings"),
    UserData(SlotAlert.user_id, DELETE, "slotAlerts"),
    UserData(FavouriteField.user_id, DELETE, "favouriteFields"),
    UserData(CalendarSubscription.user_id, DELETE, "calendarSubscriptions", omitted=("id",)),
    UserData(Payment.payer_id, KEEP, "payments", overwritten={"checkout_url": None}),
    UserData(Reservation.invitee_id, KEEP, "frontDeskInvitations", omitted=("customer_phone",)),
    UserData(Team.captain_id, KEEP, "captainedTeams", omitted=("contact",)),
    UserData(TeamMembership.user_id, KEEP, "teamMemberships"),
    UserData(PendingMembership.user_id, DELETE, "pendingTeamMemberships"),
    UserData(ChatMessage.sender_id, DELETE, "chatMessages"),
    UserData(ChatReadMarker.user_id, DELETE, "chatReadMarkers"),
    UserData(ChatPresence.user_id, DELETE, None),
    UserData(MatchPlayer.user_id, KEEP, "lineUpEntries"),
    UserData(GuestRequest.user_id, DELETE, "guestRequests"),
    UserData(Vacancy.publisher_id, KEEP, "vacancies"),
    UserData(CostShare.user_id, KEEP, "costShares"),
    UserData(PlayerStat.user_id, KEEP, "matchStatistics"),
    UserData(ResultReport.reporter_id, KEEP, "resultReports"),
    UserData(Challenge.captain_id, KEEP, "challenges", overwritten={"note": ""}),
    UserData(Acceptance.captain_id, KEEP, "acceptedChallenges", omitted=("mandate_ref",)),
    UserData(Rating.rater_id, KEEP, "ratings"),
    UserData(PopularityEntry.user_id, DELETE, "popularityPoints", omitted=("rating_id",)),
    UserData(PopularityTotal.user_id, DELETE, "popularityTotals"),
    UserData(Medal.user_id, DELETE, "medals"),
    UserData(Tournament.organiser_id, KEEP, "tournaments", overwritten={"description": ""}),
    UserData(PendingCelebration.user_id, DELETE, None),
    UserData(Complex.owner_id, KEEP, "complexes", overwritten={"phone": "", "published_at": None}),
    UserData(Campaign.owner_id, DELETE, "campaigns"),
    UserData(BannerEvent.user_id, DELETE, "bannerEvents"),
    UserData(Image.uploader_id, DELETE, "images", omitted=("list_content", "detail_content")),
)

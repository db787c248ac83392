"""Profiles, ratings on every field, and the points and medals that follow from them."""

from dataclasses import replace
from datetime import timedelta
from random import Random
from uuid import UUID

from sqlalchemy import delete, select

from dev.demo.bookings import add_paid_booking
from dev.demo.lookups import get_user, list_fields, list_players
from dev.demo.schedule import find_free_slot
from dev.demo.steps.busy_evenings import TEST_LOGIN_USERNAMES
from kickslot.accounts.models import PlayingPosition, PreferredFoot, User
from kickslot.core.runtime import Transaction
from kickslot.matches.booking_matches import add_match_player, get_or_create_match
from kickslot.matches.line_ups import list_line_up
from kickslot.matches.models import Match, MatchSide, PlayerOrigin
from kickslot.notifications.models import Notification
from kickslot.regions.models import Region
from kickslot.reputation import medals
from kickslot.reputation.appearances import build_played_condition
from kickslot.reputation.models import FinishedMatch
from kickslot.reputation.ratings import RATING_PERIOD, store_rating
from kickslot.reputation.schemas import RatingRequest
from kickslot.tournaments.models import Tournament, TournamentStatus

ORDER = 61

GUEST_COUNT = 7
RATER_COUNT = 7
# Unbooked fixtures without a test login get fewer ratings, which keeps this step quick.
MINOR_RATER_COUNT = 2
DEFAULT_THUMBS_UP_PROBABILITY = 0.25
# Marta earns the fair play medal, and Dani is on the way to it.
THUMBS_UP_PROBABILITIES: dict[str | None, float] = {"dani": 0.4, "marta": 0.7}
STAR_WEIGHTS = {3: 1, 4: 4, 5: 9}


def fill_profiles(transaction: Transaction, random: Random, players: list[User]) -> None:
    for player in players:
        player.position = random.choice(list(PlayingPosition))
        player.foot = random.choices(list(PreferredFoot), [3, 8, 1])[0]
    dani, marta = get_user(transaction, "dani"), get_user(transaction, "marta")
    dani.position, dani.foot = PlayingPosition.MIDFIELDER, PreferredFoot.LEFT
    dani.bio = "Will pass. Eventually."
    marta.position = PlayingPosition.FORWARD
    marta.bio = "Captain of Río Rovers. Free on Tuesdays and Thursdays if you are one short."


def add_pickup_matches(transaction: Transaction, random: Random, region: Region) -> None:
    """Their ratings are dated now, so that the month's ranking is full on any day."""
    players = list_players(transaction, region)
    user_ids = [player.id for player in players if player.username not in TEST_LOGIN_USERNAMES]
    for field in list_fields(transaction, region):
        booker_id, *guest_ids = random.sample(user_ids, GUEST_COUNT + 1)
        slot = find_free_slot(transaction, field, day_offset=-2, hour=20)
        booking = add_paid_booking(transaction, field, [slot], booker_id)
        transaction.session.flush()
        match = get_or_create_match(transaction, booking)
        for guest_id in guest_ids:
            add_match_player(transaction, match, guest_id, MatchSide.HOME, PlayerOrigin.GUEST)


def pick_thumbs_up(random: Random, users: list[User], rater: User) -> list[UUID]:
    def get_probability(user: User) -> float:
        return THUMBS_UP_PROBABILITIES.get(user.username, DEFAULT_THUMBS_UP_PROBABILITY)

    return [user.id for user in users if user != rater and random.random() < get_probability(user)]


def rate_match(transaction: Transaction, random: Random, match: Match) -> None:
    """The test logins rate nothing, so that their recent matches stay open to them."""
    assert match.end
    closes_at = match.end + RATING_PERIOD
    rated_at = min(transaction.now, closes_at - timedelta(minutes=1))
    users = [player.user for player in list_line_up(transaction, match.id) if player.is_participant]
    raters = [user for user in users if user.username not in TEST_LOGIN_USERNAMES]
    random.shuffle(raters)
    is_minor = match.booking is None and len(raters) == len(users)
    for rater in raters[: MINOR_RATER_COUNT if is_minor else RATER_COUNT]:
        [stars] = random.choices(list(STAR_WEIGHTS), list(STAR_WEIGHTS.values()))
        request = RatingRequest(
            match_id=match.id,
            facility_stars=stars if match.booking else None,
            thumbs_up=pick_thumbs_up(random, users, rater),
        )
        store_rating(replace(transaction, now=rated_at), match, rater.id, request)
    is_closed = closes_at <= transaction.now
    if is_closed:
        medals.award_mvp_medals(transaction, match.id)
    transaction.session.add(
        FinishedMatch(
            created_at=match.end,
            match_id=match.id,
            end=match.end,
            mvp_due_at=None if is_closed else closes_at,
        )
    )


def award_medals(transaction: Transaction, user_ids: list[UUID]) -> None:
    session = transaction.session
    medals.award_streak_medals(transaction, user_ids)
    medals.award_fair_play_medals(transaction, user_ids)
    is_finished = Tournament.status == TournamentStatus.FINISHED
    for tournament_id in session.scalars(select(Tournament.id).where(is_finished)).all():
        medals.award_top_scorer_medals(transaction, tournament_id)
    titles = [title for title, _ in medals.MEDAL_MESSAGES.values()]
    session.execute(delete(Notification).where(Notification.title.in_(titles)))


def add_demo_data(transaction: Transaction, random: Random) -> None:
    session = transaction.session
    regions = session.scalars(select(Region).order_by(Region.name)).all()
    players = [player for region in regions for player in list_players(transaction, region)]
    fill_profiles(transaction, random, players)
    for region in regions:
        add_pickup_matches(transaction, random, region)
    played_matches = select(Match).where(build_played_condition(transaction.now))
    for match in session.scalars(played_matches.order_by(Match.start, Match.venue_name)).all():
        rate_match(transaction, random, match)
    award_medals(transaction, [player.id for player in players])

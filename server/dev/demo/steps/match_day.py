"""Replies, shares and vacancies around the test login's matches."""

from random import Random
from uuid import UUID

from sqlalchemy import select

from dev.demo.bookings import add_approved_payment, add_paid_booking
from dev.demo.lookups import get_region, get_team, get_user, list_fields
from dev.demo.schedule import find_free_slot
from kickslot.accounts.models import User
from kickslot.attendance.service import store_reply
from kickslot.attendance.sides import upsert_match_player
from kickslot.bookings.models import Booking, BookingSource
from kickslot.core.runtime import Transaction
from kickslot.cost_sharing.service import request_shares, settle_in_cash
from kickslot.cost_sharing.side_costs import SideCost, lock_side_cost
from kickslot.guests.publishing import publish_vacancy
from kickslot.guests.requests import accept_request, request_opening
from kickslot.guests.schemas import GuestJoinRequest, VacancyRequest
from kickslot.matches.booking_matches import get_or_create_match
from kickslot.matches.line_ups import list_line_up
from kickslot.matches.models import AttendanceReply, Match, MatchSide, PlayerOrigin
from kickslot.payments.models import PaymentKind
from kickslot.teams.service import list_member_ids
from kickslot.venues.models import Field

ORDER = 76

# The team, days from today, and its vacancy.
VACANCIES = [
    ("Los Pinos FC", 2, VacancyRequest(player_count=2, goalkeeper_count=1, cost="8")),
    ("Canal United", 4, VacancyRequest(player_count=1, cost="6.50")),
    ("Old Boots", 6, VacancyRequest(player_count=1, goalkeeper_count=1, cost="0")),
]


def add_match(
    transaction: Transaction, field: Field, day_offset: int, booker_id: UUID, team_id: UUID | None
) -> Match:
    slot = find_free_slot(transaction, field, day_offset, hour=20)
    booking = add_paid_booking(transaction, field, [slot], booker_id)
    booking.team_id = team_id
    transaction.session.flush()
    return get_or_create_match(transaction, booking)


def add_replies(transaction: Transaction, match: Match, in_count: int, out_count: int) -> None:
    """`in_count` excludes the booker. The rest of the home side has not replied."""
    players = [
        player
        for player in list_line_up(transaction, match.id)
        if (player.side, player.reply) == (MatchSide.HOME, None)
    ]
    replies = [AttendanceReply.IN] * in_count + [AttendanceReply.OUT] * out_count
    for player, reply in zip(players, replies, strict=False):
        store_reply(transaction, match, player.user.id, reply)


def add_split(transaction: Transaction, match: Match, booker: User) -> SideCost:
    cost = lock_side_cost(transaction, booker.id, match.id)
    request_shares(transaction, cost, None)
    return cost


def add_partly_paid_split(transaction: Transaction, match: Match, booker: User) -> None:
    cost = add_split(transaction, match, booker)
    shares = sorted(cost.teammate_shares, key=lambda share: share.user.username or "")
    settle_in_cash(transaction, cost, shares[0].user_id, shares[0].amount)
    for share in shares[2:4]:
        kind, amount = PaymentKind.TEAMMATE_SHARE, cost.get_payable_amount(share)
        add_approved_payment(
            transaction, cost.booking, share.user_id, kind, amount, transaction.now
        )


def add_guest_requests(transaction: Transaction, match: Match, manager: User) -> None:
    request = VacancyRequest(player_count=3, goalkeeper_count=1, cost="10")
    vacancy = publish_vacancy(transaction, match, manager.id, request)
    user_ids = sorted(list_member_ids(transaction, get_team(transaction, "Castilla Kings").id))
    for user_id, is_goalkeeper in zip(user_ids, (False, False, True), strict=False):
        request_opening(
            transaction, vacancy, user_id, GuestJoinRequest(is_goalkeeper=is_goalkeeper)
        )
    accept_request(transaction, vacancy, manager.id, user_ids[0])


def add_friends_match(transaction: Transaction, field: Field, booker: User, friend: User) -> None:
    """A booking without a team, in which `friend` owes a share."""
    match = add_match(transaction, field, 5, booker.id, None)
    other_ids = list_member_ids(transaction, get_team(transaction, "Hortaleza City").id)[:5]
    for user_id in (friend.id, *other_ids):
        upsert_match_player(
            transaction, match, user_id, MatchSide.HOME, PlayerOrigin.INVITEE, AttendanceReply.IN
        )
    add_split(transaction, match, booker)


def add_demo_data(transaction: Transaction, random: Random) -> None:
    fields = list_fields(transaction, get_region(transaction, "Madrid North"))
    dani = get_user(transaction, "dani")
    next_match, *_, last_match = transaction.session.scalars(
        select(Match)
        .join(Booking)
        .where(Booking.booker_id == dani.id, Booking.source == BookingSource.CHECKOUT)
        .where(Match.start > transaction.now)
        .order_by(Match.start)
    )
    add_replies(transaction, next_match, in_count=6, out_count=0)
    add_partly_paid_split(transaction, next_match, dani)
    add_replies(transaction, last_match, in_count=3, out_count=3)
    add_guest_requests(transaction, last_match, dani)
    add_friends_match(transaction, fields[1], get_user(transaction, "marta"), dani)
    for (team_name, day_offset, request), field in zip(VACANCIES, fields[2:], strict=False):
        team = get_team(transaction, team_name)
        assert team.captain_id is not None, f"team has no captain: team_name={team_name}"
        match = add_match(transaction, field, day_offset, team.captain_id, team.id)
        add_replies(transaction, match, 6 - request.player_count, request.player_count)
        publish_vacancy(transaction, match, team.captain_id, request)

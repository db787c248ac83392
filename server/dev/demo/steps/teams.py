"""Madrid North's teams, and the matches of the test login's bookings."""

from random import Random

from sqlalchemy import select

from dev.demo.lookups import get_region, get_user, list_players
from dev.team_factories import add_team
from kickslot.accounts.models import User
from kickslot.bookings.models import SECURED_STATUSES, Booking
from kickslot.core.runtime import Transaction
from kickslot.matches.booking_matches import get_or_create_match
from kickslot.teams.invitations import propose_membership
from kickslot.teams.invite_links import ensure_invite_code
from kickslot.teams.models import PendingKind, Team, TeamColor

ORDER = 35

TEAMS = [
    ("North Wolves", TeamColor.BLUE),
    ("Río Rovers", TeamColor.RED),
    ("Atlético Tetuán", TeamColor.PURPLE),
    ("Los Pinos FC", TeamColor.GREEN),
    ("Sporting Barrio", TeamColor.ORANGE),
    ("Canal United", TeamColor.TEAL),
    ("Real Ventilla", TeamColor.PINK),
    ("Old Boots", TeamColor.SLATE),
    ("Castilla Kings", TeamColor.ORANGE),
    ("Deportivo Pilar", TeamColor.BLUE),
    ("Hortaleza City", TeamColor.GREEN),
    ("Inter Begoña", TeamColor.PURPLE),
]
ROSTER_SIZE = 7


def add_booking_matches(transaction: Transaction, booker: User, team: Team, rival: Team) -> None:
    """Every booking is for `team`, and all but the last one are against `rival`."""
    bookings = transaction.session.scalars(
        select(Booking)
        .where(Booking.booker_id == booker.id, Booking.status.in_(SECURED_STATUSES))
        .order_by(Booking.start)
    ).all()
    for booking in bookings:
        booking.team_id = team.id
        get_or_create_match(transaction, booking, None if booking is bookings[-1] else rival)


def add_demo_data(transaction: Transaction, random: Random) -> None:
    region = get_region(transaction, "Madrid North")
    dani, marta = get_user(transaction, "dani"), get_user(transaction, "marta")
    players = [user for user in list_players(transaction, region) if user not in (dani, marta)]
    random.shuffle(players)
    rosters = [[players.pop() for _ in range(ROSTER_SIZE)] for _ in TEAMS]
    rosters[0].insert(0, dani)
    rosters[1].insert(0, marta)
    teams = [
        add_team(transaction, region, roster, name=name, color=color)
        for (name, color), roster in zip(TEAMS, rosters, strict=True)
    ]
    ghost_values = {"name": "Veteranos del Norte", "contact": "Paco, +34 600 000 000"}
    add_team(transaction, region, [], color=TeamColor.SLATE, **ghost_values)
    wolves, rovers = teams[:2]
    ensure_invite_code(wolves)
    propose_membership(transaction, wolves, players.pop(), PendingKind.REQUEST)
    propose_membership(transaction, wolves, players.pop(), PendingKind.INVITATION)
    propose_membership(transaction, teams[-1], dani, PendingKind.INVITATION)
    add_booking_matches(transaction, dani, wolves, rovers)

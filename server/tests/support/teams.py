from dev.team_factories import add_padded_team
from kickslot.bookings.models import Booking
from kickslot.matches.booking_matches import get_or_create_match
from kickslot.teams.models import Team
from tests.support.bookings import SATURDAY_EVENING, build_slot_range, start_payment
from tests.support.client import read_json


def create_team(captain, *members, member_count=0, **columns):
    """Return a `Team` of these clients, padded with new players up to `member_count`."""
    with captain.test_client.app.state.runtime.begin_transaction() as transaction:
        users = [client.user for client in (captain, *members)]
        return add_padded_team(transaction, users, member_count, **columns)


def get_team(client, team):
    return read_json(client.get(f"/teams/{team.id}"))


def list_member_ids(client, team):
    return [member["id"] for member in get_team(client, team)["members"]]


def request_team_hold(client, field, team, start=SATURDAY_EVENING):
    body = {**build_slot_range(field, start), "teamId": team and str(team.id)}
    return client.post("/bookings", body)


def get_match(client, match):
    return read_json(client.get(f"/matches/{match['id']}"))


def create_match(booker, processor, field, home_team=None, away_team=None, start=SATURDAY_EVENING):
    """Pay the deposit of a booking for `home_team`, and return its match as JSON."""
    booking = read_json(request_team_hold(booker, field, home_team, start))
    processor.approve(start_payment(booker, booking))
    with processor.runtime.begin_transaction() as transaction:
        session = transaction.session
        away_team = away_team and session.get(Team, away_team.id)
        match = get_or_create_match(transaction, session.get(Booking, booking["id"]), away_team)
    return get_match(booker, {"id": match.id})

from dataclasses import dataclass
from datetime import timedelta

from dev.factories import add_entity
from dev.team_factories import add_team
from kickslot.matches.models import Match
from kickslot.teams.models import Team
from tests.support.bookings import SATURDAY_EVENING
from tests.support.client import ApiClient, read_json
from tests.support.teams import create_match

MATCH_END = SATURDAY_EVENING + timedelta(hours=1)


@dataclass
class Rivals:
    """Two teams of a captain and a player each."""

    home_captain: ApiClient
    home_player: ApiClient
    away_captain: ApiClient
    away_player: ApiClient
    home_team: Team
    away_team: Team

    @classmethod
    def create(cls, create_client, runtime, region):
        clients = [create_client(nickname=name) for name in ("Dani", "Kike", "Marta", "Sara")]
        users = [client.user for client in clients]
        with runtime.begin_transaction() as transaction:
            home_team = add_team(transaction, region, users[:2])
            away_team = add_team(transaction, region, users[2:], name="Río Rovers")
        return cls(*clients, home_team, away_team)

    def book_match(self, processor, field):
        """The match ends at MATCH_END."""
        return create_match(self.home_captain, processor, field, self.home_team, self.away_team)

    def add_past_match(self, runtime, age=timedelta(hours=1)):
        """Add a match without a booking that ended `age` ago."""
        with runtime.begin_transaction() as transaction:
            values = {
                "home_team_id": self.home_team.id,
                "away_team_id": self.away_team.id,
                "start": transaction.now - age - timedelta(hours=1),
                "end": transaction.now - age,
                "time_zone": "Europe/Madrid",
            }
            return {"id": str(add_entity(transaction, Match, values).id)}

    def confirm_result(self, match, home_score, away_score, **values):
        read_json(report_result(self.home_captain, match, home_score, away_score, **values))
        read_json(agree_with_result(self.away_captain, match))


def get_result(client, match):
    return read_json(client.get(f"/matches/{match['id']}/result"))


def report_result(client, match, home_score=3, away_score=1, **values):
    body = {"homeScore": home_score, "awayScore": away_score, **values}
    return client.post(f"/matches/{match['id']}/result", body)


def agree_with_result(client, match, **values):
    body = {"reportId": get_result(client, match)["answerableReportId"], **values}
    return client.post(f"/matches/{match['id']}/result/agreement", body)


def dispute_result(client, match, **values):
    body = {
        "reportId": get_result(client, match)["answerableReportId"],
        "result": {"homeScore": 2, "awayScore": 1},
        "reason": "The last goal came after the whistle.",
        **values,
    }
    return client.post(f"/matches/{match['id']}/result/dispute", body)


def rate_match(client, match, *recipients, stars=None):
    thumbs_up = [recipient.id for recipient in recipients]
    return client.post(
        "/ratings", {"matchId": match["id"], "facilityStars": stars, "thumbsUp": thumbs_up}
    )


def get_profile(client, viewer=None):
    return read_json((viewer or client).get(f"/players/{client.id}/profile"))


def get_medal(client, medal_type):
    return next(medal for medal in get_profile(client)["medals"] if medal["type"] == medal_type)


def start_tournament(organiser, rivals, tournament_format="league"):
    """Return the path of a tournament of the two teams, and its only match, played yesterday."""
    body = {"name": "City League", "format": tournament_format}
    path = f"/tournaments/{read_json(organiser.post('/tournaments', body))['id']}"
    entrants = ((rivals.home_captain, rivals.home_team), (rivals.away_captain, rivals.away_team))
    for captain, team in entrants:
        read_json(captain.put(f"{path}/entries/{team.id}"))
        read_json(organiser.post(f"{path}/entries/{team.id}/admit"))
    read_json(organiser.post(f"{path}/fixtures"))
    match = read_json(organiser.get(f"{path}/fixtures"))["items"][0]["match"]
    schedule = {"date": "2027-01-10", "time": "19:00", "venueName": "Town park"}
    read_json(organiser.put(f"/fixtures/{match['id']}/schedule", schedule))
    return path, match

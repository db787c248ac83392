from datetime import timedelta

from tests.support.client import read_json
from tests.support.clock import START_TIME


class TournamentDriver:
    """Runs one tournament through the API, as its organiser."""

    def __init__(self, organiser, *entrants, ghost_names="", **values):
        """`entrants` are (captain, team). Each character of `ghost_names` adds "Team <it>"."""
        self.organiser = organiser
        self.id = read_json(organiser.post("/tournaments", {"name": "City League", **values}))["id"]
        self.path = f"/tournaments/{self.id}"
        self.played_count = 0
        for captain, team in entrants:
            read_json(captain.put(f"{self.path}/entries/{team.id}"))
            read_json(self.post(f"/entries/{team.id}/admit"))
        for name in ghost_names:
            read_json(self.post("/ghost-teams", {"name": f"Team {name}"}))

    def post(self, path, body=None):
        return self.organiser.post(self.path + path, body)

    def start(self):
        read_json(self.post("/fixtures"))
        return self

    def get_detail(self, client=None):
        return read_json((client or self.organiser).get(self.path))

    def get_team_id(self, name):
        entries = self.get_detail()["entries"]
        return next(entry["team"]["id"] for entry in entries if entry["team"]["name"] == name)

    def list_table(self):
        return [(row["team"]["name"], row["points"]) for row in self.get_detail()["standings"]]

    def list_matches(self, group="pending"):
        page = read_json(self.organiser.get(f"{self.path}/fixtures", group=group, limit=100))
        return [fixture["match"] for fixture in page["items"]]

    def schedule_round(self, field, round_number=1, **values):
        body = {"date": "2027-01-16", "startHour": 19, "fieldIds": [str(field.id)], **values}
        return self.post(f"/rounds/{round_number}/schedule", body)

    def schedule_match(self, match, **values):
        body = {"date": "2027-01-16", "time": "19:30", "venueName": "Town park", **values}
        return self.organiser.put(f"/fixtures/{match['id']}/schedule", body)

    def put_result(self, match, home_score, away_score, **values):
        body = {"homeScore": home_score, "awayScore": away_score, **values}
        return self.organiser.put(f"/fixtures/{match['id']}/result", body)

    def play_match(self, match, home_score, away_score, **values):
        """Give `match` a past day of its own, then enter its result."""
        self.played_count += 1
        day = START_TIME.date() - timedelta(days=self.played_count)
        read_json(self.schedule_match(match, date=day.isoformat()))
        return self.put_result(match, home_score, away_score, **values)

    def award_walkover(self, match, absence):
        return self.organiser.put(f"/fixtures/{match['id']}/walkover", {"absence": absence})

"""One resource of each kind, in the state in which its operations succeed for their holder."""

from uuid import uuid4

from dev import factories
from dev.jobs import run_due_jobs
from kickslot.accounts.models import Role
from kickslot.teams.models import Team
from kickslot.venues.models import Field
from tests.authorization.snapshots import read_snapshot
from tests.support import match_day, schedule
from tests.support.booking_rows import update_row
from tests.support.bookings import SATURDAY_EVENING, create_paid_booking, hold_slot, start_payment
from tests.support.campaigns import add_image, create_campaign
from tests.support.challenges import Captain
from tests.support.chat import add_messages
from tests.support.client import ApiClient, read_json
from tests.support.processor import Processor
from tests.support.results import Rivals, get_result, report_result, start_tournament
from tests.support.schedule import ONE_HOUR
from tests.support.teams import create_match, create_team, get_team
from tests.support.tournaments import TournamentDriver
from tests.support.venues import create_draft_complex, get_first_complex

# Every private text of the scenario contains this, so that a response can be searched for it.
PRIVATE_MARKER = "confidential"
FREE_SLOT_START = SATURDAY_EVENING - 9 * ONE_HOUR
BOOKED_SLOT_START = SATURDAY_EVENING + 2 * ONE_HOUR
BLOCKED_SLOT_START = SATURDAY_EVENING - 7 * ONE_HOUR


class Scenario:
    """`clients` maps a role in the scenario to its client, and `ids` names the resources."""

    def __init__(self, test_client):
        self.test_client = test_client
        self.runtime = test_client.app.state.runtime
        self.processor = Processor(self.runtime.adapters.payment_gateway, test_client, self.runtime)
        self.clients = {}
        self.ids = {"kind": "chat", "round_number": 1, "unscheduled_round_number": 3}
        self.add_people()
        self.add_venue()
        self.add_draft_complex()
        self.add_front_desk_bookings()
        self.add_teams()
        self.add_player_bookings()
        self.add_match_day()
        self.add_challenges()
        self.add_result()
        self.add_tournaments()
        self.add_unrelated_resources()
        run_due_jobs(self.runtime)
        notifications = read_json(self.captain.get("/notifications"))["items"]
        self.ids["notification_id"] = notifications[0]["id"]
        self.ids |= {f"{name}_id": client.id for name, client in self.clients.items()}
        self.snapshot = read_snapshot(self.runtime.engine)

    def list_changed_tables(self):
        before, after = self.snapshot, read_snapshot(self.runtime.engine)
        return sorted(name for name in before | after if before.get(name) != after.get(name))

    def create_client(self, **columns):
        username = f"user_{uuid4().hex[:12]}"
        defaults = {"username": username, "email": f"{PRIVATE_MARKER}.{username}@kickslot.test"}
        with self.runtime.begin_transaction() as transaction:
            user = factories.add_user(transaction, self.region, **defaults | columns)
            return ApiClient(self.test_client, user, factories.issue_fixed_token(transaction, user))

    def create_field(self, owner):
        with self.runtime.begin_transaction() as transaction:
            complex_ = factories.add_complex(transaction, owner.user, self.region)
            return factories.add_field(transaction, complex_, format=5)

    def add_people(self):
        with self.runtime.begin_transaction() as transaction:
            self.region = factories.add_region(transaction)
        self.rivals = Rivals.create(self.create_client, self.runtime, self.region)
        self.captain = self.rivals.home_captain
        self.venue_owner = self.create_client(role=Role.OWNER)
        self.clients = {
            "captain": self.captain,
            "teammate": self.rivals.home_player,
            "opponent": self.rivals.away_captain,
            "invitee": self.create_client(),
            "applicant": self.create_client(),
            "venue_owner": self.venue_owner,
            "player": self.create_client(email="player@kickslot.test"),
            "owner": self.create_client(email="owner@kickslot.test", role=Role.OWNER),
        }
        self.ids |= {
            "region_id": self.region.id,
            "user_id": self.captain.id,
            "opponent_username": self.rivals.away_captain.user.username,
        }

    def add_venue(self):
        self.field = self.create_field(self.venue_owner)
        photo_id = add_image(self.runtime, self.venue_owner)
        update_row(self.runtime, Field, self.field.id, photo_ids=[photo_id])
        starts = [BLOCKED_SLOT_START]
        read_json(schedule.request_block(self.venue_owner, self.field, starts, PRIVATE_MARKER))
        self.ids |= {
            "field_id": self.field.id,
            "complex_id": self.field.complex_id,
            "photo_id": photo_id,
            "price_version": get_first_complex(self.venue_owner)["fields"][0]["priceRulesVersion"],
            "campaign_id": create_campaign(self.runtime, self.venue_owner, self.field)["id"],
        }

    def add_draft_complex(self):
        complex_id = create_draft_complex(self.venue_owner, self.region)["id"]
        read_json(self.venue_owner.post(f"/owner/complexes/{complex_id}/payout-account"))
        self.ids["draft_complex_id"] = complex_id

    def add_front_desk_bookings(self):
        response = schedule.request_reservation(
            self.venue_owner,
            self.field,
            SATURDAY_EVENING + ONE_HOUR,
            customerName=PRIVATE_MARKER,
            username=self.captain.user.username,
            weekCount=2,
        )
        reservation = read_json(response)
        booking_id, unpaid_booking_id = reservation["bookingIds"]
        booking = schedule.get_owner_booking(self.venue_owner, booking_id)
        read_json(schedule.request_venue_payment(self.venue_owner, booking, "10"))
        [payment] = schedule.get_owner_booking(self.venue_owner, booking_id)["payments"]
        self.ids |= {
            "reservation_id": reservation["id"],
            "desk_booking_id": booking_id,
            "unpaid_desk_booking_id": unpaid_booking_id,
            "venue_payment_id": payment["id"],
        }

    def add_teams(self):
        team = self.rivals.home_team
        update_row(self.runtime, Team, team.id, contact=PRIVATE_MARKER)
        read_json(self.clients["applicant"].post(f"/teams/{team.id}/requests"))
        read_json(self.captain.post(f"/teams/{team.id}/invite-link"))
        add_messages(self.runtime, self.captain, team.id, PRIVATE_MARKER)
        [message] = read_json(self.captain.get(f"/chats/{team.id}/messages"))["items"]
        self.ids |= {
            "team_id": team.id,
            "conversation_id": team.id,
            "message_id": message["id"],
            "team_code": get_team(self.captain, team)["inviteLink"]["code"],
        }

    def add_player_bookings(self):
        opponent, start = self.clients["opponent"], BOOKED_SLOT_START
        create_paid_booking(opponent, self.processor, self.field, start)
        alert = read_json(self.captain.post("/slot-alerts", schedule.build_slot(self.field, start)))
        hold = hold_slot(opponent, self.field, start + ONE_HOUR)
        self.ids |= {
            "alert_id": alert["id"],
            "hold_id": hold["id"],
            "payment_id": start_payment(opponent, hold)["id"],
        }

    def add_match_day(self):
        match = create_match(self.captain, self.processor, self.field, self.rivals.home_team)
        for client in (self.captain, self.clients["teammate"]):
            read_json(match_day.send_reply(client, match))
        vacancy = match_day.publish_vacancy(self.captain, match)
        read_json(match_day.request_opening(self.clients["applicant"], vacancy))
        match_day.invite_players(self.captain, match, self.clients["invitee"])
        match_day.split_cost(self.captain, match)
        self.ids |= {
            "match_id": match["id"],
            "booking_id": match["bookingId"],
            "vacancy_id": vacancy["id"],
            "match_code": match_day.create_invite_code(self.captain, match),
            "share_amount": match_day.get_share(self.clients["teammate"], match)["amount"],
        }

    def add_challenges(self):
        poster = Captain(self.runtime, self.create_client(), "Posters", member_count=5)
        acceptor = Captain(self.runtime, self.create_client(), "Acceptors", member_count=5)
        challenge = poster.post_challenge(self.field, SATURDAY_EVENING - ONE_HOUR)
        poster.open_mandate(challenge)
        accepted_challenge = poster.post_challenge(self.field, SATURDAY_EVENING - 2 * ONE_HOUR)
        acceptor.accept_challenge(accepted_challenge)
        self.clients |= {"poster": poster.client, "acceptor": acceptor.client}
        self.ids |= {
            "challenge_id": challenge["id"],
            "challenge_booking_id": challenge["bookingId"],
            "accepted_challenge_id": accepted_challenge["id"],
            "poster_team_id": poster.team.id,
            "acceptor_team_id": acceptor.team.id,
        }

    def add_result(self):
        match = self.rivals.add_past_match(self.runtime)
        read_json(report_result(self.captain, match))
        report_id = get_result(self.clients["opponent"], match)["answerableReportId"]
        self.ids |= {"past_match_id": match["id"], "report_id": report_id}

    def add_tournaments(self):
        organiser = self.venue_owner
        draft = TournamentDriver(organiser, ghost_names="AB", name="Draft")
        read_json(draft.post("/ghost-teams", {"name": "Team C", "contact": PRIVATE_MARKER}))
        read_json(self.captain.put(f"{draft.path}/entries/{self.ids['team_id']}"))
        running = TournamentDriver(organiser, ghost_names="ABC", name="Running").start()
        past_fixture, fixture, _ = running.list_matches()
        read_json(running.schedule_match(past_fixture, date="2027-01-09"))
        read_json(running.schedule_match(fixture))
        entrant_id = running.get_team_id("Team A")
        deduction = {"teamId": entrant_id, "points": 1, "reason": "Unpaid fee"}
        read_json(running.post("/deductions", deduction))
        played = TournamentDriver(organiser, ghost_names="AB", name="Played").start()
        read_json(played.play_match(played.list_matches()[0], 1, 0))
        finished_path, final = start_tournament(organiser, self.rivals)
        score = {"homeScore": 1, "awayScore": 0}
        read_json(organiser.put(f"/fixtures/{final['id']}/result", score))
        read_json(organiser.post(f"{finished_path}/finish"))
        self.ids |= {
            "draft_id": draft.id,
            "draft_entrant_id": draft.get_team_id("Team C"),
            "tournament_id": running.id,
            "entrant_id": entrant_id,
            "deduction_id": running.get_detail()["deductions"][0]["id"],
            "fixture_id": fixture["id"],
            "past_fixture_id": past_fixture["id"],
            "played_tournament_id": played.id,
            "finished_tournament_id": finished_path.rsplit("/", 1)[1],
        }

    def add_unrelated_resources(self):
        """The unrelated users hold resources too, into which they can put another user's id."""
        player, owner = self.clients["player"], self.clients["owner"]
        field = self.create_field(owner)
        [booking] = schedule.enter_bookings(owner, field)
        self.ids |= {
            "own_team_id": create_team(player, member_count=5, name="Outsiders").id,
            "own_field_id": field.id,
            "own_complex_id": field.complex_id,
            "own_booking_id": booking["id"],
            "own_image_id": add_image(self.runtime, owner),
            "own_tournament_id": TournamentDriver(owner, ghost_names="AB").start().id,
        }

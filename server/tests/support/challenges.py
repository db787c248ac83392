from dev.team_factories import add_padded_team
from kickslot.core.gateway import ProcessorStatus
from tests.support.bookings import SATURDAY_EVENING, build_slot_range
from tests.support.client import read_json


class Captain:
    """Posts, accepts and pays as the captain of one team."""

    def __init__(self, runtime, client, name, member_count=7):
        self.client = client
        with runtime.begin_transaction() as transaction:
            self.team = add_padded_team(transaction, [client.user], member_count, name=name)

    def request_posting(self, field, start=SATURDAY_EVENING, **values):
        defaults = {"teamId": str(self.team.id), "level": "pro", "ageMin": 25, "ageMax": 35}
        return self.client.post("/challenges", build_slot_range(field, start) | defaults | values)

    def post_challenge(self, field, start=SATURDAY_EVENING, **values):
        return read_json(self.request_posting(field, start, **values))

    def request_acceptance(self, challenge):
        body = {"teamId": str(self.team.id)}
        return self.client.post(f"/challenges/{challenge['id']}/accept", body)

    def accept_challenge(self, challenge):
        """Return the accepting team's half."""
        return read_json(self.request_acceptance(challenge))

    def open_half(self, challenge):
        return read_json(self.client.post(f"/challenges/{challenge['id']}/payment"))

    def request_cancellation(self, challenge):
        return self.client.post(f"/challenges/{challenge['id']}/cancel")

    def get_challenge(self, challenge):
        return read_json(self.client.get(f"/challenges/{challenge['id']}"))

    def get_booking(self, challenge):
        return read_json(self.client.get(f"/bookings/{challenge['bookingId']}"))

    def list_nearby_ids(self, **params):
        return [item["id"] for item in read_json(self.client.get("/challenges", **params))["items"]]

    def open_mandate(self, challenge):
        """Return the processor's reference."""
        page = read_json(self.client.post(f"/challenges/{challenge['id']}/mandate"))
        return page["url"].rsplit("/", 1)[1]

    def authorize_mandate(self, challenge, processor, charge_status=ProcessorStatus.APPROVED):
        processor.gateway.update_resource(
            self.open_mandate(challenge),
            status=ProcessorStatus.APPROVED,
            charge_status=charge_status,
        )


def pay_both_halves(poster, opponent, challenge, processor):
    processor.approve(opponent.accept_challenge(challenge))
    processor.approve(poster.open_half(challenge))

from tests.support.bookings import build_slot_range, get_slot_status
from tests.support.client import read_json


def request_quote(captain, field, hour_count=1):
    return captain.client.get("/challenges/quote", **build_slot_range(field, hour_count=hour_count))


def test_quote_equals_amounts_of_posted_challenge(poster, create_field):
    field = create_field(base_price=5005)

    quote = read_json(request_quote(poster, field))
    challenge = poster.post_challenge(field)

    assert quote == {
        "currency": challenge["currency"],
        "price": challenge["price"],
        "fee": challenge["fee"],
        "posterHalfAmount": challenge["posterHalf"]["amount"],
    }


def test_quote_halves_total_of_all_slots(poster, create_field):
    quote = read_json(request_quote(poster, create_field(base_price=5005), hour_count=2))

    assert (quote["price"], quote["fee"], quote["posterHalfAmount"]) == (10010, 800, 5405)


def test_quote_holds_nothing(poster, field):
    read_json(request_quote(poster, field))

    assert get_slot_status(poster.client, field) == "free"


def test_quote_of_more_than_3_hours_is_refused(poster, field):
    assert request_quote(poster, field, hour_count=4).status_code == 422

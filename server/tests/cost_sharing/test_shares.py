"""The booking's total is 162.00, its deposit 48.60 and its balance 113.40."""

from datetime import timedelta

import pytest

from tests.support.bookings import SATURDAY_EVENING, get_booking
from tests.support.client import list_notification_titles, read_json
from tests.support.match_day import (
    add_guest,
    get_share,
    get_split,
    get_split_path,
    invite_players,
    pay_share,
    publish_vacancy,
    request_cash_settlement,
    request_share_payment,
    send_reply,
    split_cost,
)
from tests.support.teams import create_match, create_team


@pytest.fixture
def teammates(other_player, create_client):
    return [other_player, *(create_client(nickname=f"Player {index}") for index in range(5))]


@pytest.fixture
def match(player, processor, field, teammates):
    """Split among 7: the booker and `other_player` owe 23.15, and the others 23.14."""
    match = create_match(player, processor, field)
    invite_players(player, match, *teammates)
    split_cost(player, match)
    return match


def get_balance(booker, match):
    return get_booking(booker, {"id": match["bookingId"]})["balance"]


def send_reminder(booker, match):
    return booker.post(f"{get_split_path(match)}/reminders")


def test_shares_add_up_to_total(player, teammates, match):
    amounts = [get_share(client, match)["amount"] for client in (player, *teammates)]

    assert amounts == [2315, 2315, 2314, 2314, 2314, 2314, 2314]


def test_repeated_request_emails_once(player, other_player, match, inbox, run_jobs):
    split_cost(player, match)

    run_jobs()

    subjects = [email["subject"] for email in inbox.list_messages("email", other_player.user.email)]
    assert subjects == ["Payment request"]


def test_later_reply_changes_no_share(player, other_player, teammates, match):
    send_reply(teammates[1], match, "out")

    assert get_share(other_player, match)["amount"] == 2315
    assert [share["amount"] for share in get_split(player, match)["proposal"]] == [2700] * 6


def test_request_for_outdated_line_up_is_refused(player, other_player, match):
    response = player.put(get_split_path(match), {"expectedUserIds": [player.id, other_player.id]})

    assert response.json()["code"] == "line_up_changed"


def test_booker_alone_cannot_split(player, processor, field):
    match = create_match(player, processor, field)

    assert player.put(get_split_path(match), {}).json()["code"] == "nobody_in"


@pytest.mark.parametrize(("hours_after", "expected_amounts"), [(-1, []), (2, [8100, 8100])])
def test_roster_without_replies_shares_cost_only_from_kick_off(
    player, other_player, create_client, processor, field, clock, hours_after, expected_amounts
):
    absent_player = create_client()
    match = create_match(player, processor, field, create_team(player, other_player, absent_player))
    send_reply(absent_player, match, "out")

    clock.set_time(SATURDAY_EVENING + timedelta(hours=hours_after))

    assert [share["amount"] for share in get_split(player, match)["proposal"]] == expected_amounts


def test_payment_lowers_balance_and_tells_booker(player, other_player, match, processor, run_jobs):
    pay_share(other_player, match, processor)

    run_jobs()

    assert get_balance(player, match) == 11340 - 2315
    assert "Marta paid €23.15" in list_notification_titles(player)


def test_retry_returns_same_checkout(other_player, match):
    first, second = (read_json(request_share_payment(other_player, match)) for _ in range(2))

    assert first["id"] == second["id"]


def test_paid_share_cannot_be_paid_again(other_player, match, processor):
    pay_share(other_player, match, processor)

    assert request_share_payment(other_player, match).status_code == 409


def test_charge_stops_at_balance_and_rest_is_owed_to_booker(player, teammates, match, processor):
    amounts = [pay_share(client, match, processor)["amount"] for client in teammates[:5]]

    assert amounts == [2315, 2314, 2314, 2314, 2083]
    assert request_share_payment(teammates[5], match).status_code == 409
    owed_amounts = [get_share(client, match)["outstandingAmount"] for client in teammates[4:]]
    assert owed_amounts == [231, 2314]
    assert get_share(player, match)["outstandingAmount"] == -2545


def test_second_split_credits_payment(player, other_player, teammates, match, processor):
    pay_share(other_player, match, processor)
    send_reply(teammates[1], match, "out")

    split_cost(player, match)

    assert get_share(other_player, match)["payableAmount"] == 2700 - 2315


def test_dropout_is_owed_their_payment_until_paid_back(player, other_player, match, processor):
    pay_share(other_player, match, processor)
    send_reply(other_player, match, "out")
    split_cost(player, match)
    assert get_share(other_player, match)["outstandingAmount"] == -2315

    request_cash_settlement(player, match, other_player, -2315)

    assert get_share(other_player, match)["outstandingAmount"] == 0


def test_repeated_cash_record_settles_share_but_not_balance(player, other_player, match):
    for _ in range(2):
        read_json(request_cash_settlement(player, match, other_player, 2315))

    share = get_share(other_player, match)
    assert (share["cashAmount"], share["outstandingAmount"]) == (2315, 0)
    assert get_balance(player, match) == 11340


def test_booker_owes_cash_beyond_their_deposit(player, teammates, match):
    for client in teammates[1:3]:
        request_cash_settlement(player, match, client, 2314)

    assert get_share(player, match)["payableAmount"] == 2315 + 2 * 2314 - 4860


def test_cash_record_can_be_undone(player, other_player, match):
    request_cash_settlement(player, match, other_player, 2315)

    player.delete(f"{get_split_path(match)}/shares/{other_player.id}/cash")

    assert get_share(other_player, match)["payableAmount"] == 2315


def test_cash_record_of_outdated_amount_is_refused(player, other_player, match):
    assert request_cash_settlement(player, match, other_player, 2000).status_code == 409


def test_refund_at_processor_reopens_share(other_player, match, processor):
    payment = pay_share(other_player, match, processor)

    processor.gateway.create_refund(None, payment["providerRef"], 1000)
    processor.deliver_webhook(payment)

    assert get_share(other_player, match)["payableAmount"] == 1000


def test_reminder_goes_only_to_debtors(player, teammates, match, processor):
    pay_share(teammates[0], match, processor)

    send_reminder(player, match)

    assert "Payment reminder" not in list_notification_titles(teammates[0])
    assert "Payment reminder" in list_notification_titles(teammates[1])


@pytest.mark.parametrize(("hours", "expected_status"), [(23, 429), (24, 204)])
def test_one_reminder_a_day(player, match, clock, hours, expected_status):
    send_reminder(player, match)

    clock.advance_time(timedelta(hours=hours))

    assert send_reminder(player, match).status_code == expected_status


@pytest.mark.parametrize(
    ("hours_before", "expected_amounts"), [(25, [2314, 2315, 4860]), (23, [2314, 2315])]
)
def test_cancellation_refunds_each_payer(
    player, teammates, match, processor, clock, hours_before, expected_amounts
):
    clock.set_time(SATURDAY_EVENING - timedelta(hours=hours_before))
    for client in teammates[:2]:
        pay_share(client, match, processor)

    read_json(player.post(f"/bookings/{match['bookingId']}/cancel"))

    assert processor.list_refunded_amounts() == expected_amounts
    assert "Refund on its way" in list_notification_titles(teammates[0])


def test_cancellation_quote_separates_teammates_refunds(player, other_player, match, processor):
    pay_share(other_player, match, processor)

    quote = read_json(player.get(f"/bookings/{match['bookingId']}/cancellation"))

    assert (quote["refundAmount"], quote["teammateRefundAmount"]) == (4860, 2315)


def test_share_states_its_refund(player, other_player, match, processor):
    pay_share(other_player, match, processor)

    player.post(f"/bookings/{match['bookingId']}/cancel")

    [share] = get_split(player, match)["shares"]
    assert (share["amount"], share["paidAmount"], share["refundedAmount"]) == (0, 0, 2315)


def test_cancellation_leaves_only_cash_to_return(player, teammates, match):
    request_cash_settlement(player, match, teammates[0], 2315)

    player.post(f"/bookings/{match['bookingId']}/cancel")

    amounts = [get_share(client, match)["outstandingAmount"] for client in teammates[:2]]
    assert amounts == [-2315, 0]


def test_guest_pays_at_most_published_cost(player, create_client, match):
    guest = create_client()
    add_guest(player, publish_vacancy(player, match, cost="8"), guest)

    split_cost(player, match)

    assert (get_share(guest, match)["amount"], get_share(player, match)["amount"]) == (800, 2200)


def test_teammate_neither_sees_nor_manages_list(other_player, match):
    assert get_split(other_player, match)["shares"] == []
    assert other_player.put(get_split_path(match), {}).status_code == 403
    assert request_cash_settlement(other_player, match, other_player, 2315).status_code == 403
    assert send_reminder(other_player, match).status_code == 403


def test_non_member_sees_no_split(create_client, match):
    assert create_client().get(get_split_path(match)).status_code == 404

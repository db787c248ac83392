"""One player's attempt to book, from the hold to the processor's decision."""

from contextlib import suppress

from faults.traffic import JsonObject, Player
from kickslot.core.gateway import GatewayError, ProcessorStatus

SCENARIO_WEIGHTS = {
    "pay": 35,
    "pay_after_leaving": 25,
    "pay_twice": 7,
    "pay_after_rejection": 8,
    "cancel": 10,
    "refund_at_processor": 5,
    "reject": 5,
    "abandon": 5,
}


def open_payment(player: Player, booking_id: str, kind: str) -> JsonObject | None:
    return player.call_api("/payments", {"bookingId": booking_id, "kind": kind})


def hold_and_open_payment(player: Player, slot_index: int) -> JsonObject:
    for slot_range in player.iterate_slot_ranges(slot_index):
        booking = player.call_api("/bookings", slot_range)
        kind = player.random.choice(["deposit", "full"])
        if booking and (payment := open_payment(player, booking["id"], kind)):
            return payment
    raise RuntimeError(f"no slot could be held: slot_index={slot_index}")


def refund_at_processor(player: Player, payment: JsonObject) -> None:
    amount = payment["amount"] // player.random.choice([1, 3])
    # The processor refuses if Kickslot has already refunded the payment.
    with suppress(GatewayError):
        player.traffic.gateway.create_refund(None, payment["providerRef"], amount)
    player.traffic.schedule_webhooks(payment["providerRef"], player.random)


def run_checkout(player: Player, slot_index: int) -> None:
    scenario = player.choose_scenario(SCENARIO_WEIGHTS)
    payment = hold_and_open_payment(player, slot_index)
    booking_id = payment["bookingId"]
    if scenario in ("reject", "pay_after_rejection"):
        player.decide_payment(payment, ProcessorStatus.REJECTED)
        player.wait_randomly()
    if scenario in ("reject", "abandon"):
        return
    if scenario == "pay_after_leaving":
        player.call_api(f"/bookings/{booking_id}/release")
        player.wait_randomly()
    if scenario == "pay_twice":
        other_kind = "full" if payment["kind"] == "deposit" else "deposit"
        if other_payment := open_payment(player, booking_id, other_kind):
            player.decide_payment(other_payment, ProcessorStatus.APPROVED)
    player.decide_payment(payment, ProcessorStatus.APPROVED)
    if scenario == "cancel":
        player.wait_randomly()
        player.call_api(f"/bookings/{booking_id}/cancel")
    if scenario == "refund_at_processor":
        player.wait_randomly()
        refund_at_processor(player, payment)

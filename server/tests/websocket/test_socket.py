from tests.support.bookings import hold_slot


def test_hold_publishes_slot_update(player, other_player, field):
    with other_player.open_socket() as socket:
        socket.send_json({"type": "subscribe", "data": {"channel": f"field:{field.id}"}})
        while socket.receive_json()["type"] != "subscribed":
            pass

        hold_slot(player, field)

        event = socket.receive_json()
    assert (event["type"], event["data"]["status"]) == ("slot.updated", "held")

"""A request about the caller's own resource cannot carry another user's id."""

import pytest

from tests.authorization import bodies
from tests.authorization.operations import OPERATIONS

OWN_COMPLEX = {"complex_id": "own_complex_id"}
OWN_BOOKING = {"booking_id": "own_booking_id"}
OWN_FIELD = {"field_id": "own_field_id"}
OWN_TEAM = {"team_id": "own_team_id"}
OWN_TOURNAMENT = {"tournament_id": "own_tournament_id"}
OWN_TARGET = {"target": {"kind": "field", "id": "$own_field_id"}}
DEDUCTION = {"teamId": "$entrant_id", "points": 1, "reason": "Late"}

CASES = [
    ("owner", "block_slots", {"slots": [bodies.SLOT]}, OWN_COMPLEX),
    ("owner", "unblock_slots", {"slots": [bodies.BLOCKED_SLOT]}, OWN_COMPLEX),
    ("owner", "preview_closure", bodies.CLOSURE, OWN_COMPLEX),
    ("owner", "create_closure", bodies.CLOSURE, OWN_COMPLEX),
    ("owner", "preview_reservation", bodies.RESERVATION, OWN_COMPLEX),
    ("owner", "create_reservation", bodies.RESERVATION, OWN_COMPLEX),
    ("owner", "move_owner_booking", bodies.SLOT, OWN_BOOKING),
    ("owner", "undo_venue_payment", None, OWN_BOOKING | {"payment_id": "venue_payment_id"}),
    ("owner", "add_field_photo", None, OWN_FIELD),
    ("owner", "remove_field_photo", None, OWN_FIELD),
    ("owner", "set_field_photo_order", {"photoIds": ["$photo_id"]}, OWN_FIELD),
    ("owner", "create_campaign", bodies.CAMPAIGN | OWN_TARGET, {}),
    ("owner", "create_campaign", bodies.CAMPAIGN | {"imageId": "$own_image_id"}, {}),
    ("owner", "create_tournament", bodies.NAME | {"coverId": "$photo_id"}, {}),
    ("owner", "schedule_round", bodies.ROUND, OWN_TOURNAMENT),
    ("owner", "deduct_points", DEDUCTION, OWN_TOURNAMENT),
    ("owner", "restore_points", None, OWN_TOURNAMENT),
    ("owner", "withdraw_tournament_entry", None, OWN_TOURNAMENT | {"team_id": "entrant_id"}),
    ("player", "update_account", {"photoId": "$photo_id"}, {}),
    ("player", "update_team", bodies.NAME | {"crestId": "$photo_id"}, OWN_TEAM),
    ("player", "transfer_captaincy", {"userId": "$captain_id"}, OWN_TEAM),
    ("player", "accept_pending_membership", None, OWN_TEAM | {"user_id": "applicant_id"}),
]


@pytest.mark.parametrize(("caller_name", "operation_id", "body", "path_ids"), CASES)
def test_foreign_id_changes_nothing(scenario, caller_name, operation_id, body, path_ids):
    client = scenario.clients[caller_name]

    response = OPERATIONS[operation_id].send_request(client, scenario.ids, body, path_ids)

    # Deleting what the caller's resource does not contain succeeds, like a repeated deletion.
    is_deletion = response.request.method == "DELETE"
    assert response.is_client_error or (is_deletion and response.is_success), response.text
    assert scenario.list_changed_tables() == []

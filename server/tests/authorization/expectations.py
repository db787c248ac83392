"""What each operation answers to users who are unrelated to its resource.

A path parameter takes the scenario's id of the same name, unless `path_ids` names another.
In a body, "$name" is the scenario's id of that name.
"""

from tests.authorization import bodies
from tests.authorization.outcomes import (
    ALLOWED,
    IGNORED,
    REJECTED,
    Expectation,
    expect_any_owner,
    expect_any_player,
    expect_only,
    expect_public,
    expect_signed_in,
    expect_venue_owner,
    share_expectation,
)
from tests.support.venues import FIELD_REQUEST

ACCOUNT_EXPECTATIONS = {
    **share_expectation(expect_public(), "get_app_config list_regions"),
    "locate_region": expect_public({"lat": 40.46, "lng": -3.69}),
    "request_email_code": expect_public(bodies.EMAIL),
    "sign_in_with_email": expect_public(bodies.EMAIL | {"code": "123456"}, REJECTED),
    "sign_in_with_social_code": expect_public(
        {"code": "a" * 43, "codeVerifier": "b" * 43}, REJECTED
    ),
    **share_expectation(
        expect_signed_in(),
        """sign_out get_account export_account_data get_deletion_preview
        upload_image list_blocked_players get_player_block block_player unblock_player
        list_notifications get_unread_count mark_all_notifications_read
        get_notification_preferences get_calendar_subscription create_calendar_subscription
        revoke_calendar_subscription list_nearby_players list_nearby_teams get_player
        get_player_profile list_rankings get_own_rank get_home get_unread_counts""",
    ),
    "update_account": expect_signed_in({"nickname": "Renamed"}),
    "complete_onboarding": Expectation(IGNORED, IGNORED, bodies.ONBOARDING),
    # The owner has an upcoming booking to settle first.
    "request_deletion_code": Expectation(ALLOWED, REJECTED),
    "delete_account": Expectation(REJECTED, REJECTED, {"code": "123456"}),
    "set_notification_preference": expect_signed_in({"isEnabled": False}),
    "register_push_device": expect_signed_in({"token": "device"}),
    "mark_notification_read": expect_only("captain", player=IGNORED, owner=IGNORED),
    "create_report": expect_only(
        "teammate", {"targetKind": "message", "targetId": "$message_id", "reason": "spam"}
    ),
}

BOOKING_EXPECTATIONS = {
    **share_expectation(
        expect_signed_in(),
        """search_fields get_field get_slot_grid get_field_user_state add_favourite_field
        remove_favourite_field list_bookings""",
    ),
    "record_banner_event": expect_signed_in({"kind": "tap"}),
    "create_booking": expect_only(
        "captain", bodies.SLOT_RANGE | {"teamId": "$team_id"}, player=REJECTED, owner=REJECTED
    ),
    **share_expectation(
        expect_only("captain"),
        """get_booking get_rebooking_offer get_cancellation_quote cancel_booking
        get_booking_match get_reservation_invitation""",
    ),
    "release_hold": expect_only("opponent", booking_id="hold_id"),
    "create_payment": expect_only("opponent", {"bookingId": "$hold_id", "kind": "full"}),
    "refresh_payment": expect_only("opponent"),
    "reply_to_reservation": expect_only("captain", {"accepts": True}),
    "create_slot_alert": expect_signed_in(bodies.BOOKED_SLOT),
    "delete_slot_alert": expect_only("captain", player=IGNORED, owner=IGNORED),
    **share_expectation(
        expect_signed_in(), "list_nearby_challenges list_my_challenges get_challenge"
    ),
    "get_challenge_quote": expect_signed_in(fieldId="field_id"),
    "get_challenge_of_booking": expect_only("poster", booking_id="challenge_booking_id"),
    "create_challenge": expect_only("poster", bodies.CHALLENGE),
    "accept_challenge": expect_only("acceptor", {"teamId": "$acceptor_team_id"}),
    "pay_challenge_half": expect_only(
        "poster", player=REJECTED, owner=REJECTED, challenge_id="accepted_challenge_id"
    ),
    **share_expectation(
        expect_only("poster"),
        "cancel_challenge create_challenge_mandate refresh_challenge_mandate",
    ),
}

TEAM_EXPECTATIONS = {
    **share_expectation(
        expect_signed_in(),
        """list_my_teams get_team get_team_record get_team_inbox list_conversations
        get_unread_message_count""",
    ),
    "create_team": expect_any_player(bodies.NAME),
    "request_to_join_team": expect_any_player(),
    "get_team_by_code": expect_signed_in(code="team_code"),
    "join_team_by_code": expect_any_player(code="team_code"),
    "update_team": expect_only("captain", bodies.NAME),
    "invite_to_team": expect_only("captain", {"username": "$opponent_username"}),
    "transfer_captaincy": expect_only("captain", {"userId": "$teammate_id"}),
    "remove_team_member": expect_only("captain", user_id="teammate_id"),
    **share_expectation(
        expect_only("captain", user_id="applicant_id"),
        """accept_pending_membership discard_pending_membership accept_guest_request
        discard_guest_request""",
    ),
    **share_expectation(
        expect_only("captain"),
        "create_team_invite_link revoke_team_invite_link get_conversation list_chat_messages",
    ),
    "mark_conversation_read": expect_only("teammate", {"sequence": 1}),
}

MATCH_EXPECTATIONS = {
    **share_expectation(expect_signed_in(), "list_matches list_vacancies get_vacancy"),
    **share_expectation(
        expect_only("captain"),
        """get_match get_attendance create_match_invite_link revoke_match_invite_link
        get_match_calendar_links get_cost_split get_match_vacancy close_vacancy
        send_share_reminder""",
    ),
    "reply_to_match": expect_only("teammate", {"reply": "out"}),
    "get_match_invitation": expect_signed_in(code="match_code"),
    "join_match_by_code": expect_any_player(code="match_code"),
    "remove_match_invitee": expect_only("captain", user_id="invitee_id"),
    "publish_vacancy": expect_only("captain", {"playerCount": 2, "cost": "5"}),
    "create_guest_request": expect_any_player({}),
    "request_cost_shares": expect_only("captain", {}),
    "create_share_payment": expect_only("teammate"),
    "settle_share_in_cash": expect_only(
        "captain", {"expectedAmount": "$share_amount"}, user_id="teammate_id"
    ),
    "clear_share_cash": expect_only("captain", user_id="teammate_id"),
    **share_expectation(
        expect_only("captain", match_id="past_match_id"), "get_match_result get_match_rating"
    ),
    "create_rating": expect_only("captain", {"matchId": "$past_match_id"}),
    "report_result": expect_only("captain", bodies.SCORE, match_id="past_match_id"),
    "agree_with_result": expect_only(
        "opponent", {"reportId": "$report_id"}, match_id="past_match_id"
    ),
    "dispute_result": expect_only(
        "opponent",
        {"reportId": "$report_id", "result": bodies.SCORE, "reason": "The last goal was late."},
        match_id="past_match_id",
    ),
}

TOURNAMENT_EXPECTATIONS = {
    **share_expectation(
        expect_signed_in(),
        """list_tournaments get_tournament list_tournament_fixtures list_tournament_leaders""",
    ),
    **share_expectation(
        expect_signed_in(tournament_id="finished_tournament_id"),
        "get_celebration mark_celebration_seen",
    ),
    "create_tournament": expect_any_owner(bodies.NAME),
    **share_expectation(
        expect_venue_owner(bodies.NAME, tournament_id="draft_id"),
        "update_tournament add_ghost_team",
    ),
    **share_expectation(
        expect_venue_owner(tournament_id="draft_id"),
        "delete_tournament admit_tournament_entry remove_tournament_entry generate_fixtures",
    ),
    "request_tournament_entry": expect_only(
        "poster", tournament_id="draft_id", team_id="poster_team_id"
    ),
    "set_entry_seed": expect_venue_owner(
        {"seed": 1}, tournament_id="draft_id", team_id="draft_entrant_id"
    ),
    "withdraw_tournament_entry": expect_venue_owner(team_id="entrant_id"),
    "deduct_points": expect_venue_owner({"teamId": "$entrant_id", "points": 1, "reason": "Late"}),
    "restore_points": expect_venue_owner(),
    "finish_tournament": expect_venue_owner(tournament_id="played_tournament_id"),
    "schedule_round": expect_venue_owner(bodies.ROUND, round_number="unscheduled_round_number"),
    "schedule_fixture": expect_venue_owner(
        {"date": "2027-01-20", "time": "19:30", "venueName": "Park"}, match_id="fixture_id"
    ),
    "postpone_fixture": expect_venue_owner(match_id="fixture_id"),
    "set_fixture_result": expect_venue_owner(bodies.SCORE, match_id="past_fixture_id"),
    "award_walkover": expect_venue_owner({"absence": "home"}, match_id="past_fixture_id"),
}

OWNER_EXPECTATIONS = {
    **share_expectation(
        expect_any_owner(),
        "list_owner_complexes list_time_zones list_campaigns get_campaign_options",
    ),
    "create_complex": expect_any_owner(bodies.COMPLEX),
    **share_expectation(
        expect_venue_owner(),
        """get_revenue get_month_statistics get_today_bookings get_settlement
        list_settlement_lines export_settlement get_schedule get_price_preview add_field_photo
        remove_field_photo get_owner_booking cancel_owner_booking""",
    ),
    **share_expectation(
        expect_venue_owner(complex_id="draft_complex_id"),
        "connect_payout_account refresh_payout_account",
    ),
    "update_complex": expect_venue_owner(bodies.COMPLEX),
    "skip_setup_step": expect_venue_owner({"step": "prices"}),
    "set_complex_publication": expect_venue_owner({"isPublished": False}),
    **share_expectation(expect_venue_owner(FIELD_REQUEST), "create_field update_field"),
    "set_field_activation": expect_venue_owner({"isActive": False}),
    "set_field_photo_order": expect_venue_owner({"photoIds": ["$photo_id"]}),
    "set_price_rules": expect_venue_owner({"rules": [], "baseVersion": "$price_version"}),
    "block_slots": expect_venue_owner({"slots": [bodies.SLOT]}),
    "unblock_slots": expect_venue_owner({"slots": [bodies.BLOCKED_SLOT]}),
    **share_expectation(expect_venue_owner(bodies.CLOSURE), "preview_closure create_closure"),
    **share_expectation(
        expect_venue_owner(bodies.RESERVATION), "preview_reservation create_reservation"
    ),
    "update_booking_customer": expect_venue_owner(
        {"customerName": "Ana"}, booking_id="desk_booking_id"
    ),
    "end_booking_series": expect_venue_owner(booking_id="desk_booking_id"),
    "move_owner_booking": expect_venue_owner(bodies.SLOT),
    "record_venue_payment": expect_venue_owner(
        {"amount": "10", "expectedBalance": 10000}, booking_id="unpaid_desk_booking_id"
    ),
    "undo_venue_payment": expect_venue_owner(
        booking_id="desk_booking_id", payment_id="venue_payment_id"
    ),
    "create_campaign": expect_only("venue_owner", bodies.CAMPAIGN, owner=REJECTED),
    "update_campaign": expect_venue_owner(bodies.CAMPAIGN),
    "set_campaign_status": expect_venue_owner({"status": "paused"}),
}

EXPECTATIONS = (
    ACCOUNT_EXPECTATIONS
    | BOOKING_EXPECTATIONS
    | TEAM_EXPECTATIONS
    | MATCH_EXPECTATIONS
    | TOURNAMENT_EXPECTATIONS
    | OWNER_EXPECTATIONS
)

from datetime import timedelta

import pytest
from sqlalchemy import select
from starlette.websockets import WebSocketDisconnect

from dev.factories import add_entity
from kickslot.accounts.models import User
from kickslot.chat.models import ChatMessage
from kickslot.core.email import Email
from kickslot.privacy.deletion import erase_account
from kickslot.safety.models import Report
from kickslot.venues.models import Field
from tests.support.accounts import sign_in_by_email
from tests.support.backoffice import list_audit_entries
from tests.support.booking_rows import update_row
from tests.support.bookings import (
    SATURDAY_EVENING,
    create_paid_booking,
    get_booking,
    get_slot_status,
    hold_slot,
    start_payment,
)
from tests.support.campaigns import add_image, create_campaign, list_headlines
from tests.support.challenges import Captain
from tests.support.chat import add_messages, list_chat_notifications, list_texts, receive_reply
from tests.support.client import list_notification_titles, read_json
from tests.support.teams import create_team, get_team

MARKUP_NAME = "<img src=x onerror=alert(1)>"


@pytest.fixture
def add_report(runtime, other_player, player):
    def add_report(target_kind, target_id):
        values = {
            "reporter_id": other_player.user.id,
            "reported_user_id": player.user.id,
            "target_kind": target_kind,
            "target_id": target_id,
            "reason": "spam",
        }
        with runtime.begin_transaction() as transaction:
            return f"/reports/{add_entity(transaction, Report, values).id}"

    return add_report


@pytest.fixture
def message(runtime, player, other_player):
    add_messages(runtime, player, create_team(player, other_player).id, "Cheap boots here")
    with runtime.begin_read() as transaction:
        return transaction.session.scalars(select(ChatMessage)).one()


def suspend_user(admin, client):
    admin.submit(f"/users/{client.id}/suspend", reason="spam")


def test_hidden_message_leaves_the_chat_and_its_notification(admin, message, other_player):
    admin.submit(f"/reports/messages/{message.id}/visibility", isHidden="true")

    assert list_texts(other_player, message.conversation_id) == []
    assert list_chat_notifications(other_player) == []


def test_hiding_tells_an_open_chat_to_refetch(admin, message, other_player):
    paths = other_player.test_client.app.openapi()["paths"]
    list_tags = paths["/chats/{conversation_id}/messages"]["get"]["tags"]

    with other_player.open_socket() as socket:
        receive_reply(socket, "connected")
        admin.submit(f"/reports/messages/{message.id}/visibility", isHidden="true")

        assert set(list_tags) & set(receive_reply(socket, "resources.changed")["data"]["tags"])


def test_hiding_upholds_the_report(admin, message, add_report):
    report_path = add_report("message", message.id)

    admin.submit(f"/reports/messages/{message.id}/visibility", isHidden="true")

    assert "Reported message Upheld" in admin.read_page(report_path)


def test_hidden_message_can_be_shown_again(admin, message, other_player):
    for is_hidden in ("true", "false"):
        admin.submit(f"/reports/messages/{message.id}/visibility", isHidden=is_hidden)

    assert list_texts(other_player, message.conversation_id) == ["Cheap boots here"]


def test_dismissal_moves_the_report_to_its_tab(admin, message, add_report):
    admin.submit(f"{add_report('message', message.id)}/close", status="dismissed")

    assert "No reports here" in admin.read_page("/reports")
    assert "Cheap boots here" in admin.read_page("/reports", tab="dismissed")


def test_report_of_a_deleted_target_still_opens(admin, add_report, region):
    assert "No longer exists" in admin.read_page(add_report("message", region.id))


def test_deleted_users_pages_open_without_their_identity(runtime, admin, player, add_report):
    team = create_team(player)
    report_paths = [add_report("player", player.user.id), add_report("team", team.id)]
    for action in ("suspend", "restore"):
        admin.submit(f"/users/{player.id}/{action}", reason="spam")

    with runtime.begin_transaction() as transaction:
        erase_account(transaction, transaction.session.get_one(User, player.user.id))

    paths = [*report_paths, f"/users/{player.id}", f"/teams/{team.id}", "/reports", "/"]
    text = " ".join(map(admin.read_page, paths))
    traces = ("Dani", player.user.username, "deleted.invalid", "None")
    assert [trace for trace in traces if trace in text] == []


def test_hidden_teams_challenge_is_not_announced(
    runtime, admin, player, other_player, field, run_jobs
):
    create_team(other_player)
    captain = Captain(runtime, player, "Offensive")
    captain.post_challenge(field)

    admin.submit(f"/reports/teams/{captain.team.id}/visibility", isHidden="true")
    run_jobs()

    assert list_notification_titles(other_player) == []


def test_removing_a_banners_image_deletes_it_with_its_campaign(
    runtime, admin, owner, field, add_report
):
    campaign = create_campaign(runtime, owner, field)
    report_path = add_report("banner", campaign["id"])

    admin.submit(f"/reports/images/{campaign['image']['id']}/remove")

    assert owner.get(campaign["image"]["detailUrl"]).status_code == 404
    assert "Upheld" in admin.read_page(report_path)


def test_suspended_captain_is_replaced(admin, player, other_player):
    team = create_team(player, other_player)
    suspend_user(admin, player)
    assert "Replace captain" in admin.read_page(f"/teams/{team.id}")

    admin.submit(f"/teams/{team.id}/replace-captain")

    assert get_team(other_player, team)["relation"] == "captain"


def test_active_captain_is_not_replaced(admin, player, other_player):
    team = create_team(player, other_player)

    assert admin.post(f"/teams/{team.id}/replace-captain").status_code == 409


def test_hidden_team_is_not_found_by_others(admin, player, other_player):
    team = create_team(player)

    admin.submit(f"/reports/teams/{team.id}/visibility", isHidden="true")

    assert other_player.get(f"/teams/{team.id}").status_code == 404


def test_hidden_campaign_shows_no_banner(runtime, admin, owner, field, player, add_report):
    campaign = create_campaign(runtime, owner, field)
    report_path = add_report("banner", campaign["id"])

    admin.submit(f"/reports/campaigns/{campaign['id']}/visibility", isHidden="true")

    assert list_headlines(player) == []
    assert "Show campaign again" in admin.read_page(report_path)


def test_removed_image_is_gone_wherever_it_was_used(runtime, admin, owner, field):
    image_id = add_image(runtime, owner)
    update_row(runtime, User, owner.id, photo_id=image_id)
    update_row(runtime, Field, field.id, photo_ids=[image_id])

    admin.submit(f"/reports/images/{image_id}/remove")

    assert read_json(owner.get("/me"))["photo"] is None
    assert read_json(owner.get(f"/fields/{field.id}"))["photos"] == []
    assert owner.get(f"/images/{image_id}/list").status_code == 404


def test_suspension_revokes_the_token_and_closes_the_socket(admin, player):
    with player.open_socket() as socket:
        receive_reply(socket, "connected")

        suspend_user(admin, player)

        with pytest.raises(WebSocketDisconnect) as error:
            receive_reply(socket)
    assert (error.value.code, player.get("/me").status_code) == (4401, 401)


def test_suspended_user_signs_in_only_once_restored(admin, player, anonymous_client, inbox):
    suspend_user(admin, player)
    refused_response = sign_in_by_email(anonymous_client, inbox, player.user.email)

    admin.submit(f"/users/{player.id}/restore")

    assert refused_response.status_code == 403
    assert sign_in_by_email(anonymous_client, inbox, player.user.email).status_code == 200


def test_suspension_frees_the_hold_and_refunds_its_late_payment(
    admin, player, other_player, field, processor
):
    payment = start_payment(player, hold_slot(player, field))

    suspend_user(admin, player)
    processor.approve(payment)

    assert get_slot_status(other_player, field) == "free"
    assert processor.list_refunded_amounts() == [4860]


def test_suspension_cancels_an_unconfirmed_challenge_and_its_mandate(
    runtime, admin, player, other_player, field, processor
):
    poster, opponent = Captain(runtime, player, "Wolves"), Captain(runtime, other_player, "Rovers")
    challenge = poster.post_challenge(field)
    poster.authorize_mandate(challenge, processor)

    suspend_user(admin, player)

    assert opponent.request_acceptance(challenge).status_code == 409
    assert get_slot_status(other_player, field) == "free"


def test_suspended_complex_cancels_holds_and_keeps_confirmed_bookings(
    admin, player, other_player, field, processor
):
    booking = create_paid_booking(player, processor, field)
    hold = hold_slot(other_player, field, SATURDAY_EVENING + timedelta(hours=1))

    admin.submit(f"/complexes/{field.complex_id}/suspend", reason="safety_concern")

    assert read_json(player.get("/fields"))["items"] == []
    assert get_booking(other_player, hold)["status"] == "cancelled"
    assert booking["reference"] in admin.read_page(f"/complexes/{field.complex_id}")


def test_restored_complex_is_listed_again(admin, player, field):
    admin.submit(f"/complexes/{field.complex_id}/suspend", reason="safety_concern")

    admin.submit(f"/complexes/{field.complex_id}/restore")

    assert len(read_json(player.get("/fields"))["items"]) == 1


def test_owners_complexes_follow_their_suspension(admin, owner, player, field):
    suspend_user(admin, owner)
    suspended_items = read_json(player.get("/fields"))["items"]

    admin.submit(f"/users/{owner.id}/restore")

    assert (len(suspended_items), len(read_json(player.get("/fields"))["items"])) == (0, 1)


def test_audit_log_stores_no_identity(runtime, admin, player):
    suspend_user(admin, player)

    [entry] = list_audit_entries(runtime)
    assert (entry.summary, entry.target_id) == ("User suspended: spam", player.user.id)


def test_markup_in_a_team_name_is_text_in_the_back_office(admin, player, add_report):
    team = create_team(player, name=MARKUP_NAME)
    report_path = add_report("team", team.id)
    admin.submit(f"/reports/teams/{team.id}/visibility", isHidden="true")
    paths = [report_path, f"/teams/{team.id}", f"/users/{player.id}", "/audit-log", "/"]

    for path in paths:
        assert MARKUP_NAME not in admin.get(path).text
        assert MARKUP_NAME in admin.read_page(path)


def test_markup_in_a_team_name_is_text_in_emails(
    runtime, player, other_player, field, inbox, run_jobs
):
    challenge = Captain(runtime, player, "Wolves").post_challenge(field)
    Captain(runtime, other_player, MARKUP_NAME).accept_challenge(challenge)
    run_jobs()

    [sent] = inbox.list_messages("email", player.user.email)
    html = Email(sent["recipient"], sent["subject"], sent["text"]).render_html()

    assert MARKUP_NAME not in html
    assert "&lt;img src=x onerror=alert(1)&gt;" in html

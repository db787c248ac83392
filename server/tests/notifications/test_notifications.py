from datetime import timedelta

import pytest

from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from tests.support.client import list_notification_titles, read_json


@pytest.fixture
def notify_client(runtime, clock):
    def notify_client(client, title="Paid", **options):
        clock.advance_time(timedelta(seconds=1))
        with runtime.begin_transaction() as transaction:
            content = {"title": title, "body": "Body", "link": "/bookings"}
            notify_users(
                transaction, [client.user.id], NotificationKind.PAYMENT, **content, **options
            )

    return notify_client


def get_unread_count(client):
    return read_json(client.get("/notifications/unread-count"))["unreadCount"]


def get_latest_id(client):
    return read_json(client.get("/notifications"))["items"][0]["id"]


def register_device(client):
    read_json(client.put("/me/push-device", {"token": "device"}))


def list_push_titles(inbox):
    return [push["title"] for push in inbox.list_messages("push", "device")]


def test_inbox_is_paginated_newest_first(player, notify_client):
    for title in ["First", "Second", "Third"]:
        notify_client(player, title)

    first_page = read_json(player.get("/notifications", limit=2))
    last_page = read_json(player.get("/notifications", limit=2, cursor=first_page["nextCursor"]))

    titles = [item["title"] for item in first_page["items"] + last_page["items"]]
    assert (titles, last_page["nextCursor"]) == (["Third", "Second", "First"], None)


def test_reading_one_leaves_others_unread(player, notify_client):
    notify_client(player)
    notify_client(player)

    read_json(player.post(f"/notifications/{get_latest_id(player)}/read"))

    assert get_unread_count(player) == 1


def test_reading_all_affects_only_caller(player, other_player, notify_client):
    notify_client(player)
    notify_client(other_player)

    read_json(player.post("/notifications/read"))

    assert (get_unread_count(player), get_unread_count(other_player)) == (0, 1)


def test_other_user_cannot_see_or_mark_notification(player, other_player, notify_client):
    notify_client(player)

    other_player.post(f"/notifications/{get_latest_id(player)}/read")

    assert list_notification_titles(other_player) == []
    assert get_unread_count(player) == 1


def test_collapse_key_replaces_earlier_notification(player, notify_client):
    notify_client(player, "First", collapse_key="chat")
    notify_client(player, "Second", collapse_key="chat")

    assert list_notification_titles(player) == ["Second"]


def test_only_notification_with_email_text_is_emailed(player, notify_client, run_jobs, inbox):
    notify_client(player, "Chat")
    notify_client(player, "Refund", email_text="We refunded you.")

    run_jobs()

    emails = inbox.list_messages("email", player.user.email)
    assert [email["subject"] for email in emails] == ["Refund"]


def test_device_registered_twice_gets_one_push(player, notify_client, run_jobs, inbox):
    register_device(player)
    register_device(player)
    notify_client(player)

    run_jobs()

    assert list_push_titles(inbox) == ["Paid"]


def test_device_belongs_to_its_latest_user(player, other_player, notify_client, run_jobs, inbox):
    register_device(player)
    register_device(other_player)
    notify_client(player, "For Dani")
    notify_client(other_player, "For Marta")

    run_jobs()

    assert list_push_titles(inbox) == ["For Marta"]


def test_sign_out_stops_pushes(player, notify_client, run_jobs, inbox):
    register_device(player)
    read_json(player.post("/auth/sign-out"))
    notify_client(player)

    run_jobs()

    assert list_push_titles(inbox) == []


def test_notification_is_deleted_after_180_days(player, notify_client, clock, run_jobs):
    notify_client(player)
    clock.advance_time(timedelta(days=181))

    run_jobs()

    assert list_notification_titles(player) == []


def set_preference(client, kind, is_enabled):
    read_json(client.put(f"/me/notification-preferences/{kind}", {"isEnabled": is_enabled}))


def test_muted_kind_reaches_the_inbox_and_email_without_a_push(
    player, notify_client, run_jobs, inbox
):
    register_device(player)
    set_preference(player, "payment", is_enabled=False)

    notify_client(player, "Refund", email_text="Your refund")
    run_jobs()

    assert list_push_titles(inbox) == []
    assert list_notification_titles(player) == ["Refund"]
    assert [email["subject"] for email in inbox.list_messages("email")] == ["Refund"]


def test_muting_affects_only_that_kind_and_user(
    player, other_player, notify_client, run_jobs, inbox
):
    register_device(player)
    set_preference(player, "chat", is_enabled=False)
    set_preference(other_player, "payment", is_enabled=False)

    notify_client(player)
    run_jobs()

    assert list_push_titles(inbox) == ["Paid"]


def test_preferences_list_the_kinds_that_are_still_muted(player):
    for kind in ["chat", "team", "chat"]:
        set_preference(player, kind, is_enabled=False)

    set_preference(player, "team", is_enabled=True)

    assert read_json(player.get("/me/notification-preferences")) == {"mutedKinds": ["chat"]}

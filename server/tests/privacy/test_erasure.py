from datetime import timedelta

import pytest

from dev import factories
from kickslot.accounts.models import Role, SocialIdentity, User
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from tests.support.bookings import SATURDAY_EVENING, create_paid_booking
from tests.support.campaigns import add_image, create_campaign, list_headlines
from tests.support.challenges import Captain
from tests.support.chat import add_messages, list_texts
from tests.support.client import list_notification_titles, read_json
from tests.support.privacy import delete_account, find_tables_containing
from tests.support.schedule import (
    ONE_HOUR,
    ONE_WEEK,
    enter_bookings,
    get_owner_booking,
    request_block,
    request_reservation,
)
from tests.support.teams import create_match, create_team, get_match
from tests.support.tournaments import TournamentDriver

IDENTITY = {"email": "secret.mail@kickslot.test", "username": "zeta_99", "nickname": "Ñoño (Z)"}
NAMES = tuple(IDENTITY.values())


@pytest.fixture
def leaver(create_client):
    return create_client(**IDENTITY)


@pytest.fixture
def rich_history(runtime, clock, run_jobs, processor, leaver, other_player, owner, field):
    team = create_team(leaver, other_player, name="Ñoño (Z) FC")
    read_json(leaver.post(f"/teams/{create_team(other_player).id}/requests"))
    match = create_match(leaver, processor, field, team)
    add_messages(runtime, other_player, team.id, "Thanks ñoño (z), @zeta_99!")
    add_messages(runtime, leaver, match["id"], "Write to secret.mail@kickslot.test")
    reservation = read_json(
        request_reservation(
            owner, field, SATURDAY_EVENING + ONE_HOUR, customerName="Ñoño (Z)", username="zeta_99"
        )
    )
    read_json(leaver.post(f"/reservations/{reservation['id']}/reply", {"accepts": True}))
    enter_bookings(owner, field, SATURDAY_EVENING + 2 * ONE_HOUR, customerName="Ñoño (Z) and co")
    read_json(request_block(owner, field, [SATURDAY_EVENING - ONE_HOUR], "Kept for zeta_99"))
    cancelled_booking = create_paid_booking(leaver, processor, field, SATURDAY_EVENING + ONE_WEEK)
    read_json(leaver.post(f"/bookings/{cancelled_booking['id']}/cancel"))
    report = {"targetKind": "player", "reason": "other", "note": "About Ñoño (Z)"}
    read_json(other_player.post("/reports", report | {"targetId": leaver.id}))
    read_json(leaver.post("/reports", report | {"targetId": other_player.id}))
    read_json(leaver.patch("/me", {"bio": "I am Ñoño (Z)"}))
    challenger = Captain(runtime, leaver, "Second team")
    challenger.post_challenge(field, SATURDAY_EVENING - 2 * ONE_HOUR, note="Ask for zeta_99")
    clock.advance_time(ONE_WEEK)
    run_jobs()
    with runtime.begin_transaction() as transaction:
        identity = {"user_id": leaver.user.id, "issuer": "oidc", "subject": IDENTITY["email"]}
        factories.add_entity(transaction, SocialIdentity, identity)
        content = {"title": "Ñoño (Z)", "body": "", "link": "/", "email_text": "By Ñoño (Z)"}
        notify_users(
            transaction, [leaver.user.id, owner.user.id], NotificationKind.VENUE, **content
        )


@pytest.mark.usefixtures("rich_history")
def test_names_are_in_no_table_after_deletion(runtime, inbox, leaver):
    assert find_tables_containing(runtime, *NAMES) >= {
        *("users", "notifications", "outbox_messages", "social_identities", "reservations"),
        *("chat_messages", "reports", "teams", "blocks", "challenges"),
    }

    delete_account(leaver, inbox)

    assert find_tables_containing(runtime, *NAMES) == set()


@pytest.mark.usefixtures("rich_history")
def test_jobs_after_deletion_bring_no_name_back(runtime, inbox, leaver, run_jobs):
    delete_account(leaver, inbox)

    run_jobs()

    assert find_tables_containing(runtime, *NAMES) == set()


def test_owners_names_and_phone_are_in_no_table_after_deletion(
    runtime, inbox, region, create_client, player
):
    owner = create_client(role=Role.OWNER, **IDENTITY)
    with runtime.begin_transaction() as transaction:
        columns = {"name": "Campos Ñoño (Z)", "phone": "+34 699 123 456"}
        complex_ = factories.add_complex(transaction, owner.user, region, **columns)
        field = factories.add_field(transaction, complex_)
    create_campaign(runtime, owner, field, headline="Play with zeta_99")

    delete_account(owner, inbox)

    assert find_tables_containing(runtime, *NAMES, columns["phone"]) == set()
    assert list_headlines(player) == []


def test_uploaded_images_are_erased(runtime, inbox, leaver, other_player):
    image_id = add_image(runtime, leaver)
    create_team(leaver, other_player, crest_id=image_id)

    delete_account(leaver, inbox)

    assert find_tables_containing(runtime, image_id) == set()


def test_payments_stay_without_the_identity(clock, inbox, processor, leaver, owner, field):
    booking = create_paid_booking(leaver, processor, field)
    clock.advance_time(ONE_WEEK)

    delete_account(leaver, inbox)

    kept_booking = get_owner_booking(owner, booking["id"])
    assert [payment["amount"] for payment in kept_booking["payments"]] == [4860]
    assert kept_booking["customer"]["name"] == "Former player"


def test_notification_with_an_earlier_nickname_is_erased(runtime, inbox, leaver, other_player):
    team = create_team(other_player, leaver)
    add_messages(runtime, leaver, team.id, "Hello")
    read_json(leaver.post(f"/teams/{create_team(other_player).id}/requests"))
    read_json(leaver.patch("/me", {"nickname": "Renamed"}))

    delete_account(leaver, inbox)

    assert list_notification_titles(other_player) == []


def test_only_whole_words_are_redacted(runtime, inbox, create_client, other_player):
    leaver = create_client(nickname="Ana")
    team = create_team(other_player, leaver)
    add_messages(runtime, other_player, team.id, "Ana, bring a banana mañana")

    delete_account(leaver, inbox)

    assert list_texts(other_player, team.id) == ["Former player, bring a banana mañana"]


def test_nickname_of_a_namesake_is_not_redacted(runtime, inbox, create_client, other_player):
    leaver, namesake = create_client(username="ana", nickname="Ana"), create_client(nickname="Ana")
    team = create_team(other_player, leaver, namesake)
    add_messages(runtime, other_player, team.id, "Ana is in goal, not @ana")

    delete_account(leaver, inbox)

    assert list_texts(other_player, team.id) == ["Ana is in goal, not Former player"]


def test_unrelated_users_text_is_not_redacted(runtime, inbox, create_client, other_player):
    leaver = create_client(nickname="Goal")
    team = create_team(other_player)
    add_messages(runtime, other_player, team.id, "What a goal")

    delete_account(leaver, inbox)

    assert list_texts(other_player, team.id) == ["What a goal"]


def test_email_and_username_are_redacted_in_unrelated_users_text(
    runtime, inbox, leaver, other_player
):
    team = create_team(other_player)
    add_messages(runtime, other_player, team.id, "Ask @Zeta_99, or secret.mail@kickslot.test.")

    delete_account(leaver, inbox)

    assert list_texts(other_player, team.id) == ["Ask Former player, or Former player."]


def test_longer_email_and_username_are_not_redacted(runtime, inbox, leaver, other_player):
    team = create_team(other_player, leaver)
    text = "Ask @zeta_99.b, top.secret.mail@kickslot.test or secret.mail@kickslot.test.uk"
    add_messages(runtime, other_player, team.id, text)

    delete_account(leaver, inbox)

    assert list_texts(other_player, team.id) == [text]


def test_ghost_teams_contact_is_erased(runtime, inbox, leaver, owner):
    ghost_team = {"name": "Ghosts", "contact": "Ñoño (Z), secret.mail@kickslot.test"}
    read_json(TournamentDriver(owner).post("/ghost-teams", ghost_team))

    delete_account(leaver, inbox)

    assert find_tables_containing(runtime, *NAMES) == set()


def test_challenge_announcement_to_an_unrelated_user_is_redacted(
    runtime, inbox, run_jobs, leaver, other_player, field
):
    create_team(other_player)
    Captain(runtime, leaver, "Ñoño (Z) FC").post_challenge(field)
    run_jobs()
    assert "notifications" in find_tables_containing(runtime, *NAMES)

    delete_account(leaver, inbox)

    assert find_tables_containing(runtime, *NAMES) == set()


def test_profile_is_cleared(runtime, inbox, leaver):
    read_json(leaver.patch("/me", {"position": "goalkeeper", "foot": "left", "bio": "Safe hands"}))

    delete_account(leaver, inbox)

    with runtime.begin_read() as transaction:
        user = transaction.session.get_one(User, leaver.user.id)
        assert (user.position, user.foot, user.bio, user.region_id) == (None, None, None, None)


def test_unlinked_upcoming_customer_keeps_their_name(clock, inbox, processor, leaver, owner, field):
    create_paid_booking(leaver, processor, field)
    clock.advance_time(timedelta(days=6))
    [booking] = enter_bookings(owner, field, SATURDAY_EVENING + ONE_WEEK, customerName="Ñoño (Z)")

    delete_account(leaver, inbox)

    assert get_owner_booking(owner, booking["id"])["customer"]["name"] == "Ñoño (Z)"


def test_past_line_up_keeps_an_anonymous_entry(
    clock, inbox, processor, leaver, other_player, field
):
    match = create_match(leaver, processor, field, create_team(leaver, other_player))
    clock.advance_time(ONE_WEEK)

    delete_account(leaver, inbox)

    line_up = get_match(other_player, match)["lineUp"]
    assert sorted(entry["user"]["nickname"] for entry in line_up) == ["Former player", "Marta"]

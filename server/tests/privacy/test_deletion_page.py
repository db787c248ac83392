import pytest

from tests.support.bookings import create_paid_booking
from tests.support.privacy import find_tables_containing, read_latest_code


def submit_email(client, email):
    return client.post("/delete-account", data={"email": email})


def submit_code(client, email, code):
    return client.post("/delete-account/confirmation", data={"email": email, "code": code})


def test_page_says_what_goes_and_what_stays(anonymous_client):
    page = anonymous_client.get("/delete-account").text

    assert "Your email, username, nickname and photos" in page
    assert "Past bookings, payments and refunds" in page


def test_emailed_code_deletes_the_account(anonymous_client, inbox, player):
    submit_email(anonymous_client, f" {player.user.email.upper()} ")

    response = submit_code(anonymous_client, player.user.email, read_latest_code(inbox))

    assert "Your account is deleted" in response.text
    assert player.get("/me").status_code == 401


def test_page_does_not_reveal_whether_an_account_exists(anonymous_client, player):
    emails = [player.user.email, "nobody@kickslot.test"]

    known_page, unknown_page = (
        submit_email(anonymous_client, email).text.replace(email, "") for email in emails
    )

    assert known_page == unknown_page


def test_address_without_an_account_leaves_no_trace(runtime, anonymous_client, inbox):
    submit_email(anonymous_client, "nobody@kickslot.test")

    submit_code(anonymous_client, "nobody@kickslot.test", read_latest_code(inbox))

    assert find_tables_containing(runtime, "nobody@kickslot.test") == set()


@pytest.mark.parametrize("code", ["", "12", "000000"])
def test_invalid_code_shows_the_form_again(anonymous_client, player, code):
    response = submit_code(anonymous_client, player.user.email, code)

    assert (response.status_code, 'role="alert"' in response.text) == (422, True)
    assert player.get("/me").status_code == 200


def test_blockers_are_named_after_the_code(anonymous_client, inbox, processor, player, field):
    create_paid_booking(player, processor, field)
    submit_email(anonymous_client, player.user.email)

    response = submit_code(anonymous_client, player.user.email, read_latest_code(inbox))

    assert (response.status_code, "Field 1 at Arena Chamartín" in response.text) == (409, True)
    assert player.get("/me").status_code == 200


def test_markup_in_the_email_stays_text(anonymous_client):
    response = submit_email(anonymous_client, '"><b>x')

    assert (response.status_code, "<b>" in response.text) == (422, False)


def test_rate_limit_is_shown_on_the_page(anonymous_client):
    responses = [submit_email(anonymous_client, "nobody@kickslot.test") for _ in range(6)]

    assert (responses[-1].status_code, "5 codes an hour" in responses[-1].text) == (429, True)

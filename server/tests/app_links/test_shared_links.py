from uuid import uuid4

import pytest


@pytest.mark.parametrize(
    ("collection", "expected_title"),
    [
        ("fields", "Book this field"),
        ("tournaments", "Follow this tournament"),
        ("matches", "See your match"),
    ],
)
def test_page_links_to_its_screen(anonymous_client, collection, expected_title):
    app_path = f"{collection}/{uuid4()}"

    page = anonymous_client.get(f"/open/{app_path}").text

    assert f"<h1>{expected_title}</h1>" in page
    assert f'href="kickslot://{app_path}"' in page


def test_page_links_to_configured_store(runtime, anonymous_client, monkeypatch):
    monkeypatch.setattr(runtime.settings, "play_store_url", "https://store.test/kickslot")

    page = anonymous_client.get(f"/open/fields/{uuid4()}").text

    assert 'href="https://store.test/kickslot"' in page


@pytest.mark.parametrize(
    "app_path", ["bookings/5f0c1f0e-8c57-4d0b-9a53-3f6a2c1d7b11", "fields/not-an-id"]
)
def test_other_path_gets_no_link(anonymous_client, app_path):
    response = anonymous_client.get(f"/open/{app_path}")

    assert response.is_client_error
    assert "kickslot://" not in response.text

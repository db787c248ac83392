import logging
import socket
from threading import Thread

import httpx2
import pytest
import uvicorn
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from dev import factories
from kickslot.core.logs import JsonFormatter
from tests.support.accounts import map_errors_by_field
from tests.support.client import read_json

POSITION = {"lat": 40.456789, "lng": -3.698765}


@pytest.fixture
def south_region(runtime, region):
    """Overlaps `region`."""
    with runtime.begin_transaction() as transaction:
        return factories.add_region(transaction, name="Madrid South", lat=40.38)


@pytest.fixture
def live_url(anonymous_client):
    config = uvicorn.Config(anonymous_client.app, lifespan="off", log_config=None)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


def test_regions_are_listed_by_city_then_name(runtime, anonymous_client, south_region):
    with runtime.begin_transaction() as transaction:
        factories.add_region(transaction, name="Poblenou", city="Barcelona")

    names = [item["name"] for item in read_json(anonymous_client.get("/regions"))["items"]]

    assert names == ["Poblenou", "Madrid North", "Madrid South"]


@pytest.mark.parametrize(("lat", "expected"), [(40.43, "Madrid North"), (40.41, "Madrid South")])
def test_nearest_centre_wins_in_overlap(player, south_region, lat, expected):
    body = read_json(player.post("/regions/locate", {"lat": lat, "lng": -3.69}))

    assert body["region"]["name"] == expected


def test_position_outside_every_region_has_none(player):
    assert read_json(player.post("/regions/locate", {"lat": 40.56, "lng": -3.69})) == {
        "region": None
    }


def test_invalid_coordinates_are_refused(player):
    response = player.post("/regions/locate", {"lat": 91, "lng": "east"})

    assert list(map_errors_by_field(response)) == ["lat", "lng"]


def test_user_changes_region(player, south_region):
    read_json(player.patch("/me", {"regionId": str(south_region.id)}))

    assert read_json(player.get("/me"))["region"]["name"] == "Madrid South"


def test_coordinates_are_not_logged(player, live_url, caplog):
    caplog.set_level(logging.WARNING, logger="httpx2")
    caplog.set_level(logging.INFO)

    read_json(httpx2.post(f"{live_url}/regions/locate", json=POSITION))
    read_json(httpx2.get(f"{live_url}/fields", params=POSITION, headers=player.headers))

    log_text = "\n".join(map(JsonFormatter().format, caplog.records))
    assert '"route": "/regions/locate"' in log_text
    assert str(POSITION["lat"]) not in log_text


def test_database_errors_omit_coordinates(runtime):
    with runtime.begin_read() as transaction, pytest.raises(DBAPIError) as error:
        transaction.session.execute(text("SELECT :lat, 1 / 0"), POSITION)

    assert str(POSITION["lat"]) not in str(error.value)

"""Every input limit, on a real Uvicorn process that may allocate less than the largest input."""

import json
import re
import resource
import struct
import sys
import zlib
from contextlib import contextmanager, suppress
from datetime import timedelta
from pathlib import Path

import httpx2
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from faults.processes import HOST, find_free_port, wait_until_succeeds
from kickslot.websocket.schemas import MAX_FRAME_BYTES
from tests.authorization.snapshots import read_snapshot
from tests.support.bookings import SATURDAY_EVENING, hold_slot, request_hold
from tests.support.challenges import Captain
from tests.support.chat import build_message_frame
from tests.support.client import read_json
from tests.support.clock import START_TIME
from tests.support.live_server import LiveClock, run_module
from tests.support.teams import get_team
from tests.support.tournaments import TournamentDriver

MEBIBYTE = 1024 * 1024
HEADROOM_BYTES = 96 * MEBIBYTE
INPUT_MEBIBYTES = 128
HOUR = timedelta(hours=1)


def cap_memory(process_id):
    """Only Linux enforces such a limit. Elsewhere, the tests check the refusals without it."""
    if sys.platform == "linux":
        status_text = Path(f"/proc/{process_id}/status").read_text()
        limit = int(re.search(r"VmData:\s+(\d+)", status_text)[1]) * 1024 + HEADROOM_BYTES
        resource.prlimit(process_id, resource.RLIMIT_DATA, (limit, limit))


@pytest.fixture(scope="module")
def server(session_client, tmp_path_factory):
    """Directs every client at the capped process, which uses the tests' database."""
    port = find_free_port()
    arguments = f"uvicorn --factory dev.app:create_dev_app --host {HOST} --port {port}".split()
    arguments += ["--ws-max-size", str(MAX_FRAME_BYTES)]
    runtime = session_client.app.state.runtime
    log_path = tmp_path_factory.mktemp("memory_cap") / "uvicorn.log"
    client = httpx2.Client(base_url=f"http://{HOST}:{port}", timeout=60, trust_env=False)
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("EMAIL_CODES_PER_CLIENT_HOUR", "10")
        with run_module(arguments, runtime.settings, log_path) as process, client:
            wait_until_succeeds(lambda: client.get("/health/ready"), httpx2.TransportError)
            cap_memory(process.pid)
            yield client, runtime


@pytest.fixture(autouse=True)
def set_server_time(runtime):
    LiveClock(runtime.engine).set_time(START_TIME)


@pytest.fixture
def captain(runtime, player):
    return Captain(runtime, player, "North Wolves")


@pytest.fixture
def socket(anonymous_client, player):
    url = str(anonymous_client.base_url.copy_with(scheme="ws", path="/socket"))
    with connect(url, additional_headers=player.headers, proxy=None) as socket:
        socket.recv()
        yield socket


@contextmanager
def assert_nothing_stored(runtime):
    snapshot = read_snapshot(runtime.engine)
    yield
    assert read_snapshot(runtime.engine) == snapshot


def assert_refusal(response, status_code, limit_text):
    assert response.status_code == status_code, response.text
    assert limit_text in response.json()["message"]


def send_chat_message(socket, team, text):
    """Return the event that accepts or rejects the message."""
    socket.send(json.dumps(build_message_frame(team.id, text)))
    events = map(json.loads, socket)
    return next(event for event in events if event["type"] in ("chat.accepted", "chat.rejected"))


def request_email_code(client, email):
    return client.post("/auth/email-codes", json={"email": email})


def iterate_large_body(prefix):
    yield prefix
    for _ in range(INPUT_MEBIBYTES):
        yield b" " * MEBIBYTE


def build_png_chunk(kind, data):
    return struct.pack(">I", len(data)) + kind + data + struct.pack(">I", zlib.crc32(kind + data))


@pytest.mark.parametrize(
    ("path", "content_type", "prefix", "limit_text"),
    [
        ("/bookings", "application/json", b"{", "256 KB"),
        (
            "/images",
            "multipart/form-data; boundary=b",
            b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\n',
            "15 MB",
        ),
    ],
    ids=["json", "image"],
)
def test_streamed_body_is_not_buffered(runtime, player, path, content_type, prefix, limit_text):
    player.headers["Content-Type"] = content_type

    with assert_nothing_stored(runtime):
        response = player.request("POST", path, content=iterate_large_body(prefix))

    assert_refusal(response, 413, limit_text)


@pytest.mark.parametrize("byte_count", [MAX_FRAME_BYTES + 1, INPUT_MEBIBYTES * MEBIBYTE])
def test_compressed_frame_over_16_kb_closes_the_socket(runtime, socket, byte_count):
    with assert_nothing_stored(runtime), suppress(ConnectionClosed):
        socket.send(bytes(byte_count))
        list(socket)

    assert socket.close_code == 1009
    assert str(MAX_FRAME_BYTES) in socket.close_reason


def test_image_over_60_megapixels_is_not_decoded(runtime, player):
    header = struct.pack(">IIBBBBB", 8000, 8000, 8, 6, 0, 0, 0)
    chunks = [(b"IHDR", header), (b"IDAT", zlib.compress(bytes(MEBIBYTE))), (b"IEND", b"")]
    content = b"\x89PNG\r\n\x1a\n" + b"".join(build_png_chunk(*chunk) for chunk in chunks)

    with assert_nothing_stored(runtime):
        response = player.request("POST", "/images", files={"file": content})

    assert_refusal(response, 422, "60 megapixels")


def test_file_that_is_an_image_only_by_name_is_refused(runtime, player):
    with assert_nothing_stored(runtime):
        response = player.request(
            "POST", "/images", files={"file": ("a.png", b"text", "image/png")}
        )

    assert_refusal(response, 422, "JPEG, PNG, WebP or HEIC")


def test_message_over_1000_characters_is_refused(runtime, captain, socket):
    with assert_nothing_stored(runtime):
        event = send_chat_message(socket, captain.team, "a" * 1001)

    assert event["type"] == "chat.rejected"
    assert "1,000 characters" in event["data"]["message"]


def test_31st_message_in_a_minute_is_refused(runtime, captain, socket):
    for _ in range(30):
        send_chat_message(socket, captain.team, "Hello")

    with assert_nothing_stored(runtime):
        event = send_chat_message(socket, captain.team, "Hello")

    assert event["type"] == "chat.rejected"
    assert "30 messages a minute" in event["data"]["message"]


def test_note_over_1000_characters_is_refused(runtime, captain, field):
    with assert_nothing_stored(runtime):
        response = captain.request_posting(field, note="a" * 1001)

    assert_refusal(response, 422, "1000 characters")


@pytest.mark.parametrize("name", ["limit", "radius"])
@pytest.mark.parametrize("value", [101, 10**9])
def test_page_size_or_radius_over_100_is_refused(runtime, player, name, value):
    with assert_nothing_stored(runtime):
        response = player.get("/fields", lat=40, lng=-3, **{name: value})

    assert_refusal(response, 422, "Enter 100")


def test_sixth_code_for_an_address_is_refused(runtime, anonymous_client):
    for _ in range(5):
        read_json(request_email_code(anonymous_client, "ana@kickslot.test"))

    with assert_nothing_stored(runtime):
        response = request_email_code(anonymous_client, "ana@kickslot.test")

    assert_refusal(response, 429, "5 codes an hour")


def test_code_over_the_client_limit_is_refused(runtime, anonymous_client):
    for index in range(10):
        read_json(request_email_code(anonymous_client, f"ana{index}@kickslot.test"))

    with assert_nothing_stored(runtime):
        response = request_email_code(anonymous_client, "ana@kickslot.test")

    assert_refusal(response, 429, "10 codes an hour")


def test_31st_player_of_a_roster_is_refused(runtime, player, other_player):
    team = Captain(runtime, player, "North Wolves", member_count=30).team
    read_json(player.post(f"/teams/{team.id}/invite-link"))
    code = get_team(player, team)["inviteLink"]["code"]

    with assert_nothing_stored(runtime):
        response = other_player.post(f"/team-codes/{code}/join")

    assert_refusal(response, 422, "30 players")


def test_tournament_for_33_teams_is_refused(runtime, owner):
    with assert_nothing_stored(runtime):
        response = owner.post("/tournaments", {"name": "City League", "maxTeamCount": 33})

    assert_refusal(response, 422, "32 or less")


def test_33rd_team_of_a_tournament_is_refused(runtime, owner):
    tournament = TournamentDriver(owner, ghost_names=range(32), maxTeamCount=32)

    with assert_nothing_stored(runtime):
        response = tournament.post("/ghost-teams", {"name": "Veterans"})

    assert_refusal(response, 422, "32 teams")


def test_31st_unpaid_checkout_in_a_day_is_refused(runtime, player, field):
    for index in range(30):
        hold_slot(player, field, SATURDAY_EVENING + index % 2 * HOUR)

    with assert_nothing_stored(runtime):
        response = request_hold(player, field)

    assert_refusal(response, 429, "30 slots a day")


def test_fourth_open_challenge_is_refused(runtime, captain, field):
    for index in range(3):
        captain.post_challenge(field, SATURDAY_EVENING - index * HOUR)

    with assert_nothing_stored(runtime):
        response = captain.request_posting(field, SATURDAY_EVENING + HOUR)

    assert_refusal(response, 429, "3 open challenges")


def test_eighth_unaccepted_challenge_in_a_week_is_refused(runtime, captain, field):
    for _ in range(7):
        read_json(captain.request_cancellation(captain.post_challenge(field)))

    with assert_nothing_stored(runtime):
        response = captain.request_posting(field)

    assert_refusal(response, 429, "7 challenges a week")

"""Oversized input is refused by a real Uvicorn process that may allocate less than its size."""

import re
import resource
import struct
import sys
import zlib
from contextlib import suppress
from pathlib import Path

import httpx2
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from faults.processes import HOST, find_free_port, wait_until_succeeds
from kickslot.websocket.schemas import MAX_FRAME_BYTES
from tests.support.live_server import run_module

MEBIBYTE = 1024 * 1024
HEADROOM_BYTES = 96 * MEBIBYTE
INPUT_MEBIBYTES = 128

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="prlimit needs Linux")


@pytest.fixture(scope="module")
def capped_client(session_client, tmp_path_factory):
    port = find_free_port()
    arguments = f"uvicorn --factory dev.app:create_dev_app --host {HOST} --port {port}".split()
    arguments += ["--ws-max-size", str(MAX_FRAME_BYTES)]
    settings = session_client.app.state.runtime.settings
    log_path = tmp_path_factory.mktemp("memory_cap") / "uvicorn.log"
    client = httpx2.Client(base_url=f"http://{HOST}:{port}", timeout=60, trust_env=False)
    with run_module(arguments, settings, log_path) as process, client:
        wait_until_succeeds(lambda: client.get("/health/ready"), httpx2.TransportError)
        status_text = Path(f"/proc/{process.pid}/status").read_text()
        limit = int(re.search(r"VmData:\s+(\d+)", status_text)[1]) * 1024 + HEADROOM_BYTES
        resource.prlimit(process.pid, resource.RLIMIT_DATA, (limit, limit))
        yield client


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
def test_streamed_body_gets_413(capped_client, player, path, content_type, prefix, limit_text):
    headers = player.headers | {"Content-Type": content_type}

    response = capped_client.post(path, headers=headers, content=iterate_large_body(prefix))

    assert response.status_code == 413
    assert limit_text in response.json()["message"]


def test_image_over_the_pixel_limit_is_not_decoded(capped_client, player):
    header = struct.pack(">IIBBBBB", 8000, 8000, 8, 6, 0, 0, 0)
    chunks = [(b"IHDR", header), (b"IDAT", zlib.compress(bytes(MEBIBYTE))), (b"IEND", b"")]
    content = b"\x89PNG\r\n\x1a\n" + b"".join(build_png_chunk(*chunk) for chunk in chunks)

    response = capped_client.post("/images", headers=player.headers, files={"file": content})

    assert "60 megapixels" in response.json()["message"]


@pytest.mark.parametrize("query", ["limit=1000000000", "lat=40&lng=-3&radius=1000000000"])
def test_oversized_search_gets_422(capped_client, player, query):
    response = capped_client.get(f"/fields?{query}", headers=player.headers)

    assert (response.status_code, "100" in response.json()["message"]) == (422, True)


def test_compressed_socket_frame_is_not_inflated(capped_client, player):
    url = str(capped_client.base_url.copy_with(scheme="ws", path="/socket"))
    with connect(url, additional_headers=player.headers, proxy=None) as socket:
        socket.recv()

        with suppress(ConnectionClosed):
            socket.send(bytes(INPUT_MEBIBYTES * MEBIBYTE))
            list(socket)

    assert socket.close_code == 1009

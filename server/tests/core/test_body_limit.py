import pytest

from kickslot.checkout.router import WEBHOOK_PATH
from kickslot.core.body_limit import MAX_JSON_BYTES


@pytest.mark.parametrize("path", ["/bookings", WEBHOOK_PATH])
@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_gets_413_that_names_the_limit(player, path, is_chunked):
    body = b" " * (MAX_JSON_BYTES + 1)

    response = player.request("POST", path, content=iter([body]) if is_chunked else body)

    assert (response.status_code, response.json()["message"]) == (
        413,
        "That request is over 256 KB.",
    )


def test_body_at_the_limit_reaches_validation(player):
    response = player.request("POST", "/bookings", content=b"{}".ljust(MAX_JSON_BYTES))

    assert response.status_code == 422

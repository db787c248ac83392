import asyncio

import pytest
from fastapi import Request

from kickslot.accounts.authentication import get_client_address


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:0:1:aaaa::1", "2001:db8:0:1::/64"),
        ("2001:db8:0:1:bbbb::2", "2001:db8:0:1::/64"),
    ],
)
def test_client_address_is_an_ipv4_address_or_an_ipv6_network(host, expected_address):
    request = Request({"type": "http", "client": (host, 443)})

    assert asyncio.run(get_client_address(request)) == expected_address

"""The vocabulary of `expectations`."""

from dataclasses import dataclass, field
from enum import Enum


class Outcome(Enum):
    """Each value is the status codes that the outcome accepts."""

    ALLOWED = (200, 201, 204)
    UNAUTHENTICATED = (401,)
    DENIED = (403, 404)
    # An idempotent request that applies to the caller's own rows only, and finds none.
    IGNORED = (200, 204)
    # A valid request that does not apply to the caller, such as one with another user's team.
    REJECTED = (400, 409, 422)


ALLOWED, UNAUTHENTICATED, DENIED, IGNORED, REJECTED = Outcome


@dataclass(frozen=True)
class Expectation:
    player: Outcome
    owner: Outcome
    body: dict | None = None
    path_ids: dict = field(default_factory=dict)
    # The client for whom the same request succeeds, which proves that the request is valid.
    holder: str | None = None
    anonymous: Outcome = UNAUTHENTICATED

    def get_permitted_caller(self):
        """Return the name of the client who may send the request, and the expected outcome."""
        if self.holder:
            return self.holder, ALLOWED
        return ("owner", ALLOWED) if self.owner == ALLOWED else ("player", self.player)


def expect_public(body=None, outcome=ALLOWED):
    return Expectation(outcome, outcome, body, anonymous=outcome)


def expect_signed_in(body=None, **path_ids):
    return Expectation(ALLOWED, ALLOWED, body, path_ids)


def expect_any_player(body=None, **path_ids):
    return Expectation(ALLOWED, DENIED, body, path_ids)


def expect_any_owner(body=None):
    return Expectation(DENIED, ALLOWED, body)


def expect_only(holder, body=None, *, player=DENIED, owner=DENIED, **path_ids):
    return Expectation(player, owner, body, path_ids, holder)


def expect_venue_owner(body=None, **path_ids):
    return expect_only("venue_owner", body, **path_ids)


def share_expectation(expectation, operation_ids):
    return dict.fromkeys(operation_ids.split(), expectation)

"""The arithmetic of shares. Pure functions."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from kickslot.core.money import split_amount


def compute_shares(
    amount: int, user_ids: Sequence[UUID], caps: Mapping[UUID, int]
) -> dict[UUID, int]:
    """Split `amount` exactly, with no share above its cap. The first users take the remainder.

    At least one of `user_ids` must have no cap.
    """
    shares = dict(zip(user_ids, split_amount(amount, len(user_ids)), strict=True))
    capped_shares = {
        user_id: caps[user_id]
        for user_id, share in shares.items()
        if share > caps.get(user_id, share)
    }
    if not capped_shares:
        return shares
    other_ids = [user_id for user_id in user_ids if user_id not in capped_shares]
    remaining_amount = amount - sum(capped_shares.values())
    return shares | capped_shares | compute_shares(remaining_amount, other_ids, caps)


@dataclass(frozen=True)
class SharePosition:
    """What a player must pay, and has paid toward the booking and to its booker."""

    amount: int
    paid_amount: int
    cash_amount: int

    @property
    def outstanding_amount(self) -> int:
        return self.amount - self.paid_amount - self.cash_amount

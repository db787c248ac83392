from uuid import UUID

from hypothesis import given
from hypothesis import strategies as st

from kickslot.cost_sharing.amounts import compute_shares

USER_IDS = [UUID(int=index) for index in range(15)]


def test_first_players_take_remainder():
    shares = compute_shares(16200, USER_IDS[:7], {})

    assert list(shares.values()) == [2315, 2315, 2314, 2314, 2314, 2314, 2314]


@given(st.integers(1, 10**6), st.lists(st.none() | st.integers(0, 10**5), max_size=14))
def test_shares_add_up_within_caps(amount, other_caps):
    user_ids = USER_IDS[: len(other_caps) + 1]
    caps = {key: cap for key, cap in zip(user_ids[1:], other_caps, strict=True) if cap is not None}

    shares = compute_shares(amount, user_ids, caps)

    uncapped_shares = [share for user_id, share in shares.items() if user_id not in caps]
    assert sum(shares.values()) == amount
    assert all(shares[user_id] <= cap for user_id, cap in caps.items())
    assert max(uncapped_shares) - min(uncapped_shares) <= 1

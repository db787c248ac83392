"""Who meets whom in each round. Pure functions."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID


class Pairing(NamedTuple):
    """In a knockout, a missing team is a bye in the first round and undecided in later ones."""

    home_team_id: UUID | None
    away_team_id: UUID | None


Round = list[Pairing]


def create_round_robin(team_ids: Sequence[UUID], is_double: bool = False) -> list[Round]:
    """Apply the circle method. With an odd team count, each team is absent from one round.

    A team's home and away counts differ by at most 1, and are equal if `is_double`.
    """
    has_pivot = len(team_ids) % 2 == 0
    circle = team_ids[:-1] if has_pivot else team_ids
    rounds = []
    for round_index in range(len(circle)):
        pairings = []
        if has_pivot:
            pair = (circle[round_index], team_ids[-1])
            pairings.append(Pairing(*(reversed(pair) if round_index % 2 else pair)))
        for offset in range(1, len(circle) // 2 + 1):
            pair = (circle[(round_index + offset) % len(circle)], circle[round_index - offset])
            pairings.append(Pairing(*(pair if offset % 2 else reversed(pair))))
        rounds.append(pairings)
    if is_double:
        rounds += [[Pairing(away, home) for home, away in pairings] for pairings in rounds]
    return rounds


def create_bracket(seeded_team_ids: Sequence[UUID]) -> list[Round]:
    """Byes go to the top seeds, and the top two seeds can meet only in the final.

    The winners of pairings `2i` and `2i + 1` meet in pairing `i` of the next round.
    """
    seed_indexes = [0]
    while len(seed_indexes) < len(seeded_team_ids):
        last_index = 2 * len(seed_indexes) - 1
        seed_indexes = [seed for index in seed_indexes for seed in (index, last_index - index)]
    team_ids_by_index = dict(enumerate(seeded_team_ids))
    slots = [team_ids_by_index.get(index) for index in seed_indexes]
    rounds = [[Pairing(*pair) for pair in zip(slots[::2], slots[1::2], strict=True)]]
    while len(rounds[-1]) > 1:
        rounds.append([Pairing(None, None)] * (len(rounds[-1]) // 2))
    return rounds

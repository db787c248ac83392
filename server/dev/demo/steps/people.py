from random import Random
from unicodedata import normalize

from dev.factories import add_region, add_user
from kickslot.accounts.models import Role
from kickslot.core.runtime import Transaction

ORDER = 10

REGIONS = [
    {"name": "Madrid North", "city": "Madrid", "lat": 40.46, "lng": -3.69},
    {"name": "Madrid South", "city": "Madrid", "lat": 40.37, "lng": -3.71},
    {"name": "Valencia", "city": "Valencia", "lat": 39.47, "lng": -0.376},
]
PLAYER_COUNTS = [90, 30, 20]
FIRST_NAMES = [
    "Kike", "Yusuf", "Lucía", "Bruno", "Nico", "Irene", "Álvaro", "Sara", "Hugo", "Paula",
    "Iker", "Noa", "Mateo", "Carla", "Omar", "Elena", "Javi", "Aitana", "Rubén", "Leo",
]  # fmt: skip
SURNAMES = ["Núñez", "Vidal", "Ortega", "Serrano", "Molina", "Ibáñez", "Prieto"]


def add_demo_data(transaction: Transaction, random: Random) -> None:
    regions = [add_region(transaction, **columns) for columns in REGIONS]
    # The test logins, which dev/testLogins.json also lists.
    add_user(transaction, regions[0], username="dani", nickname="Dani")
    add_user(transaction, regions[0], username="marta", nickname="Marta")
    add_user(transaction, regions[0], username="carmen", nickname="Carmen", role=Role.OWNER)
    names = [f"{first_name} {surname}" for first_name in FIRST_NAMES for surname in SURNAMES]
    random.shuffle(names)
    for region, player_count in zip(regions, PLAYER_COUNTS, strict=True):
        for _ in range(player_count):
            name = names.pop()
            ascii_name = normalize("NFKD", name).encode("ascii", "ignore").decode()
            add_user(
                transaction, region, username=ascii_name.lower().replace(" ", "."), nickname=name
            )

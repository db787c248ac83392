from random import Random

from dev.demo.images import ILLUSTRATION_NAMES, add_illustration
from dev.demo.lookups import get_region, get_user
from dev.factories import add_complex, add_field, add_user, build_opening_hours
from kickslot.accounts.models import Role
from kickslot.core.runtime import Transaction
from kickslot.venues.models import Amenity, Complex, Surface
from kickslot.venues.pricing import PriceRule

ORDER = 20

DEMO_OWNER_COMPLEX = "Arena Chamartín"
# Name, street, and the offset in degrees from the region's centre.
COMPLEXES_BY_REGION = {
    "Madrid North": [
        (DEMO_OWNER_COMPLEX, "Calle de Mateo Inurria 12", 0.006, 0.008),
        ("Club La Dehesa", "Calle de Francos Rodríguez 79", -0.002, -0.028),
        ("Tetuán Fútbol Park", "Calle de Bravo Murillo 310", 0.004, -0.017),
        ("Ciudad Deportiva El Pilar", "Avenida de Monforte de Lemos 13", 0.022, -0.019),
        ("Hortaleza Sport", "Calle de López de Hoyos 380", 0.012, 0.045),
        ("Canal Goles", "Avenida de Filipinas 54", -0.019, -0.021),
    ],
    "Madrid South": [
        ("Usera Fútbol Club", "Avenida de Rafaela Ybarra 52", 0.009, 0.002),
        ("Campos del Río", "Camino de Perales 40", 0.003, 0.026),
        ("La Mina Sport", "Calle de Monseñor Óscar Romero 41", 0.011, -0.036),
    ],
    "Valencia": [
        ("Turia Fútbol", "Paseo de la Pechina 42", 0.005, -0.018),
        ("Malvarrosa Arena", "Calle de Pavía 60", 0.004, 0.049),
        ("Benimaclet Camp", "Calle de Emilio Baró 91", 0.019, 0.017),
    ],
}
# Name, surface, format and base price.
FIELDS = [
    ("Field 1", Surface.ARTIFICIAL, 7, 10000),
    ("The Meadow", Surface.NATURAL, 7, 9000),
    ("Rooftop", Surface.ARTIFICIAL, 5, 6000),
]
PRICE_RULES: list[PriceRule] = [
    {"weekdays": [6, 7], "start_hour": 0, "end_hour": 24, "multiplier_pct": 150},
    {"weekdays": [1, 2, 3, 4, 5], "start_hour": 18, "end_hour": 22, "multiplier_pct": 125},
    {"weekdays": [1, 2, 3, 4, 5], "start_hour": 8, "end_hour": 14, "multiplier_pct": 80},
]


def add_fields(transaction: Transaction, complex_: Complex, index: int) -> None:
    photo_ids = [
        add_illustration(transaction, complex_.owner_id, name) for name in ILLUSTRATION_NAMES
    ]
    for field_index, (name, surface, format_, base_price) in enumerate(FIELDS):
        add_field(
            transaction,
            complex_,
            name=name,
            surface=surface,
            format=format_,
            base_price=base_price - 600 * index,
            price_rules=PRICE_RULES,
            photo_ids=photo_ids[field_index:] + photo_ids[:field_index],
        )


def add_demo_data(transaction: Transaction, random: Random) -> None:
    for region_name, complexes in COMPLEXES_BY_REGION.items():
        region = get_region(transaction, region_name)
        for index, (name, street, lat_offset, lng_offset) in enumerate(complexes):
            if name == DEMO_OWNER_COMPLEX:
                owner = get_user(transaction, "carmen")
            else:
                owner = add_user(transaction, region, nickname=name, role=Role.OWNER)
            complex_ = add_complex(
                transaction,
                owner,
                region,
                name=name,
                address=f"{street}, {region.city}",
                lat=region.lat + lat_offset,
                lng=region.lng + lng_offset,
                amenities=[Amenity.FLOODLIGHTS, *random.sample(list(Amenity)[1:], 3)],
                opening_hours=build_opening_hours(*[(8, 24), (9, 23), (10, 1)][index % 3]),
                deposit_pct=[30, 25, 50][index % 3],
            )
            add_fields(transaction, complex_, index)

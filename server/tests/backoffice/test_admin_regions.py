import pytest

from tests.support.accounts import map_errors_by_field

REGION_VALUES = {
    "name": "Centro",
    "city": "Bogotá",
    "lat": "4,71",
    "lng": " −74.07",
    "radiusKm": "12,5",
    "currency": "cop",
    "timeZone": "america/bogota",
}


def test_region_is_created_from_values_as_typed(admin, anonymous_client):
    admin.submit("/regions/create", **REGION_VALUES)

    created = anonymous_client.get("/regions").json()["items"][0]
    assert (created["centre"], created["radiusKm"], created["currency"], created["timeZone"]) == (
        {"lat": 4.71, "lng": -74.07},
        12.5,
        "COP",
        "America/Bogota",
    )


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("currency", "EURO"),
        ("currency", "XAU"),
        ("timeZone", "Madrid"),
        ("lat", "91"),
        ("lng", "nan"),
        ("radiusKm", "0"),
        ("name", ""),
        ("city", "a\0b"),
    ],
)
def test_invalid_region_names_the_input(admin, name, value):
    response = admin.post("/regions/create", **REGION_VALUES | {name: value})

    assert list(map_errors_by_field(response)) == [name]


def test_repeated_creation_is_refused(admin):
    admin.submit("/regions/create", **REGION_VALUES)

    assert list(map_errors_by_field(admin.post("/regions/create", **REGION_VALUES))) == ["name"]


def test_region_is_edited(admin, region):
    admin.submit(f"/regions/{region.id}/edit", **REGION_VALUES)

    assert "Centro Bogotá 12.5 km" in admin.read_page("/regions")


def test_currency_is_fixed_once_a_complex_exists(admin, region, field):
    response = admin.post(f"/regions/{region.id}/edit", **REGION_VALUES)

    assert list(map_errors_by_field(response)) == ["currency"]

from tests.support.client import read_json


def test_surface_filter_excludes_other_surfaces(player, create_field):
    create_field(name="Turf", surface="artificial")
    create_field(name="Grass", surface="natural")

    page = read_json(player.get("/fields", surface="natural"))

    assert [field["name"] for field in page["items"]] == ["Grass"]


def test_time_window_limits_next_free_slots(player, field):
    page = read_json(player.get("/fields", date="2027-01-16", startHour=18, endHour=20))

    assert [slot["start"] for slot in page["items"][0]["nextFreeSlots"]] == [
        "2027-01-16T18:00:00+01:00",
        "2027-01-16T19:00:00+01:00",
    ]

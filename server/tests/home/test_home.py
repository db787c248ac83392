from datetime import timedelta

from tests.support.bookings import SATURDAY_EVENING
from tests.support.chat import add_messages
from tests.support.client import read_json
from tests.support.database import record_statements
from tests.support.match_day import get_attendance, publish_vacancy
from tests.support.teams import create_match, create_team


def get_home(client):
    return read_json(client.get("/home"))


def create_matches_with_vacancies(booker, processor, field, day_offsets):
    for day_offset in day_offsets:
        start = SATURDAY_EVENING + timedelta(days=day_offset)
        publish_vacancy(booker, create_match(booker, processor, field, start=start))


def test_new_player_has_an_empty_home(player):
    assert get_home(player) == {
        "banners": [],
        "pendingRatings": [],
        "nextMatch": None,
        "upcomingBookings": {"items": [], "nextCursor": None},
        "challenges": [],
        "vacancies": [],
        "unreadNotificationCount": 0,
        "unreadMessageCount": 0,
        "teamInboxCount": 0,
        "celebrationTournamentId": None,
    }


def test_next_match_is_the_earliest_with_its_attendance(player, processor, field):
    create_match(player, processor, field, start=SATURDAY_EVENING + timedelta(days=1))
    match = create_match(player, processor, field)

    next_match = get_home(player)["nextMatch"]

    assert next_match["match"]["id"] == match["id"]
    assert next_match["attendance"] == get_attendance(player, match)


def test_upcoming_bookings_are_the_first_page_of_the_list(player, processor, field):
    create_match(player, processor, field)

    assert get_home(player)["upcomingBookings"] == read_json(player.get("/bookings"))


def test_home_previews_two_vacancies(player, other_player, processor, field):
    create_matches_with_vacancies(other_player, processor, field, range(3))

    assert get_home(player)["vacancies"] == read_json(player.get("/vacancies"))["items"][:2]


def test_unread_counts_equal_those_of_home(runtime, player, other_player, processor, field):
    create_match(player, processor, field)
    add_messages(runtime, other_player, create_team(player, other_player).id, "A", "B", "C")

    counts = read_json(player.get("/home/unread-counts"))

    assert counts == {"unreadNotificationCount": 2, "unreadMessageCount": 3}
    assert counts.items() <= get_home(player).items()


def test_statement_count_is_independent_of_the_row_count(runtime, player, processor, field):
    create_matches_with_vacancies(player, processor, field, [0])
    with record_statements(runtime) as initial_statements:
        get_home(player)
    create_matches_with_vacancies(player, processor, field, range(1, 5))

    with record_statements(runtime) as statements:
        get_home(player)

    assert len(statements) == len(initial_statements)

from functools import cache
from zoneinfo import available_timezones

# Entries of the system's database that are not places.
EXCLUDED_NAMES = {"Factory", "localtime"}


@cache
def list_time_zone_names() -> list[str]:
    return sorted(available_timezones() - EXCLUDED_NAMES)

"""Rewrites generated requests: real ids and dates pass validation, and edge values test it."""

import re
from datetime import timedelta

from kickslot.core.pagination import encode_cursor
from tests.fuzzing.callers import UUID_PATTERN
from tests.support.clock import START_TIME

DATE_PATTERN = re.compile(r"\d{4}-\d\d(-\d\d)?")
INSTANT_PATTERN = re.compile(r"\d{4}-\d\d-\d\d[Tt].*")
HUGE_INTEGERS = [2**31, 2**63, -(10**30)]
NIL_UUID = "00000000-0000-0000-0000-000000000000"
MALFORMED_CURSORS = [
    "%%%",
    "ñ",
    encode_cursor([]),
    encode_cursor(["a\0", NIL_UUID]),
    encode_cursor([10**30]),
    encode_cursor([10**30, NIL_UUID]),
    encode_cursor(["0001-01-01T00:00:00+23:59", NIL_UUID]),
    encode_cursor(["9999-12-31T23:59:59", NIL_UUID]),
    encode_cursor([float("nan"), NIL_UUID]),
]


def insert_real_values(value, caller, random, start, name=""):
    """Replace ids with those of existing rows, and dates with ones near `start`."""
    if isinstance(value, dict):
        return {
            key: insert_real_values(item, caller, random, start, key) for key, item in value.items()
        }
    if isinstance(value, list):
        return [insert_real_values(item, caller, random, start, name) for item in value]
    if not isinstance(value, str):
        return value
    if UUID_PATTERN.fullmatch(value):
        return caller.choose_id(name, random) or value
    if INSTANT_PATTERN.fullmatch(value):
        return (start + timedelta(hours=name.lower().endswith("end"))).isoformat()
    if DATE_PATTERN.fullmatch(value):
        return start.isoformat()[: len(value)]
    return None if name == "cursor" else value


def choose_start(random):
    return START_TIME + timedelta(days=random.randint(-1, 13), hours=random.randint(0, 12))


def list_edge_values(value):
    if isinstance(value, bool) or value is None:
        return []
    if isinstance(value, int | float):
        return HUGE_INTEGERS
    if not isinstance(value, str) or UUID_PATTERN.fullmatch(value):
        return []
    if INSTANT_PATTERN.fullmatch(value):
        return ["0001-01-01T00:00:00+23:00", "9999-12-31T23:00:00-23:00"]
    if DATE_PATTERN.fullmatch(value):
        return ["0001-01-01"[: len(value)], "9999-12-31"[: len(value)]]
    return ["ab\0cd", "ab\ud800cd", "9" * 5000]


def iterate_edge_variants(value, path=()):
    """Yield the path of each leaf of `value`, with copies that have an edge value at that leaf."""
    if isinstance(value, dict):
        for key, item in value.items():
            for leaf_path, variants in iterate_edge_variants(item, (*path, key)):
                yield leaf_path, [{**value, key: variant} for variant in variants]
    elif isinstance(value, list) and value:
        for leaf_path, variants in iterate_edge_variants(value[0], path):
            yield leaf_path, [[variant, *value[1:]] for variant in variants]
    elif edge_values := list_edge_values(value):
        yield path, edge_values


def iterate_merged_variants(request, generated_requests):
    """Yield copies of `request` that take one query parameter or body property from another."""
    for part in ("query", "body"):
        items = [item for other in generated_requests for item in (other.get(part) or {}).items()]
        for name, value in {repr(item): item for item in items}.values():
            yield {**request, part: {**request.get(part, {}), name: value}}


def iterate_edge_requests(requests):
    """Put each edge value at each leaf once, in the first of `requests` that has that leaf."""
    variants_by_path = {}
    for request in requests:
        variants_by_path = dict(iterate_edge_variants(request)) | variants_by_path
    for variants in variants_by_path.values():
        yield from variants


def iterate_malformed_cursor_requests(request):
    for cursor in MALFORMED_CURSORS:
        yield {**request, "query": {**request["query"], "cursor": cursor}}

"""Schemathesis over every operation, as every role. FUZZ_EXAMPLE_COUNT lengthens the run."""

import json
import os
from pathlib import Path
from random import Random
from urllib.parse import quote, urlencode

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis.errors import Unsatisfiable
from schemathesis import GenerationMode
from schemathesis.core import NOT_SET

from tests.fuzzing.values import (
    MALFORMED_CURSORS,
    choose_start,
    insert_real_values,
    iterate_edge_variants,
)

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 3))
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
# Deletions run last, so that the other operations find the demo data.
METHOD_ORDER = ["get", "put", "patch", "post", "delete"]
OPERATIONS = sorted(
    (result.ok() for result in SCHEMA.get_all_operations()),
    key=lambda operation: METHOD_ORDER.index(operation.method),
)


def generate_requests(operation, mode):
    requests = []

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(case=operation.as_strategy(generation_mode=mode))
    def collect_request(case):
        is_json = case.body is not NOT_SET and case.media_type == "application/json"
        request = {"path": dict(case.path_parameters or {}), "query": dict(case.query or {})}
        requests.append(request | ({"body": case.body} if is_json else {}))

    try:
        collect_request()
    except Unsatisfiable:
        # An operation without inputs has no invalid request.
        assert mode == GenerationMode.NEGATIVE
    return requests


def check_request(operation, caller, request):
    """Send `request`, assert that the response is valid, and return its status code."""
    path_values = {
        name: quote(str(value), safe="%", errors="surrogatepass")
        for name, value in request["path"].items()
    }
    query = {name: value for name, value in request["query"].items() if value is not None}
    url = operation.path.format_map(path_values)
    if query:
        url += "?" + urlencode(query, doseq=True, errors="surrogatepass")
    options = {}
    if "body" in request:
        body = request["body"]
        content = body if isinstance(body, bytes) else json.dumps(body)
        options = {"content": content, "headers": {"Content-Type": "application/json"}}
    response = caller.send_request(operation.method, url, **options)
    assert response.status_code < 500, f"request={request!r}, response={response.text}"
    operation.validate_response(response)
    return response.status_code


def check_edge_values(operation, accepted_requests):
    """Put each edge value at each leaf once, in the request that had the lowest status code."""
    checked_paths = set()
    for _, caller, request in sorted(accepted_requests, key=lambda item: item[0]):
        variants_by_path = dict(iterate_edge_variants(request))
        if any(parameter.name == "cursor" for parameter in operation.query):
            variants_by_path["query", "cursor"] = [
                {**request, "query": {**request["query"], "cursor": cursor}}
                for cursor in MALFORMED_CURSORS
            ]
        for path, variants in variants_by_path.items():
            if path not in checked_paths:
                checked_paths.add(path)
                for variant in variants:
                    check_request(operation, caller, variant)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_operation_responds_within_its_schema(operation, callers):
    random = Random(operation.label)
    valid_requests = generate_requests(operation, GenerationMode.POSITIVE)
    invalid_requests = generate_requests(operation, GenerationMode.NEGATIVE)
    accepted_requests = []

    for caller in callers.values():
        for generated_request in valid_requests:
            request = insert_real_values(generated_request, caller, random, choose_start(random))
            status_code = check_request(operation, caller, request)
            if status_code in (401, 403) and not request["path"]:
                break
            if status_code != 401:
                accepted_requests.append((status_code, caller, request))
    _, permitted_caller, _ = min(accepted_requests, key=lambda item: (item[0] == 403, item[0]))
    for request in invalid_requests:
        check_request(operation, permitted_caller, request)
    check_edge_values(operation, accepted_requests)

"""Generates requests from `openapi.json`, and checks responses against it.

FUZZ_EXAMPLE_COUNT lengthens the run.
"""

import json
import os
from functools import cache
from pathlib import Path
from urllib.parse import quote, urlencode

import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis.errors import Unsatisfiable
from schemathesis import GenerationMode
from schemathesis.core import NOT_SET

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 3))
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
# Deletions run last, so that the other operations find the demo data.
METHOD_ORDER = ["get", "put", "patch", "post", "delete"]
OPERATIONS = sorted(
    (result.ok() for result in SCHEMA.get_all_operations()),
    key=lambda operation: METHOD_ORDER.index(operation.method),
)


@cache
def generate_requests(label, mode):
    operation = SCHEMA.find_operation_by_label(label)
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
    if "files" in request:
        options = {"files": request["files"]}
    response = caller.send_request(operation.method, url, **options)
    assert response.status_code < 500, f"request={request!r}, response={response.text}"
    operation.validate_response(response)
    return response.status_code

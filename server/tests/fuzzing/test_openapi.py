"""Schemathesis over every operation, as every role, on the demo data."""

from random import Random

import pytest
from schemathesis import GenerationMode

from tests.fuzzing.schema import OPERATIONS, check_request, generate_requests
from tests.fuzzing.values import choose_start, insert_real_values


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_operation_responds_within_its_schema(operation, callers):
    random = Random(operation.label)
    valid_requests = generate_requests(operation.label, GenerationMode.POSITIVE)
    invalid_requests = generate_requests(operation.label, GenerationMode.NEGATIVE)
    outcomes = []

    for caller in callers.values():
        for generated_request in valid_requests:
            request = insert_real_values(generated_request, caller, random, choose_start(random))
            status_code = check_request(operation, caller, request)
            if status_code in (401, 403) and not request["path"]:
                break
            if status_code != 401:
                outcomes.append((status_code, caller))
    _, permitted_caller = min(outcomes, key=lambda item: (item[0] == 403, item[0]))
    for request in invalid_requests:
        check_request(operation, permitted_caller, request)

"""Varies one input at a time in a request that succeeds, which random requests rarely do.

The authorization suite supplies that request, its caller and rows in the state that it needs.
"""

from random import Random

import pytest
from schemathesis import GenerationMode

from tests.authorization import operations as authorization
from tests.authorization.expectations import EXPECTATIONS
from tests.authorization.snapshots import insert_snapshot
from tests.fuzzing.callers import Caller, list_ids_by_table
from tests.fuzzing.schema import OPERATIONS, check_request, generate_requests
from tests.fuzzing.values import (
    choose_start,
    insert_real_values,
    iterate_edge_requests,
    iterate_malformed_cursor_requests,
    iterate_merged_variants,
)
from tests.support.database import delete_all_rows


def create_permitted_caller(scenario, expectation):
    """Return the caller for whom the request succeeds, and the outcome that is expected."""
    name, outcome = expectation.get_permitted_caller()
    runtime, user = scenario.runtime, scenario.clients[name].user
    caller = Caller(scenario.test_client, runtime, user, list_ids_by_table(runtime))
    return caller, outcome


def list_merged_variants(operation, request, caller):
    random = Random(operation.label)
    generated_requests = [
        insert_real_values(generated_request, caller, random, choose_start(random))
        for generated_request in generate_requests(operation.label, GenerationMode.POSITIVE)
    ]
    return list(iterate_merged_variants(request, generated_requests))


def restore_scenario(scenario):
    delete_all_rows(scenario.runtime.engine)
    insert_snapshot(scenario.runtime.engine, scenario.snapshot)
    scenario.runtime.rate_limiter.storage.reset()


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_variants_of_a_valid_request_respond_within_the_schema(operation, scenario):
    operation_id = operation.definition.raw["operationId"]
    expectation = EXPECTATIONS[operation_id]
    caller, outcome = create_permitted_caller(scenario, expectation)
    request = authorization.OPERATIONS[operation_id].build_request(
        scenario.ids, expectation.body, expectation.path_ids
    )

    def check_variant(variant):
        status_code = check_request(operation, caller, variant)
        if status_code < 300 and operation.method != "get":
            restore_scenario(scenario)
        return status_code

    variants = list_merged_variants(operation, request, caller)
    accepted_variants = [variant for variant in variants if check_variant(variant) < 300]
    for variant in iterate_edge_requests([request, *accepted_variants, *variants]):
        check_variant(variant)
    if any(parameter.name == "cursor" for parameter in operation.query):
        for variant in iterate_malformed_cursor_requests(request):
            check_variant(variant)

    assert check_request(operation, caller, request) in outcome.value

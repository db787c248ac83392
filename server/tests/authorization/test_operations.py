import pytest

from tests.authorization.expectations import EXPECTATIONS
from tests.authorization.operations import OPERATIONS
from tests.authorization.outcomes import ALLOWED
from tests.authorization.scenario import PRIVATE_MARKER


def send_request(scenario, operation_id, caller_name, outcome):
    expectation = EXPECTATIONS[operation_id]
    client = scenario.test_client if caller_name == "anonymous" else scenario.clients[caller_name]
    response = OPERATIONS[operation_id].send_request(
        client, scenario.ids, expectation.body, expectation.path_ids
    )
    assert response.status_code in outcome.value, f"caller_name={caller_name}, body={response.text}"
    return response


def test_every_operation_has_a_declared_expectation():
    assert EXPECTATIONS.keys() == OPERATIONS.keys()


@pytest.mark.parametrize("operation_id", sorted(OPERATIONS.keys() & EXPECTATIONS.keys()))
def test_operation_answers_each_caller_as_declared(scenario, operation_id):
    expectation = EXPECTATIONS[operation_id]
    outcomes = {name: getattr(expectation, name) for name in ("anonymous", "player", "owner")}

    refusals = [
        send_request(scenario, operation_id, caller_name, outcome)
        for caller_name, outcome in outcomes.items()
        if outcome != ALLOWED
    ]
    if OPERATIONS[operation_id].method != "GET":
        assert scenario.list_changed_tables() == []

    replies = [
        send_request(scenario, operation_id, caller_name, outcome)
        for caller_name, outcome in outcomes.items()
        if outcome == ALLOWED
    ]
    assert [reply.text for reply in refusals + replies if PRIVATE_MARKER in reply.text] == []

    if expectation.holder:
        send_request(scenario, operation_id, expectation.holder, ALLOWED)

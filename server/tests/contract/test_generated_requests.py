"""Seeded requests generated from the OpenAPI file, against every operation.

For a deeper search, raise `GENERATED_EXAMPLE_COUNT` in the environment.
"""

import os

import pytest
import schemathesis
import time_machine
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from cueline.core.clock import get_current_time
from cueline.core.rate_limits import READ_METHODS, limiter
from dev.fakes import create_fake_services
from dev.settings import SERVER_DIRECTORY
from tests.contract.extreme_values import iterate_extreme_inputs
from tests.contract.scenario import create_scenario, save_snapshot

EXAMPLE_COUNT = int(os.environ.get("GENERATED_EXAMPLE_COUNT", "2"))
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
OPERATIONS_WITH_INPUT = [operation for operation in OPERATIONS if operation.query or operation.body]


def parametrize_operations(operations):
    return pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.label)


def generate_inputs(operation, mode, example_count=EXAMPLE_COUNT):
    """Return the arguments of `operation.Case` for each example. The first is the simplest."""
    inputs = []

    @settings(
        max_examples=example_count, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(operation.as_strategy(mode))
    def collect_input(case):
        names = ("path_parameters", "query", "body", "media_type")
        inputs.append({name: getattr(case, name) for name in names})

    collect_input()
    return inputs


@pytest.fixture(scope="module")
def scenario(app):
    """The clock stands still, so that access tokens outlast a long run."""
    app.extensions["services"] = create_fake_services()
    with time_machine.travel(get_current_time(), tick=False):
        with app.app_context():
            scenario = create_scenario(app.test_client())
        yield scenario


@pytest.fixture(scope="module")
def check_response(app, scenario):
    """Send a signed-in request, undo its changes and compare the response with the OpenAPI file."""

    def send_and_check(operation, request_input):
        case = operation.Case(**request_input)
        is_moderation = "moderation" in operation.tags
        headers = scenario.moderator_headers if is_moderation else scenario.user_headers
        limiter.reset()
        response = case.call(app=app, headers=headers)
        if response.status_code < 300 and case.method.upper() not in READ_METHODS:
            restore_snapshot()
        case.validate_response(response, checks=CHECKS)
        return response

    with save_snapshot(app) as restore_snapshot:
        yield send_and_check


@parametrize_operations(OPERATIONS)
def test_valid_request_gets_a_documented_response(check_response, scenario, operation):
    for generated_input in generate_inputs(operation, GenerationMode.POSITIVE):
        sent_inputs = []
        for request_input in [generated_input, *scenario.list_variants(generated_input)]:
            if request_input not in sent_inputs:
                check_response(operation, request_input)
                sent_inputs.append(request_input)


@parametrize_operations(OPERATIONS_WITH_INPUT)
def test_invalid_request_gets_a_documented_response(check_response, scenario, operation):
    for generated_input in generate_inputs(operation, GenerationMode.NEGATIVE):
        check_response(operation, scenario.replace_values(generated_input, variant=0))


@parametrize_operations(OPERATIONS_WITH_INPUT)
def test_extreme_value_of_each_field_gets_a_documented_response(
    check_response, scenario, operation
):
    (generated_input,) = generate_inputs(operation, GenerationMode.POSITIVE, example_count=1)
    variants = scenario.list_variants(generated_input)
    # An accepted request carries the extreme value past the route's checks of state.
    accepted = (item for item in variants if check_response(operation, item).status_code < 300)
    valid_input = next(accepted, variants[0])

    for request_input in iterate_extreme_inputs(operation, valid_input):
        check_response(operation, request_input)

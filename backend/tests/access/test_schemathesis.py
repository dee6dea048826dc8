"""Requests that Schemathesis generates from the OpenAPI document, with a fixed seed."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.access.operations import OPERATIONS
from tests.access.requests import DOCUMENT, HTTP_OPERATIONS
from waijai.extensions import limiter

SEED = 20270110
CHECKS = (
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
)
# test_bad_input.py covers uploads, and operations that take nothing but path parameters.
NAMES_WITH_INPUT = [
    name
    for name, operation in HTTP_OPERATIONS.items()
    if "application/json" in operation.get("requestBody", {}).get("content", {})
    or any(parameter["in"] == "query" for parameter in operation.get("parameters", []))
]


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(DOCUMENT)


@pytest.fixture
def headers(name, scenario, create_token):
    roles = OPERATIONS[name].roles
    return {"Authorization": f"Bearer {create_token(scenario.get_user(roles[0]))}"} if roles else {}


@pytest.mark.parametrize("name", NAMES_WITH_INPUT)
@seed(SEED)
@settings(
    max_examples=10,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
    phases=[Phase.generate],
)
@given(data=st.data())
def test_generated_request_gets_a_documented_response(name, app, schema, scenario, headers, data):
    operation = schema.find_operation_by_id(name)
    case = data.draw(st.one_of([operation.as_strategy(mode) for mode in GenerationMode]))
    # A generated id would end every request at its 404.
    case.path_parameters = {key: str(scenario.values[key]) for key in case.path_parameters}
    limiter.reset()

    response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=CHECKS)

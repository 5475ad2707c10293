"""Requests that schemathesis generates from the OpenAPI description, both valid and invalid."""

from functools import cache
from uuid import UUID

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode

from tests.bad_input.cases import CASES, RequestSender
from tests.bad_input.settings import EXAMPLE_COUNT, SEED
from tests.support.api_client import get_description


@cache
def load_schema(app):
    return schemathesis.openapi.from_dict(get_description(app))


def is_id(value):
    if isinstance(value, list):
        return bool(value) and all(map(is_id, value))
    try:
        return bool(UUID(str(value)))
    except ValueError:
        return False


def insert_real_ids(generated, valid):
    """Replace the generated ids with those of the valid request, so that the request gets past 404."""
    if not (isinstance(generated, dict) and isinstance(valid, dict)):
        return generated
    return generated | {name: value for name, value in valid.items() if is_id(value)}


@pytest.mark.parametrize("case", CASES, ids=lambda case: case.operation)
def test_generated_request_gets_a_described_response_below_500(app, graph, case):
    method, path = case.operation.split()
    operation = load_schema(app)[path][method]
    sender = RequestSender(graph, case)
    has_json_body = "json" in sender.valid_request

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    def send_generated_request(generated):
        valid = sender.valid_request
        parts = {"query_string": insert_real_ids(dict(generated.query or {}), valid.get("query_string"))}
        if has_json_body:
            parts["json"] = insert_real_ids(generated.body, valid["json"])
        sender.send_variant(**parts)

    if has_json_body or operation.query:
        for mode in GenerationMode:
            given(operation.as_strategy(generation_mode=mode))(send_generated_request)()

    assert sender.send_variant().status_code not in (401, 404, 422)

"""Requests that Schemathesis generates from the OpenAPI file, both conforming and not."""

import os
from dataclasses import replace
from random import Random

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from dev.databases import SERVER_DIRECTORY

EXAMPLE_COUNT = int(os.environ.get("EXAMPLE_COUNT", "30"))
SEED = int(os.environ.get("SEED", "1"))
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


def generate_cases(route):
    method, path = route.split()
    operation = SCHEMA[path][method]
    cases = []

    @seed(SEED)
    @settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(
        st.one_of([operation.as_strategy(mode, headers={"idempotency-key": ""}) for mode in GenerationMode])
    )
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def mix_values(valid, generated, random):
    """Take half of the `generated` fields. The rest stay `valid`, since a random id is never found."""
    if not (isinstance(valid, dict) and isinstance(generated, dict)):
        return generated
    return valid | {name: value for name, value in generated.items() if random.random() < 0.5}


def list_case_requests(valid_request, case, random):
    """Return the case as generated, and mixed with the real ids and values of `valid_request`."""
    body = None if valid_request.body is None else case.body
    if isinstance(valid_request.body, bytes):
        body = body["file"] if isinstance(body, dict) and isinstance(body.get("file"), bytes) else b""
    query = case.query or {}
    return [
        replace(
            valid_request, path=valid_request.path | (case.path_parameters or {}), query=query, body=body
        ),
        replace(
            valid_request,
            query=mix_values(valid_request.query, query, random),
            body=mix_values(valid_request.body, body, random),
        ),
    ]


@pytest.mark.parametrize("has_body", [True, False], ids=["with_body", "without_body"])
async def test_no_generated_request_causes_a_server_error(sender, has_body):
    random = Random(SEED)

    async def send_requests(route):
        valid_requests = sender.list_valid_requests(route)
        if (valid_requests[0].body is not None) != has_body:
            return
        for case in generate_cases(route):
            for request in list_case_requests(random.choice(valid_requests), case, random):
                await sender.send_request(request)

    await sender.send_to_every_route(send_requests)

    assert sender.list_problems() == []

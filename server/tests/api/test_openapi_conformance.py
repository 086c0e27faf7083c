"""Schemathesis sends valid and invalid requests to every documented operation."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from app.application import create_api
from tests.support.processes import ApiProcess

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(create_api().openapi())


@pytest.fixture(scope="module")
def api(settings):
    with ApiProcess(settings) as api:
        yield api


@pytest.fixture
def hub_with_work(factory, sheet):
    factory.create_media(factory.create_attempt(factory.create_task(sheet)))


@schema.parametrize()
@hypothesis_settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
@pytest.mark.usefixtures("hub_with_work")
def test_response_is_documented(case, api, agent_headers, supervisor_headers):
    headers = supervisor_headers if case.path.startswith("/supervisor") else agent_headers

    case.call_and_validate(base_url=api.url, headers=headers, checks=CHECKS)

from contextlib import ExitStack

import httpx2
import pytest

from tests.support.processes import ApiProcess


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def start_api(settings, exit_stack):
    """Starts Uvicorn with `overrides` of the settings. Its `client` sends `headers`."""

    def start_process(headers=None, **overrides):
        api = exit_stack.enter_context(ApiProcess(settings, **overrides))
        client = httpx2.Client(base_url=api.url, headers=headers, timeout=60, trust_env=False)
        api.client = exit_stack.enter_context(client)
        return api

    return start_process

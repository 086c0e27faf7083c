from functools import partial

import pytest

from tests.support.manifests import post_manifest


@pytest.fixture
def import_file(api):
    """`import_file(content, mapping=None, **query)` returns the report."""
    return lambda *arguments, **query: (
        post_manifest(api, *arguments, **query).raise_for_status().json()
    )


@pytest.fixture
def preview_file(import_file):
    return partial(import_file, dryRun=True)

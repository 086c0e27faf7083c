import json
import shlex

import pytest
from typer.testing import CliRunner

from app.cli import cli
from app.models import Hub

CREATE_HUB = "create-hub --id BLR --name Hub --time-zone Asia/Kolkata --locale en-IN --currency INR"
CREATE_USER = (
    "create-user --hub BLR --employee-id s-001 --name A --role supervisor --password-stdin"
)


@pytest.fixture
def run_command(settings, session):
    runner = CliRunner(env={"DATABASE_URL": settings.database_url})
    return lambda command, stdin=None: runner.invoke(cli, shlex.split(command), input=stdin)


def test_created_supervisor_can_sign_in(client, run_command):
    run_command(CREATE_HUB)
    run_command(CREATE_USER, "first password\n")

    response = client.post(
        "/auth/login", json={"identifier": "S-001", "password": "first password"}
    )

    assert response.json()["user"]["hub"]["currency"] == "INR"


@pytest.mark.parametrize("option", ["--time-zone India", "--locale en_IN", "--currency RUPEE"])
def test_invalid_hub_option_creates_nothing(run_command, count_rows, option):
    result = run_command(f"{CREATE_HUB} {option}")

    assert (result.exit_code, count_rows(Hub)) == (1, 0)
    assert "must be" in result.output


@pytest.mark.parametrize(
    ("command", "expected_message"),
    [
        (CREATE_HUB, "hub id=BLR already exists"),
        (CREATE_USER, "employeeId belongs to another user"),
        (f"{CREATE_USER} --hub DEL", "hub id=DEL does not exist"),
    ],
)
def test_failure_is_one_line(supervisor, run_command, command, expected_message):
    result = run_command(command, "first password\n")

    assert (result.exit_code, result.output.strip()) == (1, expected_message)


def test_openapi_export_needs_no_settings_and_has_unique_operation_ids():
    result = CliRunner(env={"DATABASE_URL": None}).invoke(cli, ["export-openapi"])

    paths = json.loads(result.output)["paths"]
    operation_ids = [item["operationId"] for path in paths.values() for item in path.values()]
    assert "createAttempt" in operation_ids
    assert len(set(operation_ids)) == len(operation_ids)

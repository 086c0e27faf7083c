from datetime import timedelta

import pytest

from app.core.clock import get_today
from app.core.events import EventType
from app.crud.locks import lock_tasks
from app.models import RunSheet, Task
from app.schemas.imports import ImportQuery
from app.services.imports import ImportRequest, import_manifest
from app.services.manifest import writer
from app.services.principals import authenticate_token
from tests.support.concurrency import run_concurrently
from tests.support.manifests import build_csv, build_row, list_errors


def get_counts(report):
    return report["createdCount"], report["updatedCount"], report["skippedCount"]


@pytest.fixture
def import_in_api_process(context, run_async, supervisor_headers):
    """Calls the service where a test can observe it; the route runs it in a child process."""

    async def run_import(content):
        token = supervisor_headers["Authorization"].split()[1]
        actor = await authenticate_token(context, token)
        return await import_manifest(context, actor, ImportRequest(content, {}, ImportQuery()))

    return lambda content: run_async(run_import, content)


def test_creates_a_task_from_every_column(api, import_file):
    row = build_row(
        "0012345678", Type="Reverse pickup", Phone="09000000014", City="Pune", Pincode="011001"
    ) | build_row("0012345678", Lat="12.9719", Lng="77.6412", Pieces=2, Weight="1.4", COD="500")

    assert get_counts(import_file(build_csv(row))) == (1, 0, 0)

    [task] = api.get_json("/tasks")["items"]
    expected = {
        "awb": "0012345678",
        "type": "REVERSE_PICKUP",
        "consigneeName": "Meera Nair",
        "phone": "09000000014",
        "address": "14, 5th Cross, Pune, 011001",
        "lat": 12.9719,
        "lng": 77.6412,
        "pieces": 2,
        "weightKg": 1.4,
        "paymentMode": "COD",
        "codAmount": "500.00",
        "agent": None,
    }
    assert {name: task[name] for name in expected} == expected


def test_dry_run_reports_the_counts_and_writes_nothing(preview_file, agent, count_rows):
    report = preview_file(build_csv(build_row(Agent="BLR-0142")))

    assert (report["isWritten"], report["createdCount"], report["assignedCount"]) == (False, 1, 1)
    assert report["preview"][0]["agentName"] == "Ravi Kumar"
    assert (count_rows(Task), count_rows(RunSheet)) == (0, 0)


def test_one_invalid_row_stops_the_whole_import(import_file, count_rows):
    report = import_file(build_csv(build_row("DS01"), build_row("DS02", Name="")))

    assert (report["isWritten"], report["createdCount"], count_rows(Task)) == (False, 0, 0)
    assert list_errors(report) == [(3, "Name", "")]


def test_skip_invalid_rows_writes_the_valid_ones(api, import_file):
    content = build_csv(build_row("DS01"), build_row("DS02", Name=""))

    report = import_file(content, skipInvalidRows=True)

    assert (report["isWritten"], report["invalidRowCount"]) == (True, 1)
    assert api.list_values("/tasks", "awb") == ["DS01"]


def test_skip_invalid_rows_is_also_a_form_field(api):
    response = api.client.post(
        "/supervisor/imports",
        files={"file": build_csv(build_row("DS01"), build_row("DS02", Name=""))},
        data={"skipInvalidRows": "true"},
        headers=api.headers,
    )

    assert response.json()["createdCount"] == 1


def test_agent_column_assigns_to_the_sheet_of_the_hubs_today(client, import_file, agent_headers):
    import_file(build_csv(build_row("DS01", Agent="blr-0142"), build_row("DS02")))

    [sheet] = client.get("/runsheets", headers=agent_headers).json()["runSheets"]
    assert [task["awb"] for task in sheet["tasks"]] == ["DS01"]


def test_a_rows_date_outranks_the_date_parameter(api, import_file, hub, agent):
    dates = [str(get_today(hub.time_zone) + timedelta(days=days)) for days in (1, 2)]
    rows = build_row("DS01", Agent="BLR-0142"), build_row("DS02", Agent="BLR-0142", Date=dates[1])

    import_file(build_csv(*rows), date=dates[0])

    assert api.list_values("/tasks", "runSheetDate") == dates


def test_refuses_an_assignment_in_the_past(import_file, agent):
    report = import_file(build_csv(build_row(Agent="BLR-0142", Date="2020-01-31")))

    assert list_errors(report) == [(2, "Date", "2020-01-31")]


def test_refuses_anyone_but_an_active_agent_of_the_hub(import_file, factory, hub):
    factory.create_agent(hub, employee_id="INACTIVE", active=False)
    factory.create_agent(factory.create_hub(), employee_id="ELSEWHERE")
    employee_ids = ["INACTIVE", "ELSEWHERE", "S-001", "UNKNOWN"]

    report = import_file(build_csv(*(build_row(item, Agent=item) for item in employee_ids)))

    assert [error["value"] for error in report["errors"]] == employee_ids


def test_second_import_changes_nothing_after_a_days_work(
    api, import_file, factory, session, agent, other_agent
):
    content = build_csv(*(build_row(f"DS0{index}", Agent="BLR-0142") for index in range(4)))
    import_file(content)
    done, failed, reassigned, _ = session.query(Task).order_by(Task.awb)
    factory.create_attempt(done)
    factory.create_attempt(failed, outcome="FAILED")
    api.assign_tasks(other_agent, reassigned)
    expected_tasks = api.get_json("/tasks")

    report = import_file(content)

    assert get_counts(report) == (0, 0, 4)
    assert report["skippedRows"][0]["message"] == "Already completed, so it cannot be changed."
    assert api.get_json("/tasks") == expected_tasks


def test_simultaneous_imports_create_each_task_once(import_file, agent, count_rows):
    content = build_csv(*(build_row(f"DS{index:04}", Agent="BLR-0142") for index in range(200)))

    reports = run_concurrently(import_file, [content] * 2)

    assert sorted(map(get_counts, reports)) == [(0, 0, 200), (200, 0, 0)]
    assert (count_rows(Task), count_rows(RunSheet)) == (200, 1)


def test_corrected_file_updates_and_moves_a_task(api, import_file, agent, other_agent):
    import_file(build_csv(build_row(COD="500", Agent=agent.employee_id)))

    report = import_file(build_csv(build_row(COD="", Agent=other_agent.employee_id)))

    [task] = api.get_json("/tasks")["items"]
    assert get_counts(report) == (0, 1, 0)
    assert (task["paymentMode"], task["agent"]["name"]) == ("PREPAID", "Imran Pasha")


def test_a_column_that_the_file_lacks_keeps_its_value(api, import_file):
    import_file(build_csv(build_row(COD="500")))

    import_file(build_csv(build_row(Name="Meera K Nair")))

    assert api.list_values("/tasks", "codAmount") == ["500.00"]


def test_leaves_another_hubs_task_alone(import_file, factory):
    task = factory.create_task(factory.create_hub(), consignee_name="Arjun Rao")

    report = import_file(build_csv(build_row(task.awb)))

    assert report["skippedRows"][0]["message"] == "Another hub has this shipment."
    assert factory.reload(task).consignee_name == "Arjun Rao"


def test_skips_a_repeated_row(import_file):
    assert get_counts(import_file(build_csv(build_row(), build_row()))) == (1, 0, 1)


def test_refuses_a_repeated_awb_with_other_details(import_file):
    report = import_file(build_csv(build_row(COD="500"), build_row(COD="700")))

    assert list_errors(report) == [(3, "AWB", "DS48201734")]


def test_unchanged_tasks_are_not_locked(import_file, context, run_async):
    content = build_csv(build_row())
    import_file(content)
    session = context.create_session()
    run_async(lock_tasks, session)

    try:
        assert get_counts(import_file(content)) == (0, 0, 1)
    finally:
        run_async(session.close)


def test_skips_a_task_that_is_delivered_during_the_import(
    import_in_api_process, factory, sheet, monkeypatch
):
    task = factory.create_task(sheet)
    save_tasks = writer.save_tasks

    async def deliver_then_save(*arguments):
        factory.create_attempt(task)
        return await save_tasks(*arguments)

    monkeypatch.setattr(writer, "save_tasks", deliver_then_save)

    report = import_in_api_process(build_csv(build_row(task.awb, Name="Arjun Rao")))

    assert (report.updated_count, report.skipped_count) == (0, 1)
    assert factory.reload(task).consignee_name == "Meera Nair"


def test_notifies_the_agent_once(import_in_api_process, agent, published_events):
    import_in_api_process(build_csv(*(build_row(f"DS0{i}", Agent="BLR-0142") for i in range(3))))

    events = [event for event in published_events if event.type is EventType.RUN_SHEETS_CHANGED]
    assert [event.agent_id for event in events] == [agent.id]


def test_records_who_imported(api, import_file):
    import_file(build_csv(build_row()))

    [event] = api.get_json("/audit-events")["items"]
    assert (event["action"], event["actor"]["employeeId"]) == ("TASKS_CREATED", "S-001")


def test_records_the_assignment_of_a_new_task_in_its_timeline(api, agent, import_file):
    import_file(build_csv(build_row(Agent="BLR-0142")))

    [task] = api.get_json("/tasks")["items"]
    timeline = api.get_json(f"/tasks/{task['id']}")["timeline"]
    assert [entry["type"] for entry in timeline] == ["CREATED", "ASSIGNED"]

from app.models import Task
from tests.support.supervisor_client import build_task_input


def test_records_each_change_with_its_supervisor(api, factory, session, agent, sheet):
    api.post("/users", employeeId="BLR-0200", name="Divya", role="agent", password="long-enough")
    [created] = api.post("/tasks", tasks=[build_task_input(codAmount="500")]).json()["items"]
    task = session.get(Task, created["id"])
    api.patch(f"/tasks/{task.id}", pieces=2)
    api.assign_tasks(agent, task)
    api.unassign_tasks(task)
    attempt = factory.create_attempt(task, sheet, is_applied=False, review_reasons=["CONFLICT"])
    api.post(f"/reviews/{attempt.id}", decision="KEEP", voidCash=True)
    api.patch(f"/attempts/{attempt.id}", isCashVoided=False)
    api.close_sheet(sheet)

    events = api.get_json("/audit-events")["items"]

    assert {event["actor"]["employeeId"] for event in events} == {"S-001"}
    assert [event["action"] for event in reversed(events)] == [
        "USER_CREATED",
        "TASKS_CREATED",
        "TASK_EDITED",
        "TASKS_ASSIGNED",
        "TASKS_UNASSIGNED",
        "ATTEMPT_REVIEWED",
        "CASH_VOIDED",
        "CASH_RESTORED",
        "SHEET_CLOSED",
    ]


def test_records_old_and_new_values_but_no_password(api, agent):
    api.patch(f"/users/{agent.id}", active=False, password="another-password")

    reset, update = api.get_json("/audit-events")["items"]

    assert (reset["action"], reset["details"]["changes"]) == ("PASSWORD_RESET", [])
    assert update["details"]["changes"] == [
        {"field": "active", "oldValue": "true", "newValue": "false"}
    ]


def test_refused_change_is_not_recorded(api, agent, supervisor):
    api.patch(f"/users/{agent.id}", employeeId=supervisor.employee_id)

    assert api.get_json("/audit-events")["items"] == []


def test_filters_events(api, agent, sheet):
    api.patch(f"/users/{agent.id}", name="Ravi K")
    api.close_sheet(sheet)

    assert api.list_values("/audit-events", "action", entityId=agent.id) == ["USER_UPDATED"]
    assert api.list_values("/audit-events", "entityId", action="SHEET_CLOSED") == [str(sheet.id)]
    assert api.list_values("/audit-events", "action", actorId=agent.id) == []

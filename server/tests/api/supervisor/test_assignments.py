from uuid import uuid4

from app.core.clock import get_today
from app.models import RunSheet
from tests.support.supervisor_client import get_error, list_notified_agents


def test_assigned_task_reaches_the_agent(api, client, factory, hub, agent, agent_headers):
    task = factory.create_task(hub)

    sheet = api.assign_tasks(agent, task).json()

    [downloaded] = client.get("/runsheets", headers=agent_headers).json()["runSheets"]
    assert (sheet["source"], sheet["date"]) == ("ASSIGNED", str(get_today(hub.time_zone)))
    assert downloaded["id"] == sheet["id"]
    assert [item["awb"] for item in downloaded["tasks"]] == [task.awb]


def test_adds_to_the_open_sheet_of_that_date(api, factory, hub, agent, sheet):
    factory.create_task(sheet)

    result = api.assign_tasks(agent, factory.create_task(hub), date=sheet.date).json()

    assert (result["id"], len(result["tasks"]), result["movedCount"]) == (str(sheet.id), 2, 1)


def test_opens_a_new_sheet_after_closing(api, factory, hub, agent, sheet):
    api.close_sheet(sheet)

    result = api.assign_tasks(agent, factory.create_task(hub)).json()

    assert result["id"] != str(sheet.id)
    assert result["status"] == "OPEN"


def test_repeated_assignment_moves_nothing(api, factory, agent, sheet, published_events):
    result = api.assign_tasks(agent, factory.create_task(sheet)).json()

    assert (result["movedCount"], published_events) == (0, [])


def test_reassignment_reopens_a_failed_task_with_its_history(api, factory, sheet, other_agent):
    task = factory.create_task(sheet)
    factory.create_attempt(task, outcome="FAILED")

    api.assign_tasks(other_agent, task)

    detail = api.get_task(task)
    assert (detail["status"], detail["agent"]["name"]) == ("PENDING", "Imran Pasha")
    assert len(detail["attempts"]) == 1


def test_reassignment_notifies_both_agents(
    api, factory, agent, sheet, other_agent, published_events
):
    api.assign_tasks(other_agent, factory.create_task(sheet))

    assert list_notified_agents(published_events) == {agent.id, other_agent.id}


def test_skips_and_reports_a_done_task(api, factory, sheet, other_agent):
    done_task = factory.create_task(sheet, status="DONE")

    result = api.assign_tasks(other_agent, done_task, factory.create_task(sheet)).json()

    assert (result["movedCount"], result["skippedTaskIds"]) == (1, [str(done_task.id)])
    assert factory.reload(done_task).run_sheet_id == sheet.id


def test_creates_no_empty_sheet_when_all_tasks_are_done(
    api, factory, sheet, other_agent, count_rows
):
    response = api.assign_tasks(other_agent, factory.create_task(sheet, status="DONE"))

    assert get_error(response) == (409, "TASK_DONE")
    assert count_rows(RunSheet) == 1


def test_one_unknown_id_refuses_the_whole_request(api, factory, hub, agent, count_rows):
    task = factory.create_task(hub)

    response = api.post("/assignments", agentId=agent.id, taskIds=[task.id, uuid4()])

    assert response.status_code == 404
    assert (factory.reload(task).run_sheet_id, count_rows(RunSheet)) == (None, 0)


def test_refuses_an_inactive_agent(api, factory, hub):
    response = api.assign_tasks(factory.create_agent(hub, active=False), factory.create_task(hub))

    assert get_error(response) == (409, "AGENT_INACTIVE")


def test_refuses_a_supervisor_as_the_agent(api, factory, hub, supervisor):
    assert api.assign_tasks(supervisor, factory.create_task(hub)).status_code == 404


def test_refuses_an_agent_of_another_hub(api, factory, hub):
    foreign_agent = factory.create_agent(factory.create_hub())

    assert api.assign_tasks(foreign_agent, factory.create_task(hub)).status_code == 404


def test_refuses_a_task_of_another_hub(api, factory, agent):
    assert api.assign_tasks(agent, factory.create_task(factory.create_hub())).status_code == 404


def test_unassignment_withdraws_the_task(api, factory, agent, sheet, published_events):
    task = factory.create_task(sheet)

    result = api.unassign_tasks(task).json()

    assert result == {"movedCount": 1, "skippedTaskIds": []}
    assert api.list_values("/tasks", "awb", unassigned=True) == [task.awb]
    assert list_notified_agents(published_events) == {agent.id}


def test_unassignment_skips_a_done_task(api, factory, sheet):
    task = factory.create_task(sheet, status="DONE")

    assert api.unassign_tasks(task).json() == {"movedCount": 0, "skippedTaskIds": [str(task.id)]}

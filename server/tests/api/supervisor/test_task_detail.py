from uuid import uuid4

from app.models import ReasonCode, Task
from app.models.enums import MediaKind
from tests.support.payloads import HUB_LAT, build_failed_attempt, build_self_sheet
from tests.support.supervisor_client import build_task_input


def list_upload_states(api, task):
    [attempt] = api.get_task(task)["attempts"]
    return [(media["kind"], media["isUploaded"]) for media in attempt["media"]]


def list_timeline(task):
    return [
        (entry["type"], entry["actor"]["name"], entry["agent"] and entry["agent"]["name"])
        for entry in task["timeline"]
    ]


def test_timeline_has_every_step_with_its_actor(
    api, factory, session, agent, other_agent, send_attempt
):
    [created] = api.post("/tasks", tasks=[build_task_input()]).json()["items"]
    task = session.get(Task, created["id"])
    api.assign_tasks(agent, task)
    send_attempt(agent, build_failed_attempt(factory.reload(task)))
    api.patch(f"/tasks/{task.id}", address="2, MG Road")
    api.assign_tasks(other_agent, task)

    assert list_timeline(api.get_task(task)) == [
        ("CREATED", "Anita Desai", None),
        ("ASSIGNED", "Anita Desai", "Ravi Kumar"),
        ("ATTEMPTED", "Ravi Kumar", "Ravi Kumar"),
        ("EDITED", "Anita Desai", None),
        ("UNASSIGNED", "Anita Desai", "Ravi Kumar"),
        ("ASSIGNED", "Anita Desai", "Imran Pasha"),
    ]


def test_timeline_names_the_agent_as_the_creator_of_an_unknown_awb(api, post_as_agent):
    [claim] = post_as_agent("/runsheets", build_self_sheet("UNKNOWN1")).json()["results"]

    assert list_timeline(api.get_json(f"/tasks/{claim['taskId']}")) == [
        ("CREATED", "Ravi Kumar", None),
        ("ASSIGNED", "Ravi Kumar", "Ravi Kumar"),
    ]


def test_timeline_has_the_old_and_new_value_of_an_edit(api, create_cod_task, hub):
    task = api.patch(f"/tasks/{create_cod_task(hub).id}", codAmount="450").json()

    assert task["timeline"][-1]["changes"] == [
        {"field": "codAmount", "oldValue": "500.00", "newValue": "450.00"}
    ]


def test_tells_uploaded_proof_from_proof_that_is_still_uploading(api, factory, sheet):
    task = factory.create_task(sheet)
    attempt = factory.create_attempt(task, pod_media_id=uuid4())

    factory.create_media(attempt, attempt.pod_media_id, MediaKind.POD)

    assert list_upload_states(api, task) == [("SIGNATURE", False), ("POD", True)]


def test_every_task_of_a_bulk_delivery_shows_the_shared_signature(api, factory, sheet):
    tasks = [factory.create_task(sheet) for _ in range(2)]
    bulk_columns = {"signature_media_id": uuid4(), "bulk_group_id": uuid4()}
    attempts = [factory.create_attempt(task, **bulk_columns) for task in tasks]
    states_before = [list_upload_states(api, task) for task in tasks]

    factory.create_media(attempts[0])

    assert states_before == [[("SIGNATURE", False)]] * 2
    assert [list_upload_states(api, task) for task in tasks] == [[("SIGNATURE", True)]] * 2


def test_file_of_another_agent_is_not_proof(api, factory, sheet, other_sheet):
    media = factory.create_media(factory.create_attempt(factory.create_task(other_sheet)))
    task = factory.create_task(sheet)

    factory.create_attempt(task, signature_media_id=media.id)

    assert list_upload_states(api, task) == [("SIGNATURE", False)]


def test_measures_the_distance_from_the_address(api, factory, sheet):
    task = factory.create_task(sheet)
    factory.create_attempt(task, lat=HUB_LAT + 0.01)

    assert api.get_task(task)["attempts"][0]["distanceM"] == 1112


def test_has_no_distance_without_a_position(api, factory, sheet):
    task = factory.create_task(sheet)
    factory.create_attempt(task, lat=None, lng=None)

    assert api.get_task(task)["attempts"][0]["distanceM"] is None


def test_labels_reason_codes_and_falls_back_to_an_unknown_code(api, factory, session, sheet):
    task = factory.create_task(sheet)
    factory.create_attempt(task, outcome="FAILED")
    factory.create_attempt(task, outcome="FAILED", reason_code="RETIRED")

    labels = [attempt["reasonLabel"] for attempt in api.get_task(task)["attempts"]]

    assert labels == [session.get(ReasonCode, "CONSIGNEE_UNAVAILABLE").label, "RETIRED"]

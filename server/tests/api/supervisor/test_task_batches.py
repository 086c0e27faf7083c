import pytest

from app.models import Task
from app.schemas.supervisor.task_inputs import MAX_BATCH_SIZE
from app.services.supervisor import task_batches
from tests.support.supervisor_client import build_task_input, get_error, list_notified_agents


def save_task(api, **fields):
    return api.post("/tasks", tasks=[build_task_input(**fields)]).json()


def test_fills_in_what_an_order_system_omits(api):
    [task] = save_task(api, awb=" ds4820 1734 ", phone=None, pieces=None)["items"]

    expected = {
        "awb": "DS48201734",
        "type": "DELIVERY",
        "phone": "",
        "pieces": 1,
        "weightKg": 0,
        "paymentMode": "PREPAID",
        "codAmount": "0.00",
        "status": "PENDING",
        "runSheetId": None,
        "result": "CREATED",
    }
    assert task | expected == task


def test_stores_every_given_field(api):
    fields = {
        "awb": "0012345678",
        "type": "REVERSE_PICKUP",
        "consigneeName": '<b>"Shop"</b>, {NULL}',
        "phone": "+919000000014",
        "address": "ಇಂದಿರಾನಗರ\\2",
        "lat": 12.97,
        "lng": 77.64,
        "pieces": 3,
        "weightKg": 1.4,
        "paymentMode": "COD",
        "codAmount": "1250.50",
    }

    [task] = save_task(api, **fields)["items"]

    assert task | fields == task


def test_derives_the_payment_mode_from_the_amount(api):
    [task] = save_task(api, codAmount=500)["items"]

    assert (task["paymentMode"], task["codAmount"]) == ("COD", "500.00")


@pytest.mark.parametrize(
    ("fields", "expected_name"),
    [
        ({"paymentMode": "COD"}, "codAmount"),
        ({"paymentMode": "PREPAID", "codAmount": "500"}, "codAmount"),
        ({"codAmount": "1.005"}, "codAmount"),
        ({"lat": 12.97}, "lng"),
        ({"consigneeName": " "}, "consigneeName"),
        ({"address": "a\x00b"}, "address"),
        ({"pieces": 0}, "pieces"),
        ({"awb": "DS1"}, "awb"),
    ],
)
def test_one_invalid_task_refuses_the_batch(api, count_rows, fields, expected_name):
    response = api.post("/tasks", tasks=[build_task_input(awb="VALID"), build_task_input(**fields)])

    assert get_error(response) == (422, "INVALID_REQUEST")
    assert "tasks.1" in response.json()["detail"]
    assert expected_name in response.json()["detail"]
    assert count_rows(Task) == 0


def test_returns_the_largest_batch_in_request_order(api):
    awbs = [f"DS{number:08}" for number in reversed(range(MAX_BATCH_SIZE))]
    tasks = [build_task_input(awb=awb, address="Indiranagar " * 20) for awb in awbs]

    items = api.post("/tasks", tasks=tasks).json()["items"]

    assert [item["awb"] for item in items] == awbs


def test_large_batch_is_saved_outside_the_api_process(api, monkeypatch):
    monkeypatch.delattr(task_batches, "save_tasks")
    tasks = [build_task_input(awb=f"DS{number:08}") for number in range(3000)]

    assert api.post("/tasks", tasks=tasks).status_code == 201


def test_refuses_a_batch_over_the_limit(api):
    response = api.post("/tasks", tasks=[build_task_input()] * (MAX_BATCH_SIZE + 1))

    assert get_error(response) == (422, "INVALID_REQUEST")


def test_repeated_request_changes_nothing(api):
    [created] = save_task(api, codAmount="500")["items"]

    [repeated] = save_task(api, codAmount="500")["items"]

    assert repeated == created | {"result": "UNCHANGED"}


def test_another_leg_of_an_awb_is_a_separate_task(api):
    save_task(api)

    assert save_task(api, type="REVERSE_PICKUP")["items"][0]["result"] == "CREATED"


def test_update_keeps_omitted_fields_and_the_assignment(api, create_cod_task, sheet):
    task = create_cod_task(sheet)

    [item] = save_task(api, awb=task.awb, address=task.address, pieces=2, lat=None)["items"]

    assert (item["result"], item["pieces"], item["codAmount"]) == ("UPDATED", 2, "500.00")
    assert (item["runSheetId"], item["lat"]) == (str(sheet.id), task.lat)


def test_update_notifies_the_agent(api, factory, agent, sheet, published_events):
    save_task(api, awb=factory.create_task(sheet).awb, pieces=2)

    assert list_notified_agents(published_events) == {agent.id}


def test_new_address_without_coordinates_clears_the_old_ones(api, factory, hub):
    [item] = save_task(api, awb=factory.create_task(hub).awb, address="2, MG Road")["items"]

    assert (item["lat"], item["lng"]) == (None, None)


def test_update_verifies_an_unknown_awb(api, create_unverified_task, sheet):
    [item] = save_task(api, awb=create_unverified_task(sheet).awb)["items"]

    assert item["status"] == "PENDING"


def test_skips_a_done_task(api, factory, sheet):
    task = factory.create_task(sheet, status="DONE")

    batch = save_task(api, awb=task.awb, pieces=2)

    skipped = {"index": 0, "awb": task.awb, "type": "DELIVERY", "reason": "ALREADY_DONE"}
    assert batch == {"items": [], "skipped": [skipped]}
    assert factory.reload(task).pieces == 1


def test_skips_a_task_of_another_hub(api, factory):
    task = factory.create_task(factory.create_hub())

    batch = save_task(api, awb=task.awb, pieces=2)

    assert (batch["items"], batch["skipped"][0]["reason"]) == ([], "OTHER_HUB")
    assert factory.reload(task).pieces == 1


def test_skips_an_existing_task_when_updates_are_off(api):
    save_task(api)

    batch = api.post("/tasks", tasks=[build_task_input(pieces=2)], updateExisting=False).json()

    assert batch["skipped"][0]["reason"] == "ALREADY_EXISTS"


def test_stores_the_first_of_two_equal_awbs(api):
    tasks = [build_task_input(pieces=2), build_task_input(pieces=3)]

    batch = api.post("/tasks", tasks=tasks).json()

    assert [item["pieces"] for item in batch["items"]] == [2]
    assert [(item["index"], item["reason"]) for item in batch["skipped"]] == [(1, "DUPLICATE")]

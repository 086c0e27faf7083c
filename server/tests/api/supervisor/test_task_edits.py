from tests.support.supervisor_client import get_error, list_notified_agents

DETAILS = {"consigneeName": "Arjun Shetty", "address": "2, MG Road"}


def test_edit_changes_only_the_given_fields(api, create_cod_task, sheet):
    task = api.patch(f"/tasks/{create_cod_task(sheet).id}", pieces=4).json()

    assert (task["pieces"], task["codAmount"], task["status"]) == (4, "500.00", "PENDING")


def test_edit_notifies_the_agent(api, factory, agent, sheet, published_events):
    api.patch(f"/tasks/{factory.create_task(sheet).id}", pieces=4)

    assert list_notified_agents(published_events) == {agent.id}


def test_edit_without_a_difference_leaves_no_trace(api, factory, sheet, published_events):
    api.patch(f"/tasks/{factory.create_task(sheet).id}", pieces=1)

    assert published_events == []
    assert api.get_json("/audit-events")["items"] == []


def test_prepaid_clears_the_cod_amount(api, create_cod_task, hub):
    task = api.patch(f"/tasks/{create_cod_task(hub).id}", paymentMode="PREPAID").json()

    assert (task["paymentMode"], task["codAmount"]) == ("PREPAID", "0.00")


def test_null_clears_both_coordinates(api, factory, hub):
    task = api.patch(f"/tasks/{factory.create_task(hub).id}", lat=None).json()

    assert (task["lat"], task["lng"]) == (None, None)


def test_edit_does_not_reopen_a_failed_task(api, factory, sheet):
    task = factory.create_task(sheet, status="FAILED")

    assert api.patch(f"/tasks/{task.id}", **DETAILS).json()["status"] == "FAILED"


def test_refuses_to_edit_a_done_task(api, factory, sheet):
    task = factory.create_task(sheet, status="DONE")

    assert get_error(api.patch(f"/tasks/{task.id}", pieces=4)) == (409, "TASK_DONE")
    assert api.get_task(task)["canEdit"] is False


def test_details_verify_an_unknown_awb(api, create_unverified_task, sheet):
    task = api.patch(f"/tasks/{create_unverified_task(sheet).id}", **DETAILS).json()

    assert (task["status"], task["isVerified"]) == ("PENDING", True)
    assert task["timeline"][-1]["type"] == "VERIFIED"


def test_verification_needs_a_name_and_an_address(api, create_unverified_task, sheet):
    response = api.patch(f"/tasks/{create_unverified_task(sheet).id}", consigneeName="Arjun")

    assert get_error(response) == (422, "INVALID_REQUEST")


def test_unknown_awb_can_be_verified_after_its_delivery(api, create_unverified_task, sheet):
    delivered_task = create_unverified_task(sheet, status="DONE")

    task = api.patch(f"/tasks/{delivered_task.id}", **DETAILS).json()

    assert (task["status"], task["isVerified"], task["canEdit"]) == ("DONE", True, False)

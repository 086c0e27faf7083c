"""A hub's day through HTTP alone. Only the hub and its first supervisor exist beforehand."""

import csv
from io import StringIO
from operator import itemgetter
from types import SimpleNamespace

from tests.support.factory import PASSWORD
from tests.support.payloads import build_attempt, build_failed_attempt, build_upload
from tests.support.supervisor_client import SupervisorClient, build_counters

MANIFEST = """AWB,Consignee,Phone,Address,COD Amount,Agent
DS00000001,Meera Nair,9845000001,14 5th Cross,500,BLR-0142
DS00000002,Arjun Shetty,9845000002,2 MG Road,250,BLR-0142
DS00000003,Fatima Khan,9845000003,7 CMH Road,,
"""


def sign_in(client, identifier):
    response = client.post("/auth/login", json={"identifier": identifier, "password": PASSWORD})
    return {"Authorization": f"Bearer {response.json()['token']}"}


class AgentPhone:
    def __init__(self, client, api, employee_id):
        account = {"name": employee_id, "role": "agent", "password": PASSWORD}
        self.id = api.post("/users", employeeId=employee_id, **account).json()["id"]
        self.client = client
        self.headers = sign_in(client, employee_id)

    def download_sheet(self):
        [self.sheet] = self.client.get("/runsheets", headers=self.headers).json()["runSheets"]

    def get_task(self, awb):
        [task] = [task for task in self.sheet["tasks"] if task["awb"] == awb]
        return SimpleNamespace(
            id=task["id"],
            run_sheet_id=task["runSheetId"],
            cod_amount=task["codAmount"],
            lat=task["lat"],
            lng=task["lng"],
        )

    def send_attempt(self, attempt):
        return self.client.post("/attempts", json=attempt, headers=self.headers).status_code

    def deliver_task(self, awb):
        attempt = build_attempt(self.get_task(awb))
        status_code = self.send_attempt(attempt)
        self.client.post("/media", headers=self.headers, **build_upload(attempt)).raise_for_status()
        return status_code


def test_runs_a_day_from_accounts_to_export(client, supervisor):
    api = SupervisorClient(client, sign_in(client, supervisor.employee_id))
    first_agent = AgentPhone(client, api, "BLR-0142")
    second_agent = AgentPhone(client, api, "BLR-0143")

    # Morning: the manifest assigns two shipments, and the supervisor the third.
    files = {"file": ("manifest.csv", MANIFEST)}
    imported = client.post("/supervisor/imports", files=files, headers=api.headers).json()
    assert (imported["createdCount"], imported["errors"]) == (3, [])
    unassigned_ids = api.list_values("/tasks", "id", unassigned=True)
    api.post("/assignments", agentId=second_agent.id, taskIds=unassigned_ids)
    first_agent.download_sheet()

    # Noon: a shipment is reassigned while its first agent is offline, and both deliver it.
    disputed_id = first_agent.get_task("DS00000002").id
    api.post("/assignments", agentId=second_agent.id, taskIds=[disputed_id])
    second_agent.download_sheet()
    assert second_agent.deliver_task("DS00000002") == 201
    assert (
        second_agent.send_attempt(build_failed_attempt(second_agent.get_task("DS00000003"))) == 201
    )
    assert first_agent.deliver_task("DS00000001") == 201
    assert first_agent.deliver_task("DS00000002") == 409
    assert api.list_values("/agents", "cashInHand") == ["750.00", "250.00"]

    # Evening: the clashing attempt is the true one.
    [review] = api.get_json("/reviews")["items"]
    assert review["attempt"]["media"][0]["isUploaded"] is True
    api.post(f"/reviews/{review['attempt']['id']}", decision="ACCEPT", voidCash=True)
    for phone, counted_cash in [(first_agent, "750"), (second_agent, "0")]:
        closed = api.post(f"/runsheets/{phone.sheet['id']}/close", countedCash=counted_cash).json()
        assert closed["closing"]["cashDifference"] == "0.00"

    summary = api.get_json("/summary")
    assert summary["counters"] == build_counters(done=2, failed=1)
    assert (summary["collectedCash"], summary["cashInHand"]) == ("750.00", "0.00")
    assert (summary["openReviewCount"], summary["unassignedCount"]) == (0, 1)

    export = api.get("/exports/results").content.decode("utf-8-sig")
    columns = itemgetter("AWB", "Employee ID", "Result", "Superseded", "Cash collected")
    assert sorted(map(columns, csv.DictReader(StringIO(export)))) == [
        ("DS00000001", "BLR-0142", "DONE", "No", "500.00"),
        ("DS00000002", "BLR-0142", "DONE", "No", "250.00"),
        ("DS00000002", "BLR-0143", "DONE", "Yes", ""),
        ("DS00000003", "BLR-0143", "FAILED", "No", ""),
    ]
    assert api.get(f"/tasks/{disputed_id}/proof-of-delivery").content.startswith(b"%PDF")

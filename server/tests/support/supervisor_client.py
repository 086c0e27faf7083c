from fastapi.encoders import jsonable_encoder

from app.core.events import EventType


class SupervisorClient:
    """Calls the routes under /supervisor. Keyword arguments are the query or the JSON body."""

    def __init__(self, client, headers):
        self.client = client
        self.headers = headers

    def get(self, path, **query):
        return self.client.get(f"/supervisor{path}", params=query, headers=self.headers)

    def post(self, path, **body):
        return self.send_json("POST", path, body)

    def patch(self, path, **body):
        return self.send_json("PATCH", path, body)

    def send_json(self, method, path, body):
        return self.client.request(
            method, f"/supervisor{path}", json=jsonable_encoder(body), headers=self.headers
        )

    def get_json(self, path, **query):
        return self.get(path, **query).raise_for_status().json()

    def list_values(self, path, field, **query):
        return [item[field] for item in self.get_json(path, **query)["items"]]

    def assign_tasks(self, agent, *tasks, **fields):
        task_ids = [task.id for task in tasks]
        return self.post("/assignments", agentId=agent.id, taskIds=task_ids, **fields)

    def unassign_tasks(self, *tasks):
        return self.post("/unassignments", taskIds=[task.id for task in tasks])

    def close_sheet(self, sheet, counted_cash="0", **fields):
        return self.post(f"/runsheets/{sheet.id}/close", countedCash=counted_cash, **fields)

    def get_sheet(self, sheet):
        return self.get_json(f"/runsheets/{sheet.id}")

    def get_task(self, task):
        return self.get_json(f"/tasks/{task.id}")


def get_error(response):
    return response.status_code, response.json()["code"]


def build_task_input(**fields):
    return {"awb": "DS48201734", "consigneeName": "Meera Nair", "address": "14, 5th Cross"} | fields


def build_counters(done=0, failed=0, pending=0):
    return {"assigned": done + failed + pending, "done": done, "failed": failed, "pending": pending}


def list_notified_agents(events):
    return {event.agent_id for event in events if event.type is EventType.RUN_SHEETS_CHANGED}

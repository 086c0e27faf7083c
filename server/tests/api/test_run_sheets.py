from datetime import timedelta
from decimal import Decimal

import pytest

from app.models.enums import RunSheetStatus
from app.schemas.run_sheets import RunSheetListResponse
from app.schemas.tasks import TaskSummary


@pytest.fixture
def download_sheets(client, agent_headers):
    def get_run_sheets(headers=None, **parameters):
        return client.get("/runsheets", params=parameters, headers=agent_headers | (headers or {}))

    return get_run_sheets


def list_sheet_ids(response):
    return [sheet["id"] for sheet in response.json()["runSheets"]]


def test_agent_without_a_sheet_gets_an_empty_list(factory, other_agent, download_sheets):
    factory.create_sheet(other_agent)

    assert download_sheets().json() == {"runSheets": []}


def test_body_follows_the_documented_schema(factory, sheet, download_sheets):
    task = factory.create_task(sheet, cod_amount=Decimal(500), consignee_name='मीरा "M" <b>')
    attempts = [factory.create_attempt(task, outcome="FAILED"), factory.create_attempt(task)]

    response = download_sheets()

    body = RunSheetListResponse.model_validate_json(response.text, strict=True, by_name=False)
    [downloaded] = body.run_sheets[0].tasks
    assert TaskSummary(**dict(downloaded)) == TaskSummary.model_validate(factory.reload(task))
    assert [attempt.id for attempt in downloaded.attempts] == [attempt.id for attempt in attempts]


def test_money_is_a_string_with_two_decimals(factory, sheet, download_sheets):
    factory.create_attempt(factory.create_task(sheet, cod_amount=Decimal("349.5")))

    [task] = download_sheets().json()["runSheets"][0]["tasks"]

    assert (task["codAmount"], task["attempts"][0]["codCollected"]) == ("349.50", "349.50")


def test_lists_the_days_sheets_and_earlier_open_ones(factory, agent, sheet, download_sheets):
    def create_sheet(day_offset, status):
        return factory.create_sheet(agent, date=sheet.date + timedelta(day_offset), status=status)

    earlier_open = create_sheet(-2, RunSheetStatus.OPEN)
    closed_today = create_sheet(0, RunSheetStatus.CLOSED)
    create_sheet(-1, RunSheetStatus.CLOSED)
    create_sheet(1, RunSheetStatus.OPEN)

    assert list_sheet_ids(download_sheets()) == [
        str(row.id) for row in (earlier_open, sheet, closed_today)
    ]


def test_date_parameter_selects_another_day(factory, agent, sheet, download_sheets):
    earlier = factory.create_sheet(agent, date=sheet.date - timedelta(days=1))

    assert list_sheet_ids(download_sheets(date=str(earlier.date))) == [str(earlier.id)]


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
def test_today_is_the_hubs_date(factory, download_sheets, time_zone):
    agent = factory.create_agent(factory.create_hub(time_zone=time_zone))
    sheet = factory.create_sheet(agent, status=RunSheetStatus.CLOSED)

    assert list_sheet_ids(download_sheets(factory.build_headers(agent))) == [str(sheet.id)]


def test_attempt_on_a_withdrawn_task_is_detached(factory, sheet, download_sheets, reassign_task):
    task = factory.create_task(sheet)
    factory.create_attempt(task, outcome="FAILED")
    reassign_task(task, None)

    [body] = download_sheets().json()["runSheets"]

    assert body["tasks"] == []
    assert [(row["awb"], row["taskType"]) for row in body["detachedAttempts"]] == [
        (task.awb, "DELIVERY")
    ]


def test_only_the_agents_own_attempts_name_their_media(
    factory, other_agent, sheet, download_sheets
):
    task = factory.create_task(sheet)
    other_sheet = factory.create_sheet(other_agent)
    factory.create_attempt(task, other_sheet, outcome="FAILED")
    factory.create_attempt(task, other_sheet)
    own_attempt = factory.create_attempt(task, is_applied=False)

    attempts = download_sheets().json()["runSheets"][0]["tasks"][0]["attempts"]

    assert [(row["signatureMediaId"], row["photoMediaIds"]) for row in attempts] == [
        (None, []),
        (None, []),
        (str(own_attempt.signature_media_id), []),
    ]


def test_unchanged_sheets_answer_304(factory, sheet, download_sheets):
    factory.create_task(sheet)

    response = download_sheets({"If-None-Match": download_sheets().headers["ETag"]})

    assert (response.status_code, response.content) == (304, b"")


def test_a_direct_database_write_changes_the_etag(factory, sheet, download_sheets):
    attempt = factory.create_attempt(factory.create_task(sheet))
    etag = download_sheets().headers["ETag"]
    attempt.is_cash_voided = True
    factory.save(attempt)

    assert download_sheets({"If-None-Match": etag}).status_code == 200


def test_body_is_compressed(factory, sheet, download_sheets):
    factory.create_attempt(factory.create_task(sheet))

    assert download_sheets().headers["Content-Encoding"] == "gzip"


def test_download_records_the_last_sync(factory, agent, download_sheets):
    download_sheets()

    assert factory.reload(agent).last_sync_at is not None


def test_reason_codes_come_from_the_migration(client, agent_headers):
    items = client.get("/reason-codes", headers=agent_headers).json()["items"]

    assert items[0] == {
        "code": "CONSIGNEE_UNAVAILABLE",
        "label": "Consignee not available",
        "appliesTo": ["DELIVERY"],
    }

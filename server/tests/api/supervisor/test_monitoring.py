from datetime import timedelta

import pytest

from app.core.clock import get_day_bounds, get_now, get_today
from tests.support.payloads import build_ping
from tests.support.supervisor_client import build_counters


def get_agent_status(api, agent, **query):
    [status] = api.get_json("/agents", search=agent.employee_id, **query)["items"]
    return status


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
def test_settings_have_the_date_of_the_hub(create_supervisor_client, factory, time_zone):
    supervisor = factory.create_supervisor(factory.create_hub(time_zone=time_zone))

    settings = create_supervisor_client(supervisor).get_json("/settings")

    assert (settings["today"], settings["hub"]["timeZone"]) == (
        str(get_today(time_zone)),
        time_zone,
    )
    assert settings["mapTileUrl"] is None


def test_summary_totals_the_hub(
    api, factory, create_cod_task, create_unverified_task, hub, sheet, other_sheet
):
    factory.create_attempt(create_cod_task(sheet), review_reasons=["NO_LOCATION"])
    create_unverified_task(sheet)
    factory.create_task(hub)
    factory.create_attempt(create_cod_task(other_sheet, cod_amount=200))
    api.close_sheet(other_sheet, "200")

    assert api.get_json("/summary") == {
        "date": str(sheet.date),
        "counters": build_counters(done=2, pending=1),
        "collectedCash": "700.00",
        "cashInHand": "500.00",
        "openSheetCount": 1,
        "unassignedCount": 1,
        "pendingVerifyCount": 1,
        "openReviewCount": 1,
    }


def test_task_tried_by_two_agents_counts_once_for_the_hub(api, factory, agent, sheet, other_agent):
    task = factory.create_task(sheet)
    factory.create_attempt(task, outcome="FAILED")
    api.assign_tasks(other_agent, task)
    factory.create_attempt(factory.reload(task))

    assert api.get_json("/summary")["counters"] == build_counters(done=1)
    assert get_agent_status(api, agent)["counters"] == build_counters(failed=1)


def test_counters_are_per_day_and_cash_covers_every_open_sheet(
    api, factory, create_cod_task, agent, sheet
):
    previous_sheet = factory.create_sheet(agent, date=sheet.date - timedelta(days=1))
    factory.create_attempt(create_cod_task(previous_sheet))
    factory.create_task(sheet)

    status = get_agent_status(api, agent)
    previous_status = get_agent_status(api, agent, date=previous_sheet.date)

    assert (status["cashInHand"], status["openSheetCount"]) == ("500.00", 2)
    assert status["counters"] == build_counters(pending=1)
    assert previous_status["counters"] == build_counters(done=1)


def test_lists_an_inactive_agent_only_with_a_sheet(api, factory, hub, agent):
    factory.create_agent(hub, name="Without Sheet", active=False)
    factory.create_sheet(factory.create_agent(hub, name="With Sheet", active=False))

    assert api.list_values("/agents", "name") == ["Ravi Kumar", "With Sheet"]


def test_shows_the_last_ping_and_the_last_sync(api, client, agent, agent_headers, post_as_agent):
    post_as_agent("/pings", {"pings": [build_ping(lat=13.0, batteryPct=64)]})
    client.get("/runsheets", headers=agent_headers)

    status = get_agent_status(api, agent)

    assert (status["lastPing"]["lat"], status["lastPing"]["batteryPct"]) == (13.0, 64)
    assert status["lastSyncAt"] is not None


@pytest.mark.parametrize(("age_minutes", "expected"), [(14, False), (16, True)])
def test_ping_is_stale_after_15_minutes(api, agent, post_as_agent, age_minutes, expected):
    at = get_now() - timedelta(minutes=age_minutes)
    post_as_agent("/pings", {"pings": [build_ping(at=at.isoformat())]})

    assert get_agent_status(api, agent)["isPingStale"] is expected


def test_missing_ping_is_stale_only_with_pending_work(api, factory, agent, sheet, other_agent):
    factory.create_task(sheet)

    assert get_agent_status(api, agent)["isPingStale"] is True
    assert get_agent_status(api, other_agent)["isPingStale"] is False


@pytest.mark.parametrize(
    ("battery_pct", "charging", "expected"),
    [
        (0, False, True),
        (20, False, True),
        (21, False, False),
        (5, True, False),
        (None, False, False),
    ],
)
def test_flags_a_low_battery(api, agent, post_as_agent, battery_pct, charging, expected):
    post_as_agent("/pings", {"pings": [build_ping(batteryPct=battery_pct, charging=charging)]})

    assert get_agent_status(api, agent)["isBatteryLow"] is expected


def test_location_history_covers_the_day_of_the_hub(api, agent, post_as_agent):
    day = get_today("Asia/Kolkata") - timedelta(days=2)
    start, end = get_day_bounds(day, "Asia/Kolkata")
    second = timedelta(seconds=1)
    times = {1: end - second, 2: start, 3: start - second, 4: end}
    pings = [build_ping(lat=lat, at=at.isoformat()) for lat, at in times.items()]
    post_as_agent("/pings", {"pings": pings})

    assert api.list_values(f"/agents/{agent.id}/pings", "lat", date=day) == [2, 1]


def test_stops_cover_all_sheets_of_the_agent_on_that_day(api, factory, agent, sheet, other_sheet):
    factory.create_attempt(factory.create_task(sheet))
    factory.create_task(factory.create_sheet(agent, source="SELF"))
    factory.create_task(factory.create_sheet(agent, date=sheet.date - timedelta(days=1)))
    factory.create_task(other_sheet)

    assert api.list_values(f"/agents/{agent.id}/stops", "result") == ["DONE", "PENDING"]

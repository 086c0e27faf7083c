from datetime import timedelta

import pytest

from app.core.clock import get_now
from app.models import AgentPosition, LocationPing
from tests.support.concurrency import run_concurrently
from tests.support.payloads import build_ping


@pytest.fixture
def send_pings(post_as_agent):
    return lambda *pings: post_as_agent("/pings", {"pings": pings})


@pytest.fixture
def get_position_lat(session, agent):
    return lambda: session.get(AgentPosition, agent.id, populate_existing=True).lat


def build_ping_at(minute_offset, lat):
    return build_ping(at=(get_now() + timedelta(minutes=minute_offset)).isoformat(), lat=lat)


def test_batch_is_stored_with_its_battery_values(session, send_pings):
    pings = [build_ping(batteryPct=80, charging=True), build_ping(batteryPct=None, accuracyM=None)]

    response = send_pings(*pings)

    assert response.status_code == 201
    assert response.json() == {"pingIds": [ping["id"] for ping in pings]}
    stored = [session.get(LocationPing, ping["id"]) for ping in pings]
    assert [(row.battery_pct, row.charging) for row in stored] == [(80, True), (None, False)]


def test_resent_batch_with_a_new_ping_stores_each_ping_once(send_pings, count_rows):
    first, second = build_ping(lat=12.123456789012345), build_ping()

    responses = [send_pings(first), send_pings(first, second), send_pings(first, second)]

    assert [response.status_code for response in responses] == [201, 201, 200]
    assert count_rows(LocationPing) == 2


def test_id_reused_for_a_different_ping_is_refused(send_pings):
    ping = build_ping()
    send_pings(ping)

    assert send_pings(ping | {"lat": 1}).json()["code"] == "ID_REUSED"


def test_position_is_the_newest_ping_of_a_batch(send_pings, get_position_lat):
    send_pings(build_ping_at(-5, lat=1), build_ping_at(-1, lat=2), build_ping_at(-9, lat=3))

    assert get_position_lat() == 2


@pytest.mark.parametrize("minute_offset", [-30, 600])
def test_late_or_future_ping_does_not_displace_the_position(
    send_pings, get_position_lat, count_rows, minute_offset
):
    send_pings(build_ping_at(-1, lat=1))

    send_pings(build_ping_at(minute_offset, lat=2))

    assert (get_position_lat(), count_rows(LocationPing)) == (1, 2)


def test_slightly_fast_clock_does_not_block_later_pings(send_pings, get_position_lat):
    send_pings(build_ping_at(3, lat=1))

    send_pings(build_ping_at(0, lat=2))

    assert get_position_lat() == 2


@pytest.mark.parametrize(("ping_count", "status_code"), [(0, 422), (500, 201), (501, 422)])
def test_batch_has_1_to_500_pings(send_pings, ping_count, status_code):
    assert send_pings(*(build_ping() for _ in range(ping_count))).status_code == status_code


def test_invalid_ping_is_named_and_nothing_is_written(send_pings, count_rows):
    response = send_pings(build_ping(), build_ping(batteryPct=101))

    assert "pings.1.batteryPct" in response.json()["detail"]
    assert count_rows(LocationPing) == 0


def test_concurrent_overlapping_batches_store_each_ping_once(send_pings, count_rows):
    pings = [build_ping() for _ in range(100)]

    responses = run_concurrently(lambda step: send_pings(*pings[::step]), [1, -1] * 10)

    assert sorted(response.status_code for response in responses) == [200] * 19 + [201]
    assert count_rows(LocationPing) == 100

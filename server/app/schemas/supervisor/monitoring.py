import datetime as dt

from pydantic import Field

from app.schemas.base import Schema
from app.schemas.fields import Date, MoneyTotal
from app.schemas.supervisor.base import PageQuery, SearchText
from app.schemas.supervisor.run_sheets import Counters
from app.schemas.supervisor.users import UserReference
from app.schemas.users import HubResponse


class HubSettings(Schema):
    hub: HubResponse
    today: dt.date
    map_tile_url: str | None
    map_tile_attribution: str | None


class HubSummary(Schema):
    """`counters` and `collectedCash` describe `date`. The other fields describe the present."""

    date: dt.date
    counters: Counters
    collected_cash: MoneyTotal
    cash_in_hand: MoneyTotal = Field(description="The expected cash of all open run sheets.")
    open_sheet_count: int
    unassigned_count: int
    pending_verify_count: int
    open_review_count: int


class DayQuery(PageQuery):
    date: Date | None = Field(default=None, description="Defaults to the hub's today.")


class AgentQuery(DayQuery):
    search: SearchText | None = None


class AgentPing(Schema):
    lat: float
    lng: float
    accuracy_m: float | None
    battery_pct: int | None
    charging: bool
    is_mock_location: bool
    at: dt.datetime


class AgentStatus(UserReference):
    active: bool
    counters: Counters
    cash_in_hand: MoneyTotal = Field(description="The expected cash of the agent's open sheets.")
    open_sheet_count: int
    last_ping: AgentPing | None
    last_sync_at: dt.datetime | None
    is_ping_stale: bool
    is_battery_low: bool

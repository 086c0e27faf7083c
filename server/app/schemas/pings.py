from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.base import Schema
from app.schemas.fields import AccuracyMeters, Latitude, Longitude, Timestamp


class PingRequest(Schema):
    id: UUID
    lat: Latitude
    lng: Longitude
    accuracy_m: AccuracyMeters | None = None
    battery_pct: Annotated[int, Field(ge=0, le=100)] | None = None
    charging: bool = False
    is_mock_location: bool = False
    at: Timestamp


class PingBatchRequest(Schema):
    pings: list[PingRequest] = Field(min_length=1, max_length=500)


class PingBatchResult(Schema):
    ping_ids: list[UUID]

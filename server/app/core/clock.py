from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

# How far a phone's clock may run ahead of the server's before its timestamps are distrusted.
MAX_CLOCK_LEAD = timedelta(minutes=5)


def get_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(moment: datetime, time_zone: str) -> date:
    return moment.astimezone(ZoneInfo(time_zone)).date()


def get_today(time_zone: str) -> date:
    return get_local_date(get_now(), time_zone)


def get_day_bounds(day: date, time_zone: str) -> tuple[datetime, datetime]:
    """Returns the half-open interval `[start, end)` of `day` in `time_zone`."""
    start = datetime.combine(day, time.min, ZoneInfo(time_zone))
    return start, start + timedelta(days=1)

"""Values in English documents, in the hub's time zone and its country's number format."""

from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import Locale
from babel.numbers import format_currency


def format_date(day: date) -> str:
    return f"{day.day} {day:%B %Y}"


def format_local_time(moment: datetime, time_zone: str) -> str:
    local = moment.astimezone(ZoneInfo(time_zone))
    offset = f"{local:%z}"
    return f"{format_date(local)}, {local:%H:%M:%S} (UTC{offset[:3]}:{offset[3:5]})"


def format_amount(amount: Decimal, currency: str, locale: str) -> str:
    # Amounts are stored with two decimals, also in a currency that has no minor unit.
    return format_currency(
        amount, currency, locale=Locale.parse(locale, sep="-"), currency_digits=False
    )

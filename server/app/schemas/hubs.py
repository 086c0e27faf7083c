from zoneinfo import available_timezones

from babel import Locale, UnknownLocaleError
from babel.numbers import is_currency
from pydantic import Field, field_validator

from app.schemas.base import Schema
from app.schemas.fields import Text


class HubCreateRequest(Schema):
    id: str = Field(pattern=r"^[A-Za-z0-9_-]{1,20}$")
    name: Text = Field(min_length=1, max_length=100)
    time_zone: str
    locale: str
    currency: str

    @field_validator("time_zone")
    @classmethod
    def check_time_zone(cls, time_zone: str) -> str:
        if time_zone not in available_timezones():
            raise ValueError("must be an IANA time zone, such as Asia/Kolkata")
        return time_zone

    @field_validator("locale")
    @classmethod
    def check_locale(cls, locale: str) -> str:
        try:
            Locale.parse(locale, sep="-")
        except (UnknownLocaleError, ValueError) as error:
            raise ValueError("must be a BCP 47 locale, such as en-IN") from error
        return locale

    @field_validator("currency")
    @classmethod
    def check_currency(cls, currency: str) -> str:
        if not is_currency(currency):
            raise ValueError("must be an upper-case ISO 4217 code, such as INR")
        return currency

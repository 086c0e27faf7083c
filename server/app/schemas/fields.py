"""Field types that several schemas share, each with its validation rule."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

import email_validator
from pydantic import (
    AfterValidator,
    AwareDatetime,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

AWB_PATTERN = re.compile(r"[!-~]{4,40}")
# Wide enough for any wrong phone clock, narrow enough that date arithmetic cannot overflow.
MIN_YEAR = 1969
MAX_YEAR = 9000

# An address is also a sign-in identifier, and private networks use these domains.
for domain in ("local", "test"):
    email_validator.SPECIAL_USE_DOMAIN_NAMES.remove(domain)


def reject_nul(value: str) -> str:
    if "\x00" in value:
        raise ValueError("must not contain a NUL character")
    return value


def compact_awb(value: str) -> str:
    return "".join(value.split()).upper()


def normalize_awb(value: str) -> str:
    awb = compact_awb(value)
    if not AWB_PATTERN.fullmatch(awb):
        raise ValueError("must be 4 to 40 printable ASCII characters, not counting spaces")
    return awb


def check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    """PostgreSQL refuses an offset over 15:59, which ISO 8601 allows."""
    return value.astimezone(UTC)


def normalize_money(amount: Decimal) -> Decimal:
    """Rewrites forms such as "-0" and "0e-99999", whose exponent PostgreSQL refuses."""
    return abs(amount).quantize(Decimal("0.01"))


def format_money(amount: Decimal) -> str:
    return f"{amount:.2f}"


# Trimmed text that PostgreSQL can store. Add a limit with `Annotated[Text, Field(max_length=…)]`.
Text = Annotated[str, StringConstraints(strip_whitespace=True), AfterValidator(reject_nul)]
Awb = Annotated[str, AfterValidator(normalize_awb)]

# A computed total, which may be negative or exceed the limit of one `Money` value.
MoneyTotal = Annotated[
    Decimal,
    PlainSerializer(format_money, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^-?\d+(\.\d{1,2})?$", "examples": ["500.00"]}),
]
Money = Annotated[
    Decimal,
    Field(ge=0, lt=10**10, decimal_places=2),
    AfterValidator(normalize_money),
    PlainSerializer(format_money, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^\d{1,10}(\.\d{1,2})?$", "examples": ["500"]}),
]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
AccuracyMeters = Annotated[float, Field(ge=0)]
Date = Annotated[date, AfterValidator(check_year)]
Timestamp = Annotated[AwareDatetime, AfterValidator(check_year), AfterValidator(convert_to_utc)]

# Without "@", an employee ID can never equal another user's e-mail address at sign-in.
EmployeeId = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=40, pattern=r"^[^@\s\x00-\x1f]+$")
]
PersonName = Annotated[Text, Field(min_length=1, max_length=100)]
Email = Annotated[EmailStr, Field(max_length=254)]
NewPassword = Annotated[str, Field(min_length=8, max_length=128), AfterValidator(reject_nul)]

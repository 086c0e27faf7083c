"""Turns a table's rows into task inputs."""

import re
from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import lru_cache, partial
from typing import Any

from babel import Locale
from babel.core import get_global
from babel.numbers import get_currency_symbol
from pydantic import ValidationError

from app.models import Hub, User
from app.schemas.imports import ColumnMapping, ImportField, ImportProblem
from app.schemas.supervisor.task_inputs import TaskInput
from app.services.manifest import cells
from app.services.manifest.dates import find_date_formats, parse_date
from app.services.manifest.errors import InvalidCellError, describe_validation_error
from app.services.manifest.fields import FIELD_DEFINITIONS, REQUIRED_FIELDS
from app.services.manifest.numbers import find_decimal_separator, parse_coordinate, parse_number
from app.services.manifest.table import NumberCell, Row, Table

ADDRESS_FIELDS = [
    ImportField.ADDRESS,
    ImportField.ADDRESS_LINE_2,
    ImportField.CITY,
    ImportField.STATE,
    ImportField.POSTAL_CODE,
]
TEXT_FIELDS = {ImportField.CONSIGNEE_NAME, *ADDRESS_FIELDS} - {ImportField.POSTAL_CODE}
MAX_REPORTED_VALUE_LENGTH = 200

# `typed` keeps a workbook's number cell apart from a text cell with the same characters.
cache_cells = lru_cache(maxsize=None, typed=True)


@dataclass(frozen=True, slots=True)
class ManifestRow:
    source: Row
    task: TaskInput
    agent: User | None
    date: date | None


class RowParser:
    """Holds what the whole file says about its notation, so that each row is read alike."""

    def __init__(
        self, table: Table, mapping: ColumnMapping, hub: Hub, agents: Sequence[User]
    ) -> None:
        self.table = table
        self.mapping = mapping
        self.column_indexes = {
            field: table.headers.index(header) for field, header in mapping.items() if header
        }
        # Some programs end every row with a delimiter, which the header may lack.
        shortest_row_length = min((len(row.cells) for row in table.rows), default=0)
        self.max_row_length = max(len(table.headers), shortest_row_length)
        self.agents = {agent.employee_id.lower(): agent for agent in agents}
        locale = Locale.parse(hub.locale, sep="-")
        self.unit_patterns = build_unit_patterns(hub.currency, locale)
        self.decimal_separator = find_decimal_separator(
            self.strip_unit(field, text)
            for field in cells.QUANTITY_FIELDS
            for text in self.list_typed_texts(field)
        )
        date_formats = find_date_formats(self.list_typed_texts(ImportField.DATE))
        self.parsers: Mapping[ImportField, Callable[[str], Any]] = {
            ImportField.AWB: cells.parse_identifier,
            ImportField.TYPE: cells.parse_task_type,
            ImportField.PHONE: partial(cells.parse_phone, region=get_region(locale)),
            ImportField.POSTAL_CODE: cells.parse_identifier,
            ImportField.LAT: parse_coordinate,
            ImportField.LNG: parse_coordinate,
            ImportField.PIECES: cache_cells(partial(self.parse_quantity, ImportField.PIECES)),
            ImportField.WEIGHT_KG: cache_cells(partial(self.parse_quantity, ImportField.WEIGHT_KG)),
            ImportField.PAYMENT_MODE: cells.parse_payment_mode,
            ImportField.COD_AMOUNT: cache_cells(self.parse_amount),
            ImportField.AGENT: self.find_agent,
            ImportField.DATE: cache_cells(partial(parse_date, file_formats=date_formats)),
        }

    def parse_row(self, row: Row) -> ManifestRow | list[ImportProblem]:
        extra_text = "".join(row.cells[len(self.table.headers) :]).strip()
        if extra_text or len(row.cells) > self.max_row_length:
            message = "The row has more cells than the header. Put text with commas in quotes."
            return [self.build_problem(row, None, message)]

        values, messages = self.parse_cells(row)
        agent, sheet_date = values.pop(ImportField.AGENT, None), values.pop(ImportField.DATE, None)
        try:
            task = TaskInput.model_validate(values)
        except ValidationError as error:
            messages = describe_validation_error(error, messages)
        if messages:
            return [self.build_problem(row, field, message) for field, message in messages.items()]
        return ManifestRow(row, task, agent, sheet_date)

    def parse_cells(self, row: Row) -> tuple[dict[ImportField, Any], dict[ImportField, str]]:
        """Returns the values of the cells that can be read, and a message for each other one."""
        values: dict[ImportField, Any] = {}
        messages: dict[ImportField, str] = {}
        texts = {field: self.get_text(row, field) for field in self.column_indexes}
        if not texts.get(ImportField.AGENT):
            texts.pop(ImportField.DATE, None)
        for field, text in texts.items():
            try:
                cells.check_cell(field, self.get_cell(row, field))
                if text:
                    values[field] = self.parsers.get(field, str)(text)
                elif field in REQUIRED_FIELDS:
                    messages[field] = f"{FIELD_DEFINITIONS[field].label} is empty."
                elif field is ImportField.COD_AMOUNT:
                    values[field] = Decimal(0)
            except InvalidCellError as error:
                messages[field] = str(error)

        address_parts = [values.pop(field) for field in ADDRESS_FIELDS if field in values]
        values[ImportField.ADDRESS] = ", ".join(address_parts)
        # Order systems write 0, 0 for an address that they could not locate.
        if values.get(ImportField.LAT) == values.get(ImportField.LNG) == 0:
            del values[ImportField.LAT], values[ImportField.LNG]
        return values, messages

    def get_cell(self, row: Row, field: ImportField | None) -> str:
        index = self.column_indexes.get(field) if field else None
        return row.cells[index] if index is not None and index < len(row.cells) else ""

    def get_text(self, row: Row, field: ImportField) -> str:
        cell = self.get_cell(row, field)
        return cells.clean_text(cell) if field in TEXT_FIELDS else cells.clean_code(cell)

    def list_typed_texts(self, field: ImportField) -> Iterator[str]:
        """A workbook's number cells say nothing about how its text cells were typed."""
        column = (self.get_cell(row, field) for row in self.table.rows)
        return map(cells.clean_code, {cell for cell in column if not isinstance(cell, NumberCell)})

    def strip_unit(self, field: ImportField, text: str) -> str:
        return text if isinstance(text, NumberCell) else self.unit_patterns[field].sub("", text)

    def parse_quantity(self, field: ImportField, text: str) -> Decimal:
        return parse_number(self.strip_unit(field, text), self.decimal_separator)

    def parse_amount(self, text: str) -> Decimal:
        """Money has two decimals, so no other cell can show that "1,250" means 1.25."""
        number = self.strip_unit(ImportField.COD_AMOUNT, text)
        is_in_number = self.decimal_separator is not None and self.decimal_separator in number
        return parse_number(number, None if is_in_number else self.decimal_separator)

    def find_agent(self, employee_id: str) -> User:
        agent = self.agents.get(employee_id.lower())
        if agent is None:
            raise InvalidCellError("No agent of this hub has this employee ID.")
        return agent

    def build_problem(self, row: Row, field: ImportField | None, message: str) -> ImportProblem:
        return ImportProblem(
            row_number=row.number,
            column_name=self.mapping[field] if field else None,
            value=self.get_cell(row, field)[:MAX_REPORTED_VALUE_LENGTH] if field else None,
            message=message,
        )


def get_region(locale: Locale) -> str | None:
    likely_locale = get_global("likely_subtags").get(locale.language, locale.language)
    return locale.territory or Locale.parse(likely_locale).territory


def build_unit_patterns(currency: str, locale: Locale) -> dict[ImportField, re.Pattern[str]]:
    """Only the field's own unit is dropped, so "500 g" and another currency are refused."""
    symbol = re.escape(get_currency_symbol(currency, locale))
    rupee_marks = r"|Rs\.?|/-" if currency in ("INR", "LKR", "NPR", "PKR") else ""
    units = {
        ImportField.PIECES: "pcs?|pieces?",
        ImportField.WEIGHT_KG: "kgs?",
        ImportField.COD_AMOUNT: f"{currency}|{symbol}{rupee_marks}",
    }
    return {
        field: re.compile(rf"^(?:{unit}) ?| ?(?:{unit})$", re.IGNORECASE)
        for field, unit in units.items()
    }

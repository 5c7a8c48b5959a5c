"""Validates the cells of each row, without the database. It blocks, so call it in a thread."""

import re
import unicodedata
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from functools import lru_cache
from typing import Any

from pydantic import TypeAdapter, ValidationError

from farelane.companies.departments import DepartmentPath
from farelane.companies.email_domains import get_email_domain
from farelane.companies.models import EmployeeStatus
from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import INVALID_CHARACTER, Email, Name, ShortText
from farelane.core.validation_messages import REQUIRED, get_validation_message
from farelane.workflows.employees.imports import errors
from farelane.workflows.employees.imports.columns import (
    GENERAL_COLUMN_BY_EXACT_COLUMN,
    LEAVERS_SHEET_NAME,
    ROLE_BY_LABEL,
    STATUS_BY_LABEL,
    Column,
    normalize_label,
)
from farelane.workflows.employees.imports.files import read_tables
from farelane.workflows.employees.imports.schemas import CsvEncoding
from farelane.workflows.employees.imports.tables import Table
from farelane.workflows.employees.schemas import EmployeeNumber, Mobile

FORMULA_ERROR_VALUES = {"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NULL!", "#NUM!"}
CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f]")
GARBLED_WORD_BY_ENCODING: dict[str | None, re.Pattern[str]] = {
    # A word with neither a Latin letter nor a Chinese character. The GBK bytes of 钱平 are the UTF-8 of "Ǯƽ".
    CsvEncoding.UTF_8: re.compile(r"(?<![A-Za-z\x80-\u07ff])[\x80-\u07ff]{2,}(?![A-Za-z\x80-\u07ff])"),
    # One Chinese character in a Latin word. The Windows-1252 bytes of Müller are the GBK of "M黮ler".
    CsvEncoding.GB18030: re.compile(r"[a-z][\u4e00-\u9fff]\b|(?<![\u4e00-\u9fff])[\u4e00-\u9fff][a-z]"),
}
PLAIN_ADDRESS = re.compile(r"([\w-]{1,30}(?:\.[\w-]{1,30})?)@([\w.-]{1,100})", re.ASCII)
EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)


@dataclass(slots=True, eq=False)
class ImportRow:
    table: Table
    number: int
    # Where each value was read. Of two columns for one value, that is the exact one unless its cell is blank.
    index_by_column: dict[Column, int]
    # The valid cells.
    values: dict[Column, Any] = field(default_factory=dict)
    # By column index.
    errors: dict[int, LocalizedText] = field(default_factory=dict)

    @property
    def is_leaver(self) -> bool:
        return self.values.get(Column.STATUS) is EmployeeStatus.DEACTIVATED

    def get_cell(self, column: Column) -> str:
        return self.table.get_cell(self.number, self.index_by_column[column])

    def add_error(self, column: Column, message: LocalizedText) -> None:
        self.errors[self.index_by_column[column]] = message

    def describe_position(self) -> LocalizedText:
        template = errors.SHEET_ROW_POSITION if self.table.sheet_name else errors.ROW_POSITION
        return template.interpolate(row_number=self.number, sheet_name=self.table.sheet_name)


def extract_address(cell: str) -> str:
    """Accept full-width characters, "mailto:" and a mail program's "Name <address>"."""
    text = unicodedata.normalize("NFKC", cell)
    match = re.fullmatch(r"[^<>]*<([^<>]+)>", text)
    return (match[1] if match else text).removeprefix("mailto:")


@lru_cache(maxsize=100)
def parse_domain(domain: str) -> str:
    return get_email_domain(EMAIL_ADAPTER.validate_python(f"user@{domain}"))


def parse_email(cell: str) -> str:
    """Checking the domain takes most of the time, and a file has few domains."""
    if not cell:
        raise FieldValueError(REQUIRED)
    if match := PLAIN_ADDRESS.fullmatch(cell):
        return f"{match[1].lower()}@{parse_domain(match[2])}"
    return EMAIL_ADAPTER.validate_python(extract_address(cell))


def create_label_parser(
    value_by_label: Mapping[str, object], message: LocalizedText
) -> Callable[[str], object]:
    def parse_label(cell: str) -> object:
        value = value_by_label.get(normalize_label(cell))
        if cell and value is None:
            raise FieldValueError(message)
        return value

    return parse_label


PARSER_BY_COLUMN: dict[Column, Callable[[str], object]] = {
    Column.NAME: TypeAdapter(Name).validate_python,
    Column.EMAIL: parse_email,
    Column.ROLE: create_label_parser(ROLE_BY_LABEL, errors.INVALID_ROLE),
    Column.DEPARTMENT: TypeAdapter(DepartmentPath).validate_python,
    Column.APPROVER: extract_address,
    Column.COST_CENTRE: str,
    Column.STATUS: create_label_parser(STATUS_BY_LABEL, errors.INVALID_STATUS),
    Column.EMPLOYEE_NUMBER: TypeAdapter(EmployeeNumber).validate_python,
    Column.MOBILE: TypeAdapter(Mobile).validate_python,
    Column.GRADE: TypeAdapter(ShortText).validate_python,
    Column.LEGAL_ENTITY: str,
}


def choose_indexes(table: Table, row_number: int) -> dict[Column, int]:
    index_by_column = dict(table.index_by_column)
    for exact_column, column in GENERAL_COLUMN_BY_EXACT_COLUMN.items():
        index = index_by_column.pop(exact_column, None)
        if index is not None and (column not in index_by_column or table.get_cell(row_number, index)):
            index_by_column[column] = index
    return index_by_column


def parse_cell(table: Table, column: Column, cell: str) -> object:
    if cell in FORMULA_ERROR_VALUES:
        raise FieldValueError(errors.FORMULA_ERROR)
    if CONTROL_CHARACTER.search(cell):
        raise FieldValueError(INVALID_CHARACTER)
    garbled_word = GARBLED_WORD_BY_ENCODING.get(table.guessed_encoding)
    if garbled_word and garbled_word.search(cell):
        raise FieldValueError(errors.GARBLED_TEXT)
    return PARSER_BY_COLUMN[column](cell)


def parse_row(table: Table, row_number: int) -> ImportRow:
    row = ImportRow(table, row_number, choose_indexes(table, row_number))
    for column in row.index_by_column:
        try:
            row.values[column] = parse_cell(table, column, row.get_cell(column))
        except FieldValueError as error:
            row.add_error(column, error.text)
        except ValidationError as error:
            row.add_error(column, get_validation_message(error.errors()[0]))
    if surplus_index := table.find_surplus_index(row_number):
        row.errors[surplus_index] = errors.SURPLUS_CELL
    if not row.values.get(Column.STATUS) and LEAVERS_SHEET_NAME.search(table.sheet_name or ""):
        row.values[Column.STATUS] = EmployeeStatus.DEACTIVATED
    return row


def parse_file(content: bytes, encoding: CsvEncoding | None) -> list[ImportRow]:
    tables = read_tables(content, encoding)
    return [parse_row(table, row_number) for table in tables for row_number in table.cells_by_row_number]

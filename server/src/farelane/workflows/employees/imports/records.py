"""Validates the cells of each row, without the database. It blocks, so call it in a thread."""

import re
import unicodedata
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from typing import Any

from pydantic import TypeAdapter, ValidationError

from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import INVALID_CHARACTER, Email, Name, ShortText
from farelane.core.validation_messages import REQUIRED, get_validation_message
from farelane.workflows.employees.imports import errors
from farelane.workflows.employees.imports.columns import (
    ROLE_BY_LABEL,
    STATUS_BY_LABEL,
    Column,
    normalize_label,
)
from farelane.workflows.employees.imports.files import read_table
from farelane.workflows.employees.imports.schemas import RowError
from farelane.workflows.employees.imports.tables import Table

FORMULA_ERROR_VALUES = {"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NULL!", "#NUM!"}
CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f]")
EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)


@dataclass
class ImportFile:
    table: Table
    # The valid cells of the rows that have a valid, unique address.
    values_by_row_number: dict[int, dict[Column, Any]] = field(default_factory=dict)
    errors: list[RowError] = field(default_factory=list)

    def add_error(self, row_number: int, column: Column, message: LocalizedText) -> None:
        self.errors.append(self.table.build_error(row_number, self.table.index_by_column[column], message))


def extract_address(cell: str) -> str:
    """Accept full-width characters, "mailto:" and a mail program's "Name <address>"."""
    text = unicodedata.normalize("NFKC", cell)
    match = re.fullmatch(r"[^<>]*<([^<>]+)>", text)
    return (match[1] if match else text).removeprefix("mailto:")


def parse_email(cell: str) -> str:
    if not cell:
        raise FieldValueError(REQUIRED)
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
    Column.DEPARTMENT: TypeAdapter(ShortText).validate_python,
    Column.APPROVER: extract_address,
    Column.COST_CENTRE: str,
    Column.STATUS: create_label_parser(STATUS_BY_LABEL, errors.INVALID_STATUS),
}


def parse_row(file: ImportFile, row_number: int) -> dict[Column, Any]:
    table = file.table
    values = {}
    for column, index in table.index_by_column.items():
        cell = table.get_cell(row_number, index)
        try:
            if cell in FORMULA_ERROR_VALUES:
                raise FieldValueError(errors.FORMULA_ERROR)
            if CONTROL_CHARACTER.search(cell):
                raise FieldValueError(INVALID_CHARACTER)
            values[column] = PARSER_BY_COLUMN[column](cell)
        except FieldValueError as error:
            file.add_error(row_number, column, error.text)
        except ValidationError as error:
            file.add_error(row_number, column, get_validation_message(error.errors()[0]))
    if surplus_index := table.find_surplus_index(row_number):
        file.errors.append(table.build_error(row_number, surplus_index, errors.SURPLUS_CELL))
    return values


def parse_file(content: bytes) -> ImportFile:
    file = ImportFile(read_table(content))
    row_number_by_email: dict[str, int] = {}
    for row_number in file.table.cells_by_row_number:
        values = parse_row(file, row_number)
        if Column.EMAIL not in values:
            continue
        first_row_number = row_number_by_email.setdefault(values[Column.EMAIL], row_number)
        if first_row_number == row_number:
            file.values_by_row_number[row_number] = values
        else:
            message = errors.DUPLICATE_EMAIL.interpolate(row_number=first_row_number)
            file.add_error(row_number, Column.EMAIL, message)
    return file

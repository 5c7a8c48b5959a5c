from enum import StrEnum

from farelane.core.errors import ErrorResponse
from farelane.core.language import LocalizedText
from farelane.core.schemas import RequestSchema, ResponseSchema


class ImportMode(StrEnum):
    PREVIEW = "preview"
    APPLY = "apply"


class CsvEncoding(StrEnum):
    UTF_8 = "utf_8"
    UTF_16 = "utf_16"
    # Includes GBK.
    GB18030 = "gb18030"
    # What Excel writes in Western European languages.
    WINDOWS_1252 = "cp1252"


class ImportOptions(RequestSchema):
    mode: ImportMode = ImportMode.PREVIEW
    # Confirms that the deactivated employees whom the file lists as current are invited again.
    restores_leavers: bool = False
    # Detected if it is omitted.
    encoding: CsvEncoding | None = None


class RowError(ResponseSchema):
    # None for a CSV file.
    sheet_name: str | None
    # As a spreadsheet shows them: the first row is 1 and the first column is "A".
    row_number: int
    column_letter: str
    column_heading: str
    value: str
    message: LocalizedText


class FieldChange(ResponseSchema):
    label: LocalizedText
    # None if the field is empty.
    before: LocalizedText | None
    after: LocalizedText | None


class EmployeeChange(ResponseSchema):
    sheet_name: str | None
    # None for an employee who is not in the file, and becomes an approver because a row names them.
    row_number: int | None
    name: str
    email: str
    fields: list[FieldChange]


class ImportReport(ResponseSchema):
    """The counts are complete. Each list holds its first 1,000 items."""

    added_count: int
    updated_count: int
    unchanged_count: int
    # Included in `updated_count`.
    deactivated_count: int
    # Rows of people who have left and were never employees here.
    skipped_count: int
    # Deactivated employees whom the file lists as current. They are updates only with `restores_leavers`.
    returning_count: int
    error_count: int
    can_apply: bool
    # True if a cell reads as text in two encodings. Send the file again with its `encoding`.
    needs_encoding: bool
    additions: list[EmployeeChange]
    updates: list[EmployeeChange]
    returning_names: list[str]
    # Paths, with each parent before its children.
    new_departments: list[str]
    new_grades: list[str]
    errors: list[RowError]
    # These do not prevent the import.
    warnings: list[RowError]
    ignored_headings: list[str]


class ImportRefusal(ErrorResponse):
    """`report` accompanies the code `invalid_rows`."""

    report: ImportReport | None = None

from enum import StrEnum

from farelane.core.errors import ErrorResponse
from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema


class ImportMode(StrEnum):
    PREVIEW = "preview"
    APPLY = "apply"


class RowError(ResponseSchema):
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
    error_count: int
    can_apply: bool
    additions: list[EmployeeChange]
    updates: list[EmployeeChange]
    errors: list[RowError]
    ignored_headings: list[str]


class ImportRefusal(ErrorResponse):
    """`report` accompanies the code `invalid_rows`."""

    report: ImportReport | None = None

from itertools import islice
from string import ascii_uppercase

from farelane.companies.models import EmployeeStatus
from farelane.core.language import LocalizedText
from farelane.workflows.employees.imports import errors
from farelane.workflows.employees.imports.columns import COLUMN_LABELS, ROLE_LABELS, STATUS_LABELS, Column
from farelane.workflows.employees.imports.directory import Directory, EmployeeState
from farelane.workflows.employees.imports.plan import ImportPlan
from farelane.workflows.employees.imports.records import ImportRow
from farelane.workflows.employees.imports.schemas import EmployeeChange, FieldChange, ImportReport, RowError

MAX_ITEM_COUNT = 1000
IDENTIFYING_COLUMNS = (Column.NAME, Column.EMAIL, Column.STATUS)


def describe_employee(directory: Directory, employee: EmployeeState) -> dict[Column, LocalizedText | str]:
    """The keys are in the order of `COLUMN_LABELS`."""
    references = directory.get_references(employee)
    return {
        Column.NAME: employee.name,
        Column.EMAIL: employee.email,
        Column.ROLE: ROLE_LABELS[employee.role],
        Column.DEPARTMENT: references.department.path if references.department else "",
        Column.APPROVER: references.approver.email if references.approver else "",
        Column.COST_CENTRE: references.cost_centre.code if references.cost_centre else "",
        Column.STATUS: STATUS_LABELS[employee.status],
        Column.EMPLOYEE_NUMBER: employee.employee_number,
        Column.MOBILE: employee.mobile,
        Column.GRADE: references.grade.name if references.grade else "",
        Column.LEGAL_ENTITY: references.legal_entity.name if references.legal_entity else "",
    }


def localize_value(value: LocalizedText | str) -> LocalizedText | None:
    return LocalizedText.from_text(value) if value else None


def describe_change(plan: ImportPlan, row: ImportRow | None, after: EmployeeState) -> EmployeeChange:
    """The fields of an addition omit its name, address and status."""
    new_values = describe_employee(plan.after, after)
    if before := plan.before.employee_by_id.get(after.id):
        old_values = describe_employee(plan.before, before)
    else:
        old_values = {column: new_values[column] for column in IDENTIFYING_COLUMNS}
    fields = [
        FieldChange(
            label=COLUMN_LABELS[column],
            before=localize_value(old_values.get(column, "")),
            after=localize_value(value),
        )
        for column, value in new_values.items()
        if value != old_values.get(column, "")
    ]
    return EmployeeChange(
        sheet_name=row.table.sheet_name if row else None,
        row_number=row.number if row else None,
        name=after.name,
        email=after.email,
        fields=fields,
    )


def describe_cell(row: ImportRow, index: int, message: LocalizedText) -> RowError:
    table = row.table
    first_letter = ascii_uppercase[index // 26 - 1] if index >= 26 else ""
    return RowError(
        sheet_name=table.sheet_name,
        row_number=row.number,
        column_letter=first_letter + ascii_uppercase[index % 26],
        column_heading=table.headings[index] if index < len(table.headings) else "",
        value=table.get_cell(row.number, index)[:200],
        message=message,
    )


def list_unidentified_leavers(plan: ImportPlan) -> list[ImportRow]:
    """Return the skipped rows that have no address, and the name of an employee whom no other row lists."""
    listed_ids = plan.map_rows_by_employee_id()
    unlisted_names = {
        employee.name
        for employee in plan.after.employee_by_id.values()
        if employee.status is not EmployeeStatus.DEACTIVATED and employee.id not in listed_ids
    }
    return [
        row
        for row in plan.skipped_rows
        if Column.EMAIL not in row.values and row.values.get(Column.NAME) in unlisted_names
    ]


def build_report(plan: ImportPlan) -> ImportReport:
    additions, updates = plan.list_additions(), plan.list_updates()
    row_by_id = plan.map_rows_by_employee_id()
    position_by_id = {employee_id: position for position, employee_id in enumerate(row_by_id)}
    updated = sorted((after for _, after in updates), key=lambda state: position_by_id.get(state.id, -1))
    changed_ids = {employee.id for employee in [*additions, *updated]}
    cell_errors = (describe_cell(row, *error) for row in plan.rows for error in sorted(row.errors.items()))
    messages = [message for row in plan.rows for message in row.errors.values()]
    tables = dict.fromkeys(row.table for row in plan.rows)
    return ImportReport(
        added_count=len(additions),
        updated_count=len(updates),
        unchanged_count=len(row_by_id.keys() & plan.before.employee_by_id.keys() - changed_ids),
        deactivated_count=sum(
            before.status is not after.status and after.status is EmployeeStatus.DEACTIVATED
            for before, after in updates
        ),
        skipped_count=len(plan.skipped_rows),
        returning_count=len(plan.returning_rows),
        error_count=len(messages),
        can_apply=bool(changed_ids) and not messages,
        needs_encoding=errors.GARBLED_TEXT in messages,
        additions=[describe_change(plan, row_by_id[state.id], state) for state in additions[:MAX_ITEM_COUNT]],
        updates=[describe_change(plan, row_by_id.get(state.id), state) for state in updated[:MAX_ITEM_COUNT]],
        returning_names=[row.get_cell(Column.NAME) for row in plan.returning_rows[:MAX_ITEM_COUNT]],
        new_departments=[department.path for department in plan.new_departments],
        new_grades=[grade.name for grade in plan.new_grades],
        errors=list(islice(cell_errors, MAX_ITEM_COUNT)),
        warnings=[
            describe_cell(row, row.index_by_column[Column.NAME], errors.UNIDENTIFIED_LEAVER)
            for row in list_unidentified_leavers(plan)[:MAX_ITEM_COUNT]
        ],
        ignored_headings=list(
            dict.fromkeys(heading for table in tables for heading in table.list_ignored_headings())
        ),
    )

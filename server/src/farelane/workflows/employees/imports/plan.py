"""Works out what a file makes of a company's employees, without the database."""

from copy import copy
from dataclasses import dataclass, field, replace
from uuid import UUID

from farelane.companies.models import Department, EmployeeStatus, Grade, Role
from farelane.companies.permissions import ROLES_BY_PERMISSION, Permission
from farelane.core.database import generate_id
from farelane.core.schemas import normalize_key
from farelane.workflows.employees.imports import errors
from farelane.workflows.employees.imports.columns import Column
from farelane.workflows.employees.imports.directory import Directory, EmployeeState
from farelane.workflows.employees.imports.records import ImportRow

# A file gives none of these to someone who has left, until they have accepted a new invitation.
PRIVILEGED_ROLES = ROLES_BY_PERMISSION[Permission.MANAGE_FINANCE]


@dataclass
class ImportPlan:
    rows: list[ImportRow]
    before: Directory
    after: Directory
    # What each row describes. The state of a row without a usable address is only validated, not in `after`.
    employee_by_row: dict[ImportRow, EmployeeState] = field(default_factory=dict)
    # The rows of leavers whom the company does not have.
    skipped_rows: list[ImportRow] = field(default_factory=list)
    # The rows that list a deactivated employee as current.
    returning_rows: list[ImportRow] = field(default_factory=list)
    new_departments: list[Department] = field(default_factory=list)
    new_grades: list[Grade] = field(default_factory=list)

    def list_additions(self) -> list[EmployeeState]:
        existing = self.before.employee_by_id
        return [employee for employee in self.after.employee_by_id.values() if employee.id not in existing]

    def list_updates(self) -> list[tuple[EmployeeState, EmployeeState]]:
        """Return pairs of the states before and after."""
        pairs = (
            (state, self.after.employee_by_id[state.id]) for state in self.before.employee_by_id.values()
        )
        return [(before, after) for before, after in pairs if before != after]

    def list_references(self, column: Column) -> list[tuple[ImportRow, EmployeeState, str]]:
        """Return the row, employee and value of each row that has a valid cell in `column`."""
        return [
            (row, employee, row.values[column])
            for row, employee in self.employee_by_row.items()
            if column in row.values
        ]

    def map_rows_by_employee_id(self) -> dict[UUID, ImportRow]:
        return {employee.id: row for row, employee in self.employee_by_row.items()}


def apply_values(employee: EmployeeState, row: ImportRow) -> None:
    employee.name = row.values.get(Column.NAME, employee.name)
    employee.employee_number = row.values.get(Column.EMPLOYEE_NUMBER, employee.employee_number)
    employee.mobile = row.values.get(Column.MOBILE, employee.mobile)
    if row.is_leaver:
        employee.status = EmployeeStatus.DEACTIVATED
    role = row.values.get(Column.ROLE) or employee.role
    has_left = employee.status is EmployeeStatus.DEACTIVATED or (
        employee.status is EmployeeStatus.INVITED and employee.has_joined
    )
    if not (has_left and role in PRIVILEGED_ROLES):
        employee.role = role


def restore_leaver(employee: EmployeeState) -> None:
    """A file activates nobody, so they are invited again."""
    employee.status = EmployeeStatus.INVITED
    if employee.role in PRIVILEGED_ROLES:
        employee.role = Role.TRAVELLER


def identify_leavers_by_number(rows: list[ImportRow], directory: Directory) -> None:
    """HR systems drop a leaver's address. A row without one can still name the employee by number."""
    employee_by_number = {
        normalize_key(employee.employee_number): employee
        for employee in directory.employee_by_id.values()
        if employee.employee_number
    }
    for row in rows:
        employee = employee_by_number.get(normalize_key(row.values.get(Column.EMPLOYEE_NUMBER, "")))
        if employee and row.is_leaver and Column.EMAIL not in row.values:
            row.values[Column.EMAIL] = employee.email
            del row.errors[row.index_by_column[Column.EMAIL]]


def match_rows(rows: list[ImportRow], directory: Directory, *, restores_leavers: bool) -> ImportPlan:
    """Give each row its employee, with the values that need no look-up."""
    identify_leavers_by_number(rows, directory)
    employee_by_email = {employee.email: copy(employee) for employee in directory.employee_by_id.values()}
    plan = ImportPlan(rows, directory, replace(directory, employee_by_id={}))
    row_by_email: dict[str, ImportRow] = {}
    for row in rows:
        email = row.values.get(Column.EMAIL, "")
        if row.is_leaver and email not in employee_by_email:
            row.errors.clear()
            plan.skipped_rows.append(row)
            continue
        employee = EmployeeState(id=generate_id(), email=email)
        if email in row_by_email:
            position = row_by_email[email].describe_position()
            row.add_error(Column.EMAIL, errors.DUPLICATE_EMAIL.interpolate(position=position))
        elif email:
            row_by_email[email] = row
            employee = employee_by_email.setdefault(email, employee)
        is_listed_as_current = row.values.get(Column.STATUS) and not row.is_leaver
        is_returning = employee.status is EmployeeStatus.DEACTIVATED and is_listed_as_current
        if is_returning:
            plan.returning_rows.append(row)
            if not restores_leavers:
                continue
        apply_values(employee, row)
        if is_returning:
            restore_leaver(employee)
        plan.employee_by_row[row] = employee
    plan.after.employee_by_id.update({employee.id: employee for employee in employee_by_email.values()})
    return plan

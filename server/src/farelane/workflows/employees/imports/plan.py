"""Works out what a file makes of a company's employees, without the database."""

import unicodedata
from collections import defaultdict
from copy import copy
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from farelane.companies.models import APPROVING_ROLES, EmployeeStatus, Role
from farelane.core.database import generate_id
from farelane.workflows.employees.errors import LastAdminError
from farelane.workflows.employees.imports import errors
from farelane.workflows.employees.imports.columns import Column
from farelane.workflows.employees.imports.directory import Directory, EmployeeState
from farelane.workflows.employees.imports.records import ImportFile


@dataclass(frozen=True)
class ImportPlan:
    file: ImportFile
    before: Directory
    after: Directory
    # The employees that the file lists, in its order.
    row_number_by_id: dict[UUID, int]

    def list_additions(self) -> list[EmployeeState]:
        existing = self.before.employee_by_id
        return [employee for employee in self.after.employee_by_id.values() if employee.id not in existing]

    def list_updates(self) -> list[tuple[EmployeeState, EmployeeState]]:
        """Return pairs of the states before and after."""
        pairs = (
            (state, self.after.employee_by_id[state.id]) for state in self.before.employee_by_id.values()
        )
        return [(before, after) for before, after in pairs if before != after]

    def list_references(self, column: Column) -> list[tuple[int, EmployeeState, str]]:
        """Return the row number, employee and cell of each row that has a valid cell in `column`."""
        return [
            (row_number, self.after.employee_by_id[employee_id], values[column])
            for employee_id, row_number in self.row_number_by_id.items()
            if column in (values := self.file.values_by_row_number[row_number])
        ]


def normalize_key(text: str) -> str:
    return unicodedata.normalize("NFKC", text).casefold()


def apply_values(employee: EmployeeState, values: dict[Column, Any]) -> None:
    """A file activates nobody: a deactivated employee who is listed as current is invited again."""
    employee.name = values.get(Column.NAME, employee.name)
    employee.role = values.get(Column.ROLE) or employee.role
    employee.department = values.get(Column.DEPARTMENT, employee.department)
    status = values.get(Column.STATUS)
    if status is EmployeeStatus.DEACTIVATED:
        employee.status = status
    elif status and employee.status is EmployeeStatus.DEACTIVATED:
        employee.status = EmployeeStatus.INVITED


def resolve_approvers(plan: ImportPlan) -> None:
    """A traveller who is named as an approver becomes one, unless the file states their role."""
    matches_by_key = defaultdict(list)
    for candidate in plan.after.employee_by_id.values():
        if candidate.status is not EmployeeStatus.DEACTIVATED:
            for key in {candidate.email, normalize_key(candidate.name)}:
                matches_by_key[key].append(candidate)
    stated_role_ids = {employee.id for _, employee, role in plan.list_references(Column.ROLE) if role}

    for row_number, employee, cell in plan.list_references(Column.APPROVER):
        key = normalize_key(cell)
        current = plan.after.employee_by_id[employee.approver_id] if employee.approver_id else None
        # An unchanged reference is accepted even if its target is no longer eligible.
        if current and key in (current.email, normalize_key(current.name)):
            continue
        matches = [match for match in matches_by_key[key] if match.email == key or "@" not in key]
        if not cell:
            employee.approver_id = None
        elif len(matches) != 1:
            message = errors.AMBIGUOUS_APPROVER if matches else errors.UNKNOWN_APPROVER
            plan.file.add_error(row_number, Column.APPROVER, message)
        else:
            [approver] = matches
            employee.approver_id = approver.id
            if approver is employee or approver.role in APPROVING_ROLES:
                continue
            if approver.role is Role.TRAVELLER and approver.id not in stated_role_ids:
                approver.role = Role.APPROVER
            else:
                plan.file.add_error(row_number, Column.APPROVER, errors.INELIGIBLE_APPROVER)


def resolve_cost_centres(plan: ImportPlan) -> None:
    """An exact code takes precedence over a name, or a code in another case."""
    cost_centres = plan.after.cost_centre_by_id.values()
    exact_matches = {item.code: [item] for item in cost_centres}
    loose_matches = defaultdict(list)
    for item in cost_centres:
        for key in {normalize_key(item.code), normalize_key(item.name)}:
            loose_matches[key].append(item)

    for row_number, employee, cell in plan.list_references(Column.COST_CENTRE):
        matches = exact_matches.get(cell) or loose_matches[normalize_key(cell)]
        if any(match.id == employee.cost_centre_id for match in matches):
            continue
        active_ids = [match.id for match in matches if match.is_active]
        if not cell or len(active_ids) == 1:
            employee.cost_centre_id = active_ids[0] if cell else None
        else:
            message = errors.AMBIGUOUS_COST_CENTRE if active_ids else errors.UNKNOWN_COST_CENTRE
            plan.file.add_error(row_number, Column.COST_CENTRE, message)


def is_active_admin(employee: EmployeeState) -> bool:
    return employee.role is Role.ADMIN and employee.status is EmployeeStatus.ACTIVE


def validate_admins(plan: ImportPlan) -> None:
    if any(map(is_active_admin, plan.after.employee_by_id.values())):
        return
    for before, after in plan.list_updates():
        if is_active_admin(before):
            column = Column.STATUS if after.role is Role.ADMIN else Column.ROLE
            plan.file.add_error(plan.row_number_by_id[after.id], column, LastAdminError.message)


def create_plan(file: ImportFile, directory: Directory) -> ImportPlan:
    """Adds the errors that depend on `directory` to `file.errors`."""
    employee_by_email = {employee.email: copy(employee) for employee in directory.employee_by_id.values()}
    row_number_by_id = {}
    for row_number, values in file.values_by_row_number.items():
        email = values[Column.EMAIL]
        if email not in employee_by_email:
            if values.get(Column.STATUS) is EmployeeStatus.DEACTIVATED:
                continue
            employee_by_email[email] = EmployeeState(id=generate_id(), email=email)
        apply_values(employee_by_email[email], values)
        row_number_by_id[employee_by_email[email].id] = row_number
    after = Directory({state.id: state for state in employee_by_email.values()}, directory.cost_centre_by_id)
    plan = ImportPlan(file, directory, after, row_number_by_id)
    resolve_approvers(plan)
    resolve_cost_centres(plan)
    validate_admins(plan)
    return plan

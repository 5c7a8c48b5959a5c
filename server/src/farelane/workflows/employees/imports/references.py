"""Resolves the records that rows name, and checks the rules that span rows. Errors go to the rows."""

from collections import defaultdict
from dataclasses import replace

from farelane.companies.department_index import DepartmentIndex
from farelane.companies.models import EmployeeStatus, Grade, Role
from farelane.companies.permissions import APPROVING_ROLES
from farelane.core.errors import FieldValueError
from farelane.core.schemas import normalize_key
from farelane.workflows.employees.errors import DUPLICATE_EMPLOYEE_NUMBER, LastAdminError
from farelane.workflows.employees.imports import errors
from farelane.workflows.employees.imports.columns import Column
from farelane.workflows.employees.imports.directory import Directory, EmployeeState, index_by_id
from farelane.workflows.employees.imports.plan import ImportPlan, match_rows
from farelane.workflows.employees.imports.records import ImportRow


def resolve_approvers(plan: ImportPlan) -> None:
    """A traveller who is named as an approver becomes one, unless the file states their role."""
    matches_by_key = defaultdict(list)
    for candidate in plan.after.employee_by_id.values():
        if candidate.status is not EmployeeStatus.DEACTIVATED:
            for key in {candidate.email, normalize_key(candidate.name)}:
                matches_by_key[key].append(candidate)
    stated_role_ids = {
        employee.id for _, employee, role in plan.list_references(Column.ROLE) if role is employee.role
    }

    for row, employee, cell in plan.list_references(Column.APPROVER):
        key = normalize_key(cell)
        current = plan.after.employee_by_id.get(employee.approver_id)
        # An unchanged reference is accepted even if its target is no longer eligible.
        if current and key in (current.email, normalize_key(current.name)):
            continue
        matches = [match for match in matches_by_key[key] if match.email == key or "@" not in key]
        if not cell:
            employee.approver_id = None
        elif len(matches) != 1:
            row.add_error(Column.APPROVER, errors.AMBIGUOUS_APPROVER if matches else errors.UNKNOWN_APPROVER)
        else:
            [approver] = matches
            employee.approver_id = approver.id
            if approver is employee or approver.role in APPROVING_ROLES:
                continue
            if approver.role is Role.TRAVELLER and approver.id not in stated_role_ids:
                approver.role = Role.APPROVER
            else:
                row.add_error(Column.APPROVER, errors.INELIGIBLE_APPROVER)


def resolve_cost_centres(plan: ImportPlan) -> None:
    """An exact code takes precedence over a name, or a code in another case."""
    cost_centres = plan.after.cost_centre_by_id.values()
    exact_matches = {item.code: [item] for item in cost_centres}
    loose_matches = defaultdict(list)
    for item in cost_centres:
        for key in {normalize_key(item.code), normalize_key(item.name)}:
            loose_matches[key].append(item)

    for row, employee, cell in plan.list_references(Column.COST_CENTRE):
        matches = exact_matches.get(cell) or loose_matches[normalize_key(cell)]
        if any(match.id == employee.cost_centre_id for match in matches):
            continue
        active_ids = [match.id for match in matches if match.is_active]
        if not cell or len(active_ids) == 1:
            employee.cost_centre_id = active_ids[0] if cell else None
        else:
            message = errors.AMBIGUOUS_COST_CENTRE if active_ids else errors.UNKNOWN_COST_CENTRE
            row.add_error(Column.COST_CENTRE, message)


def list_current_references(plan: ImportPlan, column: Column) -> list[tuple[ImportRow, EmployeeState, str]]:
    """Leavers keep their place in the organisation, since theirs may have been dissolved."""
    references = plan.list_references(column)
    return [reference for reference in references if reference[1].status is not EmployeeStatus.DEACTIVATED]


def resolve_departments(plan: ImportPlan) -> None:
    index = DepartmentIndex(plan.after.company_id, plan.after.department_by_id.values())
    for row, employee, path in list_current_references(plan, Column.DEPARTMENT):
        current = plan.after.department_by_id.get(employee.department_id)
        # Several departments can have this name, and the file need not say which.
        if current and current.name == path and index.find_department(path) is None:
            continue
        try:
            employee.department_id = index.resolve_path(path).id if path else None
        except FieldValueError as error:
            row.add_error(Column.DEPARTMENT, error.text)
    plan.new_departments = index.additions
    plan.after = replace(
        plan.after, department_by_id=plan.after.department_by_id | index_by_id(index.additions)
    )


def resolve_grades(plan: ImportPlan) -> None:
    grade_by_key = {normalize_key(grade.name): grade for grade in plan.after.grade_by_id.values()}
    for _, employee, name in list_current_references(plan, Column.GRADE):
        key = normalize_key(name)
        if name and key not in grade_by_key:
            grade_by_key[key] = Grade(company_id=plan.after.company_id, name=name)
            plan.new_grades.append(grade_by_key[key])
        employee.grade_id = grade_by_key[key].id if name else None
    plan.after = replace(plan.after, grade_by_id=index_by_id(grade_by_key.values()))


def resolve_legal_entities(plan: ImportPlan) -> None:
    id_by_key = {
        normalize_key(key): entity.id
        for entity in plan.after.legal_entity_by_id.values()
        for key in (entity.name, entity.credit_code)
    }
    for row, employee, cell in list_current_references(plan, Column.LEGAL_ENTITY):
        employee.legal_entity_id = id_by_key.get(normalize_key(cell))
        if cell and employee.legal_entity_id is None:
            row.add_error(Column.LEGAL_ENTITY, errors.UNKNOWN_LEGAL_ENTITY)


def validate_employee_numbers(plan: ImportPlan) -> None:
    holders_by_key = defaultdict(list)
    for holder in plan.after.employee_by_id.values():
        holders_by_key[normalize_key(holder.employee_number)].append(holder)
    for row, employee, number in plan.list_references(Column.EMPLOYEE_NUMBER):
        holders = holders_by_key[normalize_key(number)] if number else []
        if other := next((holder for holder in holders if holder.email != employee.email), None):
            row.add_error(
                Column.EMPLOYEE_NUMBER, DUPLICATE_EMPLOYEE_NUMBER.interpolate(name=other.name or other.email)
            )


def is_active_admin(employee: EmployeeState) -> bool:
    return employee.role is Role.ADMIN and employee.status is EmployeeStatus.ACTIVE


def validate_admins(plan: ImportPlan) -> None:
    if any(map(is_active_admin, plan.after.employee_by_id.values())):
        return
    row_by_employee_id = plan.map_rows_by_employee_id()
    for before, after in plan.list_updates():
        if is_active_admin(before):
            row = row_by_employee_id[after.id]
            column = Column.STATUS if after.role is Role.ADMIN else Column.ROLE
            row.add_error(column if column in row.index_by_column else Column.NAME, LastAdminError.message)


def create_plan(rows: list[ImportRow], directory: Directory, *, restores_leavers: bool) -> ImportPlan:
    plan = match_rows(rows, directory, restores_leavers=restores_leavers)
    resolve_approvers(plan)
    resolve_cost_centres(plan)
    resolve_departments(plan)
    resolve_grades(plan)
    resolve_legal_entities(plan)
    validate_employee_numbers(plan)
    validate_admins(plan)
    return plan

from collections.abc import Iterator
from datetime import datetime
from typing import Any

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.audit.service import Subject, build_audit_values
from farelane.companies.models import User
from farelane.workflows.employees.auditing import build_employee_snapshot
from farelane.workflows.employees.imports.directory import Directory, EmployeeState
from farelane.workflows.employees.imports.plan import ImportPlan
from farelane.workflows.employees.imports.schemas import ImportReport


def capture_state(directory: Directory, employee: EmployeeState) -> Snapshot:
    return build_employee_snapshot(employee, directory.get_references(employee))


def generate_audit_rows(
    plan: ImportPlan, report: ImportReport, *, admin: User, now: datetime
) -> Iterator[dict[str, Any]]:
    """Yield an entry for each new or changed record, then one with the counts."""

    def build_row(action: AuditAction, subject: Subject | None, **snapshots: Snapshot) -> dict[str, Any]:
        return build_audit_values(action, actor=admin, subject=subject, now=now, **snapshots)

    for department in plan.new_departments:
        subject = Subject(department.id, department.name)
        yield build_row(
            AuditAction.DEPARTMENT_CREATED, subject, after={AuditField.DEPARTMENT: department.path}
        )
    for grade in plan.new_grades:
        yield build_row(
            AuditAction.GRADE_CREATED, Subject(grade.id, grade.name), after={AuditField.NAME: grade.name}
        )
    for state in plan.list_additions():
        yield build_row(
            AuditAction.EMPLOYEE_ADDED, Subject(state.id, state.name), after=capture_state(plan.after, state)
        )
    for before, after in plan.list_updates():
        yield build_row(
            AuditAction.EMPLOYEE_UPDATED,
            Subject(after.id, after.name),
            before=capture_state(plan.before, before),
            after=capture_state(plan.after, after),
        )
    counts = {
        AuditField.ADDED_COUNT: report.added_count,
        AuditField.UPDATED_COUNT: report.updated_count,
        AuditField.DEACTIVATED_COUNT: report.deactivated_count,
    }
    yield build_row(AuditAction.EMPLOYEES_IMPORTED, None, after=counts)

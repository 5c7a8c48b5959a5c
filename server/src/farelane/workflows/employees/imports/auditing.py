from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.models import Role, User
from farelane.workflows.employees.auditing import format_approver
from farelane.workflows.employees.imports.directory import Directory, EmployeeState
from farelane.workflows.employees.imports.plan import ImportPlan
from farelane.workflows.employees.imports.schemas import ImportReport

# A flush occupies the event loop, so a large import's entries are split.
FLUSH_ENTRY_COUNT = 500


def capture_access(directory: Directory, employee: EmployeeState) -> Snapshot:
    approver = directory.employee_by_id[employee.approver_id] if employee.approver_id else None
    return {
        AuditField.ROLE: employee.role,
        AuditField.APPROVER: format_approver(name=approver.name, email=approver.email) if approver else None,
        AuditField.EMPLOYEE_STATUS: employee.status,
    }


async def audit_import(
    session: AsyncSession, plan: ImportPlan, report: ImportReport, *, admin: User, now: datetime
) -> None:
    """Record the counts, each change of role, approver or status, and each addition above traveller."""
    additions = [(None, state) for state in plan.list_additions() if state.role is not Role.TRAVELLER]
    for entry_count, (before, after) in enumerate([*additions, *plan.list_updates()], start=1):
        record_audit_entry(
            session,
            AuditAction.EMPLOYEE_UPDATED if before else AuditAction.EMPLOYEE_ADDED,
            actor=admin,
            subject=Subject(after.id, after.name),
            before=capture_access(plan.before, before) if before else None,
            after=capture_access(plan.after, after),
            now=now,
        )
        if entry_count % FLUSH_ENTRY_COUNT == 0:
            await session.flush()
    counts = {
        AuditField.ADDED_COUNT: report.added_count,
        AuditField.UPDATED_COUNT: report.updated_count,
        AuditField.DEACTIVATED_COUNT: report.deactivated_count,
    }
    record_audit_entry(session, AuditAction.EMPLOYEES_IMPORTED, actor=admin, after=counts, now=now)

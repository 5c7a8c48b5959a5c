"""The audited values of an employee. Capture `before` while holding the employee's lock."""

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.fields import AuditField, Snapshot
from farelane.companies.models import CostCentre, User


def format_approver(*, name: str, email: str) -> str:
    """The address distinguishes two approvers who have the same name."""
    return f"{name} ({email})"


async def capture_employee(session: AsyncSession, employee: User) -> Snapshot:
    approver = await session.get(User, employee.approver_id) if employee.approver_id else None
    cost_centre = await session.get(CostCentre, employee.cost_centre_id) if employee.cost_centre_id else None
    return {
        AuditField.NAME: employee.name,
        AuditField.EMAIL: employee.email,
        AuditField.ROLE: employee.role,
        AuditField.APPROVER: format_approver(name=approver.name, email=approver.email) if approver else None,
        AuditField.DEPARTMENT: employee.department,
        AuditField.COST_CENTRE: f"{cost_centre.name} ({cost_centre.code})" if cost_centre else None,
        AuditField.EMPLOYEE_STATUS: employee.status,
    }

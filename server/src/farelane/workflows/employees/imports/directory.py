"""A company's employees as plain values, which a thread can read."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import EmployeeStatus, Role, User, get_employee_status
from farelane.companies.queries import list_cost_centres
from farelane.companies.schemas import CostCentreView


@dataclass(slots=True, kw_only=True)
class EmployeeState:
    id: UUID
    email: str
    name: str = ""
    role: Role = Role.TRAVELLER
    department: str = ""
    approver_id: UUID | None = None
    cost_centre_id: UUID | None = None
    status: EmployeeStatus = EmployeeStatus.INVITED


@dataclass(frozen=True)
class Directory:
    employee_by_id: dict[UUID, EmployeeState]
    cost_centre_by_id: dict[UUID, CostCentreView]

    def get_approver_email(self, employee: EmployeeState) -> str:
        return self.employee_by_id[employee.approver_id].email if employee.approver_id else ""

    def get_cost_centre_code(self, employee: EmployeeState) -> str:
        return self.cost_centre_by_id[employee.cost_centre_id].code if employee.cost_centre_id else ""


async def load_directory(session: AsyncSession, company_id: UUID) -> Directory:
    statement = select(
        *(User.id, User.email, User.name, User.role, User.department),
        *(User.approver_id, User.cost_centre_id, User.is_active, User.invited_at),
    )
    employee_by_id = {
        row.id: EmployeeState(
            id=row.id,
            email=row.email,
            name=row.name,
            role=row.role,
            department=row.department,
            approver_id=row.approver_id,
            cost_centre_id=row.cost_centre_id,
            status=get_employee_status(is_active=row.is_active, invited_at=row.invited_at),
        )
        for row in await session.execute(statement.where(User.company_id == company_id).order_by(User.name))
    }
    cost_centres = await list_cost_centres(session, company_id)
    return Directory(employee_by_id, {row.id: CostCentreView.model_validate(row) for row in cost_centres})

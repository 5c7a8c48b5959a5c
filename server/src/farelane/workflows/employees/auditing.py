"""The audited values of an employee. Capture `before` while holding the employee's lock."""

from dataclasses import dataclass
from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.fields import AuditField, Snapshot, format_person
from farelane.companies.models import CostCentre, Department, EmployeeStatus, Grade, LegalEntity, Role, User
from farelane.profiles.traveller_details import mask_mobile

Model = TypeVar("Model")


class Employee(Protocol):
    """A `User`, or the state that an import gives one."""

    @property
    def name(self) -> str: ...
    @property
    def email(self) -> str: ...
    @property
    def employee_number(self) -> str: ...
    @property
    def mobile(self) -> str: ...
    @property
    def role(self) -> Role: ...
    @property
    def status(self) -> EmployeeStatus: ...


@dataclass(frozen=True, slots=True)
class EmployeeReferences:
    approver: Employee | None
    department: Department | None
    grade: Grade | None
    legal_entity: LegalEntity | None
    cost_centre: CostCentre | None


def build_employee_snapshot(employee: Employee, references: EmployeeReferences) -> Snapshot:
    approver, cost_centre = references.approver, references.cost_centre
    return {
        AuditField.NAME: employee.name,
        AuditField.EMAIL: employee.email,
        AuditField.EMPLOYEE_NUMBER: employee.employee_number,
        AuditField.MOBILE: mask_mobile(employee.mobile or None),
        AuditField.ROLE: employee.role,
        AuditField.APPROVER: format_person(name=approver.name, email=approver.email) if approver else None,
        AuditField.DEPARTMENT: references.department.path if references.department else None,
        AuditField.GRADE: references.grade.name if references.grade else None,
        AuditField.LEGAL_ENTITY: references.legal_entity.name if references.legal_entity else None,
        AuditField.COST_CENTRE: f"{cost_centre.name} ({cost_centre.code})" if cost_centre else None,
        AuditField.EMPLOYEE_STATUS: employee.status,
    }


async def capture_employee(session: AsyncSession, employee: User) -> Snapshot:
    async def find_record(model: type[Model], record_id: UUID | None) -> Model | None:
        return await session.get(model, record_id) if record_id else None

    references = EmployeeReferences(
        approver=await find_record(User, employee.approver_id),
        department=await find_record(Department, employee.department_id),
        grade=await find_record(Grade, employee.grade_id),
        legal_entity=await find_record(LegalEntity, employee.legal_entity_id),
        cost_centre=await find_record(CostCentre, employee.cost_centre_id),
    )
    return build_employee_snapshot(employee, references)

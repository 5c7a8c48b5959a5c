"""A company's employees and what they refer to, loaded so that a thread can read them."""

from collections.abc import Iterable
from dataclasses import dataclass, fields
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.departments import list_departments
from farelane.companies.models import (
    CostCentre,
    Department,
    EmployeeStatus,
    Grade,
    LegalEntity,
    Role,
    User,
    get_employee_status,
)
from farelane.companies.queries import list_cost_centres, list_grades, list_legal_entities
from farelane.core.database import Record
from farelane.workflows.employees.auditing import EmployeeReferences

Model = TypeVar("Model", bound=Record)


@dataclass(slots=True, kw_only=True)
class EmployeeState:
    id: UUID
    email: str
    name: str = ""
    employee_number: str = ""
    mobile: str = ""
    role: Role = Role.TRAVELLER
    approver_id: UUID | None = None
    department_id: UUID | None = None
    grade_id: UUID | None = None
    legal_entity_id: UUID | None = None
    cost_centre_id: UUID | None = None
    has_joined: bool = False
    status: EmployeeStatus = EmployeeStatus.INVITED


# The fields of `EmployeeState` that are columns of `User`.
STORED_FIELDS = [field.name for field in fields(EmployeeState) if field.name != "status"]


@dataclass(frozen=True)
class Directory:
    """The keys are never None. Their type lets a missing reference be looked up with `get`."""

    company_id: UUID
    employee_by_id: dict[UUID | None, EmployeeState]
    department_by_id: dict[UUID | None, Department]
    grade_by_id: dict[UUID | None, Grade]
    legal_entity_by_id: dict[UUID | None, LegalEntity]
    cost_centre_by_id: dict[UUID | None, CostCentre]

    def get_references(self, employee: EmployeeState) -> EmployeeReferences:
        return EmployeeReferences(
            approver=self.employee_by_id.get(employee.approver_id),
            department=self.department_by_id.get(employee.department_id),
            grade=self.grade_by_id.get(employee.grade_id),
            legal_entity=self.legal_entity_by_id.get(employee.legal_entity_id),
            cost_centre=self.cost_centre_by_id.get(employee.cost_centre_id),
        )


def index_by_id(records: Iterable[Model]) -> dict[UUID | None, Model]:
    return {record.id: record for record in records}


async def load_directory(session: AsyncSession, company_id: UUID) -> Directory:
    statement = select(User.is_active, User.invited_at, *(getattr(User, name) for name in STORED_FIELDS))
    rows = await session.execute(statement.where(User.company_id == company_id).order_by(User.name))
    employees = (
        EmployeeState(
            **dict(zip(STORED_FIELDS, values, strict=True)),
            status=get_employee_status(is_active=is_active, invited_at=invited_at),
        )
        for is_active, invited_at, *values in rows
    )
    return Directory(
        company_id=company_id,
        employee_by_id={employee.id: employee for employee in employees},
        department_by_id=index_by_id(await list_departments(session, company_id)),
        grade_by_id=index_by_id(await list_grades(session, company_id)),
        legal_entity_by_id=index_by_id(await list_legal_entities(session, company_id)),
        cost_centre_by_id=index_by_id(await list_cost_centres(session, company_id)),
    )

"""Checks an employee's form and writes it to the row. The caller holds the company's lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.department_index import DepartmentIndex
from farelane.companies.departments import list_departments
from farelane.companies.models import User
from farelane.companies.queries import (
    list_grades,
    list_legal_entities,
    validate_approver,
    validate_cost_centre,
)
from farelane.core.errors import FieldValueError, InvalidFieldError
from farelane.core.language import LocalizedText
from farelane.workflows.employees.errors import DUPLICATE_EMPLOYEE_NUMBER
from farelane.workflows.employees.schemas import EmployeeForm
from farelane.workflows.organisation.departments import audit_new_department

UNKNOWN_RECORD = LocalizedText(en="This has been deleted. Choose another.", zh="该选项已被删除，请重新选择。")


async def validate_references(session: AsyncSession, employee: User, form: EmployeeForm) -> None:
    """A reference that the form leaves unchanged is accepted even if its target is no longer eligible."""
    company_id = employee.company_id
    if form.cost_centre_id != employee.cost_centre_id:
        await validate_cost_centre(session, company_id=company_id, cost_centre_id=form.cost_centre_id)
    if form.approver_id and form.approver_id not in (employee.id, employee.approver_id):
        await validate_approver(session, company_id=company_id, user_id=form.approver_id, field="approver_id")
    if form.grade_id and form.grade_id not in {grade.id for grade in await list_grades(session, company_id)}:
        raise InvalidFieldError("grade_id", UNKNOWN_RECORD)
    if form.legal_entity_id:
        entities = await list_legal_entities(session, company_id)
        if form.legal_entity_id not in {entity.id for entity in entities}:
            raise InvalidFieldError("legal_entity_id", UNKNOWN_RECORD)


async def validate_employee_number(session: AsyncSession, employee: User, number: str) -> None:
    holder_name = select(User.name).where(
        User.company_id == employee.company_id,
        User.id != employee.id,
        func.lower(User.employee_number) == func.lower(number),
    )
    if number and number != employee.employee_number and (name := await session.scalar(holder_name)):
        raise InvalidFieldError("employee_number", DUPLICATE_EMPLOYEE_NUMBER.interpolate(name=name))


async def resolve_department(session: AsyncSession, path: str, *, admin: User, now: datetime) -> UUID | None:
    if not path:
        return None
    index = DepartmentIndex(admin.company_id, await list_departments(session, admin.company_id))
    try:
        department = index.resolve_path(path)
    except FieldValueError as error:
        raise InvalidFieldError("department", error.text) from error
    session.add_all(index.additions)
    for addition in index.additions:
        await audit_new_department(session, addition, admin=admin, now=now)
    return department.id


async def apply_form(
    session: AsyncSession, employee: User, form: EmployeeForm, *, admin: User, now: datetime
) -> None:
    await validate_references(session, employee, form)
    await validate_employee_number(session, employee, form.employee_number)
    employee.department_id = await resolve_department(session, form.department, admin=admin, now=now)
    for name, value in form.model_dump(exclude_unset=True, exclude={"department"}).items():
        setattr(employee, name, value)

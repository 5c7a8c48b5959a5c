from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from farelane.approvals.directory import can_approve
from farelane.approvals.rerouting import reroute_approvals
from farelane.audit.actions import AuditAction
from farelane.audit.fields import Snapshot
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.access import list_admins, lock_company, lock_user
from farelane.companies.models import (
    IS_CURRENT_EMPLOYEE,
    Department,
    EmployeeStatus,
    Grade,
    LegalEntity,
    Role,
    User,
)
from farelane.companies.search import build_person_filter
from farelane.core.errors import require_found
from farelane.core.idempotency import IdempotentRequest, reserve_idempotency_key
from farelane.core.pagination import PageRequest, RowPage, fetch_page
from farelane.core.topics import Topic, publish_topic
from farelane.profiles.service import select_employees
from farelane.workflows.employees.auditing import capture_employee
from farelane.workflows.employees.errors import DuplicateEmployeeError, LastAdminError
from farelane.workflows.employees.forms import apply_form
from farelane.workflows.employees.schemas import EmployeeForm, NewEmployeeForm
from farelane.workflows.onboarding.service import build_status_values

FILTER_BY_STATUS = {
    EmployeeStatus.ACTIVE: User.is_active.is_(True),
    EmployeeStatus.INVITED: User.invited_at.is_not(None),
    EmployeeStatus.DEACTIVATED: ~IS_CURRENT_EMPLOYEE,
}


def build_colleague_filter(company_id: UUID, search: str) -> ColumnElement[bool]:
    department_ids = select(Department.id).where(
        Department.company_id == company_id, Department.path.icontains(search, autoescape=True)
    )
    return or_(build_person_filter(search), User.department_id.in_(department_ids))


def build_employee_filter(company_id: UUID, search: str) -> ColumnElement[bool]:
    """Also matches what only admins see: the mobile number, the grade and the legal entity."""
    grade_ids = select(Grade.id).where(
        Grade.company_id == company_id, func.lower(Grade.name) == search.lower()
    )
    entity_ids = select(LegalEntity.id).where(
        LegalEntity.company_id == company_id, LegalEntity.name.icontains(search, autoescape=True)
    )
    return or_(
        build_colleague_filter(company_id, search),
        User.mobile.contains(search.replace(" ", ""), autoescape=True),
        User.grade_id.in_(grade_ids),
        User.legal_entity_id.in_(entity_ids),
    )


async def fetch_user_page(
    session: AsyncSession, statement: Select[User], *, company_id: UUID, page: PageRequest
) -> RowPage[User]:
    """Return one page of the company's users, ordered by name."""
    statement = statement.where(User.company_id == company_id)
    if page.cursor:
        last = aliased(User)
        last_key = select(last.name, last.id).where(last.id == page.cursor, last.company_id == company_id)
        statement = statement.where(tuple_(User.name, User.id) > last_key.scalar_subquery())
    return await fetch_page(session, statement.order_by(User.name, User.id), page)


async def get_employee(session: AsyncSession, *, company_id: UUID, employee_id: UUID) -> User:
    statement = select_employees().where(User.id == employee_id, User.company_id == company_id)
    return require_found(await session.scalar(statement.execution_options(populate_existing=True)))


async def lock_employee(session: AsyncSession, *, company_id: UUID, employee_id: UUID) -> User:
    await lock_company(session, company_id)
    await get_employee(session, company_id=company_id, employee_id=employee_id)
    return await lock_user(session, employee_id)


async def audit_employee(
    session: AsyncSession,
    action: AuditAction,
    employee: User,
    *,
    admin: User,
    before: Snapshot | None,
    now: datetime,
) -> None:
    subject, after = Subject(employee.id, employee.name), await capture_employee(session, employee)
    record_audit_entry(session, action, actor=admin, subject=subject, before=before, after=after, now=now)


async def is_last_admin(session: AsyncSession, employee: User) -> bool:
    return await list_admins(session, employee.company_id) == [employee]


async def add_employee(
    session: AsyncSession,
    *,
    admin: User,
    form: NewEmployeeForm,
    idempotency: IdempotentRequest,
    now: datetime,
) -> UUID:
    """Invite the address. The result does not depend on whether it belongs to another company."""
    employee = User(
        company_id=admin.company_id,
        email=form.email,
        name=form.name,
        role=form.role,
        language=admin.language,
        has_joined=False,
        created_at=now,
        **build_status_values(EmployeeStatus.INVITED, now),
    )
    if previous_id := await reserve_idempotency_key(
        session, idempotency, user_id=admin.id, company_id=admin.company_id, resource_id=employee.id, now=now
    ):
        return previous_id
    await lock_company(session, admin.company_id)
    duplicate = select(User.name).where(User.company_id == admin.company_id, User.email == form.email)
    if name := await session.scalar(duplicate):
        raise DuplicateEmployeeError(name=name)
    await apply_form(session, employee, form, admin=admin, now=now)
    session.add(employee)
    await audit_employee(session, AuditAction.EMPLOYEE_ADDED, employee, admin=admin, before=None, now=now)
    return employee.id


async def update_employee(
    session: AsyncSession, *, admin: User, employee_id: UUID, form: EmployeeForm, now: datetime
) -> None:
    employee = await lock_employee(session, company_id=admin.company_id, employee_id=employee_id)
    if form.role is not Role.ADMIN and await is_last_admin(session, employee):
        raise LastAdminError
    before = await capture_employee(session, employee)
    could_approve = can_approve(employee)
    await apply_form(session, employee, form, admin=admin, now=now)
    requester_id = None if could_approve or can_approve(employee) else employee.id
    await reroute_approvals(session, admin.company_id, requester_id=requester_id, now=now)
    await audit_employee(session, AuditAction.EMPLOYEE_UPDATED, employee, admin=admin, before=before, now=now)
    publish_topic(session, Topic.PROFILE, [employee.id])

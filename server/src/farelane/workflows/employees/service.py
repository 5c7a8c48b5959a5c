from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from farelane.approvals.rerouting import reroute_approvals
from farelane.audit.actions import AuditAction
from farelane.audit.fields import Snapshot
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.access import list_admins, lock_company, lock_user
from farelane.companies.models import APPROVING_ROLES, IS_CURRENT_EMPLOYEE, EmployeeStatus, Role, User
from farelane.companies.queries import validate_cost_centre
from farelane.core.errors import InvalidFieldError, require_found
from farelane.core.idempotency import IdempotentRequest, reserve_idempotency_key
from farelane.core.language import LocalizedText
from farelane.core.pagination import PageRequest, RowPage, fetch_page
from farelane.core.topics import Topic, publish_topic
from farelane.profiles.service import select_employees
from farelane.workflows.employees.auditing import capture_employee
from farelane.workflows.employees.errors import DuplicateEmployeeError, LastAdminError
from farelane.workflows.employees.schemas import EmployeeForm, NewEmployeeForm
from farelane.workflows.onboarding.service import build_status_values

INVALID_APPROVER = LocalizedText(
    en="Choose a colleague who is an approver or an admin.", zh="请选择角色为审批人或管理员的同事。"
)


FILTER_BY_STATUS = {
    EmployeeStatus.ACTIVE: User.is_active.is_(True),
    EmployeeStatus.INVITED: User.invited_at.is_not(None),
    EmployeeStatus.DEACTIVATED: ~IS_CURRENT_EMPLOYEE,
}


async def search_users(
    session: AsyncSession, statement: Select[User], *, company_id: UUID, search: str, page: PageRequest
) -> RowPage[User]:
    """Return one page of the company's users that match `search`, ordered by name."""
    statement = statement.where(User.company_id == company_id)
    if search:
        columns = (User.name, User.email, User.department)
        statement = statement.where(or_(*(column.icontains(search, autoescape=True) for column in columns)))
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


async def validate_employee_form(session: AsyncSession, employee: User, form: EmployeeForm) -> None:
    """A reference that the form leaves unchanged is accepted even if its target is no longer eligible."""
    if form.role is not Role.ADMIN and await is_last_admin(session, employee):
        raise LastAdminError
    if form.cost_centre_id != employee.cost_centre_id:
        await validate_cost_centre(
            session, company_id=employee.company_id, cost_centre_id=form.cost_centre_id
        )
    if form.approver_id not in (None, employee.id, employee.approver_id):
        approver = select(User.id).where(
            User.id == form.approver_id,
            User.company_id == employee.company_id,
            IS_CURRENT_EMPLOYEE,
            User.role.in_(APPROVING_ROLES),
        )
        if not await session.scalar(approver):
            raise InvalidFieldError("approver_id", INVALID_APPROVER)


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
        department=form.department,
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
    await validate_employee_form(session, employee, form)
    employee.approver_id = form.approver_id
    employee.cost_centre_id = form.cost_centre_id
    session.add(employee)
    await audit_employee(session, AuditAction.EMPLOYEE_ADDED, employee, admin=admin, before=None, now=now)
    return employee.id


async def update_employee(
    session: AsyncSession, *, admin: User, employee_id: UUID, form: EmployeeForm, now: datetime
) -> None:
    employee = await lock_employee(session, company_id=admin.company_id, employee_id=employee_id)
    await validate_employee_form(session, employee, form)
    before = await capture_employee(session, employee)
    involves_admin = Role.ADMIN in (employee.role, form.role)
    async with reroute_approvals(session, employee, is_company_wide=involves_admin, now=now):
        employee.role = form.role
        employee.approver_id = form.approver_id
    employee.name = form.name
    employee.department = form.department
    employee.cost_centre_id = form.cost_centre_id
    await audit_employee(session, AuditAction.EMPLOYEE_UPDATED, employee, admin=admin, before=before, now=now)
    publish_topic(session, Topic.PROFILE, [employee.id])

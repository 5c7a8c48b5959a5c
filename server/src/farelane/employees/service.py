from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.approvals.rerouting import reroute_approvals
from farelane.companies.access import list_admins, lock_company, lock_user
from farelane.companies.cost_centres import validate_cost_centre
from farelane.companies.models import APPROVING_ROLES, CostCentre, JoinRequest, Role, User
from farelane.core.database import TenantRecord
from farelane.core.errors import ApiError, InvalidFieldError, require_found
from farelane.core.events import Topic, publish_event
from farelane.core.language import LocalizedText
from farelane.core.pagination import PageRequest, RowPage, fetch_page
from farelane.employees.schemas import AdminOverview, EmployeeForm
from farelane.policies.models import Agreement
from farelane.profiles.service import select_employees

INVALID_APPROVER = LocalizedText(
    en="Choose a colleague who is an approver or an admin.", zh="请选择角色为审批人或管理员的同事。"
)


class LastAdminError(ApiError):
    code = "last_admin"
    field = "role"
    message = LocalizedText(
        en="The company needs an admin. Appoint another one first.",
        zh="企业至少需要一名管理员，请先指定其他管理员。",
    )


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


async def validate_employee_form(session: AsyncSession, employee: User, form: EmployeeForm) -> None:
    """A reference that the form leaves unchanged is accepted even if its target is no longer eligible."""
    if form.role is not Role.ADMIN and await list_admins(session, employee.company_id) == [employee]:
        raise LastAdminError
    if form.cost_centre_id != employee.cost_centre_id:
        await validate_cost_centre(
            session, company_id=employee.company_id, cost_centre_id=form.cost_centre_id
        )
    if form.approver_id not in (None, employee.id, employee.approver_id):
        approver = select(User.id).where(
            User.id == form.approver_id,
            User.company_id == employee.company_id,
            User.is_active,
            User.role.in_(APPROVING_ROLES),
        )
        if not await session.scalar(approver):
            raise InvalidFieldError("approver_id", INVALID_APPROVER)


async def update_employee(
    session: AsyncSession, *, company_id: UUID, employee_id: UUID, form: EmployeeForm, now: datetime
) -> None:
    await lock_company(session, company_id)
    await get_employee(session, company_id=company_id, employee_id=employee_id)
    employee = await lock_user(session, employee_id)
    await validate_employee_form(session, employee, form)
    async with reroute_approvals(session, employee, now=now):
        employee.role = form.role
        employee.approver_id = form.approver_id
    employee.name = form.name
    employee.department = form.department
    employee.cost_centre_id = form.cost_centre_id
    await publish_event(session, Topic.PROFILE, [employee.id])


async def get_admin_overview(session: AsyncSession, company_id: UUID) -> AdminOverview:
    def count_rows(model: type[TenantRecord], *conditions: ColumnElement[bool]) -> ScalarSelect[int]:
        return select(func.count()).where(model.company_id == company_id, *conditions).scalar_subquery()

    statement = select(
        count_rows(User, User.is_active.is_(True)).label("employee_count"),
        count_rows(JoinRequest).label("join_request_count"),
        count_rows(CostCentre, CostCentre.is_active.is_(True)).label("cost_centre_count"),
        count_rows(Agreement).label("agreement_count"),
        count_rows(Approval, Approval.status == ApprovalStatus.PENDING).label("pending_approval_count"),
    )
    return AdminOverview.model_validate((await session.execute(statement)).one())

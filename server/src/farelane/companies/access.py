"""Who may see whose records, and the locks that serialize writes."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute, aliased

from farelane.companies.departments import select_headed_ids
from farelane.companies.models import Company, Role, User
from farelane.companies.permissions import ROLES_BY_PERMISSION, Permission, has_permission
from farelane.core.database import match_constants
from farelane.core.errors import require_found

OWNER = aliased(User)
LOCK_USERS = select(User).with_for_update(key_share=True).execution_options(populate_existing=True)


def build_visibility_filter(
    viewer: User,
    *,
    company_id: InstrumentedAttribute[UUID],
    user_id: InstrumentedAttribute[UUID],
    department_id: InstrumentedAttribute[UUID | None] | None = None,
) -> ColumnElement[bool]:
    """Match the rows that `viewer` may see, given the columns that name a row's company and owner.

    An approver sees the rows of their reports and of the departments that they head. With `department_id`,
    that includes the rows which an owner left there before moving.
    """
    is_same_company = company_id == viewer.company_id
    if has_permission(viewer, Permission.VIEW_COMPANY_TRAVEL):
        return is_same_company
    if not has_permission(viewer, Permission.DECIDE_REQUESTS):
        return and_(is_same_company, user_id == viewer.id)
    headed_ids = select_headed_ids(viewer.id)
    is_managed = or_(OWNER.approver_id == viewer.id, OWNER.department_id.in_(headed_ids))
    conditions = [
        user_id == viewer.id,
        exists().where(OWNER.id == user_id, is_managed).correlate_except(OWNER),
    ]
    if department_id is not None:
        conditions.append(department_id.in_(headed_ids))
    return and_(is_same_company, or_(*conditions))


async def get_company_user(session: AsyncSession, *, company_id: UUID, user_id: UUID) -> User:
    statement = select(User).where(User.id == user_id, User.company_id == company_id)
    return require_found(await session.scalar(statement))


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Serialize all writes to the user's orders, trips, approvals and points."""
    return (await session.scalars(LOCK_USERS.where(User.id == user_id))).one()


async def lock_company(session: AsyncSession, company_id: UUID) -> Company:
    """Serialize changes to the company's settings and roles. Take it before any user lock."""
    return await session.get_one(
        Company, company_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def list_permitted_users(session: AsyncSession, company_id: UUID, permission: Permission) -> list[User]:
    is_permitted = match_constants(User.role, ROLES_BY_PERMISSION[permission])
    users = select(User).where(User.company_id == company_id, is_permitted, User.is_active)
    return list(await session.scalars(users.order_by(User.id)))


async def list_admins(session: AsyncSession, company_id: UUID) -> list[User]:
    return await list_permitted_users(session, company_id, Permission.MANAGE_COMPANY)


async def list_finance_staff(session: AsyncSession, company_id: UUID) -> list[User]:
    """Includes the admins."""
    return await list_permitted_users(session, company_id, Permission.MANAGE_FINANCE)


def filter_finance_recipients(staff: list[User]) -> list[User]:
    """Admins are told of finance's work only if none of `staff` has the finance role."""
    return [user for user in staff if user.role is Role.FINANCE] or staff

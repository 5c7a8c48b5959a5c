"""Who may see whose records, and the locks that serialize writes."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from farelane.companies.models import Company, Role, User
from farelane.core.errors import require_found

LOCK_USERS = select(User).with_for_update(key_share=True).execution_options(populate_existing=True)


def build_visibility_filter(
    viewer: User, *, company_id: InstrumentedAttribute[UUID], user_id: InstrumentedAttribute[UUID]
) -> ColumnElement[bool]:
    """Match the rows that `viewer` may see, given the columns that name a row's company and owner."""
    is_same_company = company_id == viewer.company_id
    if viewer.role is Role.ADMIN:
        return is_same_company
    if viewer.role is Role.APPROVER:
        report_ids = select(User.id).where(User.approver_id == viewer.id).correlate(None)
        return and_(is_same_company, or_(user_id == viewer.id, user_id.in_(report_ids)))
    return and_(is_same_company, user_id == viewer.id)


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


async def list_admins(session: AsyncSession, company_id: UUID) -> list[User]:
    admins = select(User).where(User.company_id == company_id, User.role == Role.ADMIN, User.is_active)
    return list(await session.scalars(admins.order_by(User.id)))

from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from farelane.companies.models import User
from farelane.companies.permissions import Permission, has_permission
from farelane.core.errors import require_found
from farelane.profiles.models import ArrangerGrant, Guest


def select_arranged_employee_ids(arranger: User) -> Select[UUID]:
    return select(ArrangerGrant.employee_id).where(ArrangerGrant.arranger_id == arranger.id)


def build_arrangement_filter(user: User, employee_id: InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
    """Among the rows of `user`'s company, match those of the employees whose orders `user` manages."""
    if has_permission(user, Permission.MANAGE_ORDERS):
        return true()
    return or_(employee_id == user.id, employee_id.in_(select_arranged_employee_ids(user)))


async def get_arranged_employee(session: AsyncSession, *, arranger: User, employee_id: UUID) -> User:
    statement = select(User).where(
        User.id == employee_id,
        User.company_id == arranger.company_id,
        build_arrangement_filter(arranger, User.id),
    )
    return require_found(await session.scalar(statement))


def select_guests(host: User) -> Select[Guest]:
    return select(Guest).where(Guest.host_id == host.id, Guest.encrypted_traveller_details.is_not(None))

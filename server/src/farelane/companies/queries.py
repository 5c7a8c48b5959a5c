from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import CostCentre, User
from farelane.core.errors import InvalidFieldError
from farelane.core.language import LocalizedText

UNKNOWN_COST_CENTRE = LocalizedText(en="Choose an active cost centre.", zh="请选择启用中的成本中心。")


async def list_cost_centres(session: AsyncSession, company_id: UUID) -> Sequence[CostCentre]:
    statement = select(CostCentre).where(CostCentre.company_id == company_id)
    return (await session.scalars(statement.order_by(CostCentre.is_active.desc(), CostCentre.code))).all()


async def find_cost_centre(
    session: AsyncSession, *, company_id: UUID, cost_centre_id: UUID
) -> CostCentre | None:
    return await session.scalar(
        select(CostCentre).where(CostCentre.id == cost_centre_id, CostCentre.company_id == company_id)
    )


async def validate_cost_centre(
    session: AsyncSession, *, company_id: UUID, cost_centre_id: UUID | None
) -> None:
    if cost_centre_id is None:
        return
    cost_centre = await find_cost_centre(session, company_id=company_id, cost_centre_id=cost_centre_id)
    if cost_centre is None or not cost_centre.is_active:
        raise InvalidFieldError("cost_centre_id", UNKNOWN_COST_CENTRE)


def select_invited_users(email: str) -> Select[User]:
    return select(User).where(User.email == email, User.invited_at.is_not(None))

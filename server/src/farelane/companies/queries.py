from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import IS_CURRENT_EMPLOYEE, Company, CostCentre, Grade, LegalEntity, User
from farelane.companies.permissions import APPROVING_ROLES
from farelane.companies.schemas import InvoiceTitle
from farelane.core.errors import InvalidFieldError, require_found
from farelane.core.language import LocalizedText

UNKNOWN_COST_CENTRE = LocalizedText(en="Choose an active cost centre.", zh="请选择启用中的成本中心。")
INVALID_APPROVER = LocalizedText(
    en="Choose a colleague whose role is Approver, Finance or Admin.",
    zh="请选择角色为审批人、财务或管理员的同事。",
)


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


async def validate_approver(session: AsyncSession, *, company_id: UUID, user_id: UUID, field: str) -> None:
    statement = select(User.id).where(
        User.id == user_id, User.company_id == company_id, IS_CURRENT_EMPLOYEE, User.role.in_(APPROVING_ROLES)
    )
    if not await session.scalar(statement):
        raise InvalidFieldError(field, INVALID_APPROVER)


async def list_grades(session: AsyncSession, company_id: UUID) -> Sequence[Grade]:
    """Shorter names come first, so that P9 precedes P10."""
    statement = select(Grade).where(Grade.company_id == company_id)
    return (await session.scalars(statement.order_by(func.length(Grade.name), Grade.name))).all()


async def list_legal_entities(session: AsyncSession, company_id: UUID) -> Sequence[LegalEntity]:
    statement = select(LegalEntity).where(LegalEntity.company_id == company_id, ~LegalEntity.is_archived)
    return (await session.scalars(statement.order_by(LegalEntity.id))).all()


async def get_legal_entity(
    session: AsyncSession, *, company_id: UUID, legal_entity_id: UUID | None
) -> LegalEntity | None:
    """Return None only if `legal_entity_id` is None. An archived entity is found too."""
    if legal_entity_id is None:
        return None
    statement = select(LegalEntity).where(
        LegalEntity.id == legal_entity_id, LegalEntity.company_id == company_id
    )
    return require_found(await session.scalar(statement))


def build_invoice_title(company: Company, legal_entity: LegalEntity | None = None) -> InvoiceTitle:
    if legal_entity:
        return InvoiceTitle.model_validate(legal_entity)
    return InvoiceTitle(name=company.legal_name or company.name, credit_code=company.credit_code)


async def get_invoice_title(session: AsyncSession, user: User) -> InvoiceTitle:
    statement = select(Company, LegalEntity).outerjoin(LegalEntity, LegalEntity.id == user.legal_entity_id)
    return build_invoice_title(*(await session.execute(statement.where(Company.id == user.company_id))).one())

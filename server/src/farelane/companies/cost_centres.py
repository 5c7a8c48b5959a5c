from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.service import Subject, record_audit_entry
from farelane.audit.snapshots import (
    capture_cost_centre,
)
from farelane.budgets.alerts import send_budget_alert
from farelane.companies.access import lock_company
from farelane.companies.models import CostCentre, User
from farelane.companies.schemas import CostCentreForm
from farelane.core.errors import InvalidFieldError, require_found
from farelane.core.language import LocalizedText

DUPLICATE_CODE = LocalizedText(en="Another cost centre has this code.", zh="该编码已被其他成本中心使用。")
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


async def reserve_code(session: AsyncSession, *, company_id: UUID, code: str) -> None:
    await lock_company(session, company_id)
    if await session.scalar(
        select(CostCentre.id).where(CostCentre.company_id == company_id, CostCentre.code == code)
    ):
        raise InvalidFieldError("code", DUPLICATE_CODE)


async def create_cost_centre(
    session: AsyncSession, *, admin: User, form: CostCentreForm, now: datetime
) -> CostCentre:
    company_id = admin.company_id
    await reserve_code(session, company_id=company_id, code=form.code)
    cost_centre = CostCentre(
        company_id=company_id,
        code=form.code,
        name=form.name,
        is_active=form.is_active,
        monthly_budget_fen=form.monthly_budget_fen,
    )
    session.add(cost_centre)
    record_audit_entry(
        session,
        AuditAction.COST_CENTRE_CREATED,
        actor=admin,
        subject=Subject(cost_centre.id, cost_centre.name),
        after=capture_cost_centre(cost_centre),
        now=now,
    )
    return cost_centre


async def update_cost_centre(
    session: AsyncSession, *, admin: User, cost_centre_id: UUID, form: CostCentreForm, now: datetime
) -> CostCentre:
    company_id = admin.company_id
    await lock_company(session, company_id)
    cost_centre = require_found(
        await find_cost_centre(session, company_id=company_id, cost_centre_id=cost_centre_id)
    )
    if form.code != cost_centre.code:
        await reserve_code(session, company_id=company_id, code=form.code)
    before = capture_cost_centre(cost_centre)
    cost_centre.code = form.code
    cost_centre.name = form.name
    cost_centre.is_active = form.is_active
    cost_centre.monthly_budget_fen = form.monthly_budget_fen
    record_audit_entry(
        session,
        AuditAction.COST_CENTRE_UPDATED,
        actor=admin,
        subject=Subject(cost_centre.id, cost_centre.name),
        before=before,
        after=capture_cost_centre(cost_centre),
        now=now,
    )
    await send_budget_alert(session, cost_centre.id, now=now)
    return cost_centre

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.access import lock_company
from farelane.companies.models import CostCentre, User
from farelane.companies.queries import find_cost_centre, list_cost_centres
from farelane.company_settings.schemas import CostCentreForm
from farelane.core.errors import InvalidFieldError, require_found
from farelane.core.language import LocalizedText
from farelane.core.schemas import normalize_key

DUPLICATE_CODE = LocalizedText(en="Another cost centre has this code.", zh="该编码已被其他成本中心使用。")


async def validate_code(session: AsyncSession, cost_centre: CostCentre, code: str) -> None:
    """The caller holds the company's lock. Finance systems ignore the case of a code."""
    others = [
        row for row in await list_cost_centres(session, cost_centre.company_id) if row is not cost_centre
    ]
    if normalize_key(code) in {normalize_key(other.code) for other in others}:
        raise InvalidFieldError("code", DUPLICATE_CODE)


def capture_cost_centre(cost_centre: CostCentre) -> Snapshot:
    return {
        AuditField.CODE: cost_centre.code,
        AuditField.NAME: cost_centre.name,
        AuditField.IS_ACTIVE: cost_centre.is_active,
        AuditField.MONTHLY_BUDGET_FEN: cost_centre.monthly_budget_fen,
    }


async def create_cost_centre(
    session: AsyncSession, *, admin: User, form: CostCentreForm, now: datetime
) -> CostCentre:
    company_id = admin.company_id
    await lock_company(session, company_id)
    cost_centre = CostCentre(
        company_id=company_id,
        code=form.code,
        name=form.name,
        is_active=form.is_active,
        monthly_budget_fen=form.monthly_budget_fen,
    )
    await validate_code(session, cost_centre, form.code)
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
        await validate_code(session, cost_centre, form.code)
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
    return cost_centre

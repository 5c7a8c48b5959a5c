from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.models import User
from farelane.core.errors import InvalidFieldError, require_found
from farelane.core.idempotency import IdempotentRequest, reserve_idempotency_key
from farelane.core.language import LocalizedText
from farelane.policies.models import Agreement
from farelane.policies.schemas import AgreementForm
from farelane.runtime import Runtime
from farelane.supplier_calls import call_supplier
from farelane.suppliers.details import TravelType
from farelane.suppliers.schemas import Supplier

UNKNOWN_SUPPLIER = LocalizedText(en="Choose a supplier from the list.", zh="请从列表中选择供应商。")


async def list_agreements(session: AsyncSession, company_id: UUID) -> Sequence[Agreement]:
    statement = select(Agreement).where(Agreement.company_id == company_id).order_by(Agreement.id)
    return (await session.scalars(statement)).all()


async def lock_agreement(session: AsyncSession, *, company_id: UUID, agreement_id: UUID) -> Agreement:
    statement = select(Agreement).where(Agreement.id == agreement_id, Agreement.company_id == company_id)
    return require_found(await session.scalar(statement.with_for_update()))


async def get_agreement_codes(
    session: AsyncSession, *, company_id: UUID, travel_type: TravelType, travel_date: date
) -> dict[str, str]:
    """Return the codes that are valid on `travel_date`, by supplier id. The newest agreement wins."""
    return {
        agreement.supplier.id: agreement.code
        for agreement in await list_agreements(session, company_id)
        if agreement.supplier.travel_type is travel_type
        and agreement.valid_from <= travel_date <= agreement.valid_until
    }


async def resolve_supplier(runtime: Runtime, form: AgreementForm) -> Supplier:
    for supplier in await call_supplier(runtime, runtime.gateway.list_suppliers()):
        if supplier.id == form.supplier_id and supplier.travel_type is form.travel_type:
            return supplier
    raise InvalidFieldError("supplier_id", UNKNOWN_SUPPLIER)


def capture_agreement(agreement: Agreement) -> Snapshot:
    return {
        AuditField.SUPPLIER: agreement.supplier.name,
        AuditField.CODE: agreement.code,
        AuditField.VALID_FROM: agreement.valid_from.isoformat(),
        AuditField.VALID_UNTIL: agreement.valid_until.isoformat(),
    }


async def create_agreement(
    session: AsyncSession,
    *,
    admin: User,
    supplier: Supplier,
    form: AgreementForm,
    idempotency: IdempotentRequest | None,
    now: datetime,
) -> Agreement:
    agreement = Agreement(
        company_id=admin.company_id,
        supplier=supplier,
        code=form.code,
        valid_from=form.valid_from,
        valid_until=form.valid_until,
    )
    previous_id = idempotency and await reserve_idempotency_key(
        session, idempotency, user_id=admin.id, company_id=admin.company_id, resource_id=agreement.id, now=now
    )
    if previous_id:
        return await lock_agreement(session, company_id=admin.company_id, agreement_id=previous_id)
    session.add(agreement)
    record_audit_entry(
        session,
        AuditAction.AGREEMENT_CREATED,
        actor=admin,
        subject=Subject(agreement.id, supplier.name),
        after=capture_agreement(agreement),
        now=now,
    )
    return agreement


async def update_agreement(
    session: AsyncSession,
    *,
    admin: User,
    agreement_id: UUID,
    supplier: Supplier,
    form: AgreementForm,
    now: datetime,
) -> Agreement:
    agreement = await lock_agreement(session, company_id=admin.company_id, agreement_id=agreement_id)
    before = capture_agreement(agreement)
    agreement.supplier = supplier
    agreement.code = form.code
    agreement.valid_from = form.valid_from
    agreement.valid_until = form.valid_until
    record_audit_entry(
        session,
        AuditAction.AGREEMENT_UPDATED,
        actor=admin,
        subject=Subject(agreement.id, supplier.name),
        before=before,
        after=capture_agreement(agreement),
        now=now,
    )
    return agreement


async def delete_agreement(session: AsyncSession, *, admin: User, agreement_id: UUID, now: datetime) -> None:
    agreement = await lock_agreement(session, company_id=admin.company_id, agreement_id=agreement_id)
    await session.delete(agreement)
    record_audit_entry(
        session,
        AuditAction.AGREEMENT_DELETED,
        actor=admin,
        subject=Subject(agreement.id, agreement.supplier.name),
        before=capture_agreement(agreement),
        now=now,
    )

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.core.errors import InvalidFieldError, require_found
from farelane.core.language import LocalizedText
from farelane.policies.models import Agreement
from farelane.policies.schemas import AgreementForm
from farelane.runtime import Runtime
from farelane.suppliers.calls import call_supplier
from farelane.suppliers.details import TravelType
from farelane.suppliers.schemas import Supplier

UNKNOWN_SUPPLIER = LocalizedText(en="Choose a supplier from the list.", zh="请从列表中选择供应商。")


async def list_agreements(session: AsyncSession, company_id: UUID) -> Sequence[Agreement]:
    statement = select(Agreement).where(Agreement.company_id == company_id).order_by(Agreement.id)
    return (await session.scalars(statement)).all()


async def get_agreement(session: AsyncSession, *, company_id: UUID, agreement_id: UUID) -> Agreement:
    statement = select(Agreement).where(Agreement.id == agreement_id, Agreement.company_id == company_id)
    return require_found(await session.scalar(statement))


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


def create_agreement(
    session: AsyncSession, *, company_id: UUID, supplier: Supplier, form: AgreementForm
) -> Agreement:
    agreement = Agreement(
        company_id=company_id,
        supplier=supplier,
        code=form.code,
        valid_from=form.valid_from,
        valid_until=form.valid_until,
    )
    session.add(agreement)
    return agreement


def update_agreement(agreement: Agreement, *, supplier: Supplier, form: AgreementForm) -> None:
    agreement.supplier = supplier
    agreement.code = form.code
    agreement.valid_from = form.valid_from
    agreement.valid_until = form.valid_until

from uuid import UUID

from fastapi import APIRouter

from farelane.auth.dependencies import CurrentAdmin, CurrentUser
from farelane.core.idempotency import IdempotencyConflict, OptionalIdempotency
from farelane.policies import agreements, service
from farelane.policies.schemas import AgreementForm, AgreementView, PolicyRules
from farelane.runtime import AppRuntime, ReadSession, Transaction
from farelane.supplier_calls import call_supplier
from farelane.suppliers.schemas import Supplier

router = APIRouter(tags=["policies"])


@router.get("/policy")
async def get_policy(user: CurrentUser, session: ReadSession) -> PolicyRules:
    return await service.get_policy_rules(session, user.company_id)


@router.put("/admin/policy")
async def update_policy(
    rules: PolicyRules, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> PolicyRules:
    await service.update_policy_rules(session, admin=admin, rules=rules, now=runtime.get_now())
    return rules


@router.get("/admin/suppliers")
async def list_suppliers(_admin: CurrentAdmin, runtime: AppRuntime) -> list[Supplier]:
    return await call_supplier(runtime, runtime.gateway.list_suppliers())


@router.get("/admin/agreements")
async def list_agreements(admin: CurrentAdmin, session: ReadSession) -> list[AgreementView]:
    rows = await agreements.list_agreements(session, admin.company_id)
    return [AgreementView.model_validate(row) for row in rows]


@router.post("/admin/agreements", status_code=201, responses={422: {"model": IdempotencyConflict}})
async def create_agreement(
    form: AgreementForm,
    admin: CurrentAdmin,
    idempotency: OptionalIdempotency,
    session: Transaction,
    runtime: AppRuntime,
) -> AgreementView:
    supplier = await agreements.resolve_supplier(runtime, form)
    agreement = await agreements.create_agreement(
        session, admin=admin, supplier=supplier, form=form, idempotency=idempotency, now=runtime.get_now()
    )
    return AgreementView.model_validate(agreement)


@router.put("/admin/agreements/{agreement_id}")
async def update_agreement(
    agreement_id: UUID, form: AgreementForm, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> AgreementView:
    supplier = await agreements.resolve_supplier(runtime, form)
    agreement = await agreements.update_agreement(
        session, admin=admin, agreement_id=agreement_id, supplier=supplier, form=form, now=runtime.get_now()
    )
    return AgreementView.model_validate(agreement)


@router.delete("/admin/agreements/{agreement_id}", status_code=204)
async def delete_agreement(
    agreement_id: UUID, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> None:
    await agreements.delete_agreement(session, admin=admin, agreement_id=agreement_id, now=runtime.get_now())

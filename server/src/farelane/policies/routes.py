from uuid import UUID

from fastapi import APIRouter

from farelane.audit.revision import REVISION_CHECK, require_revision
from farelane.auth.dependencies import CurrentAdmin, CurrentUser
from farelane.core.idempotency import Idempotency, IdempotencyConflict, OptionalIdempotency
from farelane.policies import agreements, queries, service
from farelane.policies.schemas import (
    AgreementForm,
    AgreementView,
    PolicyForm,
    PolicyRules,
    PolicyView,
    TravelPolicy,
)
from farelane.runtime import AppRuntime, ReadSession, Transaction
from farelane.supplier_calls import call_supplier
from farelane.suppliers.schemas import Supplier

router = APIRouter(tags=["policies"])


@router.get("/policy")
async def get_policy(user: CurrentUser, session: ReadSession) -> TravelPolicy:
    return await queries.get_user_policy(session, user)


@router.put("/admin/policy", dependencies=[REVISION_CHECK])
async def update_policy_rules(
    rules: PolicyRules,
    admin: CurrentAdmin,
    session: Transaction,
    runtime: AppRuntime,
    policy_id: UUID | None = None,
) -> PolicyRules:
    """Without `policy_id`, replaces the rules of the default policy."""
    await service.update_policy_rules(
        session, admin=admin, policy_id=policy_id, rules=rules, now=runtime.get_now()
    )
    return rules


@router.get("/admin/policies")
async def list_policies(admin: CurrentAdmin, session: ReadSession) -> list[PolicyView]:
    return await queries.list_policies(session, admin.company_id)


@router.post("/admin/policies", status_code=201, responses={422: {"model": IdempotencyConflict}})
async def create_policy(
    form: PolicyForm, admin: CurrentAdmin, idempotency: Idempotency, session: Transaction, runtime: AppRuntime
) -> PolicyView:
    policy_id = await service.create_policy(
        session, admin=admin, form=form, idempotency=idempotency, now=runtime.get_now()
    )
    return await queries.get_policy_view(session, company_id=admin.company_id, policy_id=policy_id)


@router.get("/admin/policies/{policy_id}")
async def get_named_policy(policy_id: UUID, admin: CurrentAdmin, session: ReadSession) -> PolicyView:
    return await queries.get_policy_view(session, company_id=admin.company_id, policy_id=policy_id)


@router.put("/admin/policies/{policy_id}", dependencies=[REVISION_CHECK])
async def update_policy(
    policy_id: UUID, form: PolicyForm, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> PolicyView:
    await service.update_policy(session, admin=admin, policy_id=policy_id, form=form, now=runtime.get_now())
    return await queries.get_policy_view(session, company_id=admin.company_id, policy_id=policy_id)


@router.delete("/admin/policies/{policy_id}", status_code=204)
async def delete_policy(
    policy_id: UUID, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> None:
    await service.delete_policy(session, admin=admin, policy_id=policy_id, now=runtime.get_now())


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
    agreement_id: UUID,
    form: AgreementForm,
    admin: CurrentAdmin,
    session: Transaction,
    runtime: AppRuntime,
    revision: int | None = None,
) -> AgreementView:
    supplier = await agreements.resolve_supplier(runtime, form)
    # Not a dependency, whose lock would be held during the supplier's call.
    await require_revision(admin, session, revision)
    agreement = await agreements.update_agreement(
        session, admin=admin, agreement_id=agreement_id, supplier=supplier, form=form, now=runtime.get_now()
    )
    return AgreementView.model_validate(agreement)


@router.delete("/admin/agreements/{agreement_id}", status_code=204)
async def delete_agreement(
    agreement_id: UUID, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> None:
    await agreements.delete_agreement(session, admin=admin, agreement_id=agreement_id, now=runtime.get_now())

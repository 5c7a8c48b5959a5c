from fastapi import APIRouter

from farelane.approvals import chains, delegations
from farelane.approvals.models import ApprovalKind
from farelane.approvals.schemas import (
    ApprovalPath,
    ChainForm,
    ChainPreviewForm,
    ChainView,
    DelegationForm,
    Delegations,
)
from farelane.approvals.steps import ApprovalStep
from farelane.auth.dependencies import CurrentAdmin, CurrentDecider, CurrentUser
from farelane.runtime import AppRuntime, ReadSession, Transaction

router = APIRouter(tags=["approvals"])


@router.get("/admin/approval-chains")
async def list_chains(admin: CurrentAdmin, session: ReadSession) -> list[ChainView]:
    return await chains.list_chains(session, admin.company_id)


@router.put("/admin/approval-chains/{kind}")
async def update_chain(
    kind: ApprovalKind, form: ChainForm, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> ChainView:
    return await chains.update_chain(session, admin=admin, kind=kind, steps=form.steps, now=runtime.get_now())


@router.post("/admin/approval-chains/preview")
async def preview_chain(
    form: ChainPreviewForm, admin: CurrentAdmin, session: ReadSession
) -> list[ApprovalStep]:
    return await chains.preview_chain(session, company_id=admin.company_id, form=form)


@router.get("/me/approval-paths")
async def list_approval_paths(user: CurrentUser, session: ReadSession) -> list[ApprovalPath]:
    return await chains.list_approval_paths(session, user)


@router.get("/me/delegation")
async def get_delegations(user: CurrentDecider, session: ReadSession) -> Delegations:
    return await delegations.get_delegations(session, user)


@router.put("/me/delegation")
async def set_delegation(
    form: DelegationForm, user: CurrentDecider, session: Transaction, runtime: AppRuntime
) -> Delegations:
    await delegations.set_delegation(session, user=user, form=form, now=runtime.get_now())
    return await delegations.get_delegations(session, user)


@router.delete("/me/delegation", status_code=204)
async def end_delegation(user: CurrentDecider, session: Transaction, runtime: AppRuntime) -> None:
    await delegations.end_delegation(session, user=user, now=runtime.get_now())

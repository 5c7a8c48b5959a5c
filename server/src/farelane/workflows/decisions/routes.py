from uuid import UUID

from fastapi import APIRouter

from farelane.auth.dependencies import CurrentUser
from farelane.core.pagination import Page, PageQuery
from farelane.runtime import AppRuntime, ReadSession, Transaction
from farelane.workflows.decisions import batches, forwarding, inbox, service
from farelane.workflows.decisions.schemas import (
    ApprovalDetail,
    BatchForm,
    BatchResult,
    DecisionConflict,
    DecisionForm,
    ForwardingForm,
    InboxFilter,
    InboxItem,
)

router = APIRouter(prefix="/approvals", tags=["approvals"])


@router.get("")
async def list_approvals(
    user: CurrentUser,
    page: PageQuery,
    session: ReadSession,
    runtime: AppRuntime,
    status: InboxFilter = InboxFilter.PENDING,
) -> Page[InboxItem]:
    return await inbox.list_approvals(
        session, viewer=user, inbox_filter=status, page=page, now=runtime.get_now()
    )


@router.get("/{approval_id}")
async def get_approval(
    approval_id: UUID, user: CurrentUser, session: ReadSession, runtime: AppRuntime
) -> ApprovalDetail:
    return await inbox.get_approval_detail(
        session, viewer=user, approval_id=approval_id, now=runtime.get_now()
    )


@router.post("/{approval_id}/decision", responses={409: {"model": DecisionConflict}})
async def decide_approval(
    approval_id: UUID, form: DecisionForm, user: CurrentUser, runtime: AppRuntime
) -> ApprovalDetail:
    return await service.decide_approval(runtime, approval_id, decider=user, form=form)


@router.post("/{approval_id}/forward", status_code=204)
async def forward_approval(
    approval_id: UUID, form: ForwardingForm, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> None:
    await forwarding.forward_approval(
        session, sender=user, approval_id=approval_id, form=form, now=runtime.get_now()
    )


@router.post("/batch")
async def approve_batch(form: BatchForm, user: CurrentUser, runtime: AppRuntime) -> BatchResult:
    return await batches.approve_batch(runtime, decider=user, approval_ids=form.approval_ids)

from uuid import UUID

from fastapi import APIRouter

from farelane.auth.dependencies import CurrentUser
from farelane.core.pagination import Page, PageQuery
from farelane.runtime import AppRuntime, ReadSession
from farelane.workflows.decisions import inbox, service
from farelane.workflows.decisions.schemas import (
    ApprovalDetail,
    ApprovalView,
    DecisionConflict,
    DecisionForm,
    InboxFilter,
)

router = APIRouter(prefix="/approvals", tags=["approvals"])


@router.get("")
async def list_approvals(
    user: CurrentUser, page: PageQuery, session: ReadSession, status: InboxFilter = InboxFilter.PENDING
) -> Page[ApprovalView]:
    return await inbox.list_approvals(session, viewer=user, inbox_filter=status, page=page)


@router.get("/{approval_id}")
async def get_approval(approval_id: UUID, user: CurrentUser, session: ReadSession) -> ApprovalDetail:
    return await inbox.get_approval_detail(session, viewer=user, approval_id=approval_id)


@router.post("/{approval_id}/decision", responses={409: {"model": DecisionConflict}})
async def decide_approval(
    approval_id: UUID, form: DecisionForm, user: CurrentUser, session: ReadSession, runtime: AppRuntime
) -> ApprovalDetail:
    await service.decide_approval(runtime, decider=user, approval_id=approval_id, form=form)
    return await inbox.get_approval_detail(session, viewer=user, approval_id=approval_id)

from uuid import UUID

from fastapi import APIRouter

from farelane.approvals import decisions
from farelane.approvals.inbox import get_approval_detail, select_inbox
from farelane.approvals.models import Approval
from farelane.approvals.schemas import (
    ApprovalDetail,
    ApprovalView,
    DecisionConflict,
    DecisionForm,
    InboxFilter,
)
from farelane.auth.dependencies import CurrentUser
from farelane.core.pagination import Page, PageQuery, fetch_newest_first
from farelane.runtime import AppRuntime, Transaction

router = APIRouter(prefix="/approvals", tags=["approvals"])


@router.get("")
async def list_approvals(
    user: CurrentUser, page: PageQuery, session: Transaction, status: InboxFilter = InboxFilter.PENDING
) -> Page[ApprovalView]:
    rows = await fetch_newest_first(session, Approval, select_inbox(user, status), page)
    return Page[ApprovalView].model_validate(rows)


@router.get("/{approval_id}")
async def get_approval(approval_id: UUID, user: CurrentUser, session: Transaction) -> ApprovalDetail:
    return await get_approval_detail(session, viewer=user, approval_id=approval_id)


@router.post("/{approval_id}/decision", responses={409: {"model": DecisionConflict}})
async def decide_approval(
    approval_id: UUID, form: DecisionForm, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> ApprovalDetail:
    await decisions.decide_approval(runtime, decider=user, approval_id=approval_id, form=form)
    return await get_approval_detail(session, viewer=user, approval_id=approval_id)

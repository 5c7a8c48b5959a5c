"""The state of an approval, as shown on the trip, order or claim that waits for it."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute, joinedload

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.approvals.routing import filter_assignees, list_eligible_deciders
from farelane.approvals.schemas import ApprovalProgress, ApprovalState
from farelane.companies.models import User


def select_approvals() -> Select[Approval]:
    """Select approvals with everything that `ApprovalState` reads."""
    return (
        select(Approval)
        .options(joinedload(Approval.requester), joinedload(Approval.decider))
        .execution_options(populate_existing=True)
    )


async def list_pending_deciders(session: AsyncSession, approval: Approval) -> list[User]:
    if approval.status is not ApprovalStatus.PENDING:
        return []
    return await list_eligible_deciders(session, approval.requester, approval.excluded_user_ids)


async def find_latest_progress(
    session: AsyncSession, column: InstrumentedAttribute[Any], row_id: UUID
) -> ApprovalProgress | None:
    """Return the latest of the approvals whose `column` is `row_id`."""
    approval = await session.scalar(
        select_approvals().where(column == row_id).order_by(Approval.id.desc()).limit(1)
    )
    if approval is None:
        return None
    assignees = filter_assignees(await list_pending_deciders(session, approval), approval.requester)
    return ApprovalProgress(**dict(ApprovalState.model_validate(approval)), assignees=assignees)

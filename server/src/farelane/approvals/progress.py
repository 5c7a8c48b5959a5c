"""The state of an approval, as shown on the trip or order that waits for it."""

from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute, joinedload

from farelane.approvals.models import Approval, ApprovalKind, ApprovalStatus
from farelane.approvals.routing import route_approval
from farelane.companies.schemas import Person
from farelane.core.schemas import ResponseSchema, build_schema


class ApprovalState(ResponseSchema):
    id: UUID
    kind: ApprovalKind
    status: ApprovalStatus
    requester: Person
    decider: Person | None
    comment: str
    expires_at: datetime | None
    closed_at: datetime | None
    created_at: datetime


class ApprovalProgress(ApprovalState):
    # Who is asked to decide. Empty for a pending approval when nobody can.
    assignees: list[Person]


@cache
def select_approvals() -> Select[Approval]:
    """Select approvals with everything that `ApprovalState` reads."""
    return (
        select(Approval)
        .options(joinedload(Approval.requester), joinedload(Approval.decider))
        .execution_options(populate_existing=True)
    )


@cache
def select_latest_approval(column: InstrumentedAttribute[Any]) -> Select[Approval]:
    return select_approvals().where(column == bindparam("row_id")).order_by(Approval.id.desc()).limit(1)


async def list_assignees(session: AsyncSession, approval: Approval) -> list[Person]:
    if approval.status is not ApprovalStatus.PENDING:
        return []
    assignees = await route_approval(session, approval.requester, approval.excluded_user_ids)
    return [Person.model_validate(assignee) for assignee in assignees]


async def find_latest_progress(
    session: AsyncSession, column: InstrumentedAttribute[Any], row_id: UUID
) -> ApprovalProgress | None:
    """Return the latest of the approvals whose `column` is `row_id`."""
    approval = await session.scalar(select_latest_approval(column), {"row_id": row_id})
    if approval is None:
        return None
    return build_schema(ApprovalProgress, approval, assignees=await list_assignees(session, approval))

"""The state of an approval, as shown on the trip or order that waits for it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from farelane.approvals.models import Approval, ApprovalKind, ApprovalStatus
from farelane.approvals.routing import route_approval
from farelane.companies.schemas import Person
from farelane.core.schemas import ResponseSchema, build_schema

LOAD_PEOPLE = (joinedload(Approval.requester), joinedload(Approval.decider))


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


async def list_assignees(session: AsyncSession, approval: Approval) -> list[Person]:
    if approval.status is not ApprovalStatus.PENDING:
        return []
    assignees = await route_approval(session, approval.requester, approval.excluded_user_ids)
    return [Person.model_validate(assignee) for assignee in assignees]


async def find_latest_progress(
    session: AsyncSession, condition: ColumnElement[bool]
) -> ApprovalProgress | None:
    statement = select(Approval).options(*LOAD_PEOPLE).where(condition).order_by(Approval.id.desc()).limit(1)
    approval = await session.scalar(statement.execution_options(populate_existing=True))
    if approval is None:
        return None
    return build_schema(ApprovalProgress, approval, assignees=await list_assignees(session, approval))

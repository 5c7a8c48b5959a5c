from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.directory import load_directory, lock_routing
from farelane.approvals.models import Approval, ApprovalStatus
from farelane.approvals.routing import Directory, RoutingRequest, reroute_steps
from farelane.approvals.service import LOCK_APPROVALS, ask_assignees
from farelane.companies.models import User
from farelane.core.topics import Topic, publish_topic


async def reroute_approval(
    session: AsyncSession, approval: Approval, directory: Directory, *, requester: User, now: datetime
) -> None:
    steps = reroute_steps(RoutingRequest.from_approval(approval, requester), directory)
    if steps == approval.steps:
        return
    previous_ids, approval.steps = approval.assignee_ids, steps
    if approval.assignee_ids == previous_ids:
        publish_topic(session, Topic.APPROVALS, [requester.id, *previous_ids])
    else:
        await ask_assignees(
            session, approval, directory, requester=requester, previous_ids=previous_ids, now=now
        )


async def reroute_approvals(
    session: AsyncSession, company_id: UUID, *, now: datetime, requester_id: UUID | None = None
) -> None:
    """Route the pending approvals again, and notify their new assignees.

    Call it after changing a role, status, approver, department, head or delegation, and take no user's lock
    afterwards. Pass `requester_id` if only that user's requests can be affected.
    """
    await lock_routing(session, company_id, is_exclusive=True)
    statement = (
        LOCK_APPROVALS.add_columns(User)
        .join(User, User.id == Approval.requester_id)
        .where(Approval.company_id == company_id, Approval.status == ApprovalStatus.PENDING)
    )
    if requester_id:
        statement = statement.where(
            (Approval.requester_id == requester_id) | Approval.other_employee_ids.contains([requester_id])
        )
    rows: Sequence[Row[Approval, User]] = (await session.execute(statement)).all()
    requests = [RoutingRequest.from_approval(approval, requester) for approval, requester in rows]
    if not requests:
        return
    directory = await load_directory(session, company_id, requests)
    for approval, requester in rows:
        await reroute_approval(session, approval, directory, requester=requester, now=now)

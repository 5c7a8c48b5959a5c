from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.approvals.routing import route_approval
from farelane.approvals.service import REQUEST_TITLE, describe_request
from farelane.companies.models import User
from farelane.core.events import Topic, publish_event
from farelane.notifications.service import notify_users


@asynccontextmanager
async def reroute_approvals(session: AsyncSession, employee: User, *, now: datetime) -> AsyncIterator[None]:
    """Wrap a change to the role, approver or active state of `employee`, and notify the new assignees."""
    statement = (
        select(Approval, User)
        .join(User, User.id == Approval.requester_id)
        .where(
            Approval.company_id == employee.company_id,
            Approval.status == ApprovalStatus.PENDING,
            or_(User.id == employee.id, User.approver_id == employee.id),
        )
    )
    rows = (await session.execute(statement)).all()
    previous_assignees = {
        approval: set(await route_approval(session, requester, approval.excluded_user_ids))
        for approval, requester in rows
    }
    yield
    for approval, requester in rows:
        assignees = set(await route_approval(session, requester, approval.excluded_user_ids))
        new_assignees = list(assignees - previous_assignees[approval])
        await notify_users(
            session, new_assignees, describe_request(approval, requester, REQUEST_TITLE), now=now
        )
        affected_users = {requester, *assignees, *previous_assignees[approval]}
        await publish_event(session, Topic.APPROVALS, [user.id for user in affected_users])

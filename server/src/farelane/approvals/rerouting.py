from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.approvals.routing import filter_assignees, filter_eligible_deciders, select_approving_users
from farelane.approvals.service import REQUEST_TITLE, describe_request
from farelane.companies.models import User
from farelane.core.events import Topic, publish_event
from farelane.notifications.service import notify_users


async def route_pending_approvals(session: AsyncSession, company_id: UUID) -> dict[Approval, set[User]]:
    """Return the assignees of each of the company's pending approvals, in two queries."""
    candidates = (await session.scalars(select_approving_users(company_id))).all()
    statement = (
        select(Approval)
        .options(joinedload(Approval.requester))
        .where(Approval.company_id == company_id, Approval.status == ApprovalStatus.PENDING)
    )
    assignees_by_approval = {}
    for approval in await session.scalars(statement):
        deciders = filter_eligible_deciders(candidates, approval.requester, approval.excluded_user_ids)
        assignees_by_approval[approval] = set(filter_assignees(deciders, approval.requester))
    return assignees_by_approval


@asynccontextmanager
async def reroute_approvals(session: AsyncSession, employee: User, *, now: datetime) -> AsyncIterator[None]:
    """Wrap a change to the role, approver or active state of `employee`, and notify the new assignees.

    Any of the company's approvals can move: a new admin is assigned all those that have no approver.
    """
    previous_routing = await route_pending_approvals(session, employee.company_id)
    yield
    audience = {employee}
    for approval, assignees in (await route_pending_approvals(session, employee.company_id)).items():
        previous_assignees = previous_routing.get(approval, assignees)
        if assignees != previous_assignees:
            audience |= {approval.requester, *assignees, *previous_assignees}
        if new_assignees := list(assignees - previous_assignees):
            content = describe_request(approval, approval.requester, REQUEST_TITLE)
            notify_users(session, new_assignees, content, now=now)
    publish_event(session, Topic.APPROVALS, [user.id for user in audience])

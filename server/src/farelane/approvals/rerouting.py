from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, contains_eager

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.approvals.routing import (
    build_decider_filter,
    filter_assignees,
)
from farelane.approvals.service import REQUEST_TITLE, describe_request
from farelane.companies.models import User
from farelane.core.topics import Topic, publish_topic
from farelane.notifications.service import notify_users


async def route_pending_approvals(
    session: AsyncSession, employee: User, *, is_company_wide: bool
) -> dict[Approval, set[User]]:
    """Return the assignees of the pending approvals of the company, or of `employee` and their reports."""
    requester = aliased(User)
    statement = (
        select(Approval, User)
        .join(requester, requester.id == Approval.requester_id)
        .outerjoin(User, build_decider_filter(requester, Approval.excluded_user_ids))
        .options(contains_eager(Approval.requester.of_type(requester)))
        .where(Approval.company_id == employee.company_id, Approval.status == ApprovalStatus.PENDING)
    )
    if not is_company_wide:
        statement = statement.where(or_(requester.id == employee.id, requester.approver_id == employee.id))
    deciders_by_approval: defaultdict[Approval, list[User]] = defaultdict(list)
    for approval, decider in await session.execute(statement):
        deciders_by_approval[approval] += [decider] if decider else []
    return {
        approval: set(filter_assignees(deciders, approval.requester))
        for approval, deciders in deciders_by_approval.items()
    }


@asynccontextmanager
async def reroute_approvals(
    session: AsyncSession, employee: User, *, is_company_wide: bool, now: datetime
) -> AsyncIterator[None]:
    """Wrap a change to the role, approver or active state of `employee`, and notify the new assignees.

    Pass `is_company_wide` if `employee` is or becomes an admin, who is assigned every approval that has no
    approver, or if several employees change.
    """
    previous_routing = await route_pending_approvals(session, employee, is_company_wide=is_company_wide)
    yield
    audience = {employee}
    routing = await route_pending_approvals(session, employee, is_company_wide=is_company_wide)
    for approval, assignees in routing.items():
        previous_assignees = previous_routing.get(approval, assignees)
        if assignees != previous_assignees:
            audience |= {approval.requester, *assignees, *previous_assignees}
        if new_assignees := list(assignees - previous_assignees):
            content = describe_request(approval, approval.requester, REQUEST_TITLE)
            notify_users(session, new_assignees, content, now=now)
    publish_topic(session, Topic.APPROVALS, [user.id for user in audience])

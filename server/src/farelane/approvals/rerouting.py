from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.approvals.routing import filter_assignees, filter_eligible_deciders, select_approving_users
from farelane.approvals.service import REQUEST_TITLE, describe_request
from farelane.companies.models import Role, User
from farelane.core.events import Topic, publish_event
from farelane.notifications.service import notify_users


async def route_pending_approvals(
    session: AsyncSession, employee: User, *, is_company_wide: bool
) -> dict[Approval, set[User]]:
    """Return the assignees of the pending approvals of the company, or of `employee` and their reports."""
    requester_ids = select(User.id).where(
        User.company_id == employee.company_id
        if is_company_wide
        else or_(User.id == employee.id, User.approver_id == employee.id)
    )
    statement = (
        select(Approval)
        .options(joinedload(Approval.requester))
        .where(Approval.requester_id.in_(requester_ids), Approval.status == ApprovalStatus.PENDING)
    )
    approvals = (await session.scalars(statement)).all()
    if not approvals:
        return {}
    is_candidate = or_(
        User.role == Role.ADMIN,
        User.id.in_(requester_ids.with_only_columns(User.approver_id).correlate(None)),
    )
    candidates = (
        await session.scalars(select_approving_users(employee.company_id).where(is_candidate))
    ).all()
    admins = [user for user in candidates if user.role is Role.ADMIN]
    approvers_by_id: dict[UUID | None, list[User]] = {
        user.id: [user] for user in candidates if user.role is not Role.ADMIN
    }
    assignees_by_approval = {}
    for approval in approvals:
        requester = approval.requester
        own_candidates = admins + approvers_by_id.get(requester.approver_id, [])
        deciders = filter_eligible_deciders(own_candidates, requester, approval.excluded_user_ids)
        assignees_by_approval[approval] = set(filter_assignees(deciders, requester))
    return assignees_by_approval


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
    publish_event(session, Topic.APPROVALS, [user.id for user in audience])

"""Opening, advancing and closing approvals. Callers hold the requester's lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.directory import get_chain, load_directory
from farelane.approvals.models import Approval, ApprovalAssignee, ApprovalStatus
from farelane.approvals.notices import OUTCOME_TITLES, REQUEST_TITLE, describe_outcome, describe_request
from farelane.approvals.routing import Directory, RoutingRequest, route_steps
from farelane.approvals.steps import Assignee, StepStatus, create_steps
from farelane.approvals.webhooks import enqueue_approval_event
from farelane.companies.models import User
from farelane.companies.permissions import Permission, build_audience_id
from farelane.core.topics import Topic, publish_topic
from farelane.notifications.models import Notification, TargetType
from farelane.notifications.service import mark_actions_read, notify_users

REMINDER_DELAY = timedelta(hours=4)
LOCK_APPROVALS = (
    select(Approval)
    .order_by(Approval.id)
    .with_for_update(of=Approval, key_share=True)
    .execution_options(populate_existing=True)
)
INSERT_ASSIGNEE = insert(ApprovalAssignee)
UPSERT_ASSIGNEE = INSERT_ASSIGNEE.on_conflict_do_update(
    index_elements=[ApprovalAssignee.user_id, ApprovalAssignee.approval_id],
    set_={name: INSERT_ASSIGNEE.excluded[name] for name in ("is_pending", "has_decided")},
)


async def store_assignees(session: AsyncSession, approval: Approval, *, previous_ids: set[UUID]) -> None:
    """Bring the inboxes up to date with `approval.steps`. Every admin's inbox lists the approval."""
    assignee_ids, decider_ids = approval.assignee_ids, approval.decider_ids
    user_ids = previous_ids | assignee_ids | decider_ids
    rows = [
        {
            "user_id": user_id,
            "approval_id": approval.id,
            "company_id": approval.company_id,
            "is_pending": user_id in assignee_ids,
            "has_decided": user_id in decider_ids,
        }
        for user_id in user_ids
    ]
    if rows:
        await (await session.connection()).execute(UPSERT_ASSIGNEE, rows)
    if previous_ids - assignee_ids:
        is_unassigned = Notification.user_id.not_in(assignee_ids)
        await mark_actions_read(session, TargetType.APPROVAL, [approval.id], is_unassigned)
    admins_id = build_audience_id(approval.company_id, Permission.MANAGE_COMPANY)
    publish_topic(session, Topic.APPROVALS, [approval.requester_id, *user_ids, admins_id])


async def ask_assignees(
    session: AsyncSession,
    approval: Approval,
    directory: Directory,
    *,
    requester: User,
    previous_ids: set[UUID],
    now: datetime,
) -> None:
    await store_assignees(session, approval, previous_ids=previous_ids)
    new_assignees = [directory.user_by_id[user_id] for user_id in approval.assignee_ids - previous_ids]
    notify_users(session, new_assignees, describe_request(approval, requester, REQUEST_TITLE), now=now)


async def route_remaining_steps(session: AsyncSession, approval: Approval, requester: User) -> Directory:
    request = RoutingRequest.from_approval(approval, requester)
    directory = await load_directory(session, approval.company_id, [request])
    approval.steps = route_steps(request, directory)
    return directory


async def start_step(
    session: AsyncSession,
    approval: Approval,
    directory: Directory,
    *,
    requester: User,
    previous_ids: set[UUID],
    now: datetime,
) -> None:
    reminder_due_at = now + REMINDER_DELAY
    approval.check_due_at = min(reminder_due_at, approval.expires_at or reminder_due_at)
    session.add(approval)
    await ask_assignees(session, approval, directory, requester=requester, previous_ids=previous_ids, now=now)
    await enqueue_approval_event(session, approval, requester=requester, now=now)


async def open_approval(session: AsyncSession, approval: Approval, *, requester: User, now: datetime) -> None:
    approval.requester_name, approval.decider_name = requester.name, None
    approval.steps = create_steps(
        await get_chain(session, approval.company_id, approval.kind, for_update=True)
    )
    directory = await route_remaining_steps(session, approval, requester)
    await start_step(session, approval, directory, requester=requester, previous_ids=set(), now=now)


async def lock_approval(session: AsyncSession, approval_id: UUID) -> Approval:
    """A rerouting changes it without the requester's lock. To route it, call `lock_routing` first."""
    return (await session.scalars(LOCK_APPROVALS.where(Approval.id == approval_id))).one()


async def decide_step(
    session: AsyncSession,
    approval: Approval,
    *,
    is_approved: bool,
    requester: User,
    decider: User,
    comment: str,
    now: datetime,
) -> None:
    """Decide the pending step. A rejection, or the last step's approval, closes `approval`."""
    previous_ids = approval.assignee_ids
    assignees = [assignee for assignee in approval.assignees if assignee.id == decider.id]
    approval.update_pending_step(
        status=StepStatus.APPROVED if is_approved else StepStatus.REJECTED,
        decider=assignees[0] if assignees else Assignee(id=decider.id, name=decider.name),
        comment=comment,
        decided_at=now,
    )
    if is_approved and not all(step.decider for step in approval.steps):
        directory = await route_remaining_steps(session, approval, requester)
        if approval.step_index is not None:
            await start_step(
                session, approval, directory, requester=requester, previous_ids=previous_ids, now=now
            )
            return
    approval.decider_id, approval.decider_name, approval.comment = decider.id, decider.name, comment
    status = ApprovalStatus.APPROVED if is_approved else ApprovalStatus.REJECTED
    await close_approval(session, approval, status, requester=requester, decider=decider, now=now)


async def close_approval(
    session: AsyncSession,
    approval: Approval,
    status: ApprovalStatus,
    *,
    requester: User,
    now: datetime,
    decider: User | None = None,
) -> None:
    """The caller has locked `approval`, with `lock_approval` or `list_pending_approvals`."""
    asked_steps = [step for step in approval.steps if step.decider or step.status is StepStatus.PENDING]
    previous_ids = {assignee.id for step in asked_steps for assignee in step.assignees}
    approval.update_pending_step(status=StepStatus.WAITING)
    approval.status = status
    approval.closed_at = now
    approval.check_due_at = None
    await store_assignees(session, approval, previous_ids=previous_ids)
    await enqueue_approval_event(session, approval, requester=requester, now=now)
    if status in OUTCOME_TITLES:
        notify_users(session, [requester], describe_outcome(approval, decider), now=now)


async def list_pending_approvals(session: AsyncSession, condition: ColumnElement[bool]) -> list[Approval]:
    """Locks the rows."""
    return list(
        await session.scalars(LOCK_APPROVALS.where(condition, Approval.status == ApprovalStatus.PENDING))
    )


async def withdraw_approvals(
    session: AsyncSession, condition: ColumnElement[bool], *, requester: User, now: datetime
) -> None:
    for approval in await list_pending_approvals(session, condition):
        await close_approval(session, approval, ApprovalStatus.WITHDRAWN, requester=requester, now=now)

"""Reads of approvals, and the filters by which inboxes and subjects join them."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, all_, and_, exists, false, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from farelane.approvals.models import Approval, ApprovalAssignee, ApprovalStatus
from farelane.approvals.schemas import ApprovalProgress, EarlierRejection
from farelane.companies.models import Role, User
from farelane.companies.permissions import Permission, has_permission
from farelane.core.database import match_constants

# How many approvals of one subject are searched for an earlier rejection.
MAX_HISTORY_LENGTH = 10


def select_assigned_ids(user: User, *conditions: ColumnElement[bool]) -> Select[UUID]:
    return select(ApprovalAssignee.approval_id).where(ApprovalAssignee.user_id == user.id, *conditions)


def build_decidable_filter(viewer: User) -> ColumnElement[bool]:
    """The SQL form of `routing.can_decide`."""
    if viewer.role is not Role.ADMIN:
        return Approval.id.in_(select_assigned_ids(viewer, ApprovalAssignee.is_pending.expression))
    # One lookup for each approval. PostgreSQL would turn NOT EXISTS into a scan of all their decisions.
    has_decided = select(and_(ApprovalAssignee.has_decided, ~ApprovalAssignee.is_pending)).where(
        ApprovalAssignee.user_id == viewer.id, ApprovalAssignee.approval_id == Approval.id
    )
    return and_(
        Approval.company_id == viewer.company_id,
        match_constants(Approval.status, [ApprovalStatus.PENDING]),
        literal(viewer.id) != all_(Approval.excluded_user_ids),
        has_decided.scalar_subquery().is_not(True),
    )


def build_assigned_filter(viewer: User, is_subject: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match a trip, order or claim whose approval has reached `viewer`. `is_subject` joins the two."""
    if not has_permission(viewer, Permission.DECIDE_REQUESTS):
        return false()
    is_assignee = and_(ApprovalAssignee.approval_id == Approval.id, ApprovalAssignee.user_id == viewer.id)
    return exists().where(is_subject, is_assignee).correlate_except(Approval, ApprovalAssignee)


async def find_latest_progress(
    session: AsyncSession, column: InstrumentedAttribute[Any], row_id: UUID
) -> ApprovalProgress | None:
    """Return the latest of the approvals whose `column` is `row_id`."""
    statement = select(Approval).where(column == row_id).order_by(Approval.id.desc())
    approvals = (await session.scalars(statement.limit(MAX_HISTORY_LENGTH))).all()
    if not approvals:
        return None
    progress = ApprovalProgress.model_validate(approvals[0])
    decided = next((approval for approval in approvals if approval.decider_id), None)
    is_resubmitted = decided is not approvals[0] and approvals[0].order_id is None
    if decided and decided.status is ApprovalStatus.REJECTED and is_resubmitted:
        progress.earlier_rejection = EarlierRejection.model_validate(decided)
    return progress

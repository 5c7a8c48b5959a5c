"""Who is asked to decide, and who may."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.companies.access import build_visibility_filter
from farelane.companies.models import APPROVING_ROLES, Role, User


async def list_eligible_deciders(
    session: AsyncSession, requester: User, excluded_user_ids: Collection[UUID] = ()
) -> list[User]:
    """Return everyone who may decide: the requester's approver and the admins."""
    statement = select(User).where(
        User.company_id == requester.company_id,
        User.is_active,
        User.role.in_(APPROVING_ROLES),
        or_(User.role == Role.ADMIN, User.id == requester.approver_id),
        User.id.not_in([requester.id, *excluded_user_ids]),
    )
    return list(await session.scalars(statement.order_by(User.name)))


async def route_approval(
    session: AsyncSession, requester: User, excluded_user_ids: Collection[UUID] = ()
) -> list[User]:
    """Return who is asked to decide: the requester's approver if eligible, otherwise the eligible admins."""
    deciders = await list_eligible_deciders(session, requester, excluded_user_ids)
    return [decider for decider in deciders if decider.id == requester.approver_id] or deciders


def build_decidable_filter(viewer: User) -> ColumnElement[bool]:
    """Match the pending approvals for which `viewer` is an eligible decider."""
    if viewer.role not in APPROVING_ROLES:
        return false()
    return and_(
        Approval.status == ApprovalStatus.PENDING,
        build_visibility_filter(viewer, company_id=Approval.company_id, user_id=Approval.requester_id),
        ~Approval.excluded_user_ids.contains([viewer.id]),
    )

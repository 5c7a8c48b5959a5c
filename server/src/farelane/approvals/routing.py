"""Who is asked to decide, and who may."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, false, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.companies.access import build_visibility_filter
from farelane.companies.models import APPROVING_ROLES, Role, User


def select_approving_users(company_id: UUID) -> Select[User]:
    return select(User).where(User.company_id == company_id, User.is_active, User.role.in_(APPROVING_ROLES))


def filter_eligible_deciders(
    candidates: Iterable[User], requester: User, excluded_user_ids: Collection[UUID]
) -> list[User]:
    """Return those of the active approvers and admins in `candidates` who may decide."""
    return [
        candidate
        for candidate in candidates
        if (candidate.role is Role.ADMIN or candidate.id == requester.approver_id)
        and candidate.id not in (requester.id, *excluded_user_ids)
    ]


def filter_assignees(deciders: list[User], requester: User) -> list[User]:
    """Return the requester's approver if among the eligible `deciders`, otherwise the admins."""
    return [decider for decider in deciders if decider.id == requester.approver_id] or deciders


async def list_eligible_deciders(
    session: AsyncSession, requester: User, excluded_user_ids: Collection[UUID] = ()
) -> list[User]:
    """Return everyone who may decide: the requester's approver and the admins."""
    statement = select_approving_users(requester.company_id).where(
        or_(User.role == Role.ADMIN, User.id == requester.approver_id)
    )
    candidates = await session.scalars(statement.order_by(User.name))
    return filter_eligible_deciders(candidates, requester, excluded_user_ids)


async def route_approval(
    session: AsyncSession, requester: User, excluded_user_ids: Collection[UUID] = ()
) -> list[User]:
    """Return who is asked to decide."""
    return filter_assignees(await list_eligible_deciders(session, requester, excluded_user_ids), requester)


def build_decidable_filter(viewer: User) -> ColumnElement[bool]:
    """Match the pending approvals for which `viewer` is an eligible decider."""
    if viewer.role not in APPROVING_ROLES:
        return false()
    return and_(
        Approval.status == ApprovalStatus.PENDING,
        build_visibility_filter(viewer, company_id=Approval.company_id, user_id=Approval.requester_id),
        ~Approval.excluded_user_ids.contains([viewer.id]),
    )

"""Who is asked to decide, and who may."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, Select, all_, and_, bindparam, false, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.companies.access import Viewer, build_visibility_filter
from farelane.companies.models import APPROVING_ROLES, Role, User
from farelane.core.database import match_constants


def select_approving_users(company_id: UUID | ColumnElement[UUID]) -> Select[User]:
    return select(User).where(
        User.company_id == company_id, User.is_active, match_constants(User.role, APPROVING_ROLES)
    )


SELECT_CANDIDATE_DECIDERS = (
    select_approving_users(bindparam("company_id"))
    .where(or_(match_constants(User.role, [Role.ADMIN]), User.id == bindparam("approver_id")))
    .order_by(User.name)
)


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
    parameters = {"company_id": requester.company_id, "approver_id": requester.approver_id}
    candidates = await session.scalars(SELECT_CANDIDATE_DECIDERS, parameters)
    return filter_eligible_deciders(candidates, requester, excluded_user_ids)


async def route_approval(
    session: AsyncSession, requester: User, excluded_user_ids: Collection[UUID] = ()
) -> list[User]:
    """Return who is asked to decide."""
    return filter_assignees(await list_eligible_deciders(session, requester, excluded_user_ids), requester)


def can_decide(viewer: User, approval: Approval, *, requester: User) -> bool:
    return (
        approval.status is ApprovalStatus.PENDING
        and viewer.role in APPROVING_ROLES
        and bool(filter_eligible_deciders([viewer], requester, approval.excluded_user_ids))
    )


def build_decidable_filter(viewer: Viewer) -> ColumnElement[bool]:
    """Match the approvals for which `can_decide` holds."""
    if viewer.role not in APPROVING_ROLES:
        return false()
    return and_(
        match_constants(Approval.status, [ApprovalStatus.PENDING]),
        build_visibility_filter(viewer, company_id=Approval.company_id, user_id=Approval.requester_id),
        all_(Approval.excluded_user_ids) != viewer.id,
    )

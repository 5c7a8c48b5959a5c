"""Who is asked to decide, and who may."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    all_,
    and_,
    exists,
    literal,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.companies.models import Role, User
from farelane.companies.permissions import APPROVING_ROLES
from farelane.core.database import match_constants

REQUESTER = aliased(User)


def build_decider_filter(
    requester: User | type[User], excluded_user_ids: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """Match the users who may decide: the admins and the approver of `requester`, a row or an alias."""
    return and_(
        User.company_id == requester.company_id,
        User.is_active,
        match_constants(User.role, APPROVING_ROLES),
        or_(match_constants(User.role, [Role.ADMIN]), User.id == requester.approver_id),
        User.id != requester.id,
        User.id != all_(excluded_user_ids),
    )


def filter_assignees(deciders: list[User], requester: User) -> list[User]:
    """Return the requester's approver if among the eligible `deciders`, otherwise the admins."""
    return [decider for decider in deciders if decider.id == requester.approver_id] or deciders


async def list_eligible_deciders(
    session: AsyncSession, requester: User, excluded_user_ids: Collection[UUID] = ()
) -> list[User]:
    is_decider = build_decider_filter(requester, literal(list(excluded_user_ids), ARRAY(Uuid)))
    return list(await session.scalars(select(User).where(is_decider).order_by(User.name)))


async def route_approval(
    session: AsyncSession, requester: User, excluded_user_ids: Collection[UUID] = ()
) -> list[User]:
    """Return who is asked to decide."""
    return filter_assignees(await list_eligible_deciders(session, requester, excluded_user_ids), requester)


def build_decidable_filter(viewer: User) -> ColumnElement[bool]:
    """Match the pending approvals that `viewer` may decide."""
    is_decider = exists().where(
        User.id == viewer.id,
        REQUESTER.id == Approval.requester_id,
        build_decider_filter(REQUESTER, Approval.excluded_user_ids),
    )
    return and_(
        Approval.company_id == viewer.company_id,
        match_constants(Approval.status, [ApprovalStatus.PENDING]),
        is_decider.correlate(Approval),
    )

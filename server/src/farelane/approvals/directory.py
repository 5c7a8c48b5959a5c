"""Loads what routing reads: the chain, and the people whom it names."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, and_, any_, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import ApprovalChain, ApprovalKind, Delegation
from farelane.approvals.routing import Directory, RoutingRequest, list_step_owners, route_steps
from farelane.approvals.steps import (
    DEFAULT_CHAIN,
    ApprovalStep,
    ChainStep,
    StepType,
    create_steps,
)
from farelane.companies.departments import list_department_heads
from farelane.companies.models import Role, User
from farelane.companies.permissions import Permission, has_permission
from farelane.core.database import match_constants, match_ids

SELECT_APPROVERS = (
    select(User, Delegation.delegate_id)
    .outerjoin(Delegation, and_(Delegation.user_id == User.id, Delegation.is_active))
    .order_by(User.name, User.id)
    .execution_options(populate_existing=True)
)


def build_routing_lock(company_id: UUID, *, is_exclusive: bool) -> ColumnElement[None]:
    """Rerouting takes it exclusively, so it cannot miss an approval that is being routed concurrently."""
    function = func.pg_advisory_xact_lock if is_exclusive else func.pg_advisory_xact_lock_shared
    return function(func.hashtextextended(f"routing {company_id}", 0))


async def lock_routing(session: AsyncSession, company_id: UUID, *, is_exclusive: bool) -> None:
    """Take it after the users' locks, and before an approval's row."""
    await session.execute(select(build_routing_lock(company_id, is_exclusive=is_exclusive)))


async def get_chain(
    session: AsyncSession, company_id: UUID, kind: ApprovalKind, *, for_update: bool = False
) -> list[ChainStep]:
    """`for_update` also takes the shared routing lock."""
    steps = select(ApprovalChain.steps).where(
        ApprovalChain.company_id == company_id, ApprovalChain.kind == kind
    )
    locks = [build_routing_lock(company_id, is_exclusive=False)] if for_update else []
    return await session.scalar(select(steps.scalar_subquery(), *locks)) or DEFAULT_CHAIN


async def add_approvers(
    session: AsyncSession, directory: Directory, condition: ColumnElement[bool]
) -> list[UUID]:
    """Add the users who meet `condition` and can approve, with their delegates. Return the users' ids."""
    user_ids = []
    for user, delegate_id in await session.execute(SELECT_APPROVERS.where(condition)):
        if not can_approve(user):
            continue
        directory.user_by_id[user.id] = user
        user_ids.append(user.id)
        delegate = await session.get(User, delegate_id, populate_existing=True) if delegate_id else None
        if delegate and can_approve(delegate):
            directory.user_by_id[delegate.id] = delegate
            directory.delegate_id_by_user_id[user.id] = delegate.id
    return user_ids


async def add_role(session: AsyncSession, directory: Directory, company_id: UUID, role: Role) -> None:
    has_role = and_(User.company_id == company_id, match_constants(User.role, [role]))
    directory.user_ids_by_role[role] = await add_approvers(session, directory, has_role)


async def load_directory(
    session: AsyncSession, company_id: UUID, requests: Sequence[RoutingRequest]
) -> Directory:
    """Loads only what the steps reach: the admins, for example, only if a step has no owner."""
    directory = Directory({}, {Role.ADMIN: [], Role.FINANCE: []}, {}, {})
    if other_ids := {id_ for request in requests for id_ in request.other_employee_ids}:
        others = select(User).where(match_ids(User.id, other_ids)).execution_options(populate_existing=True)
        directory.employee_by_id.update({user.id: user for user in await session.scalars(others)})
    employees = [*(request.requester for request in requests), *directory.employee_by_id.values()]
    steps = [step for request in requests for step in request.steps]
    step_types = {step.type for step in steps}
    if StepType.DEPARTMENT_HEAD in step_types:
        for department_id in filter(None, {employee.department_id for employee in employees}):
            heads = await list_department_heads(session, department_id)
            directory.head_ids_by_department_id[department_id] = [head.id for head in heads]
    named_ids = {
        *(employee.approver_id for employee in employees),
        *(step.person_id for step in steps),
        *(step.forwarding.recipient_id for step in steps if step.forwarding),
        *(head_id for head_ids in directory.head_ids_by_department_id.values() for head_id in head_ids),
    } - {None}
    if named_ids:
        await add_approvers(session, directory, User.id == any_(literal(list(named_ids), ARRAY(Uuid))))
    if StepType.FINANCE in step_types:
        await add_role(session, directory, company_id, Role.FINANCE)
    if not all(list_step_owners(step, request, directory) for request in requests for step in request.steps):
        await add_role(session, directory, company_id, Role.ADMIN)
    return directory


def can_approve(user: User) -> bool:
    return user.is_active and has_permission(user, Permission.DECIDE_REQUESTS)


async def preview_steps(
    session: AsyncSession,
    requester: User,
    chain: list[ChainStep],
    *,
    amount_fen: int,
    excluded_user_ids: Collection[UUID] = (),
) -> list[ApprovalStep]:
    request = RoutingRequest(requester, excluded_user_ids, amount_fen, create_steps(chain))
    return route_steps(request, await load_directory(session, requester.company_id, [request]))


async def route_approval(
    session: AsyncSession,
    requester: User,
    excluded_user_ids: Collection[UUID],
    *,
    kind: ApprovalKind,
    amount_fen: int,
) -> list[ApprovalStep]:
    """Return the steps that an approval would have if it were opened now."""
    chain = await get_chain(session, requester.company_id, kind)
    return await preview_steps(
        session, requester, chain, amount_fen=amount_fen, excluded_user_ids=excluded_user_ids
    )

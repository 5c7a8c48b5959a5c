from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from farelane.companies.models import IS_CURRENT_EMPLOYEE, Grade, User
from farelane.core.errors import require_found
from farelane.policies.models import Policy
from farelane.policies.schemas import PolicyView, TravelPolicy

DEFAULT_POLICY = aliased(Policy)


def build_policy_id(
    company_id: UUID, grade_id: SQLColumnExpression[UUID | None] | UUID | None
) -> ColumnElement[UUID]:
    """Resolve a traveller's policy: that of their grade, or else the company's default."""
    grade_policy_id = select(Grade.policy_id).where(Grade.id == grade_id).correlate_except(Grade)
    default_id = select(DEFAULT_POLICY.id).where(
        DEFAULT_POLICY.company_id == company_id, DEFAULT_POLICY.is_default
    )
    return func.coalesce(grade_policy_id.scalar_subquery(), default_id.scalar_subquery())


async def get_user_policy(session: AsyncSession, user: User) -> TravelPolicy:
    policy_id = build_policy_id(user.company_id, user.grade_id) if user.grade_id else None
    return (await get_policy(session, company_id=user.company_id, policy_id=policy_id)).to_travel_policy()


async def get_policy(
    session: AsyncSession, *, company_id: UUID, policy_id: ColumnElement[UUID] | UUID | None
) -> Policy:
    """Without `policy_id`, return the default policy."""
    condition = Policy.is_default if policy_id is None else Policy.id == policy_id
    return require_found(
        await session.scalar(select(Policy).where(Policy.company_id == company_id, condition))
    )


async def list_policies(session: AsyncSession, company_id: UUID) -> list[PolicyView]:
    """The default comes first."""
    grade_ids = select(func.array_agg(Grade.id)).where(
        Grade.company_id == company_id, Grade.policy_id == Policy.id
    )
    employee_count = select(func.count(User.id)).where(
        User.company_id == company_id,
        IS_CURRENT_EMPLOYEE,
        build_policy_id(company_id, User.grade_id) == Policy.id,
    )
    rows = await session.execute(
        select(Policy, grade_ids.scalar_subquery(), employee_count.scalar_subquery())
        .where(Policy.company_id == company_id)
        .order_by(Policy.is_default.desc(), Policy.name)
    )
    return [
        PolicyView(
            id=policy.id,
            name=policy.name,
            is_default=policy.is_default,
            grade_ids=sorted(ids or []),
            employee_count=count,
            rules=policy.rules,
        )
        for policy, ids, count in rows
    ]


async def get_policy_view(session: AsyncSession, *, company_id: UUID, policy_id: UUID) -> PolicyView:
    views = await list_policies(session, company_id)
    return require_found(next((view for view in views if view.id == policy_id), None))

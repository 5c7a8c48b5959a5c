from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.audit.service import record_audit_entry
from farelane.companies.access import lock_company
from farelane.companies.models import Grade, User
from farelane.core.database import generate_id
from farelane.core.errors import ApiError, InvalidFieldError
from farelane.core.idempotency import IdempotentRequest, reserve_idempotency_key
from farelane.core.language import LocalizedText
from farelane.core.topics import Topic, publish_topic
from farelane.policies.auditing import capture_rules, find_subject
from farelane.policies.models import Policy
from farelane.policies.queries import get_policy
from farelane.policies.schemas import HotelCaps, PolicyForm, PolicyRules
from farelane.suppliers.details import Cabin, SeatClass

DUPLICATE_NAME = LocalizedText(en="Another policy has this name.", zh="已有同名的差旅标准。")
UNKNOWN_GRADE = LocalizedText(en="Choose grades from the list.", zh="请从列表中选择职级。")
DEFAULT_RULES = PolicyRules(
    flight_max_cabin=Cabin.ECONOMY,
    flight_max_domestic_price_fen=2000_00,
    flight_max_international_price_fen=8000_00,
    hotel_max_per_night_fen=HotelCaps(tier_1=500_00, tier_2=400_00, tier_3=300_00, outside_mainland=1200_00),
    train_max_seat=SeatClass.SECOND_CLASS,
    car_max_per_ride_fen=150_00,
    meal_max_per_person_fen=100_00,
    meal_max_diner_count=6,
    require_request=False,
)


class DefaultPolicyError(ApiError):
    code = "default_policy"
    message = LocalizedText(en="The default policy can't be deleted.", zh="默认差旅标准不能删除。")


def create_default_policy(company_id: UUID) -> Policy:
    return Policy(company_id=company_id, name="", is_default=True, rules=DEFAULT_RULES)


async def lock_policy(session: AsyncSession, *, admin: User, policy_id: UUID | None) -> Policy:
    await lock_company(session, admin.company_id)
    publish_topic(session, Topic.POLICY, [admin.company_id])
    return await get_policy(session, company_id=admin.company_id, policy_id=policy_id)


async def assign_grades(
    session: AsyncSession, policy: Policy, grade_ids: list[UUID]
) -> tuple[Snapshot, Snapshot]:
    """Return the policy's grades before and after."""
    is_affected = or_(Grade.id.in_(grade_ids), Grade.policy_id == policy.id)
    statement = select(Grade).where(Grade.company_id == policy.company_id, is_affected).order_by(Grade.name)
    grades = (await session.scalars(statement)).all()
    if set(grade_ids) - {grade.id for grade in grades}:
        raise InvalidFieldError("grade_ids", UNKNOWN_GRADE)
    previous_names = [grade.name for grade in grades if grade.policy_id == policy.id]
    if not policy.is_default:
        for grade in grades:
            grade.policy_id = policy.id if grade.id in grade_ids else None
    names = [grade.name for grade in grades if grade.policy_id == policy.id]
    return {AuditField.GRADES: previous_names}, {AuditField.GRADES: names}


async def save_policy(
    session: AsyncSession,
    policy: Policy,
    form: PolicyForm,
    *,
    action: AuditAction,
    admin: User,
    now: datetime,
) -> None:
    is_duplicate = exists().where(
        Policy.company_id == policy.company_id, Policy.name == form.name, Policy.id != policy.id
    )
    if await session.scalar(select(is_duplicate)):
        raise InvalidFieldError("name", DUPLICATE_NAME)
    previous_grades, grades = await assign_grades(session, policy, form.grade_ids)
    before = {AuditField.NAME: policy.name, **previous_grades}
    policy.name = form.name
    session.add(policy)
    after = {AuditField.NAME: policy.name, **grades}
    record_audit_entry(
        session, action, actor=admin, subject=find_subject(policy), before=before, after=after, now=now
    )


async def create_policy(
    session: AsyncSession, *, admin: User, form: PolicyForm, idempotency: IdempotentRequest, now: datetime
) -> UUID:
    """The new policy starts with the rules of the default."""
    policy_id, company_id = generate_id(), admin.company_id
    previous_id = await reserve_idempotency_key(
        session, idempotency, user_id=admin.id, company_id=company_id, resource_id=policy_id, now=now
    )
    if previous_id:
        return previous_id
    default = await lock_policy(session, admin=admin, policy_id=None)
    policy = Policy(id=policy_id, company_id=company_id, name="", is_default=False, rules=default.rules)
    await save_policy(session, policy, form, action=AuditAction.POLICY_CREATED, admin=admin, now=now)
    return policy_id


async def update_policy(
    session: AsyncSession, *, admin: User, policy_id: UUID, form: PolicyForm, now: datetime
) -> None:
    policy = await lock_policy(session, admin=admin, policy_id=policy_id)
    await save_policy(session, policy, form, action=AuditAction.POLICY_UPDATED, admin=admin, now=now)


async def update_policy_rules(
    session: AsyncSession, *, admin: User, policy_id: UUID | None, rules: PolicyRules, now: datetime
) -> None:
    policy = await lock_policy(session, admin=admin, policy_id=policy_id)
    before, after = capture_rules(policy.rules), capture_rules(rules)
    policy.rules = rules
    record_audit_entry(
        session,
        AuditAction.POLICY_UPDATED,
        actor=admin,
        subject=find_subject(policy),
        before=before,
        after=after,
        now=now,
    )


async def delete_policy(session: AsyncSession, *, admin: User, policy_id: UUID, now: datetime) -> None:
    """Its grades return to the default policy."""
    policy = await lock_policy(session, admin=admin, policy_id=policy_id)
    if policy.is_default:
        raise DefaultPolicyError
    previous_grades, _ = await assign_grades(session, policy, [])
    await session.delete(policy)
    before = {**previous_grades, **capture_rules(policy.rules)}
    record_audit_entry(
        session, AuditAction.POLICY_DELETED, actor=admin, subject=find_subject(policy), before=before, now=now
    )

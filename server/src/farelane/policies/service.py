from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.audit.service import record_audit_entry
from farelane.companies.models import User
from farelane.core.topics import Topic, publish_topic
from farelane.policies.models import Policy
from farelane.policies.schemas import HotelCaps, PolicyRules
from farelane.suppliers.details import Cabin, SeatClass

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


def create_default_policy(company_id: UUID) -> Policy:
    return Policy(company_id=company_id, rules=DEFAULT_RULES)


async def get_policy_rules(session: AsyncSession, company_id: UUID) -> PolicyRules:
    return (await session.get_one(Policy, company_id)).rules


def capture_policy(rules: PolicyRules) -> Snapshot:
    values = rules.model_dump(mode="json")
    hotel_caps = {f"hotel_max_{tier}_fen": cap for tier, cap in values.pop("hotel_max_per_night_fen").items()}
    return {AuditField(name): value for name, value in (values | hotel_caps).items()}


async def update_policy_rules(
    session: AsyncSession, *, admin: User, rules: PolicyRules, now: datetime
) -> None:
    policy = await session.get_one(Policy, admin.company_id, with_for_update=True)
    before, after = capture_policy(policy.rules), capture_policy(rules)
    policy.rules = rules
    record_audit_entry(session, AuditAction.POLICY_UPDATED, actor=admin, before=before, after=after, now=now)
    publish_topic(session, Topic.POLICY, [admin.company_id])

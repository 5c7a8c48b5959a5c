import asyncio
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Text, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.policies.queries import build_policy_id, get_policy
from farelane.policies.schemas import PolicyRules, TravelPolicy
from farelane.travel.orders.models import Order
from farelane.travel.orders.statuses import BOOKED_STATUSES
from farelane.workflows.simulations.schemas import PolicyComparison, PolicySimulation, TravellerComparison
from farelane.workflows.simulations.totals import build_comparison, compare_policies

PERIOD = timedelta(days=90)
MAX_TRAVELLER_COUNT = 5


def get_impact_key(comparison: PolicyComparison) -> tuple[int, ...]:
    change = comparison.change
    return (
        abs(change.out_of_policy_count),
        abs(change.excess_fen),
        abs(change.missing_request_count),
        abs(change.points),
    )


async def simulate_policy(
    session: AsyncSession, *, company_id: UUID, policy_id: UUID | None, rules: PolicyRules, now: datetime
) -> PolicySimulation:
    """Compare `rules` with the saved policy on the last `PERIOD`'s valid bookings of those it applies to."""
    policy = await get_policy(session, company_id=company_id, policy_id=policy_id)
    traveller_ids = select(User.id).where(
        User.company_id == company_id, build_policy_id(company_id, User.grade_id) == policy.id
    )
    statement = select(
        Order.user_id, Order.price_fen, Order.trip_id.is_not(None), cast(Order.policy_input, Text)
    ).where(
        Order.company_id == company_id,
        Order.user_id.in_(traveller_ids),
        Order.confirmed_at >= now - PERIOD,
        Order.status.in_(BOOKED_STATUSES),
    )
    rows = (await session.execute(statement)).all()
    proposed = TravelPolicy(name=policy.name, **dict(rules))
    # In a thread, so that the event loop keeps serving other requests.
    accumulators = await asyncio.to_thread(
        compare_policies, rows, current=policy.to_travel_policy(), proposed=proposed
    )

    affected = {
        user_id: build_comparison([accumulator])
        for user_id, accumulator in sorted(accumulators.items())
        if accumulator.proposed != accumulator.current
    }
    ranked_ids = sorted(affected, key=lambda user_id: get_impact_key(affected[user_id]), reverse=True)
    listed_ids = ranked_ids[:MAX_TRAVELLER_COUNT]
    users = {user.id: user for user in await session.scalars(select(User).where(User.id.in_(listed_ids)))}
    return PolicySimulation(
        **dict(build_comparison(list(accumulators.values()))),
        day_count=PERIOD.days,
        affected_traveller_count=len(affected),
        most_affected=[
            TravellerComparison(**dict(affected[user_id]), traveller=users[user_id]) for user_id in listed_ids
        ],
    )

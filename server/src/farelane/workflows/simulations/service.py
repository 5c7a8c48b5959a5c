import asyncio
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Text, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.policies.schemas import PolicyRules
from farelane.policies.service import get_policy_rules
from farelane.travel.orders.models import Order
from farelane.travel.orders.statuses import BOOKED_STATUSES
from farelane.workflows.simulations.schemas import PolicyComparison, PolicySimulation, TravellerComparison
from farelane.workflows.simulations.totals import build_comparison, compare_policies

PERIOD = timedelta(days=90)
MAX_TRAVELLER_COUNT = 5


def get_impact_key(comparison: PolicyComparison) -> tuple[int, int, int]:
    change = comparison.change
    return abs(change.out_of_policy_count), abs(change.excess_fen), abs(change.points)


async def simulate_policy(
    session: AsyncSession, *, company_id: UUID, rules: PolicyRules, now: datetime
) -> PolicySimulation:
    """Compare `rules` with the saved policy on the valid bookings of the last `PERIOD`. Writes nothing."""
    current_rules = await get_policy_rules(session, company_id)
    statement = select(Order.user_id, Order.price_fen, cast(Order.policy_input, Text)).where(
        Order.company_id == company_id, Order.confirmed_at >= now - PERIOD, Order.status.in_(BOOKED_STATUSES)
    )
    rows = (await session.execute(statement)).all()
    # In a thread, so that the event loop keeps serving other requests.
    accumulators = await asyncio.to_thread(compare_policies, rows, current=current_rules, proposed=rules)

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

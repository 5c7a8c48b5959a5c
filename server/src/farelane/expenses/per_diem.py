"""A traveller's claimable days, and the items that store them."""

from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.cities.catalog import get_city, get_local_date
from farelane.core.errors import InvalidFieldError
from farelane.core.language import LocalizedText
from farelane.expenses.errors import DayAlreadyClaimedError
from farelane.expenses.models import Claim, ClaimItem, ExpenseCategory
from farelane.expenses.per_diem_rules import list_allowances
from farelane.expenses.schemas import PerDiemDay
from farelane.policies.schemas import PolicyRules
from farelane.travel.orders.models import Order
from farelane.travel.orders.statuses import BOOKED_STATUSES
from farelane.travel.trips.models import Trip, TripStatus, TripTraveller

NO_PER_DIEM = LocalizedText(en="No per diem is due for {day}.", zh="{day} 没有可领取的出差补贴。")


async def list_per_diem_days(
    session: AsyncSession,
    *,
    user_id: UUID,
    trip: Trip,
    rules: PolicyRules,
    claim_id: UUID | None,
    now: datetime,
) -> list[PerDiemDay]:
    """A day of the claim `claim_id` counts as unclaimed."""
    if rules.per_diem is None or trip.status is not TripStatus.APPROVED:
        return []
    if await session.get(TripTraveller, {"trip_id": trip.id, "user_id": user_id}) is None:
        return []
    # Orders are selected by date, since a meal need not be linked to the trip. The margins cover time zones.
    offers = await session.scalars(
        select(Order.offer).where(
            Order.user_id == user_id,
            Order.guest_id.is_(None),
            Order.status.in_(BOOKED_STATUSES),
            Order.ends_at >= datetime.combine(trip.start_date - timedelta(days=1), time.min, UTC),
            Order.starts_at <= datetime.combine(trip.end_date + timedelta(days=1), time.max, UTC),
        )
    )
    claimed_days = await session.execute(
        select(ClaimItem.expense_date, Claim.reference)
        .join(Claim, Claim.id == ClaimItem.claim_id)
        .where(
            Claim.user_id == user_id,
            Claim.id != claim_id,
            ClaimItem.category == ExpenseCategory.PER_DIEM,
            ClaimItem.expense_date.between(trip.start_date, trip.end_date),
        )
    )
    references = dict(claimed_days.all())
    today = get_local_date(trip.origin_city_id, now)
    return [
        PerDiemDay(
            expense_date=allowance.day,
            city=get_city(allowance.city_id),
            per_diem=allowance.per_diem,
            amount_fen=allowance.amount_fen,
            claim_reference=references.get(allowance.day),
        )
        for allowance in list_allowances(
            rules.per_diem, trip, [offer.details for offer in offers], today=today
        )
    ]


async def build_per_diem_items(
    session: AsyncSession,
    claim: Claim,
    dates: list[date],
    *,
    rules: PolicyRules,
    first_index: int,
    now: datetime,
) -> list[ClaimItem]:
    """`claim.trip` must be set. The claimant's lock keeps a day in one claim, drafts included."""
    days = {}
    if dates and claim.trip:
        listed_days = await list_per_diem_days(
            session, user_id=claim.user_id, trip=claim.trip, rules=rules, claim_id=claim.id, now=now
        )
        days = {day.expense_date: day for day in listed_days if day.amount_fen > 0}
    items = []
    for index, expense_date in enumerate(sorted(set(dates)), first_index):
        day = days.get(expense_date)
        if day is None:
            raise InvalidFieldError("per_diem_dates", NO_PER_DIEM.interpolate(day=expense_date))
        if day.claim_reference:
            raise DayAlreadyClaimedError(day=expense_date, reference=day.claim_reference)
        item = ClaimItem(
            company_id=claim.company_id,
            claim_id=claim.id,
            line_index=index,
            expense_date=expense_date,
            category=ExpenseCategory.PER_DIEM,
            amount_fen=day.amount_fen,
            city_id=day.city.id,
            per_diem=day.per_diem,
        )
        item.receipt = item.company_category = None
        items.append(item)
    return items

"""Whether a user may book, and the trip and cost centre that an order attaches to."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import Company, CostCentre, User
from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText
from farelane.policies.models import Policy
from farelane.policies.queries import build_policy_id
from farelane.policies.schemas import TravelPolicy
from farelane.supplier_calls import REJECTION_MESSAGES
from farelane.suppliers.details import Details, HotelDetails, TravelType
from farelane.suppliers.schemas import RejectionReason
from farelane.travel.offers.schemas import Blocker
from farelane.travel.travellers.resolution import Traveller
from farelane.travel.trips.coverage import find_covering_trip
from farelane.travel.trips.models import Trip

BLOCKER_MESSAGES = {
    Blocker.COMPANY_NOT_ACTIVATED: LocalizedText(
        en="Your company can book once Farelane has activated its account.", zh="企业账户开通后即可预订。"
    ),
    Blocker.TRIP_REQUIRED: LocalizedText(
        en="Your company requires an approved trip request for these cities and dates.",
        zh="请先提交包含这些城市和日期的出差申请，审批通过后方可预订。",
    ),
    Blocker.TRAVELLER_DETAILS_REQUIRED: LocalizedText(
        en="Add your mobile number and an ID document first.", zh="请先填写手机号和出行证件。"
    ),
    Blocker.PASSPORT_REQUIRED: LocalizedText(
        en="Add your mobile number and passport for an international flight.",
        zh="国际航班需先填写手机号和护照。",
    ),
    Blocker.SHARED_TRIP_REQUIRED: LocalizedText(
        en="You can book for a colleague only within a trip that you share, or as their arranger.",
        zh="只能在共同的行程范围内为同事预订，或由对方将你设为代订人。",
    ),
    Blocker.DEPARTS_BEFORE_ARRIVAL: LocalizedText(
        en="A flight or train departs before the previous one arrives.",
        zh="后一程的出发时间早于前一程的到达时间。",
    ),
    Blocker.SOLD_OUT: REJECTION_MESSAGES[RejectionReason.SOLD_OUT],
}


class BookingBlockedError(ApiError):
    code = "booking_blocked"
    message = LocalizedText(en="{reason}", zh="{reason}")

    def __init__(self, blocker: Blocker) -> None:
        super().__init__(reason=BLOCKER_MESSAGES[blocker])


@dataclass(frozen=True)
class Eligibility:
    rules: TravelPolicy
    trip: Trip | None
    cost_centre: CostCentre | None
    blocker: Blocker | None


async def check_eligibility(
    session: AsyncSession,
    *,
    user: User,
    travel_type: TravelType,
    city_ids: list[str],
    start_date: date,
    end_date: date,
    is_guest: bool = False,
) -> Eligibility:
    """A guest of `user` is on no trip and needs none, because each of their bookings is approved."""
    trip = None
    if not is_guest:
        trip = await find_covering_trip(
            session, user_id=user.id, city_ids=city_ids, start_date=start_date, end_date=end_date
        )
    # The trip's cost centre takes precedence over the traveller's. A deactivated one is skipped.
    trip_cost_centre_id = trip.cost_centre_id if trip else None
    is_candidate = and_(CostCentre.id.in_([trip_cost_centre_id, user.cost_centre_id]), CostCentre.is_active)
    rows = await session.execute(
        select(Policy, Company.is_activated, CostCentre)
        .join_from(Policy, Company)
        .outerjoin(CostCentre, is_candidate)
        .where(Policy.id == build_policy_id(user.company_id, user.grade_id))
        .order_by(CostCentre.id.is_distinct_from(trip_cost_centre_id))
        .limit(1)
    )
    policy, is_activated, cost_centre = rows.one()
    rules = policy.to_travel_policy()
    blocker = None
    if not is_activated:
        blocker = Blocker.COMPANY_NOT_ACTIVATED
    elif rules.requires_request(travel_type) and not (trip or is_guest):
        blocker = Blocker.TRIP_REQUIRED
    return Eligibility(rules, trip, cost_centre, blocker)


async def check_offer_eligibility(
    session: AsyncSession,
    *,
    user: User,
    details: Details,
    last_leg: Details | None = None,
    is_guest: bool = False,
) -> Eligibility:
    """For a transfer, `details` is the first leg. The transfer city need not be on the trip."""
    last_leg = last_leg or details
    # A journey, ride or meal that runs past midnight belongs to the day on which it starts, as in a search.
    ends_at = details.ends_at if isinstance(details, HotelDetails) else details.starts_at
    return await check_eligibility(
        session,
        user=user,
        travel_type=details.type,
        city_ids=[details.city_ids[0], last_leg.city_ids[-1]],
        start_date=details.starts_at.date(),
        end_date=ends_at.date(),
        is_guest=is_guest,
    )


def find_traveller_blocker(traveller: Traveller, eligibility: Eligibility) -> Blocker | None:
    trip_id = eligibility.trip.id if eligibility.trip else None
    if traveller.shared_trip_ids is not None and trip_id not in traveller.shared_trip_ids:
        return Blocker.SHARED_TRIP_REQUIRED
    return eligibility.blocker

"""The terms of a booking's orders. The checkout screen shows them and the booking applies them."""

from collections import Counter
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from itertools import pairwise
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import CostCentre, User
from farelane.points.rules import calculate_spendable_points
from farelane.policies.verdicts import add_violations, apply_limit
from farelane.profiles.passengers import PassengerDetails, select_passenger_details
from farelane.settings import Settings
from farelane.suppliers.details import LegDetails, SeatAvailability, TravelType, get_availability
from farelane.travel.budgets.checks import get_budgeted_id, load_budgets
from farelane.travel.checkout.errors import SingleTravellerError
from farelane.travel.checkout.items import Item, group_journeys
from farelane.travel.offers.eligibility import Eligibility, check_offer_eligibility, find_traveller_blocker
from farelane.travel.offers.schemas import Blocker, OfferView
from farelane.travel.offers.transfers import find_missed_connection
from farelane.travel.offers.views import build_offer_view
from farelane.travel.orders.duplicates import list_duplicate_violations, list_held_rooms_or_rides
from farelane.travel.orders.overlaps import ScheduleConflictError, find_overlap
from farelane.travel.orders.shared_rooms import build_offer_share, build_room_limit, build_share_limit
from farelane.travel.orders.transfer_legs import find_remaining_leg
from farelane.travel.travellers.resolution import Traveller
from farelane.travel.trips.models import Trip


class BudgetCheck(Enum):
    UNLOCKED = auto()
    LOCKED = auto()
    # The terms assume that the budgets suffice, and the caller checks them.
    DEFERRED = auto()


@dataclass
class OrderTerms:
    """One item for one traveller."""

    item: Item
    traveller: Traveller
    view: OfferView
    trip: Trip | None
    cost_centre: CostCentre | None
    passenger: PassengerDetails
    blocker: Blocker | None
    conflict: ScheduleConflictError | None
    transfer_city_id: str | None
    # The rest depends on the booking's other orders.
    roommate: Traveller | None = None
    needs_approval: bool = False
    spendable_points: int = 0

    @property
    def needs_reason(self) -> bool:
        return self.traveller.is_guest or not self.view.verdict.in_policy


def find_blocker(
    item: Item, traveller: Traveller, eligibility: Eligibility, passenger: PassengerDetails
) -> Blocker | None:
    if get_availability(item.details) is SeatAvailability.SOLD_OUT:
        return Blocker.SOLD_OUT
    blocker = find_traveller_blocker(traveller, eligibility)
    if blocker or passenger.is_complete:
        return blocker
    return Blocker.PASSPORT_REQUIRED if passenger.needs_passport else Blocker.TRAVELLER_DETAILS_REQUIRED


async def list_journey_terms(
    session: AsyncSession, settings: Settings, journey: list[Item], traveller: Traveller, *, now: datetime
) -> list[OrderTerms]:
    employee, first = traveller.employee, journey[0]
    eligibility = await check_offer_eligibility(
        session,
        user=employee,
        details=first.details,
        last_leg=journey[-1].details,
        is_guest=traveller.is_guest,
    )
    transfer_city_id = first.details.city_ids[-1] if len(journey) > 1 else None
    missed_connection = None
    if len(journey) == 1 and first.details.type is TravelType.TRAIN:
        leg = await find_remaining_leg(
            session, first.details, user_id=employee.id, guest_id=traveller.guest_id
        )
        transfer_city_id = leg.transfer_city_id if leg else None
        missed_connection = find_missed_connection(first.stored.offer, leg)

    terms = []
    for item in journey:
        passenger = select_passenger_details(settings, traveller.passenger, item.details)
        blocker = find_blocker(item, traveller, eligibility, passenger)
        overlap = await find_overlap(session, item.details, user_id=employee.id, guest_id=traveller.guest_id)
        # Outside a shared trip, the booker may not learn of a trip companion's travel.
        is_private = blocker is Blocker.SHARED_TRIP_REQUIRED
        terms.append(
            OrderTerms(
                item=item,
                traveller=traveller,
                view=build_offer_view(item.stored, eligibility.rules, now=now, pays_excess=item.pays_excess),
                trip=None if is_private else eligibility.trip,
                cost_centre=eligibility.cost_centre,
                passenger=passenger,
                blocker=blocker,
                conflict=None if is_private else missed_connection or overlap,
                transfer_city_id=transfer_city_id,
            )
        )
    return terms


def share_rooms(item_terms: list[OrderTerms]) -> None:
    """Pair the travellers of one hotel item. An odd one out keeps a whole room."""
    for room in zip(item_terms[::2], item_terms[1::2], strict=False):
        limits = [terms.view.verdict.limit for terms in room]
        room_limit = build_room_limit(limits, night_count=room[0].item.details.unit_count)
        for guest_index, terms in enumerate(room):
            terms.roommate = room[1 - guest_index].traveller
            terms.view.offer = build_offer_share(terms.view.offer, guest_index)
            limit = build_share_limit(room_limit, guest_index)
            limit.policy_name = limits[guest_index].policy_name
            terms.view.verdict = apply_limit(limit, terms.view.offer)
            terms.view.company_paid_fen = terms.view.offer.price_fen


def block_misordered_legs(all_terms: list[OrderTerms], items: list[Item]) -> None:
    legs = [item for item in items if isinstance(item.details, LegDetails)]
    indexes = {
        leg.index for previous, leg in pairwise(legs) if leg.details.starts_at < previous.details.ends_at
    }
    for terms in all_terms:
        if terms.item.index in indexes:
            terms.blocker = Blocker.DEPARTS_BEFORE_ARRIVAL


async def apply_duplicate_rule(session: AsyncSession, all_terms: list[OrderTerms], *, now: datetime) -> None:
    for index, terms in enumerate(all_terms):
        if terms.blocker is Blocker.SHARED_TRIP_REQUIRED:
            continue
        traveller, details = terms.traveller, terms.item.details
        held_services = await list_held_rooms_or_rides(
            session, details.type, user_id=traveller.employee.id, guest_id=traveller.guest_id, now=now
        )
        earlier_items = [
            earlier.item.details for earlier in all_terms[:index] if earlier.traveller is traveller
        ]
        violations = list_duplicate_violations(details, held_services, earlier_items)
        terms.view.verdict = add_violations(terms.view.verdict, violations)


def sum_budgeted_amounts(all_terms: list[OrderTerms]) -> Counter[UUID | None]:
    """Return what the company would pay, for each cost centre that has a budget."""
    amounts_fen = Counter[UUID | None]()
    for terms in all_terms:
        if cost_centre_id := get_budgeted_id(terms.cost_centre):
            amounts_fen[cost_centre_id] += terms.view.company_paid_fen
    return amounts_fen


async def apply_budgets(
    session: AsyncSession, all_terms: list[OrderTerms], *, now: datetime, for_update: bool
) -> None:
    amounts_fen = sum_budgeted_amounts(all_terms)
    budgets = await load_budgets(session, amounts_fen, now=now, for_update=for_update)
    for terms in all_terms:
        cost_centre_id = get_budgeted_id(terms.cost_centre)
        if budget := budgets.get(cost_centre_id):
            violations = budget.list_violations(amounts_fen[cost_centre_id])
            terms.view.verdict = add_violations(terms.view.verdict, violations)


def mark_waiting_orders(all_terms: list[OrderTerms]) -> None:
    """If one order of a traveller needs approval, all of theirs wait for it, and so do their roommate's."""
    waiting_ids = {terms.traveller.id for terms in all_terms if terms.needs_reason}
    waiting_ids |= {
        terms.roommate.id for terms in all_terms if terms.roommate and terms.traveller.id in waiting_ids
    }
    for terms in all_terms:
        terms.needs_approval = terms.traveller.id in waiting_ids


def apply_points(all_terms: list[OrderTerms], *, booker: User) -> None:
    """A guest earns no points. The booker's balance is allocated to their own orders, in order."""
    allocated_points = 0
    for terms in all_terms:
        if terms.traveller.is_guest:
            terms.view.verdict.points = 0
        elif terms.traveller.id == booker.id:
            terms.spendable_points = calculate_spendable_points(
                balance=terms.traveller.employee.points_balance - allocated_points,
                price_fen=terms.view.company_paid_fen,
            )
            allocated_points += terms.spendable_points


async def list_order_terms(
    session: AsyncSession,
    settings: Settings,
    *,
    booker: User,
    travellers: list[Traveller],
    items: list[Item],
    now: datetime,
    budget_check: BudgetCheck = BudgetCheck.UNLOCKED,
) -> list[OrderTerms]:
    """Return the terms by item and then by traveller."""
    if len(travellers) > 1 and any(item.details.type in (TravelType.CAR, TravelType.MEAL) for item in items):
        raise SingleTravellerError
    all_terms = [
        terms
        for journey in group_journeys(items)
        for traveller in travellers
        for terms in await list_journey_terms(session, settings, journey, traveller, now=now)
    ]
    all_terms.sort(key=lambda terms: terms.item.index)
    for item in items:
        if item.shares_room:
            share_rooms([terms for terms in all_terms if terms.item is item])
    block_misordered_legs(all_terms, items)
    await apply_duplicate_rule(session, all_terms, now=now)
    if budget_check is not BudgetCheck.DEFERRED:
        await apply_budgets(session, all_terms, now=now, for_update=budget_check is BudgetCheck.LOCKED)
    mark_waiting_orders(all_terms)
    apply_points(all_terms, booker=booker)
    return all_terms

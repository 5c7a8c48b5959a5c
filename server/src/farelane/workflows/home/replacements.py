"""The in-policy offers that are closest to a disrupted booking."""

import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from farelane.cities.catalog import get_local_date
from farelane.companies.models import User
from farelane.runtime import Runtime
from farelane.suppliers.details import Cabin, Details, FlightDetails, HotelDetails, LegDetails
from farelane.travel.checkout.alternatives import get_sort_key
from farelane.travel.offers.schemas import OfferView, SearchParameters
from farelane.travel.offers.search import search_offers
from farelane.travel.orders.missed_connections import SAME_AIRPORT_CONNECTION_TIME
from farelane.travel.orders.models import Order
from farelane.travel.orders.queries import get_managed_order
from farelane.travel.orders.rules import is_changeable, is_on_sale
from farelane.travel.orders.statuses import ACTIVE_STATUSES, BOOKED_STATUSES
from farelane.workflows.home.agenda import list_agenda
from farelane.workflows.home.disruptions import list_disruptions
from farelane.workflows.home.schemas import Replacements

MAX_REPLACEMENT_COUNT = 3
MIN_BOOKING_LEAD_TIME = timedelta(minutes=45)


def list_searches(order: Order, *, earliest_start: datetime, is_change: bool) -> list[SearchParameters]:
    """A journey is searched on two days, because the first can have no departure left."""
    details = order.offer.details
    first_date = get_local_date(details.city_ids[0], max(order.starts_at, earliest_start))
    common = SearchParameters(
        type=order.type, employee_id=order.user_id, changed_order_id=order.id if is_change else None
    )
    if isinstance(details, HotelDetails):
        check_out_date = details.ends_at.date()
        stay = {
            "city_id": details.hotel.city.id,
            "check_in_date": first_date,
            "check_out_date": check_out_date,
        }
        return [common.model_copy(update=stay)] if first_date < check_out_date else []
    route = {
        "origin_city_id": details.city_ids[0],
        "destination_city_id": details.city_ids[-1],
        # The cabin of an approved exception has no fare in policy.
        "cabin": details.cabin if isinstance(details, FlightDetails) and order.in_policy else Cabin.ECONOMY,
    }
    return [
        common.model_copy(update=route | {"departure_date": first_date + timedelta(days=offset)})
        for offset in (0, 1)
    ]


def get_service_key(details: Details) -> tuple[str, datetime]:
    """The fares of one flight, the classes of one train and the rooms of one hotel have the same key."""
    return details.title.en, details.starts_at


def has_connection_time(first: Details, second: Details) -> bool:
    gap = max(first.starts_at, second.starts_at) - min(first.ends_at, second.ends_at)
    return gap >= SAME_AIRPORT_CONNECTION_TIME


def select_replacements(
    order: Order,
    views: list[OfferView],
    *,
    held_legs: Sequence[Details],
    earliest_start: datetime,
    now: datetime,
) -> list[OfferView]:
    view_by_service: dict[tuple[str, datetime], OfferView] = {}
    # The key's first item would put the same train on the next day before any other.
    for view in sorted(views, key=lambda view: get_sort_key(order.offer, view.offer)[1:]):
        details = view.offer.details
        is_reachable = not isinstance(details, LegDetails) or (
            details.starts_at >= earliest_start
            and all(has_connection_time(leg, details) for leg in held_legs)
        )
        if view.verdict.in_policy and is_reachable and is_on_sale(details, now):
            view_by_service.setdefault(get_service_key(details), view)
    view_by_service.pop(get_service_key(order.offer.details), None)
    return list(view_by_service.values())[:MAX_REPLACEMENT_COUNT]


async def search_replacements(runtime: Runtime, *, user: User, order_id: UUID) -> Replacements:
    now = runtime.get_now()
    async with runtime.read_sessions() as session:
        order = await get_managed_order(session, user=user, order_id=order_id)
        agenda = await list_agenda(session, user_id=order.user_id, now=now)
    disruption = next((item for item in list_disruptions(agenda, now) if item.order.id == order_id), None)
    if disruption is None:
        return Replacements(offers=[], is_change=False)

    is_change = order.status in BOOKED_STATUSES and is_changeable(order, now)
    earliest_start = max(now + MIN_BOOKING_LEAD_TIME, disruption.earliest_start or now)
    responses = await asyncio.gather(
        *(
            search_offers(runtime, user=user, parameters=parameters)
            for parameters in list_searches(order, earliest_start=earliest_start, is_change=is_change)
        )
    )
    held_legs = [
        item.offer.details
        for item in agenda
        if item.status in ACTIVE_STATUSES
        and isinstance(item.offer.details, LegDetails)
        and not (is_change and item.id == order_id)
    ]
    views = [view for response in responses if not response.blocker for view in response.offers]
    offers = select_replacements(order, views, held_legs=held_legs, earliest_start=earliest_start, now=now)
    return Replacements(offers=offers, is_change=is_change)

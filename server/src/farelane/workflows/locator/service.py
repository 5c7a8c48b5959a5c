"""Finds the employees and guests in a city on a date, from approved trips and valid bookings."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, time
from operator import attrgetter
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, and_, any_, literal, or_, select, type_coerce
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField
from farelane.audit.service import Subject, record_audit_entry
from farelane.cities.catalog import get_city
from farelane.companies.models import User
from farelane.profiles.models import Guest
from farelane.profiles.traveller_details import read_traveller_details
from farelane.settings import Settings
from farelane.suppliers.details import HotelDetails, LegDetails
from farelane.suppliers.schemas import MAX_NIGHT_COUNT
from farelane.travel.orders.models import Order
from farelane.travel.orders.statuses import BOOKED_STATUSES
from farelane.travel.travellers.resolution import Traveller
from farelane.travel.trips.models import Trip, TripStatus
from farelane.travel.trips.movements import build_booked_movement, find_night_city_id, list_movements
from farelane.travel.trips.plans import DAY
from farelane.workflows.locator.schemas import LocatedTraveller, LocatorQuery, Presence


async def list_trips(session: AsyncSession, query: LocatorQuery, *, company_id: UUID) -> Sequence[Trip]:
    is_at_origin = and_(
        Trip.origin_city_id == query.city_id, or_(Trip.start_date == query.date, Trip.end_date == query.date)
    )
    statement = (
        select(Trip)
        .options(selectinload(Trip.travellers))
        .where(Trip.company_id == company_id, Trip.status == TripStatus.APPROVED)
        .where(Trip.start_date <= query.date, Trip.end_date >= query.date)
        .where(or_(literal(query.city_id) == any_(Trip.destination_city_ids), is_at_origin))
        .order_by(Trip.id)
    )
    return (await session.scalars(statement)).all()


def select_booked_orders(company_id: UUID) -> Select[Order]:
    return (
        select(Order)
        .options(joinedload(Order.traveller))
        .where(Order.company_id == company_id, Order.status.in_(BOOKED_STATUSES))
    )


async def list_orders(
    session: AsyncSession, query: LocatorQuery, *, company_id: UUID, trips: Sequence[Trip]
) -> list[Order]:
    """Return the orders of `trips`, and the tickets and stays that touch the city and date, by start time."""
    day_start = datetime.combine(query.date, time(), ZoneInfo(get_city(query.city_id).time_zone))
    offer = type_coerce(Order.offer, JSONB)
    city_ids = [offer["details", name, "city", "id"].astext for name in ("departure", "arrival", "hotel")]
    local_orders = await session.scalars(
        select_booked_orders(company_id).where(
            Order.ends_at.between(day_start, day_start + DAY * (MAX_NIGHT_COUNT + 1)),
            Order.starts_at < day_start + DAY,
            literal(query.city_id).in_(city_ids),
        )
    )
    trip_orders = await session.scalars(
        select_booked_orders(company_id).where(Order.trip_id.in_([trip.id for trip in trips]))
    )
    return sorted({*local_orders, *trip_orders}, key=lambda order: (order.starts_at, order.id))


def list_tickets(orders: Sequence[Order]) -> list[LegDetails]:
    return [order.offer.details for order in orders if isinstance(order.offer.details, LegDetails)]


def locate_traveller(
    settings: Settings, traveller: Traveller, query: LocatorQuery, *, trips: list[Trip], orders: list[Order]
) -> LocatedTraveller | None:
    city_id, day = query.city_id, query.date
    movements = [build_booked_movement(ticket, {}) for ticket in list_tickets(orders)]
    is_staying = False
    for trip in trips:
        route = list_movements(
            trip.plan, list_tickets([order for order in orders if order.trip_id == trip.id])
        )
        movements += route
        is_staying |= find_night_city_id(route, day) == city_id != trip.origin_city_id
    # An overnight journey counts from its departure. Across the date line, that can be the later date.
    arrivals = [
        item
        for item in movements
        if item.destination_id == city_id
        and min(item.departure_date, item.arrival_date) <= day <= item.arrival_date
    ]
    departures = [item for item in movements if (item.origin_id, item.departure_date) == (city_id, day)]
    hotels = [
        details.hotel
        for order in orders
        if isinstance(details := order.offer.details, HotelDetails)
        and details.hotel.city.id == city_id
        and details.starts_at.date() <= day <= details.ends_at.date()
    ]
    if arrivals:
        presence = Presence.PASSING if departures else Presence.ARRIVING
    elif departures or is_staying or hotels:
        presence = Presence.LEAVING if departures else Presence.STAYING
    else:
        return None
    mobile = read_traveller_details(settings, traveller.passenger).mobile
    return LocatedTraveller(
        traveller=traveller,
        host_name=traveller.employee.name if traveller.is_guest else None,
        department="" if traveller.is_guest else traveller.employee.department,
        mobile=mobile and mobile.removeprefix("+86"),
        presence=presence,
        tickets=[
            ticket
            for ticket in list_tickets(orders)
            if any(movement.ticket is ticket for movement in (*arrivals, *departures))
        ],
        hotel=hotels[-1] if hotels else None,
        trip=trips[-1] if trips else None,
    )


async def locate_travellers(
    session: AsyncSession,
    settings: Settings,
    query: LocatorQuery,
    *,
    admin: User,
    audit_action: AuditAction,
    now: datetime,
) -> list[LocatedTraveller]:
    """Return the travellers by name, and record `audit_action`, because the result holds personal data."""
    trips = await list_trips(session, query, company_id=admin.company_id)
    orders = await list_orders(session, query, company_id=admin.company_id, trips=trips)
    guests = await session.scalars(select(Guest).where(Guest.id.in_({order.guest_id for order in orders})))
    guest_by_id: dict[UUID | None, Guest] = {guest.id: guest for guest in guests}
    trips_by_traveller: dict[Traveller, list[Trip]] = defaultdict(list)
    orders_by_traveller: dict[Traveller, list[Order]] = defaultdict(list)
    for trip in trips:
        for user in trip.travellers:
            if user.is_active:
                trips_by_traveller[Traveller(user)].append(trip)
    for order in orders:
        orders_by_traveller[Traveller(order.traveller, guest_by_id.get(order.guest_id))].append(order)
    record_audit_entry(
        session,
        audit_action,
        actor=admin,
        subject=Subject(admin.company_id, get_city(query.city_id).name),
        after={AuditField.DATE: query.date.isoformat()},
        now=now,
    )
    located = [
        locate_traveller(
            settings,
            traveller,
            query,
            trips=trips_by_traveller[traveller],
            orders=orders_by_traveller[traveller],
        )
        for traveller in sorted({*trips_by_traveller, *orders_by_traveller}, key=attrgetter("name", "id"))
    ]
    return [traveller for traveller in located if traveller]

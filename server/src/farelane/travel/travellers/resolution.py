"""Who travels, who answers for the cost, and whether the booker may book for them."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.access import LOCK_USERS
from farelane.companies.models import User
from farelane.companies.permissions import Permission, has_permission
from farelane.core.errors import ForbiddenError, NotFoundError
from farelane.profiles.models import Guest
from farelane.profiles.queries import select_arranged_employee_ids, select_guests
from farelane.travel.orders.models import Order
from farelane.travel.trips.models import Trip, TripStatus, TripTraveller


@dataclass(frozen=True)
class Traveller:
    # Supplies the policy, cost centre and approver, and owns the order: the passenger, or a guest's host.
    employee: User
    guest: Guest | None = None
    # The only trips on which the booker may book for a trip companion. None if the booker has no such limit.
    shared_trip_ids: frozenset[UUID] | None = None

    @property
    def passenger(self) -> User | Guest:
        return self.guest or self.employee

    @property
    def id(self) -> UUID:
        return self.passenger.id

    @property
    def name(self) -> str:
        return self.passenger.name

    @property
    def is_guest(self) -> bool:
        return self.guest is not None

    @property
    def guest_id(self) -> UUID | None:
        return self.guest.id if self.guest else None


async def get_order_traveller(session: AsyncSession, order: Order) -> Traveller:
    """`order` must be loaded with its `traveller`."""
    return Traveller(
        order.traveller, await session.get_one(Guest, order.guest_id) if order.guest_id else None
    )


async def get_shared_trip_ids_by_user_id(
    session: AsyncSession, user: User, *, now: datetime
) -> dict[UUID, set[UUID]]:
    """Return the other travellers of the current approved trips that `user` requested or travels on."""
    own_trip_ids = select(TripTraveller.trip_id).where(TripTraveller.user_id == user.id).correlate(None)
    rows = await session.execute(
        select(TripTraveller.user_id, Trip.id)
        .join_from(TripTraveller, Trip, Trip.id == TripTraveller.trip_id)
        .where(
            or_(Trip.user_id == user.id, Trip.id.in_(own_trip_ids)),
            Trip.status == TripStatus.APPROVED,
            # The end date is local, so it can be one day behind the UTC date.
            Trip.end_date >= (now - timedelta(days=1)).date(),
            TripTraveller.user_id != user.id,
        )
    )
    trip_ids_by_user_id = defaultdict(set)
    for user_id, trip_id in rows:
        trip_ids_by_user_id[user_id].add(trip_id)
    return trip_ids_by_user_id


async def resolve_travellers(
    session: AsyncSession, *, booker: User, traveller_ids: list[UUID], now: datetime, for_update: bool = False
) -> list[Traveller]:
    """Each id names an employee or one of `booker`'s guests. Without ids, `booker` travels alone.

    `for_update` locks the employees, in the order of their ids.
    """
    traveller_ids = list(dict.fromkeys(traveller_ids)) or [booker.id]
    other_ids = set(traveller_ids) - {booker.id}
    if not other_ids and not for_update:
        return [Traveller(booker)]
    guests = select_guests(booker).where(Guest.id.in_(other_ids))
    guest_by_id = {guest.id: guest for guest in await session.scalars(guests)} if other_ids else {}
    employee_ids = {booker.id if id_ in guest_by_id else id_ for id_ in traveller_ids}
    statement = (LOCK_USERS if for_update else select(User)).where(
        User.id.in_(employee_ids), User.company_id == booker.company_id
    )
    employee_by_id = {user.id: user for user in await session.scalars(statement.order_by(User.id))}
    if len(employee_by_id) < len(employee_ids):
        raise NotFoundError

    companion_ids = set() if has_permission(booker, Permission.MANAGE_ORDERS) else employee_ids - {booker.id}
    if companion_ids:
        companion_ids -= set(await session.scalars(select_arranged_employee_ids(booker)))
    shared_trip_ids = await get_shared_trip_ids_by_user_id(session, booker, now=now) if companion_ids else {}
    if not companion_ids <= shared_trip_ids.keys():
        raise ForbiddenError
    return [
        Traveller(employee_by_id[booker.id], guest_by_id[id_])
        if id_ in guest_by_id
        else Traveller(
            employee_by_id[id_],
            shared_trip_ids=frozenset(shared_trip_ids[id_]) if id_ in companion_ids else None,
        )
        for id_ in traveller_ids
    ]

"""A second room for one night, or a second ride at one time, is out of policy."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.policies.schemas import DuplicateViolation
from farelane.suppliers.details import CarDetails, Details, TravelType
from farelane.suppliers.schemas import RideState
from farelane.travel.orders.overlaps import HeldService, is_overlapping, list_held_services
from farelane.travel.orders.rules import MAX_DELAY, get_ride_state, is_live_ride


def is_duplicate(held: Details, details: Details) -> bool:
    """A stay ends on its check-out morning, so the next one can begin on that day."""
    if held.type is details.type is TravelType.HOTEL:
        return (
            held.starts_at.date() < details.ends_at.date() and details.starts_at.date() < held.ends_at.date()
        )
    return held.type is details.type is TravelType.CAR and is_overlapping(held, details)


def duplicates_held_service(held: HeldService, details: Details) -> bool:
    """A ride's state overrides its estimated times."""
    if get_ride_state(held.order) is RideState.COMPLETED:
        return False
    is_immediate_ride = isinstance(details, CarDetails) and details.pickup_time is None
    return (is_immediate_ride and is_live_ride(held.order)) or is_duplicate(held.details, details)


def list_duplicate_violations(
    details: Details, held_services: Iterable[HeldService], other_items: Iterable[Details] = ()
) -> list[DuplicateViolation]:
    """Return one violation at most. `other_items` are ordered together with `details`."""
    duplicates = [held.details for held in held_services if duplicates_held_service(held, details)]
    duplicates += [item for item in other_items if is_duplicate(item, details)]
    return [DuplicateViolation(travel_type=details.type, held_title=held.title) for held in duplicates[:1]]


async def list_held_rooms_or_rides(
    session: AsyncSession,
    travel_type: TravelType,
    *,
    user_id: UUID,
    guest_id: UUID | None,
    now: datetime,
    changed_order_id: UUID | None = None,
) -> list[HeldService]:
    """Return the passenger's services that an offer of `travel_type` could duplicate."""
    if travel_type not in (TravelType.HOTEL, TravelType.CAR):
        return []
    return await list_held_services(
        session,
        travel_type,
        user_id=user_id,
        guest_id=guest_id,
        ends_after=now - MAX_DELAY,
        changed_order_id=changed_order_id,
    )

"""What the traveller is told about a scheduled ride."""

from dataclasses import replace

from farelane.core.language import LocalizedText
from farelane.notifications.models import NotificationKind
from farelane.suppliers.details import CarDetails, Details, FlightDetails, TravelType
from farelane.suppliers.schemas import RideState, RideStatus
from farelane.travel.fulfilment.locked_order import LockedOrder, notify_traveller
from farelane.travel.offers.ride_queries import FLIGHT_PICKUP_DELAY
from farelane.travel.orders.overlaps import list_held_services
from farelane.travel.orders.rules import get_ride_status

PICKUP_TITLE = LocalizedText(en="Your pickup time changed", zh="用车时间有变")
PICKUP_DETAIL = LocalizedText(en="Now at {time}, local time.", zh="已调整为当地时间 {time}。")
DRIVER_TITLE = LocalizedText(en="Your driver is on the way", zh="司机已出发")
DRIVER_DETAIL = LocalizedText(en="{vehicle}, {plate}.", zh="{vehicle}，车牌 {plate}。")
STALE_PICKUP_TITLE = LocalizedText(en="Check your airport pickup", zh="请处理接机订单")
STALE_PICKUP_DETAIL = LocalizedText(
    en="It is still booked for {number} on {time.day} {time:%b}, a flight that you no longer take. "
    "Cancel it, and book another if you need one.",
    zh="该订单仍对应{time.month}月{time.day}日的 {number} 航班，你已不再乘坐。请取消，如有需要再重新预约。",
)


def notify_scheduled_ride_change(locked: LockedOrder, previous: RideStatus | None) -> None:
    """`previous` is the ride's status before the order's booking was replaced."""
    current = get_ride_status(locked.order)
    if previous is None or current is None or previous.state is not RideState.SCHEDULED:
        return
    pickup_time = current.estimated_pickup_time
    if current.driver and current.state in (RideState.DRIVER_EN_ROUTE, RideState.DRIVER_ARRIVED):
        detail = DRIVER_DETAIL.interpolate(vehicle=current.driver.vehicle, plate=current.driver.plate)
        notify_traveller(locked, NotificationKind.INFORMATION, title=DRIVER_TITLE, detail=detail)
    elif current.state is RideState.SCHEDULED and pickup_time not in (None, previous.estimated_pickup_time):
        detail = PICKUP_DETAIL.interpolate(time=f"{pickup_time:%H:%M}")
        notify_traveller(locked, NotificationKind.INFORMATION, title=PICKUP_TITLE, detail=detail)


def is_pickup_for(ride: Details, flight: Details) -> bool:
    """A flight number recurs daily, so the time must match too."""
    return (
        isinstance(ride, CarDetails)
        and isinstance(flight, FlightDetails)
        and ride.flight_number == flight.flight_number
        and ride.starts_at == flight.ends_at + FLIGHT_PICKUP_DELAY
    )


async def notify_stale_pickups(locked: LockedOrder, *, replacement: Details | None = None) -> None:
    """Call it before the order's flight is changed to `replacement`, or when the order ends.

    The gateway cannot move a ride, and a new one has its own price and verdict, so the traveller rebooks.
    """
    order, flight = locked.order, locked.order.offer.details
    if not isinstance(flight, FlightDetails):
        return
    detail = STALE_PICKUP_DETAIL.interpolate(number=flight.flight_number, time=flight.starts_at)
    for ride in await list_held_services(
        locked.session, TravelType.CAR, user_id=order.user_id, guest_id=order.guest_id, ends_after=locked.now
    ):
        if is_pickup_for(ride.details, flight) and not (
            replacement and is_pickup_for(ride.details, replacement)
        ):
            notify_traveller(
                replace(locked, order=ride.order),
                NotificationKind.ACTION_REQUIRED,
                title=STALE_PICKUP_TITLE,
                detail=detail,
            )

"""What the traveller is told about a scheduled ride."""

from farelane.core.language import LocalizedText
from farelane.notifications.models import NotificationKind
from farelane.suppliers.schemas import RideState, RideStatus
from farelane.travel.fulfilment.locked_order import LockedOrder, notify_traveller
from farelane.travel.orders.rules import get_ride_status

PICKUP_TITLE = LocalizedText(en="Your pickup time changed", zh="用车时间有变")
PICKUP_DETAIL = LocalizedText(en="Now at {time}, local time.", zh="已调整为当地时间 {time}。")
DRIVER_TITLE = LocalizedText(en="Your driver is on the way", zh="司机已出发")
DRIVER_DETAIL = LocalizedText(en="{vehicle}, {plate}.", zh="{vehicle}，车牌 {plate}。")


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

"""A ride's progress, which follows the clock from the time of booking."""

from datetime import datetime, timedelta
from random import Random

from dev.gateway.products import generate_phone_number
from farelane.core.language import LocalizedText
from farelane.suppliers.details import CarDetails, VehicleClass
from farelane.suppliers.schemas import BookingStatus, Driver, RideState, RideStatus

MATCHING_DURATION = timedelta(seconds=10)
MATCHING_TIMEOUT = timedelta(seconds=60)
BOARDING_DURATION = timedelta(minutes=1)
# The driver of a scheduled ride sets out this long before the pickup.
DISPATCH_LEAD_TIME = timedelta(minutes=20)

DRIVER_NAMES = [
    LocalizedText(en=f"Driver {en}", zh=f"{zh}师傅")
    for en, zh in {"Wang": "王", "Li": "李", "Chen": "陈", "Liu": "刘", "Zhou": "周", "Zhao": "赵"}.items()
]
VEHICLES = {
    VehicleClass.ECONOMY: LocalizedText(en="White compact saloon", zh="白色紧凑型轿车"),
    VehicleClass.COMFORT: LocalizedText(en="Grey saloon", zh="灰色中型轿车"),
    VehicleClass.BUSINESS: LocalizedText(en="Black executive saloon", zh="黑色行政轿车"),
    VehicleClass.VAN: LocalizedText(en="Silver van", zh="银色商务车"),
}
PLATE_PREFIXES = {
    "beijing": "京",
    "shanghai": "沪",
    "tianjin": "津",
    "chongqing": "渝",
    "guangzhou": "粤",
    "shenzhen": "粤",
}
UNMATCHED_STATES = {
    BookingStatus.WAITLISTED: RideState.MATCHING,
    BookingStatus.EXPIRED: RideState.NO_DRIVER,
}


def generate_driver(details: CarDetails, booking_id: str) -> Driver:
    random = Random(booking_id)
    plate_prefix = PLATE_PREFIXES.get(details.pickup.city.id, "")
    return Driver(
        name=random.choice(DRIVER_NAMES),
        rating=random.randint(46, 50) / 10,
        vehicle=VEHICLES[details.vehicle_class],
        plate=f"{plate_prefix}{random.choice('ABC')}·D{random.randint(10000, 99999)}",
        phone=generate_phone_number(random),
    )


def compute_ride_status(
    details: CarDetails,
    *,
    booking_id: str,
    status: BookingStatus,
    booked_at: datetime,
    now: datetime,
    flight_delay_minutes: int,
) -> RideStatus:
    if status is not BookingStatus.CONFIRMED:
        return RideStatus(state=UNMATCHED_STATES.get(status, RideState.CANCELLED))
    matched_at = booked_at.astimezone(details.starts_at.tzinfo) + MATCHING_DURATION
    pickup_time = matched_at + timedelta(minutes=details.wait_minutes)
    if details.pickup_time:
        delay = timedelta(minutes=flight_delay_minutes if details.flight_number else 0)
        pickup_time = max(pickup_time, details.pickup_time + delay)
    drop_off_time = pickup_time + BOARDING_DURATION + timedelta(minutes=details.duration_minutes)
    if details.pickup_time and now < pickup_time - DISPATCH_LEAD_TIME:
        return RideStatus(
            state=RideState.SCHEDULED,
            estimated_pickup_time=pickup_time,
            estimated_drop_off_time=drop_off_time,
        )
    end_times = {
        RideState.DRIVER_EN_ROUTE: pickup_time,
        RideState.DRIVER_ARRIVED: pickup_time + BOARDING_DURATION,
        RideState.IN_PROGRESS: drop_off_time,
    }
    return RideStatus(
        state=next((state for state, end_time in end_times.items() if now < end_time), RideState.COMPLETED),
        driver=generate_driver(details, booking_id),
        estimated_pickup_time=pickup_time,
        estimated_drop_off_time=drop_off_time,
    )

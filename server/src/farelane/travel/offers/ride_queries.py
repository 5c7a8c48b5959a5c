"""The gateway query of a ride, and the check that an offer answers it."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from farelane.cities.addresses import PlaceReference, resolve_place
from farelane.cities.catalog import get_city
from farelane.cities.distances import compute_distance_km
from farelane.cities.schemas import Location, LocationKind
from farelane.core.errors import InvalidFieldError
from farelane.core.language import LocalizedText
from farelane.core.validation_messages import REQUIRED
from farelane.suppliers.details import CarDetails, Details
from farelane.suppliers.schemas import CarQuery
from farelane.travel.offers.schemas import SearchParameters

MAX_RIDE_DISTANCE_KM = 200
MAX_DAYS_AHEAD = 7
MIN_LEAD_MINUTES = 15
# From landing to the kerb.
FLIGHT_PICKUP_DELAY = timedelta(minutes=30)
# A flight's scheduled arrival can be this far in the past, since the flight can be delayed.
MAX_FLIGHT_DELAY = timedelta(hours=12)

SAME_PLACE = LocalizedText(en="Choose two different places.", zh="上车点和目的地不能相同。")
RIDE_TOO_LONG = LocalizedText(
    en="Choose a place within {distance} km of the pickup.", zh="请选择距上车点 {distance} 公里以内的地点。"
).interpolate(distance=MAX_RIDE_DISTANCE_KM)
PICKUP_TOO_SOON = LocalizedText(
    en="Choose a time at least {count} minutes ahead, or ride now.",
    zh="请至少提前 {count} 分钟预约，或选择现在用车。",
).interpolate(count=MIN_LEAD_MINUTES)
PICKUP_TOO_FAR = LocalizedText(
    en="You can schedule a ride up to {count} days ahead.", zh="最多可提前 {count} 天预约用车。"
).interpolate(count=MAX_DAYS_AHEAD)
FLIGHT_PASSED = LocalizedText(
    en="This flight has landed. Ride now instead.", zh="该航班已到达，请选择现在用车。"
)
AIRPORT_REQUIRED = LocalizedText(en="Choose the airport where the flight lands.", zh="请选择航班到达的机场。")


def resolve_stops(parameters: SearchParameters) -> tuple[Location, Location]:
    pickup = resolve_place(parameters)
    drop_off = resolve_place(
        PlaceReference(
            place_id=parameters.drop_off_place_id,
            latitude=parameters.drop_off_latitude,
            longitude=parameters.drop_off_longitude,
            address=parameters.drop_off_address,
        ),
        field_prefix="drop_off_",
    )
    if pickup == drop_off:
        raise InvalidFieldError("drop_off_place_id", SAME_PLACE)
    if compute_distance_km(pickup.coordinates, drop_off.coordinates) > MAX_RIDE_DISTANCE_KM:
        raise InvalidFieldError("drop_off_place_id", RIDE_TOO_LONG)
    return pickup, drop_off


def parse_flight_pickup_time(parameters: SearchParameters, *, pickup: Location, now: datetime) -> datetime:
    if pickup.kind is not LocationKind.AIRPORT:
        raise InvalidFieldError("place_id", AIRPORT_REQUIRED)
    arrival_time = parameters.flight_arrival_time
    if arrival_time is None:
        raise InvalidFieldError("flight_arrival_time", REQUIRED)
    if arrival_time < now - MAX_FLIGHT_DELAY:
        raise InvalidFieldError("flight_arrival_time", FLIGHT_PASSED)
    if arrival_time > now + timedelta(days=MAX_DAYS_AHEAD):
        raise InvalidFieldError("flight_arrival_time", PICKUP_TOO_FAR)
    return arrival_time + FLIGHT_PICKUP_DELAY


def parse_pickup_time(parameters: SearchParameters, *, pickup: Location, now: datetime) -> datetime | None:
    """Return the time in the pickup's zone, or None for an immediate ride."""
    time_zone = ZoneInfo(get_city(pickup.city.id).time_zone)
    if parameters.flight_number:
        return parse_flight_pickup_time(parameters, pickup=pickup, now=now).astimezone(time_zone)
    if parameters.pickup_date is None and parameters.pickup_time is None:
        return None
    if parameters.pickup_date is None or parameters.pickup_time is None:
        raise InvalidFieldError("pickup_time" if parameters.pickup_date else "pickup_date", REQUIRED)
    if (parameters.pickup_date - now.astimezone(time_zone).date()).days > MAX_DAYS_AHEAD:
        raise InvalidFieldError("pickup_date", PICKUP_TOO_FAR)
    pickup_time = datetime.combine(parameters.pickup_date, parameters.pickup_time, time_zone)
    if pickup_time < now + timedelta(minutes=MIN_LEAD_MINUTES):
        raise InvalidFieldError("pickup_time", PICKUP_TOO_SOON)
    return pickup_time


def build_car_query(
    parameters: SearchParameters, *, pickup: Location, drop_off: Location, now: datetime
) -> CarQuery:
    is_to_address = drop_off.kind is LocationKind.ADDRESS
    return CarQuery(
        pickup_place_id=pickup.id,
        pickup_latitude=pickup.coordinates.latitude,
        pickup_longitude=pickup.coordinates.longitude,
        pickup_address=pickup.address,
        is_pickup_approximate=pickup.is_approximate,
        drop_off_place_id=drop_off.id,
        drop_off_latitude=drop_off.coordinates.latitude if is_to_address else None,
        drop_off_longitude=drop_off.coordinates.longitude if is_to_address else None,
        drop_off_address=drop_off.address,
        is_drop_off_approximate=drop_off.is_approximate,
        pickup_time=parse_pickup_time(parameters, pickup=pickup, now=now),
        flight_number=parameters.flight_number,
    )


def answers_car_query(ride: Details, query: CarQuery) -> bool:
    """False if the supplier ignored an optional field, and would drive elsewhere or at another time."""
    return (
        isinstance(ride, CarDetails)
        and (ride.pickup.address, ride.drop_off.address) == (query.pickup_address, query.drop_off_address)
        and (query.drop_off_latitude is None or ride.drop_off.kind is LocationKind.ADDRESS)
        and (ride.pickup_time, ride.flight_number) == (query.pickup_time, query.flight_number)
    )

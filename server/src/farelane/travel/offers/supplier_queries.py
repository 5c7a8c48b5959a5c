"""Turns the parameters of GET /offers into a gateway query."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import TypeVar, assert_never
from zoneinfo import ZoneInfo

from farelane.cities.addresses import resolve_place
from farelane.cities.catalog import get_city, get_local_date, get_night_date
from farelane.cities.places import get_location
from farelane.core.errors import InvalidFieldError
from farelane.core.language import LocalizedText
from farelane.core.validation_messages import REQUIRED
from farelane.suppliers.details import TravelType
from farelane.suppliers.schemas import (
    MAX_NIGHT_COUNT,
    FlightQuery,
    HotelQuery,
    MealQuery,
    SearchQuery,
    TrainQuery,
)
from farelane.travel.offers.ride_queries import build_car_query, resolve_stops
from farelane.travel.offers.schemas import SearchParameters

MAX_DAYS_AHEAD = 365

SAME_CITY = LocalizedText(en="Choose two different cities.", zh="出发和到达城市不能相同。")
DATE_PASSED = LocalizedText(en="This date has passed.", zh="该日期已过。")
DATE_TOO_FAR = LocalizedText(en="You can book up to {count} days ahead.", zh="最多可提前 {count} 天预订。")
INVALID_STAY = LocalizedText(en="A stay is 1 to {count} nights.", zh="入住时长为 1 至 {count} 晚。")
TIME_PASSED = LocalizedText(en="This time has passed.", zh="该时间已过。")

Value = TypeVar("Value")


@dataclass(frozen=True)
class ParsedQuery:
    """A gateway query, with the cities and local dates that policy and trip checks read."""

    query: SearchQuery
    city_ids: list[str]
    start_date: date
    end_date: date


def require_field(field: str, value: Value | None) -> Value:
    if value is None:
        raise InvalidFieldError(field, REQUIRED)
    return value


def require_bookable_date(field: str, value: date | None, *, first_date: date) -> date:
    travel_date = require_field(field, value)
    days_ahead = (travel_date - first_date).days
    if days_ahead < 0:
        raise InvalidFieldError(field, DATE_PASSED)
    if days_ahead > MAX_DAYS_AHEAD:
        raise InvalidFieldError(field, DATE_TOO_FAR.interpolate(count=MAX_DAYS_AHEAD))
    return travel_date


def require_endpoint_city_id(field: str, *, city_id: str | None, station_id: str | None) -> str:
    return get_location(station_id).city.id if station_id else require_field(field, city_id)


def parse_route_query(parameters: SearchParameters, now: datetime) -> ParsedQuery:
    origin_id = require_endpoint_city_id(
        "origin_city_id", city_id=parameters.origin_city_id, station_id=parameters.origin_station_id
    )
    destination_id = require_endpoint_city_id(
        "destination_city_id",
        city_id=parameters.destination_city_id,
        station_id=parameters.destination_station_id,
    )
    if origin_id == destination_id:
        raise InvalidFieldError("destination_city_id", SAME_CITY)
    departure_date = require_bookable_date(
        "departure_date", parameters.departure_date, first_date=get_local_date(origin_id, now)
    )
    query: SearchQuery
    if parameters.type is TravelType.TRAIN:
        query = TrainQuery(
            origin_city_id=origin_id, destination_city_id=destination_id, departure_date=departure_date
        )
    else:
        query = FlightQuery(
            origin_city_id=origin_id,
            destination_city_id=destination_id,
            departure_date=departure_date,
            cabin=parameters.cabin,
        )
    return ParsedQuery(query, [origin_id, destination_id], departure_date, departure_date)


def parse_hotel_query(parameters: SearchParameters, now: datetime) -> ParsedQuery:
    city_id = require_field("city_id", parameters.city_id)
    check_in_date = require_bookable_date(
        "check_in_date", parameters.check_in_date, first_date=get_night_date(city_id, now)
    )
    check_out_date = require_field("check_out_date", parameters.check_out_date)
    if not 1 <= (check_out_date - check_in_date).days <= MAX_NIGHT_COUNT:
        raise InvalidFieldError("check_out_date", INVALID_STAY.interpolate(count=MAX_NIGHT_COUNT))
    query = HotelQuery(
        city_id=city_id,
        check_in_date=check_in_date,
        check_out_date=check_out_date,
        hotel_name=parameters.hotel_name,
    )
    if parameters.place_id or parameters.latitude is not None or parameters.longitude is not None:
        point = resolve_place(parameters).coordinates
        query.latitude, query.longitude = point.latitude, point.longitude
    return ParsedQuery(query, [city_id], check_in_date, check_out_date)


def parse_car_query(parameters: SearchParameters, now: datetime) -> ParsedQuery:
    pickup, drop_off = resolve_stops(parameters)
    query = build_car_query(parameters, pickup=pickup, drop_off=drop_off, now=now)
    pickup_date = get_local_date(pickup.city.id, query.pickup_time or now)
    return ParsedQuery(query, [pickup.city.id, drop_off.city.id], pickup_date, pickup_date)


def parse_dining_time(parameters: SearchParameters, *, city_id: str, now: datetime) -> datetime:
    time_zone = ZoneInfo(get_city(city_id).time_zone)
    current_minute = now.astimezone(time_zone).replace(second=0, microsecond=0)
    if parameters.dining_date is None and parameters.dining_time is None:
        return current_minute
    dining_date = require_bookable_date(
        "dining_date", parameters.dining_date, first_date=current_minute.date()
    )
    dining_time = datetime.combine(
        dining_date, require_field("dining_time", parameters.dining_time), time_zone
    )
    if dining_time < current_minute:
        raise InvalidFieldError("dining_time", TIME_PASSED)
    return dining_time


def parse_meal_query(parameters: SearchParameters, now: datetime) -> ParsedQuery:
    centre = resolve_place(parameters)
    dining_time = parse_dining_time(parameters, city_id=centre.city.id, now=now)
    query = MealQuery(
        city_id=centre.city.id,
        latitude=centre.coordinates.latitude,
        longitude=centre.coordinates.longitude,
        dining_time=dining_time,
        diner_count=parameters.diner_count,
    )
    return ParsedQuery(query, [centre.city.id], dining_time.date(), dining_time.date())


def parse_query(parameters: SearchParameters, now: datetime) -> ParsedQuery:
    match parameters.type:
        case TravelType.FLIGHT | TravelType.TRAIN:
            return parse_route_query(parameters, now)
        case TravelType.HOTEL:
            return parse_hotel_query(parameters, now)
        case TravelType.CAR:
            return parse_car_query(parameters, now)
        case TravelType.MEAL:
            return parse_meal_query(parameters, now)
        case _:
            assert_never(parameters.type)

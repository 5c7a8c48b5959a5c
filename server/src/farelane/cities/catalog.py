"""The bundled city list."""

from datetime import date, datetime
from importlib.resources import files
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, TypeAdapter

from farelane.cities.schemas import City, CityTier
from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText

UNKNOWN_CITY = LocalizedText(en="Choose a city from the list.", zh="请从列表中选择城市。")
UNKNOWN_STATION = LocalizedText(en="Choose a station from the list.", zh="请从列表中选择车站。")

CITIES = TypeAdapter(list[City]).validate_json(files("farelane.cities").joinpath("cities.json").read_bytes())
CITY_BY_ID = {city.id: city for city in CITIES}
CITY_BY_STATION_ID = {station.id: city for city in CITIES for station in city.stations}


def get_city(city_id: str) -> City:
    return CITY_BY_ID[city_id]


def get_local_date(city_id: str, instant: datetime) -> date:
    return instant.astimezone(ZoneInfo(get_city(city_id).time_zone)).date()


def is_international_route(origin_city_id: str, destination_city_id: str) -> bool:
    """Hong Kong, Macao and Taiwan count as international, as they do in airlines' fares."""
    return CityTier.OUTSIDE_MAINLAND in (get_city(origin_city_id).tier, get_city(destination_city_id).tier)


def validate_city_id(city_id: str) -> str:
    if city_id not in CITY_BY_ID:
        raise FieldValueError(UNKNOWN_CITY)
    return city_id


def validate_station_id(station_id: str) -> str:
    if station_id not in CITY_BY_STATION_ID:
        raise FieldValueError(UNKNOWN_STATION)
    return station_id


StationId = Annotated[str, AfterValidator(validate_station_id)]
CityId = Annotated[str, AfterValidator(validate_city_id)]

"""The bundled city list. A city is parsed on first use, so that a worker holds only the cities in use."""

import json
from collections.abc import Iterator
from datetime import date, datetime, timedelta
from functools import cache
from importlib.resources import files
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AfterValidator

from farelane.cities.schemas import City, CityTier
from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText

UNKNOWN_CITY = LocalizedText(en="Choose a city from the list.", zh="请从列表中选择城市。")
# How long after midnight a hotel night still belongs to the previous date.
NIGHT_END_OFFSET = timedelta(hours=6)

CITY_JSON_BY_ID: dict[str, bytes] = {
    json.loads(line)["id"]: line
    for line in files("farelane.cities").joinpath("cities.jsonl").read_bytes().splitlines()
}


@cache
def get_city(city_id: str) -> City:
    return City.model_validate_json(CITY_JSON_BY_ID[city_id])


def find_city(city_id: str) -> City | None:
    return get_city(city_id) if city_id in CITY_JSON_BY_ID else None


def iterate_cities() -> Iterator[City]:
    """Parse every city without retaining it. This takes tens of milliseconds, so cache what is derived."""
    return map(City.model_validate_json, CITY_JSON_BY_ID.values())


def serialize_cities() -> bytes:
    return b"[" + b",".join(CITY_JSON_BY_ID.values()) + b"]"


def get_local_date(city_id: str, instant: datetime) -> date:
    return instant.astimezone(ZoneInfo(get_city(city_id).time_zone)).date()


def get_night_date(city_id: str, instant: datetime) -> date:
    """Return the check-in date of the hotel night that is under way, or next, at `instant`."""
    return (instant.astimezone(ZoneInfo(get_city(city_id).time_zone)) - NIGHT_END_OFFSET).date()


def is_international_route(origin_city_id: str, destination_city_id: str) -> bool:
    """Hong Kong, Macao and Taiwan count as international, as they do in airlines' fares."""
    return CityTier.OUTSIDE_MAINLAND in (get_city(origin_city_id).tier, get_city(destination_city_id).tier)


def validate_city_id(city_id: str) -> str:
    if city_id not in CITY_JSON_BY_ID:
        raise FieldValueError(UNKNOWN_CITY)
    return city_id


CityId = Annotated[str, AfterValidator(validate_city_id)]

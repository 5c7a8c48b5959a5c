import math
import re
from collections import Counter
from collections.abc import Iterable
from zoneinfo import available_timezones

import pytest

from farelane.cities.catalog import CITIES, get_city, is_international_route, validate_city_id
from farelane.cities.schemas import CityTier, Coordinates
from farelane.core.errors import FieldValueError

KM_PER_DEGREE = 111
MAINLAND_CITIES = [city for city in CITIES if city.tier is not CityTier.OUTSIDE_MAINLAND]


def find_duplicates(ids: Iterable[str]) -> list[str]:
    return [value for value, count in Counter(ids).items() if count > 1]


def estimate_distance_km(start: Coordinates, end: Coordinates) -> float:
    longitude_scale = math.cos(math.radians(start.latitude))
    return KM_PER_DEGREE * math.hypot(
        start.latitude - end.latitude, (start.longitude - end.longitude) * longitude_scale
    )


def test_city_ids_are_unique():
    assert find_duplicates(city.id for city in CITIES) == []


def test_city_ids_are_slugs():
    assert [city.id for city in CITIES if not re.fullmatch(r"[a-z]+(-[a-z]+)*", city.id)] == []


def test_place_ids_are_globally_unique():
    places = [place for city in CITIES for place in city.airports + city.stations + city.districts]

    assert find_duplicates(place.id for place in places) == []


def test_homonyms_differ_by_region():
    assert find_duplicates(f"{city.name.en}, {city.region.en}" for city in CITIES) == []


def test_pinyin_has_one_syllable_per_character():
    assert [city.id for city in CITIES if len(city.pinyin.split()) != len(city.name.zh)] == []


def test_time_zones_are_iana_zones():
    assert {city.time_zone for city in CITIES} <= available_timezones()


def test_mainland_cities_use_the_shanghai_time_zone():
    assert {city.time_zone for city in MAINLAND_CITIES} == {"Asia/Shanghai"}


@pytest.mark.parametrize(
    ("field", "max_distance_km"), [("airports", 70), ("stations", 35), ("districts", 50)]
)
def test_places_are_near_their_city(field: str, max_distance_km: int):
    distant_place_ids = [
        place.id
        for city in CITIES
        for place in getattr(city, field)
        if estimate_distance_km(city.coordinates, place.coordinates) > max_distance_km
    ]

    assert distant_place_ids == []


def test_every_city_has_two_to_six_districts():
    assert [city.id for city in CITIES if not 2 <= len(city.districts) <= 6] == []


def test_exactly_the_mainland_cities_have_stations():
    assert [city for city in CITIES if city.stations] == MAINLAND_CITIES


def test_tier_1_is_the_four_largest_cities():
    tier_1_ids = {city.id for city in CITIES if city.tier is CityTier.TIER_1}

    assert tier_1_ids == {"beijing", "shanghai", "guangzhou", "shenzhen"}


@pytest.mark.parametrize("city_id", ["hong-kong", "macao", "taipei"])
def test_route_to_hong_kong_macao_or_taiwan_is_international(city_id: str):
    assert is_international_route("shanghai", city_id)


@pytest.mark.parametrize(("city_id", "airport_id"), [("xian", "XIY"), ("chengdu", "TFU")])
def test_airport_in_another_town_belongs_to_the_city_it_serves(city_id: str, airport_id: str):
    assert airport_id in [airport.id for airport in get_city(city_id).airports]


def test_unknown_city_id_is_invalid():
    with pytest.raises(FieldValueError):
        validate_city_id("suzhou")

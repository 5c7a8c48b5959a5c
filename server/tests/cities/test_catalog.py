import re
from collections import Counter
from collections.abc import Iterable
from importlib.resources import files
from zoneinfo import available_timezones

import pytest

from farelane.cities.catalog import get_city, is_international_route, iterate_cities, validate_city_id
from farelane.cities.distances import compute_distance_km
from farelane.cities.schemas import CityTier, NearestAirport
from farelane.core.errors import FieldValueError

CITIES = list(iterate_cities())
MAINLAND_CITIES = [city for city in CITIES if city.tier is not CityTier.OUTSIDE_MAINLAND]


def find_duplicates(ids: Iterable[str]) -> list[str]:
    return [value for value, count in Counter(ids).items() if count > 1]


@pytest.mark.parametrize("encoding", ["gzip", "identity"])
async def test_city_list_has_every_city_in_the_accepted_encoding(admin, encoding):
    response = await admin.client.get("/cities", headers={"Accept-Encoding": encoding})

    assert response.headers.get("Content-Encoding", "identity") == encoding
    assert response.json() == [city.model_dump(mode="json") for city in CITIES]


def test_at_least_300_cities_are_abroad():
    assert len(CITIES) - len(MAINLAND_CITIES) >= 300


@pytest.mark.parametrize(
    ("city_id", "expected_name"),
    [("kunshan", "昆山"), ("hannover", "汉诺威"), ("stuttgart", "斯图加特"), ("dusseldorf", "杜塞尔多夫")],
)
def test_business_destination_is_listed(city_id: str, expected_name: str):
    assert get_city(city_id).name.zh == expected_name


def test_exactly_the_cities_without_an_airport_have_a_nearest_airport():
    assert [city.id for city in CITIES if bool(city.airports) == bool(city.nearest_airport)] == []


def test_nearest_airport_is_the_nearest_on_the_mainland():
    airports = [(city.id, airport) for city in MAINLAND_CITIES for airport in city.airports]

    def compute_nearest_airport(city):
        distance_km, city_id, airport_id = min(
            (compute_distance_km(city.coordinates, airport.coordinates), city_id, airport.id)
            for city_id, airport in airports
        )
        return NearestAirport(id=airport_id, city_id=city_id, distance_km=round(distance_km))

    cities = [city for city in MAINLAND_CITIES if not city.airports]
    assert [city.id for city in cities if city.nearest_airport != compute_nearest_airport(city)] == []


def test_city_ids_are_unique():
    lines = files("farelane.cities").joinpath("cities.jsonl").read_bytes().splitlines()

    assert len(CITIES) == len(lines)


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
    ("field", "max_distance_km"), [("airports", 100), ("stations", 35), ("districts", 50)]
)
def test_places_are_near_their_city(field: str, max_distance_km: int):
    distant_place_ids = [
        place.id
        for city in CITIES
        for place in getattr(city, field)
        if compute_distance_km(city.coordinates, place.coordinates) > max_distance_km
    ]

    assert distant_place_ids == []


def test_every_city_has_one_to_six_districts():
    assert [city.id for city in CITIES if not 1 <= len(city.districts) <= 6] == []


def test_no_city_outside_the_mainland_has_a_station():
    assert [city.id for city in CITIES if city.stations and city.tier is CityTier.OUTSIDE_MAINLAND] == []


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

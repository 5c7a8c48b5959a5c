"""Finds the bundled airports, stations and districts by text or by coordinates."""

import unicodedata
from collections.abc import Iterator
from functools import cache
from typing import Annotated, NamedTuple

from pydantic import AfterValidator, Field

from farelane.cities.catalog import get_city, iterate_cities
from farelane.cities.distances import compute_distance_metres
from farelane.cities.schemas import City, CitySummary, CityTier, Coordinates, Location, LocationKind
from farelane.core.errors import ApiError, FieldValueError
from farelane.core.language import LocalizedText

MAX_RESULT_COUNT = 20
MAX_NEAREST_DISTANCE_METRES = 60_000
# Exceeds `MAX_NEAREST_DISTANCE_METRES`.
MAX_NEAREST_LATITUDE_DEGREES = 0.6
# A large city's suburb can be nearer to a small neighbour's centre than to the city's own places.
DISTANCE_FACTORS = {CityTier.TIER_1: 0.6, CityTier.TIER_2: 0.6}

UNKNOWN_PLACE = LocalizedText(en="Choose a place from the list.", zh="请从列表中选择地点。")
UNKNOWN_STATION = LocalizedText(en="Choose a station from the list.", zh="请从列表中选择车站。")
NAME_TEMPLATES = {
    LocationKind.AIRPORT: LocalizedText(en="{city} {name} Airport", zh="{city}{name}机场"),
    LocationKind.STATION: LocalizedText(en="{name} Railway Station", zh="{name}站"),
    LocationKind.DISTRICT: LocalizedText(en="{name}", zh="{name}"),
}


class OutsideServiceAreaError(ApiError):
    status_code = 422
    code = "outside_service_area"
    message = LocalizedText(
        en="We don't serve your current location. Enter a place instead.",
        zh="当前位置不在服务范围内，请手动输入地点。",
    )


class IndexEntry(NamedTuple):
    """What a search reads of a place, in a fraction of the memory of a `Location`."""

    id: str
    city_id: str
    latitude: float
    longitude: float
    distance_factor: float
    search_text: str


def generate_locations(city: City) -> Iterator[Location]:
    for kind, places in zip(NAME_TEMPLATES, (city.airports, city.stations, city.districts), strict=True):
        for place in places:
            includes_city = place.name.zh.startswith(city.name.zh)
            name = NAME_TEMPLATES[kind].interpolate(city="" if includes_city else city.name, name=place.name)
            name = LocalizedText(en=name.en.strip(), zh=name.zh)
            yield Location(
                id=place.id,
                name=name,
                coordinates=place.coordinates,
                kind=kind,
                city=CitySummary(id=city.id, name=city.name),
                is_approximate=kind is LocationKind.STATION and place.coordinates == city.coordinates,
            )


def normalize_text(text: str) -> str:
    """Drop case, width, accents, spaces and punctuation, so that "xi an" matches "Xi'an"."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text).casefold()))


def build_search_text(location: Location, city: City) -> str:
    """The first two words are the names of `city`."""
    names = [city.name.en, city.name.zh, city.pinyin]
    names += [city.name.en + location.name.en, city.name.zh + location.name.zh]
    aliases = {
        LocationKind.AIRPORT: [location.id],
        LocationKind.STATION: [location.name.zh[:-1] + "火车站", "train"],
    }
    return " ".join(map(normalize_text, names + aliases.get(location.kind, [])))


@cache
def get_place_index() -> dict[str, IndexEntry]:
    return {
        location.id: IndexEntry(
            location.id,
            city.id,
            location.coordinates.latitude,
            location.coordinates.longitude,
            DISTANCE_FACTORS.get(city.tier, 1),
            build_search_text(location, city),
        )
        for city in iterate_cities()
        for location in generate_locations(city)
    }


@cache
def list_locations(city_id: str) -> list[Location]:
    return list(generate_locations(get_city(city_id)))


def get_location(place_id: str) -> Location:
    locations = list_locations(get_place_index()[place_id].city_id)
    return next(location for location in locations if location.id == place_id)


def find_location(place_id: str) -> Location | None:
    return get_location(place_id) if place_id in get_place_index() else None


def search_locations(text: str, *, city_id: str | None) -> list[Location]:
    """Match every word of `text`. An airport code ranks first, then the places of `city_id`.

    An empty `text` lists the places of `city_id`.
    """
    words = [word for word in map(normalize_text, text.split()) if word]
    if not words:
        return list_locations(city_id) if city_id else []
    term = "".join(words)
    matches = [
        entry for entry in get_place_index().values() if all(word in entry.search_text for word in words)
    ]
    matches.sort(
        key=lambda entry: (
            entry.id.casefold() != term,
            entry.city_id != city_id,
            term not in entry.search_text.split()[:2],
        )
    )
    return [get_location(entry.id) for entry in matches[:MAX_RESULT_COUNT]]


def get_nearest_location(coordinates: Coordinates) -> Location:
    # A district follows the station that shares its coordinates in the index, and must win the tie.
    distance_by_entry = {
        entry: compute_distance_metres(coordinates, entry)
        for entry in reversed(get_place_index().values())
        if abs(entry.latitude - coordinates.latitude) < MAX_NEAREST_LATITUDE_DEGREES
    }
    entries = [
        entry for entry, distance in distance_by_entry.items() if distance <= MAX_NEAREST_DISTANCE_METRES
    ]
    if not entries:
        raise OutsideServiceAreaError
    return get_location(min(entries, key=lambda entry: distance_by_entry[entry] * entry.distance_factor).id)


def validate_place_id(place_id: str) -> str:
    if place_id not in get_place_index():
        raise FieldValueError(UNKNOWN_PLACE)
    return place_id


def validate_station_id(station_id: str) -> str:
    location = find_location(station_id)
    if location is None or location.kind is not LocationKind.STATION:
        raise FieldValueError(UNKNOWN_STATION)
    return station_id


StationId = Annotated[str, AfterValidator(validate_station_id)]
PlaceId = Annotated[str, AfterValidator(validate_place_id)]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]

"""Finds the bundled airports, stations and districts by text or by coordinates."""

import unicodedata
from collections.abc import Iterator
from typing import Annotated

from pydantic import AfterValidator, Field

from farelane.cities.catalog import CITIES, get_city
from farelane.cities.distances import compute_distance_metres
from farelane.cities.schemas import City, Coordinates, Location, LocationKind, NearestLocation
from farelane.core.errors import ApiError, FieldValueError
from farelane.core.language import LocalizedText

MAX_RESULT_COUNT = 20
MAX_NEAREST_DISTANCE_METRES = 60_000

UNKNOWN_PLACE = LocalizedText(en="Choose a place from the list.", zh="请从列表中选择地点。")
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


def generate_locations(city: City) -> Iterator[Location]:
    for kind, places in zip(LocationKind, (city.airports, city.stations, city.districts), strict=True):
        for place in places:
            includes_city = place.name.zh.startswith(city.name.zh)
            name = NAME_TEMPLATES[kind].interpolate(city="" if includes_city else city.name, name=place.name)
            name = LocalizedText(en=name.en.strip(), zh=name.zh)
            yield Location(id=place.id, coordinates=place.coordinates, name=name, kind=kind, city=city)


def normalize_text(text: str) -> str:
    """Drop case, width, accents, spaces and punctuation, so that "xi an" matches "Xi'an"."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text).casefold()))


def build_search_text(location: Location) -> str:
    city = get_city(location.city.id)
    names = [city.name.en + location.name.en, city.name.zh + location.name.zh, city.pinyin]
    aliases = {
        LocationKind.AIRPORT: [location.id],
        LocationKind.STATION: [location.name.zh[:-1] + "火车站", "train"],
    }
    return " ".join(map(normalize_text, names + aliases.get(location.kind, [])))


LOCATION_BY_ID = {location.id: location for city in CITIES for location in generate_locations(city)}
SEARCH_TEXT_BY_ID = {place_id: build_search_text(location) for place_id, location in LOCATION_BY_ID.items()}


def search_locations(text: str, *, city_id: str | None) -> list[Location]:
    """Match every word of `text`. An airport code ranks first, then the places of `city_id`.

    An empty `text` lists the places of `city_id`.
    """
    words = [word for word in map(normalize_text, text.split()) if word]
    if not words:
        return [location for location in LOCATION_BY_ID.values() if location.city.id == city_id]
    matches = [
        LOCATION_BY_ID[place_id]
        for place_id, search_text in SEARCH_TEXT_BY_ID.items()
        if all(word in search_text for word in words)
    ]
    matches.sort(
        key=lambda location: (
            location.id.casefold() != "".join(words),
            location.city.id != city_id,
            "".join(words) not in map(normalize_text, (location.city.name.en, location.city.name.zh)),
        )
    )
    return matches[:MAX_RESULT_COUNT]


def get_nearest_location(coordinates: Coordinates) -> NearestLocation:
    distance_metres, place_id = min(
        (compute_distance_metres(coordinates, location.coordinates), location.id)
        for location in LOCATION_BY_ID.values()
    )
    if distance_metres > MAX_NEAREST_DISTANCE_METRES:
        raise OutsideServiceAreaError
    return NearestLocation(place=LOCATION_BY_ID[place_id], distance_metres=distance_metres)


def validate_place_id(place_id: str) -> str:
    if place_id not in LOCATION_BY_ID:
        raise FieldValueError(UNKNOWN_PLACE)
    return place_id


PlaceId = Annotated[str, AfterValidator(validate_place_id)]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]

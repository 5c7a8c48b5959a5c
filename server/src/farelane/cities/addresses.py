"""Turns typed text and points into locations, without geocoding."""

import re
from functools import cache

from farelane.cities.catalog import get_city, iterate_cities
from farelane.cities.distances import compute_distance_km
from farelane.cities.places import (
    Latitude,
    Longitude,
    PlaceId,
    get_location,
    get_nearest_location,
    list_locations,
    normalize_text,
)
from farelane.cities.schemas import Coordinates, Location, LocationKind
from farelane.core.errors import InvalidFieldError
from farelane.core.language import LocalizedText
from farelane.core.schemas import RequestSchema, ShortText
from farelane.core.validation_messages import REQUIRED

NEARBY_NAME = LocalizedText(en="Near {name}", zh="{name}附近")
CITY_REQUIRED = LocalizedText(en="Choose the city of this address.", zh="请选择该地址所在的城市。")
# After a city's name, these make it the name of a street, district or building, as in 南京东路 or 朝阳区.
NAMESAKE_SUFFIX = re.compile("[东西南北中]?(路|街|道|大道|大街)|[区县门]|公园|广场|大厦|市场")


class PlaceReference(RequestSchema):
    """A bundled place, or else an exact point. With `address`, a bundled place is an approximate point."""

    place_id: PlaceId | None = None
    latitude: Latitude | None = None
    longitude: Longitude | None = None
    address: ShortText = ""


def create_address(place: Location, *, address: str, coordinates: Coordinates | None) -> Location:
    """Return an address at `coordinates`, or approximately at `place` if they are None."""
    return Location(
        id=place.id,
        name=LocalizedText.from_text(address or NEARBY_NAME.interpolate(name=place.name)),
        coordinates=coordinates or place.coordinates,
        kind=LocationKind.ADDRESS,
        city=place.city,
        address=address,
        is_approximate=coordinates is None,
    )


def resolve_place(reference: PlaceReference, *, field_prefix: str = "") -> Location:
    """`field_prefix` precedes the field names of `reference` in an error."""
    if reference.place_id:
        place = get_location(reference.place_id)
        return (
            create_address(place, address=reference.address, coordinates=None) if reference.address else place
        )
    if reference.latitude is None:
        field = "place_id" if reference.longitude is None else "latitude"
        raise InvalidFieldError(field_prefix + field, REQUIRED)
    if reference.longitude is None:
        raise InvalidFieldError(f"{field_prefix}longitude", REQUIRED)
    coordinates = Coordinates(latitude=reference.latitude, longitude=reference.longitude)
    return create_address(
        get_nearest_location(coordinates), address=reference.address, coordinates=coordinates
    )


@cache
def list_city_names() -> list[tuple[str, str, str]]:
    """Return each city's id, normalized English name and Chinese name."""
    return [(city.id, normalize_text(city.name.en), city.name.zh) for city in iterate_cities()]


def find_named_city_id(address: str, *, preferred_id: str | None) -> str | None:
    """Return the city that `address` names. Of several, the last is the most specific: 苏州市昆山市."""
    english_parts = [normalize_text(part) for part in address.split(",")]
    matches = []
    for city_id, english_name, chinese_name in list_city_names():
        index = address.find(chinese_name)
        suffix = address[index + len(chinese_name) :]
        starts_address = index == 0 or address[:index].endswith(("省", "自治区"))
        is_named = index >= 0 and (starts_address or suffix.startswith("市"))
        if (is_named and not NAMESAKE_SUFFIX.match(suffix)) or english_name in english_parts:
            matches.append((index + len(chinese_name) if is_named else 0, city_id == preferred_id, city_id))
    return max(matches)[-1] if matches else None


def match_address(address: str, *, city_id: str | None) -> Location:
    """Place `address` at the bundled place that it names, or else at the district nearest the city centre.

    A city that `address` names replaces `city_id`.
    """
    city_id = find_named_city_id(address, preferred_id=city_id) or city_id
    if city_id is None:
        raise InvalidFieldError("city_id", CITY_REQUIRED)
    text, centre = normalize_text(address), get_city(city_id).coordinates

    def is_named(place: Location) -> bool:
        names = (place.name.en, place.name.zh, place.name.zh.removeprefix(place.city.name.zh))
        return any(len(name) > 1 and normalize_text(name) in text for name in names)

    places = list_locations(city_id)
    candidates = [place for place in places if is_named(place)] or [
        place for place in places if place.kind is LocationKind.DISTRICT
    ]
    place = min(candidates, key=lambda place: compute_distance_km(centre, place.coordinates))
    return create_address(place, address=address, coordinates=None)

from enum import StrEnum

from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema


class CityTier(StrEnum):
    TIER_1 = "tier_1"
    TIER_2 = "tier_2"
    TIER_3 = "tier_3"
    OUTSIDE_MAINLAND = "outside_mainland"


class Coordinates(ResponseSchema):
    """WGS-84 degrees."""

    latitude: float
    longitude: float


class Place(ResponseSchema):
    """An airport, station or business district. An airport's `id` is its IATA code."""

    id: str
    name: LocalizedText
    coordinates: Coordinates


class CitySummary(ResponseSchema):
    id: str
    name: LocalizedText


class City(CitySummary):
    pinyin: str
    # The province of a mainland city, otherwise the country or region. It distinguishes homonyms.
    region: LocalizedText
    tier: CityTier
    is_popular: bool
    coordinates: Coordinates
    time_zone: str
    airports: list[Place]
    stations: list[Place]
    districts: list[Place]


class LocationKind(StrEnum):
    AIRPORT = "airport"
    STATION = "station"
    DISTRICT = "district"


class Location(Place):
    """A place with its city, and a name that is clear without the city."""

    kind: LocationKind
    city: CitySummary


class NearestLocation(ResponseSchema):
    place: Location
    distance_metres: int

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


class NearestAirport(ResponseSchema):
    id: str
    city_id: str
    distance_km: int


class City(CitySummary):
    pinyin: str
    # The province of a mainland city, otherwise the country or region. It distinguishes homonyms.
    region: LocalizedText
    tier: CityTier
    is_popular: bool
    coordinates: Coordinates
    time_zone: str
    airports: list[Place]
    # None if the city has an airport. It is in the same country or region as the city.
    nearest_airport: NearestAirport | None
    stations: list[Place]
    districts: list[Place]


class LocationKind(StrEnum):
    AIRPORT = "airport"
    STATION = "station"
    DISTRICT = "district"
    # Typed text, a point, or both.
    ADDRESS = "address"


class Location(Place):
    """A place with its city. The `id` of an address is that of the bundled place that it was matched to."""

    kind: LocationKind
    city: CitySummary
    # What the user typed. Empty for a bundled place and for a point without text.
    address: str = ""
    # True if `coordinates` only indicate the area, so that a driver must go by the text.
    is_approximate: bool = False


class NearestLocation(ResponseSchema):
    place: Location
    distance_metres: int
    # The requested point itself, as an address.
    point: Location

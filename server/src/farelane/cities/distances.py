import math
from typing import Protocol

EARTH_RADIUS_KM = 6371


class Point(Protocol):
    @property
    def latitude(self) -> float: ...

    @property
    def longitude(self) -> float: ...


def compute_distance_km(start: Point, end: Point) -> float:
    """Return the great-circle distance."""
    start_latitude, end_latitude = math.radians(start.latitude), math.radians(end.latitude)
    longitude_delta = math.radians(end.longitude - start.longitude)
    haversine = (
        math.sin((end_latitude - start_latitude) / 2) ** 2
        + math.cos(start_latitude) * math.cos(end_latitude) * math.sin(longitude_delta / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(min(1, math.sqrt(haversine)))


def compute_distance_metres(start: Point, end: Point) -> int:
    return round(compute_distance_km(start, end) * 1000)

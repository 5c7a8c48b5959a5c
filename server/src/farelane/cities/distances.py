import math

from farelane.cities.schemas import Coordinates

EARTH_RADIUS_KM = 6371


def compute_distance_km(start: Coordinates, end: Coordinates) -> float:
    """Return the great-circle distance."""
    start_latitude, end_latitude = math.radians(start.latitude), math.radians(end.latitude)
    longitude_delta = math.radians(end.longitude - start.longitude)
    haversine = (
        math.sin((end_latitude - start_latitude) / 2) ** 2
        + math.cos(start_latitude) * math.cos(end_latitude) * math.sin(longitude_delta / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(haversine))

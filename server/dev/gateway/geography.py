import math
from datetime import date, datetime, time, timedelta, timezone
from zoneinfo import ZoneInfo

from farelane.cities.schemas import City, CitySummary, Coordinates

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


def convert_to_local_time(instant: datetime, city: City) -> datetime:
    """Return `instant` at the fixed UTC offset of `city`, so arithmetic is exact across a DST transition."""
    local_time = instant.astimezone(ZoneInfo(city.time_zone))
    return local_time.replace(tzinfo=timezone(local_time.utcoffset() or timedelta()), fold=0)


def create_local_time(local_date: date, wall_time: time, city: City) -> datetime:
    return convert_to_local_time(datetime.combine(local_date, wall_time, ZoneInfo(city.time_zone)), city)


def summarize_city(city: City) -> CitySummary:
    return CitySummary(id=city.id, name=city.name)

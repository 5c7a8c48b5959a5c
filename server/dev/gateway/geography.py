from datetime import date, datetime, time, timedelta, timezone
from zoneinfo import ZoneInfo

from farelane.cities.schemas import City, CitySummary


def convert_to_local_time(instant: datetime, city: City) -> datetime:
    """Return `instant` at the fixed UTC offset of `city`, so arithmetic is exact across a DST transition."""
    local_time = instant.astimezone(ZoneInfo(city.time_zone))
    return local_time.replace(tzinfo=timezone(local_time.utcoffset() or timedelta()), fold=0)


def create_local_time(local_date: date, wall_time: time, city: City) -> datetime:
    return convert_to_local_time(datetime.combine(local_date, wall_time, ZoneInfo(city.time_zone)), city)


def summarize_city(city: City) -> CitySummary:
    return CitySummary(id=city.id, name=city.name)

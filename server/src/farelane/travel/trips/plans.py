"""The cities and dates of a trip, as it was requested."""

from datetime import date, timedelta
from itertools import pairwise

from farelane.cities.catalog import get_city
from farelane.cities.schemas import CitySummary
from farelane.core.schemas import ResponseSchema

DAY = timedelta(days=1)


def list_dates(start_date: date, end_date: date) -> list[date]:
    """`end_date` is excluded."""
    return [start_date + DAY * index for index in range((end_date - start_date).days)]


class TripLeg(ResponseSchema):
    date: date
    origin: CitySummary
    destination: CitySummary


class TripPlan(ResponseSchema):
    origin_city_id: str
    destination_city_ids: list[str]
    start_date: date
    # The dates of the legs to the second and later destinations.
    onward_dates: list[date]
    end_date: date

    @property
    def city_ids(self) -> list[str]:
        return [self.origin_city_id, *self.destination_city_ids]

    @property
    def legs(self) -> list[TripLeg]:
        """One leg to each destination, then the return, unless the last destination is the origin."""
        routes = pairwise(map(get_city, [*self.city_ids, self.origin_city_id]))
        dates = [self.start_date, *self.onward_dates, self.end_date]
        return [
            TripLeg(date=leg_date, origin=origin, destination=destination)
            for leg_date, (origin, destination) in zip(dates, routes, strict=True)
            if origin.id != destination.id
        ]

    def map_days_to_city_ids(self) -> dict[date, str]:
        """Return the city in which each day ends, or on a day of return the city that is left.

        A day that is spent entirely at the origin has no entry.
        """
        city_id_by_day: dict[date, str] = {}
        legs = self.legs
        for index, leg in enumerate(legs):
            if leg.destination.id == self.origin_city_id:
                city_id_by_day[leg.date] = leg.origin.id
            else:
                city_id_by_day |= dict.fromkeys(
                    list_dates(leg.date, legs[index + 1].date), leg.destination.id
                )
        return city_id_by_day


def map_airport_city_ids(city_ids: list[str]) -> dict[str, str]:
    """Map the city of the nearest airport to each of `city_ids` that has none, unless it is listed itself."""
    return {
        airport.city_id: city_id
        for city_id in city_ids
        if (airport := get_city(city_id).nearest_airport) and airport.city_id not in city_ids
    }

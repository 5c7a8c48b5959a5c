"""Pairs trains into two-leg transfers. Pure functions."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta

from farelane.suppliers.details import SeatAvailability, TrainDetails
from farelane.suppliers.schemas import SupplierOffer

MIN_SAME_STATION_CONNECTION = timedelta(minutes=20)
MIN_CROSS_STATION_CONNECTION = timedelta(minutes=120)
SHORT_CONNECTION_THRESHOLD = timedelta(minutes=30)


def get_train_details(offer: SupplierOffer) -> TrainDetails:
    if not isinstance(offer.details, TrainDetails):
        raise TypeError(f"offer_id={offer.id} has type={offer.details.type}, expected train")
    return offer.details


@dataclass(frozen=True)
class Connection:
    first: SupplierOffer
    second: SupplierOffer

    @property
    def price_fen(self) -> int:
        return self.first.price_fen + self.second.price_fen

    @property
    def duration(self) -> timedelta:
        return self.second.details.ends_at - self.first.details.starts_at

    @property
    def connection_time(self) -> timedelta:
        return self.second.details.starts_at - self.first.details.ends_at

    @property
    def is_same_station(self) -> bool:
        return (
            get_train_details(self.first).arrival.station.id
            == get_train_details(self.second).departure.station.id
        )

    def is_valid(self) -> bool:
        first, second = self.first.details, self.second.details
        return (
            isinstance(first, TrainDetails)
            and isinstance(second, TrainDetails)
            and first.arrival.city.id == second.departure.city.id
            and first.departure.city.id != second.arrival.city.id
            and self.connection_time
            >= (MIN_SAME_STATION_CONNECTION if self.is_same_station else MIN_CROSS_STATION_CONNECTION)
        )

    def dominates(self, other: "Connection") -> bool:
        """True if `self` departs no earlier, arrives no later and costs no more than `other`."""
        return (
            self.first.details.starts_at >= other.first.details.starts_at
            and self.second.details.ends_at <= other.second.details.ends_at
            and self.price_fen <= other.price_fen
        )


def list_cheapest_seats(offers: Iterable[SupplierOffer]) -> list[SupplierOffer]:
    """Return the cheapest available offer of each train. Its other classes would be dominated."""
    offer_by_train: dict[tuple[object, ...], SupplierOffer] = {}
    for offer in sorted(offers, key=lambda offer: offer.price_fen):
        train = get_train_details(offer)
        if train.availability is SeatAvailability.AVAILABLE:
            key = (train.starts_at, train.ends_at, train.departure.station.id, train.arrival.station.id)
            offer_by_train.setdefault(key, offer)
    return list(offer_by_train.values())


def rank_connections(
    first_legs: Iterable[SupplierOffer], second_legs: Iterable[SupplierOffer]
) -> list[Connection]:
    """Return the valid connections that no other dominates, by duration and then price."""
    second_seats_by_city_id: defaultdict[str, list[SupplierOffer]] = defaultdict(list)
    for second in list_cheapest_seats(second_legs):
        second_seats_by_city_id[get_train_details(second).departure.city.id].append(second)
    candidates = (
        Connection(first, second)
        for first in list_cheapest_seats(first_legs)
        for second in second_seats_by_city_id[get_train_details(first).arrival.city.id]
    )
    ranked: list[Connection] = []
    # In this order, a connection can be dominated only by an earlier one.
    for candidate in sorted(
        filter(Connection.is_valid, candidates), key=lambda item: (item.duration, item.price_fen)
    ):
        if not any(connection.dominates(candidate) for connection in ranked):
            ranked.append(candidate)
    return ranked


def limit_connections(ranked: list[Connection], *, max_count: int) -> list[Connection]:
    """Keep the cheapest and the last to depart, and fill `max_count` with the fastest."""
    if len(ranked) <= max_count:
        return ranked
    cheapest = min(ranked, key=lambda connection: connection.price_fen)
    latest = max(ranked, key=lambda connection: connection.first.details.starts_at)
    indexes = sorted(range(len(ranked)), key=lambda index: ranked[index] not in (cheapest, latest))
    return [ranked[index] for index in sorted(indexes[:max_count])]

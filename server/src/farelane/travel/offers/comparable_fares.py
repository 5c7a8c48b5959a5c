"""The fare that a train order's missed savings are measured against."""

from collections.abc import Sequence

from farelane.suppliers.details import SeatAvailability, SeatClass, TrainDetails
from farelane.suppliers.schemas import SupplierOffer

# Classes with the same base class are comparable. A hard seat is no alternative to second class or a bed.
BASE_CLASSES = {
    SeatClass.HARD_SEAT: SeatClass.HARD_SEAT,
    SeatClass.SECOND_CLASS: SeatClass.SECOND_CLASS,
    SeatClass.FIRST_CLASS: SeatClass.SECOND_CLASS,
    SeatClass.BUSINESS: SeatClass.SECOND_CLASS,
    SeatClass.HARD_SLEEPER: SeatClass.HARD_SLEEPER,
    SeatClass.SOFT_SLEEPER: SeatClass.HARD_SLEEPER,
}


def list_lowest_seat_fares(offers: Sequence[SupplierOffer]) -> list[int]:
    """Return, for each train offer of one search, the lowest fare of an available, comparable class."""
    seats = [(offer.details, offer.price_fen) for offer in offers if isinstance(offer.details, TrainDetails)]
    # The last fare of each base class is its lowest.
    lowest_by_class = {
        BASE_CLASSES[train.seat_class]: price_fen
        for train, price_fen in sorted(seats, key=lambda seat: -seat[1])
        if train.availability is SeatAvailability.AVAILABLE
    }
    return [lowest_by_class.get(BASE_CLASSES[train.seat_class], price_fen) for train, price_fen in seats]

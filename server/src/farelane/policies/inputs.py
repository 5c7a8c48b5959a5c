"""The attributes of an offer that the policy check reads."""

from pydantic import BaseModel

from farelane.suppliers.details import (
    Cabin,
    ClassFare,
    FlightDetails,
    MealDetails,
    SeatClass,
    TrainDetails,
    TravelType,
)
from farelane.suppliers.schemas import SupplierOffer


class PolicyInput(BaseModel):
    """Each order stores one, so that a simulation need not parse the much larger offer."""

    type: TravelType
    city_ids: list[str]
    price_fen: int
    unit_count: int
    # Each of these is None unless the travel type has it.
    cabin: Cabin | None
    seat_class: SeatClass | None
    class_fares: list[ClassFare] | None
    diner_count: int | None


def build_policy_input(offer: SupplierOffer) -> PolicyInput:
    details = offer.details
    return PolicyInput(
        type=details.type,
        city_ids=details.city_ids,
        price_fen=offer.price_fen,
        unit_count=details.unit_count,
        cabin=details.cabin if isinstance(details, FlightDetails) else None,
        seat_class=details.seat_class if isinstance(details, TrainDetails) else None,
        class_fares=details.class_fares if isinstance(details, TrainDetails) else None,
        diner_count=details.diner_count if isinstance(details, MealDetails) else None,
    )

from typing import Literal

from pydantic import BaseModel, ConfigDict, Field

from farelane.suppliers.details import TravelType


class GatewayModes(BaseModel):
    """The faults that the fake gateway simulates. The defaults mean normal behaviour."""

    model_config = ConfigDict(extra="forbid")

    write: Literal["normal", "reject", "pending", "timeout_before_booking", "timeout_after_booking"] = (
        "normal"
    )
    # Limits a timeout of `write` to the bookings of one type, so that it hits only some items of a booking.
    timeout_travel_type: TravelType | None = None
    # Applies to searches, repricing and quotes.
    read: Literal["normal", "fail", "timeout"] = "normal"
    # A search omits these suppliers' offers and reports the suppliers as failed.
    failed_supplier_ids: list[str] = []
    # These two apply to repricing, bookings and changes, not to searches.
    price_change_fen: int = 0
    is_sold_out: bool = False
    flight_delay_minutes: int = Field(default=0, ge=0)
    # A waitlist is confirmed this long after it was booked, or never if None.
    waitlist_delay_seconds: int | None = Field(default=30, ge=0, le=30 * 86_400)
    # Train bookings to this city answer `sold_out`. A transfer's destination fails its second leg.
    sold_out_arrival_city_id: str | None = None
    has_no_driver: bool = False
    # If false, no supplier declares a ride feature.
    has_ride_features: bool = True
    # Added to a ride's quote when the ride is completed.
    final_fare_change_fen: int = 0

from typing import Literal

from pydantic import BaseModel, ConfigDict, Field


class GatewayModes(BaseModel):
    """The faults that the fake gateway simulates. The defaults mean normal behaviour."""

    model_config = ConfigDict(extra="forbid")

    write: Literal["normal", "reject", "pending", "timeout_before_booking", "timeout_after_booking"] = (
        "normal"
    )
    # Applies to searches, repricing and quotes.
    read: Literal["normal", "fail", "timeout"] = "normal"
    # A search omits these suppliers' offers and reports the suppliers as failed.
    failed_supplier_ids: list[str] = []
    # These two apply to repricing, bookings and changes, not to searches.
    price_change_fen: int = 0
    is_sold_out: bool = False
    flight_delay_minutes: int = Field(default=0, ge=0)

from datetime import datetime
from uuid import UUID

from farelane.companies.schemas import Person
from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema
from farelane.policies.schemas import Verdict
from farelane.suppliers.details import TravelType
from farelane.suppliers.schemas import Booking, BookingOptions, RejectionReason, RideState, SupplierOffer
from farelane.travel.orders.statuses import CancellationReason, OrderStatus


class OrderView(ResponseSchema):
    id: UUID
    reference: str
    type: TravelType
    title: LocalizedText
    status: OrderStatus
    cancellation_reason: CancellationReason | None
    failure_reason: RejectionReason | None
    booking_id: UUID
    # The employee who answers for the cost. The passenger is the guest, if there is one.
    traveller: Person
    guest_id: UUID | None
    guest_name: str | None
    trip_id: UUID | None
    offer: SupplierOffer
    verdict: Verdict
    policy_reason: str
    price_fen: int
    lowest_price_fen: int
    # The sum of the order's ledger entries. Zero until the supplier confirms.
    net_cost_fen: int
    points_earned: int
    points_spent: int
    cost_centre_name: str | None
    options: BookingOptions
    mail_to_company: bool
    # The orders that waited for one approval, or that share one room, have the same id here.
    approval_id: UUID | None
    shared_room_id: UUID | None
    # Set for a leg of a transfer.
    transfer_city_id: str | None
    booking: Booking | None
    confirmed_at: datetime | None
    created_at: datetime


class OrderSummary(ResponseSchema):
    """A row of the order history, which is a ninth of the size of `OrderView`."""

    id: UUID
    reference: str
    type: TravelType
    title: LocalizedText
    status: OrderStatus
    ride_state: RideState | None
    # With the UTC offset of its own city.
    local_start_time: datetime
    price_fen: int
    net_cost_fen: int
    confirmed_at: datetime | None

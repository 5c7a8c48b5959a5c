from datetime import datetime
from uuid import UUID

from pydantic import Field

from farelane.alternatives.schemas import Alternative
from farelane.approvals.progress import ApprovalProgress
from farelane.companies.schemas import Person
from farelane.core.errors import ErrorResponse
from farelane.core.schemas import Fen, Message, Name, RequestSchema, ResponseSchema, ShortText
from farelane.ledger.schemas import LedgerEntryView
from farelane.offers.schemas import Blocker, Checkout, TransferCheckout
from farelane.orders.models import AmendmentKind, ChangeTerms, OrderEventKind
from farelane.orders.statuses import AmendmentStatus
from farelane.orders.views import OrderView
from farelane.suppliers.schemas import RejectionReason, SeatPreference
from farelane.trips.schemas import TripReference


class BookingForm(RequestSchema):
    # The traveller, if an admin books for an employee.
    employee_id: UUID | None = None
    # The price that the user saw: the offer's, or the sum of a transfer's legs.
    price_fen: Fen
    points_spent: int = Field(default=0, ge=0, strict=True)
    policy_reason: Message = ""
    # These two apply to trains only.
    seat_preference: SeatPreference | None = None
    mail_to_company: bool = False


class OrderForm(BookingForm):
    offer_id: Name
    # For a ride.
    driver_note: ShortText = ""
    # For a meal over the cap: true pays the excess at the table, false asks approval for the full amount.
    pays_excess: bool = False


class TransferForm(BookingForm):
    transfer_id: Name


class RefundForm(RequestSchema):
    quote_id: UUID


class ChangeQuoteForm(RequestSchema):
    offer_id: Name


class ChangeForm(RequestSchema):
    quote_id: UUID
    policy_reason: Message = ""


class OrderEventView(ResponseSchema):
    id: UUID
    kind: OrderEventKind
    actor_name: str | None
    comment: str
    created_at: datetime


class AmendmentView(ResponseSchema):
    id: UUID
    kind: AmendmentKind
    status: AmendmentStatus
    failure_reason: RejectionReason | None
    fee_fen: int
    total_fen: int
    change: ChangeTerms | None


class OrderDetail(OrderView):
    trip: TripReference | None
    history: list[OrderEventView]
    ledger_entries: list[LedgerEntryView]
    approval: ApprovalProgress | None
    # The latest refund or change that was requested.
    amendment: AmendmentView | None
    can_refund: bool
    can_change: bool
    can_withdraw: bool
    can_cancel_waitlist: bool
    # A cancellation of the waitlist was sent, and its result is not known yet.
    is_cancelling_waitlist: bool
    # The other leg of a transfer.
    linked_order: OrderView | None
    # This leg is active, but `linked_order` failed or was cancelled and no other train replaces it.
    is_connection_broken: bool
    # Attached to the rejection. None once it is ordered or off sale, or if the viewer may not order it.
    suggested_alternative: Alternative | None


class RefundQuoteView(ResponseSchema):
    id: UUID
    price_fen: int
    fee_fen: int
    # The price less the fee.
    refund_fen: int
    # Spent points that the traveller gets back, and earned points that they lose.
    points_returned: int
    points_reversed: int
    expires_at: datetime


class ChangeQuoteView(ResponseSchema):
    id: UUID
    change: ChangeTerms
    fee_fen: int
    # The fee plus the fare difference. Negative if the company gets money back.
    total_fen: int
    blocker: Blocker | None
    assignees: list[Person]
    expires_at: datetime


class OrderConflict(ErrorResponse):
    """`checkout` accompanies the code `offer_expired`."""

    checkout: Checkout | None = None


class TransferConflict(ErrorResponse):
    """`checkout` accompanies the code `offer_expired`."""

    checkout: TransferCheckout | None = None


class RefundConflict(ErrorResponse):
    """`quote` accompanies the code `quote_expired`, and `waitlist_confirmed` if the order is refundable."""

    quote: RefundQuoteView | None = None


class ChangeConflict(ErrorResponse):
    """`quote` accompanies the code `quote_expired`."""

    quote: ChangeQuoteView | None = None

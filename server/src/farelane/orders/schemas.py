from datetime import datetime
from uuid import UUID

from pydantic import Field

from farelane.approvals.progress import ApprovalProgress
from farelane.companies.schemas import Person
from farelane.core.errors import ErrorResponse
from farelane.core.schemas import Fen, Message, Name, RequestSchema, ResponseSchema
from farelane.ledger.schemas import LedgerEntryView
from farelane.offers.schemas import Blocker, Checkout
from farelane.orders.models import AmendmentKind, ChangeTerms, OrderEventKind
from farelane.orders.statuses import AmendmentStatus
from farelane.orders.views import OrderView
from farelane.suppliers.schemas import RejectionReason, SeatPreference
from farelane.trips.schemas import TripReference


class OrderForm(RequestSchema):
    offer_id: Name
    # The price that the user saw.
    price_fen: Fen
    points_spent: int = Field(default=0, ge=0, strict=True)
    policy_reason: Message = ""
    # These two apply to trains only.
    seat_preference: SeatPreference | None = None
    mail_to_company: bool = False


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


class RefundConflict(ErrorResponse):
    """`quote` accompanies the code `quote_expired`."""

    quote: RefundQuoteView | None = None


class ChangeConflict(ErrorResponse):
    """`quote` accompanies the code `quote_expired`."""

    quote: ChangeQuoteView | None = None

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from farelane.approvals.schemas import ApprovalProgress
from farelane.companies.schemas import Person
from farelane.core.errors import ErrorResponse
from farelane.core.language import LocalizedText
from farelane.core.schemas import Message, Name, RequestSchema, ResponseSchema
from farelane.ledger.models import EntryKind
from farelane.profiles.schemas import MaskedDocument
from farelane.suppliers.schemas import FeeTier, RejectionReason
from farelane.travel.offers.schemas import Blocker
from farelane.travel.orders.models import Alternative, AmendmentKind, ChangeTerms, HistoryEntryKind
from farelane.travel.orders.schemas import OrderView
from farelane.travel.orders.statuses import AmendmentStatus
from farelane.travel.trips.schemas import TripReference


class RefundForm(RequestSchema):
    quote_id: UUID


class ChangeQuoteForm(RequestSchema):
    offer_id: Name


class ChangeForm(RequestSchema):
    quote_id: UUID
    policy_reason: Message = ""


class HistoryEntryView(ResponseSchema):
    id: UUID
    kind: HistoryEntryKind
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


class LedgerEntryView(ResponseSchema):
    id: UUID
    kind: EntryKind
    amount_fen: int
    posted_at: datetime


class OrderDetail(OrderView):
    trip: TripReference | None
    history: list[HistoryEntryView]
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
    # The pending approval also covers other orders, which a withdrawal cancels too.
    is_approval_shared: bool
    # What the ticket is issued on. None unless the viewer may manage the order.
    document: MaskedDocument | None
    # The other guest of a shared room.
    roommate_name: str | None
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
    # The other guest of a shared room. The refund ends their stay too, and the amounts are the whole room's.
    roommate_name: str | None
    # The other leg of a transfer, which stays booked.
    other_leg_title: LocalizedText | None
    # Spent points that the traveller gets back, and earned points that they lose.
    points_returned: int
    points_reversed: int
    # Earned points that are already spent, which the company is charged for.
    points_charged_back: int
    # What the refund adds to the company's cost. Negative if it gets money back.
    cost_change_fen: int
    expires_at: datetime


class ChangeQuoteView(ResponseSchema):
    id: UUID
    change: ChangeTerms
    fee_fen: int
    # The fee plus the fare difference. Negative if the company gets money back.
    total_fen: int
    blocker: Blocker | None
    # The order's trip, if the new dates are outside it. The order stays on it.
    exceeded_trip: TripReference | None
    assignees: list[Person]
    expires_at: datetime


class RefundConflict(ErrorResponse):
    """`quote` accompanies the code `quote_expired`, and `waitlist_confirmed` if the order is refundable."""

    quote: RefundQuoteView | None = None


class ChangeConflict(ErrorResponse):
    """`quote` accompanies the code `quote_expired`."""

    quote: ChangeQuoteView | None = None


class OrphanReason(StrEnum):
    TRIP_CANCELLED = "trip_cancelled"
    EMPLOYEE_DEACTIVATED = "employee_deactivated"


class OrphanedOrder(OrderView):
    """A valid booking whose trip is cancelled or whose traveller is deactivated."""

    orphan_reason: OrphanReason
    # None if the order is not refundable now.
    fee_tier: FeeTier | None
    # The price less the fee of `fee_tier`. The supplier's quote has the final amount.
    refund_fen: int

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ColumnElement,
    Computed,
    Index,
    UniqueConstraint,
    func,
    select,
    text,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from farelane.companies.models import User
from farelane.core.database import PydanticJson, TenantRecord, create_tenant_foreign_key
from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema
from farelane.ledger.models import NET_COST_FEN, LedgerEntry
from farelane.policies.inputs import PolicyInput, build_policy_input
from farelane.policies.schemas import Verdict
from farelane.suppliers.details import TravelType
from farelane.suppliers.schemas import Booking as SupplierBooking
from farelane.suppliers.schemas import BookingOptions, RejectionReason, SupplierOffer
from farelane.travel.orders.statuses import TRANSITIONS, AmendmentStatus, CancellationReason, OrderStatus

ROUTE_KEY = Computed(
    "(offer #>> '{details,departure,city,id}') || ':' || (offer #>> '{details,arrival,city,id}')",
    persisted=True,
)
# The title of a stay, ride or meal lacks its city.
CITY_NAME = (
    "coalesce(offer #> '{details,hotel}', offer #> '{details,pickup}', offer #> '{details,restaurant}')"
    " #> '{city,name}'"
)
# The limits keep the value within the size of an index entry.
SEARCH_TEXT = Computed(
    "lower(reference || ' ' || left(title ->> 'en', 250) || ' ' || left(title ->> 'zh', 250)"
    " || ' ' || left(coalesce(booking ->> 'confirmation_number', ''), 60)"
    f" || ' ' || left(coalesce(({CITY_NAME} ->> 'en') || ' ' || ({CITY_NAME} ->> 'zh'), ''), 100))",
    persisted=True,
)
# With these in an index, the search of a company's orders reads neither the table nor its JSON values.
SEARCH_COLUMNS = ["user_id", "type", "status", "search_text"]
GUEST_TITLE = LocalizedText(en="{title} (guest: {name})", zh="{title}（访客：{name}）")


class Alternative(ResponseSchema):
    """A cheaper in-policy offer from the same search as an out-of-policy one."""

    # The stored offer's id, which is valid only for the searching user and until the search is deleted.
    id: str
    offer: SupplierOffer
    verdict: Verdict
    # What the company would pay for the chosen offer, less this offer's price. Always positive.
    saving_fen: int


class Booking(TenantRecord, kw_only=True):
    """What one checkout ordered: one order for each item and traveller. Its id is that of its first order."""

    __tablename__ = "bookings"
    __table_args__ = (UniqueConstraint("id", "company_id"), create_tenant_foreign_key("booker_id", "users"))

    booker_id: Mapped[UUID]
    created_at: Mapped[datetime]


class Order(TenantRecord, kw_only=True):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        UniqueConstraint("company_id", "reference"),
        create_tenant_foreign_key("user_id", "users"),
        create_tenant_foreign_key("trip_id", "trips"),
        create_tenant_foreign_key("cost_centre_id", "cost_centres"),
        create_tenant_foreign_key("department_id", "departments"),
        create_tenant_foreign_key("legal_entity_id", "legal_entities"),
        create_tenant_foreign_key("booking_id", "bookings"),
        create_tenant_foreign_key("guest_id", "guests"),
        create_tenant_foreign_key("approval_id", "approvals", closes_cycle=True),
        CheckConstraint("points_spent BETWEEN 0 AND price_fen / 2", name="points_spent"),
        Index("ix_orders_search_columns", "company_id", "id", postgresql_include=SEARCH_COLUMNS),
        Index(None, "ends_at", "company_id"),
        Index(None, "user_id", "id"),
        Index(None, "user_id", "ends_at"),
        Index(None, "fee_warning_due_at", postgresql_where=text("fee_warning_due_at IS NOT NULL")),
        Index(None, "cost_centre_id", "status"),
        Index(None, "approval_id", postgresql_where=text("approval_id IS NOT NULL")),
        Index(None, "shared_room_id", postgresql_where=text("shared_room_id IS NOT NULL")),
        Index(None, "sync_due_at", postgresql_where=text("sync_due_at IS NOT NULL")),
    )

    reference: Mapped[str]
    booking_id: Mapped[UUID] = mapped_column(index=True)
    # The employee who answers for the cost. They are also the passenger, unless there is a guest.
    user_id: Mapped[UUID]
    guest_id: Mapped[UUID | None] = mapped_column(default=None)
    guest_name: Mapped[str | None] = mapped_column(default=None)
    # The approval that the order waited for, which can cover other orders of the booking.
    approval_id: Mapped[UUID | None] = mapped_column(default=None)
    # In a shared room, the id of its first guest's order.
    shared_room_id: Mapped[UUID | None] = mapped_column(default=None)
    trip_id: Mapped[UUID | None] = mapped_column(index=True)
    status: Mapped[OrderStatus]
    cancellation_reason: Mapped[CancellationReason | None] = mapped_column(default=None)
    failure_reason: Mapped[RejectionReason | None] = mapped_column(default=None)
    # Incremented by each change. A quote for an earlier revision is stale.
    revision: Mapped[int] = mapped_column(default=0)

    # `set_offer` writes these together. The plain columns repeat what queries filter and sum by.
    offer: Mapped[SupplierOffer] = mapped_column(PydanticJson(SupplierOffer), init=False)
    verdict: Mapped[Verdict] = mapped_column(PydanticJson(Verdict), init=False)
    # Only the policy simulation reads it.
    policy_input: Mapped[PolicyInput] = mapped_column(
        PydanticJson(PolicyInput), init=False, deferred=True, deferred_raiseload=True
    )
    type: Mapped[TravelType] = mapped_column(init=False)
    title: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText), init=False)
    # What the company pays before points: without a meal's excess, and a completed ride's final fare.
    price_fen: Mapped[int] = mapped_column(init=False)
    # The sum of its changes' fees.
    fees_fen: Mapped[int] = mapped_column(init=False, server_default="0")
    cap_fen: Mapped[int] = mapped_column(init=False)
    in_policy: Mapped[bool] = mapped_column(init=False)
    starts_at: Mapped[datetime] = mapped_column(init=False)
    ends_at: Mapped[datetime] = mapped_column(init=False)
    # "<origin id>:<destination id>", or None for a travel type without a route. Only queries read it.
    route_key: Mapped[str | None] = mapped_column(
        ROUTE_KEY, init=False, deferred=True, deferred_raiseload=True
    )
    search_text: Mapped[str | None] = mapped_column(
        SEARCH_TEXT, init=False, deferred=True, deferred_raiseload=True
    )

    lowest_price_fen: Mapped[int]
    policy_reason: Mapped[str]
    # A snapshot from the time of submission, and whether the decider attached it to a rejection.
    alternative: Mapped[Alternative | None] = mapped_column(PydanticJson(Alternative), default=None)
    is_alternative_suggested: Mapped[bool] = mapped_column(default=False, server_default="false")
    # What the order currently holds: both return to zero when it is refunded, cancelled or fails.
    points_earned: Mapped[int] = mapped_column(default=0)
    points_spent: Mapped[int] = mapped_column(default=0)
    # Earned points that were spent before they were reversed. The ledger charges one fen for each.
    points_charged_back: Mapped[int] = mapped_column(default=0, server_default="0")
    cost_centre_id: Mapped[UUID | None]
    cost_centre_name: Mapped[str | None]
    # The traveller's at the time of booking.
    department_id: Mapped[UUID | None]
    legal_entity_id: Mapped[UUID | None]
    encrypted_passenger: Mapped[bytes]
    options: Mapped[BookingOptions] = mapped_column(
        PydanticJson(BookingOptions), default_factory=BookingOptions, server_default="{}"
    )
    # Whether a train's paper ticket joins the company's monthly batch.
    mail_to_company: Mapped[bool] = mapped_column(default=False, server_default="false")
    # For a leg of a transfer, the city where the two legs meet.
    transfer_city_id: Mapped[str | None] = mapped_column(default=None)
    booking: Mapped[SupplierBooking | None] = mapped_column(PydanticJson(SupplierBooking), default=None)
    sync_due_at: Mapped[datetime | None] = mapped_column(default=None)
    fee_warning_due_at: Mapped[datetime | None] = mapped_column(default=None)
    # The latest fee boundary of the current offer that the traveller was warned of.
    warned_fee_deadline: Mapped[datetime | None] = mapped_column(default=None)
    is_disruption_dismissed: Mapped[bool] = mapped_column(default=False, server_default="false")
    confirmed_at: Mapped[datetime | None] = mapped_column(default=None)
    created_at: Mapped[datetime]

    net_cost_fen: Mapped[int] = query_expression()
    traveller: Mapped[User] = relationship(viewonly=True, lazy="raise", init=False)

    @property
    def passenger_name(self) -> str:
        return self.guest_name or self.traveller.name

    @property
    def supplier_booking_id(self) -> str:
        if self.booking is None:
            raise ValueError(f"order_id={self.id} has no supplier booking in status={self.status}")
        return self.booking.id

    def set_offer(self, offer: SupplierOffer, verdict: Verdict) -> None:
        self.offer = offer
        self.set_cost(offer, verdict)
        self.type = offer.details.type
        title = offer.details.title
        self.title = GUEST_TITLE.interpolate(title=title, name=self.guest_name) if self.guest_id else title
        self.starts_at = offer.details.starts_at
        self.ends_at = offer.details.ends_at

    def set_cost(self, offer: SupplierOffer, verdict: Verdict) -> None:
        """For a completed ride, `offer` is the stored one at the final fare."""
        self.verdict = verdict
        self.policy_input = build_policy_input(offer, verdict.flight_context, fees_fen=verdict.fees_fen)
        self.price_fen = offer.price_fen - verdict.traveller_paid_fen
        self.fees_fen = verdict.fees_fen
        self.cap_fen = verdict.cap_fen
        self.in_policy = verdict.in_policy

    def set_status(self, status: OrderStatus) -> None:
        if status not in TRANSITIONS[self.status]:
            raise ValueError(f"order_id={self.id} cannot go from status={self.status} to status={status}")
        self.status = status


ORDER_NET_COST_FEN = (
    select(NET_COST_FEN)
    .where(LedgerEntry.order_id == Order.id)
    .correlate_except(LedgerEntry)
    .scalar_subquery()
)


class AmendmentKind(StrEnum):
    REFUND = "refund"
    CHANGE = "change"


class ChangeTerms(ResponseSchema):
    """What an order becomes when its change completes."""

    offer: SupplierOffer
    verdict: Verdict
    fare_difference_fen: int
    lowest_price_fen: int
    trip_id: UUID | None
    policy_reason: str


class Amendment(TenantRecord, kw_only=True):
    """A refund or change, from its quote to its result. The booking stays valid until it completes."""

    __tablename__ = "amendments"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        create_tenant_foreign_key("order_id", "orders"),
        Index(
            "uq_amendments_open_per_order",
            "order_id",
            unique=True,
            postgresql_where="status IN ('pending_approval', 'processing')",
        ),
    )

    order_id: Mapped[UUID] = mapped_column(index=True)
    order_revision: Mapped[int]
    kind: Mapped[AmendmentKind]
    status: Mapped[AmendmentStatus] = mapped_column(default=AmendmentStatus.QUOTED)
    failure_reason: Mapped[RejectionReason | None] = mapped_column(default=None)
    supplier_quote_id: Mapped[str]
    fee_fen: Mapped[int]
    expires_at: Mapped[datetime]
    # None for a refund.
    change: Mapped[ChangeTerms | None] = mapped_column(PydanticJson(ChangeTerms), default=None)
    # None while it is only a quote.
    requested_at: Mapped[datetime | None] = mapped_column(default=None)
    created_at: Mapped[datetime]

    def get_change(self) -> ChangeTerms:
        if self.change is None:
            raise ValueError(f"amendment_id={self.id} of kind={self.kind} has no change terms")
        return self.change

    @hybrid_property
    def fare_difference_fen(self) -> int:
        return self.change.fare_difference_fen if self.change else 0

    @fare_difference_fen.inplace.expression
    @classmethod
    def select_fare_difference(cls) -> ColumnElement[int]:
        return func.coalesce(type_coerce(cls.change, JSONB)["fare_difference_fen"].astext.cast(BigInteger), 0)

    @hybrid_property
    def total_fen(self) -> int:
        return self.fee_fen + self.fare_difference_fen


class SupplierOperation(TenantRecord, kw_only=True):
    """A write to the gateway. Its id is the gateway's idempotency key."""

    __tablename__ = "supplier_operations"
    __table_args__ = (
        create_tenant_foreign_key("order_id", "orders"),
        create_tenant_foreign_key("amendment_id", "amendments"),
        Index(None, "lookup_due_at", postgresql_where=text("lookup_due_at IS NOT NULL")),
    )

    order_id: Mapped[UUID] = mapped_column(index=True)
    # Set for a refund or change.
    amendment_id: Mapped[UUID | None]
    # True for the cancellation of a waitlisted booking.
    is_cancellation: Mapped[bool] = mapped_column(default=False, server_default="false")
    # True for a cancellation that is yet to be sent. The job replaces it with an operation that it sends.
    is_queued: Mapped[bool] = mapped_column(default=False, server_default="false")
    deadline: Mapped[datetime]
    # None once the result is applied.
    lookup_due_at: Mapped[datetime | None]


class HistoryEntryKind(StrEnum):
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    APPROVAL_EXPIRED = "approval_expired"
    WAITLISTED = "waitlisted"
    WAITLIST_CANCELLED = "waitlist_cancelled"
    WAITLIST_EXPIRED = "waitlist_expired"
    NO_DRIVER = "no_driver"
    BOOKED = "booked"
    FARE_ADJUSTED = "fare_adjusted"
    BOOKING_FAILED = "booking_failed"
    REFUND_REQUESTED = "refund_requested"
    REFUNDED = "refunded"
    REFUND_FAILED = "refund_failed"
    CHANGE_REQUESTED = "change_requested"
    CHANGED = "changed"
    CHANGE_FAILED = "change_failed"
    SUPPLIER_CANCELLED = "supplier_cancelled"
    CHARGEBACK_SETTLED = "chargeback_settled"


class HistoryEntry(TenantRecord, kw_only=True):
    """One line of an order's history."""

    __tablename__ = "order_events"
    __table_args__ = (create_tenant_foreign_key("order_id", "orders"),)

    order_id: Mapped[UUID] = mapped_column(index=True)
    kind: Mapped[HistoryEntryKind]
    actor_name: Mapped[str | None]
    comment: Mapped[str]
    created_at: Mapped[datetime]

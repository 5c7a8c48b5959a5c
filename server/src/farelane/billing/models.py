from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import PydanticJson, TenantRecord, create_tenant_foreign_key
from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema
from farelane.ledger.models import EntryKind
from farelane.suppliers.details import TravelType


class MailingAddress(ResponseSchema):
    recipient: str
    phone: str
    address: str


class Buyer(ResponseSchema):
    """The company as its invoice names it."""

    name: str
    credit_code: str
    mailing_address: MailingAddress | None


class BillingAccount(TenantRecord, kw_only=True):
    """A company's billing details and settlement progress. Its row lock serializes settlement."""

    __tablename__ = "billing_accounts"
    __table_args__ = (UniqueConstraint("company_id"),)

    mailing_address: Mapped[MailingAddress | None] = mapped_column(PydanticJson(MailingAddress), default=None)
    # The earliest month that is not settled.
    open_month: Mapped[str]
    settlement_due_at: Mapped[datetime] = mapped_column(index=True)


class Bill(TenantRecord, kw_only=True):
    """A closed month. A trigger refuses updates to all but the invoice's issue columns."""

    __tablename__ = "bills"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        UniqueConstraint("company_id", "month"),
        UniqueConstraint("company_id", "sequence_number"),
    )

    month: Mapped[str]
    sequence_number: Mapped[int]
    total_fen: Mapped[int]
    line_count: Mapped[int]
    order_count: Mapped[int]
    closed_at: Mapped[datetime]

    issued_at: Mapped[datetime | None] = mapped_column(default=None)
    # None until issue. Until then the invoice shows the current billing settings.
    buyer: Mapped[Buyer | None] = mapped_column(PydanticJson(Buyer), default=None)
    fapiao_numbers: Mapped[list[str]] = mapped_column(default_factory=list)

    @property
    def invoice_number(self) -> str:
        return f"INV-{self.sequence_number:06}"


class LineCategory(StrEnum):
    """A line's part in the reconciliation. `EARLIER_*` lines belong to orders of earlier months."""

    ORDERS = "orders"
    REFUNDS = "refunds"
    CHANGES = "changes"
    EARLIER_ORDERS = "earlier_orders"
    EARLIER_REFUNDS = "earlier_refunds"
    EARLIER_CHANGES = "earlier_changes"
    FEES = "fees"
    POINTS = "points"


class BillLine(TenantRecord, kw_only=True):
    """An append-only snapshot of a billed ledger entry. `id` is the entry's id, so an entry has one line."""

    __tablename__ = "bill_lines"
    __table_args__ = (
        create_tenant_foreign_key("id", "ledger_entries"),
        create_tenant_foreign_key("bill_id", "bills"),
        Index(None, "bill_id", "id"),
    )

    # The two composite keys imply a key to `companies`, which would add a check for every line.
    company_id: Mapped[UUID] = mapped_column(sort_order=-1)
    bill_id: Mapped[UUID]
    kind: Mapped[EntryKind]
    category: Mapped[LineCategory]
    amount_fen: Mapped[int]
    posted_at: Mapped[datetime]
    order_id: Mapped[UUID]
    order_reference: Mapped[str]
    order_title: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText))
    travel_type: Mapped[TravelType]
    traveller_name: Mapped[str]
    department: Mapped[str]
    legal_entity_id: Mapped[UUID | None]
    legal_entity_name: Mapped[str | None]
    cost_centre_id: Mapped[UUID | None]
    cost_centre_name: Mapped[str | None]
    trip_purpose: Mapped[str | None]
    # A bill that closed without these columns has zero and None.
    estimated_tax_fen: Mapped[int] = mapped_column(server_default="0")
    supplier_name: Mapped[LocalizedText | None] = mapped_column(PydanticJson(LocalizedText))
    ticket_number: Mapped[str | None]
    employee_number: Mapped[str | None]
    cost_centre_code: Mapped[str | None]


class TicketBatch(TenantRecord, kw_only=True):
    """The paper train tickets that one settlement run gathered for mailing."""

    __tablename__ = "ticket_batches"
    __table_args__ = (UniqueConstraint("id", "company_id"), UniqueConstraint("company_id", "month"))

    month: Mapped[str]
    ticket_count: Mapped[int]
    total_fen: Mapped[int]
    created_at: Mapped[datetime]
    # None until mailing or receipt is recorded. Until then the batch shows the current billing settings.
    mailing_address: Mapped[MailingAddress | None] = mapped_column(PydanticJson(MailingAddress), default=None)
    carrier: Mapped[str] = mapped_column(default="")
    tracking_number: Mapped[str | None] = mapped_column(default=None)
    received_at: Mapped[datetime | None] = mapped_column(default=None)
    receiver_name: Mapped[str | None] = mapped_column(default=None)


class BatchTicket(TenantRecord, kw_only=True):
    """One line of a batch's manifest. `id` is the order's id, so a ticket is in one batch."""

    __tablename__ = "batch_tickets"
    __table_args__ = (
        create_tenant_foreign_key("id", "orders"),
        create_tenant_foreign_key("batch_id", "ticket_batches"),
        Index(None, "batch_id", "id"),
    )

    batch_id: Mapped[UUID]
    order_reference: Mapped[str]
    order_title: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText))
    confirmation_number: Mapped[str]
    traveller_name: Mapped[str]
    departure_date: Mapped[date]
    price_fen: Mapped[int]

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, select, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from farelane.companies.models import User
from farelane.core.database import Base, TenantRecord, create_tenant_foreign_key
from farelane.core.language import LocalizedText
from farelane.ledger.models import NET_COST_FEN, LedgerEntry
from farelane.travel.trips.models import Trip

DEFAULT_TITLE = LocalizedText(en="Claim {reference}", zh="报销单 {reference}")


def build_claim_title(reference: str, purpose: str, trip_purpose: str | None) -> LocalizedText:
    text = purpose or trip_purpose
    return LocalizedText.from_text(text) if text else DEFAULT_TITLE.interpolate(reference=reference)


class ClaimStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    PAID = "paid"


EDITABLE_STATUSES = (ClaimStatus.DRAFT, ClaimStatus.REJECTED)


class ExpenseCategory(StrEnum):
    FLIGHT = "flight"
    HOTEL = "hotel"
    TRAIN = "train"
    CAR = "car"
    MEAL = "meal"
    OTHER = "other"


class ReceiptType(StrEnum):
    JPEG = "image/jpeg"
    PDF = "application/pdf"


class Receipt(TenantRecord, kw_only=True):
    """An uploaded file. A user's repeated upload of the same bytes gives the same row."""

    __tablename__ = "receipts"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        UniqueConstraint("company_id", "upload_hash", "user_id"),
        create_tenant_foreign_key("user_id", "users"),
        Index(None, "delete_due_at", postgresql_where=text("delete_due_at IS NOT NULL")),
    )

    user_id: Mapped[UUID]
    # SHA-256 of the bytes as uploaded.
    upload_hash: Mapped[str]
    content_type: Mapped[ReceiptType]
    byte_count: Mapped[int]
    # In pixels. These and `thumbnail` are None for a PDF.
    width: Mapped[int | None]
    height: Mapped[int | None]
    content: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    thumbnail: Mapped[bytes | None] = mapped_column(deferred=True, deferred_raiseload=True)
    # None while a claim item references the receipt.
    delete_due_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class Claim(TenantRecord, kw_only=True):
    __tablename__ = "claims"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        UniqueConstraint("company_id", "reference"),
        create_tenant_foreign_key("user_id", "users"),
        create_tenant_foreign_key("payer_id", "users"),
        create_tenant_foreign_key("trip_id", "trips"),
        CheckConstraint("(status = 'draft') = (submitted_net_cost_fen IS NULL)", name="snapshot"),
        Index(None, "user_id", "id"),
        Index(None, "company_id", "status", "id"),
    )

    reference: Mapped[str]
    user_id: Mapped[UUID]
    status: Mapped[ClaimStatus] = mapped_column(default=ClaimStatus.DRAFT)
    trip_id: Mapped[UUID | None] = mapped_column(default=None)
    purpose: Mapped[str] = mapped_column(default="")
    reimbursable_fen: Mapped[int] = mapped_column(default=0)
    # Both are None for a draft, whose amounts follow the ledger.
    submitted_net_cost_fen: Mapped[int | None] = mapped_column(default=None)
    submitted_at: Mapped[datetime | None] = mapped_column(default=None)
    # None for a paid claim that had nothing to reimburse.
    payer_id: Mapped[UUID | None] = mapped_column(default=None)
    payment_reference: Mapped[str] = mapped_column(default="")
    paid_at: Mapped[datetime | None] = mapped_column(default=None)
    created_at: Mapped[datetime]

    claimant: Mapped[User] = relationship(
        primaryjoin="foreign(Claim.user_id) == User.id", viewonly=True, lazy="raise", init=False
    )
    trip: Mapped[Trip | None] = relationship(viewonly=True, lazy="raise", init=False)

    @property
    def title(self) -> LocalizedText:
        return build_claim_title(self.reference, self.purpose, self.trip.purpose if self.trip else None)

    @property
    def total_fen(self) -> int:
        if self.submitted_net_cost_fen is None:
            raise ValueError(f"claim_id={self.id} is a draft, whose total follows the ledger")
        return self.submitted_net_cost_fen + self.reimbursable_fen


class ClaimOrder(Base, kw_only=True):
    """A company-paid line. The primary key keeps an order in one claim."""

    __tablename__ = "claim_orders"
    __table_args__ = (
        create_tenant_foreign_key("order_id", "orders"),
        create_tenant_foreign_key("claim_id", "claims"),
    )

    order_id: Mapped[UUID] = mapped_column(primary_key=True)
    claim_id: Mapped[UUID] = mapped_column(index=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    # The order's net cost when the claim was last saved.
    saved_net_cost_fen: Mapped[int]


class ClaimItem(TenantRecord, kw_only=True):
    """A line that the claimant paid."""

    __tablename__ = "claim_items"
    __table_args__ = (
        create_tenant_foreign_key("claim_id", "claims"),
        create_tenant_foreign_key("receipt_id", "receipts"),
        CheckConstraint("amount_fen > 0", name="amount"),
        Index(None, "company_id", "invoice_number", postgresql_where=text("invoice_number IS NOT NULL")),
    )

    claim_id: Mapped[UUID] = mapped_column(index=True)
    line_index: Mapped[int]
    expense_date: Mapped[date]
    category: Mapped[ExpenseCategory]
    amount_fen: Mapped[int]
    unit_count: Mapped[int]
    city_id: Mapped[str | None]
    description: Mapped[str]
    invoice_number: Mapped[str | None]
    # None only in a draft.
    receipt_id: Mapped[UUID | None] = mapped_column(index=True)
    # The policy's cap when the claim was last saved. None for a category without one.
    cap_fen: Mapped[int | None]

    receipt: Mapped[Receipt | None] = relationship(viewonly=True, lazy="raise", init=False)

    @property
    def excess_fen(self) -> int:
        return 0 if self.cap_fen is None else max(0, self.amount_fen - self.cap_fen)


CLAIM_NET_COST_FEN = (
    select(NET_COST_FEN)
    .join_from(LedgerEntry, ClaimOrder, LedgerEntry.order_id == ClaimOrder.order_id)
    .where(ClaimOrder.claim_id == Claim.id)
    .correlate(Claim)
    .scalar_subquery()
)

from dataclasses import field
from datetime import date, datetime
from enum import StrEnum
from typing import TYPE_CHECKING, Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Index,
    Text,
    UniqueConstraint,
    cast,
    exists,
    func,
    inspect,
    select,
    text,
)
from sqlalchemy.orm import (
    Mapped,
    MappedSQLExpression,
    column_property,
    mapped_column,
    relationship,
)

from farelane.companies.models import User, build_user_name
from farelane.core.database import Base, PydanticJson, TenantRecord, create_tenant_foreign_key
from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema
from farelane.expenses.documents.document import ReceiptType
from farelane.expenses.documents.invoice import Invoice
from farelane.ledger.models import NET_COST_FEN, LedgerEntry
from farelane.travel.trips.models import Trip

VIEW_GROUP = "view"
DEFAULT_TITLE = LocalizedText(en="Claim {reference}", zh="报销单 {reference}")


def create_view_property(expression: ColumnElement[Any]) -> MappedSQLExpression[Any]:
    """Map a subquery that `undefer_group(VIEW_GROUP)` loads. Unlike an option, it adds no cost to build."""
    return column_property(expression, group=VIEW_GROUP, deferred=True, raiseload=True, expire_on_flush=False)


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
RETURNABLE_STATUSES = (ClaimStatus.SUBMITTED, ClaimStatus.APPROVED)
APPROVED_STATUSES = (ClaimStatus.APPROVED, ClaimStatus.PAID)


class ExpenseCategory(StrEnum):
    FLIGHT = "flight"
    HOTEL = "hotel"
    TRAIN = "train"
    CAR = "car"
    MEAL = "meal"
    OTHER = "other"
    PER_DIEM = "per_diem"
    MILEAGE = "mileage"


class ClaimFlag(StrEnum):
    OVER_CAP = "over_cap"
    # The same file or invoice number is on another item of the claim.
    DUPLICATE = "duplicate"
    # Only in a preview, since it blocks submission.
    ALREADY_CLAIMED = "already_claimed"
    COMPANY_PAID = "company_paid"
    OUTSIDE_TRIP = "outside_trip"
    BUYER_MISMATCH = "buyer_mismatch"
    ABOVE_INVOICE = "above_invoice"
    OTHER_PASSENGER = "other_passenger"


class Meal(StrEnum):
    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    DINNER = "dinner"


class PerDiem(ResponseSchema):
    daily_fen: int
    is_half_day: bool
    provided_meals: list[Meal]
    deduction_fen: int


class Mileage(ResponseSchema):
    distance_metres: int
    fen_per_km: int


class ForeignAmount(ResponseSchema):
    currency: str
    # In units of the currency's last decimal, such as cents or yen.
    amount_minor: int
    decimal_count: int
    is_from_card_statement: bool
    # The company's rate. None with a card statement, and in a draft whose date has no rate.
    yuan_per_unit: str | None


class CompanyCategory(TenantRecord, kw_only=True):
    """A company's own subdivision of `ExpenseCategory.OTHER`."""

    __tablename__ = "company_categories"
    __table_args__ = (UniqueConstraint("id", "company_id"), UniqueConstraint("company_id", "name"))

    name: Mapped[str]
    is_tax_deductible: Mapped[bool] = mapped_column(default=False)
    is_archived: Mapped[bool] = mapped_column(default=False)


class ExchangeRate(TenantRecord, kw_only=True):
    __tablename__ = "exchange_rates"
    __table_args__ = (UniqueConstraint("company_id", "currency", "valid_from"),)

    currency: Mapped[str]
    valid_from: Mapped[date]
    # A decimal number.
    yuan_per_unit: Mapped[str]


class TripDraftCheck(Base, kw_only=True):
    """Records that the job has considered a draft for this traveller of an ended trip."""

    __tablename__ = "trip_draft_checks"
    __table_args__ = (
        create_tenant_foreign_key("trip_id", "trips"),
        create_tenant_foreign_key("user_id", "users"),
    )

    trip_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))


class Receipt(TenantRecord, kw_only=True):
    """An uploaded file. A user's repeated upload of the same bytes gives the same row."""

    __tablename__ = "receipts"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        UniqueConstraint("company_id", "upload_hash", "user_id"),
        create_tenant_foreign_key("user_id", "users"),
        Index(None, "user_id", "id"),
    )

    user_id: Mapped[UUID]
    # SHA-256 of the bytes as uploaded.
    upload_hash: Mapped[str]
    content_type: Mapped[ReceiptType]
    byte_count: Mapped[int]
    # In pixels, of the photo or a PDF's first page. None if there is no `thumbnail`.
    width: Mapped[int | None]
    height: Mapped[int | None]
    # None unless the file is a PDF. A PDF that was stored without it shows one page.
    page_count: Mapped[int | None]
    invoice: Mapped[Invoice | None] = mapped_column(PydanticJson(Invoice))
    # Stored without compression, so that a download can read it in slices.
    content: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    thumbnail: Mapped[bytes | None] = mapped_column(deferred=True, deferred_raiseload=True)
    created_at: Mapped[datetime]


class ReturnNote(ResponseSchema):
    """Why finance last sent a claim back."""

    reviewer_name: str
    comment: str
    returned_at: datetime
    is_resubmitted: bool = False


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
        Index(None, "company_id", "approved_at"),
        create_tenant_foreign_key("legal_entity_id", "legal_entities"),
        create_tenant_foreign_key("department_id", "departments"),
        create_tenant_foreign_key("cost_centre_id", "cost_centres"),
        create_tenant_foreign_key("payment_batch_id", "payment_batches"),
        create_tenant_foreign_key("approval_export_id", "voucher_exports"),
        create_tenant_foreign_key("payment_export_id", "voucher_exports"),
        CheckConstraint(
            "status IN ('approved', 'paid') OR (payment_batch_id IS NULL AND approval_export_id IS NULL)",
            name="approved_if_batched_or_booked",
        ),
        *(
            Index(None, name, postgresql_where=text(f"{name} IS NOT NULL"))
            for name in ("payment_batch_id", "approval_export_id", "payment_export_id")
        ),
    )

    reference: Mapped[str]
    user_id: Mapped[UUID] = mapped_column()
    status: Mapped[ClaimStatus] = mapped_column(default=ClaimStatus.DRAFT)
    trip_id: Mapped[UUID | None] = mapped_column(default=None)
    purpose: Mapped[str] = mapped_column(default="")
    reimbursable_fen: Mapped[int] = mapped_column(default=0)
    # The flags of its items.
    flags: Mapped[list[ClaimFlag]] = mapped_column(ARRAY(Text), default_factory=list, server_default="{}")
    # Both are None for a draft, whose amounts follow the ledger.
    submitted_net_cost_fen: Mapped[int | None] = mapped_column(default=None)
    submitted_at: Mapped[datetime | None] = mapped_column(default=None)
    return_note: Mapped[ReturnNote | None] = mapped_column(PydanticJson(ReturnNote), default=None)
    # The time of the latest approval, and where the claim was charged then.
    approved_at: Mapped[datetime | None] = mapped_column(default=None)
    legal_entity_id: Mapped[UUID | None] = mapped_column(default=None)
    department_id: Mapped[UUID | None] = mapped_column(default=None)
    cost_centre_id: Mapped[UUID | None] = mapped_column(default=None)
    # The open or paid batch that holds the claim.
    payment_batch_id: Mapped[UUID | None] = mapped_column(default=None)
    # The voucher exports that booked its approval and its payment.
    approval_export_id: Mapped[UUID | None] = mapped_column(default=None)
    payment_export_id: Mapped[UUID | None] = mapped_column(default=None)
    # None for a paid claim that had nothing to reimburse.
    payer_id: Mapped[UUID | None] = mapped_column(default=None)
    payment_reference: Mapped[str] = mapped_column(default="")
    paid_at: Mapped[datetime | None] = mapped_column(default=None)
    created_at: Mapped[datetime]

    # What the claim's detail reads. `SELECT_CLAIM_DETAILS` loads these six, and `save_claim` sets them.
    claimant_name: Mapped[str] = create_view_property(build_user_name(user_id))
    payer_name: Mapped[str | None] = create_view_property(build_user_name(payer_id))
    trip_purpose: Mapped[str | None] = create_view_property(
        select(Trip.purpose).where(Trip.id == trip_id).correlate_except(Trip).scalar_subquery()
    )
    if TYPE_CHECKING:
        # Mapped at the end of the module.
        net_cost_fen: int = field(init=False)
        has_orders: bool = field(init=False)
    items: Mapped[list["ClaimItem"]] = relationship(
        order_by="ClaimItem.line_index", viewonly=True, lazy="raise", init=False
    )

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
    """A line that is reimbursed: a receipt, a day's per diem or mileage."""

    __tablename__ = "claim_items"
    __table_args__ = (
        create_tenant_foreign_key("claim_id", "claims"),
        create_tenant_foreign_key("receipt_id", "receipts"),
        create_tenant_foreign_key("company_category_id", "company_categories"),
        CheckConstraint("amount_fen >= 0", name="amount"),
        Index(None, "company_id", "invoice_number", postgresql_where=text("invoice_number IS NOT NULL")),
    )

    claim_id: Mapped[UUID] = mapped_column(index=True)
    line_index: Mapped[int]
    expense_date: Mapped[date]
    category: Mapped[ExpenseCategory]
    company_category_id: Mapped[UUID | None] = mapped_column(default=None)
    # Zero only in a draft.
    amount_fen: Mapped[int]
    # The deductible input VAT in `amount_fen`.
    tax_fen: Mapped[int] = mapped_column(default=0, server_default="0")
    # At most one of these three says how `amount_fen` was calculated.
    foreign_amount: Mapped[ForeignAmount | None] = mapped_column(PydanticJson(ForeignAmount), default=None)
    mileage: Mapped[Mileage | None] = mapped_column(PydanticJson(Mileage), default=None)
    per_diem: Mapped[PerDiem | None] = mapped_column(PydanticJson(PerDiem), default=None)
    unit_count: Mapped[int] = mapped_column(default=1)
    city_id: Mapped[str | None]
    description: Mapped[str] = mapped_column(default="")
    # The number that was read from the receipt, or else the one that was typed.
    invoice_number: Mapped[str | None] = mapped_column(default=None)
    # None for per diem and mileage, and otherwise only in a draft.
    receipt_id: Mapped[UUID | None] = mapped_column(default=None, index=True)
    # The cap and the flags are those of the claim's last save. `cap_fen` is None for a category without one.
    cap_fen: Mapped[int | None] = mapped_column(default=None)
    flags: Mapped[list[ClaimFlag]] = mapped_column(ARRAY(Text), default_factory=list, server_default="{}")

    # Whether another item of the company, in a claim of any status, has the same file or invoice number.
    if TYPE_CHECKING:
        # Mapped at the end of the module.
        is_duplicate_file: bool = field(init=False)
        is_duplicate_invoice: bool = field(init=False)
    receipt: Mapped[Receipt | None] = relationship(viewonly=True, lazy="raise", init=False)
    company_category: Mapped[CompanyCategory | None] = relationship(viewonly=True, lazy="raise", init=False)

    @property
    def invoice(self) -> Invoice | None:
        return self.receipt.invoice if self.receipt else None

    @property
    def service_date(self) -> date:
        """The travel date on a ticket, whatever date was entered."""
        return (self.invoice and self.invoice.travel_date) or self.expense_date

    @property
    def document_keys(self) -> list[str]:
        """What identifies the receipt across claims: its file's hash and its invoice number."""
        return [key for key in (self.receipt and self.receipt.upload_hash, self.invoice_number) if key]

    @property
    def excess_fen(self) -> int:
        return 0 if self.cap_fen is None else max(0, self.amount_fen - self.cap_fen)


REIMBURSABLE_SUM_FEN = cast(func.coalesce(func.sum(Claim.reimbursable_fen), 0), BigInteger)
CLAIM_NET_COST_FEN = (
    select(NET_COST_FEN)
    .join_from(LedgerEntry, ClaimOrder, LedgerEntry.order_id == ClaimOrder.order_id)
    .where(ClaimOrder.claim_id == Claim.id)
    .correlate(Claim)
    .scalar_subquery()
)
OTHER_ITEM, OTHER_RECEIPT = ClaimItem.__table__.alias(), Receipt.__table__.alias()
# The claims of the company's other items that have the same file, or the same invoice number.
OTHER_CLAIM_IDS = (
    select(OTHER_ITEM.c.claim_id)
    .where(OTHER_ITEM.c.company_id == ClaimItem.company_id, OTHER_ITEM.c.id != ClaimItem.id)
    .correlate(ClaimItem, Receipt)
)
FILE_MATCHES = OTHER_CLAIM_IDS.join(OTHER_RECEIPT, OTHER_RECEIPT.c.id == OTHER_ITEM.c.receipt_id).where(
    OTHER_RECEIPT.c.company_id == Receipt.company_id, OTHER_RECEIPT.c.upload_hash == Receipt.upload_hash
)
INVOICE_MATCHES = OTHER_CLAIM_IDS.where(OTHER_ITEM.c.invoice_number == ClaimItem.invoice_number)

inspect(Claim).add_property("net_cost_fen", create_view_property(CLAIM_NET_COST_FEN))
inspect(Claim).add_property(
    "has_orders", create_view_property(exists().where(ClaimOrder.claim_id == Claim.id).correlate(Claim))
)
# A statement that loads these two must join the item's receipt.
inspect(ClaimItem).add_property("is_duplicate_file", create_view_property(FILE_MATCHES.exists()))
inspect(ClaimItem).add_property("is_duplicate_invoice", create_view_property(INVOICE_MATCHES.exists()))

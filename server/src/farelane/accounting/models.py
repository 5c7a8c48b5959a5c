from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import TenantRecord, create_tenant_foreign_key
from farelane.core.language import Language


class AccountCode(TenantRecord, kw_only=True):
    """A code that replaces the default of one entry of the account mapping."""

    __tablename__ = "account_codes"
    __table_args__ = (UniqueConstraint("company_id", "key"),)

    key: Mapped[str]
    code: Mapped[str]


class VoucherSource(StrEnum):
    BILL = "bill"
    CLAIMS = "claims"
    PAYMENTS = "payments"


class VoucherExport(TenantRecord, kw_only=True):
    """The vouchers of one source, month and legal entity. Its lines never change."""

    __tablename__ = "voucher_exports"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        UniqueConstraint("company_id", "sequence_number"),
        create_tenant_foreign_key("legal_entity_id", "legal_entities"),
        Index(None, "company_id", "month"),
    )

    sequence_number: Mapped[int]
    source: Mapped[VoucherSource]
    month: Mapped[str]
    legal_entity_id: Mapped[UUID | None]
    entity_name: Mapped[str]
    book_code: Mapped[str]
    # Of the file's name and the generic layout's headings.
    language: Mapped[Language]
    voucher_count: Mapped[int]
    # The sum of the bill's lines, the claims or the payments. A bill's can be negative.
    total_fen: Mapped[int]
    creator_name: Mapped[str]
    created_at: Mapped[datetime]
    voided_at: Mapped[datetime | None] = mapped_column(default=None)

    @property
    def reference(self) -> str:
        return f"JV-{self.sequence_number:06}"


class VoucherLine(TenantRecord, kw_only=True):
    __tablename__ = "voucher_lines"
    __table_args__ = (
        create_tenant_foreign_key("export_id", "voucher_exports"),
        CheckConstraint("amount_fen <> 0", name="amount"),
        Index(None, "export_id", "id"),
    )

    export_id: Mapped[UUID]
    voucher_number: Mapped[int]
    line_number: Mapped[int]
    voucher_date: Mapped[date]
    summary: Mapped[str]
    account_code: Mapped[str]
    # Positive for a debit, and negative for a credit.
    amount_fen: Mapped[int]
    cost_centre_code: Mapped[str]
    employee_number: Mapped[str]
    employee_name: Mapped[str]
    supplier_code: Mapped[str]

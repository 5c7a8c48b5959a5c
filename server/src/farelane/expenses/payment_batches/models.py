from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import TenantRecord, create_tenant_foreign_key


class PaymentBatchStatus(StrEnum):
    OPEN = "open"
    PAID = "paid"
    CANCELLED = "cancelled"


class PaymentBatch(TenantRecord, kw_only=True):
    """One legal entity's transfers. Its rows, amounts and accounts are fixed at creation."""

    __tablename__ = "payment_batches"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        UniqueConstraint("company_id", "sequence_number"),
        create_tenant_foreign_key("legal_entity_id", "legal_entities"),
    )

    sequence_number: Mapped[int]
    status: Mapped[PaymentBatchStatus] = mapped_column(default=PaymentBatchStatus.OPEN)
    legal_entity_id: Mapped[UUID | None]
    payer_name: Mapped[str]
    row_count: Mapped[int]
    claim_count: Mapped[int]
    total_fen: Mapped[int]
    failed_row_count: Mapped[int] = mapped_column(default=0)
    paid_fen: Mapped[int] = mapped_column(default=0)
    payment_reference: Mapped[str] = mapped_column(default="")
    creator_name: Mapped[str]
    created_at: Mapped[datetime]
    closed_at: Mapped[datetime | None] = mapped_column(default=None)

    @property
    def reference(self) -> str:
        return f"PAY-{self.sequence_number:06}"


class PaymentRow(TenantRecord, kw_only=True):
    """One person's transfer, with a copy of their account."""

    __tablename__ = "payment_rows"
    __table_args__ = (
        UniqueConstraint("batch_id", "user_id"),
        create_tenant_foreign_key("batch_id", "payment_batches"),
        create_tenant_foreign_key("user_id", "users"),
        Index(None, "batch_id", "id"),
    )

    batch_id: Mapped[UUID]
    # The position in the bank's file, from 1.
    row_number: Mapped[int]
    user_id: Mapped[UUID]
    employee_name: Mapped[str]
    employee_number: Mapped[str]
    claim_count: Mapped[int]
    amount_fen: Mapped[int]
    encrypted_bank_details: Mapped[bytes]
    account_label: Mapped[str]
    account_revision: Mapped[int]
    is_account_changed: Mapped[bool]
    is_failed: Mapped[bool] = mapped_column(default=False)

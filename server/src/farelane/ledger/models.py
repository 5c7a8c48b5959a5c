from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Index, UniqueConstraint, cast, func
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import TenantRecord, create_tenant_foreign_key


class EntryKind(StrEnum):
    CHARGE = "charge"
    REFUND = "refund"
    SUPPLIER_FEE = "supplier_fee"
    FARE_DIFFERENCE = "fare_difference"
    POINTS_REDEMPTION = "points_redemption"


class LedgerEntry(TenantRecord, kw_only=True):
    """An amount that the company owes, or is owed if negative. A trigger refuses updates and deletes."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        create_tenant_foreign_key("order_id", "orders"),
        CheckConstraint("amount_fen <> 0", name="amount"),
        Index(None, "company_id", "posted_at"),
        Index(
            "uq_ledger_entries_once_per_order",
            "order_id",
            "kind",
            unique=True,
            postgresql_where="kind IN ('charge', 'refund')",
        ),
    )

    order_id: Mapped[UUID] = mapped_column(index=True)
    kind: Mapped[EntryKind]
    amount_fen: Mapped[int]
    posted_at: Mapped[datetime]


# The one definition of net cost, for orders, trips, claims, bills and reports.
NET_COST_FEN = cast(func.coalesce(func.sum(LedgerEntry.amount_fen), 0), BigInteger)

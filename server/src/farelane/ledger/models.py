from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import TenantRecord, create_tenant_foreign_key, sum_integers
from farelane.suppliers.details import TravelType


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
    # The input VAT in `amount_fen`, calculated from the price because the ledger has no invoice.
    estimated_tax_fen: Mapped[int] = mapped_column(default=0, server_default="0")
    posted_at: Mapped[datetime]


# The one definition of net cost, for orders, trips, claims, bills and reports.
NET_COST_FEN = sum_integers(LedgerEntry.amount_fen)

# These allow an index-only scan. In the table, a company's rows are interleaved with other companies'.
COVERED_COLUMNS = [
    "month",
    "user_id",
    "type",
    "department_id",
    "cost_centre_id",
    "route_key",
    "in_policy",
    "violation_kinds",
    "spend_fen",
    "is_counted",
    "savings_fen",
    "missed_savings_fen",
]


class ReportEntry(TenantRecord, kw_only=True):
    """A ledger entry with what reports filter, group and sum by, so that a report needs no join.

    Read-only: the triggers in `report_entries.py` write the rows.
    """

    __tablename__ = "report_entries"
    __table_args__ = (
        Index("ix_report_entries_period", "company_id", "posted_at", postgresql_include=COVERED_COLUMNS),
        Index("ix_report_entries_violations", "company_id", "posted_at", postgresql_where="NOT in_policy"),
        Index(None, "company_id", "order_id"),
        Index(None, "user_id", "posted_at"),
        Index(None, "cost_centre_id", "posted_at", postgresql_include=["spend_fen"]),
        Index(None, "department_id", "posted_at"),
    )

    order_id: Mapped[UUID]
    posted_at: Mapped[datetime]
    # "YYYY-MM", in the company's time zone.
    month: Mapped[str]
    spend_fen: Mapped[int]

    user_id: Mapped[UUID]
    type: Mapped[TravelType]
    department_id: Mapped[UUID | None]
    cost_centre_id: Mapped[UUID | None]
    route_key: Mapped[str | None]
    trip_id: Mapped[UUID | None]
    in_policy: Mapped[bool]
    # None for an order in policy.
    violation_kinds: Mapped[list[str] | None]

    # True for the charge of an order that is not refunded, so for one entry of each valid order.
    is_counted: Mapped[bool]
    # Both are None unless `is_counted`.
    savings_fen: Mapped[int | None]
    missed_savings_fen: Mapped[int | None]


class ReportSubtotal(TenantRecord, kw_only=True):
    """A part of the sums of one month's report entries in one group. A group's rows add up to its totals.

    The triggers only append, so concurrent bookings wait for no shared row. A job merges the rows.
    """

    __tablename__ = "report_subtotals"
    __table_args__ = (Index(None, "company_id", "dimension", "month"),)

    month: Mapped[str]
    dimension: Mapped[str]
    key: Mapped[str]
    entry_count: Mapped[int]
    spend_fen: Mapped[int]
    order_count: Mapped[int]
    in_policy_count: Mapped[int]
    savings_fen: Mapped[int]
    missed_savings_fen: Mapped[int]

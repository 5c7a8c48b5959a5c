from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import PydanticJson, TenantRecord, create_tenant_foreign_key
from farelane.reports.schemas import ReportDefinition
from farelane.suppliers.details import TravelType

# These allow an index-only scan. In the table, a company's rows are interleaved with other companies'.
COVERED_COLUMNS = [
    "month",
    "user_id",
    "type",
    "department",
    "cost_centre_id",
    "route_key",
    "in_policy",
    "violation_kinds",
    "spend_fen",
    "is_counted",
    "savings_fen",
    "missed_savings_fen",
]


class SavedReport(TenantRecord, kw_only=True):
    """A customised report that is private to its author."""

    __tablename__ = "saved_reports"
    __table_args__ = (create_tenant_foreign_key("user_id", "users"), UniqueConstraint("user_id", "name"))

    user_id: Mapped[UUID]
    name: Mapped[str]
    definition: Mapped[ReportDefinition] = mapped_column(PydanticJson(ReportDefinition))
    created_at: Mapped[datetime]


class ReportEntry(TenantRecord, kw_only=True):
    """A ledger entry with what reports filter, group and sum by, so that a report needs no join.

    Read-only: triggers on `ledger_entries` and `orders` copy the rows from the view `report_entry_values`.
    """

    __tablename__ = "report_entries"
    __table_args__ = (
        Index("ix_report_entries_period", "company_id", "posted_at", postgresql_include=COVERED_COLUMNS),
        Index(None, "company_id", "order_id"),
        Index(None, "user_id", "posted_at"),
    )

    order_id: Mapped[UUID]
    posted_at: Mapped[datetime]
    # "YYYY-MM", in the company's time zone.
    month: Mapped[str]
    spend_fen: Mapped[int]

    user_id: Mapped[UUID]
    type: Mapped[TravelType]
    department: Mapped[str]
    cost_centre_id: Mapped[UUID | None]
    route_key: Mapped[str | None]
    in_policy: Mapped[bool]
    # None for an order in policy.
    violation_kinds: Mapped[list[str] | None]

    # True for the charge of an order that is not refunded, so for one entry of each valid order.
    is_counted: Mapped[bool]
    # Both are None unless `is_counted`.
    savings_fen: Mapped[int | None]
    missed_savings_fen: Mapped[int | None]

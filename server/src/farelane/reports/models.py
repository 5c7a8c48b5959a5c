from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import PydanticJson, TenantRecord, create_tenant_foreign_key
from farelane.reports.schemas import ReportDefinition


class SavedReport(TenantRecord, kw_only=True):
    """A customised report that is private to its author."""

    __tablename__ = "saved_reports"
    __table_args__ = (create_tenant_foreign_key("user_id", "users"), UniqueConstraint("user_id", "name"))

    user_id: Mapped[UUID]
    name: Mapped[str]
    definition: Mapped[ReportDefinition] = mapped_column(PydanticJson(ReportDefinition))
    created_at: Mapped[datetime]

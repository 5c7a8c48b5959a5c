from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from farelane.audit.actions import AuditAction, AuditCategory
from farelane.audit.fields import AuditField, AuditValue
from farelane.core.database import PydanticJson, TenantRecord, create_tenant_foreign_key
from farelane.core.language import LocalizedText


# An import creates 100,000 of these, which a Pydantic model would validate one by one.
@dataclass(slots=True)
class AuditChange:
    field: AuditField
    # None if the field was empty or the subject did not exist.
    before: AuditValue
    after: AuditValue


class AuditEntry(TenantRecord, kw_only=True):
    """One action of an admin or approver. A trigger refuses updates and deletes."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        create_tenant_foreign_key("actor_id", "users"),
        Index(None, "company_id", "id"),
        Index(None, "company_id", "category", "id"),
        Index(None, "actor_id", "id"),
        Index(None, "subject_id", "id"),
    )

    actor_id: Mapped[UUID]
    # Names are copied, so that renaming or deleting a record does not alter its entries.
    actor_name: Mapped[str]
    action: Mapped[AuditAction]
    category: Mapped[AuditCategory]
    # Both are None if the subject is the company as a whole. `action` determines the table.
    subject_id: Mapped[UUID | None]
    subject_name: Mapped[LocalizedText | None] = mapped_column(PydanticJson(LocalizedText))
    changes: Mapped[list[AuditChange]] = mapped_column(PydanticJson(list[AuditChange]))
    created_at: Mapped[datetime]

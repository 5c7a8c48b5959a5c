from datetime import datetime
from uuid import UUID

from farelane.audit.actions import AuditAction, AuditCategory
from farelane.audit.models import AuditChange
from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema


class AuditEntryView(ResponseSchema):
    id: UUID
    actor_id: UUID
    actor_name: str
    action: AuditAction
    category: AuditCategory
    subject_id: UUID | None
    subject_name: LocalizedText | None
    changes: list[AuditChange]
    created_at: datetime


class RevisionView(ResponseSchema):
    revision: int

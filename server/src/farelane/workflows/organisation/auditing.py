from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import Snapshot
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.models import Department, Grade, LegalEntity, User
from farelane.core.topics import Topic, publish_topic


def audit_change(
    session: AsyncSession,
    action: AuditAction,
    record: Department | Grade | LegalEntity,
    *,
    admin: User,
    now: datetime,
    **snapshots: Snapshot,
) -> None:
    """`snapshots` are `before` and `after`. Profiles show the record, so the apps refetch them."""
    subject = Subject(record.id, record.name)
    record_audit_entry(session, action, actor=admin, subject=subject, now=now, **snapshots)
    publish_topic(session, Topic.PROFILE, [admin.company_id])

"""Writes entries in the caller's transaction, so that an entry exists only if its action commits."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import CATEGORY_BY_ACTION, AuditAction
from farelane.audit.fields import AuditField, AuditValue, Snapshot
from farelane.audit.models import AuditChange, AuditEntry
from farelane.companies.models import User
from farelane.core.language import LocalizedText


@dataclass(frozen=True)
class Subject:
    id: UUID
    name: LocalizedText | str


def list_changes(before: Snapshot, after: Snapshot) -> list[AuditChange]:
    return [
        AuditChange(field=field, before=read_value(before, field), after=read_value(after, field))
        for field in {**after, **before}
        if read_value(before, field) != read_value(after, field)
    ]


def record_audit_entry(
    session: AsyncSession,
    action: AuditAction,
    *,
    actor: User,
    now: datetime,
    subject: Subject | None = None,
    before: Snapshot | None = None,
    after: Snapshot | None = None,
) -> None:
    """Store the fields that differ. If `before` and `after` are both given and equal, store no entry."""
    changes = list_changes(before or {}, after or {})
    if before and after and not changes:
        return
    session.add(
        AuditEntry(
            company_id=actor.company_id,
            actor_id=actor.id,
            actor_name=actor.name,
            action=action,
            category=CATEGORY_BY_ACTION[action],
            subject_id=subject.id if subject else None,
            subject_name=LocalizedText.from_text(subject.name) if subject else None,
            changes=changes,
            created_at=now,
        )
    )


def read_value(snapshot: Snapshot, field: AuditField) -> AuditValue:
    value = snapshot.get(field)
    return None if value in ("", []) else value

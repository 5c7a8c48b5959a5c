"""Writes entries in the caller's transaction, so that an entry exists only if its action commits."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import CATEGORY_BY_ACTION, AuditAction
from farelane.audit.fields import AuditField, AuditValue, Snapshot
from farelane.audit.models import AuditChange, AuditEntry
from farelane.companies.models import User
from farelane.core.database import generate_id
from farelane.core.language import LocalizedText


@dataclass(frozen=True)
class Subject:
    id: UUID
    name: LocalizedText | str


def list_changes(before: Snapshot, after: Snapshot) -> list[AuditChange]:
    values = ((field, read_value(before, field), read_value(after, field)) for field in {**after, **before})
    return [AuditChange(field, old, new) for field, old, new in values if old != new]


def build_audit_values(
    action: AuditAction,
    *,
    actor: User,
    now: datetime,
    subject: Subject | None = None,
    before: Snapshot | None = None,
    after: Snapshot | None = None,
) -> dict[str, Any]:
    """Return the column values of an entry, for a bulk insert."""
    return {
        "id": generate_id(),
        "company_id": actor.company_id,
        "actor_id": actor.id,
        "actor_name": actor.name,
        "action": action,
        "category": CATEGORY_BY_ACTION[action],
        "subject_id": subject.id if subject else None,
        "subject_name": LocalizedText.from_text(subject.name) if subject else None,
        "changes": list_changes(before or {}, after or {}),
        "created_at": now,
    }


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
    values = build_audit_values(action, actor=actor, now=now, subject=subject, before=before, after=after)
    if values["changes"] or not (before and after):
        session.add(AuditEntry(**values))


def read_value(snapshot: Snapshot, field: AuditField) -> AuditValue:
    value = snapshot.get(field)
    return None if value in ("", []) else value

"""The audit entries of integrations. They name the URL's host, but hold neither its path nor the secret."""

from dataclasses import dataclass
from datetime import datetime

import httpx
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.models import User
from farelane.core.encryption import decrypt_model
from farelane.core.language import LocalizedText
from farelane.settings import Settings
from farelane.webhooks.models import Endpoint, Integration, IntegrationSystem

SUBJECT_NAMES = {
    IntegrationSystem.OA: LocalizedText(en="Office automation", zh="OA 系统"),
    IntegrationSystem.FINANCE: LocalizedText(en="Finance", zh="财务系统"),
    IntegrationSystem.COLLABORATION: LocalizedText(en="Collaboration", zh="协同办公"),
}


@dataclass(frozen=True)
class IntegrationCapture:
    endpoint: Endpoint
    snapshot: Snapshot


def capture_integration(settings: Settings, integration: Integration) -> IntegrationCapture:
    endpoint = decrypt_model(settings, Endpoint, integration.encrypted_endpoint)
    snapshot: Snapshot = {
        AuditField.WEBHOOK_FORMAT: integration.format,
        AuditField.WEBHOOK_HOST: httpx.URL(endpoint.url).host,
        AuditField.WEBHOOK_EVENTS: integration.events,
        AuditField.WEBHOOK_LANGUAGE: integration.language,
    }
    return IntegrationCapture(endpoint, snapshot)


def audit_integration(
    session: AsyncSession,
    integration: Integration,
    *,
    admin: User,
    before: IntegrationCapture | None,
    after: IntegrationCapture | None,
    now: datetime,
) -> None:
    """`before` is None for a connection, and `after` for a disconnection."""
    action = AuditAction.INTEGRATION_CONNECTED if after else AuditAction.INTEGRATION_DISCONNECTED
    new_values = dict(after.snapshot) if after else {}
    if before and after:
        action = AuditAction.INTEGRATION_UPDATED
        if before.endpoint.url != after.endpoint.url:
            new_values[AuditField.IS_URL_CHANGED] = True
        if before.endpoint.secret != after.endpoint.secret:
            new_values[AuditField.IS_SECRET_CHANGED] = True
    record_audit_entry(
        session,
        action,
        actor=admin,
        subject=Subject(integration.id, SUBJECT_NAMES[integration.system]),
        before=before.snapshot if before else None,
        after=new_values,
        now=now,
    )

"""Connecting and disconnecting a system."""

from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.revision import require_revision
from farelane.companies.access import lock_company
from farelane.companies.models import User
from farelane.core.encryption import encrypt_model
from farelane.core.errors import InvalidFieldError
from farelane.core.language import LocalizedText
from farelane.core.validation_messages import REQUIRED
from farelane.settings import Settings
from farelane.webhooks.addresses import AddressRefusedError, parse_webhook_url, resolve_allowed_addresses
from farelane.webhooks.auditing import audit_integration, capture_integration
from farelane.webhooks.formats import RULES_BY_FORMAT, SecretRequirement
from farelane.webhooks.models import Endpoint, Integration, IntegrationSystem, WebhookDelivery
from farelane.webhooks.notices import publish_integration_change
from farelane.webhooks.queries import select_integration
from farelane.webhooks.schemas import IntegrationForm
from farelane.webhooks.signatures import is_standard_secret

INVALID_STANDARD_SECRET = LocalizedText(
    en="Generate a secret, or enter one that is whsec_ and 24 to 64 bytes in Base64.",
    zh="请生成密钥，或输入 whsec_ 加 24 至 64 字节 Base64 编码的密钥。",
)


async def validate_address(settings: Settings, url: str) -> None:
    try:
        await resolve_allowed_addresses(parse_webhook_url(url), settings.webhook_allowed_networks)
    except AddressRefusedError as error:
        raise InvalidFieldError("webhook_url", error.text) from error


def merge_endpoint(form: IntegrationForm, stored: Endpoint) -> Endpoint:
    """Take from `stored` the values that `form` omits."""
    url = form.webhook_url or stored.url
    if not url:
        raise InvalidFieldError("webhook_url", REQUIRED)
    secret = stored.secret if form.secret is None else form.secret
    requirement = RULES_BY_FORMAT[form.format].secret_requirement
    if requirement is SecretRequirement.REQUIRED and not is_standard_secret(secret):
        raise InvalidFieldError("secret", INVALID_STANDARD_SECRET)
    return Endpoint(url=url, secret="" if requirement is SecretRequirement.UNUSED else secret)


async def save_integration(
    session: AsyncSession,
    settings: Settings,
    *,
    admin: User,
    system: IntegrationSystem,
    form: IntegrationForm,
    revision: int | None,
    now: datetime,
) -> None:
    # The lookup precedes the first statement, so that it holds no connection and no lock.
    if form.webhook_url:
        await validate_address(settings, form.webhook_url)
    await require_revision(admin, session, revision)
    await lock_company(session, admin.company_id)
    integration = await session.scalar(select_integration(admin.company_id, system))
    before = capture_integration(settings, integration) if integration else None
    stored = Endpoint(url="", secret="")
    if integration is None:
        integration = Integration(
            company_id=admin.company_id, system=system, next_send_at=now, created_at=now
        )
    elif before and integration.format is form.format:
        stored = before.endpoint
    integration.encrypted_endpoint = encrypt_model(settings, merge_endpoint(form, stored))
    integration.format = form.format
    integration.events = [event.value for event in form.events]
    integration.language = form.language
    session.add(integration)
    after = capture_integration(settings, integration)
    audit_integration(session, integration, admin=admin, before=before, after=after, now=now)
    publish_integration_change(session, admin.company_id)


async def delete_integration(
    session: AsyncSession, settings: Settings, *, admin: User, system: IntegrationSystem, now: datetime
) -> None:
    """Delete the integration with its log and its unsent deliveries."""
    await lock_company(session, admin.company_id)
    # FOR UPDATE waits for the transactions that are adding a delivery.
    integration = await session.scalar(select_integration(admin.company_id, system).with_for_update())
    if integration is None:
        return
    before = capture_integration(settings, integration)
    audit_integration(session, integration, admin=admin, before=before, after=None, now=now)
    await session.execute(delete(WebhookDelivery).where(WebhookDelivery.integration_id == integration.id))
    await session.delete(integration)
    publish_integration_change(session, admin.company_id)

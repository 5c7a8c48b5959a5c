"""Adds deliveries to the business transaction, so that an event is sent only if that commits."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema
from farelane.webhooks.models import Integration, WebhookDelivery, WebhookEventType
from farelane.webhooks.payloads import EventPayload

LOCKED_INTEGRATIONS_KEY = "locked_integrations"


@dataclass(frozen=True)
class EventContent:
    data: ResponseSchema
    message: LocalizedText


def build_delivery(
    integration: Integration, event_type: WebhookEventType, content: EventContent, *, now: datetime
) -> WebhookDelivery:
    payload = EventPayload(
        type=event_type, timestamp=now, company_id=integration.company_id, data=content.data
    )
    return WebhookDelivery(
        company_id=integration.company_id,
        integration_id=integration.id,
        event_type=event_type,
        payload=payload.model_dump_json(),
        message=content.message,
        due_at=now,
        created_at=now,
    )


async def lock_integrations(session: AsyncSession, company_id: UUID) -> Sequence[Integration]:
    """The lock lasts for the transaction, so its further events reuse the result."""
    integrations_by_company_id: dict[UUID, Sequence[Integration]] = session.info.setdefault(
        LOCKED_INTEGRATIONS_KEY, {}
    )
    if company_id not in integrations_by_company_id:
        # FOR KEY SHARE keeps a concurrent disconnection from failing this transaction's foreign key.
        integrations = await session.scalars(
            select(Integration)
            .where(Integration.company_id == company_id)
            .with_for_update(read=True, key_share=True)
            .execution_options(autoflush=False)
        )
        integrations_by_company_id[company_id] = integrations.all()
    return integrations_by_company_id[company_id]


async def enqueue_event(
    session: AsyncSession,
    event_type: WebhookEventType,
    load_content: Callable[[], Awaitable[EventContent]],
    *,
    company_id: UUID,
    now: datetime,
) -> None:
    """Add a delivery for each subscribed integration. Without one, `load_content` is not called."""
    integrations = await lock_integrations(session, company_id)
    if subscribers := [integration for integration in integrations if event_type in integration.events]:
        content = await load_content()
        session.add_all(
            build_delivery(integration, event_type, content, now=now) for integration in subscribers
        )

"""Leases due deliveries and records their attempts. Lock an integration before any of its deliveries."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.webhooks.formats import RULES_BY_FORMAT
from farelane.webhooks.models import (
    DeliveryAttempt,
    DeliveryStatus,
    Integration,
    WebhookDelivery,
    WebhookEventType,
)
from farelane.webhooks.notices import notify_failure, publish_integration_change
from farelane.webhooks.queries import build_flag_filter

RETRY_DELAYS = (timedelta(seconds=30), timedelta(minutes=5), timedelta(minutes=30))
# Longer than any `webhook_timeout_seconds`. It expires only if the sending process has stopped.
LEASE_DURATION = timedelta(minutes=1)
MAX_STORED_ATTEMPT_COUNT = 20


@dataclass(frozen=True)
class LeasedDelivery:
    """A delivery whose integration is leased until `integration.next_send_at`."""

    integration: Integration
    delivery: WebhookDelivery


async def lease_deliveries(session: AsyncSession, *, limit: int, now: datetime) -> list[LeasedDelivery]:
    """Lease up to `limit` idle integrations, each with its longest-due delivery."""
    is_due = WebhookDelivery.due_at <= now
    integrations = await session.scalars(
        select(Integration)
        .where(Integration.next_send_at <= now)
        .where(exists().where(WebhookDelivery.integration_id == Integration.id, is_due))
        .order_by(Integration.next_send_at)
        .limit(limit)
        .with_for_update(skip_locked=True, key_share=True)
    )
    leases = []
    for integration in integrations.all():
        # This statement's snapshot follows the lock, so it omits what another process has just sent.
        delivery = await session.scalar(
            select(WebhookDelivery)
            .where(WebhookDelivery.integration_id == integration.id, is_due)
            .order_by(WebhookDelivery.due_at, WebhookDelivery.id)
            .limit(1)
        )
        if delivery:
            integration.next_send_at = now + LEASE_DURATION
            leases.append(LeasedDelivery(integration, delivery))
    return leases


async def record_attempt(
    session: AsyncSession, lease: LeasedDelivery, attempt: DeliveryAttempt, *, now: datetime
) -> None:
    """Store `attempt` and release the lease, unless the integration was deleted or leased again meanwhile."""
    integration = await session.get(Integration, lease.integration.id, with_for_update={"key_share": True})
    if integration is None or integration.next_send_at != lease.integration.next_send_at:
        return
    integration.next_send_at = now + RULES_BY_FORMAT[integration.format].min_interval
    delivery = await session.get_one(WebhookDelivery, lease.delivery.id)
    delivery.attempts = [*delivery.attempts, attempt][-MAX_STORED_ATTEMPT_COUNT:]
    if attempt.error is None:
        finish_delivery(delivery, DeliveryStatus.SUCCEEDED)
    elif delivery.event_type is WebhookEventType.TEST:
        finish_delivery(delivery, DeliveryStatus.FAILED)
    elif delivery.retry_count < len(RETRY_DELAYS):
        delivery.due_at = now + RETRY_DELAYS[delivery.retry_count]
        delivery.retry_count += 1
    else:
        # An outage notifies once, however many deliveries it fails.
        if not await has_flagged_delivery(session, integration):
            await notify_failure(session, integration, error=attempt.error, now=now)
        finish_delivery(delivery, DeliveryStatus.FAILED)
        delivery.is_flagged = True
    publish_integration_change(session, integration.company_id)


def finish_delivery(delivery: WebhookDelivery, status: DeliveryStatus) -> None:
    delivery.status = status
    delivery.due_at = None


async def has_flagged_delivery(session: AsyncSession, integration: Integration) -> bool:
    return bool(await session.scalar(select(exists().where(build_flag_filter(integration)))))

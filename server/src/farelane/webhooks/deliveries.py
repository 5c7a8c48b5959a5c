"""What an admin does with the delivery log."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.core.database import match_constants
from farelane.core.errors import require_found
from farelane.core.idempotency import IdempotentRequest, reserve_idempotency_key
from farelane.core.language import LocalizedText
from farelane.core.pagination import PageRequest, RowPage, fetch_newest_first
from farelane.webhooks.models import (
    DeliveryStatus,
    Integration,
    IntegrationSystem,
    WebhookDelivery,
    WebhookEventType,
)
from farelane.webhooks.notices import publish_integration_change
from farelane.webhooks.outbox import EventContent, build_delivery
from farelane.webhooks.payloads import EmployeeData, TestData
from farelane.webhooks.queries import build_flag_filter, select_integration

TEST_MESSAGE = LocalizedText(en="Test message\nSent by {name}", zh="测试消息\n由 {name} 发送")


async def lock_integration(session: AsyncSession, company_id: UUID, system: IntegrationSystem) -> Integration:
    statement = select_integration(company_id, system).with_for_update(key_share=True)
    return require_found(await session.scalar(statement))


async def list_deliveries(
    session: AsyncSession,
    *,
    company_id: UUID,
    system: IntegrationSystem,
    status: DeliveryStatus | None,
    page: PageRequest,
) -> RowPage[WebhookDelivery]:
    integration_id = (
        select_integration(company_id, system).with_only_columns(Integration.id).scalar_subquery()
    )
    statement = select(WebhookDelivery).where(WebhookDelivery.integration_id == integration_id)
    if status:
        statement = statement.where(match_constants(WebhookDelivery.status, [status]))
    return await fetch_newest_first(session, WebhookDelivery, statement, page)


async def create_test_delivery(
    session: AsyncSession,
    *,
    admin: User,
    system: IntegrationSystem,
    idempotency: IdempotentRequest,
    now: datetime,
) -> WebhookDelivery:
    integration = await lock_integration(session, admin.company_id, system)
    content = EventContent(
        TestData(system=system, sender=EmployeeData.model_validate(admin)),
        TEST_MESSAGE.interpolate(name=admin.name),
    )
    delivery = build_delivery(integration, WebhookEventType.TEST, content, now=now)
    previous_id = await reserve_idempotency_key(
        session, idempotency, user_id=admin.id, company_id=admin.company_id, resource_id=delivery.id, now=now
    )
    if previous_id:
        return require_found(await session.get(WebhookDelivery, previous_id))
    session.add(delivery)
    return delivery


async def requeue_deliveries(
    session: AsyncSession, integration: Integration, condition: ColumnElement[bool], *, now: datetime
) -> None:
    """Make the matching deliveries due, with a full set of retries. `integration` must be locked."""
    await session.execute(
        update(WebhookDelivery)
        .where(condition)
        .values(status=DeliveryStatus.PENDING, due_at=now, retry_count=0, is_flagged=False)
    )
    publish_integration_change(session, integration.company_id)


async def redeliver_event(
    session: AsyncSession, *, company_id: UUID, delivery_id: UUID, now: datetime
) -> None:
    statement = (
        select(Integration)
        .join(WebhookDelivery, WebhookDelivery.integration_id == Integration.id)
        .where(WebhookDelivery.id == delivery_id, Integration.company_id == company_id)
        .with_for_update(key_share=True, of=Integration)
    )
    integration = require_found(await session.scalar(statement))
    await requeue_deliveries(session, integration, WebhookDelivery.id == delivery_id, now=now)


async def redeliver_flagged_events(
    session: AsyncSession, *, company_id: UUID, system: IntegrationSystem, now: datetime
) -> None:
    integration = await lock_integration(session, company_id, system)
    await requeue_deliveries(session, integration, build_flag_filter(integration), now=now)


async def dismiss_flagged_events(
    session: AsyncSession, *, company_id: UUID, system: IntegrationSystem
) -> None:
    integration = await lock_integration(session, company_id, system)
    await session.execute(
        update(WebhookDelivery).where(build_flag_filter(integration)).values(is_flagged=False)
    )
    publish_integration_change(session, company_id)

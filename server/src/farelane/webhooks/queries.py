from uuid import UUID

import httpx
from sqlalchemy import ColumnElement, Select, and_, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.core.encryption import decrypt_model
from farelane.settings import Settings
from farelane.webhooks.formats import RULES_BY_FORMAT
from farelane.webhooks.models import (
    DeliveryStatus,
    Endpoint,
    Integration,
    IntegrationSystem,
    WebhookDelivery,
    WebhookEventType,
)
from farelane.webhooks.schemas import (
    SUBSCRIBABLE_EVENTS,
    FormatOption,
    IntegrationCatalog,
    IntegrationState,
    IntegrationView,
    SystemView,
)

MASK = "••••"
VISIBLE_SUFFIX_LENGTH = 4
# The suffix of a shorter value would reveal too much of it.
MIN_LENGTH_FOR_SUFFIX = 20


def mask_value(value: str) -> str:
    return MASK + value[-VISIBLE_SUFFIX_LENGTH:] if len(value) >= MIN_LENGTH_FOR_SUFFIX else MASK


def mask_url(value: str) -> str:
    url = httpx.URL(value)
    return f"{url.scheme}://{url.netloc.decode()}/{mask_value(url.raw_path.decode())}"


def select_integration(company_id: UUID, system: IntegrationSystem) -> Select[Integration]:
    return select(Integration).where(Integration.company_id == company_id, Integration.system == system)


def build_flag_filter(integration: Integration | type[Integration]) -> ColumnElement[bool]:
    """Match the flagged deliveries of one `integration`, or of the enclosing query's if given the class."""
    return and_(
        WebhookDelivery.company_id == integration.company_id,
        WebhookDelivery.integration_id == integration.id,
        WebhookDelivery.is_flagged,
    )


def build_integration_view(
    settings: Settings,
    integration: Integration,
    *,
    flagged_count: int,
    is_retrying: bool,
    has_failed_test: bool,
) -> IntegrationView:
    endpoint = decrypt_model(settings, Endpoint, integration.encrypted_endpoint)
    unflagged_state = IntegrationState.RETRYING if is_retrying else IntegrationState.CONNECTED
    return IntegrationView(
        format=integration.format,
        events=integration.events,
        language=integration.language,
        masked_url=mask_url(endpoint.url),
        masked_secret=mask_value(endpoint.secret) if endpoint.secret else None,
        state=IntegrationState.FAILED if flagged_count or has_failed_test else unflagged_state,
        flagged_count=flagged_count,
    )


async def get_catalog(session: AsyncSession, settings: Settings, company_id: UUID) -> IntegrationCatalog:
    statement = select(
        Integration,
        select(func.count()).where(build_flag_filter(Integration)).correlate(Integration).scalar_subquery(),
        exists().where(
            WebhookDelivery.integration_id == Integration.id,
            WebhookDelivery.due_at.is_not(None),
            WebhookDelivery.retry_count > 0,
        ),
        # A failed test is not flagged, so it decides the state until another delivery finishes.
        select(
            and_(
                WebhookDelivery.event_type == WebhookEventType.TEST,
                WebhookDelivery.status == DeliveryStatus.FAILED,
            )
        )
        .where(WebhookDelivery.integration_id == Integration.id, WebhookDelivery.due_at.is_(None))
        .order_by(WebhookDelivery.id.desc())
        .limit(1)
        .scalar_subquery(),
    ).where(Integration.company_id == company_id)
    view_by_system = {
        integration.system: build_integration_view(
            settings,
            integration,
            flagged_count=flagged_count,
            is_retrying=is_retrying,
            has_failed_test=bool(has_failed_test),
        )
        for integration, flagged_count, is_retrying, has_failed_test in await session.execute(statement)
    }
    return IntegrationCatalog(
        systems=[
            SystemView(system=system, integration=view_by_system.get(system)) for system in IntegrationSystem
        ],
        formats=[
            FormatOption(format=webhook_format, secret_requirement=rules.secret_requirement)
            for webhook_format, rules in RULES_BY_FORMAT.items()
        ],
        events=SUBSCRIBABLE_EVENTS,
    )

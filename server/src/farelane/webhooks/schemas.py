from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from farelane.core.errors import FieldValueError
from farelane.core.language import Language, LocalizedText
from farelane.core.schemas import RequestSchema, ResponseSchema
from farelane.webhooks.addresses import parse_webhook_url
from farelane.webhooks.formats import SecretRequirement
from farelane.webhooks.models import (
    DeliveryAttempt,
    DeliveryStatus,
    IntegrationSystem,
    WebhookEventType,
    WebhookFormat,
)

SUBSCRIBABLE_EVENTS: list[WebhookEventType] = [
    event for event in WebhookEventType if event is not WebhookEventType.TEST
]
NO_EVENTS = LocalizedText(en="Choose at least one event.", zh="请至少选择一个事件。")


def validate_url(value: str) -> str:
    parse_webhook_url(value)
    return value


def normalize_events(events: list[WebhookEventType]) -> list[WebhookEventType]:
    if subscribed_events := [event for event in SUBSCRIBABLE_EVENTS if event in events]:
        return subscribed_events
    raise FieldValueError(NO_EVENTS)


class IntegrationForm(RequestSchema):
    format: WebhookFormat
    # None keeps the stored value of these two, if `format` is unchanged. An empty secret removes it.
    webhook_url: Annotated[str, StringConstraints(max_length=2000), AfterValidator(validate_url)] | None = (
        None
    )
    secret: Annotated[str, StringConstraints(max_length=200)] | None = None
    events: Annotated[list[WebhookEventType], Field(max_length=100), AfterValidator(normalize_events)]
    language: Language


class DeliveryView(ResponseSchema):
    id: UUID
    event_type: WebhookEventType
    # The first line is a heading.
    message: LocalizedText
    status: DeliveryStatus
    is_flagged: bool
    attempts: list[DeliveryAttempt]
    due_at: datetime | None
    created_at: datetime


class IntegrationState(StrEnum):
    CONNECTED = "connected"
    RETRYING = "retrying"
    FAILED = "failed"


class IntegrationView(ResponseSchema):
    format: WebhookFormat
    masked_url: str
    masked_secret: str | None
    events: list[WebhookEventType]
    language: Language
    state: IntegrationState
    flagged_count: int


class SystemView(ResponseSchema):
    system: IntegrationSystem
    # None until the system is connected.
    integration: IntegrationView | None


class FormatOption(ResponseSchema):
    format: WebhookFormat
    secret_requirement: SecretRequirement


class IntegrationCatalog(ResponseSchema):
    systems: list[SystemView]
    formats: list[FormatOption]
    events: list[WebhookEventType]

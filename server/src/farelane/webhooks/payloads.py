"""The public contract of the Standard Webhooks format. Fields may be added, but not renamed or removed.

Each domain's `webhooks.py` defines its `data`.
Those models repeat fields of the app's responses on purpose: a new response field must not reach a webhook.
"""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import SerializeAsAny

from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema
from farelane.webhooks.models import IntegrationSystem, WebhookEventType


class EmployeeData(ResponseSchema):
    id: UUID
    name: str
    email: str
    department: str


class CostCentreData(ResponseSchema):
    id: UUID
    code: str
    name: str


class NamedData(ResponseSchema):
    id: str
    name: LocalizedText


class TestData(ResponseSchema):
    system: IntegrationSystem
    sender: EmployeeData


class EventPayload(ResponseSchema):
    type: WebhookEventType
    timestamp: datetime
    company_id: UUID
    currency: Literal["CNY"] = "CNY"
    data: SerializeAsAny[ResponseSchema]

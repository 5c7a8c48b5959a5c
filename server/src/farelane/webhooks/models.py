from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import PydanticJson, TenantRecord, create_tenant_foreign_key
from farelane.core.language import Language, LocalizedText
from farelane.core.schemas import ResponseSchema


class IntegrationSystem(StrEnum):
    OA = "oa"
    FINANCE = "finance"
    COLLABORATION = "collaboration"


class WebhookFormat(StrEnum):
    STANDARD = "standard"
    DINGTALK = "dingtalk"
    WECOM = "wecom"
    FEISHU = "feishu"
    SLACK = "slack"


class WebhookEventType(StrEnum):
    TRIP_SUBMITTED = "trip.submitted"
    TRIP_APPROVED = "trip.approved"
    TRIP_REJECTED = "trip.rejected"
    TRIP_CANCELLED = "trip.cancelled"
    APPROVAL_REQUESTED = "approval.requested"
    APPROVAL_CLOSED = "approval.closed"
    ORDER_BOOKED = "order.booked"
    ORDER_CHANGED = "order.changed"
    ORDER_REFUNDED = "order.refunded"
    ORDER_CANCELLED = "order.cancelled"
    ORDER_FAILED = "order.failed"
    CLAIM_SUBMITTED = "claim.submitted"
    CLAIM_APPROVED = "claim.approved"
    CLAIM_REJECTED = "claim.rejected"
    CLAIM_PAID = "claim.paid"
    BILL_CLOSED = "bill.closed"
    BILL_INVOICE_ISSUED = "bill.invoice_issued"
    # Sent on request, whatever the subscriptions.
    TEST = "integration.test"


class Endpoint(BaseModel):
    """Stored encrypted. The URL of a chat robot contains its access token."""

    url: str
    # Empty for unsigned requests.
    secret: str


class Integration(TenantRecord, kw_only=True):
    __tablename__ = "integrations"
    __table_args__ = (UniqueConstraint("id", "company_id"), UniqueConstraint("company_id", "system"))

    system: Mapped[IntegrationSystem]
    format: Mapped[WebhookFormat] = mapped_column(init=False)
    encrypted_endpoint: Mapped[bytes] = mapped_column(init=False)
    # Values of `WebhookEventType`.
    events: Mapped[list[str]] = mapped_column(init=False)
    # The language of chat messages.
    language: Mapped[Language] = mapped_column(init=False)
    # No request starts earlier. It is a lease during an attempt, and the format's rate limit after one.
    next_send_at: Mapped[datetime]
    created_at: Mapped[datetime]


class DeliveryStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class DeliveryAttempt(ResponseSchema):
    attempted_at: datetime
    # None if there was no HTTP response.
    status_code: int | None
    # None for a success.
    error: LocalizedText | None


class WebhookDelivery(TenantRecord, kw_only=True):
    """The outbox entry and the log entry of one event for one integration. `id` is the message id."""

    __tablename__ = "webhook_deliveries"
    __table_args__ = (
        create_tenant_foreign_key("integration_id", "integrations"),
        CheckConstraint("(status = 'pending') = (due_at IS NOT NULL)", name="due_at"),
        Index(None, "integration_id", "id"),
        Index(
            "ix_webhook_deliveries_unsuccessful",
            "integration_id",
            "status",
            "id",
            postgresql_where=text("status <> 'succeeded'"),
        ),
        Index(None, "integration_id", "due_at", "id", postgresql_where=text("due_at IS NOT NULL")),
        Index("ix_webhook_deliveries_flagged", "company_id", postgresql_where=text("is_flagged")),
        Index(None, "created_at"),
    )

    integration_id: Mapped[UUID]
    event_type: Mapped[WebhookEventType]
    # The Standard Webhooks body. As text, it is identical in every attempt.
    payload: Mapped[str]
    # The text of the chat formats and of the log.
    message: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText))
    status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.PENDING)
    # The retries scheduled since the delivery was created or redelivered.
    retry_count: Mapped[int] = mapped_column(default=0)
    # Oldest first.
    attempts: Mapped[list[DeliveryAttempt]] = mapped_column(
        PydanticJson(list[DeliveryAttempt]), default_factory=list
    )
    # True from the failure of the last retry until an admin redelivers or dismisses it.
    is_flagged: Mapped[bool] = mapped_column(default=False)
    due_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

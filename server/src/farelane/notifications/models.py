from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import PydanticJson, TenantRecord, create_tenant_foreign_key
from farelane.core.language import LocalizedText


class NotificationKind(StrEnum):
    ACTION_REQUIRED = "action_required"
    SUCCESS = "success"
    FAILURE = "failure"
    INFORMATION = "information"


class TargetType(StrEnum):
    """The screen that a notification opens. Each value is the path of its deep link."""

    ORDER = "orders"
    TICKET = "tickets"
    TRIP = "trips"
    CLAIM = "expenses"
    APPROVAL = "approvals"
    BANK_ACCOUNT = "bank-account"
    PAYOUTS = "admin/payouts"
    BILL = "admin/bills"
    TICKET_BATCH = "admin/ticket-batches"
    COST_CENTRES = "admin/cost-centres"
    EMPLOYEES = "admin/employees"
    INTEGRATION = "admin/integrations"


class Notification(TenantRecord, kw_only=True):
    """An in-app notification, and the outbox entry of its mail."""

    __tablename__ = "notifications"
    __table_args__ = (
        create_tenant_foreign_key("user_id", "users"),
        Index(None, "user_id", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
        Index(None, "link_path", postgresql_where=text("kind = 'action_required' AND NOT is_read")),
        Index(None, "mail_due_at", postgresql_where=text("mail_due_at IS NOT NULL")),
    )

    user_id: Mapped[UUID]
    kind: Mapped[NotificationKind]
    title: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText))
    body: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText))
    # The deep link's path, such as "orders/<id>".
    link_path: Mapped[str | None]
    is_read: Mapped[bool] = mapped_column(default=False)
    # The mails of other notifications do not wait behind this one.
    is_routine: Mapped[bool] = mapped_column(default=False, server_default="false")
    mail_due_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

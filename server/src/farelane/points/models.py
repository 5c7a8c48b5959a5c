from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import PydanticJson, TenantRecord, create_tenant_foreign_key
from farelane.core.language import LocalizedText


class PointsKind(StrEnum):
    EARN = "earn"
    SPEND = "spend"
    REVERSE = "reverse"


class PointsTransaction(TenantRecord, kw_only=True):
    """Append-only. A user's `points_balance` equals the sum of their `delta` values."""

    __tablename__ = "points_transactions"
    __table_args__ = (
        create_tenant_foreign_key("user_id", "users"),
        create_tenant_foreign_key("order_id", "orders"),
        CheckConstraint("delta <> 0", name="delta"),
        Index(None, "user_id", "id"),
    )

    user_id: Mapped[UUID]
    order_id: Mapped[UUID]
    order_title: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText))
    kind: Mapped[PointsKind]
    delta: Mapped[int]
    created_at: Mapped[datetime]

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from farelane.companies.models import User
from farelane.core.database import PydanticJson, TenantRecord, create_tenant_foreign_key
from farelane.core.language import LocalizedText
from farelane.policies.schemas import Violation
from farelane.suppliers.details import TravelType


class ApprovalKind(StrEnum):
    TRIP = "trip"
    ORDER = "order"
    CHANGE = "change"
    CLAIM = "claim"


class ApprovalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    EXPIRED = "expired"


IS_PENDING = text("status = 'pending'")


class Approval(TenantRecord, kw_only=True):
    """A request for a decision. Its deciders are not stored, so it follows changes of approver and role."""

    __tablename__ = "approvals"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        create_tenant_foreign_key("requester_id", "users"),
        create_tenant_foreign_key("decider_id", "users"),
        create_tenant_foreign_key("trip_id", "trips"),
        create_tenant_foreign_key("order_id", "orders"),
        create_tenant_foreign_key("amendment_id", "amendments"),
        create_tenant_foreign_key("claim_id", "claims"),
        Index(None, "company_id", "id", postgresql_where=IS_PENDING),
        Index(None, "requester_id", postgresql_where=IS_PENDING),
        Index(None, "decider_id", "id"),
        Index(None, "check_due_at", postgresql_where=text("check_due_at IS NOT NULL")),
        Index("uq_approvals_pending_trip", "trip_id", unique=True, postgresql_where=IS_PENDING),
        Index("uq_approvals_pending_claim", "claim_id", unique=True, postgresql_where=IS_PENDING),
        Index("uq_approvals_pending_order", "order_id", unique=True, postgresql_where=IS_PENDING),
    )

    kind: Mapped[ApprovalKind]
    status: Mapped[ApprovalStatus] = mapped_column(default=ApprovalStatus.PENDING)
    requester_id: Mapped[UUID]
    # Those who may not decide: the requester, a trip's travellers and an admin who acted for the requester.
    excluded_user_ids: Mapped[list[UUID]]
    trip_id: Mapped[UUID | None] = mapped_column(default=None, index=True)
    order_id: Mapped[UUID | None] = mapped_column(default=None, index=True)
    amendment_id: Mapped[UUID | None] = mapped_column(default=None)
    # None again once the claim is deleted.
    claim_id: Mapped[UUID | None] = mapped_column(default=None, index=True)
    title: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText))
    # A trip's budget, an order's price, a claim's total, or a change's fee plus fare difference.
    amount_fen: Mapped[int]
    travel_type: Mapped[TravelType | None] = mapped_column(default=None)
    violations: Mapped[list[Violation]] = mapped_column(PydanticJson(list[Violation]), default_factory=list)
    # A claim's flags at submission.
    claim_flags: Mapped[list[str]] = mapped_column(default_factory=list, server_default="{}")
    expires_at: Mapped[datetime | None] = mapped_column(default=None)
    # When the job next reminds the admins or expires the approval.
    check_due_at: Mapped[datetime | None] = mapped_column(default=None)
    decider_id: Mapped[UUID | None] = mapped_column(default=None)
    comment: Mapped[str] = mapped_column(default="")
    closed_at: Mapped[datetime | None] = mapped_column(default=None)
    created_at: Mapped[datetime]

    requester: Mapped[User] = relationship(
        primaryjoin="foreign(Approval.requester_id) == User.id", viewonly=True, lazy="raise", init=False
    )
    decider: Mapped[User | None] = relationship(
        primaryjoin="foreign(Approval.decider_id) == User.id", viewonly=True, lazy="raise", init=False
    )

    def has_expired(self, now: datetime) -> bool:
        return self.expires_at is not None and self.expires_at <= now

from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from farelane.approvals.steps import ApprovalStep, Assignee, ChainStep, StepStatus, list_pending_assignees
from farelane.companies.models import User, build_user_name
from farelane.companies.schemas import Person
from farelane.core.database import Base, PydanticJson, TenantRecord, create_tenant_foreign_key
from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema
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


class DecidedLine(ResponseSchema):
    """A trip's route, an order or a claim's item, as it was when the decision was made."""

    # A claim's item has an `ExpenseCategory`, and a title only if the category is the company's own.
    title: LocalizedText | None = None
    category: str | None = None
    start_date: date
    end_date: date | None = None
    # The travellers' names or the item's description.
    note: str
    amount_fen: int


class Approval(TenantRecord, kw_only=True):
    """A request for a decision, with a copy of the chain that was in force when it was opened."""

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
        Index(None, "check_due_at", postgresql_where=text("check_due_at IS NOT NULL")),
        Index("uq_approvals_pending_trip", "trip_id", unique=True, postgresql_where=IS_PENDING),
        Index("uq_approvals_pending_claim", "claim_id", unique=True, postgresql_where=IS_PENDING),
        Index("uq_approvals_pending_order", "order_id", unique=True, postgresql_where=IS_PENDING),
    )

    kind: Mapped[ApprovalKind]
    status: Mapped[ApprovalStatus] = mapped_column(default=ApprovalStatus.PENDING)
    requester_id: Mapped[UUID] = mapped_column()
    # Those who may not decide: the requester, a trip's travellers and an admin who acted for the requester.
    excluded_user_ids: Mapped[list[UUID]]
    # The employees besides the requester whose orders it covers. They had the same path when it was opened.
    other_employee_ids: Mapped[list[UUID]] = mapped_column(default_factory=list, server_default="{}")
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
    # Empty for an approval that was closed before chains existed.
    steps: Mapped[list[ApprovalStep]] = mapped_column(
        PydanticJson(list[ApprovalStep]), default_factory=list, server_default="[]"
    )
    # Written by each decision, because the subject can be edited afterwards.
    decided_lines: Mapped[list[DecidedLine]] = mapped_column(
        PydanticJson(list[DecidedLine]), default_factory=list, server_default="[]"
    )
    expires_at: Mapped[datetime | None] = mapped_column(default=None)
    # When the job next reminds the admins or expires the approval.
    check_due_at: Mapped[datetime | None] = mapped_column(default=None)
    # The decision that closed the approval.
    decider_id: Mapped[UUID | None] = mapped_column(default=None)
    comment: Mapped[str] = mapped_column(default="")
    closed_at: Mapped[datetime | None] = mapped_column(default=None)
    created_at: Mapped[datetime]

    requester_name: Mapped[str] = column_property(build_user_name(requester_id), expire_on_flush=False)
    decider_name: Mapped[str | None] = column_property(build_user_name(decider_id), expire_on_flush=False)

    @property
    def requester(self) -> Person:
        return Person(id=self.requester_id, name=self.requester_name)

    @property
    def decider(self) -> Person | None:
        return Person(id=self.decider_id, name=self.decider_name) if self.decider_id else None

    @property
    def step_index(self) -> int | None:
        """The index of the pending step. Only a closed approval has none."""
        return next(
            (index for index, step in enumerate(self.steps) if step.status is StepStatus.PENDING), None
        )

    @property
    def assignees(self) -> list[Assignee]:
        return list_pending_assignees(self.steps)

    @property
    def assignee_ids(self) -> set[UUID]:
        return {assignee.id for assignee in self.assignees}

    @property
    def decider_ids(self) -> set[UUID]:
        return {step.decider.id for step in self.steps if step.decider}

    def update_pending_step(self, **values: Any) -> None:
        self.steps = [
            step.model_copy(update=values) if step.status is StepStatus.PENDING else step
            for step in self.steps
        ]

    def has_expired(self, now: datetime) -> bool:
        return self.expires_at is not None and self.expires_at <= now


class ApprovalAssignee(Base, kw_only=True):
    """Indexes `Approval.steps` by user. A row outlasts the user's turn, so they can still read it."""

    __tablename__ = "approval_assignees"
    __table_args__ = (
        create_tenant_foreign_key("approval_id", "approvals"),
        create_tenant_foreign_key("user_id", "users"),
        Index(None, "user_id", "approval_id", postgresql_where=text("is_pending")),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    approval_id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    is_pending: Mapped[bool]
    has_decided: Mapped[bool]


class ApprovalChain(Base, kw_only=True):
    """A kind without a row has `DEFAULT_CHAIN`."""

    __tablename__ = "approval_chains"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    kind: Mapped[ApprovalKind] = mapped_column(primary_key=True)
    steps: Mapped[list[ChainStep]] = mapped_column(PydanticJson(list[ChainStep]))


class Delegation(TenantRecord, kw_only=True):
    """Both dates are inclusive, in the company's time zone. The row is deleted after `end_date`."""

    __tablename__ = "delegations"
    __table_args__ = (
        create_tenant_foreign_key("user_id", "users"),
        create_tenant_foreign_key("delegate_id", "users"),
        CheckConstraint("user_id <> delegate_id AND start_date <= end_date", name="terms"),
    )

    user_id: Mapped[UUID] = mapped_column(unique=True)
    delegate_id: Mapped[UUID] = mapped_column(index=True)
    start_date: Mapped[date]
    end_date: Mapped[date]
    # Routing reads this instead of the dates, so that it changes only together with the pending approvals.
    is_active: Mapped[bool] = mapped_column(default=False)
    # When the job next activates or deletes the delegation.
    check_due_at: Mapped[datetime | None] = mapped_column(default=None, index=True)

    user: Mapped[User] = relationship(
        primaryjoin="foreign(Delegation.user_id) == User.id", viewonly=True, lazy="raise", init=False
    )
    delegate: Mapped[User] = relationship(
        primaryjoin="foreign(Delegation.delegate_id) == User.id", viewonly=True, lazy="raise", init=False
    )

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from farelane.companies.models import User
from farelane.core.database import PydanticJson, TenantRecord, create_tenant_foreign_key
from farelane.core.language import LocalizedText
from farelane.suppliers.details import TravelType
from farelane.travel.orders.models import Order


class TicketStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class Ticket(TenantRecord, kw_only=True):
    __tablename__ = "tickets"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        create_tenant_foreign_key("requester_id", "users"),
        create_tenant_foreign_key("order_id", "orders"),
        CheckConstraint("rating_score BETWEEN 1 AND 5", name="rating_score"),
        Index(None, "requester_id", "last_message_at"),
        Index(None, "company_id", "status", "last_message_at"),
    )

    requester_id: Mapped[UUID]
    order_id: Mapped[UUID | None]
    subject: Mapped[str]
    status: Mapped[TicketStatus] = mapped_column(default=TicketStatus.OPEN)
    # When the status last became `open`.
    opened_at: Mapped[datetime]
    message_count: Mapped[int] = mapped_column(default=0)
    requester_unread_count: Mapped[int] = mapped_column(default=0)
    # Shared by everyone who answers.
    staff_unread_count: Mapped[int] = mapped_column(default=0)
    last_message_excerpt: Mapped[str] = mapped_column(default="")
    last_message_at: Mapped[datetime]
    # The requester's rating of the help. It stays if the ticket is reopened.
    rating_score: Mapped[int | None] = mapped_column(default=None)
    rating_comment: Mapped[str] = mapped_column(default="", server_default="")
    created_at: Mapped[datetime]

    # `select_tickets` computes these for one viewer and time.
    unread_count: Mapped[int] = query_expression()
    is_imminent: Mapped[bool] = query_expression()
    requester: Mapped[User] = relationship(viewonly=True, lazy="raise", init=False)
    order: Mapped[Order | None] = relationship(viewonly=True, lazy="raise", init=False)

    @property
    def waiting_since(self) -> datetime | None:
        return self.opened_at if self.status is TicketStatus.OPEN else None


class TicketMessage(TenantRecord, kw_only=True):
    __tablename__ = "ticket_messages"
    __table_args__ = (
        UniqueConstraint("ticket_id", "sequence_number"),
        create_tenant_foreign_key("ticket_id", "tickets"),
        create_tenant_foreign_key("author_id", "users"),
    )

    ticket_id: Mapped[UUID]
    # Assigned under the ticket's lock, so the thread's order does not depend on any host's clock.
    sequence_number: Mapped[int]
    author_id: Mapped[UUID]
    text: Mapped[str]
    created_at: Mapped[datetime]

    author: Mapped[User] = relationship(viewonly=True, lazy="raise", init=False)


class Rating(TenantRecord, kw_only=True):
    """The traveller's rating of a finished order."""

    __tablename__ = "ratings"
    __table_args__ = (
        create_tenant_foreign_key("order_id", "orders"),
        create_tenant_foreign_key("user_id", "users"),
        CheckConstraint("score BETWEEN 1 AND 5", name="score"),
        Index(None, "company_id", "supplier_id", "id"),
    )

    order_id: Mapped[UUID] = mapped_column(unique=True)
    user_id: Mapped[UUID]
    supplier_id: Mapped[str]
    supplier_name: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText))
    travel_type: Mapped[TravelType]
    score: Mapped[int]
    comment: Mapped[str]
    rated_at: Mapped[datetime]

    traveller: Mapped[User] = relationship(viewonly=True, lazy="raise", init=False)
    order: Mapped[Order] = relationship(viewonly=True, lazy="raise", init=False)

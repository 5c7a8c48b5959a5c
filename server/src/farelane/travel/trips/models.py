from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Date, ForeignKey, Index, UniqueConstraint, select
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from farelane.cities.catalog import get_city
from farelane.cities.schemas import City
from farelane.companies.models import CostCentre, User
from farelane.core.database import Base, PydanticJson, TenantRecord, create_tenant_foreign_key
from farelane.ledger.models import NET_COST_FEN, LedgerEntry
from farelane.travel.orders.models import Order
from farelane.travel.trips.plans import TripLeg, TripPlan


class TripStatus(StrEnum):
    DRAFT = "draft"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


# A trip in one of these has never been approved, so it has neither orders nor changes.
UNAPPROVED_STATUSES = (TripStatus.DRAFT, TripStatus.PENDING, TripStatus.REJECTED)


class TripTraveller(Base, kw_only=True):
    __tablename__ = "trip_travellers"
    __table_args__ = (
        create_tenant_foreign_key("trip_id", "trips"),
        create_tenant_foreign_key("user_id", "users"),
        Index(None, "user_id", "trip_id"),
    )

    trip_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))


class Trip(TenantRecord, kw_only=True):
    __tablename__ = "trips"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        create_tenant_foreign_key("user_id", "users"),
        create_tenant_foreign_key("cost_centre_id", "cost_centres"),
        CheckConstraint("start_date <= end_date", name="dates"),
        Index(None, "user_id", "id"),
        Index(None, "end_date"),
    )

    # The requester, who need not be one of the travellers.
    user_id: Mapped[UUID]
    status: Mapped[TripStatus] = mapped_column(default=TripStatus.DRAFT)
    purpose: Mapped[str] = mapped_column(init=False)
    origin_city_id: Mapped[str] = mapped_column(init=False)
    destination_city_ids: Mapped[list[str]] = mapped_column(init=False)
    start_date: Mapped[date] = mapped_column(init=False)
    onward_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), init=False, server_default="{}")
    end_date: Mapped[date] = mapped_column(init=False)
    budget_fen: Mapped[int] = mapped_column(init=False)
    cost_centre_id: Mapped[UUID | None] = mapped_column(init=False)
    created_at: Mapped[datetime]

    spent_fen: Mapped[int] = query_expression(expire_on_flush=False)
    requester: Mapped[User] = relationship(viewonly=True, lazy="raise", init=False)
    cost_centre: Mapped[CostCentre | None] = relationship(viewonly=True, lazy="raise", init=False)
    travellers: Mapped[list[User]] = relationship(
        secondary=TripTraveller.__table__, order_by=User.name, viewonly=True, lazy="raise", init=False
    )

    @property
    def origin(self) -> City:
        return get_city(self.origin_city_id)

    @property
    def destinations(self) -> list[City]:
        return [get_city(city_id) for city_id in self.destination_city_ids]

    @property
    def plan(self) -> TripPlan:
        return TripPlan.model_validate(self)

    @property
    def legs(self) -> list[TripLeg]:
        return self.plan.legs

    def set_plan(self, plan: TripPlan) -> None:
        for name, value in plan:
            setattr(self, name, value)


class TripChange(Base, kw_only=True):
    """A change of an approved trip. Its approval holds its status, and it is never edited."""

    __tablename__ = "trip_changes"
    __table_args__ = (create_tenant_foreign_key("approval_id", "approvals"),)

    approval_id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    previous_plan: Mapped[TripPlan] = mapped_column(PydanticJson(TripPlan))
    previous_budget_fen: Mapped[int]
    plan: Mapped[TripPlan] = mapped_column(PydanticJson(TripPlan))
    budget_fen: Mapped[int]
    reason: Mapped[str]

    @property
    def previous_legs(self) -> list[TripLeg]:
        return self.previous_plan.legs

    @property
    def legs(self) -> list[TripLeg]:
        return self.plan.legs


TRIP_SPENT_FEN = (
    select(NET_COST_FEN)
    .join_from(LedgerEntry, Order, LedgerEntry.order_id == Order.id)
    .where(Order.trip_id == Trip.id)
    .correlate(Trip)
    .scalar_subquery()
)

from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import Base, PydanticJson, TenantRecord
from farelane.policies.schemas import PolicyRules
from farelane.suppliers.schemas import Supplier


class Policy(Base, kw_only=True):
    __tablename__ = "policies"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    rules: Mapped[PolicyRules] = mapped_column(PydanticJson(PolicyRules))


class Agreement(TenantRecord, kw_only=True):
    """A rate that the company negotiated with a supplier."""

    __tablename__ = "agreements"
    __table_args__ = (
        CheckConstraint("valid_from <= valid_until", name="validity"),
        Index(None, "company_id", "id"),
    )

    supplier: Mapped[Supplier] = mapped_column(PydanticJson(Supplier))
    code: Mapped[str]
    valid_from: Mapped[date]
    valid_until: Mapped[date]

from datetime import date

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import PydanticJson, TenantRecord
from farelane.policies.schemas import PolicyRules, TravelPolicy
from farelane.suppliers.schemas import Supplier


class Policy(TenantRecord, kw_only=True):
    """Applies to the grades that refer to it. The company's default applies to everyone else."""

    __tablename__ = "policies"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        UniqueConstraint("company_id", "name"),
        Index("uq_policies_default", "company_id", unique=True, postgresql_where=text("is_default")),
    )

    name: Mapped[str]
    is_default: Mapped[bool]
    rules: Mapped[PolicyRules] = mapped_column(PydanticJson(PolicyRules))

    def to_travel_policy(self) -> TravelPolicy:
        return TravelPolicy.model_construct(name=self.name, **dict(self.rules))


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

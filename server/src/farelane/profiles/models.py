from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import TenantRecord, create_tenant_foreign_key


class Guest(TenantRecord, kw_only=True):
    """A passenger who is not an employee. The host answers for the cost."""

    __tablename__ = "guests"
    __table_args__ = (UniqueConstraint("id", "company_id"), create_tenant_foreign_key("host_id", "users"))

    host_id: Mapped[UUID] = mapped_column(index=True)
    name: Mapped[str]
    # None once the host has removed the guest. The row remains for the guest's orders.
    encrypted_traveller_details: Mapped[bytes | None] = mapped_column(default=None)


class ArrangerGrant(TenantRecord, kw_only=True):
    """Lets the arranger order for the employee, and read, change and refund the employee's orders."""

    __tablename__ = "arranger_grants"
    __table_args__ = (
        UniqueConstraint("arranger_id", "employee_id"),
        create_tenant_foreign_key("employee_id", "users"),
        create_tenant_foreign_key("arranger_id", "users"),
        CheckConstraint("arranger_id <> employee_id", name="different_users"),
    )

    employee_id: Mapped[UUID] = mapped_column(index=True)
    arranger_id: Mapped[UUID]

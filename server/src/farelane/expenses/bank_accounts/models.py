from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import TenantRecord, create_tenant_foreign_key


class BankDetails(BaseModel):
    """What a transfer needs. It is stored only encrypted."""

    holder_name: str
    number: str
    bank_name: str
    branch_name: str
    province: str
    city: str


class BankAccount(TenantRecord, kw_only=True):
    """The account that an employee is reimbursed to."""

    __tablename__ = "bank_accounts"
    __table_args__ = (UniqueConstraint("user_id"), create_tenant_foreign_key("user_id", "users"))

    user_id: Mapped[UUID]
    encrypted_bank_details: Mapped[bytes]
    # The bank and the last four digits.
    label: Mapped[str]
    # Incremented by each change.
    revision: Mapped[int] = mapped_column(default=1)
    # True from a change until a batch has paid to the new details.
    is_changed: Mapped[bool] = mapped_column(default=False)

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import TenantRecord, create_tenant_foreign_key


class Search(TenantRecord, kw_only=True):
    """The offers that one user was shown. An offer's id in the API is "<search id>.<index>"."""

    __tablename__ = "searches"
    __table_args__ = (create_tenant_foreign_key("user_id", "users"),)

    user_id: Mapped[UUID]
    # A list of `SupplierOffer`. Untyped, so that a query can read one element without the others.
    offers: Mapped[list[Any]] = mapped_column(JSONB)
    lowest_price_fen: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(index=True)

from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from farelane.core.database import TenantRecord, create_tenant_foreign_key


class Search(TenantRecord, kw_only=True):
    """The offers that one user was shown. An offer's id in the API is "<search id>.<index>"."""

    __tablename__ = "searches"
    __table_args__ = (create_tenant_foreign_key("user_id", "users"),)

    user_id: Mapped[UUID]
    # One `SupplierOffer` a line, as JSON, compressed with zlib. Writing 100 offers as JSONB is much slower.
    compressed_offers: Mapped[bytes]
    lowest_price_fen: Mapped[int]
    # For each flight, the lowest fare that departs close to it. For each train, that of a comparable class.
    nearby_lowest_fares_fen: Mapped[list[int]] = mapped_column(ARRAY(BigInteger), server_default="{}")
    created_at: Mapped[datetime] = mapped_column(index=True)

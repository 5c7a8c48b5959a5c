from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from farelane.cities.schemas import Location
from farelane.core.database import PydanticJson, TenantRecord, create_tenant_foreign_key


class PlaceLabel(StrEnum):
    HOME = "home"
    OFFICE = "office"


class SavedPlace(TenantRecord, kw_only=True):
    """Only its user reads it."""

    __tablename__ = "saved_places"
    __table_args__ = (UniqueConstraint("user_id", "label"), create_tenant_foreign_key("user_id", "users"))

    user_id: Mapped[UUID]
    label: Mapped[PlaceLabel]
    location: Mapped[Location] = mapped_column(PydanticJson(Location))

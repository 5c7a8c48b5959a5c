"""Each legal entity's part of a bill. The parts, with that of the lines without one, add up to the bill."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sqlalchemy import Subquery, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import LegalEntity
from farelane.companies.queries import get_legal_entity
from farelane.core.language import LocalizedText

NO_LEGAL_ENTITY = LocalizedText(en="No legal entity", zh="未设法人主体")

# A query parameter. "none" selects the lines without an entity.
EntityKey = UUID | Literal["none"]


@dataclass(frozen=True)
class BillPart:
    # None for the lines without an entity.
    entity: LegalEntity | None

    @property
    def name(self) -> LocalizedText:
        return LocalizedText.from_text(self.entity.name) if self.entity else NO_LEGAL_ENTITY

    def filter_lines(self, lines: Subquery) -> Subquery:
        return select(lines).where(lines.c.legal_entity_id == (self.entity and self.entity.id)).subquery()


async def get_bill_part(session: AsyncSession, *, company_id: UUID, key: EntityKey) -> BillPart:
    entity_id = None if key == "none" else key
    return BillPart(await get_legal_entity(session, company_id=company_id, legal_entity_id=entity_id))

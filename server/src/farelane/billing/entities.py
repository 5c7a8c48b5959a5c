"""Each legal entity's part of a bill. The parts, with that of the lines without one, add up to the bill."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sqlalchemy import Subquery, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.billing.lines import sum_amounts
from farelane.billing.schemas import LegalEntitySubtotal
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


async def sum_by_legal_entity(session: AsyncSession, lines: Subquery) -> list[LegalEntitySubtotal]:
    """Return the largest amount first, or nothing if no line has an entity."""
    amount_fen = sum_amounts(lines)
    statement = (
        select(
            LegalEntity.id,
            LegalEntity.credit_code,
            func.max(lines.c.legal_entity_name),
            amount_fen,
            func.count(),
        )
        .select_from(lines)
        .outerjoin(LegalEntity, LegalEntity.id == lines.c.legal_entity_id)
        .group_by(LegalEntity.id)
        .order_by(amount_fen.desc(), LegalEntity.id)
    )
    subtotals = [
        LegalEntitySubtotal(
            legal_entity_id=entity_id,
            credit_code=credit_code or "",
            name=LocalizedText.from_text(name) if entity_id else NO_LEGAL_ENTITY,
            amount_fen=entity_fen,
            line_count=line_count,
        )
        for entity_id, credit_code, name, entity_fen, line_count in await session.execute(statement)
    ]
    return subtotals if any(subtotal.legal_entity_id for subtotal in subtotals) else []

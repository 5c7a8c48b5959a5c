"""The breakdowns of a bill. One query groups the lines by all four keys. Each breakdown merges groups."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Subquery, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.billing.entities import NO_LEGAL_ENTITY
from farelane.billing.labels import CATEGORY_NAMES
from farelane.billing.models import LineCategory
from farelane.billing.schemas import (
    CategorySubtotal,
    CostCentreSubtotal,
    LegalEntitySubtotal,
    Reconciliation,
    TravelTypeSubtotal,
)
from farelane.companies.models import LegalEntity
from farelane.core.database import sum_integers
from farelane.core.language import LocalizedText
from farelane.core.periods import Period
from farelane.ledger.labels import NO_COST_CENTRE, TRAVEL_TYPE_NAMES
from farelane.ledger.models import NET_COST_FEN, LedgerEntry
from farelane.suppliers.details import TravelType

Key = TypeVar("Key")


@dataclass(frozen=True)
class LineGroup:
    travel_type: TravelType
    cost_centre_id: UUID | None
    legal_entity_id: UUID | None
    category: LineCategory
    cost_centre_name: str | None
    legal_entity_name: str | None
    amount_fen: int
    line_count: int
    # The part of `amount_fen` that was posted before the bill's month.
    earlier_fen: int


async def fetch_line_groups(session: AsyncSession, lines: Subquery, period: Period) -> list[LineGroup]:
    keys = [lines.c.travel_type, lines.c.cost_centre_id, lines.c.legal_entity_id, lines.c.category]
    statement = select(
        *keys,
        func.max(lines.c.cost_centre_name).label("cost_centre_name"),
        func.max(lines.c.legal_entity_name).label("legal_entity_name"),
        sum_integers(lines.c.amount_fen).label("amount_fen"),
        func.count().label("line_count"),
        sum_integers(case((lines.c.posted_at < period.starts_at, lines.c.amount_fen))).label("earlier_fen"),
    )
    return [LineGroup(**row._asdict()) for row in await session.execute(statement.group_by(*keys))]


def sum_lines(groups: list[LineGroup]) -> dict[str, int]:
    return {name: sum(getattr(group, name) for group in groups) for name in ("amount_fen", "line_count")}


def split_groups(groups: list[LineGroup], get_key: Callable[[LineGroup], Key]) -> dict[Key, list[LineGroup]]:
    """Return the groups of each key, largest amount first."""
    members_by_key = defaultdict(list)
    for group in groups:
        members_by_key[get_key(group)].append(group)
    return dict(
        sorted(members_by_key.items(), key=lambda item: (-sum_lines(item[1])["amount_fen"], str(item[0])))
    )


def sum_by_travel_type(groups: list[LineGroup]) -> list[TravelTypeSubtotal]:
    return [
        TravelTypeSubtotal(travel_type=travel_type, name=TRAVEL_TYPE_NAMES[travel_type], **sum_lines(members))
        for travel_type, members in split_groups(groups, lambda group: group.travel_type).items()
    ]


def get_label(names: Iterable[str | None], default: LocalizedText) -> LocalizedText:
    """The lines of an old bill can have several names for one record. The last in sort order is shown."""
    return LocalizedText.from_text(max(filter(None, names), default=default))


def sum_by_cost_centre(groups: list[LineGroup]) -> list[CostCentreSubtotal]:
    return [
        CostCentreSubtotal(
            cost_centre_id=cost_centre_id,
            name=get_label((group.cost_centre_name for group in members), NO_COST_CENTRE),
            **sum_lines(members),
        )
        for cost_centre_id, members in split_groups(groups, lambda group: group.cost_centre_id).items()
    ]


async def sum_by_legal_entity(session: AsyncSession, groups: list[LineGroup]) -> list[LegalEntitySubtotal]:
    """Return nothing if no line has an entity."""
    members_by_id = split_groups(groups, lambda group: group.legal_entity_id)
    if not any(members_by_id):
        return []
    codes = select(LegalEntity.id, LegalEntity.credit_code).where(LegalEntity.id.in_(members_by_id))
    code_by_id = dict((await session.execute(codes)).all())
    return [
        LegalEntitySubtotal(
            legal_entity_id=entity_id,
            credit_code=code_by_id[entity_id] if entity_id else "",
            name=get_label((group.legal_entity_name for group in members), NO_LEGAL_ENTITY),
            **sum_lines(members),
        )
        for entity_id, members in members_by_id.items()
    ]


async def reconcile_lines(
    session: AsyncSession, groups: list[LineGroup], *, company_id: UUID, period: Period
) -> Reconciliation:
    members_by_category = split_groups(groups, lambda group: group.category)
    ledger_spend = select(NET_COST_FEN).where(
        LedgerEntry.company_id == company_id,
        LedgerEntry.posted_at >= period.starts_at,
        LedgerEntry.posted_at < period.ends_at,
    )
    ledger_spend_fen = (await session.execute(ledger_spend)).scalar_one()
    posted_earlier_fen = sum(group.earlier_fen for group in groups)
    posted_in_month_fen = sum(group.amount_fen for group in groups) - posted_earlier_fen
    return Reconciliation(
        categories=[
            CategorySubtotal(category=category, name=CATEGORY_NAMES[category], **sum_lines(members))
            for category in LineCategory
            if (members := members_by_category.get(category))
        ],
        ledger_spend_fen=ledger_spend_fen,
        posted_earlier_fen=posted_earlier_fen,
        billed_later_fen=ledger_spend_fen - posted_in_month_fen,
    )

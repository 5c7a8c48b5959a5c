"""The breakdowns of a bill. One query groups the lines by all three keys. Each breakdown merges groups."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import BigInteger, Subquery, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.billing.labels import CATEGORY_NAMES
from farelane.billing.lines import sum_amounts
from farelane.billing.models import LineCategory
from farelane.billing.schemas import CategorySubtotal, CostCentreSubtotal, Reconciliation, TravelTypeSubtotal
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
    category: LineCategory
    cost_centre_name: str | None
    amount_fen: int
    line_count: int
    # The part of `amount_fen` that was posted before the bill's month.
    earlier_fen: int


async def fetch_line_groups(session: AsyncSession, lines: Subquery, period: Period) -> list[LineGroup]:
    keys = [lines.c.travel_type, lines.c.cost_centre_id, lines.c.category]
    earlier_fen = func.sum(lines.c.amount_fen).filter(lines.c.posted_at < period.starts_at)
    statement = select(
        *keys,
        func.max(lines.c.cost_centre_name).label("cost_centre_name"),
        sum_amounts(lines).label("amount_fen"),
        func.count().label("line_count"),
        cast(func.coalesce(earlier_fen, 0), BigInteger).label("earlier_fen"),
    )
    return [LineGroup(**row._asdict()) for row in await session.execute(statement.group_by(*keys))]


def sum_groups(groups: list[LineGroup], get_key: Callable[[LineGroup], Key]) -> dict[Key, dict[str, int]]:
    """Return `amount_fen` and `line_count` for each key, largest amount first."""
    totals_by_key: dict[Key, dict[str, int]] = {}
    for group in groups:
        totals = totals_by_key.setdefault(get_key(group), {"amount_fen": 0, "line_count": 0})
        totals["amount_fen"] += group.amount_fen
        totals["line_count"] += group.line_count
    return dict(sorted(totals_by_key.items(), key=lambda item: (-item[1]["amount_fen"], str(item[0]))))


def sum_by_travel_type(groups: list[LineGroup]) -> list[TravelTypeSubtotal]:
    return [
        TravelTypeSubtotal(travel_type=travel_type, name=TRAVEL_TYPE_NAMES[travel_type], **totals)
        for travel_type, totals in sum_groups(groups, lambda group: group.travel_type).items()
    ]


def get_cost_centre_label(name: str | None) -> LocalizedText:
    return LocalizedText.from_text(name) if name else NO_COST_CENTRE


def sum_by_cost_centre(groups: list[LineGroup]) -> list[CostCentreSubtotal]:
    # The lines of an old bill can have several names for one cost centre. The last in sort order is shown.
    name_by_id = {
        group.cost_centre_id: group.cost_centre_name
        for group in sorted(groups, key=lambda group: group.cost_centre_name or "")
    }
    return [
        CostCentreSubtotal(
            cost_centre_id=cost_centre_id, name=get_cost_centre_label(name_by_id[cost_centre_id]), **totals
        )
        for cost_centre_id, totals in sum_groups(groups, lambda group: group.cost_centre_id).items()
    ]


async def reconcile_lines(
    session: AsyncSession, groups: list[LineGroup], *, company_id: UUID, period: Period
) -> Reconciliation:
    totals_by_category = sum_groups(groups, lambda group: group.category)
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
            CategorySubtotal(category=category, name=CATEGORY_NAMES[category], **totals_by_category[category])
            for category in LineCategory
            if category in totals_by_category
        ],
        ledger_spend_fen=ledger_spend_fen,
        posted_earlier_fen=posted_earlier_fen,
        billed_later_fen=ledger_spend_fen - posted_in_month_fen,
    )

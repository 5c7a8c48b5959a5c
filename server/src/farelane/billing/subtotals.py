"""The breakdowns of a bill, summed in SQL."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, Subquery, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.billing.labels import CATEGORY_NAMES, NO_COST_CENTRE, TRAVEL_TYPE_NAMES
from farelane.billing.lines import sum_amounts
from farelane.billing.models import LineCategory
from farelane.billing.periods import Period
from farelane.billing.schemas import CategorySubtotal, CostCentreSubtotal, Reconciliation, TravelTypeSubtotal
from farelane.core.language import LocalizedText
from farelane.ledger.models import NET_COST_FEN, LedgerEntry


async def sum_groups(
    session: AsyncSession, lines: Subquery, key_name: str, *aggregates: ColumnElement[Any]
) -> Sequence[RowMapping]:
    """Group `lines` by the column `key_name`, largest amount first."""
    key, amount = lines.c[key_name], sum_amounts(lines).label("amount_fen")
    statement = select(key, amount, func.count().label("line_count"), *aggregates).group_by(key)
    return (await session.execute(statement.order_by(amount.desc(), key))).mappings().all()


async def sum_by_travel_type(session: AsyncSession, lines: Subquery) -> list[TravelTypeSubtotal]:
    return [
        TravelTypeSubtotal(name=TRAVEL_TYPE_NAMES[row["travel_type"]], **row)
        for row in await sum_groups(session, lines, "travel_type")
    ]


def get_cost_centre_label(name: str | None) -> LocalizedText:
    return LocalizedText(en=name, zh=name) if name else NO_COST_CENTRE


async def sum_by_cost_centre(session: AsyncSession, lines: Subquery) -> list[CostCentreSubtotal]:
    # A cost centre that was renamed during the month is still one group.
    name = func.max(lines.c.cost_centre_name).label("cost_centre_name")
    return [
        CostCentreSubtotal(name=get_cost_centre_label(row["cost_centre_name"]), **row)
        for row in await sum_groups(session, lines, "cost_centre_id", name)
    ]


async def reconcile_lines(
    session: AsyncSession, lines: Subquery, *, company_id: UUID, period: Period
) -> Reconciliation:
    posted_earlier = func.sum(lines.c.amount_fen).filter(lines.c.posted_at < period.starts_at)
    rows = await sum_groups(session, lines, "category", func.coalesce(posted_earlier, 0).label("earlier_fen"))
    row_by_category = {row["category"]: row for row in rows}
    ledger_spend = select(NET_COST_FEN).where(
        LedgerEntry.company_id == company_id,
        LedgerEntry.posted_at >= period.starts_at,
        LedgerEntry.posted_at < period.ends_at,
    )
    ledger_spend_fen = (await session.execute(ledger_spend)).scalar_one()
    posted_earlier_fen = sum(int(row["earlier_fen"]) for row in rows)
    posted_in_month_fen = sum(row["amount_fen"] for row in rows) - posted_earlier_fen
    return Reconciliation(
        categories=[
            CategorySubtotal(name=CATEGORY_NAMES[category], **row_by_category[category])
            for category in LineCategory
            if category in row_by_category
        ],
        ledger_spend_fen=ledger_spend_fen,
        posted_earlier_fen=posted_earlier_fen,
        billed_later_fen=ledger_spend_fen - posted_in_month_fen,
    )

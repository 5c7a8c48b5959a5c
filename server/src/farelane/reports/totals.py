"""The aggregate queries. One statement computes all of a report's groupings, so they always agree."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import BigInteger, Row, Select, Text, and_, case, cast, func, select, true, tuple_
from sqlalchemy.dialects.postgresql import JSONB

from farelane.companies.models import CostCentre, User
from farelane.core.schemas import build_schema
from farelane.ledger.models import EntryKind, LedgerEntry
from farelane.orders.models import Order
from farelane.orders.statuses import OrderStatus
from farelane.reports.groupings import build_key_column, get_group_name
from farelane.reports.schemas import Grouping, ReportRow
from farelane.reports.scope import VERDICT_JSON, ReportScope

# An order has one charge, posted on confirmation, so this matches each order that stands exactly once.
# A cancelled order that has a charge was refunded by its supplier.
IS_COUNTED = and_(
    LedgerEntry.kind == EntryKind.CHARGE, Order.status.not_in([OrderStatus.REFUNDED, OrderStatus.CANCELLED])
)
SAVINGS_FEN = case((IS_COUNTED, func.greatest(0, Order.cap_fen - Order.price_fen)))
MISSED_SAVINGS_FEN = case((IS_COUNTED, func.greatest(0, Order.price_fen - Order.lowest_price_fen)))
# One value for each field of `ReportTotals`.
MEASURES = {
    "spend_fen": LedgerEntry.amount_fen,
    "order_count": case((IS_COUNTED, 1)),
    "in_policy_count": case((and_(IS_COUNTED, Order.in_policy), 1)),
    "savings_fen": SAVINGS_FEN,
    "missed_savings_fen": MISSED_SAVINGS_FEN,
}


def select_groups(
    scope: ReportScope, groupings: Sequence[Grouping], *, max_row_count: int | None = None
) -> Select[*tuple[Any, ...]]:
    """Select the rows of each grouping, and one row of overall totals whose `dimension` is NULL.

    Months are chronological and other groups descend by spend. `max_row_count` applies to each grouping.
    """
    entries = scope.select_entries(
        *(build_key_column(grouping, scope.company.time_zone).label(grouping) for grouping in groupings),
        *(measure.label(name) for name, measure in MEASURES.items()),
    ).subquery()
    keys = [entries.c[grouping] for grouping in groupings]
    groups = (
        select(
            # A key is NULL only in the rows of other grouping sets.
            case(*((key.is_not(None), str(key.name)) for key in keys)).label("dimension"),
            func.coalesce(*keys, "").label("key"),
            *(cast(func.coalesce(func.sum(entries.c[name]), 0), BigInteger).label(name) for name in MEASURES),
        )
        .group_by(func.grouping_sets(*keys, tuple_()))
        .subquery()
    )
    spend_order = case((groups.c.dimension != Grouping.MONTH.value, groups.c.spend_fen)).desc()
    rank = func.row_number().over(partition_by=groups.c.dimension, order_by=[spend_order, groups.c.key])
    ranked = select(groups, rank.label("rank")).subquery()
    statement = select(ranked, func.coalesce(User.name, CostCentre.name).label("record_name"))
    for model, grouping in ((User, Grouping.TRAVELLER), (CostCentre, Grouping.COST_CENTRE)):
        record_id = cast(
            case((ranked.c.dimension == grouping.value, func.nullif(ranked.c.key, ""))), model.id.type
        )
        statement = statement.outerjoin_from(ranked, model, model.id == record_id)
    if max_row_count:
        statement = statement.where(
            (ranked.c.rank <= max_row_count) | (ranked.c.dimension == Grouping.MONTH.value)
        )
    return statement.order_by(ranked.c.dimension, ranked.c.rank)


def build_report_row(group: Row[*tuple[Any, ...]]) -> ReportRow:
    name = get_group_name(Grouping(group.dimension), group.key, group.record_name)
    return build_schema(ReportRow, group, name=name)


def select_violation_counts(scope: ReportScope) -> Select[*tuple[Any, ...]]:
    violations = func.jsonb_array_elements(VERDICT_JSON["violations"]).table_valued("value").lateral()
    kinds = (
        scope.select_entries(
            cast(Order.type, Text).label("travel_type"),
            cast(violations.c.value, JSONB)["kind"].astext.label("violation_kind"),
        )
        .join(violations, true())
        .where(IS_COUNTED, ~Order.in_policy)
        .subquery()
    )
    order_count = func.count().label("order_count")
    return select(kinds, order_count).group_by(*kinds.c).order_by(order_count.desc(), *kinds.c)

"""The aggregate queries. One statement computes all of a report's groupings, so they always agree."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Row,
    Select,
    Subquery,
    Text,
    Uuid,
    case,
    cast,
    func,
    literal,
    null,
    select,
    true,
    union_all,
)

from farelane.companies.models import CostCentre, Department, User
from farelane.core.database import sum_integers
from farelane.expenses.models import APPROVED_STATUSES, Claim, ClaimItem
from farelane.ledger.models import ReportEntry, ReportSubtotal
from farelane.ledger.report_entries import KEY_BY_DIMENSION
from farelane.reports.groupings import COLUMN_BY_GROUPING, build_key_column, get_group_name
from farelane.reports.schemas import Grouping, ReportRow, ReportTotals
from farelane.reports.scope import ReportScope
from farelane.travel.trips.models import Trip

# One aggregate for each field of `ReportTotals`.
MEASURES: dict[str, ColumnElement[Any]] = {
    "spend_fen": func.sum(ReportEntry.spend_fen),
    "order_count": func.count().filter(ReportEntry.is_counted),
    "in_policy_count": func.count().filter(ReportEntry.is_counted, ReportEntry.in_policy),
    "savings_fen": func.sum(ReportEntry.savings_fen),
    "missed_savings_fen": func.sum(ReportEntry.missed_savings_fen),
}
# The groupings of one set are correlated, so all their combinations are still far fewer than the entries.
RELATED_GROUPINGS = [
    [Grouping.TRAVELLER, Grouping.DEPARTMENT, Grouping.COST_CENTRE],
    [Grouping.MONTH, Grouping.CATEGORY, Grouping.ROUTE],
    [Grouping.TRIP],
]
RECORD_COLUMNS_BY_GROUPING = {
    Grouping.TRAVELLER: (User.id, User.name),
    Grouping.DEPARTMENT: (Department.id, Department.path),
    Grouping.COST_CENTRE: (CostCentre.id, CostCentre.name),
    Grouping.TRIP: (Trip.id, Trip.purpose),
}
# Every month is shown, and every department is needed for the totals of those above it.
UNLIMITED_GROUPINGS = [Grouping.MONTH, Grouping.DEPARTMENT]


def list_group_selects(scope: ReportScope, groupings: list[Grouping]) -> list[Select[*tuple[Any, ...]]]:
    """Group the entries once, by all of `groupings`, and select each grouping's totals from those groups."""
    groups = (
        scope.select_entries(
            *(build_key_column(grouping).label(grouping) for grouping in groupings),
            *(measure.label(name) for name, measure in MEASURES.items()),
        )
        .group_by(*(COLUMN_BY_GROUPING[grouping] for grouping in groupings))
        .cte()
    )
    sums = [sum_integers(groups.c[name]).label(name) for name in MEASURES]
    return [
        select(literal(grouping.value).label("dimension"), groups.c[grouping].label("key"), *sums).group_by(
            groups.c[grouping]
        )
        for grouping in groupings
    ]


def select_subtotals(scope: ReportScope, groupings: Sequence[Grouping]) -> Select[*tuple[Any, ...]]:
    """Select the same rows as `list_group_selects`, without reading the entries."""
    sums = [sum_integers(getattr(ReportSubtotal, name)).label(name) for name in MEASURES]
    return (
        select(ReportSubtotal.dimension, ReportSubtotal.key, *sums)
        .where(
            ReportSubtotal.company_id == scope.company.id,
            ReportSubtotal.dimension.in_(groupings),
            ReportSubtotal.month.between(f"{scope.start_date:%Y-%m}", f"{scope.end_date:%Y-%m}"),
        )
        .group_by(ReportSubtotal.dimension, ReportSubtotal.key)
        .having(func.sum(ReportSubtotal.entry_count) > 0)
    )


def build_group_subquery(scope: ReportScope, groupings: Sequence[Grouping]) -> Subquery:
    if scope.has_subtotals and KEY_BY_DIMENSION.keys() >= set(groupings):
        return select_subtotals(scope, groupings).subquery()
    selects = []
    for related in RELATED_GROUPINGS:
        if requested := [grouping for grouping in related if grouping in groupings]:
            selects += list_group_selects(scope, requested)
    return union_all(*selects).subquery()


def select_reimbursed_groups(
    conditions: list[ColumnElement[bool]], grouping: Grouping, time_zone: str
) -> Select[*tuple[Any, ...]]:
    """Group the items of approved claims, as spend on the day of their approval."""
    key_by_grouping = {
        Grouping.MONTH: func.to_char(func.timezone(time_zone, Claim.approved_at), "YYYY-MM"),
        Grouping.CATEGORY: ClaimItem.category,
        Grouping.DEPARTMENT: Claim.department_id,
        Grouping.COST_CENTRE: Claim.cost_centre_id,
        Grouping.TRAVELLER: Claim.user_id,
        Grouping.ROUTE: None,
        Grouping.TRIP: Claim.trip_id,
    }
    key = func.coalesce(cast(key_by_grouping[grouping], Text), "").label("key")
    spend_fen = sum_integers(ClaimItem.amount_fen).label("spend_fen")
    # `spend_fen` is the first measure, and a claim adds to no other.
    zeros = [literal(0).label(name) for name in list(MEASURES)[1:]]
    return (
        select(literal(grouping.value).label("dimension"), key, spend_fen, *zeros)
        .join_from(Claim, ClaimItem, ClaimItem.claim_id == Claim.id)
        .where(Claim.status.in_(APPROVED_STATUSES), *conditions)
        .group_by("key")
    )


def add_reimbursed_spend(groups: Subquery, scope: ReportScope, groupings: Sequence[Grouping]) -> Subquery:
    if scope.claim_conditions is None:
        return groups
    claim_groups = [
        select_reimbursed_groups(scope.claim_conditions, grouping, scope.company.time_zone)
        for grouping in groupings
    ]
    parts = union_all(select(groups), *claim_groups).subquery()
    sums = [sum_integers(parts.c[name]).label(name) for name in MEASURES]
    return select(parts.c.dimension, parts.c.key, *sums).group_by(parts.c.dimension, parts.c.key).subquery()


def select_top_groups(groups: CTE, grouping: Grouping, max_row_count: int | None) -> Select[*tuple[Any, ...]]:
    record_name: ColumnElement[str] = cast(null(), Text)
    if grouping in RECORD_COLUMNS_BY_GROUPING:
        id_column, name_column = RECORD_COLUMNS_BY_GROUPING[grouping]
        record_id = cast(func.nullif(groups.c.key, ""), Uuid)
        record_name = select(name_column).where(id_column == record_id).scalar_subquery()
    return (
        select(groups, record_name.label("record_name"))
        .where(groups.c.dimension == grouping.value)
        .order_by(groups.c.spend_fen.desc(), groups.c.key)
        .limit(None if grouping in UNLIMITED_GROUPINGS else max_row_count)
    )


def select_groups(
    scope: ReportScope, groupings: Sequence[Grouping], *, max_row_count: int | None = None
) -> Select[*tuple[Any, ...]]:
    """Select the rows of each grouping. Each row also has the overall totals, as `total_<field>`.

    Months are chronological and other groups descend by spend. `max_row_count` applies to each grouping.
    """
    groups = select(add_reimbursed_spend(build_group_subquery(scope, groupings), scope, groupings)).cte()
    sums = [func.sum(groups.c[name]).label(f"total_{name}") for name in MEASURES]
    totals = select(*sums).where(groups.c.dimension == groupings[0].value).subquery()
    rows = union_all(
        *(select_top_groups(groups, grouping, max_row_count) for grouping in groupings)
    ).subquery()
    spend_order = case((rows.c.dimension != Grouping.MONTH.value, rows.c.spend_fen)).desc()
    return select(rows, totals).join_from(rows, totals, true()).order_by(spend_order, rows.c.key)


def build_totals(group: Row[*tuple[Any, ...]]) -> ReportTotals:
    return ReportTotals(**{name: getattr(group, f"total_{name}") for name in MEASURES})


def build_report_row(group: Row[*tuple[Any, ...]]) -> ReportRow:
    name = get_group_name(Grouping(group.dimension), group.key, group.record_name)
    key = group.record_name if group.dimension == Grouping.DEPARTMENT and group.key else group.key
    return ReportRow(**{name: getattr(group, name) for name in MEASURES}, key=key, name=name)


def select_violation_counts(scope: ReportScope) -> Select[*tuple[Any, ...]]:
    kinds = (
        scope.select_entries(
            cast(ReportEntry.type, Text).label("travel_type"),
            func.unnest(ReportEntry.violation_kinds).label("violation_kind"),
        )
        .where(ReportEntry.is_counted, ~ReportEntry.in_policy)
        .subquery()
    )
    order_count = func.count().label("order_count")
    return select(kinds, order_count).group_by(*kinds.c).order_by(order_count.desc(), *kinds.c)

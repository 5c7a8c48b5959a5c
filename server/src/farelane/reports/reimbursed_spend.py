"""The items of approved claims, as spend on the day of their approval."""

from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, Select, Text, cast, false, func, literal, or_, select

from farelane.companies.departments import select_headed_ids, select_subtree_ids
from farelane.companies.models import User
from farelane.companies.permissions import Permission, has_permission
from farelane.expenses.models import APPROVED_STATUSES, Claim, ClaimItem
from farelane.reports.schemas import Grouping, ReportFilters


def list_claim_conditions(
    viewer: User, filters: ReportFilters, *, starts_at: datetime, ends_at: datetime
) -> list[ColumnElement[bool]]:
    """A claim has no policy verdict, so a filter on verdicts matches none."""
    conditions = [
        Claim.company_id == viewer.company_id,
        Claim.status.in_(APPROVED_STATUSES),
        Claim.approved_at >= starts_at,
        Claim.approved_at < ends_at,
    ]
    if not has_permission(viewer, Permission.VIEW_COMPANY_TRAVEL):
        team_ids = select(User.id).where(User.approver_id == viewer.id, User.id != viewer.id)
        conditions.append(
            or_(Claim.user_id.in_(team_ids), Claim.department_id.in_(select_headed_ids(viewer.id)))
        )
    if filters.in_policy is not None or filters.violation_kind:
        conditions.append(false())
    if filters.travel_types:
        conditions.append(cast(ClaimItem.category, Text).in_([item.value for item in filters.travel_types]))
    if filters.cost_centre_ids:
        conditions.append(Claim.cost_centre_id.in_(filters.cost_centre_ids))
    if filters.traveller_ids:
        conditions.append(Claim.user_id.in_(filters.traveller_ids))
    if paths := filters.departments:
        is_in_subtree = Claim.department_id.in_(select_subtree_ids(viewer.company_id, paths))
        conditions.append(or_(is_in_subtree, Claim.department_id.is_(None)) if "" in paths else is_in_subtree)
    return conditions


def select_reimbursed_groups(
    conditions: list[ColumnElement[bool]], grouping: Grouping, time_zone: str
) -> Select[*tuple[Any, ...]]:
    """Select `dimension`, `key` and `spend_fen` for each group."""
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
    spend_fen = cast(func.sum(ClaimItem.amount_fen), BigInteger).label("spend_fen")
    return (
        select(literal(grouping.value).label("dimension"), key, spend_fen)
        .join_from(Claim, ClaimItem, ClaimItem.claim_id == Claim.id)
        .where(*conditions)
        .group_by("key")
    )

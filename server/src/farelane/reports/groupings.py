"""Each grouping's key in SQL, and the names that users see."""

from typing import Any

from sqlalchemy import ColumnElement, Text, cast, func
from sqlalchemy.orm import InstrumentedAttribute

from farelane.cities.catalog import find_city
from farelane.core.language import LocalizedText
from farelane.ledger.labels import NO_COST_CENTRE, SPEND_CATEGORY_NAMES
from farelane.ledger.models import ReportEntry
from farelane.reports.schemas import Grouping

COLUMN_BY_GROUPING: dict[Grouping, InstrumentedAttribute[Any]] = {
    Grouping.MONTH: ReportEntry.month,
    Grouping.CATEGORY: ReportEntry.type,
    Grouping.DEPARTMENT: ReportEntry.department_id,
    Grouping.COST_CENTRE: ReportEntry.cost_centre_id,
    Grouping.TRAVELLER: ReportEntry.user_id,
    Grouping.ROUTE: ReportEntry.route_key,
    Grouping.TRIP: ReportEntry.trip_id,
}
ROUTE_NAME = LocalizedText(en="{origin} to {destination}", zh="{origin}至{destination}")
GROUPING_NAMES = {
    Grouping.MONTH: LocalizedText(en="Month", zh="月份"),
    Grouping.CATEGORY: LocalizedText(en="Category", zh="类别"),
    Grouping.DEPARTMENT: LocalizedText(en="Department", zh="部门"),
    Grouping.COST_CENTRE: LocalizedText(en="Cost centre", zh="成本中心"),
    Grouping.TRAVELLER: LocalizedText(en="Traveller", zh="出行人"),
    Grouping.ROUTE: LocalizedText(en="Route", zh="线路"),
    Grouping.TRIP: LocalizedText(en="Trip", zh="行程"),
}
EMPTY_KEY_NAMES = {
    Grouping.DEPARTMENT: LocalizedText(en="No department", zh="未设部门"),
    Grouping.COST_CENTRE: NO_COST_CENTRE,
    Grouping.ROUTE: LocalizedText(en="No route", zh="无线路"),
    Grouping.TRIP: LocalizedText(en="No trip", zh="未关联行程"),
}
VIOLATION_NAMES = {
    "price": LocalizedText(en="{category} over the limit", zh="{category}价格超标"),
    "cabin": LocalizedText(en="{category} above the allowed cabin", zh="{category}舱位超标"),
    "seat_class": LocalizedText(en="{category} above the allowed seat", zh="{category}席别超标"),
    "diner_count": LocalizedText(en="{category} with too many diners", zh="{category}人数超标"),
    "advance": LocalizedText(en="{category} booked too late", zh="{category}未提前预订"),
    "lowest_fare": LocalizedText(en="{category} above the lowest fare", zh="{category}高于邻近最低价"),
    "duplicate": LocalizedText(en="{category} booked twice", zh="{category}重复预订"),
    "budget": LocalizedText(en="{category} over the monthly budget", zh="{category}超出月度预算"),
}
OTHER_VIOLATION_NAME = LocalizedText(en="{category} outside the policy", zh="{category}不符合标准")


def build_key_column(grouping: Grouping) -> ColumnElement[str]:
    """Return the text key of an entry's group, which is empty if the order has no such attribute."""
    return func.coalesce(cast(COLUMN_BY_GROUPING[grouping], Text), "")


def get_category_name(travel_type: str) -> LocalizedText:
    return SPEND_CATEGORY_NAMES.get(travel_type) or LocalizedText.from_text(travel_type)


def get_violation_name(travel_type: str, violation_kind: str) -> LocalizedText:
    name = VIOLATION_NAMES.get(violation_kind, OTHER_VIOLATION_NAME)
    return name.interpolate(category=get_category_name(travel_type))


def get_group_name(grouping: Grouping, key: str, record_name: str | None = None) -> LocalizedText:
    """`record_name` names the traveller, department, cost centre or trip whose id is `key`."""
    if not key:
        return EMPTY_KEY_NAMES[grouping]
    if grouping is Grouping.CATEGORY:
        return get_category_name(key)
    if grouping is Grouping.ROUTE:
        origin, destination = (
            city.name if (city := find_city(city_id)) else city_id for city_id in key.split(":")
        )
        return ROUTE_NAME.interpolate(origin=origin, destination=destination)
    return LocalizedText.from_text(record_name or key)

from datetime import UTC, datetime
from decimal import Decimal

import pytest

from dev.api_client import book_offer, decide_approval, refund_order, update_employee
from tests import factories
from tests.csv_files import read_csv
from tests.factories import book_flight, list_items
from tests.responses import list_invalid_fields

GROUPINGS = ["month", "category", "department", "cost_centre", "traveller", "route"]
# 00:30 on 1 March in Beijing.
MARCH_START = datetime(2027, 2, 28, 16, 30, tzinfo=UTC)


@pytest.fixture
async def orders(admin, approver, traveller, colleague):
    """Return a flight and an approved exception, after also creating a refunded and a pending order."""
    cost_centre = await factories.create_cost_centre(admin)
    await update_employee(admin, traveller, department="Sales", cost_centre_id=cost_centre["id"])
    await refund_order(traveller, await book_flight(traveller, 900_00))
    await factories.request_out_of_policy_room(traveller)
    room = await factories.request_out_of_policy_room(colleague)
    await decide_approval(admin, room)
    return [await book_flight(traveller, 800_00), room]


def list_spend(rows):
    return [(row["name"]["en"], row["spend_fen"]) for row in rows]


async def test_overview_without_orders_has_empty_months_and_no_compliance_rate(admin):
    overview = await admin.get_json("/reports/overview", period="this_year")

    assert list_spend(overview["months"]) == [("2027-01", 0), ("2027-02", 0), ("2027-03", 0)]
    assert (overview["totals"]["compliance_rate"], overview["categories"]) == (None, [])


async def test_totals_match_the_orders(admin, orders):
    totals = (await admin.get_json("/reports/overview"))["totals"]

    assert totals == {
        "spend_fen": 800_00 + 650_00 + 90_00,
        "order_count": 2,
        "in_policy_count": 1,
        "compliance_rate": 0.5,
        "savings_fen": 2000_00 - 800_00,
        "missed_savings_fen": sum(order["price_fen"] - order["lowest_price_fen"] for order in orders),
    }


async def test_overview_breaks_spend_down_largest_first(admin, orders):
    overview = await admin.get_json("/reports/overview")

    assert list_spend(overview["categories"]) == [("Flights", 890_00), ("Hotels", 650_00)]
    assert list_spend(overview["departments"]) == [("Sales", 890_00), ("No department", 650_00)]
    assert list_spend(overview["cost_centres"]) == [("SAL-01", 890_00), ("No cost centre", 650_00)]
    assert list_spend(overview["top_travellers"]) == [("Traveller", 890_00), ("Colleague", 650_00)]
    assert list_spend(overview["top_routes"]) == [("Beijing to Shanghai", 890_00)]


async def test_violation_counts_its_confirmed_orders(admin, orders):
    [violation] = (await admin.get_json("/reports/overview"))["violations"]

    assert (violation["name"]["en"], violation["order_count"]) == ("Hotels over the limit", 1)


async def test_violation_opens_its_confirmed_orders(admin, orders):
    [violation] = (await admin.get_json("/reports/overview"))["violations"]

    query = {"travel_types": violation["travel_type"], "violation_kind": violation["violation_kind"]}
    items = await list_items(admin, "/reports/orders", **query)

    assert [item["order"]["id"] for item in items] == [orders[1]["id"]]


async def test_orders_behind_every_row_sum_to_the_row(admin, orders):
    for grouping in GROUPINGS:
        report = await admin.get_json("/reports/custom", group_by=grouping)

        assert sum(row["spend_fen"] for row in report["rows"]) == 1540_00, grouping
        for row in report["rows"]:
            items = await list_items(admin, "/reports/orders", group_by=grouping, group_key=row["key"])
            assert sum(item["spend_fen"] for item in items) == row["spend_fen"], row


async def test_order_pages_list_every_order_once(admin, orders):
    first_page = await admin.get_json("/reports/orders", limit=2)
    second_page = await admin.get_json("/reports/orders", limit=2, cursor=first_page["next_cursor"])

    spend = [item["spend_fen"] for item in first_page["items"] + second_page["items"]]
    assert (spend, second_page["next_cursor"]) == ([800_00, 650_00, 90_00], None)


async def test_each_filter_restricts_the_spend(admin, colleague, orders):
    [cost_centre] = (await admin.get_json("/reports/filter-options"))["cost_centres"]
    filters = [
        ({"travel_types": "hotel"}, 650_00),
        ({"departments": "Sales"}, 890_00),
        ({"cost_centre_ids": cost_centre["id"]}, 890_00),
        ({"traveller_ids": colleague.id}, 650_00),
        ({"in_policy": False}, 650_00),
        ({"period": "last_month"}, 0),
        ({"period": "custom", "start_date": "2027-03-01", "end_date": "2027-03-01"}, 1540_00),
    ]

    for query, expected_fen in filters:
        assert (await admin.get_json("/reports/custom", **query))["totals"]["spend_fen"] == expected_fen, (
            query
        )


async def test_refund_is_spend_of_its_posting_month_in_the_companys_time_zone(admin, clock):
    clock.set_now(MARCH_START.replace(hour=15))
    order = await book_flight(admin, 900_00)
    clock.set_now(MARCH_START)
    await refund_order(admin, order)

    rows = read_csv(await admin.client.get("/reports/custom.csv"))

    spend = [(row["Month"], row["Spend (CNY)"]) for row in rows]
    assert spend == [("2027-02", "900.00"), ("2027-03", "-810.00")]


async def test_changed_order_is_counted_once_at_its_new_price(admin):
    await factories.change_flight(admin, await book_flight(admin, 800_00), 900_00)

    totals = (await admin.get_json("/reports/overview"))["totals"]

    assert (totals["order_count"], totals["savings_fen"]) == (1, 1100_00 - 40_00)


async def test_approver_sees_only_the_employees_they_approve_for(approver, orders):
    await book_offer(approver, await factories.find_room(approver))

    report = await approver.get_json("/reports/custom", group_by="traveller")

    assert list_spend(report["rows"]) == [("Traveller", 890_00)]


async def test_approver_who_is_their_own_approver_sees_none_of_their_own_orders(admin, approver):
    await update_employee(admin, approver, approver_id=approver.id)
    await book_flight(approver)

    assert await list_items(approver, "/reports/orders") == []


async def test_approver_gets_no_orders_of_another_team_through_a_filter(approver, colleague, orders):
    assert await list_items(approver, "/reports/orders", traveller_ids=colleague.id) == []


@pytest.mark.parametrize("path", ["/reports/custom.csv?group_by=traveller", "/reports/orders.csv"])
async def test_csv_columns_sum_to_the_totals(admin, orders, path):
    totals = (await admin.get_json("/reports/overview"))["totals"]

    rows = read_csv(await admin.client.get(path))

    columns = ["Spend (CNY)", "Savings (CNY)", "Missed savings (CNY)"]
    sums_fen = [sum(Decimal(row[column]) for row in rows) * 100 for column in columns]
    assert sums_fen == [totals["spend_fen"], totals["savings_fen"], totals["missed_savings_fen"]]


@pytest.mark.parametrize("end_date", [{}, {"end_date": "2026-12-31"}, {"end_date": "2040-01-01"}])
async def test_missing_reversed_or_distant_end_date_is_a_field_error(admin, end_date):
    query = {"period": "custom", "start_date": "2027-01-01"} | end_date

    assert list_invalid_fields(await admin.client.get("/reports/custom", params=query)) == ["end_date"]


@pytest.mark.parametrize(
    ("period", "expected_dates"),
    [
        ("last_month", ("2027-02-01", "2027-02-28")),
        ("this_quarter", ("2027-01-01", "2027-03-31")),
        ("last_12_months", ("2026-04-01", "2027-03-31")),
    ],
)
async def test_relative_period_follows_the_companys_date(admin, clock, period, expected_dates):
    clock.set_now(MARCH_START)

    report = await admin.get_json("/reports/custom", period=period)

    assert (report["start_date"], report["end_date"]) == expected_dates

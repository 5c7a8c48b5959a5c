from datetime import UTC, date, datetime

import pytest

from dev.api_client import refund_order
from farelane.reports.periods import Period, get_previous_period
from tests.factories import book_flight, list_items


@pytest.mark.parametrize(
    ("period", "start", "end", "today", "expected"),
    [
        ("this_month", "2027-03-01", "2027-03-31", "2027-03-10", ("2027-02-01", "2027-02-10")),
        ("this_month", "2027-03-01", "2027-03-31", "2027-03-30", ("2027-02-01", "2027-02-28")),
        ("last_month", "2027-02-01", "2027-02-28", "2027-03-10", ("2027-01-01", "2027-01-31")),
        ("this_quarter", "2027-01-01", "2027-02-28", "2027-02-10", ("2026-10-01", "2026-11-10")),
        ("this_year", "2027-01-01", "2027-03-31", "2027-03-10", ("2026-01-01", "2026-03-10")),
        ("last_6_months", "2026-10-01", "2027-03-31", "2027-03-10", ("2026-04-01", "2026-09-10")),
        ("custom", "2027-03-04", "2027-03-06", "2027-03-10", ("2027-03-01", "2027-03-03")),
        ("custom", "2027-03-09", "2027-03-12", "2027-03-10", ("2027-03-05", "2027-03-06")),
    ],
)
def test_previous_period_covers_as_much_as_has_elapsed(period, start, end, today, expected):
    dates = get_previous_period(Period(period), *map(date.fromisoformat, (start, end, today)))

    assert tuple(map(str, dates)) == expected


async def get_day_insights(member, day):
    return await member.get_json("/reports/insights", period="custom", start_date=str(day), end_date=str(day))


async def test_previous_totals_cover_the_orders_of_the_previous_period(admin, clock):
    clock.set_now(datetime(2027, 3, 1, 4, tzinfo=UTC))
    await book_flight(admin, 800_00)
    clock.set_now(datetime(2027, 3, 2, 4, tzinfo=UTC))

    insights = await get_day_insights(admin, "2027-03-02")

    assert insights["previous"]["totals"]["spend_fen"] == 800_00


async def test_period_that_has_not_started_has_no_previous_period(admin):
    assert (await get_day_insights(admin, "2099-01-01"))["previous"] is None


async def test_opportunity_sums_the_orders_above_the_lowest_price(admin, traveller, colleague):
    for member, price_fen in ((admin, 620_00), (traveller, 800_00), (colleague, 900_00)):
        await book_flight(member, price_fen)

    [opportunity] = (await admin.get_json("/reports/insights"))["opportunities"]

    assert (opportunity["order_count"], opportunity["missed_savings_fen"]) == (2, 180_00 + 280_00)
    assert opportunity["name"]["en"] == "Flights, Beijing to Shanghai"


async def test_refunded_order_is_no_opportunity(admin):
    await refund_order(admin, await book_flight(admin, 900_00))

    assert (await admin.get_json("/reports/insights"))["opportunities"] == []


async def test_approver_gets_no_opportunity_from_outside_their_team(approver, colleague):
    await book_flight(colleague, 900_00)

    assert (await approver.get_json("/reports/insights"))["opportunities"] == []


async def test_orders_with_missed_savings_omit_one_at_the_lowest_price(admin, traveller):
    await book_flight(admin, 620_00)
    order = await book_flight(traveller, 800_00)

    rows = await list_items(admin, "/reports/orders", has_missed_savings=True)

    assert [row["order"]["id"] for row in rows] == [order["id"]]

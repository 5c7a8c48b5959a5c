"""Reports of whole months read `report_subtotals`. A filter makes them read the entries instead."""

import pytest
from sqlalchemy import func, select

from dev.api_client import refund_order, update_employee
from farelane.cleanup import merge_report_subtotals
from farelane.ledger.models import ReportSubtotal
from farelane.suppliers.details import TravelType
from tests import factories


@pytest.fixture(autouse=True)
async def orders(admin, traveller):
    await update_employee(admin, traveller, department="Sales")
    await refund_order(traveller, await factories.book_flight(traveller, 900_00))
    await factories.book_flight(traveller, 800_00)
    await factories.book_train(admin)


async def count_subtotals(server):
    async with server.runtime.read_sessions() as session:
        return await session.scalar(select(func.count()).select_from(ReportSubtotal))


async def test_overview_from_subtotals_equals_the_overview_from_entries(admin):
    from_entries = await admin.get_json("/reports/overview", travel_types=list(map(str, TravelType)))

    assert await admin.get_json("/reports/overview") == from_entries


async def test_merging_keeps_the_overview(server, admin):
    expected = await admin.get_json("/reports/overview")

    await merge_report_subtotals(server.runtime)

    assert await admin.get_json("/reports/overview") == expected


async def test_merging_reduces_the_row_count(server):
    row_count = await count_subtotals(server)

    await merge_report_subtotals(server.runtime)

    assert await count_subtotals(server) < row_count


async def test_part_of_a_month_omits_its_other_days(admin):
    dates = {"period": "custom", "start_date": "2027-03-02", "end_date": "2027-03-31"}

    assert (await admin.get_json("/reports/overview", **dates))["totals"]["spend_fen"] == 0

import pytest

from tests.csv_files import read_csv
from tests.expenses.factories import create_approved_claim, create_claim
from tests.factories import book_flight, create_approved_trip


@pytest.fixture(autouse=True)
async def spend(admin, approver, traveller, colleague):
    """A flight of 80000 fen, two approved claims of 6000 fen, and an undecided one."""
    await create_approved_claim(traveller, approver, orders=[await book_flight(traveller)], items=[])
    await create_approved_claim(traveller, approver)
    await create_approved_claim(colleague, admin)
    await create_claim(colleague)


async def get_spend(viewer, **query):
    return (await viewer.get_json("/reports/custom", includes_reimbursed=True, **query))["totals"][
        "spend_fen"
    ]


async def test_report_omits_claims_by_default(admin):
    assert (await admin.get_json("/reports/custom"))["totals"]["spend_fen"] == 800_00


async def test_every_grouping_adds_the_approved_claims_once(admin):
    for grouping in ("month", "category", "department", "cost_centre", "traveller", "route", "trip"):
        report = await admin.get_json("/reports/custom", includes_reimbursed=True, group_by=grouping)

        assert sum(row["spend_fen"] for row in report["rows"]) == report["totals"]["spend_fen"] == 920_00


async def test_approver_sees_only_their_teams_claims(approver):
    assert await get_spend(approver) == 860_00


async def test_filters_apply_to_claims(admin, colleague):
    assert await get_spend(admin, traveller_ids=colleague.id) == 60_00
    assert await get_spend(admin, travel_types="car") == 120_00
    assert await get_spend(admin, period="last_month") == 0


async def test_csv_includes_the_claims(admin):
    response = await admin.client.get("/reports/custom.csv?includes_reimbursed=true&group_by=category")

    assert [row["Spend (CNY)"] for row in read_csv(response)] == ["800.00", "120.00"]


async def test_trips_row_is_its_orders_plus_its_claims(admin, colleague):
    trip = await create_approved_trip(colleague, admin, purpose="Trade fair")
    await book_flight(colleague)
    await create_approved_claim(colleague, admin, trip_id=trip["id"])

    report = await admin.get_json("/reports/custom", includes_reimbursed=True, group_by="trip")

    assert {row["name"]["en"]: row["spend_fen"] for row in report["rows"]} == {
        "Trade fair": 860_00,
        "No trip": 920_00,
    }

import pytest

from dev.api_client import book_offer, refund_order, update_employee
from tests.billing.factories import (
    APRIL,
    MARCH,
    book_flight_on,
    list_line_amounts,
    settle_at,
    settle_march,
    update_billing_settings,
)
from tests.factories import book_flight, create_cost_centre, find_flight, find_room, quote_change
from tests.responses import get_error, list_invalid_fields, send_request

FAPIAO_NUMBER = "27112000000012345678"


def list_subtotals(subtotals):
    return [(item["name"]["en"], item["amount_fen"]) for item in subtotals]


@pytest.fixture
async def cost_centre(admin, traveller):
    """Flights of ¥800 and ¥900 on the cost centre, and a ¥450 room on none."""
    cost_centre = await create_cost_centre(admin, name="Sales")
    await update_employee(admin, traveller, cost_centre_id=cost_centre["id"])
    await book_flight(traveller, 800_00)
    await book_flight(traveller, 900_00)
    await book_offer(admin, await find_room(admin, 450_00))
    return cost_centre


@pytest.fixture
async def closed_bill(server, admin):
    await book_flight(admin)
    await settle_march(server, admin)


@pytest.mark.usefixtures("cost_centre")
async def test_bill_has_totals_by_travel_type(server, admin):
    await settle_march(server, admin)

    bill = await admin.get_json(f"/bills/{MARCH}")

    assert list_subtotals(bill["by_travel_type"]) == [("Flights", 1700_00), ("Hotels", 450_00)]


@pytest.mark.usefixtures("cost_centre")
async def test_bill_has_totals_by_cost_centre(server, admin):
    await settle_march(server, admin)

    bill = await admin.get_json(f"/bills/{MARCH}")

    assert list_subtotals(bill["by_cost_centre"]) == [("Sales", 1700_00), ("No cost centre", 450_00)]


@pytest.mark.usefixtures("cost_centre")
async def test_preview_has_the_figures_and_lines_of_the_bill_that_it_becomes(server, admin):
    async def read_figures():
        bill = await admin.get_json(f"/bills/{MARCH}")
        names = [
            "total_fen",
            "order_count",
            "line_count",
            "by_travel_type",
            "by_cost_centre",
            "reconciliation",
        ]
        return [bill[name] for name in names], await admin.get_json(f"/bills/{MARCH}/lines")

    preview_figures = await read_figures()
    await settle_march(server, admin)

    assert await read_figures() == preview_figures


@pytest.mark.usefixtures("cost_centre")
async def test_cursor_from_a_preview_continues_in_the_closed_bill(server, admin):
    first_page = await admin.get_json(f"/bills/{MARCH}/lines", limit=2)
    await settle_march(server, admin)

    assert await list_line_amounts(admin, MARCH, cursor=first_page["next_cursor"]) == [450_00]


@pytest.mark.usefixtures("cost_centre")
async def test_lines_are_filtered_by_travel_type(admin):
    assert await list_line_amounts(admin, MARCH, travel_type="hotel") == [450_00]


async def test_lines_are_filtered_by_cost_centre(admin, cost_centre):
    assert await list_line_amounts(admin, MARCH, cost_centre_id=cost_centre["id"]) == [800_00, 900_00]


async def test_refund_in_the_same_month_leaves_only_its_fee(server, admin):
    await book_flight(admin, 800_00)
    await refund_order(admin, await book_flight(admin, 900_00))

    await settle_march(server, admin)

    bill = await admin.get_json(f"/bills/{MARCH}")
    assert (bill["total_fen"], bill["order_count"], bill["line_count"]) == (890_00, 2, 4)


async def test_reconciliation_separates_earlier_orders_fees_and_points(server, admin):
    refunded = await book_flight_on(admin, "2027-05-20", 900_00)
    changed = await book_flight_on(admin, "2027-04-06", 800_00)
    await settle_march(server, admin)
    await refund_order(admin, refunded)
    quote = await quote_change(admin, changed, await find_flight(admin, 900_00, departure_date="2027-04-06"))
    await admin.send_json("POST", f"/orders/{changed['id']}/change", {"quote_id": quote["id"]})
    await book_offer(admin, await find_flight(admin, 620_00, departure_date="2027-05-21"), points_spent=100)
    await settle_at(server, "2027-05-01T00:01", admin)

    bill = await admin.get_json(f"/bills/{APRIL}")

    assert [(item["category"], item["amount_fen"]) for item in bill["reconciliation"]["categories"]] == [
        ("orders", 620_00),
        ("earlier_refunds", -900_00),
        ("earlier_changes", 100_00),
        ("fees", 130_00),
        ("points", -1_00),
    ]
    assert bill["total_fen"] == bill["reconciliation"]["ledger_spend_fen"] == -51_00


@pytest.mark.parametrize(
    ("month", "expected_status"), [("2027-02", 404), ("2999-12", 404), ("2027-13", 422), ("March", 422)]
)
async def test_month_without_a_bill_or_preview_is_refused(admin, month, expected_status):
    assert (await admin.client.get(f"/bills/{month}")).status_code == expected_status


@pytest.mark.parametrize(("method", "action"), [("GET", "csv"), ("GET", "invoice"), ("PUT", "issue")])
async def test_preview_cannot_be_downloaded_or_issued(admin, method, action):
    response = await send_request(admin, method, f"/bills/{MARCH}/{action}", {})

    assert get_error(response) == (409, "bill_not_closed")


@pytest.mark.usefixtures("closed_bill")
async def test_invoice_is_marked_issued_without_fapiao_numbers(admin):
    bill = await admin.send_json("PUT", f"/bills/{MARCH}/issue", {})

    assert (bill["status"], bill["fapiao_numbers"], bill["can_mark_issued"]) == ("issued", [], False)


@pytest.mark.usefixtures("closed_bill")
async def test_repeated_issue_replaces_only_the_fapiao_numbers(admin):
    await update_billing_settings(admin, legal_name="Acme Ltd")
    issued = await admin.send_json("PUT", f"/bills/{MARCH}/issue", {"fapiao_numbers": ["12345678"]})
    await update_billing_settings(admin, legal_name="Renamed Ltd")

    typed_numbers = ["2711 2000 0000 1234 ５６７８", FAPIAO_NUMBER, ""]
    await admin.send_json("PUT", f"/bills/{MARCH}/issue", {"fapiao_numbers": typed_numbers})

    assert issued["buyer"]["name"] == "Acme Ltd"
    assert await admin.get_json(f"/bills/{MARCH}") == issued | {"fapiao_numbers": [FAPIAO_NUMBER]}


@pytest.mark.usefixtures("closed_bill")
async def test_malformed_fapiao_number_is_a_field_error(admin):
    response = await send_request(admin, "PUT", f"/bills/{MARCH}/issue", {"fapiao_numbers": ["12345"]})

    assert list_invalid_fields(response) == ["fapiao_numbers"]

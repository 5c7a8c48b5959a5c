import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from dev.api_client import refund_order
from farelane.billing.jobs import settle_accounts
from tests.billing.factories import (
    APRIL,
    MARCH,
    MAY,
    book_flight_on,
    book_train_on,
    download_file,
    list_bill_totals,
    list_invoice_numbers,
    list_line_amounts,
    set_time,
    settle_at,
    settle_march,
    update_billing_settings,
)
from tests.factories import (
    book_flight,
    create_admin,
    find_flight,
    list_items,
    list_notification_titles,
    quote_change,
    request_out_of_policy_room,
)


async def test_month_with_three_orders_closes_into_one_bill(server, admin, traveller):
    orders = [await book_flight(traveller, price_fen) for price_fen in (800_00, 900_00, 620_00)]
    await request_out_of_policy_room(traveller)
    await set_time(server, "2027-04-01T00:01", admin)

    await server.run_jobs()

    bill = await admin.get_json(f"/bills/{MARCH}")
    assert (bill["status"], bill["total_fen"], bill["order_count"]) == ("pending", 2320_00, 3)
    lines = await list_items(admin, f"/bills/{MARCH}/lines")
    assert [line["order_id"] for line in lines] == [order["id"] for order in orders]


async def test_month_stays_a_preview_until_the_settlement_day(server, admin):
    await update_billing_settings(admin, settlement_day=5)
    await book_flight(admin)

    await settle_at(server, "2027-04-04T23:50", admin)

    assert await list_bill_totals(admin) == [(APRIL, "preview", 0), (MARCH, "preview", 800_00)]


async def test_bill_excludes_entries_between_month_end_and_settlement_day(server, admin):
    await update_billing_settings(admin, settlement_day=5)
    await book_flight(admin)
    await set_time(server, "2027-04-02T10:00", admin)
    await book_flight_on(admin, "2027-04-20", 900_00)

    await settle_at(server, "2027-04-05T00:00")

    assert await list_bill_totals(admin) == [(APRIL, "preview", 900_00), (MARCH, "pending", 800_00)]


async def test_moving_the_settlement_day_into_the_past_settles_at_the_next_run(server, admin):
    await update_billing_settings(admin, settlement_day=20)
    await book_flight(admin)
    await settle_at(server, "2027-04-10T10:00", admin)

    await update_billing_settings(admin, settlement_day=5)
    await settle_accounts(server.runtime)

    assert await list_invoice_numbers(admin) == ["INV-000001"]


async def test_order_confirmed_after_local_midnight_is_on_the_next_months_bill(server):
    await set_time(server, "2027-01-31T23:30")
    admin = await create_admin(server)
    await book_flight(admin, 620_00)
    # 2027-01-31T16:30:00Z
    await set_time(server, "2027-02-01T00:30")
    await book_flight(admin, 800_00)

    await settle_at(server, "2027-03-01T00:01")

    assert (await list_bill_totals(admin))[1:] == [
        ("2027-02", "pending", 800_00),
        ("2027-01", "pending", 620_00),
    ]


async def test_ticket_billed_in_march_and_refunded_in_april_is_credited_in_april(server, admin):
    await set_time(server, "2027-03-25T10:00", admin)
    order = await book_train_on(admin, "2027-04-02")
    await settle_at(server, "2027-04-01T12:00")

    await refund_order(admin, order)
    await settle_at(server, "2027-05-01T00:01", admin)

    assert (await list_bill_totals(admin))[1:] == [(APRIL, "pending", -442_50), (MARCH, "pending", 553_00)]
    assert await list_line_amounts(admin, APRIL) == [-553_00, 110_50]


async def test_missed_months_are_caught_up_in_order_across_a_year_end(server):
    await set_time(server, "2026-11-10T10:00")
    admin = await create_admin(server)
    await book_flight(admin, 800_00)
    await set_time(server, "2027-01-10T10:00", admin)
    await book_flight(admin, 900_00)

    await settle_at(server, "2027-02-03T10:00")

    assert await list_bill_totals(admin) == [
        ("2027-02", "preview", 0),
        ("2027-01", "pending", 900_00),
        ("2026-11", "pending", 800_00),
    ]
    assert await list_invoice_numbers(admin) == ["INV-000001", "INV-000002"]


async def test_each_company_has_its_own_bills_and_invoice_numbers(server, admin):
    other_admin = await create_admin(server, "rival.example")
    await book_flight(admin, 800_00)
    await book_flight(other_admin, 900_00)

    await settle_march(server, admin, other_admin)

    bills = [await member.get_json(f"/bills/{MARCH}") for member in (admin, other_admin)]
    assert [(bill["invoice_number"], bill["total_fen"]) for bill in bills] == [
        ("INV-000001", 800_00),
        ("INV-000001", 900_00),
    ]


async def test_repeated_runs_notify_only_admins_once(server, admin, traveller):
    await book_flight(traveller)

    await settle_march(server, admin, traveller)
    await settle_at(server, "2027-04-01T01:00")

    notifications = await list_items(admin, "/notifications")
    assert [(item["title"]["en"], item["link_path"]) for item in notifications] == [
        ("Your March 2027 bill is ready", f"admin/bills/{MARCH}")
    ]
    assert await list_notification_titles(traveller) == ["Your booking is confirmed"]


async def test_closed_bill_is_unchanged_by_a_rename_a_change_and_a_refund(server, admin):
    order = await book_flight_on(admin, "2027-04-20")
    await settle_march(server, admin)
    paths = [f"/bills/{MARCH}", f"/bills/{MARCH}/lines", f"/bills/{MARCH}/csv"]
    before = [(await download_file(admin, path)).content for path in paths]

    await admin.send_json("PATCH", "/me", {"name": "Renamed"})
    quote = await quote_change(admin, order, await find_flight(admin, 900_00, departure_date="2027-04-21"))
    await admin.send_json("POST", f"/orders/{order['id']}/change", {"quote_id": quote["id"]})
    await refund_order(admin, order)
    await settle_at(server, "2027-05-01T00:01", admin)

    assert [(await download_file(admin, path)).content for path in paths] == before
    assert [month for month, _, _ in await list_bill_totals(admin)] == [MAY, APRIL, MARCH]


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE bills SET total_fen = 1",
        "DELETE FROM bills",
        "UPDATE bill_lines SET amount_fen = 1",
        "DELETE FROM bill_lines",
    ],
)
async def test_database_refuses_to_modify_a_closed_bill(server, admin, engine, statement):
    await book_flight(admin)
    await settle_march(server)

    async with engine.connect() as connection:
        with pytest.raises(DBAPIError, match="append-only"):
            await connection.execute(text(statement))

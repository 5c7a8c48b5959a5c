from dev.api_client import book_offer, decide_approval, refund_order, update_employee
from tests.billing.factories import MARCH, download_file, settle_march
from tests.csv_files import read_csv
from tests.factories import (
    book_flight,
    book_items,
    book_train,
    change_flight,
    create_cost_centre,
    create_guest,
    find_flight,
    find_room,
    list_items,
    reload_order,
)
from tests.workbooks import read_workbook


async def list_taxes(admin):
    return [
        (line["kind"], line["estimated_tax_fen"]) for line in await list_items(admin, f"/bills/{MARCH}/lines")
    ]


async def test_train_fare_contains_nine_percent(admin):
    await book_train(admin, 553_00)

    assert await list_taxes(admin) == [("charge", 45_66)]


async def test_flight_estimate_excludes_the_airport_fee(admin):
    await book_flight(admin, 800_00)

    assert await list_taxes(admin) == [("charge", round(750_00 / 1.09 * 0.09))]


async def test_hotel_has_no_estimate(admin):
    await book_offer(admin, await find_room(admin))

    assert await list_taxes(admin) == [("charge", 0)]


async def test_guests_flight_has_no_estimate(admin, colleague):
    item = {"offer_id": (await find_flight(colleague))["id"], "price_fen": 800_00}
    guest_id = (await create_guest(colleague))["id"]
    booking = await book_items(colleague, [item], traveller_ids=[guest_id], policy_reason="Interview")
    await decide_approval(admin, await reload_order(colleague, booking["orders"][0]))

    assert await list_taxes(admin) == [("charge", 0)]


async def test_refund_after_a_change_reverses_all_the_tax(admin):
    await refund_order(admin, await change_flight(admin, await book_flight(admin, 800_00), 900_00))

    tax_by_kind = dict(await list_taxes(admin))

    assert tax_by_kind == {"charge": 61_93, "fare_difference": 8_25, "supplier_fee": 0, "refund": -70_18}


async def test_workbook_has_the_csv_columns_and_codes_as_text(server, admin):
    cost_centre = await create_cost_centre(admin, "0012")
    await update_employee(
        admin, admin, employee_number="00000000000000000007", cost_centre_id=cost_centre["id"]
    )
    order = await book_train(admin, 553_00)
    await settle_march(server, admin)

    [row] = read_workbook((await download_file(admin, f"/bills/{MARCH}/xlsx")).content)

    assert list(row) == list(read_csv(await download_file(admin, f"/bills/{MARCH}/csv"))[0])
    assert list(row.values())[-6:] == [
        order["offer"]["supplier"]["name"]["en"],
        order["booking"]["confirmation_number"],
        "00000000000000000007",
        "0012",
        507.34,
        45.66,
    ]

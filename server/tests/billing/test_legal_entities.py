from decimal import Decimal

import pytest

from dev.api_client import update_employee
from tests.billing.factories import MARCH, download_file, read_pdf_pages, settle_march
from tests.csv_files import read_csv
from tests.factories import book_flight
from tests.workflows.organisation.factories import CREDIT_CODES, create_legal_entity

BILL_PATH = f"/bills/{MARCH}"


@pytest.fixture
async def entity(admin, traveller, colleague):
    """Beijing flies for ¥900, Shanghai for ¥800 and an employee without an entity for ¥620."""
    beijing = await create_legal_entity(admin, "Beijing")
    shanghai = await create_legal_entity(admin, "Shanghai", CREDIT_CODES[1])
    for member, entity, price_fen in [(traveller, beijing, 900_00), (colleague, shanghai, 800_00)]:
        await update_employee(admin, member, legal_entity_id=entity["id"])
        await book_flight(member, price_fen)
    await book_flight(admin, 620_00)
    return beijing


async def list_subtotals(admin):
    return [
        (item["name"]["en"], item["amount_fen"])
        for item in (await admin.get_json(BILL_PATH))["by_legal_entity"]
    ]


async def read_pdf_text(admin, path):
    return "".join(read_pdf_pages((await download_file(admin, path)).content))


async def test_bill_without_entities_has_no_subtotals_for_them(admin):
    await book_flight(admin)

    assert await list_subtotals(admin) == []


async def test_order_stays_with_the_entity_that_it_was_booked_under(admin, traveller, entity):
    await update_employee(admin, traveller, legal_entity_id=None)

    assert await list_subtotals(admin) == [
        ("Beijing", 900_00),
        ("Shanghai", 800_00),
        ("No legal entity", 620_00),
    ]


async def test_csv_files_of_the_parts_add_up_to_the_bill(server, admin, entity):
    await settle_march(server, admin)
    bill = await admin.get_json(BILL_PATH)

    amounts = []
    for subtotal in bill["by_legal_entity"]:
        path = f"{BILL_PATH}/csv?legal_entity_id={subtotal['legal_entity_id'] or 'none'}"
        amounts.append(
            sum(Decimal(row["Amount (CNY)"]) * 100 for row in read_csv(await admin.client.get(path)))
        )

    assert (amounts, sum(amounts)) == ([900_00, 800_00, 620_00], bill["total_fen"])


async def test_statement_has_only_its_entitys_title_and_amount(server, admin, entity):
    await settle_march(server, admin)

    text = await read_pdf_text(admin, f"{BILL_PATH}/invoice?legal_entity_id={entity['id']}")

    assert [part in text for part in (CREDIT_CODES[0], "¥900.00", "800.00", "2,320.00")] == [
        True,
        True,
        False,
        False,
    ]


async def test_closed_bill_keeps_the_name_of_an_entity_that_is_renamed(server, admin, entity):
    await settle_march(server, admin)

    await admin.send_json("PUT", f"/admin/legal-entities/{entity['id']}", entity | {"name": "Renamed"})

    assert (await list_subtotals(admin))[0] == ("Beijing", 900_00)
    assert "Renamed" not in await read_pdf_text(admin, f"{BILL_PATH}/invoice?legal_entity_id={entity['id']}")

import codecs
from decimal import Decimal
from urllib.parse import quote
from uuid import UUID

from dev.api_client import refund_order
from farelane.core.csv_files import BATCH_ROW_COUNT
from farelane.ledger.models import EntryKind, LedgerEntry
from tests.billing.factories import MARCH, download_file, settle_march
from tests.csv_files import read_csv
from tests.factories import book_flight, create_approved_trip

CSV_PATH = f"/bills/{MARCH}/csv"


async def sum_amount_column(admin):
    rows = read_csv(await download_file(admin, CSV_PATH))
    return sum(Decimal(row["Amount (CNY)"]) for row in rows) * 100


async def test_amount_column_with_a_refund_and_points_sums_to_the_total(server, admin):
    await book_flight(admin, 800_00)
    await book_flight(admin, 620_00, points_spent=19)
    await refund_order(admin, await book_flight(admin, 900_00))
    await settle_march(server, admin)

    assert await sum_amount_column(admin) == (await admin.get_json(f"/bills/{MARCH}"))["total_fen"] == 1509_81


async def test_csv_of_several_pages_has_every_line_once(server, admin):
    order = await book_flight(admin, 800_00)
    company_id = UUID((await admin.get_json("/admin/company"))["id"])
    amounts = range(1, 2 * BATCH_ROW_COUNT + 1)
    async with server.runtime.sessions.begin() as session:
        session.add_all(
            LedgerEntry(
                company_id=company_id,
                order_id=UUID(order["id"]),
                kind=EntryKind.SUPPLIER_FEE,
                amount_fen=amount_fen,
                posted_at=server.clock.get_now(),
            )
            for amount_fen in amounts
        )
    await settle_march(server, admin)

    assert await sum_amount_column(admin) == 800_00 + sum(amounts)


async def test_chinese_names_are_utf8_with_a_bom(server, admin):
    await admin.send_json("PATCH", "/me", {"name": "张伟"})
    await book_flight(admin)
    await settle_march(server, admin)

    response = await download_file(admin, CSV_PATH, "zh-CN")

    assert response.content.startswith(codecs.BOM_UTF8)
    assert read_csv(response)[0]["出行人"] == "张伟"


async def test_chinese_file_name_is_percent_encoded(server, admin):
    await admin.send_json("PUT", "/admin/company", {"name": "星河科技", "allowed_email_domains": []})
    await book_flight(admin)
    await settle_march(server, admin)

    response = await download_file(admin, CSV_PATH, "zh-CN")

    assert f"filename*=UTF-8''{quote('星河科技 2027-03 账单.csv')}" in response.headers["Content-Disposition"]


async def test_formulas_in_a_purpose_and_a_name_stay_text(server, admin, colleague):
    await colleague.send_json("PATCH", "/me", {"name": "@SUM(A1)"})
    await create_approved_trip(colleague, admin, purpose="=1+1")
    await book_flight(colleague)
    await settle_march(server, admin)

    [row] = read_csv(await download_file(admin, CSV_PATH))

    assert (row["Trip purpose"], row["Traveller"]) == ("'=1+1", "'@SUM(A1)")

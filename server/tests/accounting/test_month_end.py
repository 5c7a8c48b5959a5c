import io
from zipfile import ZipFile

from dev.invoices.formats import create_xml
from dev.invoices.sample import SampleInvoice
from tests.accounting.factories import create_export
from tests.billing.factories import APRIL, MARCH, download_file, settle_march
from tests.expenses.factories import (
    create_approved_claim,
    create_batch,
    create_claim,
    create_item,
    save_bank_account,
)
from tests.factories import book_flight
from tests.responses import get_error
from tests.workbooks import read_workbook

PATH = "/admin/month-end"


async def download_archive(admin, month=MARCH):
    return ZipFile(io.BytesIO((await download_file(admin, f"{PATH}/{month}/archive")).content))


async def test_checklist_opens_on_the_month_that_has_ended(server, admin):
    await book_flight(admin)
    await settle_march(server, admin)

    checklist = await admin.get_json(PATH)

    assert (checklist["previous_month"], checklist["month"], checklist["next_month"]) == (None, MARCH, APRIL)
    assert (checklist["bill_status"], checklist["bill_total_fen"]) == ("pending", 800_00)


async def test_future_month_is_not_found(admin):
    assert get_error(await admin.client.get(PATH, params={"month": APRIL})) == (404, "not_found")


async def test_checklist_counts_only_the_claims_of_that_month_or_earlier(server, admin, colleague):
    await save_bank_account(colleague)
    await create_approved_claim(colleague, admin)
    await create_batch(admin)
    await create_approved_claim(colleague, admin)
    await create_claim(colleague)
    await settle_march(server, admin, colleague)
    await create_approved_claim(colleague, admin)

    checklist = await admin.get_json(PATH)

    names = ["undecided_claim_count", "unpaid_claim_count", "open_batch_count", "receipt_count"]
    assert [checklist[name] for name in names] == [1, 1, 1, 2]


async def test_export_moves_from_pending_to_recorded(server, admin, colleague):
    await book_flight(admin)
    await create_approved_claim(colleague, admin)
    await settle_march(server, admin)

    export = await create_export(admin, "bill")

    checklist = await admin.get_json(PATH)
    assert [(item["source"], item["total_fen"]) for item in checklist["pending_vouchers"]] == [
        ("claims", 60_00)
    ]
    assert [item["id"] for item in checklist["exports"]] == [export["id"]]


async def test_archive_has_each_original_once_and_indexes_every_item(admin, colleague):
    original = create_xml(SampleInvoice())
    item = await create_item(colleague, original, category="hotel", amount_fen=212_00)
    claim = await create_approved_claim(colleague, admin, items=[item, item])
    await create_claim(colleague)

    archive = await download_archive(admin)

    path = f"{claim['reference']}/001-{SampleInvoice.number}.xml"
    assert (archive.namelist(), archive.read(path)) == ([path, "index.xlsx"], original)
    rows = read_workbook(archive.read("index.xlsx"))
    assert [
        (row["File"], row["Invoice number"], row["Net (CNY)"], row["Input VAT (CNY)"]) for row in rows
    ] == [(path, SampleInvoice.number, 200, 12)] * 2


async def test_archive_of_a_month_without_claims_has_only_the_index(admin, colleague):
    await create_approved_claim(colleague, admin)

    assert (await download_archive(admin, APRIL)).namelist() == ["index.xlsx"]

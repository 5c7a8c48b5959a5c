from datetime import date

import pytest

from dev.invoices.formats import create_ofd
from tests.billing.factories import set_time
from tests.expenses.factories import (
    create_claim,
    create_invoice_item,
    reload_claim,
    set_per_diem,
    upload_receipt,
)
from tests.factories import book_flight, create_approved_trip, list_items, list_notification_titles

AFTER_TRIP = "2027-03-08T00:10"
TRIP_DAY = date(2027, 3, 6)


@pytest.fixture
async def trip(admin, traveller):
    return await create_approved_trip(traveller, admin)


async def list_claims_at(server, member, beijing_time=AFTER_TRIP):
    await set_time(server, beijing_time, member)
    await server.run_jobs()
    return [await reload_claim(member, claim) for claim in await list_items(member, "/expenses")]


async def test_ended_trip_has_a_draft_with_its_orders_receipts_and_per_diem(server, admin, traveller, trip):
    await set_per_diem(admin)
    await book_flight(traveller)
    await create_invoice_item(traveller, issue_date=TRIP_DAY)

    [draft] = await list_claims_at(server, traveller)

    assert (draft["status"], draft["trip"]["id"], draft["company_paid_fen"]) == ("draft", trip["id"], 800_00)
    assert [item["amount_fen"] for item in draft["items"]] == [424_00, 200_00, 200_00, 200_00]


async def test_traveller_is_told_of_the_draft(server, admin, traveller, trip):
    await set_per_diem(admin)

    await list_claims_at(server, traveller)

    assert "Your expense claim is ready" in await list_notification_titles(traveller)


async def test_trip_has_no_draft_on_its_last_day(server, admin, traveller, trip):
    await set_per_diem(admin)

    assert await list_claims_at(server, traveller, "2027-03-07T23:50") == []


async def test_trip_with_nothing_to_get_back_has_no_draft(server, traveller, trip):
    await book_flight(traveller)
    await create_invoice_item(traveller, issue_date=date(2027, 2, 26))

    assert await list_claims_at(server, traveller) == []


async def test_unread_receipt_added_during_the_trip_awaits_its_amount(server, traveller, trip):
    await set_time(server, "2027-03-06T10:00", traveller)
    receipt = await upload_receipt(traveller)

    [draft] = await list_claims_at(server, traveller)

    assert [(item["receipt"]["id"], item["amount_fen"]) for item in draft["items"]] == [(receipt["id"], 0)]


async def test_invoice_added_in_two_formats_is_drafted_once(server, traveller, trip):
    await create_invoice_item(traveller, issue_date=TRIP_DAY)
    await create_invoice_item(traveller, create_ofd, issue_date=TRIP_DAY)

    [draft] = await list_claims_at(server, traveller)

    assert draft["reimbursable_fen"] == 424_00


async def test_deleted_draft_is_not_created_again(server, admin, traveller, trip):
    await set_per_diem(admin)
    [draft] = await list_claims_at(server, traveller)

    await traveller.send_json("DELETE", f"/expenses/{draft['id']}")

    assert await list_claims_at(server, traveller) == []


async def test_traveller_who_started_a_claim_gets_no_second(server, admin, traveller, trip):
    await set_per_diem(admin)
    claim = await create_claim(traveller, trip_id=trip["id"], is_draft=True)

    assert [draft["id"] for draft in await list_claims_at(server, traveller)] == [claim["id"]]

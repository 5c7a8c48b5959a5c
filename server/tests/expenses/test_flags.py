from datetime import date

import pytest

from dev import api_client as api
from dev.invoices.sample import SampleInvoice
from farelane.expenses.documents.invoice import InvoiceKind
from tests.billing.factories import CREDIT_CODE, set_time, update_billing_settings
from tests.expenses.factories import create_claim, create_invoice_item, create_item, preview_item
from tests.factories import (
    book_flight,
    book_train,
    create_approved_trip,
    find_room,
    list_items,
    update_policy,
)

COMPANY_NAME = "星河（北京）科技有限公司"
RAIL = {"kind": InvoiceKind.RAIL, "passenger_name": "Traveller"}


async def list_flags(member, item, **fields):
    return (await preview_item(member, item, **fields))["flags"]


@pytest.mark.parametrize(
    ("fields", "expected_excess_fen"),
    [
        ({"category": "car", "amount_fen": 150_00}, 0),
        ({"category": "car", "amount_fen": 150_01}, 1),
        ({"category": "meal", "amount_fen": 350_00, "unit_count": 3}, 50_00),
        ({"category": "meal", "amount_fen": 800_00, "unit_count": 8}, 200_00),
        ({"category": "hotel", "amount_fen": 900_00, "unit_count": 2, "city_id": "chengdu"}, 100_00),
        ({"category": "flight", "amount_fen": 2500_00}, 500_00),
        ({"category": "flight", "amount_fen": 2500_00, "city_id": "los-angeles"}, 0),
        ({"category": "other", "amount_fen": 9000_00}, 0),
    ],
)
async def test_approver_sees_the_excess_over_the_cap(approver, traveller, fields, expected_excess_fen):
    claim = await create_claim(traveller, items=[await create_item(traveller, **fields)])

    approval = await approver.get_json(f"/approvals/{claim['approval']['id']}")

    assert approval["claim"]["items"][0]["excess_fen"] == expected_excess_fen


async def test_hotel_items_cap_is_that_of_its_city(admin):
    await update_policy(admin, hotel_city_caps=[{"city_id": "chengdu", "max_per_night_fen": 700_00}])

    item = await create_item(admin, category="hotel", city_id="chengdu")

    assert (await preview_item(admin, item))["cap_fen"] == 700_00


async def test_flags_show_in_the_approvals_list(approver, traveller):
    await create_claim(traveller, items=[await create_item(traveller, amount_fen=900_00)])

    [approval] = await list_items(approver, "/approvals")

    assert approval["claim_flags"] == ["over_cap"]


async def test_flags_show_in_the_payout_queue(admin, approver, traveller):
    item = await create_item(traveller, amount_fen=900_00)
    await api.decide_approval(approver, await create_claim(traveller, items=[item]))

    [claim] = await list_items(admin, "/admin/expenses")

    assert claim["flags"] == ["over_cap"]


@pytest.mark.parametrize(
    ("buyer_name", "buyer_tax_id", "expected_flags"),
    [
        ("星河(北京)科技有限公司", CREDIT_CODE, []),
        ("个人", "", ["buyer_mismatch"]),
        (COMPANY_NAME, SampleInvoice.buyer_tax_id, ["buyer_mismatch"]),
    ],
)
async def test_buyer_is_compared_with_the_invoice_title(admin, buyer_name, buyer_tax_id, expected_flags):
    await update_billing_settings(admin, legal_name=COMPANY_NAME, credit_code=CREDIT_CODE)

    item = await create_invoice_item(admin, buyer_name=buyer_name, buyer_tax_id=buyer_tax_id)

    assert await list_flags(admin, item) == expected_flags


async def test_buyer_is_not_flagged_in_a_company_without_an_invoice_title(admin):
    assert await list_flags(admin, await create_invoice_item(admin)) == []


@pytest.mark.parametrize(("amount_fen", "expected_flags"), [(400_00, []), (424_01, ["above_invoice"])])
async def test_amount_is_compared_with_the_invoices_total(admin, amount_fen, expected_flags):
    item = await create_invoice_item(admin) | {"amount_fen": amount_fen}

    assert await list_flags(admin, item) == expected_flags


async def test_items_that_together_exceed_their_invoice_are_flagged(admin):
    item = await create_invoice_item(admin) | {"amount_fen": 300_00}

    assert "above_invoice" in (await create_claim(admin, items=[item, item]))["flags"]


@pytest.mark.parametrize(
    ("passenger_name", "expected_flags"),
    [("Traveller", []), ("张伟", []), ("林晓", ["other_passenger"])],
)
async def test_passenger_is_compared_with_the_claimants_names(traveller, passenger_name, expected_flags):
    item = await create_invoice_item(traveller, **RAIL | {"passenger_name": passenger_name})

    assert await list_flags(traveller, item) == expected_flags


@pytest.mark.parametrize(
    ("expense_date", "expected_flags"),
    [
        ("2027-03-04", ["outside_trip"]),
        ("2027-03-05", []),
        ("2027-03-08", []),
        ("2027-03-09", ["outside_trip"]),
    ],
)
async def test_date_is_compared_with_the_trip(approver, traveller, expense_date, expected_flags):
    trip = await create_approved_trip(traveller, approver)

    item = await create_item(traveller, expense_date=expense_date)

    assert await list_flags(traveller, item, trip_id=trip["id"]) == expected_flags


async def test_tickets_own_date_outside_the_trip_is_flagged_whatever_date_is_typed(approver, traveller):
    trip = await create_approved_trip(traveller, approver)

    item = await create_invoice_item(traveller, **RAIL) | {"expense_date": "2027-03-05"}

    assert await list_flags(traveller, item, trip_id=trip["id"]) == ["outside_trip"]


@pytest.mark.parametrize(
    ("expense_date", "amount_fen", "expected_flags"),
    [
        ("2027-03-05", 300_00, ["company_paid"]),
        ("2027-03-06", 300_00, []),
        ("2027-03-20", 450_00, ["company_paid"]),
    ],
    ids=["same night", "next night", "same amount later"],
)
async def test_hotel_receipt_is_compared_with_company_paid_stays(
    admin, expense_date, amount_fen, expected_flags
):
    await api.book_offer(admin, await find_room(admin))

    item = await create_item(admin, category="hotel", expense_date=expense_date, amount_fen=amount_fen)

    assert await list_flags(admin, item) == expected_flags


async def test_hotel_invoice_issued_at_check_out_of_a_company_paid_stay_is_flagged(admin):
    await api.book_offer(admin, await find_room(admin))

    item = await create_invoice_item(admin, issue_date=date(2027, 3, 6))

    assert await list_flags(admin, item) == ["company_paid"]


async def test_submitted_receipt_for_a_company_paid_flight_is_flagged(server, traveller):
    await book_flight(traveller)
    await set_time(server, "2027-03-08T10:00", traveller)

    item = await create_item(traveller, category="flight", expense_date="2027-03-05")

    assert (await create_claim(traveller, items=[item]))["flags"] == ["company_paid"]


async def test_ticket_for_another_train_on_the_same_day_is_not_flagged(traveller):
    await book_train(traveller)

    item = await create_invoice_item(traveller, **RAIL, travel_date=date(2027, 3, 5), service_number="D9999")

    assert await list_flags(traveller, item) == []


async def test_receipt_is_not_flagged_for_a_refunded_order(traveller):
    await api.refund_order(traveller, await book_flight(traveller))

    item = await create_item(traveller, category="flight", expense_date="2027-03-05")

    assert await list_flags(traveller, item) == []

import pytest

from tests.expenses.factories import create_claim, create_item, create_pdf, reload_claim
from tests.factories import create_admin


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


async def test_same_file_in_a_colleagues_claim_is_linked_only_for_those_who_may_see_it(
    admin, traveller, colleague
):
    content = create_pdf()
    first_claim = await create_claim(colleague, items=[await create_item(colleague, content)])

    claim = await create_claim(traveller, items=[await create_item(traveller, content)])

    items = [claim["items"][0], (await reload_claim(admin, claim))["items"][0]]
    flags = [(item["is_duplicate_file"], item["duplicate_claim_id"]) for item in items]
    assert flags == [(True, None), (True, first_claim["id"])]


async def test_same_invoice_number_in_another_spelling_is_flagged(admin):
    await create_claim(admin, items=[await create_item(admin, invoice_number="AB-1234")])

    claim = await create_claim(admin, items=[await create_item(admin, invoice_number="ab １２３４")])

    [item] = claim["items"]
    assert (item["is_duplicate_invoice"], item["is_duplicate_file"]) == (True, False)


async def test_receipt_twice_in_one_claim_is_flagged(admin):
    assert (await create_claim(admin, items=[await create_item(admin)] * 2))["duplicate_count"] == 2


async def test_different_receipts_without_invoice_numbers_are_not_flagged(admin):
    items = [await create_item(admin, invoice_number="") for _ in range(2)]

    assert (await create_claim(admin, items=items))["duplicate_count"] == 0


async def test_same_receipt_in_another_company_is_not_flagged(server, admin):
    content, other_admin = create_pdf(), await create_admin(server, "rival.example")
    await create_claim(other_admin, items=[await create_item(other_admin, content, invoice_number="1")])

    claim = await create_claim(admin, items=[await create_item(admin, content, invoice_number="1")])

    assert claim["duplicate_count"] == 0

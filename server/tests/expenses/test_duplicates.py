import pytest

from dev import api_client as api
from dev.invoices.formats import create_ofd
from dev.invoices.sample import create_photo
from tests.concurrency import send_concurrently
from tests.expenses.factories import (
    create_approved_claim,
    create_claim,
    create_invoice_item,
    create_item,
    create_pdf,
    post_claim,
    post_payment,
    preview_item,
    reload_claim,
)
from tests.factories import create_admin, create_member
from tests.responses import get_error

ALREADY_CLAIMED = (409, "receipt_already_claimed")


async def test_file_in_a_submitted_claim_is_refused_with_that_claims_reference(traveller):
    item = await create_item(traveller)
    first_claim = await create_claim(traveller, items=[item])

    response = await post_claim(traveller, items=[await create_item(traveller), item])

    assert get_error(response) == ALREADY_CLAIMED
    assert first_claim["reference"] in response.json()["field_errors"]["items.1.receipt_id"]


async def test_file_in_a_paid_claim_is_refused(admin, approver, traveller):
    item = await create_item(traveller)
    await post_payment(admin, await create_approved_claim(traveller, approver, items=[item]))

    assert get_error(await post_claim(traveller, items=[item])) == ALREADY_CLAIMED


async def test_file_in_a_colleagues_claim_is_refused_without_naming_that_claim(traveller, colleague):
    content = create_pdf()
    first_claim = await create_claim(colleague, items=[await create_item(colleague, content)])

    response = await post_claim(traveller, items=[await create_item(traveller, content)])

    assert get_error(response) == ALREADY_CLAIMED
    assert first_claim["reference"] not in response.text


async def test_invoice_number_in_another_spelling_is_refused(admin):
    await create_claim(admin, items=[await create_item(admin, invoice_number="AB-1234")])

    response = await post_claim(admin, items=[await create_item(admin, invoice_number="ab １２３４")])

    assert get_error(response) == ALREADY_CLAIMED


@pytest.mark.parametrize("create_file", [create_ofd, create_photo])
async def test_invoice_in_another_format_is_refused_whatever_number_is_typed(admin, create_file):
    await create_claim(admin, items=[await create_invoice_item(admin)])
    item = await create_invoice_item(admin, create_file) | {"invoice_number": "1"}

    assert get_error(await post_claim(admin, items=[item])) == ALREADY_CLAIMED


async def test_legacy_invoices_with_one_number_and_two_codes_are_both_accepted(admin):
    await create_claim(
        admin, items=[await create_invoice_item(admin, code="011002000311", number="07150013")]
    )
    item = await create_invoice_item(admin, code="031002000411", number="07150013")

    assert (await create_claim(admin, items=[item]))["duplicate_count"] == 0


async def test_colleagues_who_submit_one_invoice_at_once_get_one_claim(server, admin):
    members = [await create_member(server, admin, f"member{index}") for index in range(5)]
    items = [await create_invoice_item(member) for member in members]

    responses = await send_concurrently(
        server,
        *(post_claim(member, items=[item]) for member, item in zip(members, items, strict=True)),
        table_name="claims",
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


async def test_receipt_of_a_rejected_claim_can_go_in_another(approver, traveller):
    item = await create_item(traveller)
    await api.decide_approval(approver, await create_claim(traveller, items=[item]), "reject", "Wrong trip")

    assert (await create_claim(traveller, items=[item]))["status"] == "submitted"


async def test_preview_warns_of_an_invoice_that_is_already_claimed(admin):
    item = await create_invoice_item(admin)
    await create_claim(admin, items=[item])

    assert (await preview_item(admin, item))["flags"] == ["already_claimed"]


async def test_same_file_in_a_rejected_claim_is_linked_only_for_those_who_may_see_it(
    admin, traveller, colleague
):
    content = create_pdf()
    first_claim = await create_claim(colleague, items=[await create_item(colleague, content)])
    await api.decide_approval(admin, first_claim, "reject", "Not yours")

    claim = await create_claim(traveller, items=[await create_item(traveller, content)])

    items = [claim["items"][0], (await reload_claim(admin, claim))["items"][0]]
    flags = [(item["is_duplicate_file"], item["duplicate_claim_id"]) for item in items]
    assert flags == [(True, None), (True, first_claim["id"])]


async def test_receipt_twice_in_one_claim_is_flagged(admin):
    claim = await create_claim(admin, items=[await create_item(admin)] * 2)

    assert (claim["duplicate_count"], claim["flags"]) == (2, ["duplicate"])


async def test_different_receipts_without_invoice_numbers_are_not_flagged(admin):
    items = [await create_item(admin, invoice_number="") for _ in range(2)]

    assert (await create_claim(admin, items=items))["duplicate_count"] == 0


async def test_same_receipt_in_another_company_is_accepted(server, admin):
    other_admin = await create_admin(server, "rival.example")
    await create_claim(other_admin, items=[await create_invoice_item(other_admin)])

    assert (await create_claim(admin, items=[await create_invoice_item(admin)]))["duplicate_count"] == 0

import pytest

from dev.api_client import create_idempotency_header, read_json
from tests.audit.factories import get_latest_changes
from tests.billing.factories import settle_march
from tests.concurrency import send_concurrently
from tests.expenses.factories import (
    build_claim_form,
    create_approved_claim,
    create_claim,
    create_item,
    post_payment,
    post_return,
    reload_claim,
)
from tests.factories import book_flight, list_ids, list_items, list_notification_titles
from tests.responses import get_error, list_invalid_fields


async def resubmit_claim(member, claim):
    form = build_claim_form(items=[await create_item(member)])
    return await member.send_json("PUT", f"/expenses/{claim['id']}", form)


@pytest.fixture
async def claim(finance, approver, traveller):
    return await create_approved_claim(traveller, approver)


async def test_profile_lists_the_permissions_of_finance(finance):
    permissions = (await finance.get_json("/me"))["profile"]["permissions"]

    assert permissions == ["decide_requests", "view_reports", "view_company_travel", "manage_finance"]


async def test_payable_claim_is_announced_to_finance_instead_of_the_admins(admin, finance, claim):
    titles = [await list_notification_titles(member) for member in (finance, admin)]

    assert titles == [["Traveller's expense claim is ready to pay"], []]


async def test_new_bill_is_announced_to_finance(server, finance, colleague):
    await book_flight(colleague)

    await settle_march(server, finance)

    assert await list_notification_titles(finance) == ["Your March 2027 bill is ready"]


async def test_return_is_offered_to_finance_only(finance, approver, traveller, claim):
    details = [await reload_claim(member, claim) for member in (finance, approver, traveller)]

    assert [detail["can_return"] for detail in details] == [True, False, False]


async def test_return_is_not_offered_for_ones_own_claim(finance):
    own_claim = await create_claim(finance, [], [await create_item(finance)])

    assert not own_claim["can_return"]


async def test_return_is_not_offered_after_payment(finance, claim):
    await post_payment(finance, claim)

    assert not (await reload_claim(finance, claim))["can_return"]


async def test_returned_claim_leaves_the_payout_queue_and_can_be_edited(finance, traveller, claim):
    await post_return(finance, claim)

    returned = await reload_claim(traveller, claim)
    assert (returned["status"], returned["can_edit"]) == ("rejected", True)
    assert await list_ids(finance, "/admin/expenses") == []


async def test_claimant_is_told_who_returned_the_claim_and_why(finance, traveller, claim):
    await post_return(finance, claim, "Wrong buyer")

    notification = (await list_items(traveller, "/notifications"))[0]
    assert notification["body"]["en"].endswith("Finance: Wrong buyer")


async def test_return_is_audited(admin, finance, claim):
    await post_return(finance, claim, "Wrong buyer")

    action, changes = await get_latest_changes(admin)
    assert (action, changes["comment"]) == ("claim_returned", (None, "Wrong buyer"))


async def test_return_of_a_submitted_claim_ends_its_approval(finance, approver, traveller):
    await post_return(finance, await create_claim(traveller))

    assert await list_ids(approver, "/approvals") == []


async def test_resubmitted_claim_needs_approval_and_shows_the_earlier_reason(finance, traveller, claim):
    await post_return(finance, claim, "Wrong buyer")

    resubmitted = await resubmit_claim(traveller, claim)

    note = resubmitted["return_note"]
    assert (resubmitted["approval"]["status"], note["comment"], note["is_resubmitted"]) == (
        "pending",
        "Wrong buyer",
        True,
    )


async def test_retry_does_not_return_the_resubmitted_claim(finance, traveller, claim):
    headers = create_idempotency_header()
    await post_return(finance, claim, headers=headers)
    await resubmit_claim(traveller, claim)

    assert read_json(await post_return(finance, claim, headers=headers))["status"] == "submitted"


async def test_return_needs_a_reason(finance, claim):
    assert list_invalid_fields(await post_return(finance, claim, " ")) == ["comment"]


async def test_paid_claim_cannot_be_returned(finance, claim):
    await post_payment(finance, claim)

    assert get_error(await post_return(finance, claim)) == (409, "claim_not_returnable")


async def test_of_a_concurrent_payment_and_return_one_succeeds(server, admin, finance, claim):
    responses = await send_concurrently(
        server, post_payment(admin, claim), post_return(finance, claim), table_name="claims"
    )

    assert sorted(response.status_code for response in responses) == [200, 409]

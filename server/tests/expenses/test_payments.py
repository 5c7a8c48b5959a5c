from urllib.parse import quote

from dev.api_client import create_idempotency_header, update_employee
from tests.concurrency import list_outcomes, send_concurrently
from tests.csv_files import read_csv
from tests.expenses.factories import create_approved_claim, create_claim, create_item, post_payment
from tests.factories import book_flight, list_ids, list_notification_titles
from tests.responses import get_error

PAYOUTS_PATH = "/admin/expenses/payouts.csv"


async def test_claim_with_nothing_reimbursable_is_paid_on_approval(admin, colleague):
    claim = await create_approved_claim(colleague, admin, orders=[await book_flight(colleague)])

    assert (claim["status"], await list_ids(admin, "/admin/expenses")) == ("paid", [])


async def test_queue_totals_cover_the_approved_claims_of_all_pages(admin, colleague):
    for _ in range(2):
        await create_approved_claim(colleague, admin)
    await create_claim(colleague)

    queue = await admin.get_json("/admin/expenses", limit=1)

    assert (len(queue["items"]), queue["claim_count"], queue["reimbursable_fen"]) == (1, 2, 120_00)


async def test_payment_moves_the_claim_to_the_paid_list(admin, colleague):
    claim = await create_approved_claim(colleague, admin)

    await post_payment(admin, claim)

    assert await list_ids(admin, "/admin/expenses", status="paid") == [claim["id"]]


async def test_payment_notifies_the_claimant(admin, colleague):
    await post_payment(admin, await create_approved_claim(colleague, admin))

    assert (await list_notification_titles(colleague))[0] == "Your expense claim was paid"


async def test_undecided_claim_cannot_be_paid(admin, colleague):
    assert get_error(await post_payment(admin, await create_claim(colleague))) == (409, "claim_not_payable")


async def test_two_concurrent_payments_record_one(server, admin, colleague):
    claim = await create_approved_claim(colleague, admin)

    responses = await send_concurrently(
        server, post_payment(admin, claim), post_payment(admin, claim), table_name="claims"
    )

    assert list_outcomes(responses) == [(200, None), (409, "claim_not_payable")]


async def test_retry_of_a_payment_succeeds(admin, colleague):
    claim, headers = await create_approved_claim(colleague, admin), create_idempotency_header()
    await post_payment(admin, claim, headers)

    assert (await post_payment(admin, claim, headers)).json()["status"] == "paid"


async def test_admin_cannot_pay_their_own_claim_when_another_admin_exists(admin, colleague):
    await update_employee(admin, colleague, role="admin")
    claim = await create_approved_claim(admin, colleague)

    assert get_error(await post_payment(admin, claim)) == (403, "own_payment")


async def test_only_admin_can_pay_their_own_claim(admin, approver):
    await update_employee(admin, admin, approver_id=approver.id)
    claim = await create_approved_claim(admin, approver)

    assert (await post_payment(admin, claim)).json()["status"] == "paid"


async def test_payout_list_has_only_the_reimbursable_amount(admin, colleague):
    items = [await create_item(colleague, amount_fen=19_99)]
    await create_approved_claim(colleague, admin, orders=[await book_flight(colleague)], items=items)

    [row] = read_csv(await admin.client.get(PAYOUTS_PATH))

    assert row["Amount to pay (CNY)"] == "19.99"


async def test_payout_list_with_chinese_names_is_utf8_with_a_byte_order_mark(admin, colleague):
    await update_employee(admin, colleague, name="张伟")
    await create_approved_claim(colleague, admin)

    response = await admin.client.get(PAYOUTS_PATH, headers={"Accept-Language": "zh-CN"})

    assert response.content.startswith(b"\xef\xbb\xbf")
    assert read_csv(response)[0]["员工"] == "张伟"


async def test_payout_list_has_a_percent_encoded_chinese_file_name(admin):
    await admin.send_json("PUT", "/admin/company", {"name": "星河科技", "allowed_email_domains": []})

    response = await admin.client.get(PAYOUTS_PATH)

    assert f"filename*=UTF-8''{quote('星河科技')}" in response.headers["content-disposition"]


async def test_formulas_in_the_payout_list_stay_text(admin, colleague):
    await update_employee(admin, colleague, name="@SUM(A1)")
    await create_approved_claim(colleague, admin, purpose="=1+1")

    [row] = read_csv(await admin.client.get(PAYOUTS_PATH))

    assert (row["Employee"], row["Purpose"]) == ("'@SUM(A1)", "'=1+1")

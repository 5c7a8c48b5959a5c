import pytest

from dev.api_client import create_idempotency_header, update_employee
from tests.billing.factories import download_file
from tests.concurrency import list_outcomes, send_concurrently
from tests.csv_files import read_csv
from tests.expenses.factories import (
    BANK_ACCOUNT_FORM,
    BATCHES_PATH,
    create_approved_claim,
    create_batch,
    post_batch_payment,
    post_payment,
    post_return,
    preview_batches,
    reload_claim,
    save_bank_account,
)
from tests.factories import list_ids, list_items, list_notification_titles
from tests.responses import get_error, list_invalid_fields, send_request
from tests.webhooks.factories import connect_system, receive_payloads
from tests.workbooks import read_workbook
from tests.workflows.organisation.factories import create_legal_entity


@pytest.fixture
async def claim(admin, colleague):
    """An approved claim of 6000 fen, whose claimant has a bank account."""
    await save_bank_account(colleague)
    return await create_approved_claim(colleague, admin)


@pytest.fixture
async def other_claim(admin, approver, traveller):
    await save_bank_account(traveller, holder_name="李娜")
    return await create_approved_claim(traveller, approver)


async def post_batch(admin, headers=None, total_fen=60_00):
    return await send_request(admin, "POST", BATCHES_PATH, {"total_fen": total_fen}, headers)


async def post_cancellation(admin, batch):
    return await send_request(admin, "POST", f"{BATCHES_PATH}/{batch['id']}/cancel")


async def list_rows(admin, batch, **parameters):
    return await list_items(admin, f"{BATCHES_PATH}/{batch['id']}/rows", **parameters)


async def download_batch(admin, batch, layout="generic"):
    return (await download_file(admin, f"{BATCHES_PATH}/{batch['id']}/file?layout={layout}")).content


async def test_batch_has_one_row_a_person(admin, colleague, claim, other_claim):
    await create_approved_claim(colleague, admin)

    rows = await list_rows(admin, await create_batch(admin))

    assert [(row["employee_name"], row["claim_count"], row["amount_fen"]) for row in rows] == [
        ("Colleague", 2, 120_00),
        ("Traveller", 1, 60_00),
    ]


async def test_excluded_claim_stays_in_the_queue(admin, claim, other_claim):
    await create_batch(admin, excluded_claim_ids=[claim["id"]])

    assert await list_ids(admin, "/admin/expenses") == [claim["id"]]


async def test_only_listed_claims_are_batched(admin, claim, other_claim):
    await create_batch(admin, claim_ids=[claim["id"]])

    assert await list_ids(admin, "/admin/expenses") == [other_claim["id"]]


async def test_claims_without_an_account_and_own_claims_are_left_out(admin, finance, traveller, claim):
    await save_bank_account(finance)
    for claimant in (finance, traveller):
        await create_approved_claim(claimant, admin)

    preview = await preview_batches(finance)

    assert (preview["no_account_claim_count"], preview["own_claim_count"]) == (1, 1)
    assert (await create_batch(finance))["claim_count"] == 1


async def test_each_legal_entity_has_its_own_batch(admin, colleague, claim):
    entity = await create_legal_entity(admin)
    await update_employee(admin, colleague, legal_entity_id=entity["id"])
    await create_approved_claim(colleague, admin)

    batches = [await create_batch(admin) for _ in range(2)]

    assert [(batch["payer_name"], batch["claim_count"]) for batch in batches] == [
        (entity["name"], 1),
        ("acme.example", 1),
    ]


async def test_total_that_differs_from_the_preview_is_refused(admin, claim, other_claim):
    assert get_error(await post_batch(admin)) == (409, "selection_changed")
    assert len(await list_ids(admin, "/admin/expenses")) == 2


async def test_retry_returns_the_first_batch(admin, claim):
    headers = create_idempotency_header()

    first, second = [(await post_batch(admin, headers)).json() for _ in range(2)]

    assert first["id"] == second["id"]


async def test_retry_of_a_batch_payment_succeeds(admin, claim):
    batch, headers = await create_batch(admin), create_idempotency_header()

    payments = [await post_batch_payment(admin, batch, headers) for _ in range(2)]

    assert list_outcomes(payments) == [(200, None), (200, None)]


@pytest.mark.parametrize(
    ("layout", "number_heading", "amount_heading"),
    [
        ("generic", "Account number", "Amount (CNY)"),
        ("cmb", "收款人账号", "金额"),
        ("icbc", "收款账号", "金额"),
    ],
)
async def test_file_has_the_number_as_text_and_the_amount_in_yuan(
    admin, claim, layout, number_heading, amount_heading
):
    [row] = read_workbook(await download_batch(admin, await create_batch(admin), layout))

    assert (row[number_heading], row[amount_heading]) == (BANK_ACCOUNT_FORM["number"], 60)


@pytest.mark.parametrize(("layout", "heading"), [("cmb", "付方账号"), ("icbc", "付款账号")])
async def test_file_has_the_given_paying_account_as_text(admin, claim, layout, heading):
    path = f"{BATCHES_PATH}/{(await create_batch(admin))['id']}/file"

    response = await admin.client.get(
        path, params={"layout": layout, "paying_account": "0200 0045 0902 4612 345"}
    )

    assert [row[heading] for row in read_workbook(response.content)] == ["0200004509024612345"]


async def test_malformed_paying_account_is_a_field_error(admin, claim):
    path = f"{BATCHES_PATH}/{(await create_batch(admin))['id']}/file"

    response = await admin.client.get(path, params={"paying_account": "12345"})

    assert list_invalid_fields(response) == ["paying_account"]


@pytest.mark.parametrize("holder_name", ["=1+1", "<r><t>&</r>", "{=A1}"])
async def test_holder_name_stays_text(admin, colleague, claim, holder_name):
    await save_bank_account(colleague, holder_name=holder_name)

    [row] = read_workbook(await download_batch(admin, await create_batch(admin)))

    assert row["Account holder"].strip() == holder_name


async def test_later_account_change_is_flagged_and_leaves_the_file_unchanged(admin, colleague, claim):
    batch = await create_batch(admin)
    expected_content = await download_batch(admin, batch)

    await save_bank_account(colleague, number="6222020200009999888")

    assert await download_batch(admin, batch) == expected_content
    assert (await list_rows(admin, batch))[0]["is_account_outdated"]


async def test_payment_pays_all_but_the_failed_rows(admin, colleague, traveller, claim, other_claim):
    batch = await create_batch(admin)
    [failed_row] = await list_rows(admin, batch, search="travel")

    paid_batch = (await post_batch_payment(admin, batch, failed_row_ids=[failed_row["id"]])).json()

    assert (paid_batch["paid_fen"], paid_batch["failed_row_count"]) == (60_00, 1)
    assert (await reload_claim(admin, claim))["payment_reference"] == "PAY-000001"
    assert await list_ids(admin, "/admin/expenses") == [other_claim["id"]]


async def test_payees_are_told_the_result_of_their_transfers(admin, colleague, traveller, claim, other_claim):
    batch = await create_batch(admin)
    [failed_row] = await list_rows(admin, batch, search="travel")

    await post_batch_payment(admin, batch, failed_row_ids=[failed_row["id"]])

    assert (await list_notification_titles(colleague))[0] == "Your expenses were reimbursed"
    assert (await list_notification_titles(traveller))[0] == "Your reimbursement didn't go through"


async def test_payment_announces_each_claim_to_the_finance_system(server, admin, claim, other_claim):
    await connect_system(server, admin, events=["claim.paid"])

    await post_batch_payment(admin, await create_batch(admin))

    events = [payload["data"] for payload in await receive_payloads(server)]
    assert sorted((event["id"], event["status"], len(event["items"])) for event in events) == [
        (claim["id"], "paid", 1),
        (other_claim["id"], "paid", 1),
    ]


async def test_payee_cannot_mark_the_batch_paid(admin, finance):
    await save_bank_account(finance)
    await create_approved_claim(finance, admin)

    assert get_error(await post_batch_payment(finance, await create_batch(admin))) == (403, "own_payment")


async def test_batched_claim_cannot_be_paid_or_returned_alone(admin, claim):
    await create_batch(admin)

    responses = [await post_payment(admin, claim), await post_return(admin, claim)]

    assert list_outcomes(responses) == [(409, "claim_in_batch")] * 2


async def test_payout_list_omits_a_batched_claim(admin, claim):
    await create_batch(admin)

    assert read_csv(await admin.client.get("/admin/expenses/payouts.csv")) == []


async def test_return_is_not_offered_for_a_batched_claim(admin, claim):
    await create_batch(admin)

    assert not (await admin.get_json(f"/expenses/{claim['id']}"))["can_return"]


async def test_cancellation_returns_the_claims_to_the_queue(admin, claim):
    batch = await create_batch(admin)

    await post_cancellation(admin, batch)

    assert await list_ids(admin, "/admin/expenses") == [claim["id"]]


async def test_cancelled_batch_cannot_be_paid(admin, claim):
    batch = await create_batch(admin)
    await post_cancellation(admin, batch)

    assert get_error(await post_batch_payment(admin, batch)) == (409, "payment_batch_closed")


async def test_paid_batch_has_no_file(admin, claim):
    batch = await create_batch(admin)
    await post_batch_payment(admin, batch)

    assert get_error(await admin.client.get(f"{BATCHES_PATH}/{batch['id']}/file")) == (
        409,
        "payment_batch_closed",
    )


@pytest.mark.parametrize(
    "send_other_request", [lambda admin, _: post_batch(admin), post_payment, post_return]
)
async def test_batch_and_a_concurrent_use_of_its_claim_cannot_both_succeed(
    server, admin, finance, claim, send_other_request
):
    responses = await send_concurrently(
        server, post_batch(finance), send_other_request(admin, claim), table_name="claims"
    )

    assert sorted(response.is_success for response in responses) == [False, True]


@pytest.mark.parametrize("send_other_request", [post_batch_payment, post_cancellation])
async def test_batch_closes_once_under_concurrent_requests(server, admin, finance, claim, send_other_request):
    batch = await create_batch(admin)

    responses = await send_concurrently(
        server,
        post_batch_payment(finance, batch),
        send_other_request(admin, batch),
        table_name="payment_batches",
    )

    assert list_outcomes(responses) == [(200, None), (409, "payment_batch_closed")]

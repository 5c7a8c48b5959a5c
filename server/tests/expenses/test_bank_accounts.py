import pytest
from sqlalchemy import select

from farelane.expenses.bank_accounts.models import BankAccount
from tests.expenses.factories import (
    BANK_ACCOUNT_FORM,
    create_approved_claim,
    create_batch,
    post_batch_payment,
    save_bank_account,
)
from tests.factories import list_items, list_notification_titles
from tests.responses import list_invalid_fields, send_request

OTHER_NUMBER = "6222020200009999888"


async def is_flagged_in_queue(admin):
    return (await list_items(admin, "/admin/expenses"))[0]["is_account_changed"]


async def test_number_is_stored_encrypted_and_returned_masked(server, admin):
    await save_bank_account(admin, number="6225 8801 0000 1234 567")

    async with server.runtime.read_sessions() as session:
        stored_row = (await session.execute(select(BankAccount.__table__))).one()
    responses = [await admin.get_json(path) for path in ("/me/bank-account", "/admin/audit-log")]
    assert responses[0]["account"]["masked_number"] == "•••• 4567"
    assert BANK_ACCOUNT_FORM["number"] not in repr([*stored_row, responses])


@pytest.mark.parametrize("number", ["123456789", "6225-ABCD-0000-1234", "1" * 31])
async def test_malformed_number_is_refused(admin, number):
    response = await send_request(admin, "PUT", "/me/bank-account", BANK_ACCOUNT_FORM | {"number": number})

    assert list_invalid_fields(response) == ["number"]


async def test_change_notifies_the_employee_and_finance(finance, colleague):
    await save_bank_account(colleague)

    await save_bank_account(colleague, number=OTHER_NUMBER)

    assert (await list_notification_titles(colleague))[:2] == ["Your bank account was updated"] * 2
    assert (await list_notification_titles(finance))[0] == "Colleague changed their bank account"


async def test_saving_the_same_account_again_is_no_change(admin, colleague):
    await create_approved_claim(colleague, admin)

    for _ in range(2):
        await save_bank_account(colleague)

    assert not await is_flagged_in_queue(admin)


async def test_change_is_flagged_until_a_batch_pays_to_the_new_account(admin, colleague):
    await save_bank_account(colleague)
    await create_approved_claim(colleague, admin)
    batch_to_old_account = await create_batch(admin)
    await save_bank_account(colleague, number=OTHER_NUMBER)

    await post_batch_payment(admin, batch_to_old_account)
    await create_approved_claim(colleague, admin)
    assert await is_flagged_in_queue(admin)

    await post_batch_payment(admin, await create_batch(admin))
    await create_approved_claim(colleague, admin)
    assert not await is_flagged_in_queue(admin)

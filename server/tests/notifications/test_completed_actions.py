"""A notification that asks for an action is marked read once nobody needs to act."""

from datetime import datetime

import pytest

from dev.api_client import refund_order
from tests.billing.factories import (
    MAILING_ADDRESS,
    book_train_on,
    set_time,
    settle_march,
    update_billing_settings,
)
from tests.expenses.factories import (
    build_claim_form,
    create_approved_claim,
    create_batch,
    post_batch_payment,
    post_payment,
    save_bank_account,
    set_per_diem,
)
from tests.factories import (
    TRAVEL_DATE,
    book_flight,
    create_admin,
    create_approved_trip,
    create_ticket,
    list_ids,
    list_items,
    list_pending_actions,
    request_to_join,
)

PAYABLE_TITLE = "Traveller's expense claim is ready to pay"
JOIN_TITLE = "Guest asks to join"


@pytest.fixture
async def payable_claim(finance, approver, traveller):
    await save_bank_account(traveller)
    claim = await create_approved_claim(traveller, approver)
    assert await list_pending_actions(finance) == [PAYABLE_TITLE]
    return claim


@pytest.fixture
async def draft(server, admin, traveller):
    trip = await create_approved_trip(traveller, admin)
    await set_per_diem(admin)
    await set_time(server, "2027-03-08T00:10", traveller)
    await server.run_jobs()
    assert await list_pending_actions(traveller) == ["Your expense claim is ready"]
    return (await list_items(traveller, "/expenses"))[0] | {"trip_id": trip["id"]}


@pytest.fixture
async def ticket(admin, traveller):
    ticket = await create_ticket(traveller)
    assert await list_pending_actions(admin) == ["Traveller needs help: Seat change"]
    return ticket


@pytest.fixture
async def unaddressed_batch_id(server, admin, traveller):
    await book_train_on(traveller, TRAVEL_DATE, mail_to_company=True)
    await settle_march(server, admin)
    assert len(await list_pending_actions(admin)) == 1
    return (await list_ids(admin, "/admin/ticket-batches"))[0]


async def save_draft(member, draft, *, is_draft):
    form = build_claim_form(trip_id=draft["trip_id"], per_diem_dates=[TRAVEL_DATE], is_draft=is_draft)
    await member.send_json("PUT", f"/expenses/{draft['id']}", form)


async def test_payment_by_a_colleague_completes_the_action(admin, finance, payable_claim):
    await post_payment(admin, payable_claim)

    assert await list_pending_actions(finance) == []


async def test_returning_a_claim_completes_the_action(finance, payable_claim):
    await finance.send_json("POST", f"/admin/expenses/{payable_claim['id']}/return", {"comment": "Blurred"})

    assert await list_pending_actions(finance) == []


async def test_batch_payment_completes_the_actions_of_its_own_claims(
    finance, approver, traveller, payable_claim
):
    batch = await create_batch(finance)
    await create_approved_claim(traveller, approver)

    await post_batch_payment(finance, batch)

    assert await list_pending_actions(finance) == [PAYABLE_TITLE]


@pytest.mark.parametrize(("is_draft", "expected_count"), [(True, 1), (False, 0)])
async def test_prepared_claim_needs_action_until_it_is_submitted(traveller, draft, is_draft, expected_count):
    await save_draft(traveller, draft, is_draft=is_draft)

    assert len(await list_pending_actions(traveller)) == expected_count


async def test_deleting_a_prepared_claim_completes_the_action(traveller, draft):
    await traveller.send_json("DELETE", f"/expenses/{draft['id']}")

    assert await list_pending_actions(traveller) == []


async def test_reply_to_a_ticket_completes_the_action(admin, ticket):
    await admin.send_json("POST", f"/tickets/{ticket['id']}/messages", {"text": "Done"})

    assert await list_pending_actions(admin) == []


async def test_closing_a_ticket_completes_the_action(admin, traveller, ticket):
    await traveller.send_json("POST", f"/tickets/{ticket['id']}/close")

    assert await list_pending_actions(admin) == []


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/confirm"), ("DELETE", "")])
async def test_deciding_a_join_request_completes_only_its_action(server, admin, method, suffix):
    await request_to_join(server, admin, "first@qq.com")
    await request_to_join(server, admin, "second@qq.com")
    request_id, _ = await list_ids(admin, "/admin/join-requests")

    await admin.send_json(method, f"/admin/join-requests/{request_id}{suffix}")

    assert await list_pending_actions(admin) == [JOIN_TITLE]


async def test_asking_another_company_completes_the_first_companys_action(server, admin):
    other_admin = await create_admin(server, "other.example")
    await request_to_join(server, admin)

    await request_to_join(server, other_admin)

    assert (await list_pending_actions(admin), await list_pending_actions(other_admin)) == ([], [JOIN_TITLE])


async def test_adding_a_mailing_address_completes_the_action(admin, unaddressed_batch_id):
    await update_billing_settings(admin, mailing_address=MAILING_ADDRESS)

    assert await list_pending_actions(admin) == []


async def test_receiving_the_paper_tickets_completes_the_action(admin, unaddressed_batch_id):
    await admin.send_json("POST", f"/admin/ticket-batches/{unaddressed_batch_id}/receipt")

    assert await list_pending_actions(admin) == []


async def test_refunding_a_leavers_booking_completes_the_action(server, admin, traveller):
    order = await book_flight(traveller)
    await admin.send_json("POST", f"/admin/employees/{traveller.id}/deactivate")
    server.clock.set_now(datetime.fromisoformat("2027-03-03T17:00+08:00"))
    await server.run_jobs()

    await refund_order(admin, order)

    assert await list_pending_actions(admin) == []

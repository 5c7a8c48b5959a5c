import pytest

from dev.api_client import book_offer, create_idempotency_header, decide_approval, refund_order
from tests import factories
from tests.concurrency import list_outcomes, send_concurrently
from tests.expenses.factories import build_claim_form, create_claim, create_item, post_claim, reload_claim
from tests.factories import book_flight, create_approved_trip, list_ids, list_items
from tests.responses import get_error, list_invalid_fields, post_decision, send_request


def get_amounts(claim):
    return claim["total_fen"], claim["company_paid_fen"], claim["reimbursable_fen"]


async def test_claim_of_two_orders_and_a_receipt_reimburses_only_the_receipt(admin, traveller):
    room = await factories.find_room(traveller, 500_00)
    orders = [await book_flight(traveller, 800_00), await book_offer(traveller, room)]

    claim = await create_claim(traveller, orders, [await create_item(traveller, amount_fen=60_00)])

    assert get_amounts(claim) == (1360_00, 1300_00, 60_00)


async def test_refund_with_a_fee_gives_one_net_cost_on_trip_claim_and_report(admin, traveller):
    trip = await factories.create_approved_trip(traveller, admin)
    await book_flight(traveller, 800_00)
    await refund_order(traveller, await book_flight(traveller, 900_00))

    orders = await list_items(traveller, "/expenses/claimable-orders", trip_id=trip["id"])
    claim = await create_claim(traveller, orders, trip_id=trip["id"])

    report = await admin.get_json("/reports/overview")
    trip = await factories.reload_trip(traveller, trip)
    assert [trip["spent_fen"], claim["total_fen"], report["totals"]["spend_fen"]] == [890_00] * 3


async def test_claimable_orders_omit_claimed_and_unconfirmed_orders(traveller):
    await create_claim(traveller, [await book_flight(traveller)], is_draft=True)
    await factories.request_out_of_policy_room(traveller)
    order = await book_flight(traveller)

    assert await list_ids(traveller, "/expenses/claimable-orders") == [order["id"]]


async def test_claimable_orders_of_a_trip_omit_other_orders(admin, traveller):
    await book_flight(traveller)
    trip = await factories.create_approved_trip(traveller, admin)
    order = await book_flight(traveller)

    assert await list_ids(traveller, "/expenses/claimable-orders", trip_id=trip["id"]) == [order["id"]]


async def test_order_in_one_claim_is_refused_in_a_second(admin):
    order = await book_flight(admin)
    await create_claim(admin, [order])

    assert get_error(await post_claim(admin, [order])) == (409, "order_already_claimed")


async def test_two_concurrent_claims_of_one_order_create_one_claim(server, admin):
    order = await book_flight(admin)

    responses = await send_concurrently(
        server, post_claim(admin, [order]), post_claim(admin, [order]), table_name="claim_orders"
    )

    assert list_outcomes(responses) == [(201, None), (409, "order_already_claimed")]


async def test_repeated_request_returns_the_first_claim(admin):
    order, headers = await book_flight(admin), create_idempotency_header()

    responses = [await post_claim(admin, [order], headers=headers) for _ in range(2)]

    assert [response.json()["id"] for response in responses] == await list_ids(admin, "/expenses") * 2


async def test_order_of_a_colleague_is_refused(admin, colleague):
    assert list_invalid_fields(await post_claim(admin, [await book_flight(colleague)])) == ["order_ids"]


async def test_unconfirmed_order_is_refused(admin):
    order = await factories.request_out_of_policy_room(admin)

    assert list_invalid_fields(await post_claim(admin, [order])) == ["order_ids"]


async def test_empty_claim_cannot_be_submitted(admin):
    assert get_error(await post_claim(admin)) == (422, "claim_empty")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("amount_fen", 0),
        ("amount_fen", 1_000_000_01),
        ("amount_fen", 2603.47),
        ("expense_date", "2027-03-03"),
        ("receipt_id", None),
        ("invoice_number", "1" * 51),
    ],
)
async def test_invalid_item_is_a_field_error(admin, field, value):
    response = await post_claim(admin, items=[await create_item(admin, **{field: value})])

    assert list_invalid_fields(response) == [f"items.0.{field}"]


async def test_more_than_200_lines_are_refused_with_the_limit(admin):
    response = await post_claim(admin, [await book_flight(admin)], [await create_item(admin)] * 200)

    assert "200" in response.json()["field_errors"]["items"]


async def test_draft_keeps_an_item_without_a_receipt(admin):
    claim = await create_claim(admin, items=[await create_item(admin, receipt_id=None)], is_draft=True)

    assert (claim["status"], claim["total_fen"], claim["items"][0]["receipt"]) == ("draft", 60_00, None)


async def test_status_in_the_request_body_is_ignored(admin):
    assert (await create_claim(admin, status="approved"))["status"] == "submitted"


async def test_admin_cannot_decide_their_own_claim(admin):
    response = await post_decision(admin, await create_claim(admin), amount_fen=60_00)

    assert get_error(response) == (403, "own_approval")


async def test_submitted_claim_reaches_the_approvers_inbox(approver, traveller):
    await create_claim(traveller, purpose="Taxi")

    [approval] = await list_items(approver, "/approvals")

    assert (approval["kind"], approval["title"]["en"], approval["amount_fen"]) == ("claim", "Taxi", 60_00)


async def test_decision_notification_links_to_the_claim(approver, traveller):
    claim = await create_claim(traveller)

    await decide_approval(approver, claim)

    notification = (await list_items(traveller, "/notifications"))[0]
    assert notification["link_path"] == f"expenses/{claim['id']}"


async def test_rejected_claim_can_be_edited_and_resubmitted(approver, traveller):
    order, item = await book_flight(traveller), await create_item(traveller)
    claim = await create_claim(traveller, [order], [item])
    await decide_approval(approver, claim, "reject", "The receipt says 50")

    form = build_claim_form([order], [item | {"amount_fen": 50_00}])
    claim = await traveller.send_json("PUT", f"/expenses/{claim['id']}", form)

    assert (claim["approval"]["status"], get_amounts(claim)) == ("pending", (850_00, 800_00, 50_00))


async def test_deleting_a_rejected_claim_releases_its_orders(approver, traveller):
    order = await book_flight(traveller)
    claim = await create_claim(traveller, [order])
    await decide_approval(approver, claim, "reject", "Wrong trip")

    await traveller.send_json("DELETE", f"/expenses/{claim['id']}")

    assert await list_ids(traveller, "/expenses/claimable-orders") == [order["id"]]


async def test_deleting_a_rejected_claim_keeps_the_decision(approver, traveller):
    claim = await create_claim(traveller)
    await decide_approval(approver, claim, "reject", "Wrong trip")

    await traveller.send_json("DELETE", f"/expenses/{claim['id']}")

    approval = await approver.get_json(f"/approvals/{claim['approval']['id']}")
    assert (approval["status"], approval["claim"]) == ("rejected", None)


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_submitted_claim_cannot_be_edited_or_deleted(admin, method):
    claim = await create_claim(admin)

    response = await send_request(admin, method, f"/expenses/{claim['id']}", build_claim_form())

    assert get_error(response) == (409, "claim_not_editable")


async def test_withdrawn_claim_is_a_draft_and_leaves_the_inbox(approver, traveller):
    claim = await create_claim(traveller)

    claim = await traveller.send_json("POST", f"/expenses/{claim['id']}/withdraw")

    assert (claim["status"], await list_ids(approver, "/approvals")) == ("draft", [])


async def test_admin_cannot_withdraw_an_employees_claim(admin, colleague):
    claim = await create_claim(colleague)

    response = await send_request(admin, "POST", f"/expenses/{claim['id']}/withdraw")

    assert get_error(response) == (403, "forbidden")


async def test_draft_is_hidden_from_an_admin(admin, colleague):
    claim = await create_claim(colleague, is_draft=True)

    assert get_error(await admin.client.get(f"/expenses/{claim['id']}")) == (404, "not_found")


@pytest.mark.parametrize(("is_draft", "expected_amounts"), [(False, (900_00, -810_00)), (True, (90_00, 0))])
async def test_later_refund_adjusts_a_submitted_claim_and_reprices_a_draft(admin, is_draft, expected_amounts):
    order = await book_flight(admin, 900_00)
    claim = await create_claim(admin, [order], is_draft=is_draft)

    await refund_order(admin, order)

    claim = await reload_claim(admin, claim)
    [line] = claim["orders"]
    assert (claim["total_fen"], claim["adjustment_fen"]) == expected_amounts
    assert (line["amount_fen"], line["adjustment_fen"]) == expected_amounts


async def test_order_of_another_trip_is_refused(admin, traveller):
    await create_approved_trip(traveller, admin)
    order = await book_flight(traveller)
    other_trip = await create_approved_trip(traveller, admin, start_date="2027-03-20", end_date="2027-03-21")

    response = await post_claim(traveller, [order], trip_id=other_trip["id"])

    assert "another trip" in response.json()["field_errors"]["order_ids"]


async def test_draft_keeps_an_item_without_an_amount(admin):
    draft = await create_claim(admin, items=[await create_item(admin, amount_fen=None)], is_draft=True)

    assert draft["items"][0]["amount_fen"] == 0


async def test_item_without_an_amount_cannot_be_submitted(admin):
    response = await post_claim(
        admin, items=[await create_item(admin), await create_item(admin, amount_fen=None)]
    )

    assert list_invalid_fields(response) == ["items.1.amount_fen"]


async def test_submission_returns_the_stored_claim(traveller):
    order, item = await book_flight(traveller), await create_item(traveller)

    claim = await create_claim(traveller, [order], [item, item])

    assert claim == await reload_claim(traveller, claim)


async def test_decision_returns_the_stored_approval(approver, traveller):
    claim = await create_claim(traveller, [await book_flight(traveller)], [await create_item(traveller)])

    approval = await decide_approval(approver, claim)

    assert approval == await approver.get_json(f"/approvals/{approval['id']}")

import re
from pathlib import Path

import pytest
from pydantic import TypeAdapter

from dev.api_client import decide_approval, refund_order, update_employee
from dev.demo import RESIDENT_ID
from dev.gateway.modes import GatewayModes
from farelane.approvals.webhooks import ApprovalData
from farelane.billing.webhooks import BillData
from farelane.expenses.webhooks import ClaimData
from farelane.travel.fulfilment.webhooks import OrderData
from farelane.travel.trips.webhooks import TripData
from farelane.webhooks import payloads
from farelane.webhooks.models import WebhookEventType
from farelane.webhooks.schemas import SUBSCRIBABLE_EVENTS
from tests import factories
from tests.billing.factories import MARCH, settle_march
from tests.expenses.factories import create_approved_claim, create_claim, post_payment
from tests.responses import post_order
from tests.webhooks.factories import connect_system, receive_payloads

DOCUMENTATION_PATH = Path(__file__).parents[3] / "docs" / "integrations.md"


async def subscribe_to_group(server, admin, group):
    await connect_system(
        server, admin, events=[event for event in SUBSCRIBABLE_EVENTS if event.startswith(group)]
    )


async def receive_events(server, field):
    return [(payload["type"], payload["data"][field]) for payload in await receive_payloads(server)]


@pytest.fixture
async def cost_centre(admin, traveller):
    cost_centre = await factories.create_cost_centre(admin)
    await update_employee(admin, traveller, cost_centre_id=cost_centre["id"])
    return {name: cost_centre[name] for name in ("id", "code", "name")}


async def test_each_change_of_a_trips_status_is_sent_once(server, admin, approver, traveller):
    await subscribe_to_group(server, admin, "trip")
    trip = await factories.create_approved_trip(traveller, approver)
    for _ in range(2):
        await traveller.client.post(f"/trips/{trip['id']}/cancel")

    assert await receive_events(server, "status") == [
        ("trip.submitted", "pending"),
        ("trip.approved", "approved"),
        ("trip.cancelled", "cancelled"),
    ]


async def test_cancelled_draft_sends_nothing(server, admin, traveller):
    await subscribe_to_group(server, admin, "trip")
    trip = await factories.create_trip(traveller, is_draft=True)

    await traveller.send_json("POST", f"/trips/{trip['id']}/cancel")

    assert await receive_payloads(server) == []


async def test_event_of_another_company_is_not_sent(server, admin):
    await subscribe_to_group(server, admin, "trip")

    await factories.create_trip(await factories.create_admin(server, "other.example"))

    assert await receive_payloads(server) == []


async def test_approval_events_name_the_assignee_and_the_decider(server, admin, approver, traveller):
    await subscribe_to_group(server, admin, "approval")

    await decide_approval(approver, await factories.create_trip(traveller), "reject", "Too dear")

    requested, closed = (payload["data"] for payload in await receive_payloads(server))
    assert [assignee["email"] for assignee in requested["assignees"]] == [approver.email]
    assert (closed["status"], closed["decider"]["id"], closed["comment"]) == (
        "rejected",
        approver.id,
        "Too dear",
    )


async def test_order_events_carry_the_ledger_and_the_cost_centre(server, admin, traveller, cost_centre):
    await subscribe_to_group(server, admin, "order")
    order = await factories.change_flight(traveller, await factories.book_flight(traveller), 900_00)
    order = await refund_order(traveller, order)

    payloads = await receive_payloads(server)

    assert [payload["type"] for payload in payloads] == ["order.booked", "order.changed", "order.refunded"]
    assert (payloads[0]["data"]["net_cost_fen"], payloads[0]["data"]["cost_centre"]) == (800_00, cost_centre)
    assert {entry["id"]: entry["amount_fen"] for entry in payloads[-1]["data"]["ledger_entries"]} == {
        entry["id"]: entry["amount_fen"] for entry in order["ledger_entries"]
    }


async def test_order_event_has_no_traveller_document(server, admin, traveller, receiver):
    await subscribe_to_group(server, admin, "order")
    await factories.book_flight(traveller)

    await receive_payloads(server)

    assert not [value for value in (RESIDENT_ID, "13800138000", "张伟") if value in receiver.requests[0].body]


async def test_rejection_cancels_an_order_but_not_a_changed_one(server, admin, approver, traveller):
    await subscribe_to_group(server, admin, "order.cancelled")
    room = await factories.request_out_of_policy_room(traveller)
    flight = await factories.request_out_of_policy_change(traveller, await factories.book_flight(traveller))

    for order in (room, flight):
        await decide_approval(approver, order, "reject", "No")

    assert await receive_events(server, "id") == [("order.cancelled", room["id"])]


async def test_booking_that_the_supplier_rejects_is_sent_as_failed(server, admin, gateway):
    await subscribe_to_group(server, admin, "order")
    offer = await factories.find_flight(admin)
    gateway.modes = GatewayModes(write="reject")

    await post_order(admin, offer)

    assert await receive_events(server, "net_cost_fen") == [("order.failed", 0)]


async def test_paid_claim_carries_its_items_and_payment(server, admin, approver, traveller, cost_centre):
    await subscribe_to_group(server, admin, "claim")

    await post_payment(admin, await create_approved_claim(traveller, approver))

    payloads = await receive_payloads(server)
    paid = payloads[-1]["data"]
    assert [payload["type"] for payload in payloads] == ["claim.submitted", "claim.approved", "claim.paid"]
    assert [(item["category"], item["amount_fen"]) for item in paid["items"]] == [("car", 60_00)]
    assert (paid["payment_reference"], paid["cost_centre"]) == ("TRANSFER-1", cost_centre)


async def test_claim_with_nothing_to_reimburse_ends_with_its_approval(server, admin, approver, traveller):
    await subscribe_to_group(server, admin, "claim")

    await decide_approval(approver, await create_claim(traveller, [await factories.book_flight(traveller)]))

    assert await receive_events(server, "status") == [
        ("claim.submitted", "submitted"),
        ("claim.approved", "paid"),
    ]


async def test_closed_bill_has_subtotals_by_cost_centre(server, admin, traveller, cost_centre):
    await subscribe_to_group(server, admin, "bill")
    await factories.book_flight(traveller)
    await factories.book_train(admin)

    await settle_march(server)

    expected_subtotals = [
        {"cost_centre": cost_centre, "travel_type": "flight", "amount_fen": 800_00},
        {"cost_centre": None, "travel_type": "train", "amount_fen": 553_00},
    ]
    assert await receive_events(server, "subtotals") == [("bill.closed", expected_subtotals)]


async def test_invoice_issued_twice_with_the_same_numbers_is_sent_once(server, admin):
    await subscribe_to_group(server, admin, "bill.invoice_issued")
    await factories.book_flight(admin)
    await settle_march(server, admin)

    for _ in range(2):
        await admin.send_json("PUT", f"/bills/{MARCH}/issue", {"fapiao_numbers": []})

    assert await receive_events(server, "month") == [("bill.invoice_issued", MARCH)]


async def test_chat_message_is_in_the_integrations_language_without_mentions(server, admin, traveller):
    await connect_system(server, admin, format="slack", language="zh")

    await factories.create_trip(traveller, purpose="<!channel>")

    lines = [
        "[Farelane] 出差申请已提交",
        "Traveller · ＜!channel＞",
        "北京 → 上海 · 2027年3月5日至3月7日 · 预算 ¥3,000",
    ]
    assert await receive_payloads(server) == [{"text": "\n".join(lines)}]


def test_documentation_names_every_event_and_payload_field():
    union = (
        payloads.EventPayload | ApprovalData | BillData | ClaimData | OrderData | TripData | payloads.TestData
    )
    models = TypeAdapter(union).json_schema()["$defs"].values()
    fields = {name for model in models for name in model.get("properties", ())}

    documented_names = set(re.findall(r"`([\w.]+)`", DOCUMENTATION_PATH.read_text()))

    assert {*fields, *WebhookEventType} - documented_names == set()

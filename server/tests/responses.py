"""Sends requests that may be refused, and extracts what tests compare."""

from datetime import datetime

from dev.api_client import build_order_form, create_idempotency_header


async def send_request(member, method, path, body=None, headers=None):
    """Unlike `member.send_json`, this returns a refusal instead of raising."""
    return await member.client.request(
        method, path, json=body, headers=headers or create_idempotency_header()
    )


async def post_order(member, offer, headers=None, **fields):
    return await send_request(member, "POST", "/orders", build_order_form(offer, **fields), headers)


async def post_booking(member, items, headers=None, **fields):
    return await send_request(member, "POST", "/bookings", {"items": items} | fields, headers)


async def post_refund(member, order, quote, headers=None):
    path = f"/orders/{order['id']}/refund"
    return await send_request(member, "POST", path, {"quote_id": quote["id"]}, headers)


async def post_change(member, order, quote, headers=None, **fields):
    path = f"/orders/{order['id']}/change"
    return await send_request(member, "POST", path, {"quote_id": quote["id"]} | fields, headers)


async def post_waitlist_cancellation(member, order, headers=None):
    return await send_request(member, "POST", f"/orders/{order['id']}/cancel-waitlist", headers=headers)


async def post_decision(decider, subject, decision="approve", **fields):
    """`subject` is a trip or an order. `amount_fen` defaults to its budget or price."""
    amount_fen = subject.get("price_fen", subject.get("budget_fen"))
    form = {"decision": decision, "amount_fen": amount_fen} | fields
    return await send_request(decider, "POST", f"/approvals/{subject['approval']['id']}/decision", form)


def get_error(response):
    """Return the status and the error code, which is None for a success."""
    return response.status_code, None if response.is_success else response.json()["code"]


def list_invalid_fields(response):
    assert response.status_code == 422, response.text
    return sorted(response.json()["field_errors"])


def list_ledger_entries(order):
    return [(entry["kind"], entry["amount_fen"]) for entry in order["ledger_entries"]]


def list_assignee_ids(subject):
    return [assignee["id"] for assignee in subject["approval"]["assignees"]]


def get_departure(view):
    return datetime.fromisoformat(view["offer"]["details"]["departure"]["local_time"])


def list_violation_kinds(subject):
    return [violation["kind"] for violation in subject["verdict"]["violations"]]

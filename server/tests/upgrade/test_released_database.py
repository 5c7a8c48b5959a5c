"""A database that commit 0715ad3 wrote is complete and usable after the upgrade to the latest revision.

The tests share one database, so those that read the pending approvals precede the one that decides them.
"""

import csv
import hashlib
import json
import lzma
from datetime import UTC, datetime
from pathlib import Path

import psycopg
import pytest

from dev.api_client import decide_approval, load_member, sign_in
from dev.clock import ControllableClock
from dev.databases import copy_database
from dev.demo import ADMIN, APPROVER
from dev.stand_ins import create_dev_server
from farelane.migrations.upgrade import upgrade_database

FIXTURE_DIRECTORY = Path(__file__).parent / "revision_0013"
EXPECTED = json.loads((FIXTURE_DIRECTORY / "expected.json").read_bytes())
DUMP_TIME = datetime(2027, 3, 3, 3, 0, tzinfo=UTC)


def restore_dump(database_url):
    with psycopg.connect(database_url) as connection:
        connection.execute(lzma.decompress((FIXTURE_DIRECTORY / "database.sql.xz").read_bytes()))


@pytest.fixture(scope="module")
async def upgraded_server():
    clock = ControllableClock()
    clock.set_now(DUMP_TIME)
    with copy_database() as database_url:
        # The server creates the fake gateway's tables, of which the dump has only the rows.
        async with create_dev_server(database_url, clock) as server:
            restore_dump(database_url)
            upgrade_database(database_url)
            yield server


@pytest.fixture(scope="module")
async def admin(upgraded_server):
    return await load_member(await sign_in(upgraded_server, ADMIN.email))


@pytest.fixture(scope="module")
async def approver(upgraded_server):
    return await load_member(await sign_in(upgraded_server, APPROVER.email))


def drop_unexpected_keys(actual, expected):
    """Return `actual` with only the keys of `expected`, at every depth, because responses gain fields."""
    if isinstance(actual, dict) and isinstance(expected, dict):
        return {key: drop_unexpected_keys(actual[key], value) for key, value in expected.items()}
    if isinstance(actual, list) and isinstance(expected, list) and len(actual) == len(expected):
        return list(map(drop_unexpected_keys, actual, expected))
    return actual


@pytest.mark.parametrize(
    ("record_kind", "path_template"),
    [
        ("trips", "/trips/{id}"),
        ("claims", "/expenses/{id}"),
        ("bills", "/bills/{month}"),
        ("employees", "/admin/employees/{id}"),
    ],
)
async def test_records_keep_their_values(admin, record_kind, path_template):
    expected_records = EXPECTED[record_kind]

    records = [await admin.get_json(path_template.format_map(record)) for record in expected_records]

    assert drop_unexpected_keys(records, expected_records) == expected_records


@pytest.mark.parametrize("record_kind", ["orders", "transfer_legs"])
async def test_orders_keep_their_values_and_their_other_leg(admin, record_kind):
    expected_orders = EXPECTED[record_kind]

    orders = [await admin.get_json(f"/orders/{order['id']}") for order in expected_orders]

    orders = [order | {"linked_order_id": (order["linked_order"] or {}).get("id")} for order in orders]
    assert drop_unexpected_keys(orders, expected_orders) == expected_orders


async def test_legs_of_a_transfer_become_one_booking(admin):
    legs = [await admin.get_json(f"/orders/{leg['id']}") for leg in EXPECTED["transfer_legs"]]

    assert {leg["booking_id"] for leg in legs} == {min(leg["id"] for leg in legs)}


async def test_receipts_keep_their_bytes(admin):
    for receipt_id, expected_digest in EXPECTED["sha256_by_receipt_id"].items():
        response = await admin.client.get(f"/receipts/{receipt_id}")

        assert hashlib.sha256(response.content).hexdigest() == expected_digest


async def test_closed_bills_export_the_same_rows(admin):
    for month, expected_lines in EXPECTED["csv_lines_by_month"].items():
        response = await admin.client.get(f"/bills/{month}/csv")

        rows = list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))
        expected_rows = list(csv.DictReader(expected_lines))
        assert drop_unexpected_keys(rows, expected_rows) == expected_rows


async def test_approvals_keep_their_requester_and_amount(approver):
    expected_approvals = [entry["approval"] for entry in EXPECTED["pending_approvals"].values()]

    approvals = [await approver.get_json(f"/approvals/{approval['id']}") for approval in expected_approvals]

    assert drop_unexpected_keys(approvals, expected_approvals) == expected_approvals


async def test_approvers_inbox_keeps_its_pending_and_decided_requests(approver):
    pending, decided = [
        (await approver.get_json("/approvals", status=status))["items"] for status in ("pending", "decided")
    ]

    expected_ids = {entry["approval"]["id"] for entry in EXPECTED["pending_approvals"].values()}
    assert expected_ids <= {item["id"] for item in pending}
    assert {item["decider"]["id"] for item in decided} == {approver.id}


@pytest.mark.parametrize(
    ("subject_kind", "expected_statuses"),
    [
        ("trip", ["approved"]),
        ("order", ["confirmed"]),
        ("change", ["changed"]),
        ("transfer", ["ticketed", "ticketed"]),
        ("claim", ["approved"]),
    ],
)
async def test_pending_approval_can_be_approved(admin, approver, subject_kind, expected_statuses):
    pending = EXPECTED["pending_approvals"][subject_kind]

    await decide_approval(approver, pending)

    assert [(await admin.get_json(path))["status"] for path in pending["subject_paths"]] == expected_statuses


async def test_approved_claims_can_be_booked(admin):
    queues = [await admin.get_json("/admin/expenses", status=status) for status in ("approved", "paid")]
    months = ["2026-11", "2026-12", "2027-01", "2027-02", "2027-03"]

    checklists = [await admin.get_json("/admin/month-end", month=month) for month in months]

    pending = [item for checklist in checklists for item in checklist["pending_vouchers"]]
    pending_fen = sum(item["total_fen"] for item in pending if item["source"] == "claims")
    assert pending_fen == sum(queue["reimbursable_fen"] for queue in queues) > 0

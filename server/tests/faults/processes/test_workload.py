"""1,000 bookings, changes and refunds in rounds, each round with one fault."""

import asyncio
import os
from datetime import timedelta
from itertools import cycle
from random import Random

import pytest

from farelane.billing.jobs import settle_accounts
from tests.factories import create_member
from tests.faults.processes.cluster import poll_until
from tests.faults.processes.devices import SHARED_NIGHT_OFFSETS, Device, Statistics, Traveller
from tests.faults.processes.injections import FaultInjector
from tests.faults.processes.reconciliation import count_violations, fetch_totals

SEED = int(os.environ.get("SEED", "1"))
APP_TIMEOUT_SECONDS = 15
TRAVELLER_COUNT = 5
DEVICE_COUNT_PER_TRAVELLER = 2
ACTION_COUNT_PER_DEVICE_AND_ROUND = 4
COUNT_OPEN_OPERATIONS = "SELECT count(lookup_due_at) FROM supplier_operations"


@pytest.fixture(scope="module")
def server_variables():
    return {"SUPPLIER_TIMEOUT_SECONDS": "3"}


@pytest.fixture
async def travellers(cluster, server, admin):
    members = [await create_member(server, admin, f"traveller{index}") for index in range(TRAVELLER_COUNT)]
    travellers, shared_night_offsets = [], cycle(SHARED_NIGHT_OFFSETS)
    for member, roommate in zip(members, [*members[1:], members[0]], strict=True):
        await admin.send_json("PUT", f"/employees/{roommate.id}/arrangers/{member.id}")
        clients = [
            cluster.connect_member(member, index, timeout_seconds=APP_TIMEOUT_SECONDS) for index in range(2)
        ]
        travellers.append(Traveller(clients, roommate.id, shared_night_offsets))
    return travellers


async def run_rounds(injector, travellers):
    random = Random(SEED)
    devices = [
        Device(traveller, Random(random.random()), injector.statistics)
        for traveller in travellers * DEVICE_COUNT_PER_TRAVELLER
    ]
    faults = injector.list_faults()
    random.shuffle(faults)
    for inject_fault in faults:
        actions = asyncio.gather(
            *(device.perform_actions(ACTION_COUNT_PER_DEVICE_AND_ROUND) for device in devices)
        )
        await asyncio.gather(actions, inject_fault(actions))


async def recover_and_settle(cluster):
    async def are_operations_closed():
        return await cluster.fetch_value(COUNT_OPEN_OPERATIONS) == 0

    await poll_until(are_operations_closed)
    cluster.setup_server.clock.advance(timedelta(days=40))
    await settle_accounts(cluster.setup_server.runtime)


def print_counts(heading, counts):
    print(f"\n{heading}")
    for name, count in counts.items():
        print(f"{count:>10}  {name}")


async def test_records_agree_after_recovery_from_faults(cluster, travellers):
    statistics = Statistics()
    injector = FaultInjector(cluster, statistics)

    await run_rounds(injector, travellers)
    await recover_and_settle(cluster)

    totals, violation_counts = await fetch_totals(cluster), await count_violations(cluster)
    print_counts(
        "Last responses", {": ".join(key): n for key, n in sorted(statistics.outcome_counts.items())}
    )
    print_counts("Retries", statistics.retry_counts)
    print_counts(
        "Faults", {**injector.counts, "responses with only some items booked": statistics.split_booking_count}
    )
    print_counts("Totals after recovery", totals)
    print_counts("Violations", violation_counts)
    assert violation_counts == dict.fromkeys(violation_counts, 0)
    assert totals["orders"] == len(statistics.order_ids) == len(set(statistics.order_ids))
    assert totals["ledger total (fen)"] == totals["bill total (fen)"]
    assert statistics.retry_counts["internal_error"] == 0
    assert statistics.outcome_counts.total() == 1000
    assert statistics.split_booking_count > 0, "no timeout hit only some items of a booking"
    assert injector.counts["server kills between items"] > 0
    for action in ("book", "change", "refund"):
        assert statistics.outcome_counts[action, "processing"] > 0, f"no fault hit action={action}"

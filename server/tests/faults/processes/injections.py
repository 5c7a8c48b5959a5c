"""The faults. Each runs beside a round of actions, and lasts until it has demonstrably hit them."""

import asyncio
from collections import Counter
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from functools import partial

from sqlalchemy import text

from dev.gateway.modes import GatewayModes
from tests.faults.processes.cluster import APPLICATION_NAMES, Cluster, poll_until
from tests.faults.processes.devices import Statistics

DISRUPTION_COUNT_PER_FAULT = 6
# Only the transaction that applies a supplier's result writes to the ledger.
LOCK_LEDGER = "LOCK TABLE ledger_entries IN SHARE MODE"
LIST_UNCOMMITTED_RESULTS = """
    SELECT application_name FROM pg_locks JOIN pg_stat_activity USING (pid)
    WHERE datname = current_database() AND relation = CAST('ledger_entries' AS regclass) AND NOT granted
"""
# Its request is still applying the results, since the operation's deadline has not passed.
COUNT_PARTLY_APPLIED_BOOKINGS = """
    SELECT count(DISTINCT booking_id) FROM supplier_operations JOIN orders ON orders.id = order_id
    WHERE lookup_due_at > now() AND deadline > now() AND status = 'processing'
        AND booking_id IN (SELECT booking_id FROM orders WHERE confirmed_at IS NOT NULL)
"""
TERMINATE_CONNECTIONS = """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = ANY(:names)
"""


@dataclass
class FaultInjector:
    cluster: Cluster
    statistics: Statistics
    counts: Counter = field(default_factory=Counter)

    def list_faults(self):
        gateway_modes = [
            GatewayModes(write="timeout_after_booking"),
            GatewayModes(write="timeout_before_booking"),
            GatewayModes(write="timeout_after_booking", timeout_travel_type="hotel"),
            GatewayModes(write="timeout_before_booking", timeout_travel_type="flight"),
            GatewayModes(write="pending"),
            GatewayModes(write="reject"),
            GatewayModes(read="fail"),
            GatewayModes(read="timeout"),
        ]
        return [
            *(partial(self.apply_gateway_modes, modes) for modes in gateway_modes),
            *[self.kill_server_before_commit] * 5,
            *[self.kill_servers_between_items] * 3,
            *[self.terminate_connections_before_commit] * 4,
            *[self.terminate_connections_repeatedly] * 3,
            *[self.kill_gateway] * 2,
        ]

    async def wait_for_disruptions(self, actions, inject_fault=None):
        """Return once the devices have seen the fault, or have finished. Repeats `inject_fault`."""
        expected_count = self.statistics.count_disruptions() + DISRUPTION_COUNT_PER_FAULT

        async def is_disrupted():
            if inject_fault:
                await inject_fault()
            return actions.done() or self.statistics.count_disruptions() >= expected_count

        await poll_until(is_disrupted)

    async def apply_gateway_modes(self, modes, actions):
        await asyncio.to_thread(self.cluster.gateway.set_modes, modes)
        await self.wait_for_disruptions(actions)
        await asyncio.to_thread(self.cluster.gateway.set_modes, GatewayModes())
        self.counts["gateway faults"] += 1

    async def kill_gateway(self, actions):
        async with self.block_supplier_results():
            self.cluster.gateway.kill()
        await self.wait_for_disruptions(actions)
        await asyncio.to_thread(self.cluster.gateway.start)
        self.counts["gateway kills"] += 1

    async def list_uncommitted_results(self):
        """Return the process name of each transaction that waits to store a supplier's success."""
        return (await self.cluster.execute_sql(LIST_UNCOMMITTED_RESULTS)).scalars().all()

    @asynccontextmanager
    async def block_supplier_results(self):
        """Yield the waiting transactions' process names, once a supplier call has succeeded uncommitted."""
        async with self.cluster.setup_server.runtime.engine.begin() as connection:
            await connection.execute(text(LOCK_LEDGER))
            await poll_until(self.list_uncommitted_results)
            yield await self.list_uncommitted_results()

    async def kill_server_before_commit(self, _actions):
        async with self.block_supplier_results() as names:
            [(name, operation_count)] = Counter(names).most_common(1)
            process = self.cluster.servers[APPLICATION_NAMES.index(name)]
            process.kill()
        await asyncio.to_thread(process.start)
        self.counts.update(
            {"server kills on an open operation": 1, "operations hit by a kill": operation_count}
        )

    async def kill_servers_between_items(self, actions):
        """Let results commit one at a time, until a booking has some items charged and others not."""
        while not actions.done():
            async with self.cluster.setup_server.runtime.engine.begin() as connection:
                await connection.execute(text(LOCK_LEDGER))
                if booking_count := await self.cluster.fetch_value(COUNT_PARTLY_APPLIED_BOOKINGS):
                    for process in self.cluster.servers:
                        process.kill()
            if booking_count:
                await asyncio.gather(*(asyncio.to_thread(process.start) for process in self.cluster.servers))
                self.counts.update(
                    {"server kills between items": 1, "bookings hit between items": booking_count}
                )
                return

    async def terminate_connections(self):
        result = await self.cluster.execute_sql(TERMINATE_CONNECTIONS, names=APPLICATION_NAMES)
        self.counts["connections cut"] += sum(result.scalars())

    async def terminate_connections_before_commit(self, _actions):
        async with self.block_supplier_results() as names:
            await self.terminate_connections()
        self.counts["operations hit by a cut"] += len(names)

    async def terminate_connections_repeatedly(self, actions):
        await self.wait_for_disruptions(actions, self.terminate_connections)

"""Random bookings, approvals, changes, refunds and month ends, checked after every step.

To add an invariant, write an `async def check_...(scenario, bills)` and append it to `INVARIANTS`.
`bills` holds the detail of every bill and preview that has lines.
"""

import asyncio
from dataclasses import dataclass, field
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import func, select, text

from dev.api_client import Member, book_offer, decide_approval, refund_order
from dev.reset import reset_server
from dev.stand_ins import DevServer
from farelane.billing.jobs import settle_accounts
from farelane.companies.models import User
from farelane.ledger.models import NET_COST_FEN
from farelane.points.models import PointsTransaction
from tests.billing.factories import set_time, update_billing_settings
from tests.conftest import START_TIME
from tests.factories import (
    create_admin,
    create_member,
    find_flight,
    get_points_balance,
    quote_change,
    reload_order,
)

OUT_OF_POLICY_PRICE_FEN = 2180_00
PRICES = st.sampled_from([620_00, 800_00, 900_00, OUT_OF_POLICY_PRICE_FEN])
INDEXES = st.integers(0, 9)
MAX_MONTH_END_COUNT = 5
FIRST_DEPARTURE_DATE = date(2027, 9, 20)
REASON = "Client meeting"


@dataclass
class Scenario:
    server: DevServer
    admin: Member
    traveller: Member
    orders: list = field(default_factory=list)
    closed_bills: dict = field(default_factory=dict)
    month_end_count: int = 0
    flight_count: int = 0

    async def find_next_flight(self, price_fen):
        """A later date each time, so that no flight overlaps another."""
        self.flight_count += 1
        departure_date = FIRST_DEPARTURE_DATE + timedelta(days=self.flight_count)
        return await find_flight(self.traveller, price_fen, departure_date=departure_date)

    def list_pending_orders(self):
        return [order for order in self.orders if order["can_withdraw"]]

    def list_booked_orders(self):
        return [order for order in self.orders if order["can_refund"]]

    async def book_flight(self, price_fen, spends_points):
        offer = await self.find_next_flight(price_fen)
        points = await get_points_balance(self.traveller) if spends_points else 0
        self.orders.append(await book_offer(self.traveller, offer, points_spent=points, policy_reason=REASON))

    async def decide_order(self, order, decision):
        await decide_approval(self.admin, order, decision, REASON)
        order.update(await reload_order(self.traveller, order))

    async def change_order(self, order, price_fen):
        offer = await self.find_next_flight(price_fen)
        form = {"quote_id": (await quote_change(self.traveller, order, offer))["id"], "policy_reason": REASON}
        order.update(await self.traveller.send_json("POST", f"/orders/{order['id']}/change", form))

    async def refund_order(self, order):
        order.update(await refund_order(self.traveller, order))

    async def end_month(self, day, runs_job):
        today = self.server.clock.get_now().astimezone(ZoneInfo("Asia/Shanghai")).date()
        next_date = (today.replace(day=28) + timedelta(days=4)).replace(day=day)
        await set_time(self.server, f"{next_date}T00:30", self.admin, self.traveller)
        self.month_end_count += 1
        if runs_job:
            await settle_accounts(self.server.runtime)


async def create_scenario(server, settlement_day):
    await reset_server(server, START_TIME)
    admin = await create_admin(server)
    await update_billing_settings(admin, settlement_day=settlement_day)
    return Scenario(server, admin, await create_member(server, admin, "traveller"))


async def check_ledger_equals_bills_and_previews(scenario, bills):
    async with scenario.server.runtime.read_sessions() as session:
        ledger_totals = (await session.execute(select(NET_COST_FEN, func.count()))).one()
    assert (
        sum(bill["total_fen"] for bill in bills),
        sum(bill["line_count"] for bill in bills),
    ) == ledger_totals


async def check_report_spend_equals_bills_by_month(scenario, bills):
    report = await scenario.admin.get_json("/reports/overview", period="last_12_months")
    reported = {row["key"]: row["spend_fen"] for row in report["months"] if row["spend_fen"]}
    assert reported == {bill["month"]: bill["total_fen"] for bill in bills if bill["total_fen"]}


async def check_bills_reconcile(_scenario, bills):
    for bill in bills:
        reconciliation = bill["reconciliation"]
        assert bill["total_fen"] == reconciliation["ledger_spend_fen"]
        for subtotals in (reconciliation["categories"], bill["by_travel_type"], bill["by_cost_centre"]):
            assert sum(item["amount_fen"] for item in subtotals) == bill["total_fen"]


async def check_closed_bills_are_unchanged(scenario, bills):
    closed_bills = {
        bill["month"]: (bill, await scenario.admin.get_json(f"/bills/{bill['month']}/lines", limit=100))
        for bill in bills
        if bill["status"] != "preview"
    }
    assert {month: closed_bills.get(month) for month in scenario.closed_bills} == scenario.closed_bills
    scenario.closed_bills = closed_bills


async def check_points_balances_equal_transactions(scenario, _bills):
    deltas = select(func.coalesce(func.sum(PointsTransaction.delta), 0)).where(
        PointsTransaction.user_id == User.id
    )
    async with scenario.server.runtime.read_sessions() as session:
        rows = (await session.execute(select(User.points_balance, deltas.scalar_subquery()))).all()
    assert [balance for balance, _ in rows] == [total for _, total in rows]


async def check_report_entries_equal_their_view(scenario, _bills):
    async with scenario.server.runtime.sessions() as session:
        stored_rows, expected_rows = [
            (await session.execute(text(f"SELECT * FROM {relation_name} ORDER BY id"))).mappings().all()
            for relation_name in ("report_entries", "report_entry_values")
        ]
    assert stored_rows == expected_rows


INVARIANTS = [
    check_ledger_equals_bills_and_previews,
    check_report_spend_equals_bills_by_month,
    check_report_entries_equal_their_view,
    check_bills_reconcile,
    check_closed_bills_are_unchanged,
    check_points_balances_equal_transactions,
]


async def check_invariants(scenario):
    summaries = [summary for summary in await scenario.admin.get_json("/bills") if summary["line_count"]]
    bills = [await scenario.admin.get_json(f"/bills/{summary['month']}") for summary in summaries]
    assert all(summary.items() <= bill.items() for summary, bill in zip(summaries, bills, strict=True))
    for check in INVARIANTS:
        await check(scenario, bills)


def select_order(orders, index):
    return orders[index % len(orders)]


class MoneyMachine(RuleBasedStateMachine):
    """Hypothesis is synchronous, so this runs in a thread and submits each step to the server's loop."""

    def __init__(self, server, loop):
        super().__init__()
        self.server, self.loop = server, loop

    def run_step(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    @initialize(settlement_day=st.sampled_from([1, 5]), price_fen=PRICES)
    def create_company(self, settlement_day, price_fen):
        self.scenario = self.run_step(create_scenario(self.server, settlement_day))
        self.run_step(self.scenario.book_flight(price_fen, spends_points=False))
        # A pending order enables `decide_order` from the first step.
        self.run_step(self.scenario.book_flight(OUT_OF_POLICY_PRICE_FEN, spends_points=True))

    @rule(price_fen=PRICES, spends_points=st.booleans())
    def book_flight(self, price_fen, spends_points):
        self.run_step(self.scenario.book_flight(price_fen, spends_points))

    @precondition(lambda self: self.scenario.list_pending_orders())
    @rule(index=INDEXES, decision=st.sampled_from(["approve", "reject"]))
    def decide_order(self, index, decision):
        self.run_step(
            self.scenario.decide_order(select_order(self.scenario.list_pending_orders(), index), decision)
        )

    @precondition(lambda self: self.scenario.list_booked_orders())
    @rule(index=INDEXES, price_fen=PRICES)
    def change_order(self, index, price_fen):
        self.run_step(
            self.scenario.change_order(select_order(self.scenario.list_booked_orders(), index), price_fen)
        )

    @precondition(lambda self: self.scenario.list_booked_orders())
    @rule(index=INDEXES)
    def refund_order(self, index):
        self.run_step(self.scenario.refund_order(select_order(self.scenario.list_booked_orders(), index)))

    @precondition(lambda self: self.scenario.month_end_count < MAX_MONTH_END_COUNT)
    @rule(day=st.sampled_from([6, 1]), runs_job=st.sampled_from([True, True, False]))
    def end_month(self, day, runs_job):
        self.run_step(self.scenario.end_month(day, runs_job))

    @invariant()
    def check_money_invariants(self):
        self.run_step(check_invariants(self.scenario))


async def test_money_invariants_hold_after_every_random_step(server):
    loop = asyncio.get_running_loop()

    await asyncio.to_thread(
        run_state_machine_as_test,
        lambda: MoneyMachine(server, loop),
        settings=settings(
            max_examples=5, stateful_step_count=12, suppress_health_check=[HealthCheck.too_slow]
        ),
    )

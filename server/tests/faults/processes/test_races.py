"""Conflicting work in two server processes, held at a database lock so that it overlaps on every run."""

from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import text

from dev.api_client import book_offer
from farelane.core.periods import Period
from tests.billing.factories import book_flight_on, list_bill_totals, list_line_amounts
from tests.clock import get_future_date
from tests.concurrency import COUNT_BLOCKED_CONNECTIONS, list_outcomes, send_concurrently
from tests.expenses.factories import post_claim
from tests.factories import find_room, list_ids, quote_refund, reload_order
from tests.faults.processes.cluster import poll_until
from tests.responses import get_error, list_ledger_entries, post_decision, post_refund, send_request

TIME_ZONE = "Asia/Shanghai"
SETTLEMENT_PAUSE_LOCK_ID = 1


@pytest.fixture
def admin_clients(cluster, admin):
    """The admin, once for each server process."""
    return [cluster.connect_member(admin, index) for index in range(2)]


@pytest.fixture
async def order(cluster, admin):
    """A ¥900 flight after its first sync, which would otherwise wait for the same lock as the requests."""
    order = await book_flight_on(admin, get_future_date(10), 900_00)
    is_synced = "SELECT sync_due_at > now() + interval '1 minute' FROM orders WHERE id = :order_id"
    await poll_until(lambda: cluster.fetch_value(is_synced, order_id=order["id"]))
    return order


async def test_approval_and_withdrawal_cannot_both_succeed(cluster, server, admin_clients, colleague):
    dates = {"check_in_date": get_future_date(10), "check_out_date": get_future_date(11)}
    room = await find_room(colleague, 650_00, **dates)
    order = await book_offer(colleague, room, policy_reason="Next to the client")

    decision, withdrawal = await send_concurrently(
        server,
        post_decision(admin_clients[0], order),
        send_request(cluster.connect_member(colleague, 1), "POST", f"/orders/{order['id']}/withdraw"),
        table_name="approvals",
    )

    order = await reload_order(colleague, order)
    assert (get_error(decision), get_error(withdrawal), order["status"], order["net_cost_fen"]) in [
        ((200, None), (409, "nothing_to_withdraw"), "confirmed", 650_00),
        ((409, "approval_closed"), (200, None), "cancelled", 0),
    ]


async def test_two_refunds_refund_once(server, admin, admin_clients, order):
    refunds = [post_refund(client, order, await quote_refund(client, order)) for client in admin_clients]

    responses = await send_concurrently(server, *refunds, table_name="amendments")

    assert list_outcomes(responses) == [(200, None), (409, "order_not_amendable")]
    assert list_ledger_entries(await reload_order(admin, order)) == [
        ("charge", 900_00),
        ("refund", -900_00),
        ("supplier_fee", 90_00),
    ]


async def test_two_claims_for_one_order_make_one_claim(server, admin, admin_clients, order):
    claims = [post_claim(client, [order]) for client in admin_clients]

    responses = await send_concurrently(server, *claims, table_name="claim_orders")

    assert list_outcomes(responses) == [(201, None), (409, "order_already_claimed")]
    assert len(await list_ids(admin, "/expenses")) == 1


async def backdate_ledger_entries(cluster, *, company_id, posted_at):
    """Stand in for bookings that start just before a month ends, since the system clock cannot be moved."""
    await cluster.execute_sql("""
        CREATE FUNCTION backdate_entry() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN NEW.posted_at = to_timestamp(CAST(TG_ARGV[0] AS float)); RETURN NEW; END'
    """)
    await cluster.execute_sql(f"""
        CREATE TRIGGER backdate_entry BEFORE INSERT ON ledger_entries FOR EACH ROW
        WHEN (NEW.company_id = '{company_id}') EXECUTE FUNCTION backdate_entry('{posted_at.timestamp()}')
    """)


async def pause_settlement_after_copying_lines(cluster, connection):
    """The pause lasts until the transaction of `connection` ends."""
    await connection.execute(text(f"SELECT pg_advisory_xact_lock({SETTLEMENT_PAUSE_LOCK_ID})"))
    await cluster.execute_sql(f"""
        CREATE FUNCTION pause_settlement() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_advisory_xact_lock({SETTLEMENT_PAUSE_LOCK_ID}); RETURN NULL; END'
    """)
    await cluster.execute_sql(
        "CREATE TRIGGER pause_settlement AFTER INSERT ON bill_lines EXECUTE FUNCTION pause_settlement()"
    )


async def test_booking_that_commits_during_settlement_moves_to_the_next_bill(cluster, engine, admin_clients):
    admin = admin_clients[0]
    company_id = (await admin.get_json("/admin/company"))["id"]
    current = Period.from_instant(datetime.now(UTC), TIME_ZONE)
    posted_at = current.starts_at - timedelta(seconds=1)
    due_month = Period.from_instant(posted_at, TIME_ZONE).month
    await backdate_ledger_entries(cluster, company_id=company_id, posted_at=posted_at)
    await book_flight_on(admin, get_future_date(10), 800_00)

    async with engine.begin() as connection:
        # The lock is held until the next run of the settlement job, up to a minute away.
        await connection.execute(text("SET LOCAL idle_in_transaction_session_timeout = 0"))
        await pause_settlement_after_copying_lines(cluster, connection)
        await cluster.execute_sql(
            "UPDATE billing_accounts SET open_month = :month, settlement_due_at = now() "
            "WHERE company_id = :id",
            month=due_month,
            id=company_id,
        )
        await poll_until(lambda: cluster.fetch_value(str(COUNT_BLOCKED_CONNECTIONS)))
        for index, client in enumerate(admin_clients):
            await book_flight_on(client, get_future_date(11 + index), 900_00)
    await poll_until(lambda: cluster.fetch_value("SELECT count(*) FROM bills"))

    assert await list_bill_totals(admin) == [
        (current.month, "preview", 1800_00),
        (due_month, "pending", 800_00),
    ]
    assert await list_line_amounts(admin, due_month) == [800_00]
    assert await list_line_amounts(admin, current.month) == [900_00, 900_00]

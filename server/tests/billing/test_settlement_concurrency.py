import asyncio
from contextlib import asynccontextmanager

import pytest
from sqlalchemy import select, text

from farelane.billing.jobs import settle_account, settle_accounts
from farelane.billing.models import BillingAccount
from tests.billing.factories import (
    APRIL,
    MARCH,
    MAY,
    book_flight_on,
    list_bill_totals,
    list_invoice_numbers,
    list_line_amounts,
    set_time,
    settle_at,
    settle_march,
)
from tests.concurrency import send_concurrently, wait_for_blocked_connections
from tests.factories import book_flight, list_notification_titles


async def settle_in_three_processes(server):
    """Each run skips the lease, as happens when a slow run outlasts its lease."""
    async with server.runtime.sessions() as session:
        account_id = await session.scalar(select(BillingAccount.id))
    runs = [settle_account(server.runtime, account_id) for _ in range(3)]
    await send_concurrently(server, *runs, table_name="bill_lines")


@asynccontextmanager
async def refuse_bill_at_commit(engine, month):
    async with engine.begin() as connection:
        await connection.exec_driver_sql(
            "CREATE CONSTRAINT TRIGGER refuse_bill AFTER INSERT ON bills INITIALLY DEFERRED "
            f"FOR EACH ROW WHEN (NEW.month = '{month}') EXECUTE FUNCTION refuse_modification()"
        )
    try:
        yield
    finally:
        async with engine.begin() as connection:
            await connection.exec_driver_sql("DROP TRIGGER refuse_bill ON bills")


@pytest.fixture
async def three_unsettled_months(server, admin):
    for month in (MARCH, APRIL, MAY):
        await set_time(server, f"{month}-10T10:00", admin)
        await book_flight_on(admin, f"{month}-20")
    await set_time(server, "2027-06-02T10:00")


@pytest.fixture
async def late_entry(server, admin, engine):
    """March closes while a ¥900 booking that was posted in March has yet to commit."""

    await book_flight(admin, 800_00)
    await set_time(server, "2027-03-31T23:50", admin)
    async with engine.begin() as connection:
        await connection.execute(text("LOCK TABLE ledger_entries IN SHARE MODE"))
        booking = asyncio.create_task(book_flight_on(admin, "2027-04-20", 900_00))
        await wait_for_blocked_connections(server)
        await settle_march(server)
    await booking


async def test_two_processes_that_start_after_the_settlement_day_make_one_bill(server, admin):
    await book_flight(admin)
    await set_time(server, "2027-04-03T09:00", admin)

    await asyncio.gather(settle_accounts(server.runtime), settle_accounts(server.runtime))

    assert await list_bill_totals(admin) == [(APRIL, "preview", 0), (MARCH, "pending", 800_00)]
    assert (await list_notification_titles(admin)).count("Your March 2027 bill is ready") == 1


@pytest.mark.usefixtures("three_unsettled_months")
async def test_concurrent_settlement_numbers_invoices_without_gap_or_repeat(server, admin):
    await settle_in_three_processes(server)

    assert await list_invoice_numbers(admin) == ["INV-000001", "INV-000002", "INV-000003"]


@pytest.mark.usefixtures("three_unsettled_months")
async def test_rolled_back_bill_leaves_no_gap_in_invoice_numbers(server, admin, engine):
    async with refuse_bill_at_commit(engine, APRIL):
        await settle_accounts(server.runtime)
    assert await list_invoice_numbers(admin) == ["INV-000001"]

    await settle_in_three_processes(server)

    assert await list_invoice_numbers(admin) == ["INV-000001", "INV-000002", "INV-000003"]
    assert await list_line_amounts(admin, APRIL) == [800_00]


async def test_failed_settlement_is_retried_by_a_later_run(server, admin, engine):
    await book_flight(admin)
    async with refuse_bill_at_commit(engine, MARCH):
        await settle_march(server, admin)
    assert await list_invoice_numbers(admin) == []

    await settle_at(server, "2027-04-01T00:15")

    assert await list_invoice_numbers(admin) == ["INV-000001"]


@pytest.mark.usefixtures("late_entry")
async def test_entry_that_commits_after_settlement_is_previewed_in_the_next_month(admin):
    assert await list_bill_totals(admin) == [(APRIL, "preview", 900_00), (MARCH, "pending", 800_00)]


@pytest.mark.usefixtures("late_entry")
async def test_entry_that_commits_after_settlement_is_billed_exactly_once(server, admin):
    await settle_at(server, "2027-06-01T00:01", admin)

    assert await list_bill_totals(admin) == [
        ("2027-06", "preview", 0),
        (APRIL, "pending", 900_00),
        (MARCH, "pending", 800_00),
    ]


@pytest.mark.usefixtures("late_entry")
async def test_reconciliation_of_both_months_explains_a_late_entry(admin):
    figures = []
    for month in (MARCH, APRIL):
        reconciliation = (await admin.get_json(f"/bills/{month}"))["reconciliation"]
        figures.append(
            [reconciliation[f"{name}_fen"] for name in ("ledger_spend", "posted_earlier", "billed_later")]
        )

    assert figures == [[1700_00, 0, 900_00], [0, 900_00, 0]]
    assert await list_line_amounts(admin, APRIL, category="earlier_orders") == [900_00]

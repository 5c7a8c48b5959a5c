import asyncio
from datetime import datetime

from dev.api_client import book_offer, refund_order
from farelane.travel.budgets.jobs import send_budget_alerts
from tests.factories import book_flight, find_flight, request_out_of_policy_room
from tests.travel.budgets.factories import create_budget, list_budget_alerts, update_budget

WARNING_TITLE = "Sales has used 80% of its monthly budget"
LIMIT_TITLE = "Sales has used all of its monthly budget"


async def book_and_run_jobs(server, traveller, price_fen, *, departure_date="2027-03-05"):
    offer = await find_flight(traveller, price_fen, departure_date=departure_date)
    order = await book_offer(traveller, offer)
    await server.run_jobs()
    return order


async def test_spend_below_80_percent_sends_no_alert(server, admin, traveller):
    await create_budget(admin, 1000_01, traveller)
    await book_flight(traveller, 800_00)
    await request_out_of_policy_room(traveller)

    await server.run_jobs()

    assert await list_budget_alerts(admin) == []


async def test_each_threshold_alerts_only_the_admins(server, admin, approver, traveller):
    await create_budget(admin, 4000_00, traveller)

    for day in range(10, 15):
        await book_and_run_jobs(server, traveller, 800_00, departure_date=f"2027-03-{day}")

    assert await list_budget_alerts(admin) == [LIMIT_TITLE, WARNING_TITLE]
    assert await list_budget_alerts(approver) == await list_budget_alerts(traveller) == []


async def test_reaching_a_threshold_again_after_a_refund_sends_no_second_alert(server, admin, traveller):
    await create_budget(admin, 1000_00, traveller)
    await refund_order(traveller, await book_and_run_jobs(server, traveller, 900_00))

    await book_and_run_jobs(server, traveller, 800_00)

    assert await list_budget_alerts(admin) == [WARNING_TITLE]


async def test_next_month_alerts_again(server, admin, traveller, clock):
    await create_budget(admin, 900_00, traveller)
    clock.set_now(datetime.fromisoformat("2027-02-28T23:59+08:00"))
    await book_and_run_jobs(server, traveller, 900_00)
    clock.set_now(datetime.fromisoformat("2027-03-01T00:00+08:00"))

    await book_and_run_jobs(server, traveller, 800_00, departure_date="2027-03-06")

    assert await list_budget_alerts(admin) == [WARNING_TITLE, LIMIT_TITLE]


async def test_budget_set_below_the_spend_sends_only_the_limit_alert(server, admin, traveller):
    cost_centre = await create_budget(admin, None, traveller)
    await book_flight(traveller, 800_00)
    await update_budget(admin, cost_centre, 500_00)

    await server.run_jobs()

    assert await list_budget_alerts(admin) == [LIMIT_TITLE]


async def test_two_processes_send_one_alert(server, admin, traveller):
    await create_budget(admin, 1000_00, traveller)
    await book_flight(traveller, 800_00)

    await asyncio.gather(send_budget_alerts(server.runtime), send_budget_alerts(server.runtime))

    assert await list_budget_alerts(admin) == [WARNING_TITLE]

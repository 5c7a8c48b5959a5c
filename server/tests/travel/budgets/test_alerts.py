from datetime import datetime

from dev.api_client import refund_order
from tests.factories import book_flight, request_out_of_policy_room
from tests.travel.budgets.factories import create_budget, list_budget_alerts, update_budget

WARNING_TITLE = "Sales has used 80% of its monthly budget"
LIMIT_TITLE = "Sales has used all of its monthly budget"


async def test_spend_below_80_percent_sends_no_alert(admin, traveller):
    await create_budget(admin, 1000_01, traveller)

    await book_flight(traveller, 800_00)
    await request_out_of_policy_room(traveller)

    assert await list_budget_alerts(admin) == []


async def test_each_threshold_alerts_only_the_admins(admin, approver, traveller):
    await create_budget(admin, 4000_00, traveller)

    for _ in range(5):
        await book_flight(traveller, 800_00)

    assert await list_budget_alerts(admin) == [LIMIT_TITLE, WARNING_TITLE]
    assert await list_budget_alerts(approver) == await list_budget_alerts(traveller) == []


async def test_reaching_a_threshold_again_after_a_refund_sends_no_second_alert(admin, traveller):
    await create_budget(admin, 1000_00, traveller)
    await refund_order(traveller, await book_flight(traveller, 900_00))

    await book_flight(traveller, 800_00)

    assert await list_budget_alerts(admin) == [WARNING_TITLE]


async def test_next_month_alerts_again(admin, traveller, clock):
    await create_budget(admin, 900_00, traveller)
    clock.set_now(datetime.fromisoformat("2027-02-28T23:59+08:00"))
    await book_flight(traveller, 900_00)
    clock.set_now(datetime.fromisoformat("2027-03-01T00:00+08:00"))

    await book_flight(traveller, 800_00)

    assert await list_budget_alerts(admin) == [WARNING_TITLE, LIMIT_TITLE]


async def test_budget_set_below_the_spend_sends_only_the_limit_alert(admin, traveller):
    cost_centre = await create_budget(admin, None, traveller)
    await book_flight(traveller, 800_00)

    await update_budget(admin, cost_centre, 500_00)

    assert await list_budget_alerts(admin) == [LIMIT_TITLE]

from datetime import datetime

from dev.api_client import decide_approval, refund_order
from tests.factories import book_flight, request_out_of_policy_change, request_out_of_policy_room
from tests.responses import list_invalid_fields, send_request
from tests.travel.budgets.factories import PATH, create_budget, get_usage


async def test_list_shows_the_spent_pending_and_remaining_amounts(admin, traveller):
    await create_budget(admin, 1500_00, traveller)
    await book_flight(traveller, 800_00)
    await request_out_of_policy_room(traveller)

    [row] = await admin.get_json(PATH)

    assert (row["spent_fen"], row["pending_fen"]) == (800_00, 650_00)
    assert row["budget"] == {"amount_fen": 1500_00, "remaining_fen": 50_00, "status": "low"}


async def test_rejected_order_is_no_longer_pending(admin, approver, traveller):
    await create_budget(admin, 1500_00, traveller)

    await decide_approval(approver, await request_out_of_policy_room(traveller), "reject", "Too dear")

    assert await get_usage(admin) == (0, 0)


async def test_change_that_awaits_approval_is_pending_by_its_extra_cost(admin, traveller):
    await create_budget(admin, 5000_00, traveller)

    await request_out_of_policy_change(traveller, await book_flight(traveller, 800_00))

    assert await get_usage(admin) == (800_00, 2180_00 - 800_00 + 40_00)


async def test_refund_leaves_only_its_fee_spent(admin, traveller):
    await create_budget(admin, 1500_00, traveller)

    await refund_order(traveller, await book_flight(traveller, 900_00))

    assert await get_usage(admin) == (90_00, 0)


async def test_month_starts_at_midnight_in_the_companys_time_zone(admin, traveller, clock):
    await create_budget(admin, 1500_00, traveller)
    clock.set_now(datetime.fromisoformat("2027-02-28T23:59+08:00"))
    await book_flight(traveller, 800_00)
    clock.set_now(datetime.fromisoformat("2027-03-01T00:00+08:00"))
    await book_flight(traveller, 900_00)

    assert await get_usage(admin) == (900_00, 0)


async def test_negative_budget_is_a_field_error(admin):
    response = await send_request(admin, "POST", PATH, {"code": "A", "name": "A", "monthly_budget_fen": -1})

    assert list_invalid_fields(response) == ["monthly_budget_fen"]

"""What an approval shows about its subject, before and after the decision."""

from datetime import timedelta

import pytest

from dev.api_client import book_offer, decide_approval
from tests import factories
from tests.expenses.factories import create_claim
from tests.factories import build_trip_form, create_cost_centre, create_trip, deactivate_employee, list_items
from tests.responses import get_error, post_decision


async def get_approval(member, subject):
    return await member.get_json(f"/approvals/{subject['approval']['id']}")


async def edit_trip(member, trip, **fields):
    form = build_trip_form(member, destination_city_ids=["chengdu"], budget_fen=1000_00, **fields)
    return await member.send_json("PUT", f"/trips/{trip['id']}", form)


@pytest.fixture
async def rejected_trip(approver, traveller):
    trip = await create_trip(traveller)
    await decide_approval(approver, trip, "reject", "Too dear")
    return trip


async def test_rejection_shows_the_trip_until_it_is_edited(approver, rejected_trip):
    approval = await get_approval(approver, rejected_trip)

    assert (approval["is_outdated"], approval["trip"]["id"]) == (False, rejected_trip["id"])


@pytest.mark.parametrize("is_draft", [True, False])
async def test_rejection_shows_what_was_decided_after_the_trip_is_edited(
    approver, traveller, rejected_trip, is_draft
):
    await edit_trip(traveller, rejected_trip, is_draft=is_draft)

    approval = await get_approval(approver, rejected_trip)

    [line] = approval["decided_lines"]
    assert (approval["trip"], line["title"]["en"], line["amount_fen"]) == (
        None,
        "Beijing → Shanghai",
        3000_00,
    )


async def test_rejection_shows_what_was_decided_after_the_claim_is_deleted(approver, traveller):
    claim = await create_claim(traveller)
    await decide_approval(approver, claim, "reject", "Personal")
    await traveller.send_json("DELETE", f"/expenses/{claim['id']}")

    approval = await get_approval(approver, claim)

    assert approval["is_outdated"]
    assert [line["amount_fen"] for line in approval["decided_lines"]] == [claim["total_fen"]]


async def test_approved_order_shows_what_was_decided_after_a_change(approver, traveller):
    order = await book_offer(traveller, await factories.find_flight(traveller, 2180_00), policy_reason="Late")
    await decide_approval(approver, order)
    await factories.change_flight(traveller, order, 900_00, policy_reason="Earlier")

    approval = await get_approval(approver, order)

    assert (approval["is_outdated"], approval["decided_lines"][0]["amount_fen"]) == (True, 2180_00)


async def test_resubmission_shows_the_earlier_reason_to_the_approver(approver, traveller, rejected_trip):
    trip = await edit_trip(traveller, rejected_trip)

    assert (await get_approval(approver, trip))["earlier_rejection"]["comment"] == "Too dear"


async def test_request_notification_is_read_once_someone_else_decides(admin, approver, traveller):
    await decide_approval(admin, await create_trip(traveller))

    assert [item["is_read"] for item in await list_items(approver, "/notifications")] == [True]


async def test_trip_shows_the_remaining_budget_of_its_cost_centre(admin, approver, traveller):
    cost_centre = await create_cost_centre(admin, monthly_budget_fen=5000_00)
    await factories.create_approved_trip(traveller, approver, cost_centre_id=cost_centre["id"])
    await factories.book_flight(traveller, 800_00)

    trip = await create_trip(traveller, cost_centre_id=cost_centre["id"])

    assert (await get_approval(approver, trip))["budget"]["remaining_fen"] == 4200_00


@pytest.mark.parametrize(("elapsed_days", "expected"), [(6, (200, None)), (7, (409, "trip_ended"))])
async def test_trip_can_be_approved_until_its_last_day(approver, traveller, clock, elapsed_days, expected):
    trip = await create_trip(traveller)
    clock.advance(timedelta(days=elapsed_days))

    assert get_error(await post_decision(approver, trip)) == expected


async def test_trip_whose_travellers_have_all_left_can_only_be_rejected(
    admin, approver, traveller, colleague
):
    trip = await create_trip(traveller, traveller_ids=[colleague.id])
    await deactivate_employee(admin, colleague)

    responses = [
        await post_decision(approver, trip, decision, comment="Left") for decision in ("approve", "reject")
    ]

    assert [get_error(response) for response in responses] == [(409, "travellers_left"), (200, None)]

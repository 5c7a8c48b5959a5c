from datetime import timedelta

import pytest

from dev.api_client import decide_approval
from tests.expenses.factories import create_claim
from tests.factories import (
    create_approved_trip,
    create_trip,
    list_ids,
    list_items,
    request_out_of_policy_room,
    update_policy,
)
from tests.travel.budgets.factories import create_budget
from tests.travel.trips.factories import request_change


async def approve_batch(member, subjects):
    form = {"approval_ids": [subject["approval"]["id"] for subject in subjects]}
    result = await member.send_json("POST", "/approvals/batch", form)
    return result["approved_count"], [failure["code"] for failure in result["failures"]]


async def test_trips_and_claims_are_approved_together(approver, traveller):
    subjects = [await create_trip(traveller), await create_claim(traveller)]

    assert await approve_batch(approver, subjects) == (2, [])
    assert await list_ids(approver, "/approvals") == []


async def test_request_with_a_violation_is_left_pending(approver, traveller):
    subjects = [await request_out_of_policy_room(traveller), await create_trip(traveller)]

    assert await approve_batch(approver, subjects) == (1, ["review_required"])


async def test_flagged_claim_is_not_routine(admin, approver, traveller):
    await update_policy(admin, car_max_per_ride_fen=1, meal_max_per_person_fen=1)
    await create_claim(traveller)

    [item] = await list_items(approver, "/approvals")

    assert (item["claim_flags"], item["is_routine"]) == (["over_cap"], False)


async def test_request_that_was_decided_first_does_not_stop_the_rest(admin, approver, traveller):
    subjects = [await create_trip(traveller), await create_trip(traveller)]
    await decide_approval(admin, subjects[0], "reject", "No")

    assert await approve_batch(approver, subjects) == (1, ["approval_closed"])


async def test_admin_cannot_approve_other_peoples_assignments_in_a_batch(admin, traveller):
    assert await approve_batch(admin, [await create_trip(traveller)]) == (0, ["review_required"])


@pytest.mark.parametrize(("excess_fen", "is_routine"), [(0, True), (1, False)])
async def test_trip_is_routine_only_within_the_remaining_budget(
    admin, approver, traveller, excess_fen, is_routine
):
    cost_centre = await create_budget(admin, 1000_00)
    await create_trip(traveller, cost_centre_id=cost_centre["id"], budget_fen=1000_00 + excess_fen)

    [item] = await list_items(approver, "/approvals")

    assert item["is_routine"] is is_routine


async def test_trip_above_the_remaining_budget_is_left_pending(admin, approver, traveller):
    cost_centre = await create_budget(admin, 1000_00)
    trip = await create_trip(traveller, cost_centre_id=cost_centre["id"], budget_fen=1000_01)

    assert await approve_batch(approver, [trip]) == (0, ["review_required"])


@pytest.mark.parametrize(("elapsed_days", "is_routine"), [(6, True), (7, False)])
async def test_trip_is_routine_until_its_last_day(approver, traveller, clock, elapsed_days, is_routine):
    await create_trip(traveller)
    clock.advance(timedelta(days=elapsed_days))

    [item] = await list_items(approver, "/approvals")

    assert item["is_routine"] is is_routine


@pytest.mark.parametrize(("elapsed_days", "is_routine"), [(8, True), (9, False)])
async def test_trip_change_is_routine_until_its_new_last_day(
    approver, traveller, clock, elapsed_days, is_routine
):
    await request_change(traveller, await create_approved_trip(traveller, approver))
    clock.advance(timedelta(days=elapsed_days))

    [item] = await list_items(approver, "/approvals")

    assert item["is_routine"] is is_routine


async def test_trip_whose_travellers_have_all_left_is_not_routine(admin, approver, traveller, colleague):
    await create_trip(traveller, traveller_ids=[colleague.id])
    await admin.send_json("POST", f"/admin/employees/{colleague.id}/deactivate")

    [item] = await list_items(approver, "/approvals")

    assert item["is_routine"] is False

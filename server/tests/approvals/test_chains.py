import pytest

from dev.api_client import decide_approval, update_employee
from tests.approvals.factories import (
    APPROVER_STEP,
    FINANCE_STEP,
    HEAD_STEP,
    build_person_step,
    list_step_statuses,
    set_chain,
)
from tests.expenses.factories import create_claim
from tests.factories import (
    create_trip,
    deactivate_employee,
    list_ids,
    list_items,
    list_notification_titles,
    reload_order,
    reload_trip,
    request_out_of_policy_room,
)
from tests.responses import get_error, list_assignee_ids, list_invalid_fields, post_decision, send_request
from tests.workflows.organisation.factories import update_department


@pytest.fixture
async def two_step_trip(admin, traveller, director):
    await set_chain(admin, APPROVER_STEP, build_person_step(director))
    return await create_trip(traveller)


async def test_first_approval_moves_the_request_to_the_second_step(
    approver, traveller, director, two_step_trip
):
    await decide_approval(approver, two_step_trip)

    trip = await reload_trip(traveller, two_step_trip)
    assert (trip["status"], list_assignee_ids(trip)) == ("pending", [director.id])
    assert await list_notification_titles(director) == ["Traveller's trip request needs your approval"]


async def test_decided_step_moves_between_the_inboxes(approver, director, two_step_trip):
    await decide_approval(approver, two_step_trip)

    expected_ids = [two_step_trip["approval"]["id"]]
    assert [await list_ids(member, "/approvals") for member in (approver, director)] == [[], expected_ids]
    assert await list_ids(approver, "/approvals", status="decided") == expected_ids


async def test_last_approval_approves_the_trip(approver, director, two_step_trip):
    await decide_approval(approver, two_step_trip)

    assert (await decide_approval(director, two_step_trip))["trip"]["status"] == "approved"


async def test_rejection_ends_the_chain(approver, two_step_trip):
    approval = await decide_approval(approver, two_step_trip, "reject", "No")

    assert (approval["trip"]["status"], list_step_statuses(approval)) == ("rejected", ["rejected", "waiting"])


async def test_later_assignee_cannot_decide_before_their_turn(director, two_step_trip):
    assert get_error(await post_decision(director, two_step_trip)) == (404, "not_found")


async def test_admin_decides_only_one_step(admin, two_step_trip):
    await decide_approval(admin, two_step_trip)

    assert get_error(await post_decision(admin, two_step_trip)) == (409, "approval_closed")
    assert await list_ids(admin, "/approvals") == []


async def test_decision_on_an_earlier_step_does_not_apply_to_the_next(admin, approver, two_step_trip):
    await decide_approval(approver, two_step_trip)

    assert get_error(await post_decision(admin, two_step_trip, step_index=0)) == (409, "approval_closed")


async def test_pending_request_keeps_its_steps_when_the_chain_changes(admin, approver, two_step_trip):
    await set_chain(admin, APPROVER_STEP)

    assert (await decide_approval(approver, two_step_trip))["status"] == "pending"


@pytest.mark.parametrize(("budget_fen", "expected_status"), [(3000_00, "not_required"), (3000_01, "waiting")])
async def test_step_applies_only_above_its_amount(admin, traveller, director, budget_fen, expected_status):
    await set_chain(admin, APPROVER_STEP, build_person_step(director, above_fen=3000_00))

    trip = await create_trip(traveller, budget_fen=budget_fen)

    assert list_step_statuses(trip["approval"]) == ["pending", expected_status]


async def test_person_who_appears_twice_decides_once(admin, approver, traveller):
    await set_chain(admin, APPROVER_STEP, build_person_step(approver))

    approval = await decide_approval(approver, await create_trip(traveller))

    assert (approval["status"], list_step_statuses(approval)) == ("approved", ["approved", "merged"])


@pytest.mark.parametrize("step", [HEAD_STEP, FINANCE_STEP])
async def test_step_with_nobody_falls_to_the_admins(admin, traveller, step):
    await set_chain(admin, step)

    assert list_assignee_ids(await create_trip(traveller)) == [admin.id]


async def test_request_of_a_head_goes_to_the_head_above(admin, approver, director):
    await update_employee(admin, approver, department="R&D/Platform")
    await update_department(admin, "R&D/Platform", head_id=approver.id)
    await update_department(admin, "R&D", head_id=director.id)
    await set_chain(admin, HEAD_STEP)

    assert list_assignee_ids(await create_trip(approver)) == [director.id]


async def test_new_head_takes_over_the_pending_request(admin, traveller, director):
    await update_employee(admin, traveller, department="Sales")
    await set_chain(admin, HEAD_STEP)
    trip = await create_trip(traveller)

    await update_department(admin, "Sales", head_id=director.id)

    assert await list_ids(director, "/approvals") == [trip["approval"]["id"]]


async def test_last_step_stays_decidable_when_it_moves_to_an_earlier_decider(admin, approver, traveller):
    await update_employee(admin, traveller, department="Sales")
    await set_chain(admin, APPROVER_STEP, HEAD_STEP)
    trip = await create_trip(traveller)
    await decide_approval(approver, trip)

    await update_department(admin, "Sales", head_id=approver.id)

    assert (await decide_approval(approver, trip))["status"] == "approved"


async def test_order_is_not_booked_before_the_last_step(admin, approver, traveller, director, gateway):
    await set_chain(admin, APPROVER_STEP, build_person_step(director), kind="order")
    order = await request_out_of_policy_room(traveller)

    await decide_approval(approver, order)

    assert ((await reload_order(director, order))["status"], await gateway.list_bookings()) == (
        "pending_approval",
        [],
    )


async def test_price_that_rises_past_a_threshold_adds_its_step(admin, approver, traveller, director, gateway):
    await set_chain(admin, APPROVER_STEP, build_person_step(director, above_fen=680_00), kind="order")
    order = await request_out_of_policy_room(traveller)
    gateway.modes.price_change_fen = 50_00

    approval = (await post_decision(approver, order, amount_fen=700_00)).json()

    assert (list_assignee_ids({"approval": approval}), approval["amount_fen"]) == ([director.id], 700_00)


async def test_claim_is_payable_only_after_finance_approves(admin, approver, traveller, finance):
    await set_chain(admin, APPROVER_STEP, FINANCE_STEP, kind="claim")
    claim = await create_claim(traveller)

    statuses = [(await decide_approval(member, claim))["claim"]["status"] for member in (approver, finance)]

    assert statuses == ["submitted", "approved"]


async def test_named_person_reads_the_receipts_of_only_the_claim_that_reached_them(
    admin, traveller, director
):
    earlier_claim = await create_claim(traveller)
    await set_chain(admin, build_person_step(director), kind="claim")
    claim = await create_claim(traveller)

    responses = [
        await director.client.get(f"/receipts/{subject['items'][0]['receipt']['id']}")
        for subject in (earlier_claim, claim)
    ]

    assert [response.status_code for response in responses] == [404, 200]


async def test_preview_routes_an_unsaved_chain(admin, approver, traveller, director):
    steps = [APPROVER_STEP, build_person_step(director, above_fen=100_00)]
    form = {"steps": steps, "employee_id": traveller.id, "amount_fen": 200_00}

    preview = await admin.send_json("POST", "/admin/approval-chains/preview", form)

    assert [step["assignees"][0]["id"] for step in preview] == [approver.id, director.id]


async def test_own_path_names_the_admins_once_the_approver_has_left(admin, approver, traveller):
    await deactivate_employee(admin, approver)

    [step] = (await traveller.get_json("/me/approval-paths"))[0]["steps"]

    assert (step["is_fallback"], step["assignees"][0]["id"]) == (True, admin.id)


@pytest.mark.parametrize(
    ("steps", "expected_field"),
    [
        ([], "steps"),
        ([APPROVER_STEP | {"above_fen": 1}], "steps"),
        ([{"type": "person"}], "steps.0.person_id"),
    ],
)
async def test_invalid_chain_is_refused(admin, steps, expected_field):
    response = await send_request(admin, "PUT", "/admin/approval-chains/trip", {"steps": steps})

    assert list_invalid_fields(response) == [expected_field]


async def test_chain_cannot_name_a_traveller(admin, colleague):
    response = await send_request(
        admin, "PUT", "/admin/approval-chains/trip", {"steps": [build_person_step(colleague)]}
    )

    assert list_invalid_fields(response) == ["steps.0.person_id"]


async def test_chain_change_is_audited(admin, director):
    await set_chain(admin, APPROVER_STEP, build_person_step(director, above_fen=5000_00))

    [entry] = await list_items(admin, "/admin/audit-log", category="approvals")

    assert entry["changes"][0]["after"]["en"] == "Employee's approver, then Director (above ¥5,000)"

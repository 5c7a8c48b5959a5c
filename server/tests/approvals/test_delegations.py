from datetime import datetime

import pytest

from dev.api_client import decide_approval, update_employee
from tests.approvals.factories import (
    APPROVER_STEP,
    build_person_step,
    post_forwarding,
    put_delegation,
    set_chain,
)
from tests.factories import create_trip, deactivate_employee, list_ids, list_items, reload_trip
from tests.responses import get_error, list_assignee_ids, list_invalid_fields, post_decision


async def run_jobs_at(server, local_time):
    server.clock.set_now(datetime.fromisoformat(f"{local_time}+08:00"))
    await server.run_jobs()


async def test_pending_and_new_requests_reach_the_delegate(approver, traveller, director):
    await create_trip(traveller)
    await put_delegation(approver, director)
    await create_trip(traveller)

    assert [len(await list_ids(member, "/approvals")) for member in (approver, director)] == [0, 2]


@pytest.mark.parametrize(
    ("local_time", "is_delegated"),
    [
        ("2027-03-01T23:59", False),
        ("2027-03-02T00:00", True),
        ("2027-03-03T23:59", True),
        ("2027-03-04T00:00", False),
    ],
)
async def test_delegation_covers_both_of_its_local_dates(
    server, approver, traveller, director, local_time, is_delegated
):
    trip = await create_trip(traveller)
    await put_delegation(approver, director, "2027-03-02", "2027-03-03")
    await run_jobs_at(server, min(local_time, "2027-03-02T00:00"))

    await run_jobs_at(server, local_time)

    assert list_assignee_ids(await reload_trip(traveller, trip)) == [
        (director if is_delegated else approver).id
    ]


async def test_ending_a_delegation_returns_the_requests(approver, traveller, director):
    await put_delegation(approver, director)
    trip = await create_trip(traveller)

    await approver.send_json("DELETE", "/me/delegation")

    assert await list_ids(approver, "/approvals") == [trip["approval"]["id"]]
    assert get_error(await post_decision(director, trip)) == (403, "not_assigned")


async def test_step_that_a_delegate_decided_names_both_people(approver, traveller, director):
    await put_delegation(approver, director)

    [step] = (await decide_approval(director, await create_trip(traveller)))["steps"]

    assert (step["decider"]["id"], step["decider"]["on_behalf_of"]["id"]) == (director.id, approver.id)


async def test_decision_of_a_delegate_is_audited_with_the_approver(admin, approver, traveller, director):
    await put_delegation(approver, director)

    await decide_approval(director, await create_trip(traveller))

    entry = (await list_items(admin, "/admin/audit-log", category="approvals"))[0]
    assert {"field": "on_behalf_of", "before": None, "after": "Approver"} in entry["changes"]


async def test_delegates_own_request_stays_with_the_approver(admin, approver, director):
    await update_employee(admin, director, approver_id=approver.id)
    await put_delegation(approver, director)

    assert list_assignee_ids(await create_trip(director)) == [approver.id]


async def test_request_returns_when_the_delegate_leaves(admin, approver, traveller, director):
    await put_delegation(approver, director)
    trip = await create_trip(traveller)

    await deactivate_employee(admin, director)

    assert list_assignee_ids(await reload_trip(traveller, trip)) == [approver.id]


async def test_delegate_cannot_delegate_on_the_same_days(admin, approver, director):
    await put_delegation(approver, director)

    assert list_invalid_fields(await put_delegation(director, admin)) == ["start_date"]


async def test_someone_who_is_away_cannot_be_a_delegate(approver, director):
    await put_delegation(approver, director)

    assert list_invalid_fields(await put_delegation(director, approver)) == ["delegate_id"]


async def test_two_people_can_cover_for_each_other_on_different_days(approver, director):
    await put_delegation(approver, director)

    assert (await put_delegation(director, approver, "2027-03-03", "2027-03-04")).is_success


async def test_delegate_must_be_another_approver(approver, colleague):
    responses = [await put_delegation(approver, member) for member in (approver, colleague)]

    assert [list_invalid_fields(response) for response in responses] == [["delegate_id"]] * 2


async def test_past_delegation_is_refused(approver, director):
    assert list_invalid_fields(await put_delegation(approver, director, "2027-02-27", "2027-02-28")) == [
        "end_date"
    ]


async def test_repeated_delegation_is_audited_and_announced_once(admin, approver, director):
    for _ in range(2):
        await put_delegation(approver, director)

    assert len(await list_items(admin, "/admin/audit-log", category="approvals")) == 1
    assert len(await list_items(director, "/notifications")) == 1


async def test_forwarded_request_moves_to_the_recipient_alone(approver, traveller, director):
    trip, other_trip = await create_trip(traveller), await create_trip(traveller)

    await post_forwarding(approver, trip, director)

    assert await list_ids(director, "/approvals") == [trip["approval"]["id"]]
    assert await list_ids(approver, "/approvals") == [other_trip["approval"]["id"]]


async def test_forwarded_request_returns_when_the_recipient_leaves(admin, approver, traveller, director):
    trip = await create_trip(traveller)
    await post_forwarding(approver, trip, director)

    await deactivate_employee(admin, director)

    assert list_assignee_ids(await reload_trip(traveller, trip)) == [approver.id]


async def test_request_cannot_be_forwarded_to_one_of_its_travellers(approver, traveller, director):
    trip = await create_trip(traveller, traveller_ids=[traveller.id, director.id])

    assert list_invalid_fields(await post_forwarding(approver, trip, director)) == ["recipient_id"]


async def test_request_cannot_be_forwarded_to_an_earlier_decider(admin, approver, traveller, director):
    await set_chain(admin, APPROVER_STEP, build_person_step(director))
    trip = await create_trip(traveller)
    await decide_approval(approver, trip)

    assert list_invalid_fields(await post_forwarding(director, trip, approver)) == ["recipient_id"]

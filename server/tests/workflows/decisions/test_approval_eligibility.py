import pytest

from tests.factories import create_approved_trip, reload_order, request_out_of_policy_room, update_policy
from tests.responses import get_error, post_decision


async def test_order_of_a_deactivated_traveller_cannot_be_approved(admin, approver, traveller):
    order = await request_out_of_policy_room(traveller)
    await admin.send_json("POST", f"/admin/employees/{traveller.id}/deactivate")

    response = await post_decision(approver, order)

    assert get_error(response) == (409, "inactive_traveller")
    assert (await reload_order(admin, order))["approval"]["status"] == "pending"


@pytest.mark.parametrize(
    ("require_request", "expected"), [(True, (409, "required_trip_cancelled")), (False, (200, None))]
)
async def test_order_of_a_cancelled_trip_is_approved_only_if_no_trip_is_required(
    admin, approver, traveller, require_request, expected
):
    await update_policy(admin, require_request=require_request)
    trip = await create_approved_trip(traveller, approver)
    order = await request_out_of_policy_room(traveller)
    await traveller.send_json("POST", f"/trips/{trip['id']}/cancel")

    assert get_error(await post_decision(approver, order)) == expected

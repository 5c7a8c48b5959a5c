import pytest

from dev.api_client import book_offer, decide_approval
from tests.factories import (
    LOS_ANGELES_ROUTE,
    PASSPORT,
    book_flight,
    create_approved_trip,
    deactivate_employee,
    find_flight,
    quote_change,
    reload_order,
    request_out_of_policy_change,
    request_out_of_policy_room,
    update_policy,
)
from tests.responses import get_error, post_change, post_decision


async def test_change_of_a_deactivated_traveller_cannot_be_approved(admin, approver, traveller):
    order = await request_out_of_policy_change(traveller, await book_flight(traveller))
    await deactivate_employee(admin, traveller)

    response = await post_decision(approver, order, amount_fen=order["amendment"]["total_fen"])

    assert get_error(response) == (409, "approval_closed")
    assert (await reload_order(admin, order))["net_cost_fen"] == 800_00


async def test_change_for_a_deactivated_traveller_cannot_be_requested(admin, traveller):
    order = await book_flight(traveller)
    quote = await quote_change(admin, order, await find_flight(admin, 900_00))
    await deactivate_employee(admin, traveller)

    assert get_error(await post_change(admin, order, quote)) == (409, "inactive_traveller")


@pytest.fixture
async def change_without_its_trip(admin, approver, traveller):
    await update_policy(admin, require_request=True)
    trip = await create_approved_trip(traveller, approver)
    order = await request_out_of_policy_change(traveller, await book_flight(traveller))
    await traveller.send_json("POST", f"/trips/{trip['id']}/cancel")
    return order


async def test_change_whose_required_trip_was_cancelled_cannot_be_approved(approver, change_without_its_trip):
    response = await post_decision(approver, change_without_its_trip, amount_fen=1420_00)

    assert get_error(response) == (409, "required_trip_cancelled")


async def test_approval_says_why_it_can_only_be_rejected(approver, change_without_its_trip):
    approval = await approver.get_json(f"/approvals/{change_without_its_trip['approval']['id']}")

    assert approval["blocker"]["en"].endswith("You can only reject it.")


async def request_international_flight(member):
    await member.send_json("PATCH", "/me/traveller-details", {"document": PASSPORT})
    offer = await find_flight(member, 6800_00, **LOS_ANGELES_ROUTE)
    return await book_offer(member, offer, policy_reason="The only flight")


async def test_ticket_is_issued_on_the_passport_as_corrected_while_it_waited(admin, approver, traveller):
    await update_policy(admin, flight_max_international_price_fen=5000_00)
    order = await request_international_flight(traveller)
    await traveller.send_json(
        "PATCH", "/me/traveller-details", {"document": PASSPORT | {"number": "E12345699"}}
    )

    await decide_approval(approver, order)

    document = (await reload_order(traveller, order))["document"]
    assert (order["document"]["masked_number"], document["masked_number"]) == ("E1 •••• 78", "E1 •••• 99")


async def test_ticket_whose_passport_was_removed_cannot_be_approved(admin, approver, traveller):
    await update_policy(admin, flight_max_international_price_fen=5000_00)
    order = await request_international_flight(traveller)
    await traveller.send_json("DELETE", "/me/traveller-details/documents/passport")

    assert get_error(await post_decision(approver, order)) == (409, "missing_document")


async def test_approver_does_not_see_the_document_of_an_order(approver, traveller):
    assert (await reload_order(approver, await book_flight(traveller)))["document"] is None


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

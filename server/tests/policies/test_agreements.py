from datetime import timedelta

import pytest

from tests.factories import (
    AGREEMENT_FORM,
    FLIGHT_QUERY,
    TRAVEL_DATE,
    create_admin,
    create_agreement,
    search_offers,
)
from tests.responses import get_error, list_invalid_fields, post_order, send_request


async def list_agreement_offers(member):
    offers = await search_offers(member, **FLIGHT_QUERY)
    return [view for view in offers if view["offer"]["rate_type"] == "agreement"]


async def test_recorded_agreement_adds_the_rates_of_its_supplier(admin):
    await create_agreement(admin, valid_from=TRAVEL_DATE, valid_until=TRAVEL_DATE)

    assert {view["offer"]["supplier"]["id"] for view in await list_agreement_offers(admin)} == {"wingpost"}


async def test_agreement_of_another_company_adds_no_rates(server, admin):
    await create_agreement(await create_admin(server, "other.example"))

    assert await list_agreement_offers(admin) == []


@pytest.mark.parametrize("validity", [{"valid_until": "2027-03-04"}, {"valid_from": "2027-03-06"}])
async def test_agreement_edited_to_exclude_the_travel_date_adds_no_rates(admin, validity):
    agreement = await create_agreement(admin)

    await admin.send_json("PUT", f"/admin/agreements/{agreement['id']}", AGREEMENT_FORM | validity)

    assert await list_agreement_offers(admin) == []


async def test_deleted_agreement_adds_no_rates(admin):
    agreement = await create_agreement(admin)

    await admin.send_json("DELETE", f"/admin/agreements/{agreement['id']}")

    assert await list_agreement_offers(admin) == []


async def test_agreement_rate_can_be_booked(admin):
    await create_agreement(admin)

    response = await post_order(admin, (await list_agreement_offers(admin))[0])

    assert response.json()["status"] == "ticketed"


@pytest.mark.parametrize("elapsed_minutes", [0, 16])
async def test_rate_of_a_deleted_agreement_is_neither_booked_nor_requoted(admin, clock, elapsed_minutes):
    agreement = await create_agreement(admin)
    offer = (await list_agreement_offers(admin))[0]
    await admin.send_json("DELETE", f"/admin/agreements/{agreement['id']}")
    clock.advance(timedelta(minutes=elapsed_minutes))

    assert get_error(await post_order(admin, offer)) == (404, "offer_not_found")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"supplier_id": "unknown"}, "supplier_id"),
        ({"travel_type": "hotel"}, "supplier_id"),
        ({"valid_until": "2027-02-28"}, "valid_until"),
    ],
)
async def test_invalid_agreement_is_a_field_error(admin, fields, expected_field):
    response = await send_request(admin, "POST", "/admin/agreements", AGREEMENT_FORM | fields)

    assert list_invalid_fields(response) == [expected_field]

from datetime import timedelta

from dev.api_client import book_offer, refund_order
from tests.factories import CHECK_IN_TIME, book_flight, create_member, find_room
from tests.responses import list_invalid_fields, send_request

HOME = {"latitude": 31.21, "longitude": 121.44, "address": "淮海中路1号"}


async def list_booked_places(member):
    return (await member.get_json("/me/places"))["booked"]


async def test_saving_a_label_again_replaces_its_place(admin):
    await admin.send_json("PUT", "/me/places/home", {"place_id": "SHA"})

    await admin.send_json("PUT", "/me/places/home", HOME)

    assert (await admin.get_json("/me/places"))["home"]["address"] == "淮海中路1号"


async def test_deleting_a_saved_place_keeps_the_other(admin):
    await admin.send_json("PUT", "/me/places/home", HOME)
    await admin.send_json("PUT", "/me/places/office", {"place_id": "shanghai-lujiazui"})

    await admin.send_json("DELETE", "/me/places/home")

    places = await admin.get_json("/me/places")
    assert (places["home"], places["office"]["id"]) == (None, "shanghai-lujiazui")


async def test_admin_does_not_see_the_places_of_an_employee(server, admin):
    employee = await create_member(server, admin, "employee")
    await employee.send_json("PUT", "/me/places/home", HOME)
    await book_flight(employee)

    assert await admin.get_json("/me/places") == {
        "home": None,
        "office": None,
        "booked": [],
        "airport_pickups": [],
    }


async def test_place_without_a_point_is_a_field_error(admin):
    response = await send_request(admin, "PUT", "/me/places/home", {"address": "淮海中路1号"})

    assert list_invalid_fields(response) == ["place_id"]


async def test_booked_hotel_is_an_exact_place_with_its_name_for_the_driver_and_the_traveller(admin):
    order = await book_offer(admin, await find_room(admin))

    [place] = await list_booked_places(admin)

    hotel = order["offer"]["details"]["hotel"]
    assert (place["location"]["address"], place["location"]["coordinates"]) == (
        f"{hotel['name']['zh']} / {hotel['name']['en']}",
        hotel["coordinates"],
    )


async def test_hotel_is_current_from_check_in(server, admin):
    await book_offer(admin, await find_room(admin))
    [before] = await list_booked_places(admin)

    server.clock.advance(CHECK_IN_TIME - server.clock.get_now() + timedelta(minutes=1))

    [after] = await list_booked_places(admin)
    assert (before["is_current"], after["is_current"]) == (False, True)


async def test_booked_flight_lists_both_airports(admin):
    flight = (await book_flight(admin))["offer"]["details"]

    place_ids = [place["location"]["id"] for place in await list_booked_places(admin)]

    assert place_ids == [flight["departure"]["airport"]["id"], flight["arrival"]["airport"]["id"]]


async def test_refunded_order_lists_no_place(admin):
    await refund_order(admin, await book_flight(admin))

    assert await list_booked_places(admin) == []

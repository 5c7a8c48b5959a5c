"""Supplies what a test is not about. Everything is created through the API."""

from dev import api_client as api
from dev.demo import RESIDENT_ID

TRAVEL_DATE = "2027-03-05"
FLIGHT_QUERY = {
    "type": "flight",
    "origin_city_id": "beijing",
    "destination_city_id": "shanghai",
    "departure_date": TRAVEL_DATE,
}
HOTEL_QUERY = {
    "type": "hotel",
    "city_id": "shanghai",
    "check_in_date": TRAVEL_DATE,
    "check_out_date": "2027-03-06",
}


async def add_traveller_details(member):
    document = {"type": "resident_id", "legal_name": "张伟", "number": RESIDENT_ID}
    await member.send_json("PATCH", "/me/traveller-details", {"mobile": "13800138000", "document": document})


async def create_admin(server, domain="acme.example"):
    admin = await api.create_company(server, email=f"admin@{domain}", name="Admin", company_name=domain)
    await add_traveller_details(admin)
    return admin


async def create_member(server, admin, username, **fields):
    email = admin.email.replace("admin@", f"{username}@")
    member = await api.join_company(server, admin, email=email, name=username.title())
    await api.update_employee(admin, member, **fields)
    await add_traveller_details(member)
    return member


async def update_policy(admin, **changes):
    await admin.send_json("PUT", "/admin/policy", await admin.get_json("/policy") | changes)


async def find_flight(member, price_fen=800_00, **query):
    return await api.find_offer(member, price_fen=price_fen, **FLIGHT_QUERY | query)


async def find_room(member, price_fen=450_00, **query):
    return await api.find_offer(member, price_fen=price_fen, **HOTEL_QUERY | query)


async def book_flight(member, price_fen=800_00, **fields):
    return await api.book_offer(member, await find_flight(member, price_fen), **fields)


async def request_out_of_policy_room(member, **fields):
    room = await find_room(member, 650_00)
    return await api.book_offer(member, room, policy_reason="Next to the client", **fields)


def build_trip_form(member, **fields):
    return {
        "purpose": "Client visit",
        "origin_city_id": "beijing",
        "destination_city_ids": ["shanghai"],
        "start_date": TRAVEL_DATE,
        "end_date": "2027-03-07",
        "traveller_ids": [member.id],
        "cost_centre_id": None,
        "budget_fen": 3000_00,
        "is_draft": False,
    } | fields


async def create_trip(member, **fields):
    return await member.send_json("POST", "/trips", build_trip_form(member, **fields))


async def get_points_balance(member):
    return (await member.get_json("/me"))["profile"]["points_balance"]

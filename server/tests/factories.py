"""Supplies what a test is not about. People are stored directly, and the rest through the API."""

from datetime import date, datetime, timedelta

from sqlalchemy import select

from dev import api_client as api
from dev.demo import RESIDENT_ID
from farelane.auth.models import SignIn
from farelane.auth.service import TOKEN_LIFETIME
from farelane.companies.models import Role, User
from farelane.core.language import Language
from farelane.profiles.schemas import TravellerDetailsForm
from farelane.profiles.traveller_details import update_traveller_details
from farelane.workflows.onboarding.schemas import NewCompanyForm
from farelane.workflows.onboarding.service import create_company
from tests.responses import get_error, post_order

TRAVEL_DATE = "2027-03-05"
# The check-in time of HOTEL_QUERY's rooms.
CHECK_IN_TIME = datetime.fromisoformat("2027-03-05T14:00+08:00")
FLIGHT_QUERY = {
    "type": "flight",
    "origin_city_id": "beijing",
    "destination_city_id": "shanghai",
    "departure_date": TRAVEL_DATE,
}
RETURN_QUERY = FLIGHT_QUERY | {
    "origin_city_id": "shanghai",
    "destination_city_id": "beijing",
    "departure_date": "2027-03-07",
}
LOS_ANGELES_ROUTE = {"origin_city_id": "shanghai", "destination_city_id": "los-angeles"}
HOTEL_QUERY = {
    "type": "hotel",
    "city_id": "shanghai",
    "check_in_date": TRAVEL_DATE,
    "check_out_date": "2027-03-06",
}
TRAIN_QUERY = FLIGHT_QUERY | {"type": "train"}
# These cities have no direct train.
TRANSFER_ROUTE = {"origin_city_id": "yangzhou", "destination_city_id": "luoyang"}
RIDE_QUERY = {"type": "car", "place_id": "SHA", "drop_off_place_id": "shanghai-lujiazui"}
MEAL_QUERY = {
    "type": "meal",
    "place_id": "shanghai-lujiazui",
    "dining_date": TRAVEL_DATE,
    "dining_time": "18:30",
    "diner_count": 2,
}
PASSPORT = {"type": "passport", "legal_name": "ZHANG WEI", "number": "E12345678"}
TRAVELLER_DETAILS = {
    "mobile": "13800138000",
    "document": {"type": "resident_id", "legal_name": "张伟", "number": RESIDENT_ID},
}
GUEST_FORM = {"name": "Sun Li", "mobile": "13900139000", "document": PASSPORT | {"legal_name": "SUN LI"}}
AGREEMENT_FORM = {
    "supplier_id": "wingpost",
    "travel_type": "flight",
    "code": "ACME-88",
    "valid_from": "2027-03-01",
    "valid_until": "2027-12-31",
}


async def add_traveller_details(member):
    await member.send_json("PATCH", "/me/traveller-details", TRAVELLER_DETAILS)


async def register_admin(server):
    """Unlike `create_admin`, this signs in by mail and creates the company through the API."""
    admin = await api.create_company(
        server, email="admin@acme.example", name="Admin", company_name="acme.example"
    )
    await add_traveller_details(admin)
    return admin


def add_sign_in(session, server, email):
    """Return the header that authenticates `email`."""
    sign_in = SignIn(email=email, expires_at=server.clock.get_now() + TOKEN_LIFETIME)
    session.add(sign_in)
    signer = server.runtime.token_signer
    token = signer.sign_token(sign_in_id=sign_in.id, email=email, expires_at=sign_in.expires_at)
    return {"Authorization": f"Bearer {token}"}


def prepare_member(session, server, user):
    """Give `user` their traveller details and sign them in."""
    update_traveller_details(server.runtime.settings, user, TravellerDetailsForm(**TRAVELLER_DETAILS))
    client = api.create_client(server)
    client.headers.update(add_sign_in(session, server, user.email))
    return api.Member(client, str(user.id), user.email)


async def create_admin(server, domain="acme.example"):
    async with server.runtime.sessions.begin() as session:
        user = await create_company(
            session,
            email=f"admin@{domain}",
            form=NewCompanyForm(company_name=domain, name="Admin"),
            language=Language.EN,
            is_activated=server.runtime.dependencies.activates_new_companies,
            now=server.clock.get_now(),
        )
        return prepare_member(session, server, user)


async def create_member(server, admin, username, role="traveller", approver_id=None, **fields):
    """`fields` are those of the employee form."""
    async with server.runtime.sessions.begin() as session:
        user = User(
            company_id=await session.scalar(select(User.company_id).where(User.id == admin.id)),
            email=admin.email.replace("admin@", f"{username}@"),
            name=username.title(),
            role=Role(role),
            approver_id=approver_id,
            language=Language.EN,
            created_at=server.clock.get_now(),
        )
        session.add(user)
        member = prepare_member(session, server, user)
    if fields:
        await api.update_employee(admin, member, **fields)
    return member


async def update_policy(admin, **changes):
    await admin.send_json("PUT", "/admin/policy", await admin.get_json("/policy") | changes)


async def search_offers(member, **query):
    return (await member.get_json("/offers", **query))["offers"]


async def find_flight(member, price_fen=800_00, **query):
    return await api.find_offer(member, price_fen=price_fen, **FLIGHT_QUERY | query)


async def find_room(member, price_fen=450_00, **query):
    return await api.find_offer(member, price_fen=price_fen, **HOTEL_QUERY | query)


async def book_on_free_date(member, query, price_fen, **fields):
    """Book on the first date from `TRAVEL_DATE` on which the offer overlaps none of the member's tickets."""
    departure_date = date.fromisoformat(TRAVEL_DATE)
    while True:
        offer = await api.find_offer(
            member, price_fen=price_fen, **query | {"departure_date": departure_date}
        )
        response = await post_order(member, offer, **fields)
        if get_error(response)[1] not in ("flight_overlap", "train_overlap"):
            return api.read_json(response)
        departure_date += timedelta(days=1)


async def book_flight(member, price_fen=800_00, **fields):
    return await book_on_free_date(member, FLIGHT_QUERY, price_fen, **fields)


async def find_train(member, price_fen=553_00, **query):
    return await api.find_offer(member, price_fen=price_fen, **TRAIN_QUERY | query)


async def book_train(member, price_fen=553_00, **fields):
    return await book_on_free_date(member, TRAIN_QUERY, price_fen, **fields)


async def join_waitlist(member, **fields):
    return await book_train(member, 626_00, **fields)


async def find_transfer(member):
    return (await member.get_json("/offers", **TRAIN_QUERY | TRANSFER_ROUTE))["transfers"][0]


async def book_items(member, items, **fields):
    return await member.send_json("POST", "/bookings", {"items": items} | fields)


async def book_transfer(member, **fields):
    """Return the first leg, whose `linked_order` is the second."""
    booking = await book_items(member, api.build_transfer_items(await find_transfer(member)), **fields)
    return await reload_order(member, booking["orders"][0])


async def create_guest(host, **fields):
    return await host.send_json("POST", "/guests", GUEST_FORM | fields)


async def request_guest_order(host, guest, offer):
    booking = await book_items(
        host, [api.build_order_form(offer)], traveller_ids=[guest["id"]], policy_reason="Final interview"
    )
    return await reload_order(host, booking["orders"][0])


async def book_ride(member, price_fen=68_00, **fields):
    return await api.book_offer(
        member, await api.find_offer(member, price_fen=price_fen, **RIDE_QUERY), **fields
    )


async def find_meal(member, price_fen=136_00, **query):
    return await api.find_offer(member, price_fen=price_fen, **MEAL_QUERY | query)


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


async def create_approved_trip(member, decider, **fields):
    trip = await create_trip(member, **fields)
    await api.decide_approval(decider, trip)
    return await reload_trip(member, trip)


async def create_cost_centre(admin, code="SAL-01", **fields):
    return await admin.send_json("POST", "/admin/cost-centres", {"code": code, "name": code} | fields)


async def create_agreement(admin, **fields):
    return await admin.send_json("POST", "/admin/agreements", AGREEMENT_FORM | fields)


def build_employee_form(**fields):
    return {
        "email": "new@acme.example",
        "name": "New",
        "role": "traveller",
        "approver_id": None,
        "department": "",
        "cost_centre_id": None,
    } | fields


async def invite_employee(admin, **fields):
    return await admin.send_json("POST", "/admin/employees", build_employee_form(**fields))


async def deactivate_employee(admin, member):
    await admin.send_json("POST", f"/admin/employees/{member.id}/deactivate")


async def create_ticket(member, **fields):
    return await member.send_json("POST", "/tickets", {"subject": "Seat change", "text": "Help"} | fields)


async def rate_order(server, member, order, **fields):
    """Rate `order` at a time when it has ended, then restore the clock."""
    server.clock.advance(timedelta(days=10))
    await member.send_json("PUT", f"/orders/{order['id']}/rating", {"score": 4} | fields)
    server.clock.advance(timedelta(days=-10))


async def get_invite_code(admin):
    return (await admin.get_json("/admin/company"))["invite_code"]


async def request_to_join(server, admin, email="guest@qq.com"):
    """Return the client of a public mail address whose join awaits confirmation."""
    client = await api.sign_in(server, email)
    form = {"invite_code": await get_invite_code(admin), "name": "Guest"}
    api.read_json(await client.post("/companies/join", json=form))
    return client


async def earn_points(member):
    """Earn 120 points under the default policy, and return the order that earned them."""
    return await api.book_offer(member, await find_flight(member, 800_00, departure_date="2027-03-04"))


async def quote_refund(member, order):
    return await member.send_json("POST", f"/orders/{order['id']}/refund-quote")


async def quote_change(member, order, offer):
    return await member.send_json("POST", f"/orders/{order['id']}/change-quote", {"offer_id": offer["id"]})


async def change_flight(member, order, price_fen, **fields):
    departure_date = order["offer"]["details"]["departure"]["local_time"][:10]
    quote = await quote_change(
        member, order, await find_flight(member, price_fen, departure_date=departure_date)
    )
    return await member.send_json("POST", f"/orders/{order['id']}/change", {"quote_id": quote["id"]} | fields)


async def request_out_of_policy_change(member, order):
    return await change_flight(member, order, 2180_00, policy_reason="The meeting ends early")


async def sync_order(server, member, order, **duration):
    """Advance the clock by `duration`, run the jobs and return the current order."""
    server.clock.advance(timedelta(**duration))
    await server.run_jobs()
    return await reload_order(member, order)


async def reload_order(member, order):
    return await member.get_json(f"/orders/{order['id']}")


async def reload_trip(member, trip):
    return await member.get_json(f"/trips/{trip['id']}")


async def list_items(member, path, **parameters):
    return (await member.get_json(path, **parameters))["items"]


async def list_ids(member, path, **parameters):
    return [item["id"] for item in await list_items(member, path, **parameters)]


async def list_notification_titles(member):
    """Return the English titles, newest first."""
    return [item["title"]["en"] for item in await list_items(member, "/notifications")]


async def list_pending_actions(member):
    """Return the English titles of the unread notifications that ask for an action, newest first."""
    return [
        item["title"]["en"]
        for item in await list_items(member, "/notifications")
        if item["kind"] == "action_required" and not item["is_read"]
    ]

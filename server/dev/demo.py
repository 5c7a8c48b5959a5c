"""A demo company with one test login per role, made through the API."""

import sys
from datetime import date, timedelta
from typing import Any

from pydantic import BaseModel
from sqlalchemy import select

from dev import api_client as api
from dev.api_client import Member
from dev.demo_approvals import add_chains, add_policies
from dev.demo_expenses import add_bank_accounts, add_claim_options, fill_inbox
from dev.demo_history import HISTORY_DURATION, Team, add_history, request_trip
from dev.demo_organisation import add_organisation
from dev.stand_ins import DevServer
from farelane.cities.catalog import get_local_date
from farelane.companies.models import Role, User


class TestLogin(BaseModel):
    role: Role
    name: str
    email: str


ADMIN = TestLogin(role=Role.ADMIN, name="Chen Jing", email="admin@xinghe.example")
APPROVER = TestLogin(role=Role.APPROVER, name="Li Na", email="approver@xinghe.example")
TRAVELLER = TestLogin(role=Role.TRAVELLER, name="Zhang Wei", email="traveller@xinghe.example")
AGENT = TestLogin(role=Role.AGENT, name="Wang Fang", email="agent@xinghe.example")
FINANCE = TestLogin(role=Role.FINANCE, name="Sun Li", email="finance@xinghe.example")
TEST_LOGINS = [TRAVELLER, APPROVER, FINANCE, ADMIN, AGENT]
ENGINEER = TestLogin(role=Role.TRAVELLER, name="Liu Yang", email="liu.yang@xinghe.example")
SALES_LEAD = TestLogin(role=Role.TRAVELLER, name="Zhao Min", email="zhao.min@xinghe.example")

BILLING_SETTINGS = {
    "settlement_day": 1,
    "legal_name": "星河科技有限公司",
    "credit_code": "",
    "mailing_address": {
        "recipient": "Chen Jing",
        "phone": "13800138000",
        "address": "北京市朝阳区示例路 1 号",
    },
}

SAVED_PLACES = [
    ("home", "beijing-wangjing", "望京西园四区"),
    ("office", "beijing-guomao-cbd", "建国门外大街1号"),
]

# The example number of the national standard GB 11643.
RESIDENT_ID = "11010519491231002X"
GUEST = {
    "name": "Sun Li",
    "mobile": "13900139000",
    "document": {"type": "resident_id", "legal_name": "孙丽", "number": RESIDENT_ID},
}


async def seed_demo_company(server: DevServer) -> None:
    """Does nothing if the company exists."""
    async with server.runtime.read_sessions() as session:
        if await session.scalar(select(User.id).where(User.email == ADMIN.email)):
            return
    print("Creating the demo company and its history...", file=sys.stderr)
    started_at = server.clock.get_now() - HISTORY_DURATION
    server.clock.set_now(started_at)
    team = await create_team(server)
    await add_agreements(team.admin, get_local_date("beijing", started_at))
    await add_rated_ticket(team)
    await add_history(server, team, started_at=started_at)
    today = get_local_date("beijing", server.clock.get_now())
    await add_claim_options(team.admin, today)
    await add_bank_accounts(team.travellers)
    await fill_inbox(team.travellers[0], today)
    start_date = today + timedelta(days=5)
    await add_upcoming_travel(team.travellers[0], team.approver, start_date=start_date)
    await add_disrupted_trip(server, team, start_date=today + timedelta(days=1))
    await add_policies(team, today)
    await add_chains(team, today)


async def add_rated_ticket(team: Team) -> None:
    requester = team.travellers[0]
    form = {"subject": "Late check-in", "text": "I land at 23:40. Will the hotel keep my room?"}
    path = f"/tickets/{(await requester.send_json('POST', '/tickets', form))['id']}"
    await team.admin.send_json("POST", f"{path}/messages", {"text": "Yes, it is prepaid for the night."})
    await requester.send_json("POST", f"{path}/read")
    await requester.send_json("POST", f"{path}/close")
    await requester.send_json("PUT", f"{path}/rating", {"score": 5, "comment": "A quick answer."})


async def create_team(server: DevServer) -> Team:
    admin = await api.create_company(
        server, email=ADMIN.email, name=ADMIN.name, company_name="Xinghe Technology"
    )
    await admin.send_json("PUT", "/admin/billing-settings", BILLING_SETTINGS)
    assignments = []
    for code, name in [("SAL-01", "Sales"), ("ENG-01", "Engineering")]:
        cost_centre = await admin.send_json("POST", "/admin/cost-centres", {"code": code, "name": name})
        assignments.append({"cost_centre_id": cost_centre["id"]})
    sales, engineering = assignments
    approver = await add_employee(server, admin, APPROVER, **sales)
    travellers = [
        await add_employee(server, admin, login, approver_id=approver.id, **assignment)
        for login, assignment in [(TRAVELLER, sales), (ENGINEER, engineering), (SALES_LEAD, sales)]
    ]
    agent = await add_employee(server, admin, AGENT, approver_id=approver.id)
    await travellers[0].send_json("PUT", f"/employees/{travellers[0].id}/arrangers/{agent.id}")
    await travellers[0].send_json("POST", "/guests", GUEST)
    finance = await add_employee(server, admin, FINANCE, approver_id=admin.id)
    heads = {"Sales": approver, "Engineering": admin, "Operations": admin, "Operations/Finance": finance}
    await add_organisation(admin, head_by_department=heads)
    return Team(admin, approver, travellers)


async def add_employee(server: DevServer, admin: Member, login: TestLogin, **fields: Any) -> Member:
    member = await api.join_company(server, admin, email=login.email, name=login.name)
    await api.update_employee(admin, member, role=login.role, **fields)
    document = {"type": "resident_id", "legal_name": login.name, "number": RESIDENT_ID}
    await member.send_json("PATCH", "/me/traveller-details", {"mobile": "13800138000", "document": document})
    return member


async def add_agreements(admin: Member, today: date) -> None:
    validity = {"valid_from": str(today), "valid_until": str(today + timedelta(days=365))}
    for travel_type, supplier_id in [("flight", "wingpost"), ("hotel", "maplewick")]:
        form = {"supplier_id": supplier_id, "travel_type": travel_type, "code": "XINGHE-88", **validity}
        await admin.send_json("POST", "/admin/agreements", form)


async def add_upcoming_travel(traveller: Member, approver: Member, *, start_date: date) -> None:
    """An approved trip with a flight, a refunded flight and a room that awaits approval; a pending trip."""
    trip = await request_trip(traveller, "Contract renewal in Lujiazui", ["shanghai"], start_date)
    await api.decide_approval(approver, trip, comment="Good luck.")
    for label, place_id, address in SAVED_PLACES:
        await traveller.send_json("PUT", f"/me/places/{label}", {"place_id": place_id, "address": address})
    await request_trip(traveller, "Supplier audit", ["chengdu"], start_date + timedelta(days=12))

    route = {
        "origin_city_id": "beijing",
        "destination_city_id": "shanghai",
        "departure_date": str(start_date),
    }
    late_flight = await api.find_offer(traveller, price_fen=900_00, type="flight", **route)
    await api.refund_order(traveller, await api.book_offer(traveller, late_flight))
    await api.book_offer(traveller, await api.find_offer(traveller, price_fen=800_00, type="flight", **route))

    stay = {"check_in_date": str(start_date), "check_out_date": str(start_date + timedelta(days=2))}
    room = await api.find_offer(traveller, price_fen=1300_00, type="hotel", city_id="shanghai", **stay)
    await api.book_offer(traveller, room, policy_reason="The client's workshop is in this hotel.")


async def add_disrupted_trip(server: DevServer, team: Team, *, start_date: date) -> None:
    """A trip to two cities, booked from its proposal, whose first flight the airline cancels."""
    traveller = team.travellers[0]
    trip = await request_trip(
        traveller, "Distributor visits", ["shenzhen", "xiamen"], start_date, budget_fen=6000_00
    )
    await api.decide_approval(team.approver, trip)
    proposal = await traveller.get_json(f"/trips/{trip['id']}/proposal")
    items = [api.build_order_form(item["options"][0]["offers"][0]) for item in proposal["items"]]
    first_flight, *_ = (await traveller.send_json("POST", "/bookings", {"items": items}))["orders"]
    await server.gateway.cancel_as_supplier(first_flight["booking"]["id"])
    ticket = {
        "subject": "Cancelled flight",
        "text": "If I land after midnight, will the hotel keep my room?",
        "order_id": first_flight["id"],
    }
    await traveller.send_json("POST", "/tickets", ticket)

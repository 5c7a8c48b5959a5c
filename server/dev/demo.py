"""A demo company with one test login per role, made through the API."""

from datetime import date, timedelta
from typing import Any

from pydantic import BaseModel
from sqlalchemy import select

from dev import api_client as api
from dev.api_client import Member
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
TEST_LOGINS = [TRAVELLER, APPROVER, ADMIN, AGENT]

# The example number of the national standard GB 11643.
RESIDENT_ID = "11010519491231002X"


async def seed_demo_company(server: DevServer) -> None:
    """Does nothing if the company exists."""
    async with server.runtime.autocommit_sessions() as session:
        if await session.scalar(select(User.id).where(User.email == ADMIN.email)):
            return
    admin = await api.create_company(
        server, email=ADMIN.email, name=ADMIN.name, company_name="Xinghe Technology"
    )
    sales = await admin.send_json(
        "POST", "/admin/cost-centres", {"code": "SAL-01", "name": "Sales, East China"}
    )
    await admin.send_json("POST", "/admin/cost-centres", {"code": "ENG-01", "name": "Engineering"})
    assignment = {"department": "Sales", "cost_centre_id": sales["id"]}
    approver = await add_employee(server, admin, APPROVER, **assignment)
    traveller = await add_employee(server, admin, TRAVELLER, approver_id=approver.id, **assignment)
    await add_employee(server, admin, AGENT, approver_id=approver.id, department="Travel desk")

    today = get_local_date("beijing", server.clock.get_now())
    await add_agreements(admin, today)
    await add_travel(traveller, approver, start_date=today + timedelta(days=5), cost_centre_id=sales["id"])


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


async def add_travel(traveller: Member, approver: Member, *, start_date: date, cost_centre_id: str) -> None:
    """An approved trip with a flight, a refunded flight and a room that awaits approval; a pending trip."""

    async def request_trip(purpose: str, destination_id: str, first_date: date, budget_fen: int) -> Any:
        form = {
            "purpose": purpose,
            "origin_city_id": "beijing",
            "destination_city_ids": [destination_id],
            "start_date": str(first_date),
            "end_date": str(first_date + timedelta(days=2)),
            "traveller_ids": [traveller.id],
            "cost_centre_id": cost_centre_id,
            "budget_fen": budget_fen,
            "is_draft": False,
        }
        return await traveller.send_json("POST", "/trips", form)

    trip = await request_trip("Contract renewal in Lujiazui", "shanghai", start_date, 4000_00)
    await api.decide_approval(approver, trip, comment="Good luck.")
    await request_trip("Supplier audit", "chengdu", start_date + timedelta(days=12), 5500_00)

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

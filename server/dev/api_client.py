"""Calls the API in process, as the app would. The demo data and the tests both use it."""

from dataclasses import dataclass
from typing import Any
from uuid import uuid4

import httpx

from dev.stand_ins import DevServer


def create_client(server: DevServer) -> httpx.AsyncClient:
    return httpx.AsyncClient(transport=httpx.ASGITransport(server.app), base_url="http://farelane.example")


def read_json(response: httpx.Response) -> Any:
    """Return the body of a successful response."""
    if not response.is_success:
        request = response.request
        raise RuntimeError(
            f"{request.method} {request.url.path} gave {response.status_code}: {response.text}"
        )
    return response.json() if response.content else None


def create_idempotency_header() -> dict[str, str]:
    return {"Idempotency-Key": str(uuid4())}


async def sign_in(server: DevServer, email: str) -> httpx.AsyncClient:
    client = create_client(server)
    read_json(await client.post("/auth/code", json={"email": email}))
    form = {"email": email, "code": server.mailbox.find_sign_in_code(email)}
    credentials = read_json(await client.post("/auth/verify", json=form))
    client.headers["Authorization"] = f"Bearer {credentials['token']}"
    return client


@dataclass(frozen=True)
class Member:
    """A signed-in employee."""

    client: httpx.AsyncClient
    id: str
    email: str

    async def get_json(self, path: str, **parameters: Any) -> Any:
        return read_json(await self.client.get(path, params=parameters))

    async def send_json(self, method: str, path: str, body: Any = None) -> Any:
        return read_json(
            await self.client.request(method, path, json=body, headers=create_idempotency_header())
        )


async def load_member(client: httpx.AsyncClient) -> Member:
    profile = read_json(await client.get("/me"))["profile"]
    return Member(client, profile["id"], profile["email"])


async def create_company(server: DevServer, *, email: str, name: str, company_name: str) -> Member:
    """Return the new company's admin."""
    client = await sign_in(server, email)
    read_json(await client.post("/companies", json={"company_name": company_name, "name": name}))
    return await load_member(client)


async def join_company(server: DevServer, admin: Member, *, email: str, name: str) -> Member:
    invite_code = (await admin.get_json("/admin/company"))["invite_code"]
    client = await sign_in(server, email)
    read_json(await client.post("/companies/join", json={"invite_code": invite_code, "name": name}))
    return await load_member(client)


async def update_employee(admin: Member, employee: Member, **changes: Any) -> None:
    path = f"/admin/employees/{employee.id}"
    current = await admin.get_json(path)
    references = {
        f"{field}_id": current[field] and current[field]["id"] for field in ("approver", "cost_centre")
    }
    await admin.send_json("PUT", path, current | references | changes)


async def find_offer(member: Member, *, price_fen: int, **query: Any) -> Any:
    offers = (await member.get_json("/offers", **query))["offers"]
    return next(view for view in offers if view["offer"]["price_fen"] == price_fen)


def build_order_form(offer: Any, **fields: Any) -> dict[str, Any]:
    return {"offer_id": offer["id"], "price_fen": offer["offer"]["price_fen"], **fields}


async def book_offer(member: Member, offer: Any, **fields: Any) -> Any:
    return await member.send_json("POST", "/orders", build_order_form(offer, **fields))


def build_transfer_items(transfer: Any) -> list[dict[str, Any]]:
    first, second = transfer["legs"]
    return [build_order_form(first), build_order_form(second, is_connection=True)]


async def refund_order(member: Member, order: Any) -> Any:
    quote = await member.send_json("POST", f"/orders/{order['id']}/refund-quote")
    return await member.send_json("POST", f"/orders/{order['id']}/refund", {"quote_id": quote["id"]})


async def decide_approval(decider: Member, subject: Any, decision: str = "approve", comment: str = "") -> Any:
    """Decide the approval of `subject`, which is a trip or an order."""
    path = f"/approvals/{subject['approval']['id']}"
    form = {
        "decision": decision,
        "comment": comment,
        "amount_fen": (await decider.get_json(path))["amount_fen"],
    }
    return await decider.send_json("POST", f"{path}/decision", form)

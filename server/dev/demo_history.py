"""Past months of the demo company's travel, made by setting the clock back and calling the API."""

import io
import random
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any

from PIL import Image, ImageDraw

from dev import api_client as api
from dev.api_client import Member
from dev.stand_ins import DevServer
from farelane.cities.catalog import get_city, get_local_date

MONTH_COUNT = 4
HISTORY_DURATION = timedelta(days=30 * MONTH_COUNT)
ORIGIN_ID = "beijing"
TRAIN_DESTINATION_IDS = ["shanghai", "nanjing", "wuhan"]
FLIGHT_DESTINATION_IDS = ["shanghai", "shenzhen", "chengdu", "guangzhou"]
PURPOSES = ["Client workshop", "Trade fair", "Site visit", "Quarterly review"]
OUT_OF_POLICY_PROBABILITY = 0.2
REFUND_PROBABILITY = 0.15


@dataclass(frozen=True)
class Team:
    admin: Member
    approver: Member
    travellers: list[Member]


async def add_history(server: DevServer, team: Team, *, started_at: datetime) -> None:
    """Move the clock from `started_at` through `HISTORY_DURATION`, with one trip per traveller and month."""
    generator = random.Random(0)
    for month_index in range(MONTH_COUNT):
        server.clock.set_now(started_at + timedelta(days=30 * month_index))
        await renew_tokens(server, team)
        await server.run_jobs()
        start_date = get_local_date(ORIGIN_ID, server.clock.get_now()) + timedelta(days=5)
        trips = [await add_past_trip(team, member, start_date, generator) for member in team.travellers]
        server.clock.advance(timedelta(days=9))
        is_latest = month_index == MONTH_COUNT - 1
        await add_claim(team, team.travellers[0], trips[0], is_paid=not is_latest, generator=generator)
    server.clock.set_now(started_at + HISTORY_DURATION)
    await renew_tokens(server, team)
    await server.run_jobs()
    for member in (team.admin, team.approver, *team.travellers):
        await member.send_json("POST", "/notifications/read")


async def renew_tokens(server: DevServer, team: Team) -> None:
    for member in (team.admin, team.approver, *team.travellers):
        member.client.headers.update((await api.sign_in(server, member.email)).headers)


async def request_trip(
    member: Member, purpose: str, destination_ids: list[str], start_date: date, *, budget_fen: int = 4500_00
) -> Any:
    form = {
        "purpose": purpose,
        "origin_city_id": ORIGIN_ID,
        "destination_city_ids": destination_ids,
        "start_date": str(start_date),
        "end_date": str(start_date + timedelta(days=2)),
        "traveller_ids": [member.id],
        "cost_centre_id": (await member.get_json("/me"))["profile"]["cost_centre"]["id"],
        "budget_fen": budget_fen,
        "is_draft": False,
    }
    return await member.send_json("POST", "/trips", form)


async def add_past_trip(team: Team, member: Member, start_date: date, generator: random.Random) -> Any:
    travel_type = generator.choice(["flight", "flight", "train"])
    city_id = generator.choice(TRAIN_DESTINATION_IDS if travel_type == "train" else FLIGHT_DESTINATION_IDS)
    trip = await request_trip(member, generator.choice(PURPOSES), [city_id], start_date)
    await api.decide_approval(team.approver, trip)

    city = get_city(city_id)
    route = {"origin_city_id": ORIGIN_ID, "destination_city_id": city_id}
    stay = {"check_in_date": trip["start_date"], "check_out_date": trip["end_date"]}
    dining = {"dining_date": trip["start_date"], "dining_time": "18:30", "diner_count": 3}
    ride = {
        "drop_off_place_id": city.districts[0].id,
        "pickup_date": trip["start_date"],
        "pickup_time": "15:00",
    }
    queries: list[dict[str, Any]] = [
        {"type": travel_type, "departure_date": trip["start_date"], **route},
        {"type": "hotel", "city_id": city_id, **stay},
        generator.choice(
            [
                {"type": "meal", "place_id": city.districts[0].id, **dining},
                {"type": "car", "place_id": city.airports[0].id, **ride},
            ]
        ),
    ]
    for query in queries:
        await book_random_offer(team, member, query, generator)
    return trip


async def book_random_offer(
    team: Team, member: Member, query: dict[str, Any], generator: random.Random
) -> None:
    offers = [
        view
        for view in (await member.get_json("/offers", **query))["offers"]
        if view["offer"]["details"].get("availability", "available") == "available"
    ]
    in_policy = generator.random() > OUT_OF_POLICY_PROBABILITY
    candidates = [view for view in offers if view["verdict"]["in_policy"] == in_policy] or offers
    offer = generator.choice(candidates[:8])
    fields = {"policy_reason": "Closest to the meeting.", "mail_to_company": query["type"] == "train"}
    order = await api.book_offer(member, offer, **fields)
    if order["status"] == "pending_approval":
        await api.decide_approval(team.approver, order)
    elif order["can_refund"] and generator.random() < REFUND_PROBABILITY:
        await api.refund_order(member, order)


def draw_receipt(expense_date: str, amount_yuan: int) -> bytes:
    image = Image.new("RGB", (480, 640), "ivory")
    text = f"SAMPLE TAXI RECEIPT\n\nDate  {expense_date}\nFare  CNY {amount_yuan}.00"
    ImageDraw.Draw(image).text((40, 60), text, fill="black", font_size=32, spacing=16)
    output = io.BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()


async def add_claim(
    team: Team, member: Member, trip: Any, *, is_paid: bool, generator: random.Random
) -> None:
    amount_yuan = generator.randint(30, 120)
    upload = await member.client.post(
        "/receipts", files={"file": draw_receipt(trip["end_date"], amount_yuan)}
    )
    item = {
        "expense_date": trip["end_date"],
        "category": "car",
        "amount_fen": amount_yuan * 100,
        "receipt_id": api.read_json(upload)["id"],
    }
    orders = (await member.get_json(f"/trips/{trip['id']}"))["orders"]
    form = {
        "trip_id": trip["id"],
        "order_ids": [order["id"] for order in orders if order["status"] in ("confirmed", "ticketed")],
        "items": [item],
        "is_draft": False,
    }
    claim = await member.send_json("POST", "/expenses", form)
    await api.decide_approval(team.approver, claim)
    if is_paid:
        await team.admin.send_json(
            "POST", f"/admin/expenses/{claim['id']}/payment", {"payment_reference": "Payroll"}
        )

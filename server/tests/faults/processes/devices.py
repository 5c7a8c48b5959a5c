"""Simulated phones that book, change and refund through either server process, and press Retry."""

import asyncio
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import cycle
from random import Random

import httpx

from dev.api_client import Member, build_order_form, create_idempotency_header
from tests.clock import get_future_date
from tests.factories import FLIGHT_QUERY, HOTEL_QUERY, RETURN_QUERY
from tests.faults.processes.cluster import JOB_TIMEOUT_SECONDS

RETRY_DELAY_SECONDS = 0.5
# The share of responses that a device discards, as if the network had lost them.
LOST_RESPONSE_RATE = 0.1
OFFER_COUNT = 8
# Each booking has days of its own, so that it overlaps no other. Searches reach 365 days ahead.
FIRST_DAY_OFFSETS = range(5, 360, 2)
# A shared room involves two travellers, so all of them draw its night from the days in between.
SHARED_NIGHT_OFFSETS = range(6, 360, 2)
WEIGHT_BY_BOOKING_KIND = {"flight": 3, "hotel": 3, "whole trip": 3, "shared room": 1}


@dataclass
class Statistics:
    # By action and outcome, such as ("refund", "processing").
    outcome_counts: Counter = field(default_factory=Counter)
    retry_counts: Counter = field(default_factory=Counter)
    # The orders of each accepted booking, as its device saw it.
    order_ids: list[str] = field(default_factory=list)
    # The bookings of several items whose response showed a result for only some of them.
    split_booking_count: int = 0

    def count_disruptions(self):
        """Count the responses that show a fault."""
        unfinished = [
            count for key, count in self.outcome_counts.items() if key[1] in ("failed", "processing")
        ]
        return sum(unfinished) + self.retry_counts.total() - self.retry_counts["lost response"]


@dataclass
class Traveller:
    """Several devices share a traveller, so their actions also conflict with each other."""

    # One for each server process.
    clients: list[Member]
    # A colleague for whom this traveller arranges, and with whom they share rooms.
    roommate_id: str
    shared_night_offsets: Iterator[int]
    day_offsets: Iterator[int] = field(default_factory=lambda: cycle(FIRST_DAY_OFFSETS))
    query_by_order_id: dict[str, dict] = field(default_factory=dict)


@dataclass
class Device:
    traveller: Traveller
    random: Random
    statistics: Statistics

    async def send_with_retries(self, method, path, body=None, headers=None):
        """Repeat the request, with one idempotency key, until a process accepts or refuses it."""
        headers = headers or create_idempotency_header()
        async with asyncio.timeout(JOB_TIMEOUT_SECONDS):
            while True:
                client = self.random.choice(self.traveller.clients).client
                try:
                    response = await client.request(method, path, json=body, headers=headers)
                except httpx.TransportError:
                    cause = "no response"
                else:
                    if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
                        cause = response.json()["code"]
                    elif method == "POST" and self.random.random() < LOST_RESPONSE_RATE:
                        cause = "lost response"
                    else:
                        return response
                self.statistics.retry_counts[cause] += 1
                await asyncio.sleep(0 if cause == "lost response" else RETRY_DELAY_SECONDS)

    async def send_write(self, action, path, body):
        """Half of the `processing` responses are retried once. The others are left to the job."""
        headers = create_idempotency_header()
        response = await self.send_with_retries("POST", path, body, headers)
        if get_outcome(action, response) == "processing" and self.random.random() < 0.5:
            self.statistics.retry_counts["processing"] += 1
            response = await self.send_with_retries("POST", path, body, headers)
        self.statistics.outcome_counts[action, get_outcome(action, response)] += 1
        return response

    async def list_offers(self, query):
        """Return no offers if the search is refused, as it is for an order that can no longer be changed."""
        response = await self.send_with_retries("GET", httpx.URL("/offers", params=query))
        views = response.json()["offers"] if response.is_success else []
        candidates = [
            view for view in views if view["verdict"]["in_policy"] and view["offer"]["refund_fee_tiers"]
        ]
        return candidates[:OFFER_COUNT]

    async def choose_offer(self, query):
        return self.random.choice(await self.list_offers(query))

    def list_queries(self, kind):
        day_offset = next(
            self.traveller.shared_night_offsets if kind == "shared room" else self.traveller.day_offsets
        )
        first_date, last_date = get_future_date(day_offset), get_future_date(day_offset + 1)
        outbound = FLIGHT_QUERY | {"departure_date": first_date}
        hotel = HOTEL_QUERY | {"check_in_date": first_date, "check_out_date": last_date}
        if kind == "whole trip":
            return [outbound, hotel, RETURN_QUERY | {"departure_date": last_date}]
        return [outbound if kind == "flight" else hotel]

    async def book_items(self):
        [kind] = self.random.choices(list(WEIGHT_BY_BOOKING_KIND), list(WEIGHT_BY_BOOKING_KIND.values()))
        queries, own_id = self.list_queries(kind), self.traveller.clients[0].id
        shares_room = kind == "shared room"
        form = {
            "items": [
                build_order_form(await self.choose_offer(query), shares_room=shares_room) for query in queries
            ],
            "traveller_ids": [own_id, self.traveller.roommate_id] if shares_room else [],
        }
        if self.random.random() < 0.5:
            balance = (await self.send_with_retries("GET", "/me")).json()["profile"]["points_balance"]
            form["points_spent"] = max(0, balance // 2)
        response = await self.send_write("book", "/bookings", form)
        if not response.is_success:
            return
        orders = response.json()["orders"]
        self.statistics.order_ids += [order["id"] for order in orders]
        self.statistics.split_booking_count += len({order["status"] == "processing" for order in orders}) > 1
        for order, query in zip(orders, queries, strict=False):
            if order["status"] != "failed":
                self.traveller.query_by_order_id[order["id"]] = query

    async def amend_order(self, action):
        """Return whether the order could be quoted, and so whether the write was sent."""
        order_id, query = self.random.choice(list(self.traveller.query_by_order_id.items()))
        path = f"/orders/{order_id}/{action}"
        form = None
        if action == "change":
            offers = await self.list_offers(query | {"changed_order_id": order_id})
            if not offers:
                return False
            form = {"offer_id": self.random.choice(offers)["id"]}
        quote = await self.send_with_retries("POST", f"{path}-quote", form)
        if not quote.is_success:
            return False
        response = await self.send_write(action, path, {"quote_id": quote.json()["id"]})
        if response.is_success and response.json()["status"] == "refunded":
            self.traveller.query_by_order_id.pop(order_id, None)
        return True

    async def perform_actions(self, action_count):
        """Each action sends one write. It is a booking if the chosen order cannot be amended."""
        for _ in range(action_count):
            action = self.random.choices(["book", "change", "refund"], [4, 3, 3])[0]
            if action == "book" or not self.traveller.query_by_order_id or not await self.amend_order(action):
                await self.book_items()


def get_outcome(action, response):
    body = response.json()
    if not response.is_success:
        return body["code"]
    if action != "book":
        return body["amendment"]["status"]
    statuses = {order["status"] for order in body["orders"]}
    return next((status for status in ("processing", "failed") if status in statuses), "booked")

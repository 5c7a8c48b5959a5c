"""Simulated phones that book, change and refund through either server process, and press Retry."""

import asyncio
from collections import Counter
from dataclasses import dataclass, field
from random import Random

import httpx

from dev.api_client import Member, build_order_form, create_idempotency_header
from tests.factories import FLIGHT_QUERY, HOTEL_QUERY
from tests.faults.processes.cluster import JOB_TIMEOUT_SECONDS, get_future_date

RETRY_DELAY_SECONDS = 0.5
# The share of answers that a device discards, as if the network had lost them.
LOST_ANSWER_RATE = 0.1
OFFER_COUNT = 8


@dataclass
class Statistics:
    # By action and outcome, such as ("refund", "processing").
    outcome_counts: Counter = field(default_factory=Counter)
    retry_counts: Counter = field(default_factory=Counter)
    # The order of each accepted booking, as its device saw it.
    order_ids: list[str] = field(default_factory=list)

    def count_disruptions(self):
        """Count the answers that show a fault."""
        unfinished = [
            count for key, count in self.outcome_counts.items() if key[1] in ("failed", "processing")
        ]
        return sum(unfinished) + self.retry_counts.total() - self.retry_counts["lost answer"]


@dataclass
class Traveller:
    """Several devices share a traveller, so their actions also conflict with each other."""

    # One for each server process.
    clients: list[Member]
    offers_by_type: dict[str, list] = field(default_factory=dict)
    type_by_order_id: dict[str, str] = field(default_factory=dict)


@dataclass
class Device:
    traveller: Traveller
    random: Random
    statistics: Statistics

    async def send_until_answered(self, method, path, body=None, headers=None):
        """Repeat the request, with one idempotency key, until a process accepts or refuses it."""
        headers = headers or create_idempotency_header()
        async with asyncio.timeout(JOB_TIMEOUT_SECONDS):
            while True:
                client = self.random.choice(self.traveller.clients).client
                try:
                    response = await client.request(method, path, json=body, headers=headers)
                except httpx.TransportError:
                    cause = "no answer"
                else:
                    if response.is_server_error:
                        cause = response.json()["code"]
                    elif method == "POST" and self.random.random() < LOST_ANSWER_RATE:
                        cause = "lost answer"
                    else:
                        return response
                self.statistics.retry_counts[cause] += 1
                await asyncio.sleep(0 if cause == "lost answer" else RETRY_DELAY_SECONDS)

    async def send_write(self, action, path, body):
        """Half of the `processing` answers are retried once. The others are left to the job."""
        headers = create_idempotency_header()
        response = await self.send_until_answered("POST", path, body, headers)
        if get_outcome(action, response) == "processing" and self.random.random() < 0.5:
            self.statistics.retry_counts["processing"] += 1
            response = await self.send_until_answered("POST", path, body, headers)
        self.statistics.outcome_counts[action, get_outcome(action, response)] += 1
        return response

    async def search_offers(self):
        flights = FLIGHT_QUERY | {"departure_date": get_future_date(5)}
        hotels = HOTEL_QUERY | {"check_in_date": get_future_date(5), "check_out_date": get_future_date(6)}
        for query in (flights, hotels):
            views = (await self.send_until_answered("GET", httpx.URL("/offers", params=query))).json()[
                "offers"
            ]
            self.traveller.offers_by_type[query["type"]] = [
                view for view in views if view["verdict"]["in_policy"] and view["offer"]["refund_fee_tiers"]
            ][:OFFER_COUNT]

    def choose_offer(self, travel_type):
        return self.random.choice(self.traveller.offers_by_type[travel_type])

    async def book_offer(self):
        travel_type = self.random.choice(["flight", "hotel"])
        form = build_order_form(self.choose_offer(travel_type))
        if self.random.random() < 0.5:
            balance = (await self.send_until_answered("GET", "/me")).json()["profile"]["points_balance"]
            form["points_spent"] = max(0, balance // 2)
        response = await self.send_write("book", "/orders", form)
        if response.is_success:
            order = response.json()
            self.statistics.order_ids.append(order["id"])
            if order["status"] != "failed":
                self.traveller.type_by_order_id[order["id"]] = travel_type

    async def amend_order(self, action):
        """Return whether the order could be quoted, and so whether the write was sent."""
        order_id, travel_type = self.random.choice(list(self.traveller.type_by_order_id.items()))
        path = f"/orders/{order_id}/{action}"
        form = {"offer_id": self.choose_offer(travel_type)["id"]} if action == "change" else None
        quote = await self.send_until_answered("POST", f"{path}-quote", form)
        if not quote.is_success:
            return False
        response = await self.send_write(action, path, {"quote_id": quote.json()["id"]})
        if response.is_success and response.json()["status"] == "refunded":
            self.traveller.type_by_order_id.pop(order_id, None)
        return True

    async def perform_actions(self, action_count):
        """Each action sends one write. It is a booking if the chosen order cannot be amended."""
        for _ in range(action_count):
            action = self.random.choices(["book", "change", "refund"], [4, 3, 3])[0]
            if action == "book" or not self.traveller.type_by_order_id or not await self.amend_order(action):
                await self.book_offer()


def get_outcome(action, response):
    body = response.json()
    if not response.is_success:
        return body["code"]
    return body["status"] if action == "book" else body["amendment"]["status"]

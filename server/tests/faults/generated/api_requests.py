"""A valid request for every route, and a sender that accepts values which HTTP clients refuse to encode."""

import json
import logging
from collections import Counter, defaultdict
from dataclasses import dataclass, replace
from urllib.parse import quote, urlencode
from uuid import uuid4

from sqlalchemy import delete

from dev.api_client import create_idempotency_header
from farelane.auth.models import RateLimitCounter
from tests import factories
from tests.access.records import create_records, replace_join_request
from tests.access.valid_requests import (
    QUERIES,
    SHARED_PARAMETERS,
    STREAMING_ROUTES,
    build_bodies,
    get_run_order,
)
from tests.expenses.factories import create_pdf
from tests.routes import ROUTES, list_path_parameters

DOMAIN = "acme.example"
CUSTOM_PERIOD = {"period": "custom", "start_date": "2027-01-01", "end_date": "2027-03-31"}
# Queries that take another code path than the route's entry in `QUERIES`.
EXTRA_QUERIES = {
    "GET /offers": [
        factories.HOTEL_QUERY,
        factories.TRAIN_QUERY,
        factories.RIDE_QUERY,
        factories.MEAL_QUERY,
        {"type": "meal", "latitude": 31.2, "longitude": 121.5},
    ],
    "GET /reports/orders": [CUSTOM_PERIOD | {"group_by": "month", "group_key": "2027-03"}],
    "GET /reports/overview": [CUSTOM_PERIOD],
}
EXTRA_BODIES = {
    "PATCH /me/traveller-details": {"mobile": "13900139000", "document": factories.PASSPORT},
    "POST /auth/code": {"email": f"guest@{DOMAIN}"},
    "POST /auth/verify": {"email": f"guest@{DOMAIN}", "code": "000000"},
}
FILES = {
    "POST /admin/employee-import": f"name,email\nWei,wei@{DOMAIN}\n".encode(),
    "POST /receipts": create_pdf(),
}
# The reads repeat after the writes, because a stored value can break them.
READ_ROUTES = [route for route in ROUTES if route.startswith("GET") and route not in STREAMING_ROUTES]
ORDERED_ROUTES = sorted(set(ROUTES) - STREAMING_ROUTES, key=lambda route: (get_run_order(route), route))


@dataclass(frozen=True)
class ApiRequest:
    route: str
    path: dict
    query: dict
    # A JSON value, or the bytes of a multipart body's file.
    body: object


def build_url(request):
    path_values = {
        name: quote(str(value), safe="", errors="surrogatepass") for name, value in request.path.items()
    }
    query = urlencode(request.query, doseq=True, errors="surrogatepass")
    return f"{request.route.split()[1].format_map(path_values)}?{query}"


class RequestSender:
    """Sends requests as the admin of a company that has one record of every kind."""

    def __init__(self, server, caplog):
        self.server, self.caplog = server, caplog
        self.status_counts_by_route = defaultdict(Counter)

    async def create_company(self):
        self.admin, self.ids = await create_records(self.server, DOMAIN)
        self.bodies = build_bodies(self.admin, self.ids, await self.admin.get_json("/policy"))

    def list_valid_requests(self, route):
        path = {name: (self.ids | SHARED_PARAMETERS)[name] for name in list_path_parameters(route)}
        query = {name: str(value).format_map(self.ids) for name, value in QUERIES.get(route, {}).items()}
        request = ApiRequest(route, path, query, (self.bodies | EXTRA_BODIES | FILES).get(route))
        return [request, *(replace(request, query=query) for query in EXTRA_QUERIES.get(route, []))]

    def pin_webhook_url(self, body):
        """Turn a generated URL into a path of the loopback receiver, so no other host is even resolved."""
        if isinstance(body, dict) and isinstance(body.get("webhook_url"), str):
            return body | {"webhook_url": f"{self.server.webhook_receiver.url}/{body['webhook_url']}"}
        return body

    async def send_request(self, request):
        headers = create_idempotency_header()
        if isinstance(request.body, bytes):
            content = {"files": {"file": (uuid4().hex, request.body)}}
        else:
            headers["Content-Type"] = "application/json"
            content = {
                "content": None if request.body is None else json.dumps(self.pin_webhook_url(request.body))
            }
        url = build_url(request)
        try:
            response = await self.admin.client.request(
                request.route.split()[0], url, headers=headers, **content
            )
        except Exception:
            # The in-process transport raises the exception that the app answered with a 500.
            logging.exception("Unhandled error for %.500a", request)
            return
        self.status_counts_by_route[request.route][response.status_code] += 1
        if response.status_code == 429:
            # Otherwise the limit would keep the route's remaining requests from reaching it.
            async with self.server.runtime.engine.begin() as connection:
                await connection.execute(delete(RateLimitCounter))
        if response.is_server_error:
            logging.error("%.500a gave %s", request, response.text)

    async def send_to_every_route(self, send_requests):
        """Await `send_requests(route)` for each route, and then use what those requests stored."""
        for route in ORDERED_ROUTES:
            if route == "POST /auth/sign-out":
                await self.use_stored_values()
            if "join_request_id" in route:
                await replace_join_request(self.server, self.admin, self.ids)
            await send_requests(route)

    async def use_stored_values(self):
        await self.server.run_jobs()
        for route in READ_ROUTES:
            await self.send_request(self.list_valid_requests(route)[0])

    def list_problems(self):
        """Return the logged errors of requests and jobs, and the routes that no request reached."""
        logged_errors = [record.getMessage() for record in self.caplog.records if record.levelname == "ERROR"]
        unreached_routes = [
            f"{route} answered only {sorted(counts)}"
            for route, counts in self.status_counts_by_route.items()
            if set(counts) <= {401, 403, 404}
        ]
        return logged_errors + unreached_routes

    def format_summary(self):
        counts = sum(self.status_counts_by_route.values(), Counter())
        route_count = len(self.status_counts_by_route)
        return f"{counts.total()} requests to {route_count} routes, by status: {dict(sorted(counts.items()))}"

"""Calls every route as the admin of one company, beside another that has a record of every kind."""

import re
from collections import defaultdict

import pytest
from sqlalchemy import Text, cast, func, null, select, union_all

from dev.api_client import Member
from farelane.core.database import Base
from tests.access.records import create_records, replace_join_request
from tests.access.valid_requests import (
    PUBLIC_ROUTES,
    QUERIES,
    STREAMING_ROUTES,
    build_bodies,
    build_request,
    get_operation,
    get_run_order,
)
from tests.responses import send_request
from tests.routes import API, ROUTES

# These multipart bodies hold no id. Their packages check their isolation, and that of the stream.
UPLOAD_ROUTES = {"POST /admin/employee-import", "POST /receipts"}
COMPANY_ROUTES = sorted(set(ROUTES) - PUBLIC_ROUTES - STREAMING_ROUTES - UPLOAD_ROUTES)
# These name no company's record.
SHARED_ID_FIELDS = {"city_id", "origin_city_id", "destination_city_id", "destination_city_ids", "supplier_id"}
# `GET /expenses/per-diem` only leaves the claim with this id out of the user's own claims.
SHARED_ID_FIELDS |= {"claim_id"}
# These only narrow a selection of the company's own claims.
SHARED_ID_FIELDS |= {"excluded_claim_ids"}
SHARED_ID_FIELDS |= {"origin_station_id", "destination_station_id", "place_id", "drop_off_place_id"}
OTHER_DOMAIN = "rival.example"


def list_id_fields(schema):
    """Return the names of the `*_id` and `*_ids` properties in an OpenAPI fragment, at any depth."""
    if isinstance(schema, list):
        return {name for item in schema for name in list_id_fields(item)}
    if not isinstance(schema, dict):
        return set()
    if "$ref" in schema:
        return list_id_fields(API.openapi()["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    names = [*schema.get("properties", ()), *([schema["name"]] if schema.get("in") == "query" else [])]
    id_fields = {name for name in names if re.search(r"_ids?$", name)}
    return (id_fields | list_id_fields(list(schema.values()))) - SHARED_ID_FIELDS


def select_company_rows(company_id):
    """Select the id and the hash of every row of the company."""
    selects = []
    for table in Base.metadata.sorted_tables:
        column = table.c.id if table.name == "companies" else table.c.get("company_id")
        if column is not None:
            row_hash = func.md5(cast(table.table_valued(), Text))
            selects.append(
                select(cast(table.c.get("id", null()), Text), row_hash).where(column == company_id)
            )
    return union_all(*selects)


class Companies:
    async def create_records(self, server):
        self.engine = server.runtime.engine
        other_admin, self.other_ids = await create_records(server, OTHER_DOMAIN)
        self.admin, self.own_ids = await create_records(server, "acme.example")
        self.policy = await self.admin.get_json("/policy")
        self.other_rows_statement = select_company_rows((await other_admin.get_json("/admin/company"))["id"])
        self.other_rows = await self.read_other_rows()
        self.other_markers = {OTHER_DOMAIN, *(row_id for row_id, _ in self.other_rows if row_id)}

    async def read_other_rows(self):
        async with self.engine.connect() as connection:
            return set(await connection.execute(self.other_rows_statement))

    def build_requests(self, ids):
        bodies = build_bodies(self.admin, ids, self.policy)
        return {route: build_request(route, ids, bodies) for route in COMPANY_ROUTES}

    async def send_checked_request(self, request):
        """Send as the admin, and check that the other company's data is neither returned nor changed."""
        response = await send_request(self.admin, *request)
        leaked_markers = [marker for marker in self.other_markers if marker in response.text]
        assert not leaked_markers, f"{request} returned another company's data"
        if request[0] != "GET":
            assert await self.read_other_rows() == self.other_rows, (
                f"{request} changed another company's data"
            )
        return response


@pytest.fixture
async def companies(server):
    companies = Companies()
    await companies.create_records(server)
    return companies


def list_foreign_requests(own_request, requests):
    """One name can fill both the URL and the body, so each part of `requests` is also varied alone."""
    method, own_url, own_body = own_request
    variants = [
        variant
        for _, url, body in requests
        for variant in [(method, url, body), (method, own_url, body), (method, url, own_body)]
        if variant != own_request
    ]
    return {repr(variant): variant for variant in variants}.values()


def test_valid_requests_have_every_body_and_id_field():
    ids = defaultdict(str)
    bodies = build_bodies(Member(None, "", ""), ids, {})

    omissions = []
    for route in COMPANY_ROUTES:
        operation = get_operation(route)
        if "requestBody" in operation and not bodies.get(route):
            omissions.append((route, "body"))
        id_fields = list_id_fields([operation.get("requestBody"), operation.get("parameters")])
        request_text = repr([bodies.get(route), QUERIES.get(route)])
        omissions += [(route, name) for name in id_fields if repr(name) not in request_text]

    assert omissions == []


async def test_id_of_another_company_is_treated_as_unknown_by_every_route(companies):
    own_ids, other_ids = companies.own_ids, companies.other_ids
    id_sets = [other_ids, *(own_ids | {name: value} for name, value in other_ids.items())]
    foreign_request_sets = [companies.build_requests(ids) for ids in id_sets]

    for route, own_request in companies.build_requests(own_ids).items():
        for request in list_foreign_requests(
            own_request, [requests[route] for requests in foreign_request_sets]
        ):
            response = await companies.send_checked_request(request)

            is_foreign_path = request[1].partition("?")[0] != own_request[1].partition("?")[0]
            assert response.status_code in ([404] if is_foreign_path else [404, 422]), request


async def test_request_with_own_ids_neither_returns_nor_changes_another_companys_record(server, companies):
    """This also shows that the requests are valid, so the refusals above are due to the foreign ids."""
    ids = companies.own_ids
    bodies = build_bodies(companies.admin, ids, companies.policy)

    for route in sorted(COMPANY_ROUTES, key=get_run_order):
        response = await companies.send_checked_request(build_request(route, ids, bodies))
        if "join_request_id" in route:
            await replace_join_request(server, companies.admin, ids)

        is_conflict = route[:3] != "GET" and response.status_code == 409
        assert response.is_success or is_conflict, f"{route} gave {response.text}"

"""Calls every route of the app without a token, as an approver and as the admin of another company.

A route that the tables below do not describe fails. For a new route, add:

- each new path parameter, or id in a body or query, to the result of `create_records`;
- its body to `build_bodies` and its required query to `QUERIES`, if it has them. A query value such as
  "{trip_id}" is filled from the records.
"""

import asyncio
import re
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import select

from dev.api_client import create_client
from farelane.core.database import Base
from tests import factories
from tests.accounting.factories import create_export
from tests.billing.factories import MARCH, TRACKING_FORM, build_settings_form, close_month_early
from tests.expenses.factories import (
    BANK_ACCOUNT_FORM,
    BATCHES_PATH,
    build_claim_form,
    create_approved_claim,
    create_batch,
    create_category,
    create_claim,
    save_bank_account,
    save_exchange_rate,
    upload_receipt,
)
from tests.factories import AGREEMENT_FORM, FLIGHT_QUERY, create_admin, create_member, list_ids
from tests.loopback import HANG_TIMEOUT_SECONDS
from tests.policies.factories import create_policy
from tests.responses import get_error, send_request
from tests.routes import API, ROUTES, list_path_parameters
from tests.travel.trips.factories import build_change_form, build_plan_form
from tests.webhooks.factories import build_integration_form, connect_system, create_test_delivery
from tests.workflows.organisation import factories as organisation

PUBLIC_ROUTES = {"GET /open", "GET /health/live", "GET /health/ready", "POST /auth/code", "POST /auth/verify"}
# A stream does not end. tests/notifications/test_event_stream.py checks its isolation.
STREAMING_ROUTES = {"GET /events"}
COMPANY_ROUTES = [route for route in ROUTES if route not in PUBLIC_ROUTES | STREAMING_ROUTES]
# tests/employees/test_import.py checks the isolation of this multipart body, which holds no id.
COMPANY_ROUTES.remove("POST /admin/employee-import")
# Parameters that name no company's record, with a valid value for those in paths.
SHARED_PARAMETERS = {
    "kind": "change",
    "label": "home",
    "document_type": "passport",
    "month": MARCH,
    "system": "finance",
}
SHARED_ID_FIELDS = {"city_id", "origin_city_id", "destination_city_id", "destination_city_ids", "supplier_id"}
# `GET /expenses/per-diem` only leaves the claim with this id out of the user's own claims.
SHARED_ID_FIELDS |= {"claim_id"}
# These only narrow a selection of the company's own claims.
SHARED_ID_FIELDS |= {"excluded_claim_ids"}
SHARED_ID_FIELDS |= {"origin_station_id", "destination_station_id", "place_id", "drop_off_place_id"}
QUERIES = {
    "GET /admin/audit-log": {"actor_id": "{employee_id}", "employee_id": "{traveller_id}"},
    "GET /admin/traveller-locations": {"city_id": "shanghai", "date": factories.TRAVEL_DATE},
    "GET /admin/traveller-locations.csv": {"city_id": "shanghai", "date": factories.TRAVEL_DATE},
    "GET /bills/{month}/csv": {"legal_entity_id": "{legal_entity_id}"},
    "GET /bills/{month}/xlsx": {"legal_entity_id": "{legal_entity_id}"},
    "GET /bills/{month}/invoice": {"legal_entity_id": "{legal_entity_id}"},
    "GET /bills/{month}/lines": {
        "cost_centre_id": "{cost_centre_id}",
        "legal_entity_id": "{legal_entity_id}",
    },
    "GET /expenses/claimable-orders": {"trip_id": "{trip_id}"},
    "GET /expenses/per-diem": {"trip_id": "{trip_id}"},
    "GET /offers": FLIGHT_QUERY
    | {"employee_id": "{traveller_id}", "traveller_ids": "{traveller_id}"}
    | {"changed_order_id": "{order_id}", "previous_offer_id": "{offer_id}"},
    "GET /offers/flights/lowest-fare": FLIGHT_QUERY | {"previous_offer_id": "{offer_id}"},
    "GET /orders": {"employee_id": "{traveller_id}"},
    "GET /offers/{offer_id}": {"employee_id": "{traveller_id}"},
    "GET /places/match": {"address": "1 Park Road", "city_id": "shanghai"},
    "POST /admin/policy/simulation": {"policy_id": "{policy_id}"},
    "PUT /admin/policy": {"policy_id": "{policy_id}"},
    "GET /places/nearest": {"latitude": 31.2, "longitude": 121.5},
} | {
    f"GET /reports/{name}": {"cost_centre_ids": "{cost_centre_id}", "traveller_ids": "{employee_id}"}
    for name in ("overview", "insights", "custom", "custom.csv", "orders", "orders.csv")
}
# tests/expenses/test_receipts.py covers this multipart body, which holds no id.
COMPANY_ROUTES.remove("POST /receipts")
OWN_DOMAIN, OTHER_DOMAIN = "acme.example", "rival.example"


async def create_invitation(server, admin):
    """Return the id of a third company's invitation of the admin's address."""
    inviter = await create_admin(server, f"{uuid4().hex}.example")
    return (await factories.invite_employee(inviter, email=admin.email))["id"]


async def create_records(server, domain):
    """Return a company's admin, and the id of one record for each parameter name."""
    admin = await create_admin(server, domain)
    employee = await create_member(server, admin, "employee", role="approver")
    await factories.request_to_join(server, admin, f"{domain}@qq.com")
    await connect_system(server, admin)
    order = await factories.book_flight(admin)
    await close_month_early(server, admin)
    offer = await factories.find_flight(admin, 900_00)
    employee_trip = await factories.create_trip(employee, purpose=domain)
    await save_bank_account(employee)
    await create_approved_claim(employee, admin)
    payment_batch_id = (await create_batch(admin))["id"]
    return admin, {
        "agreement_id": (await factories.create_agreement(admin, code=domain))["id"],
        "approval_id": employee_trip["approval"]["id"],
        "arranger_id": admin.id,
        "booking_id": order["booking_id"],
        "batch_id": (await list_ids(admin, "/admin/ticket-batches"))[0],
        "category_id": (await create_category(admin, domain))["id"],
        "change_quote_id": (await factories.quote_change(admin, order, offer))["id"],
        "claim_id": (await create_claim(admin, purpose=domain, is_draft=True))["id"],
        "cost_centre_id": (await factories.create_cost_centre(admin, domain))["id"],
        "delegate_id": (await create_member(server, admin, "delegate", role="approver")).id,
        "delivery_id": (await create_test_delivery(admin))["id"],
        "department_id": (await organisation.create_department(admin, domain))["id"],
        "employee_id": employee.id,
        "export_id": (await create_export(admin, "bill"))["id"],
        "payment_batch_id": payment_batch_id,
        "payment_row_id": (await list_ids(admin, f"{BATCHES_PATH}/{payment_batch_id}/rows"))[0],
        "grade_id": (await organisation.create_grade(admin, domain))["id"],
        "guest_id": (await factories.create_guest(admin))["id"],
        "invitation_id": await create_invitation(server, admin),
        "join_request_id": (await list_ids(admin, "/admin/join-requests"))[0],
        "legal_entity_id": (await organisation.create_legal_entity(admin, domain))["id"],
        "notification_id": (await list_ids(admin, "/notifications"))[0],
        "offer_id": offer["id"],
        "order_id": order["id"],
        "parent_id": (await organisation.create_department(admin, "Parent"))["id"],
        "policy_id": (await create_policy(admin, name=domain))["id"],
        "rate_id": (await save_exchange_rate(admin))["id"],
        "receipt_id": (await upload_receipt(admin))["id"],
        "refund_quote_id": (await factories.quote_refund(admin, order))["id"],
        "ticket_id": (await factories.create_ticket(admin, subject=domain, order_id=order["id"]))["id"],
        "traveller_id": employee.id,
        "trip_id": (await factories.create_trip(admin, purpose=domain, is_draft=True))["id"],
        "view_id": (await admin.send_json("POST", "/reports/views", {"name": domain, "definition": {}}))[
            "id"
        ],
    }


def build_bodies(admin, ids, policy):
    trip = factories.build_trip_form(
        admin, traveller_ids=[ids["employee_id"]], cost_centre_id=ids["cost_centre_id"]
    )
    item = {"expense_date": "2027-03-01", "category": "car", "amount_fen": 1, "receipt_id": ids["receipt_id"]}
    item |= {"category": "other", "company_category_id": ids["category_id"]}
    claim = build_claim_form([{"id": ids["order_id"]}], [item], trip_id=ids["trip_id"])
    traveller = {"employee_id": ids["traveller_id"]}
    booking = {
        "items": [{"offer_id": ids["offer_id"], "price_fen": 900_00}],
        "traveller_ids": [ids["traveller_id"]],
    }
    definition = {"cost_centre_ids": [ids["cost_centre_id"]], "traveller_ids": [ids["employee_id"]]}
    chain = {"steps": [{"type": "person", "person_id": ids["delegate_id"]}]}
    department = {"name": "Renamed", "parent_id": ids["parent_id"], "head_id": ids["employee_id"]}
    assignment = {name: ids[name] for name in ("cost_centre_id", "grade_id", "legal_entity_id")}
    return {
        "PATCH /me": {"name": "Renamed"},
        "PATCH /me/traveller-details": {"mobile": "13900139000"},
        "PUT /me/bank-account": BANK_ACCOUNT_FORM,
        "PUT /admin/account-mapping": {"key": f"cost_centre:{ids['cost_centre_id']}", "code": "6601"},
        "POST /admin/payment-batches/preview": {"claim_ids": [ids["claim_id"]]},
        "POST /admin/payment-batches": {
            "claim_ids": [ids["claim_id"]],
            "legal_entity_id": ids["legal_entity_id"],
            "total_fen": 1,
        },
        "POST /admin/payment-batches/{payment_batch_id}/payment": {"failed_row_ids": [ids["payment_row_id"]]},
        "POST /admin/voucher-exports": {
            "source": "bill",
            "month": MARCH,
            "legal_entity_id": ids["legal_entity_id"],
        },
        "POST /admin/agreements": AGREEMENT_FORM,
        "POST /admin/cost-centres": {"code": "NEW", "name": "New"},
        "POST /admin/employees": factories.build_employee_form(approver_id=ids["employee_id"], **assignment),
        "POST /admin/departments": department | {"name": "New"},
        "PUT /admin/departments/{department_id}": department,
        "POST /admin/grades": {"name": "New"},
        "PUT /admin/grades/{grade_id}": {"name": "Renamed"},
        "POST /admin/legal-entities": {"name": "New", "credit_code": organisation.CREDIT_CODES[1]},
        "PUT /admin/legal-entities/{legal_entity_id}": {
            "name": "Renamed",
            "credit_code": organisation.CREDIT_CODES[0],
        },
        "POST /admin/expenses/{claim_id}/return": {"comment": "Wrong buyer"},
        "POST /admin/expenses/{claim_id}/payment": {"payment_reference": "TRANSFER-1"},
        "POST /approvals/{approval_id}/decision": {"decision": "approve", "amount_fen": 3000_00},
        "PATCH /guests/{guest_id}": {"name": "Renamed"},
        "POST /bookings": booking,
        "POST /bookings/preview": booking,
        "POST /guests": factories.GUEST_FORM,
        "POST /approvals/{approval_id}/forward": {"recipient_id": ids["delegate_id"]},
        "POST /approvals/batch": {"approval_ids": [ids["approval_id"]]},
        "POST /admin/approval-chains/preview": chain | {"employee_id": ids["traveller_id"], "amount_fen": 1},
        "PUT /admin/approval-chains/{kind}": chain,
        "PUT /me/delegation": {
            "delegate_id": ids["delegate_id"],
            "start_date": "2028-01-01",
            "end_date": "2028-01-02",
        },
        "POST /companies": {"company_name": "New", "name": "New"},
        "POST /companies/join": {"invite_code": "UNKNOWN", "name": "New"},
        "POST /admin/expense-categories": {"name": "New"},
        "POST /expenses": claim,
        "POST /expenses/preview": {"trip_id": ids["trip_id"], "items": [item]},
        "PUT /admin/exchange-rates": {"currency": "USD", "valid_from": "2027-03-01", "yuan_per_unit": "7"},
        "PUT /admin/expense-categories/{category_id}": {"name": "Renamed"},
        "POST /orders": {"offer_id": ids["offer_id"], "price_fen": 900_00} | traveller,
        "POST /orders/{order_id}/change": {"quote_id": ids["change_quote_id"]},
        "POST /orders/{order_id}/change-quote": {"offer_id": ids["offer_id"]},
        "POST /orders/{order_id}/refund": {"quote_id": ids["refund_quote_id"]},
        "POST /reports/views": {"name": "New", "definition": definition},
        "POST /tickets": {"subject": "Help", "text": "Help", "order_id": ids["order_id"]},
        "POST /tickets/{ticket_id}/messages": {"text": "Help"},
        "PUT /tickets/{ticket_id}/rating": {"score": 5},
        "POST /trips": trip,
        "PUT /admin/agreements/{agreement_id}": AGREEMENT_FORM,
        "PUT /admin/billing-settings": build_settings_form(),
        "PUT /admin/company": {"name": "Renamed", "allowed_email_domains": []},
        "PUT /admin/cost-centres/{cost_centre_id}": {"code": "RENAMED", "name": "Renamed"},
        "PUT /admin/employees/{employee_id}": {
            "name": "Renamed",
            "role": "approver",
            "approver_id": ids["employee_id"],
            "department": "",
            **assignment,
        },
        "PUT /admin/integrations/{system}": build_integration_form(language="zh"),
        "POST /admin/policy/simulation": policy | {"meal_max_diner_count": 1},
        "POST /admin/policies": {"name": "New", "grade_ids": [ids["grade_id"]]},
        "PUT /admin/policies/{policy_id}": {"name": "Renamed", "grade_ids": [ids["grade_id"]]},
        "PUT /admin/policy": policy | {"meal_max_diner_count": 1},
        "PUT /admin/ticket-batches/{batch_id}/tracking": TRACKING_FORM,
        "PUT /bills/{month}/issue": {"fapiao_numbers": []},
        "PUT /expenses/{claim_id}": claim,
        "PUT /reports/views/{view_id}": {"name": "Renamed", "definition": definition},
        "PUT /admin/support-contacts": {"hotline": "95555", "email": ""},
        "PUT /me/places/{label}": {"place_id": "SHA"},
        "PUT /orders/{order_id}/rating": {"score": 5},
        "PUT /trips/{trip_id}": trip,
        "PUT /trips/{trip_id}/change": build_change_form(admin),
        "POST /trips/estimate": build_plan_form(admin),
    }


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


def get_operation(route):
    method, path = route.split()
    return API.openapi()["paths"][path][method.lower()]


def build_placeholder_request(route):
    method, path = route.split()
    return method, path.format_map({name: uuid4() for name in list_path_parameters(route)})


class RouteCaller:
    """Calls routes as the admin of `OWN_DOMAIN`, and checks that `OTHER_DOMAIN` is unaffected."""

    async def create_companies(self, server):
        self.server = server
        other_admin, self.other_ids = await create_records(server, OTHER_DOMAIN)
        self.admin, self.own_ids = await create_records(server, OWN_DOMAIN)
        self.policy = await self.admin.get_json("/policy")
        self.other_company_id = (await other_admin.get_json("/admin/company"))["id"]
        self.other_rows = await self.read_other_rows()
        self.other_markers = {OTHER_DOMAIN, *(str(row.id) for row in self.other_rows if "id" in row._fields)}

    async def replace_join_request(self):
        """Confirming a join request deletes it, as does declining it."""
        await factories.request_to_join(self.server, self.admin, f"{uuid4().hex}@qq.com")
        self.own_ids["join_request_id"] = (await list_ids(self.admin, "/admin/join-requests"))[0]

    async def read_other_rows(self):
        rows = []
        async with self.server.runtime.engine.connect() as connection:
            for table in Base.metadata.sorted_tables:
                column = table.c.id if table.name == "companies" else table.c.get("company_id")
                if column is not None:
                    statement = select(table).where(column == self.other_company_id)
                    rows += await connection.execute(statement.order_by(*table.primary_key))
        return rows

    def build_request(self, route, ids):
        method, path = route.split()
        unknown_names = set(list_path_parameters(route)) - {*ids, *SHARED_PARAMETERS}
        assert not unknown_names, f"{route}: add {unknown_names} to create_records"
        body = build_bodies(self.admin, ids, self.policy).get(route)
        operation = get_operation(route)
        assert body or "requestBody" not in operation, f"{route}: add its body to build_bodies"
        query = {name: str(value).format_map(ids) for name, value in QUERIES.get(route, {}).items()}
        id_fields = list_id_fields([operation.get("requestBody"), operation.get("parameters")])
        omitted_fields = [name for name in id_fields if repr(name) not in repr([body, query])]
        assert not omitted_fields, f"{route}: add {omitted_fields} to build_bodies or QUERIES"
        return method, str(httpx.URL(path.format_map(ids | SHARED_PARAMETERS), params=query)), body

    def list_foreign_requests(self, route):
        """Return the requests in which one id, or every id, belongs to the other company."""
        own_request = self.build_request(route, self.own_ids)
        id_sets = [self.other_ids, *(self.own_ids | {name: value} for name, value in self.other_ids.items())]
        requests = [self.build_request(route, ids) for ids in id_sets]
        method, own_path, own_body = own_request
        # One name can fill both the path and the body, so each part is also varied alone.
        requests += [(method, own_path, body) for _, _, body in requests] + [
            (method, path, own_body) for _, path, _ in requests
        ]
        return [
            request
            for request in {repr(request): request for request in requests}.values()
            if request != own_request
        ]

    async def send_checked_request(self, request):
        response = await send_request(self.admin, *request)
        leaked_markers = [marker for marker in self.other_markers if marker in response.text]
        assert not leaked_markers, f"{request} returned another company's data"
        if request[0] != "GET":
            assert await self.read_other_rows() == self.other_rows, (
                f"{request} changed another company's data"
            )
        return response


@pytest.fixture
async def caller(server):
    caller = RouteCaller()
    await caller.create_companies(server)
    return caller


def get_run_order(route):
    """Routes share one set of records, so those that delete a record or the sign-in run last."""
    return (
        route == "POST /auth/sign-out",
        route.startswith("DELETE"),
        route.endswith(("/cancel", "/void")),
        route[:3] != "GET",
    )


def test_exempt_routes_exist():
    assert set(ROUTES) >= PUBLIC_ROUTES | STREAMING_ROUTES


async def test_only_the_public_routes_answer_without_a_token(server):
    client = create_client(server)

    statuses = {}
    for route in ROUTES:
        async with asyncio.timeout(HANG_TIMEOUT_SECONDS):
            statuses[route] = (await client.request(*build_placeholder_request(route))).status_code

    assert {route for route, status in statuses.items() if status != 401} == PUBLIC_ROUTES


async def test_every_admin_route_refuses_an_approver(approver):
    admin_routes = [route for route in ROUTES if " /admin/" in route]

    errors = {
        route: get_error(await send_request(approver, *build_placeholder_request(route)))
        for route in admin_routes
    }

    assert errors == dict.fromkeys(admin_routes, (403, "forbidden"))


async def test_id_of_another_company_is_treated_as_unknown_by_every_route(caller):
    for route in COMPANY_ROUTES:
        own_path = caller.build_request(route, caller.own_ids)[1].partition("?")[0]
        for request in caller.list_foreign_requests(route):
            response = await caller.send_checked_request(request)

            is_foreign_path = request[1].partition("?")[0] != own_path
            assert response.status_code in ([404] if is_foreign_path else [404, 422]), request


async def test_request_with_own_ids_neither_returns_nor_changes_another_companys_record(caller):
    """This also shows that the requests are valid, so the refusals above are due to the foreign ids."""
    for route in sorted(COMPANY_ROUTES, key=get_run_order):
        response = await caller.send_checked_request(caller.build_request(route, caller.own_ids))
        if "join_request_id" in route:
            await caller.replace_join_request()

        is_conflict = route[:3] != "GET" and response.status_code == 409
        assert response.is_success or is_conflict, f"{route} gave {response.text}"

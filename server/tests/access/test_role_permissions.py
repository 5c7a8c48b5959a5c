"""What each role may do on every route. A route that `ROUTES_BY_RULE` does not list fails.

Each route is called with the records of a colleague, whom an approver approves for. A route that is refused
is then called by the records' owner, who has the same role.
"""

from dataclasses import dataclass, replace
from functools import partial

import pytest

from dev.api_client import update_employee
from tests import factories
from tests.access.records import create_records, replace_join_request
from tests.access.valid_requests import (
    PUBLIC_ROUTES,
    STREAMING_ROUTES,
    build_bodies,
    build_request,
    get_run_order,
)
from tests.expenses.factories import create_claim, create_pdf
from tests.responses import send_request
from tests.routes import ROUTES
from tests.workflows.employees.import_files import build_csv

DOMAIN = "acme.example"
ROLES = ("traveller", "approver", "admin", "agent", "finance")
ALLOWED, FORBIDDEN, NOT_FOUND, INVALID = "allowed", 403, 404, 422


@dataclass(frozen=True)
class Rule:
    name: str
    # In the order of `ROLES`.
    colleague_outcomes: tuple
    # The roles that may call the route with their own records.
    owner_roles: tuple = ROLES


EVERYONE = Rule("everyone", (ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED))
ADMINS = Rule("admins", (FORBIDDEN, FORBIDDEN, ALLOWED, FORBIDDEN, FORBIDDEN), ())
FINANCE = Rule("finance and admins", (FORBIDDEN, FORBIDDEN, ALLOWED, FORBIDDEN, ALLOWED), ())
REPORT_READERS = Rule("approvers, finance and admins", (FORBIDDEN, ALLOWED, ALLOWED, FORBIDDEN, ALLOWED), ())
SUPPORT_STAFF = Rule("agents and admins", (FORBIDDEN, FORBIDDEN, ALLOWED, ALLOWED, FORBIDDEN), ())
DECIDERS = Rule(
    "approver and admins, never the owner", (NOT_FOUND, ALLOWED, ALLOWED, NOT_FOUND, FORBIDDEN), ()
)
APPROVING_ROLES = Rule(
    "roles that can be asked to decide", (FORBIDDEN, ALLOWED, ALLOWED, FORBIDDEN, ALLOWED), ()
)
RECORD_READERS = Rule(
    "owner, approver, finance and admins", (NOT_FOUND, ALLOWED, ALLOWED, NOT_FOUND, ALLOWED)
)
RECORD_MANAGERS = Rule("owner and admins", (NOT_FOUND, FORBIDDEN, ALLOWED, NOT_FOUND, FORBIDDEN))
RECORD_AUTHOR = Rule("owner of a shared record", (NOT_FOUND, FORBIDDEN, FORBIDDEN, NOT_FOUND, FORBIDDEN))
TICKET_PARTIES = Rule("owner, agents and admins", (NOT_FOUND, NOT_FOUND, ALLOWED, ALLOWED, NOT_FOUND))
TICKET_REQUESTER = Rule("owner of a ticket", (NOT_FOUND, NOT_FOUND, FORBIDDEN, FORBIDDEN, NOT_FOUND))
OWNER = Rule("owner of a private record", (NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND))
CLAIMANT = Rule("owner of the orders and the trip", (INVALID, INVALID, INVALID, INVALID, INVALID))
REPORT_OWNER = Rule(
    "owner of a saved report",
    (FORBIDDEN, NOT_FOUND, NOT_FOUND, FORBIDDEN, NOT_FOUND),
    ("approver", "admin", "finance"),
)

ROUTES_BY_RULE = {
    EVERYONE: [
        "DELETE /companies/join",
        "DELETE /me/traveller-details/documents/{document_type}",
        "GET /approvals",
        "GET /cities",
        "GET /colleagues",
        "GET /cost-centres",
        "GET /expenses",
        "GET /home",
        "GET /me",
        "GET /me/bank-account",
        "PUT /me/bank-account",
        "GET /me/approval-paths",
        "GET /me/traveller-details",
        "GET /notifications",
        "GET /orders",
        "GET /orders/summaries",
        "GET /places",
        "GET /places/match",
        "GET /places/nearest",
        "GET /me/places",
        "PUT /me/places/{label}",
        "DELETE /me/places/{label}",
        "GET /rides/features",
        "GET /points",
        "GET /points/transactions",
        "GET /policy",
        "GET /support/contacts",
        "GET /tickets",
        "GET /travellers",
        "GET /trips",
        "POST /guests",
        "PATCH /me",
        "PATCH /me/traveller-details",
        "POST /auth/sign-out",
        "POST /companies",
        "POST /companies/join",
        "POST /notifications/read",
        "GET /expense-options",
        "GET /receipts",
        "POST /receipts",
        "POST /trips",
        "POST /trips/estimate",
    ],
    RECORD_AUTHOR: [
        "DELETE /expenses/{claim_id}",
        "POST /expenses/{claim_id}/withdraw",
        "PUT /expenses/{claim_id}",
        "PUT /orders/{order_id}/rating",
        "PUT /trips/{trip_id}",
        "PUT /trips/{trip_id}/change",
        "DELETE /trips/{trip_id}/change",
    ],
    RECORD_MANAGERS: [
        # Its query names the order to change.
        "GET /offers",
        "GET /orders/{order_id}/replacements",
        "POST /orders/{order_id}/alternative-quote",
        "POST /orders/{order_id}/cancel-waitlist",
        "POST /orders/{order_id}/change",
        "POST /orders/{order_id}/change-quote",
        "POST /orders/{order_id}/dismiss-disruption",
        "POST /orders/{order_id}/refund",
        "POST /orders/{order_id}/refund-quote",
        "POST /orders/{order_id}/withdraw",
        "POST /trips/{trip_id}/cancel",
    ],
    RECORD_READERS: [
        "POST /tickets",
        "GET /approvals/{approval_id}",
        # It lists each refused decision in a successful response.
        "POST /approvals/batch",
        "GET /expenses/{claim_id}",
        "GET /orders/{order_id}",
        "GET /orders/{order_id}/rating",
        "GET /receipts/{receipt_id}",
        "GET /receipts/{receipt_id}/page",
        "GET /trips/{trip_id}",
        "GET /trips/{trip_id}/calendar",
        "GET /trips/{trip_id}/companion-orders",
        "GET /trips/{trip_id}/proposal",
    ],
    CLAIMANT: [
        "GET /expenses/claimable-orders",
        "GET /expenses/per-diem",
        "POST /expenses/preview",
        "POST /expenses",
    ],
    OWNER: [
        "DELETE /receipts/{receipt_id}",
        "DELETE /guests/{guest_id}",
        "GET /bookings/{booking_id}",
        "GET /offers/flights/lowest-fare",
        "GET /offers/{offer_id}",
        "POST /me/invitations/{invitation_id}/accept",
        "POST /notifications/{notification_id}/read",
        "POST /orders",
        "POST /orders/{order_id}/same-quote",
        "PATCH /guests/{guest_id}",
        "POST /bookings",
        "POST /bookings/preview",
    ],
    TICKET_REQUESTER: ["PUT /tickets/{ticket_id}/rating"],
    TICKET_PARTIES: [
        "GET /tickets/{ticket_id}",
        "POST /tickets/{ticket_id}/close",
        "POST /tickets/{ticket_id}/messages",
        "POST /tickets/{ticket_id}/read",
        "POST /tickets/{ticket_id}/reopen",
    ],
    replace(ADMINS, name="admins, and the employee of the path"): [
        "DELETE /employees/{employee_id}/arrangers/{arranger_id}",
        "GET /employees/{employee_id}/arrangers",
        "PUT /employees/{employee_id}/arrangers/{arranger_id}",
    ],
    DECIDERS: ["POST /approvals/{approval_id}/decision", "POST /approvals/{approval_id}/forward"],
    APPROVING_ROLES: ["DELETE /me/delegation", "GET /me/delegation", "PUT /me/delegation"],
    SUPPORT_STAFF: ["GET /support/inbox"],
    REPORT_READERS: [
        "GET /reports/custom",
        "GET /reports/custom.csv",
        "GET /reports/filter-options",
        "GET /reports/orders",
        "GET /reports/orders.csv",
        "GET /reports/insights",
        "GET /reports/overview",
        "GET /reports/views",
        "POST /reports/views",
    ],
    REPORT_OWNER: ["DELETE /reports/views/{view_id}", "PUT /reports/views/{view_id}"],
    FINANCE: [
        "DELETE /admin/exchange-rates/{rate_id}",
        "GET /admin/exchange-rates",
        "POST /admin/expense-categories",
        "PUT /admin/exchange-rates",
        "PUT /admin/expense-categories/{category_id}",
        "GET /admin/billing-settings",
        "GET /admin/expenses",
        "GET /admin/expenses/payouts.csv",
        "GET /admin/finance-overview",
        "GET /admin/revision",
        "GET /admin/ticket-batches",
        "GET /admin/ticket-batches/{batch_id}",
        "GET /admin/ticket-batches/{batch_id}/csv",
        "GET /admin/ticket-batches/{batch_id}/tickets",
        "GET /admin/account-mapping",
        "PUT /admin/account-mapping",
        "GET /admin/month-end",
        "GET /admin/month-end/{month}/archive",
        "GET /admin/payment-batches",
        "POST /admin/payment-batches",
        "POST /admin/payment-batches/preview",
        "GET /admin/payment-batches/{payment_batch_id}",
        "GET /admin/payment-batches/{payment_batch_id}/file",
        "GET /admin/payment-batches/{payment_batch_id}/rows",
        "POST /admin/payment-batches/{payment_batch_id}/cancel",
        "POST /admin/payment-batches/{payment_batch_id}/payment",
        "POST /admin/voucher-exports",
        "GET /admin/voucher-exports/{export_id}/file",
        "POST /admin/voucher-exports/{export_id}/void",
        "GET /bills/{month}/xlsx",
        "GET /bills",
        "GET /bills/{month}",
        "GET /bills/{month}/csv",
        "GET /bills/{month}/invoice",
        "GET /bills/{month}/lines",
        "POST /admin/expenses/{claim_id}/payment",
        "POST /admin/expenses/{claim_id}/return",
        "POST /admin/ticket-batches/{batch_id}/receipt",
        "PUT /admin/billing-settings",
        "PUT /admin/ticket-batches/{batch_id}/tracking",
        "PUT /bills/{month}/issue",
    ],
    ADMINS: [
        "DELETE /admin/agreements/{agreement_id}",
        "DELETE /admin/departments/{department_id}",
        "DELETE /admin/grades/{grade_id}",
        "DELETE /admin/integrations/{system}",
        "DELETE /admin/join-requests/{join_request_id}",
        "DELETE /admin/legal-entities/{legal_entity_id}",
        "DELETE /admin/setup-checklist",
        "GET /admin/agreements",
        "GET /admin/audit-log",
        "GET /admin/traveller-locations",
        "GET /admin/traveller-locations.csv",
        "GET /admin/company",
        "GET /admin/cost-centres",
        "GET /admin/departments",
        "GET /admin/employee-export",
        "GET /admin/employee-import/template",
        "GET /admin/employees",
        "GET /admin/employees/{employee_id}",
        "GET /admin/employees/{employee_id}/deactivation-preview",
        "GET /admin/grades",
        "GET /admin/integrations",
        "GET /admin/integrations/{system}/deliveries",
        "GET /admin/join-requests",
        "GET /admin/legal-entities",
        "GET /admin/orders",
        "GET /admin/orphaned-orders",
        "GET /admin/overview",
        "GET /admin/ratings",
        "GET /admin/ratings/suppliers",
        "GET /admin/ratings/tickets",
        "GET /admin/suppliers",
        "POST /admin/agreements",
        "POST /admin/company/invite-code",
        "POST /admin/cost-centres",
        "POST /admin/departments",
        "POST /admin/employee-import",
        "POST /admin/employees",
        "POST /admin/employees/{employee_id}/deactivate",
        "POST /admin/employees/{employee_id}/reactivate",
        "POST /admin/employees/{employee_id}/resend-invitation",
        "POST /admin/grades",
        "POST /admin/integrations/{system}/failures/dismiss",
        "POST /admin/integrations/{system}/failures/redeliver",
        "POST /admin/integrations/{system}/test",
        "POST /admin/join-requests/{join_request_id}/confirm",
        "POST /admin/legal-entities",
        "POST /admin/policy/simulation",
        "GET /admin/approval-chains",
        "POST /admin/approval-chains/preview",
        "PUT /admin/approval-chains/{kind}",
        "GET /admin/policies",
        "POST /admin/policies",
        "GET /admin/policies/{policy_id}",
        "PUT /admin/policies/{policy_id}",
        "DELETE /admin/policies/{policy_id}",
        "POST /admin/webhook-deliveries/{delivery_id}/redeliver",
        "PUT /admin/agreements/{agreement_id}",
        "PUT /admin/company",
        "PUT /admin/cost-centres/{cost_centre_id}",
        "PUT /admin/departments/{department_id}",
        "PUT /admin/employees/{employee_id}",
        "PUT /admin/grades/{grade_id}",
        "PUT /admin/integrations/{system}",
        "PUT /admin/legal-entities/{legal_entity_id}",
        "PUT /admin/policy",
        "PUT /admin/support-contacts",
    ],
}
RULE_BY_ROUTE = {route: rule for rule, routes in ROUTES_BY_RULE.items() for route in routes}
# These have no role check to test: they need no sign-in, or never end.
EXEMPT_ROUTES = PUBLIC_ROUTES | STREAMING_ROUTES
CHANGE_QUOTE_ROUTE = "POST /orders/{order_id}/change-quote"
FILE_BY_ROUTE = {
    "POST /admin/employee-import": build_csv([["Name", "E-mail"], ["New", f"new@{DOMAIN}"]]),
    "POST /receipts": create_pdf(),
}


async def get_outcome(member, route, ids, *, admin, policy):
    if route in FILE_BY_ROUTE:
        response = await member.client.post(route.split()[1], files={"file": FILE_BY_ROUTE[route]})
    else:
        ids = ids | {"traveller_id": member.id}
        response = await send_request(member, *build_request(route, ids, build_bodies(admin, ids, policy)))
    # A conflict with the record's state is reported only after the access check.
    return ALLOWED if response.is_success or response.status_code == 409 else response.status_code


def get_role_run_order(route):
    """A withdrawn claim is a private draft, and a returned one can be deleted, so both run last."""
    is_sign_out, *order = get_run_order(route)
    is_withdrawal = route == "POST /expenses/{claim_id}/withdraw"
    return is_sign_out, is_withdrawal, route == "POST /admin/expenses/{claim_id}/return", *order


def test_every_route_has_exactly_one_rule():
    listed_routes = [route for routes in ROUTES_BY_RULE.values() for route in routes]

    assert sorted([*listed_routes, *EXEMPT_ROUTES]) == ROUTES


@pytest.mark.parametrize("role", ROLES)
async def test_role_gets_the_listed_outcome_on_every_route(server, role):
    owner, ids = await create_records(server, DOMAIN)
    admin = await factories.create_member(server, owner, "second", role="admin")
    member = await factories.create_member(server, owner, "member", role=role)
    await update_employee(admin, owner, role=role, approver_id=member.id if role == "approver" else None)
    trip = await factories.create_trip(owner)
    claim = await create_claim(owner)
    ids |= {
        "approval_id": trip["approval"]["id"],
        "claim_id": claim["id"],
        "receipt_id": claim["items"][0]["receipt"]["id"],
        "trip_id": trip["id"],
    }
    call_route = partial(get_outcome, admin=admin, policy=await owner.get_json("/policy"))
    # A search is private, so the member changes the owner's order to an offer of their own.
    member_offer_ids = ids | {"offer_id": (await factories.find_flight(member, 900_00))["id"]}
    ids_by_route = dict.fromkeys([CHANGE_QUOTE_ROUTE, "GET /offers"], member_offer_ids)

    outcomes, expected_outcomes = {}, {}
    for route in sorted(RULE_BY_ROUTE, key=get_role_run_order):
        rule = RULE_BY_ROUTE[route]
        expected_outcomes[route] = rule.colleague_outcomes[ROLES.index(role)]
        outcomes[route] = await call_route(member, route, ids_by_route.get(route, ids))
        if "join_request_id" in route and role == "admin":
            await replace_join_request(server, admin, ids)
        if expected_outcomes[route] != ALLOWED and role in rule.owner_roles:
            expected_outcomes[f"{route} as owner"] = ALLOWED
            outcomes[f"{route} as owner"] = await call_route(owner, route, ids)

    assert {
        route: outcome for route, outcome in outcomes.items() if outcome != expected_outcomes[route]
    } == {}

"""A valid request for every route, with the ids that `create_records` returns.

For a new route, add its body to `build_bodies` and its required query to `QUERIES`. A query value such as
"{trip_id}" is filled from the ids.
"""

from urllib.parse import urlencode

from tests import factories
from tests.billing.factories import MARCH, TRACKING_FORM, build_settings_form
from tests.expenses.factories import (
    BANK_ACCOUNT_FORM,
    build_claim_form,
)
from tests.factories import AGREEMENT_FORM, FLIGHT_QUERY
from tests.routes import API
from tests.travel.trips.factories import build_change_form, build_plan_form
from tests.webhooks.factories import build_integration_form
from tests.workflows.organisation import factories as organisation

PUBLIC_ROUTES = {"GET /open", "GET /health/live", "GET /health/ready", "POST /auth/code", "POST /auth/verify"}
# A stream does not end.
STREAMING_ROUTES = {"GET /events"}
# Parameters that name no company's record, with a valid value for those in paths.
SHARED_PARAMETERS = {
    "kind": "change",
    "label": "home",
    "document_type": "passport",
    "month": MARCH,
    "system": "finance",
}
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


def get_operation(route):
    method, path = route.split()
    return API.openapi()["paths"][path][method.lower()]


def build_request(route, ids, bodies):
    """Return the method, URL and body. `bodies` is the result of `build_bodies`."""
    method, path = route.split()
    query = urlencode({name: str(value).format_map(ids) for name, value in QUERIES.get(route, {}).items()})
    return method, f"{path.format_map(ids | SHARED_PARAMETERS)}?{query}", bodies.get(route)


def get_run_order(route):
    """Routes share one set of records, so those that delete a record or the sign-in run last."""
    return (
        route == "POST /auth/sign-out",
        route.startswith("DELETE"),
        route.endswith(("/cancel", "/void")),
        route[:3] != "GET",
    )

"""A company with one record of every kind. Add each new id of a path, body or query here."""

from uuid import uuid4

from tests import factories
from tests.accounting.factories import create_export
from tests.billing.factories import close_month_early
from tests.expenses.factories import (
    BATCHES_PATH,
    create_approved_claim,
    create_batch,
    create_category,
    create_claim,
    save_bank_account,
    save_exchange_rate,
    upload_receipt,
)
from tests.factories import create_admin, create_member, list_ids
from tests.policies.factories import create_policy
from tests.webhooks.factories import connect_system, create_test_delivery
from tests.workflows.organisation import factories as organisation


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


async def replace_join_request(server, admin, ids):
    """Confirming a join request deletes it, as does declining it."""
    await factories.request_to_join(server, admin, f"{uuid4().hex}@qq.com")
    ids["join_request_id"] = (await list_ids(admin, "/admin/join-requests"))[0]

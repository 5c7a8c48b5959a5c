import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from dev.api_client import decide_approval, update_employee
from tests import factories
from tests.audit.factories import AUDIT_PATH, get_latest_changes, get_latest_entry, list_actions, read_changes
from tests.billing.factories import MARCH, close_month_early, update_billing_settings
from tests.expenses.factories import create_approved_claim, post_payment
from tests.responses import get_error, send_request
from tests.workflows.employees.import_files import import_rows


async def test_policy_edit_records_its_actor_and_only_the_changed_limits(admin):
    hotel_caps = (await admin.get_json("/policy"))["hotel_max_per_night_fen"] | {"tier_1": 600_00}

    await factories.update_policy(admin, hotel_max_per_night_fen=hotel_caps, require_request=True)

    entry = await get_latest_entry(admin)
    assert (entry["action"], entry["actor_id"], entry["actor_name"]) == ("policy_updated", admin.id, "Admin")
    assert read_changes(entry) == {"hotel_max_tier_1_fen": (500_00, 600_00), "require_request": (False, True)}


async def test_save_without_a_change_records_nothing(admin):
    await factories.update_policy(admin)
    await update_employee(admin, admin)

    assert await list_actions(admin) == []


async def test_refused_change_records_nothing(admin):
    response = await send_request(admin, "POST", f"/admin/employees/{admin.id}/deactivate")

    assert (get_error(response), await list_actions(admin)) == ((409, "last_admin"), [])


async def test_employee_edit_records_the_role_and_the_approver_by_name(admin, approver, colleague):
    await update_employee(admin, colleague, role="agent", approver_id=approver.id)

    entry = await get_latest_entry(admin)
    assert (entry["subject_id"], entry["subject_name"]["en"]) == (colleague.id, "Colleague")
    assert read_changes(entry) == {
        "role": ("traveller", "agent"),
        "approver": (None, "Approver (approver@acme.example)"),
    }


async def test_added_employee_is_recorded_with_the_role(admin):
    await factories.invite_employee(admin, role="admin")

    [entry] = await factories.list_items(admin, AUDIT_PATH)

    assert (entry["action"], read_changes(entry)["role"]) == ("employee_added", (None, "admin"))


async def test_confirmed_join_is_recorded_with_the_role(server, admin):
    await factories.request_to_join(server, admin)
    [request_id] = await factories.list_ids(admin, "/admin/join-requests")
    await admin.send_json("POST", f"/admin/join-requests/{request_id}/confirm")

    [entry] = await factories.list_items(admin, AUDIT_PATH)

    assert (entry["action"], read_changes(entry)["role"]) == ("join_request_confirmed", (None, "traveller"))


async def test_deactivation_and_reactivation_record_the_status(admin, colleague):
    for operation in ("deactivate", "deactivate", "reactivate"):
        await admin.send_json("POST", f"/admin/employees/{colleague.id}/{operation}")

    entries = await factories.list_items(admin, AUDIT_PATH)

    assert [(entry["action"], read_changes(entry)) for entry in entries] == [
        ("employee_reactivated", {"employee_status": ("deactivated", "active")}),
        ("employee_deactivated", {"employee_status": ("active", "deactivated")}),
    ]


async def test_import_records_its_counts_and_each_persons_changes(admin, colleague):
    rows = [["Name", "E-mail", "工号"], ["Wei", colleague.email, "E1"], ["Wu", "wu@acme.example", ""]]
    await import_rows(admin, rows, "preview")
    await import_rows(admin, rows)

    entries = await factories.list_items(admin, AUDIT_PATH)

    counts = {"added_count": (None, 1), "updated_count": (None, 1), "deactivated_count": (None, 0)}
    addition = {"name": "Wu", "email": "wu@acme.example", "role": "traveller", "employee_status": "invited"}
    assert [(entry["action"], read_changes(entry)) for entry in entries] == [
        ("employees_imported", counts),
        ("employee_updated", {"name": ("Colleague", "Wei"), "employee_number": (None, "E1")}),
        ("employee_added", {field: (None, value) for field, value in addition.items()}),
    ]


async def test_agreement_is_recorded_from_creation_to_deletion(admin):
    path = f"/admin/agreements/{(await factories.create_agreement(admin))['id']}"
    await admin.send_json("PUT", path, factories.AGREEMENT_FORM | {"code": "ACME-99"})
    await admin.send_json("DELETE", path)

    entries = await factories.list_items(admin, AUDIT_PATH)

    assert [(entry["action"], read_changes(entry)["code"]) for entry in entries] == [
        ("agreement_deleted", ("ACME-99", None)),
        ("agreement_updated", ("ACME-88", "ACME-99")),
        ("agreement_created", (None, "ACME-88")),
    ]


async def test_company_settings_record_the_previous_values(admin):
    await admin.send_json("PUT", "/admin/company", {"name": "Acme", "allowed_email_domains": []})

    assert await get_latest_changes(admin) == (
        "company_updated",
        {"name": ("acme.example", "Acme"), "allowed_email_domains": (["acme.example"], None)},
    )


async def test_billing_settings_record_the_previous_values(admin):
    await update_billing_settings(admin)
    await update_billing_settings(admin, settlement_day=5)

    assert await get_latest_changes(admin) == ("billing_settings_updated", {"settlement_day": (1, 5)})


async def test_deactivated_cost_centre_is_recorded(admin):
    cost_centre = await factories.create_cost_centre(admin)

    await admin.send_json(
        "PUT", f"/admin/cost-centres/{cost_centre['id']}", cost_centre | {"is_active": False}
    )

    assert await get_latest_changes(admin) == ("cost_centre_updated", {"is_active": (True, False)})


async def test_rotated_invite_code_is_recorded_without_the_code(admin):
    await admin.send_json("POST", "/admin/company/invite-code")

    assert await get_latest_changes(admin) == ("invite_code_rotated", {})


async def test_rejection_records_the_decider_and_the_comment(admin, approver, traveller):
    await decide_approval(approver, await factories.create_trip(traveller), "reject", "Call instead")

    entry = await get_latest_entry(admin)
    assert (entry["action"], entry["actor_id"]) == ("request_rejected", approver.id)
    assert read_changes(entry) == {
        "employee": (None, "Traveller"),
        "approval_kind": (None, "trip"),
        "amount_fen": (None, 3000_00),
        "approval_status": ("pending", "rejected"),
        "comment": (None, "Call instead"),
    }


async def test_claim_payment_records_the_amount_and_the_reference(admin, colleague):
    await post_payment(admin, await create_approved_claim(colleague, admin))

    action, changes = await get_latest_changes(admin)

    assert (action, changes["amount_fen"]) == ("claim_paid", (None, 60_00))
    assert changes["payment_reference"] == (None, "TRANSFER-1")


async def test_invoice_is_recorded_as_issued_once_and_then_as_updated(server, admin):
    await close_month_early(server, admin)
    for numbers in ([], [], ["12345678"]):
        await admin.send_json("PUT", f"/bills/{MARCH}/issue", {"fapiao_numbers": numbers})

    assert await list_actions(admin) == ["invoice_updated", "invoice_issued"]
    assert (await get_latest_changes(admin))[1] == {"fapiao_numbers": (None, ["12345678"])}


@pytest.mark.parametrize(
    "statement", ["UPDATE audit_entries SET actor_name = ''", "DELETE FROM audit_entries"]
)
async def test_database_refuses_to_modify_an_entry(admin, engine, statement):
    await factories.update_policy(admin, require_request=True)

    async with engine.connect() as connection:
        with pytest.raises(DBAPIError, match="append-only"):
            await connection.execute(text(statement))

from tests.factories import create_cost_centre, invite_employee, update_policy


async def get_checklist(admin):
    checklist = (await admin.get_json("/admin/overview"))["setup_checklist"]
    return checklist["done_count"], checklist["is_visible"]


async def test_new_company_has_every_step_to_do(admin):
    assert await get_checklist(admin) == (0, True)


async def test_completed_checklist_is_hidden(admin):
    await update_policy(admin, require_request=True)
    await create_cost_centre(admin)
    await invite_employee(admin, approver_id=admin.id)
    await admin.send_json("PUT", "/admin/support-contacts", {"hotline": "95555", "email": ""})

    assert await get_checklist(admin) == (5, False)


async def test_dismissed_checklist_is_hidden(admin):
    await admin.send_json("DELETE", "/admin/setup-checklist")

    assert await get_checklist(admin) == (0, False)

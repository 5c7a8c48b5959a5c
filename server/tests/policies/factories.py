from dev.api_client import update_employee
from tests.workflows.organisation.factories import create_grade


async def create_policy(admin, grades=(), name="Managers", **changes):
    form = {"name": name, "grade_ids": [grade["id"] for grade in grades]}
    policy = await admin.send_json("POST", "/admin/policies", form)
    if changes:
        await admin.send_json("PUT", f"/admin/policy?policy_id={policy['id']}", policy["rules"] | changes)
    return policy


async def apply_own_policy(admin, member, **changes):
    """Give `member` a grade whose policy, "Managers", is the default with `changes`."""
    grade = await create_grade(admin)
    await update_employee(admin, member, grade_id=grade["id"])
    return await create_policy(admin, [grade], **changes)

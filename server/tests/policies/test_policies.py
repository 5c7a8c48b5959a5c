from dev.api_client import book_offer
from tests.factories import book_flight, find_flight, list_items, reload_order, update_policy
from tests.policies.factories import apply_own_policy, create_policy
from tests.responses import get_error, list_invalid_fields, send_request
from tests.workflows.organisation.factories import create_grade

HIGH_CAP = {"flight_max_domestic_price_fen": 3000_00}


async def test_each_traveller_is_judged_by_the_policy_of_their_grade(admin, traveller, colleague):
    await apply_own_policy(admin, traveller, **HIGH_CAP)

    offers = [await find_flight(member, 2180_00) for member in (traveller, colleague)]

    assert [offer["verdict"]["in_policy"] for offer in offers] == [True, False]


async def test_traveller_reads_their_own_policy(admin, traveller):
    await apply_own_policy(admin, traveller, **HIGH_CAP)

    policy = await traveller.get_json("/policy")

    assert (policy["name"], policy["flight_max_domestic_price_fen"]) == ("Managers", 3000_00)


async def test_order_keeps_the_name_of_its_policy_after_the_policy_is_deleted(admin, traveller):
    policy = await apply_own_policy(admin, traveller, **HIGH_CAP)
    order = await book_offer(traveller, await find_flight(traveller, 2180_00))

    await admin.send_json("DELETE", f"/admin/policies/{policy['id']}")

    assert (await reload_order(traveller, order))["verdict"]["limit"]["policy_name"] == "Managers"


async def test_deleting_a_policy_returns_its_grades_to_the_default(admin, traveller):
    policy = await apply_own_policy(admin, traveller, **HIGH_CAP)

    await admin.send_json("DELETE", f"/admin/policies/{policy['id']}")

    assert (await traveller.get_json("/policy"))["flight_max_domestic_price_fen"] == 2000_00


async def test_default_policy_cannot_be_deleted(admin):
    [default] = await admin.get_json("/admin/policies")

    response = await send_request(admin, "DELETE", f"/admin/policies/{default['id']}")

    assert get_error(response) == (409, "default_policy")


async def test_new_policy_starts_with_the_rules_of_the_default(admin):
    await update_policy(admin, meal_max_diner_count=3)

    assert (await create_policy(admin))["rules"]["meal_max_diner_count"] == 3


async def test_grade_leaves_its_policy_when_another_takes_it(admin):
    grade = await create_grade(admin)
    await create_policy(admin, [grade], name="A")

    await create_policy(admin, [grade], name="B")

    assert [policy["grade_ids"] for policy in await admin.get_json("/admin/policies")] == [
        [],
        [],
        [grade["id"]],
    ]


async def test_list_counts_the_employees_of_each_policy(admin, traveller):
    await apply_own_policy(admin, traveller)

    assert [policy["employee_count"] for policy in await admin.get_json("/admin/policies")] == [2, 1]


async def test_duplicate_name_is_refused(admin):
    await create_policy(admin)

    response = await send_request(admin, "POST", "/admin/policies", {"name": "Managers", "grade_ids": []})

    assert list_invalid_fields(response) == ["name"]


async def test_policy_changes_are_audited_under_its_name(admin, traveller):
    policy = await apply_own_policy(admin, traveller, **HIGH_CAP)
    await admin.send_json("DELETE", f"/admin/policies/{policy['id']}")

    entries = await list_items(admin, "/admin/audit-log", category="policy")

    assert [(entry["action"], entry["subject_name"]["en"]) for entry in entries] == [
        ("policy_deleted", "Managers"),
        ("policy_updated", "Managers"),
        ("policy_created", "Managers"),
    ]


async def test_simulation_covers_only_the_travellers_of_its_policy(admin, traveller, colleague):
    policy = await apply_own_policy(admin, traveller)
    for member in (traveller, colleague):
        await book_flight(member)

    simulation = await admin.send_json(
        "POST",
        f"/admin/policy/simulation?policy_id={policy['id']}",
        policy["rules"] | {"flight_max_domestic_price_fen": 700_00},
    )

    assert [row["traveller"]["id"] for row in simulation["most_affected"]] == [traveller.id]

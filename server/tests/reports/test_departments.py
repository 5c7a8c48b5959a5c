import pytest

from dev.api_client import update_employee
from tests.csv_files import read_csv
from tests.factories import book_flight, create_member, list_items
from tests.responses import get_error
from tests.workflows.organisation.factories import create_department, get_department, update_department


@pytest.fixture
async def orders(admin, traveller, colleague):
    for member, path in [(traveller, "R&D/Web"), (colleague, "R&D"), (admin, "Sales")]:
        await update_employee(admin, member, department=path)
    return [
        await book_flight(traveller, 800_00),
        await book_flight(colleague, 620_00),
        await book_flight(admin, 900_00),
    ]


@pytest.fixture
async def head(server, admin, orders):
    head = await create_member(server, admin, "head", role="approver")
    await update_department(admin, "R&D", head_id=head.id)
    return head


async def list_rows(viewer, **filters):
    report = await viewer.get_json("/reports/custom", group_by="department", **filters)
    return [(row["key"], row["depth"], row["spend_fen"]) for row in report["rows"]]


async def test_department_includes_those_below_it(admin, orders):
    assert await list_rows(admin) == [("R&D", 0, 1420_00), ("R&D/Web", 1, 800_00), ("Sales", 0, 900_00)]


async def test_overview_ranks_the_first_level_that_branches(admin, orders):
    root = await create_department(admin, "Group")
    for path in ("R&D", "Sales"):
        await update_department(admin, path, parent_id=root["id"])

    overview = await admin.get_json("/reports/overview")

    assert [(row["name"]["en"], row["spend_fen"]) for row in overview["departments"]] == [
        ("R&D", 1420_00),
        ("Sales", 900_00),
    ]


async def test_row_opens_the_orders_of_its_subtree(admin, orders):
    items = await list_items(admin, "/reports/orders", group_by="department", group_key="R&D")

    assert {item["order"]["id"] for item in items} == {orders[0]["id"], orders[1]["id"]}


async def test_csv_lists_each_departments_own_spend(admin, orders):
    rows = read_csv(await admin.client.get("/reports/custom.csv", params={"group_by": "department"}))

    spend_by_path = {row["Department"]: row["Spend (CNY)"] for row in rows}
    assert spend_by_path == {"Sales": "900.00", "R&D/Web": "800.00", "R&D": "620.00"}


async def test_order_stays_in_its_department_after_the_traveller_moves(admin, traveller, orders):
    await update_employee(admin, traveller, department="Sales")

    assert await list_rows(admin, departments="R&D/Web") == [("R&D", 0, 800_00), ("R&D/Web", 1, 800_00)]


async def test_orders_of_a_deleted_department_stay_in_its_parent(admin, traveller, orders):
    await update_employee(admin, traveller, department="")
    await admin.send_json("DELETE", f"/admin/departments/{(await get_department(admin, 'R&D/Web'))['id']}")

    await update_department(admin, "R&D", name="Product")

    assert (await list_rows(admin))[:2] == [("Product", 0, 1420_00), ("Product/Web", 1, 800_00)]


async def test_saved_filter_follows_a_renamed_department(admin, orders):
    await admin.send_json(
        "POST", "/reports/views", {"name": "Web", "definition": {"departments": ["R&D/Web"]}}
    )

    await update_department(admin, "R&D", name="Product")

    [view] = await admin.get_json("/reports/views")
    assert view["definition"]["departments"] == ["Product/Web"]


async def test_head_sees_only_their_subtree_in_reports(head):
    assert await list_rows(head) == [("R&D", 0, 1420_00), ("R&D/Web", 1, 800_00)]


async def test_head_opens_only_the_orders_of_their_subtree(head, orders):
    statuses = [get_error(await head.client.get(f"/orders/{order['id']}"))[0] for order in orders]

    assert statuses == [200, 200, 404]


async def test_head_opens_an_order_whose_traveller_has_moved_away(admin, traveller, head, orders):
    await update_employee(admin, traveller, department="Sales")

    assert (await head.get_json(f"/orders/{orders[0]['id']}"))["id"] == orders[0]["id"]

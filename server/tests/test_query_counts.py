"""No response's query count grows with its rows. A new list route is included automatically."""

from contextlib import contextmanager
from typing import get_origin

from sqlalchemy import event

from dev.api_client import book_offer, update_employee
from tests import factories
from tests.billing.factories import MARCH, close_month_early
from tests.expenses.factories import (
    create_approved_claim,
    create_batch,
    create_claim,
    create_item,
    save_bank_account,
    save_exchange_rate,
    upload_receipt,
)
from tests.factories import create_member, search_offers
from tests.policies.factories import create_policy
from tests.routes import CONTEXT_BY_ROUTE
from tests.webhooks.factories import connect_system, create_test_delivery
from tests.workflows.organisation import factories as organisation

# Their rows come from the bundled list or the gateway, not from the database.
STATIC_LIST_PATHS = {"/cities", "/places", "/rides/features", "/admin/suppliers"}
# These have one row for each kind of approval.
STATIC_LIST_PATHS |= {"/admin/approval-chains", "/me/approval-paths"}


def is_list_model(model):
    return get_origin(model) is list or "next_cursor" in getattr(model, "model_fields", ())


LIST_PATHS = [
    context.path
    for route, context in CONTEXT_BY_ROUTE.items()
    if route.startswith("GET")
    and is_list_model(context.response_model)
    and context.path not in STATIC_LIST_PATHS
    # It lists the days of one trip.
    and context.path != "/expenses/per-diem"
    # It needs a query, which the test adds.
    and context.path != "/admin/traveller-locations"
    # The lists inside one record have their own tests below.
    and "{" not in context.path
]


@contextmanager
def record_statements(engine):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", record_statement)


async def book_from_supplier(member, supplier_index):
    views = await search_offers(member, **factories.HOTEL_QUERY)
    view_by_supplier = {
        view["offer"]["supplier"]["id"]: view for view in views if view["verdict"]["in_policy"]
    }
    return await book_offer(member, view_by_supplier[sorted(view_by_supplier)[supplier_index]])


async def add_rows(server, admin, index):
    """Add at least one row to each of the admin's lists, with related rows of its own."""
    cost_centre = await factories.create_cost_centre(admin, f"CC-{index}")
    employee = await create_member(
        server, admin, f"employee{index}", approver_id=admin.id, cost_centre_id=cost_centre["id"]
    )
    await organisation.create_department(admin, f"Department {index}", head_id=admin.id)
    await create_policy(admin, [await organisation.create_grade(admin, f"P{index}")], f"Policy {index}")
    await organisation.create_legal_entity(admin, f"Entity {index}", organisation.CREDIT_CODES[index])
    rated_order = await book_from_supplier(employee, index)
    await factories.rate_order(server, employee, rated_order)
    for requester in (employee, admin):
        await factories.create_ticket(requester, order_id=rated_order["id"])
    await factories.create_agreement(admin)
    await factories.request_to_join(server, admin, f"guest{index}@qq.com")
    await factories.book_flight(admin)
    await close_month_early(server, admin)
    cancelled_trip = await factories.create_approved_trip(employee, admin)
    await factories.book_flight(employee)
    await employee.send_json("POST", f"/trips/{cancelled_trip['id']}/cancel")
    await factories.create_approved_trip(employee, admin)
    await factories.create_trip(employee)
    await create_claim(admin, [await factories.book_flight(admin)])
    await save_bank_account(employee)
    await create_batch(admin, claim_ids=[(await create_approved_claim(employee, admin))["id"]])
    await create_approved_claim(employee, admin)
    await upload_receipt(admin)
    await save_exchange_rate(admin, valid_from=f"2027-02-0{index + 1}")
    await admin.send_json("POST", "/reports/views", {"name": f"View {index}", "definition": {}})
    await factories.create_trip(
        admin, traveller_ids=[admin.id, employee.id], cost_centre_id=cost_centre["id"]
    )


async def measure_request(server, member, path, list_field="items"):
    """Return the query count and the row count of the response."""
    with record_statements(server.runtime.engine) as statements:
        response = await member.client.get(path)
    assert response.status_code == 200, f"{path} gave {response.text}"
    body = response.json()
    return len(statements), len(body if isinstance(body, list) else body[list_field])


async def test_query_count_of_every_list_and_of_home_is_constant(server, admin):
    list_field_by_path = dict.fromkeys([*LIST_PATHS, "/approvals?status=decided"], "items") | {
        "/home": "upcoming_trips",
        f"/admin/traveller-locations?city_id=shanghai&date={factories.TRAVEL_DATE}": "items",
    }

    async def measure_paths():
        return {
            path: await measure_request(server, admin, path, field)
            for path, field in list_field_by_path.items()
        }

    await add_rows(server, admin, 0)
    before = await measure_paths()
    for index in (1, 2):
        await add_rows(server, admin, index)
    after = await measure_paths()

    assert "/orders" in after
    for path, (query_count, row_count) in after.items():
        previous_query_count, previous_row_count = before[path]
        assert row_count > previous_row_count, f"add_rows must add rows to {path}"
        assert query_count == previous_query_count, f"the query count of {path} grows with its rows"


async def test_query_count_of_a_trip_is_constant_in_its_orders(server, admin):
    travellers = [await create_member(server, admin, f"traveller{index}") for index in range(3)]
    trip = await factories.create_approved_trip(
        travellers[0], admin, traveller_ids=[member.id for member in travellers]
    )

    measurements = []
    for member in travellers:
        await factories.book_flight(member)
        measurements.append(await measure_request(server, admin, f"/trips/{trip['id']}", "orders"))

    query_count = measurements[0][0]
    assert measurements == [(query_count, 1), (query_count, 2), (query_count, 3)]


async def test_query_count_of_a_bills_lines_is_constant(server, admin):
    measurements = []
    for index in range(2):
        await factories.book_flight(await create_member(server, admin, f"traveller{index}"))
        measurements.append(await measure_request(server, admin, f"/bills/{MARCH}/lines"))

    query_count = measurements[0][0]
    assert measurements == [(query_count, 1), (query_count, 2)]


async def test_query_count_of_a_batchs_tickets_is_constant(server, admin):
    await close_month_early(server, admin)
    await factories.book_train(admin, mail_to_company=True)
    await close_month_early(server, admin)

    measurements = [
        await measure_request(server, admin, f"/admin/ticket-batches/{batch_id}/tickets")
        for batch_id in await factories.list_ids(admin, "/admin/ticket-batches")
    ]

    query_count = measurements[0][0]
    assert measurements == [(query_count, 2), (query_count, 1)]


async def test_query_count_of_a_delivery_log_is_constant(server, admin):
    await connect_system(server, admin)
    measurements = []
    for _ in range(2):
        await create_test_delivery(admin)
        measurements.append(await measure_request(server, admin, "/admin/integrations/finance/deliveries"))

    query_count = measurements[0][0]
    assert measurements == [(query_count, 1), (query_count, 2)]


async def test_query_count_of_a_claim_is_constant_in_its_lines(server, admin):
    query_counts = []
    for line_count in (1, 3):
        orders = [await factories.book_flight(admin) for _ in range(line_count)]
        claim = await create_claim(admin, orders, [await create_item(admin) for _ in range(line_count)])
        query_counts.append((await measure_request(server, admin, f"/expenses/{claim['id']}"))[0])

    assert query_counts[0] == query_counts[1]


async def test_query_count_of_an_employee_edit_is_constant_in_pending_approvals(admin, colleague, engine):
    query_counts = []
    for name in ("Wei", "Fang"):
        await factories.create_trip(colleague)
        with record_statements(engine) as statements:
            await update_employee(admin, colleague, name=name)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]

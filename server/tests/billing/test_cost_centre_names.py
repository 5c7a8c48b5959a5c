from dev.api_client import update_employee
from tests.billing.factories import MARCH, settle_march
from tests.csv_files import read_csv
from tests.factories import book_flight, create_cost_centre


async def test_bill_csv_and_report_agree_on_a_cost_centre_renamed_during_the_month(server, admin):
    cost_centre = await create_cost_centre(admin, name="Sales")
    await update_employee(admin, admin, cost_centre_id=cost_centre["id"])
    await book_flight(admin)
    await admin.send_json(
        "PUT", f"/admin/cost-centres/{cost_centre['id']}", cost_centre | {"name": "Commercial"}
    )

    await settle_march(server, admin)

    subtotals = (await admin.get_json(f"/bills/{MARCH}"))["by_cost_centre"]
    report_rows = (await admin.get_json("/reports/overview"))["cost_centres"]
    csv_rows = [
        row
        for path in (f"/bills/{MARCH}/csv", "/reports/orders.csv")
        for row in read_csv(await admin.client.get(path))
    ]
    names = [item["name"]["en"] for item in subtotals + report_rows] + [
        row["Cost centre"] for row in csv_rows
    ]
    assert names == ["Commercial"] * 4

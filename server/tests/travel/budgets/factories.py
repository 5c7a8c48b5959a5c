from dev.api_client import update_employee
from tests.factories import create_cost_centre, list_notification_titles

PATH = "/admin/cost-centres"


async def create_budget(admin, budget_fen, *members):
    """Return a cost centre named Sales, to which `members` are assigned."""
    cost_centre = await create_cost_centre(admin, name="Sales", monthly_budget_fen=budget_fen)
    for member in members:
        await update_employee(admin, member, cost_centre_id=cost_centre["id"])
    return cost_centre


async def update_budget(admin, cost_centre, budget_fen):
    await admin.send_json(
        "PUT", f"{PATH}/{cost_centre['id']}", cost_centre | {"monthly_budget_fen": budget_fen}
    )


async def get_usage(admin):
    """Return the spent and pending amounts of the company's only cost centre."""
    [row] = await admin.get_json(PATH)
    return row["spent_fen"], row["pending_fen"]


async def list_budget_alerts(member):
    return [title for title in await list_notification_titles(member) if "budget" in title]


def build_violation(*, remaining_fen, actual_fen):
    return {
        "kind": "budget",
        "cost_centre_name": "Sales",
        "remaining_fen": remaining_fen,
        "actual_fen": actual_fen,
    }

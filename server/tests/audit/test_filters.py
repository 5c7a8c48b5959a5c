import pytest

from dev.api_client import decide_approval, update_employee
from farelane.audit.actions import CATEGORY_BY_ACTION, AuditAction
from tests import factories
from tests.audit.factories import AUDIT_PATH, list_actions
from tests.billing.factories import set_time
from tests.factories import deactivate_employee
from tests.responses import list_invalid_fields


def test_every_action_has_a_category():
    assert set(CATEGORY_BY_ACTION) == set(AuditAction)


async def test_category_limits_the_entries(admin, approver, traveller):
    await factories.update_policy(admin, meal_max_diner_count=4)
    await decide_approval(approver, await factories.create_trip(traveller))

    assert await list_actions(admin, category="policy") == ["policy_updated"]


async def test_actor_limits_the_entries(admin, approver, traveller):
    await factories.update_policy(admin, meal_max_diner_count=4)
    await decide_approval(approver, await factories.create_trip(traveller))

    assert await list_actions(admin, actor_id=approver.id) == ["request_approved"]


async def test_leaver_limits_the_entries_to_their_actions_and_their_record(admin, approver, traveller):
    for member in (approver, traveller):
        await update_employee(admin, member, name="Renamed")
    await decide_approval(approver, await factories.create_trip(traveller))
    await deactivate_employee(admin, approver)

    actions = await list_actions(admin, employee_id=approver.id)

    assert actions == ["employee_deactivated", "request_approved", "employee_updated"]


async def test_dates_are_inclusive_in_the_companys_time_zone(server, admin):
    for beijing_time in ("2027-03-01T23:59", "2027-03-02T00:00", "2027-03-02T23:59", "2027-03-03T00:00"):
        await set_time(server, beijing_time)
        await factories.create_cost_centre(admin, beijing_time)

    entries = await factories.list_items(admin, AUDIT_PATH, start_date="2027-03-02", end_date="2027-03-02")

    assert [entry["subject_name"]["en"] for entry in entries] == ["2027-03-02T23:59", "2027-03-02T00:00"]


@pytest.mark.parametrize("end_date", ["2027-03-01", "9999-12-31"])
async def test_end_date_before_the_start_or_out_of_range_is_refused(admin, end_date):
    response = await admin.client.get(AUDIT_PATH, params={"start_date": "2027-03-02", "end_date": end_date})

    assert list_invalid_fields(response) == ["end_date"]

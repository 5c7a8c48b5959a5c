from tests.responses import get_error, list_invalid_fields, send_request

VIEW_FORM = {"name": "Hotels", "definition": {"period": "last_month", "travel_types": ["hotel"]}}


async def test_saved_view_keeps_its_relative_period_and_filters(admin):
    await admin.send_json("POST", "/reports/views", VIEW_FORM)

    [view] = await admin.get_json("/reports/views")

    assert view["definition"].items() >= VIEW_FORM["definition"].items()


async def test_edit_replaces_the_definition(admin):
    view = await admin.send_json("POST", "/reports/views", VIEW_FORM)

    form = VIEW_FORM | {"definition": {"group_by": "route"}}
    await admin.send_json("PUT", f"/reports/views/{view['id']}", form)

    [view] = await admin.get_json("/reports/views")
    assert (view["definition"]["group_by"], view["definition"]["travel_types"]) == ("route", [])


async def test_deleted_view_leaves_the_list(admin):
    view = await admin.send_json("POST", "/reports/views", VIEW_FORM)

    await admin.send_json("DELETE", f"/reports/views/{view['id']}")

    assert await admin.get_json("/reports/views") == []


async def test_duplicate_name_is_a_field_error(admin):
    await admin.send_json("POST", "/reports/views", VIEW_FORM)

    assert list_invalid_fields(await send_request(admin, "POST", "/reports/views", VIEW_FORM)) == ["name"]


async def test_view_is_private_to_its_author(admin, approver):
    view = await approver.send_json("POST", "/reports/views", VIEW_FORM)

    response = await send_request(admin, "DELETE", f"/reports/views/{view['id']}")

    assert (await admin.get_json("/reports/views"), get_error(response)) == ([], (404, "not_found"))

"""Replaces one field at a time of each route's valid request, so that the other fields pass validation."""

from dataclasses import replace

from tests.access.valid_requests import get_operation
from tests.routes import API

EXTREME_TEXTS = ["a\x00b", "\ud800", "", "\r\n{0}%\\'\u202e\U0010ffff", "ﬃ" * 200]
EXTREME_VALUES_BY_TYPE = {
    "string": EXTREME_TEXTS,
    "integer": [-(2**63) - 1, 2**31, 2**63, 10**400],
    "number": [float("nan"), float("inf"), 10**400, 90, -180],
    "date": ["0001-01-01", "9999-12-31", "2000-01-01", "2100-01-01"],
    "time": ["23:59:59.999999", "00:00+23:59"],
}
EXTREME_VALUES_BY_FIELD = {
    "group_key": ["0000-00", "9999-12"],
    "month": ["2000-01", "2999-12"],
    "offer_id": [f"{'0' * 32}.{'9' * 30}"],
}


def list_field_values(schema, name, current):
    """Return the copies of `current` in which one leaf of `schema` has an extreme value."""
    if "$ref" in schema:
        schema = API.openapi()["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if "anyOf" in schema:
        return [value for option in schema["anyOf"] for value in list_field_values(option, name, current)]
    if "properties" in schema:
        current = current or {}
        return [
            current | {field: value}
            for field, field_schema in schema["properties"].items()
            for value in list_field_values(field_schema, field, current.get(field))
        ]
    if "items" in schema:
        return [[value] for value in list_field_values(schema["items"], name, (current or [None])[0])]
    if "enum" in schema:
        return []
    type_name = schema.get("format", schema.get("type"))
    return EXTREME_VALUES_BY_TYPE.get(type_name, []) + EXTREME_VALUES_BY_FIELD.get(name, [])


def list_extreme_requests(request, *, adds_parameters):
    operation = get_operation(request.route)
    requests = []
    for parameter in operation.get("parameters", []):
        location, name = parameter["in"], parameter["name"]
        if location != "header" and (adds_parameters or name in request.query):
            values = list_field_values(parameter["schema"], name, None)
            requests += [
                replace(request, **{location: getattr(request, location) | {name: v}}) for v in values
            ]
    if content := operation.get("requestBody", {}).get("content", {}).get("application/json"):
        requests += [
            replace(request, body=body) for body in list_field_values(content["schema"], "", request.body)
        ]
    return requests


async def test_no_extreme_value_causes_a_server_error(sender):
    async def send_requests(route):
        for index, valid_request in enumerate(sender.list_valid_requests(route)):
            for request in [*list_extreme_requests(valid_request, adds_parameters=index == 0), valid_request]:
                await sender.send_request(request)

    await sender.send_to_every_route(send_requests)

    assert sender.list_problems() == []

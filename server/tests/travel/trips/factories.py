from tests.factories import book_items, build_trip_form

PLAN_FIELDS = ["origin_city_id", "destination_city_ids", "start_date", "end_date"]


def build_plan_form(member, **fields):
    form = build_trip_form(member)
    return {name: form[name] for name in PLAN_FIELDS} | fields


def build_change_form(member, **fields):
    """By default, extend the trip of `create_trip` by two days and ¥1,000."""
    return build_plan_form(member, end_date="2027-03-09", budget_fen=4000_00) | fields


async def request_change(member, trip, **fields):
    return await member.send_json("PUT", f"/trips/{trip['id']}/change", build_change_form(member, **fields))


async def get_proposal(member, trip):
    return await member.get_json(f"/trips/{trip['id']}/proposal")


async def book_whole_trip(member, trip):
    items = [
        {"offer_id": view["id"], "price_fen": view["offer"]["price_fen"], "is_connection": index > 0}
        for item in (await get_proposal(member, trip))["items"]
        for index, view in enumerate(item["options"][0]["offers"])
    ]
    return await book_items(member, items)

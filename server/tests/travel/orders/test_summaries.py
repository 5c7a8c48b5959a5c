from tests.factories import book_flight, book_train, list_ids, list_items


async def test_summary_agrees_with_the_order(admin):
    order = await book_flight(admin)

    [summary] = await list_items(admin, "/orders/summaries")

    fields = summary.keys() - {"starts_at", "ends_at", "in_policy"}
    assert {name: summary[name] for name in fields} == {name: order[name] for name in fields}


async def test_summaries_omit_a_colleagues_order(admin, colleague):
    await book_flight(colleague)

    assert await list_ids(admin, "/orders/summaries") == []


async def test_summaries_are_filtered_by_type(admin):
    await book_flight(admin)
    train = await book_train(admin)

    assert await list_ids(admin, "/orders/summaries", type="train") == [train["id"]]

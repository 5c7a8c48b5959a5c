from datetime import timedelta

import pytest

from dev.api_client import refund_order
from tests.factories import book_flight, list_items, rate_order
from tests.responses import get_error, list_invalid_fields, send_request


async def put_rating(member, order, score=4):
    return await send_request(member, "PUT", f"/orders/{order['id']}/rating", {"score": score})


async def test_employee_reads_the_contacts_that_the_admin_set(admin, colleague):
    form = {"hotline": "４００-820 1234", "email": "Help@acme.example"}
    await admin.send_json("PUT", "/admin/support-contacts", form)

    assert await colleague.get_json("/support/contacts") == {
        "hotline": "400-820 1234",
        "hotline_url": "tel:4008201234",
        "email": "help@acme.example",
        "email_url": "mailto:help@acme.example",
    }


async def test_invalid_contacts_are_refused(admin):
    response = await send_request(
        admin, "PUT", "/admin/support-contacts", {"hotline": "call us", "email": "x"}
    )

    assert list_invalid_fields(response) == ["email", "hotline"]


async def test_order_cannot_be_rated_before_it_ends(admin):
    order = await book_flight(admin)

    assert await admin.get_json(f"/orders/{order['id']}/rating") == {"rating": None, "can_rate": False}
    assert get_error(await put_rating(admin, order)) == (409, "order_not_finished")


async def test_refunded_order_cannot_be_rated(admin, clock):
    order = await refund_order(admin, await book_flight(admin))
    clock.advance(timedelta(days=10))

    assert get_error(await put_rating(admin, order)) == (409, "order_not_finished")


async def test_only_the_traveller_rates(admin, colleague, clock):
    order = await book_flight(colleague)
    clock.advance(timedelta(days=10))

    assert get_error(await put_rating(admin, order)) == (403, "forbidden")


@pytest.mark.parametrize("score", [0, 6, 4.5])
async def test_score_outside_the_scale_is_refused(admin, score):
    assert list_invalid_fields(await put_rating(admin, await book_flight(admin), score)) == ["score"]


async def test_second_rating_replaces_the_first(server, admin):
    order = await book_flight(admin)
    await rate_order(server, admin, order, score=1)

    await rate_order(server, admin, order, score=5)

    assert [item["score"] for item in await list_items(admin, "/admin/ratings")] == [5]


async def test_admin_sees_a_suppliers_summary(server, admin, colleague):
    order = await book_flight(colleague)
    await rate_order(server, colleague, order, score=2, comment="Late")
    await rate_order(server, admin, await book_flight(admin), score=5)
    supplier = order["offer"]["supplier"]

    summaries = await admin.get_json("/admin/ratings/suppliers")

    assert summaries == [
        {
            "supplier_id": supplier["id"],
            "supplier_name": supplier["name"],
            "travel_type": "flight",
            "average_score": 3.5,
            "rating_count": 2,
            "comment_count": 1,
            "score_counts": [0, 1, 0, 0, 1],
        }
    ]


async def test_admin_lists_only_the_ratings_with_a_comment(server, admin, colleague):
    order = await book_flight(colleague)
    await rate_order(server, colleague, order, score=2, comment="Late")
    await rate_order(server, admin, await book_flight(admin), score=5)
    supplier = order["offer"]["supplier"]

    comments = await list_items(admin, "/admin/ratings", supplier_id=supplier["id"], requires_comment=True)

    assert [(item["traveller"]["id"], item["comment"]) for item in comments] == [(colleague.id, "Late")]

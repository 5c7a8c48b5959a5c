from tests.factories import create_ticket
from tests.responses import get_error, send_request


async def create_closed_ticket(member):
    ticket = await create_ticket(member)
    return await member.send_json("POST", f"/tickets/{ticket['id']}/close")


async def put_rating(member, ticket, score, comment=""):
    body = {"score": score, "comment": comment}
    return await send_request(member, "PUT", f"/tickets/{ticket['id']}/rating", body)


async def test_staff_read_the_rating_of_a_closed_ticket(admin, colleague):
    ticket = await create_closed_ticket(colleague)

    await put_rating(colleague, ticket, 4, "Quick")

    detail = await admin.get_json(f"/tickets/{ticket['id']}")
    assert (detail["rating_score"], detail["rating_comment"], detail["can_rate"]) == (4, "Quick", False)


async def test_open_ticket_cannot_be_rated(colleague):
    response = await put_rating(colleague, await create_ticket(colleague), 4)

    assert get_error(response) == (409, "ticket_not_closed")


async def test_summary_averages_the_latest_rating_of_each_rated_ticket(admin, colleague):
    first, second, _ = [await create_closed_ticket(colleague) for _ in range(3)]
    await put_rating(colleague, first, 1)
    await put_rating(colleague, first, 5, "Solved")
    await put_rating(colleague, second, 4)

    summary = await admin.get_json("/admin/ratings/tickets")

    assert summary == {
        "average_score": 4.5,
        "rating_count": 2,
        "comment_count": 1,
        "score_counts": [0, 0, 0, 1, 1],
    }


async def test_summary_without_ratings_has_a_count_of_zero(admin):
    assert (await admin.get_json("/admin/ratings/tickets"))["rating_count"] == 0

from dev.api_client import refund_order
from tests.factories import book_flight, book_train
from tests.responses import list_ledger_entries


async def test_train_is_ticketed_with_the_preferred_seat(admin):
    order = await book_train(admin, seat_preference="window", mail_to_company=True)

    assert (order["status"], order["net_cost_fen"], order["mail_to_company"]) == ("ticketed", 553_00, True)
    assert order["booking"]["seat"]["number"][-1] in "AF"


async def test_mail_to_company_is_ignored_for_a_flight(admin):
    assert (await book_flight(admin, mail_to_company=True))["mail_to_company"] is False


async def test_train_refund_posts_the_quoted_fee(admin):
    order = await refund_order(admin, await book_train(admin))

    assert list_ledger_entries(order) == [("charge", 553_00), ("refund", -553_00), ("supplier_fee", 27_50)]

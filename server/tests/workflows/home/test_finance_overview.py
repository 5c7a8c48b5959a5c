from tests.billing.factories import close_month_early
from tests.expenses.factories import create_approved_claim


async def test_overview_counts_the_work_that_waits_for_finance(server, admin, finance, colleague):
    claim = await create_approved_claim(colleague, admin)
    await close_month_early(server, admin)

    assert await finance.get_json("/admin/finance-overview") == {
        "payable_claim_count": 1,
        "payable_fen": claim["reimbursable_fen"],
        "unissued_bill_count": 1,
        "unissued_fen": 553_00,
        "unreceived_batch_count": 1,
    }

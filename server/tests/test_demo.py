from dev.api_client import load_member, sign_in
from dev.demo import ADMIN, TRAVELLER, seed_demo_company


async def test_demo_company_has_closed_bills_a_disruption_and_claimable_invoices(server):
    await seed_demo_company(server)
    await server.run_jobs()

    admin = await load_member(await sign_in(server, ADMIN.email))
    traveller = await load_member(await sign_in(server, TRAVELLER.email))
    closed_bills = [bill for bill in await admin.get_json("/bills") if bill["status"] != "preview"]
    assert len(closed_bills) >= 3
    assert len((await traveller.get_json("/home"))["disruptions"]) == 1
    credit_code = (await traveller.get_json("/me"))["profile"]["invoice_title"]["credit_code"]
    receipts = (await traveller.get_json("/receipts"))["items"]
    assert {receipt["invoice"]["buyer_tax_id"] for receipt in receipts} == {credit_code}

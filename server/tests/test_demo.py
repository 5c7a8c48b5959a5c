from dev.api_client import load_member, sign_in
from dev.demo import ADMIN, seed_demo_company


async def test_demo_company_has_closed_bills(server):
    await seed_demo_company(server)

    admin = await load_member(await sign_in(server, ADMIN.email))
    closed_bills = [bill for bill in await admin.get_json("/bills") if bill["status"] != "preview"]
    assert len(closed_bills) >= 3

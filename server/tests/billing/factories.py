import io
from datetime import datetime

from pypdf import PdfReader

from dev.api_client import book_offer
from farelane.billing.accounts import lock_account
from farelane.billing.jobs import settle_accounts
from farelane.billing.settlement import close_open_month
from tests.factories import add_sign_in, find_flight, find_train

MARCH, APRIL, MAY = "2027-03", "2027-04", "2027-05"
CREDIT_CODE = "91110000600037341L"
MAILING_ADDRESS = {"recipient": "王芳", "phone": "010-8888 6666", "address": "北京市海淀区中关村大街1号"}
TRACKING_FORM = {"carrier": "SF Express", "tracking_number": "SF1234567890123"}


async def set_time(server, beijing_time, *members):
    """Set the clock, and sign `members` in again, because a token expires after 30 days."""
    server.clock.set_now(datetime.fromisoformat(f"{beijing_time}+08:00"))
    async with server.runtime.sessions.begin() as session:
        for member in members:
            member.client.headers.update(add_sign_in(session, server, member.email))


async def settle_at(server, beijing_time, *members):
    await set_time(server, beijing_time, *members)
    await settle_accounts(server.runtime)


async def settle_march(server, *members):
    await settle_at(server, "2027-04-01T00:01", *members)


async def close_month_early(server, admin):
    """Make a bill and a ticket batch without moving the clock, so that offers and quotes stay valid."""
    await book_train_on(admin, f"2027-03-{10 + len(await admin.get_json('/bills'))}", mail_to_company=True)
    company_id = (await admin.get_json("/admin/company"))["id"]
    async with server.runtime.sessions.begin() as session:
        billing = await lock_account(session, company_id)
        await close_open_month(session, billing, now=billing.next_settlement_at)


async def book_flight_on(member, departure_date, price_fen=800_00):
    return await book_offer(member, await find_flight(member, price_fen, departure_date=departure_date))


async def book_train_on(member, departure_date, **fields):
    return await book_offer(member, await find_train(member, departure_date=departure_date), **fields)


def build_settings_form(**changes):
    return {
        "settlement_day": 1,
        "legal_name": "北京星河科技有限公司",
        "credit_code": CREDIT_CODE,
        "mailing_address": MAILING_ADDRESS,
    } | changes


async def update_billing_settings(admin, **changes):
    return await admin.send_json("PUT", "/admin/billing-settings", build_settings_form(**changes))


async def list_bill_totals(admin):
    return [(bill["month"], bill["status"], bill["total_fen"]) for bill in await admin.get_json("/bills")]


async def list_invoice_numbers(admin):
    """Return the numbers of the closed bills, oldest first."""
    bills = reversed(await admin.get_json("/bills"))
    return [bill["invoice_number"] for bill in bills if bill["status"] != "preview"]


async def list_line_amounts(admin, month, **parameters):
    page = await admin.get_json(f"/bills/{month}/lines", **parameters)
    return [line["amount_fen"] for line in page["items"]]


async def download_file(admin, path, language="en"):
    response = await admin.client.get(path, headers={"Accept-Language": language})
    assert response.status_code == 200, response.text
    return response


def read_pdf_pages(content):
    """Return each page's text without whitespace, which text extraction places unreliably."""
    return ["".join(page.extract_text().split()) for page in PdfReader(io.BytesIO(content)).pages]

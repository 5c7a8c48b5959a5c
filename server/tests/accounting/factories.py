from collections import Counter

from tests.billing.factories import MARCH, download_file
from tests.responses import send_request
from tests.workbooks import read_workbook

EXPORTS_PATH = "/admin/voucher-exports"


async def post_export(admin, source, month=MARCH, **fields):
    return await send_request(admin, "POST", EXPORTS_PATH, {"source": source, "month": month} | fields)


async def create_export(admin, source, month=MARCH, **fields):
    return await admin.send_json("POST", EXPORTS_PATH, {"source": source, "month": month} | fields)


async def download_export(admin, export, layout="generic", language="en"):
    return (
        await download_file(admin, f"{EXPORTS_PATH}/{export['id']}/file?layout={layout}", language)
    ).content


async def sum_export(admin, export, heading="Account"):
    """Return the debits less the credits, in fen, for each value of the column `heading`."""
    balances = Counter()
    for row in read_workbook(await download_export(admin, export)):
        balances[row[heading]] += round(100 * ((row["Debit (CNY)"] or 0) - (row["Credit (CNY)"] or 0)))
    return dict(balances)


async def save_code(admin, key, code):
    return await admin.send_json("PUT", "/admin/account-mapping", {"key": key, "code": code})

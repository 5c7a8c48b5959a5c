"""The demo company's allowances, rates and categories, and a traveller's receipts."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import date, timedelta

from dev.api_client import Member, read_json
from dev.demo_organisation import BEIJING, CREDIT_CODES
from dev.invoices.formats import create_ofd, create_pdf
from dev.invoices.sample import SampleInvoice
from farelane.expenses.documents.invoice import InvoiceKind

PER_DIEM = {
    "daily_fen": {"tier_1": 180_00, "tier_2": 150_00, "tier_3": 120_00, "outside_mainland": 400_00},
    "day_counting": "noon_cutoff",
    "breakfast_deduction_percent": 20,
    "lunch_deduction_percent": 40,
    "dinner_deduction_percent": 40,
}
# Invented, not market rates.
EXCHANGE_RATES = {"USD": "7.1", "EUR": "7.85", "HKD": "0.91", "JPY": "0.0476"}


async def add_claim_options(admin: Member, today: date) -> None:
    allowances = {"per_diem": PER_DIEM, "mileage_fen_per_km": 1_20}
    await admin.send_json("PUT", "/admin/policy", await admin.get_json("/policy") | allowances)
    for name, is_tax_deductible in [("Conference fee", True), ("Client entertainment", False)]:
        category = {"name": name, "is_tax_deductible": is_tax_deductible}
        await admin.send_json("POST", "/admin/expense-categories", category)
    for currency, yuan_per_unit in EXCHANGE_RATES.items():
        rate = {"currency": currency, "yuan_per_unit": yuan_per_unit, "valid_from": f"{today:%Y-%m}-01"}
        await admin.send_json("PUT", "/admin/exchange-rates", rate)


async def add_bank_accounts(members: Iterable[Member]) -> None:
    for index, member in enumerate(members):
        name = (await member.get_json("/me"))["profile"]["name"]
        form = {"holder_name": name, "number": f"62258800000{index + 1:05}", "bank_name": "招商银行"}
        await member.send_json("PUT", "/me/bank-account", form)


async def fill_inbox(traveller: Member, today: date) -> None:
    hotel = SampleInvoice(
        issue_date=today - timedelta(days=2), buyer_name=BEIJING, buyer_tax_id=CREDIT_CODES[BEIJING]
    )
    ride = replace(
        hotel,
        kind=InvoiceKind.ORDINARY,
        number="27312000000012345679",
        seller_name="上海畅行出行科技有限公司",
        item_name="*运输服务*客运服务费",
        net_fen=53_40,
        tax_fen=1_60,
        rate_percent=3,
    )
    for content in (create_pdf(hotel), create_ofd(ride)):
        read_json(await traveller.client.post("/receipts", files={"file": content}))

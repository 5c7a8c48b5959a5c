"""Seeded properties of vouchers: over generated subtotals, and over generated months through the API."""

import random
from collections import Counter
from datetime import date
from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.api_client import book_offer, refund_order, update_employee
from farelane.accounting import vouchers
from farelane.accounting.mapping import AccountMapping
from farelane.expenses.documents.invoice import InvoiceKind
from farelane.expenses.models import ExpenseCategory
from tests.accounting.factories import create_export, sum_export
from tests.billing.factories import MARCH, book_flight_on, book_train_on, download_file, settle_march
from tests.expenses.factories import create_approved_claim, create_invoice_item, post_payment
from tests.factories import create_cost_centre, find_flight
from tests.workbooks import read_workbook
from tests.workflows.organisation.factories import create_legal_entity

DAY = date(2027, 3, 31)
IDS = st.sampled_from([UUID(int=index) for index in range(3)])
SPENDS = st.builds(
    vouchers.Spend,
    cost_centre_id=IDS,
    user_id=IDS,
    cost_centre_code=st.just("A"),
    category_key=st.sampled_from(ExpenseCategory),
    gross_fen=st.integers(-(10**10), 10**10),
    tax_fen=st.integers(-(10**9), 10**9),
)
MAPPINGS = st.sampled_from([{}, {"account:input_vat": "", "account:estimated_vat": ""}]).map(AccountMapping)


@pytest.mark.parametrize(
    "generate_vouchers", [vouchers.generate_bill_vouchers, vouchers.generate_claim_vouchers]
)
@given(st.lists(SPENDS), MAPPINGS)
def test_each_voucher_balances_and_the_payables_equal_the_gross(generate_vouchers, spends, mapping):
    postings_by_voucher = [voucher.postings for voucher in generate_vouchers(spends, mapping, DAY)]

    assert all(sum(posting.amount_fen for posting in postings) == 0 for postings in postings_by_voucher)
    payables = [
        row for postings in postings_by_voucher for row in postings if row.account_code in ("2202", "2241")
    ]
    assert -sum(row.amount_fen for row in payables) == sum(spend.gross_fen for spend in spends)


@given(st.integers(0, 450), st.integers(1, 10**8))
def test_payment_vouchers_balance_for_any_number_of_payees(payee_count, amount_fen):
    payments = [
        vouchers.Payment(paid_on=DAY, employee_number="", employee_name="", amount_fen=amount_fen)
    ] * payee_count

    result = list(vouchers.generate_payment_vouchers(payments, AccountMapping({})))

    assert all(sum(posting.amount_fen for posting in voucher.postings) == 0 for voucher in result)
    assert -sum(voucher.postings[-1].amount_fen for voucher in result) == payee_count * amount_fen


async def add_random_order(generator, member, day):
    departure_date = f"2027-03-{day:02}"
    if generator.random() < 0.3:
        order = await book_train_on(member, departure_date)
    elif points := min(19, (await member.get_json("/me"))["profile"]["points_balance"]):
        offer = await find_flight(member, 900_00, departure_date=departure_date)
        order = await book_offer(member, offer, points_spent=points)
    else:
        order = await book_flight_on(member, departure_date)
    if generator.random() < 0.4:
        await refund_order(member, order)


async def add_random_claim(generator, member, admin):
    net_fen = generator.randint(1, 900_00)
    item = await create_invoice_item(
        member,
        kind=generator.choice([InvoiceKind.SPECIAL, InvoiceKind.ORDINARY]),
        number=str(generator.randrange(10**19, 10**20)),
        net_fen=net_fen,
        tax_fen=net_fen * 6 // 100,
    )
    claim = await create_approved_claim(
        member, admin, items=[item | {"amount_fen": generator.randint(1, 900_00)}]
    )
    return (await post_payment(admin, claim)).json() if generator.random() < 0.5 else claim


@pytest.mark.parametrize("seed", range(3))
async def test_vouchers_equal_the_bill_plus_the_claims(server, admin, traveller, colleague, seed):
    generator = random.Random(seed)
    entity, cost_centre = await create_legal_entity(admin), await create_cost_centre(admin)
    await update_employee(admin, colleague, legal_entity_id=entity["id"], cost_centre_id=cost_centre["id"])
    claims = []
    for day in range(5, 12):
        await add_random_order(generator, generator.choice([traveller, colleague]), day)
        claims.append(await add_random_claim(generator, generator.choice([traveller, colleague]), admin))
    await settle_march(server, admin)

    balances = Counter()
    for pending in (await admin.get_json("/admin/month-end"))["pending_vouchers"]:
        export = await create_export(admin, **pending)
        assert set((await sum_export(admin, export, "Voucher")).values()) <= {0}
        balances.update(await sum_export(admin, export))

    bill_fen = (await admin.get_json(f"/bills/{MARCH}"))["total_fen"]
    claim_fen = sum(claim["reimbursable_fen"] for claim in claims)
    paid_fen = sum(claim["reimbursable_fen"] for claim in claims if claim["status"] == "paid")
    assert balances["660201"] + balances["22210101"] + balances["222103"] == bill_fen + claim_fen
    assert (balances["2202"], balances["2241"], balances["1002"]) == (
        -bill_fen,
        paid_fen - claim_fen,
        -paid_fen,
    )
    assert balances["22210101"] == sum(claim["items"][0]["tax_fen"] for claim in claims)
    for row in read_workbook((await download_file(admin, f"/bills/{MARCH}/xlsx")).content):
        assert round(row["Net (CNY)"] + row["Estimated input VAT (CNY)"], 2) == row["Amount (CNY)"]

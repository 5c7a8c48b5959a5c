"""Turns subtotals into balanced vouchers. Summaries are in Chinese, the language of the books."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date
from itertools import groupby
from uuid import UUID

from farelane.accounting.mapping import Account, AccountMapping
from farelane.ledger.labels import SPEND_CATEGORY_NAMES

MAX_PAYEE_COUNT_PER_VOUCHER = 200


@dataclass(frozen=True, slots=True)
class Posting:
    summary: str
    account_code: str
    # Positive for a debit, and negative for a credit.
    amount_fen: int
    cost_centre_code: str = ""
    employee_number: str = ""
    employee_name: str = ""
    supplier_code: str = ""


@dataclass(frozen=True, slots=True)
class Voucher:
    voucher_date: date
    postings: list[Posting]


@dataclass(frozen=True, slots=True, kw_only=True)
class Spend:
    """The sum of a bill's lines or of claims' items, for one cost centre and category."""

    cost_centre_id: UUID | None
    cost_centre_code: str
    # An `ExpenseCategory`, or the id of the company's category that `category_name` names.
    category_key: str
    category_name: str | None = None
    gross_fen: int
    tax_fen: int
    # Set for claims only.
    user_id: UUID | None = None
    employee_number: str = ""
    employee_name: str = ""


@dataclass(frozen=True, slots=True, kw_only=True)
class Payment:
    paid_on: date
    employee_number: str
    employee_name: str
    amount_fen: int


def list_spend_postings(
    spends: Sequence[Spend], mapping: AccountMapping, *, vat_account: Account, creditor: Posting
) -> list[Posting]:
    """Debit the expenses and the tax, and credit their sum to `creditor`. Zero amounts are omitted."""
    vat_code = mapping.get_account(vat_account)
    postings = [
        Posting(
            f"{creditor.summary} {spend.category_name or SPEND_CATEGORY_NAMES[spend.category_key].zh}",
            mapping.get_expense_account(cost_centre_id=spend.cost_centre_id, category_key=spend.category_key),
            spend.gross_fen - (spend.tax_fen if vat_code else 0),
            cost_centre_code=spend.cost_centre_code,
        )
        for spend in spends
    ]
    if vat_code:
        vat_name = "预估进项税额" if vat_account is Account.ESTIMATED_VAT else "进项税额"
        postings.append(
            Posting(f"{creditor.summary} {vat_name}", vat_code, sum(spend.tax_fen for spend in spends))
        )
    postings.append(replace(creditor, amount_fen=-sum(spend.gross_fen for spend in spends)))
    return [posting for posting in postings if posting.amount_fen]


def generate_bill_vouchers(spends: Iterable[Spend], mapping: AccountMapping, day: date) -> Iterator[Voucher]:
    """Yield one voucher a cost centre. `spends` is sorted by cost centre."""
    creditor = Posting(
        f"{day:%Y-%m} 差旅账单",
        mapping.get_account(Account.SUPPLIER_PAYABLE),
        0,
        supplier_code=mapping.get_account(Account.SUPPLIER),
    )
    for _, group in groupby(spends, lambda spend: spend.cost_centre_id):
        if postings := list_spend_postings(
            [*group], mapping, vat_account=Account.ESTIMATED_VAT, creditor=creditor
        ):
            yield Voucher(day, postings)


def generate_claim_vouchers(spends: Iterable[Spend], mapping: AccountMapping, day: date) -> Iterator[Voucher]:
    """Yield one voucher an employee. `spends` is sorted by employee."""
    for _, group in groupby(spends, lambda spend: spend.user_id):
        own_spends = list(group)
        name, number = own_spends[0].employee_name, own_spends[0].employee_number
        payable_code = mapping.get_account(Account.EMPLOYEE_PAYABLE)
        creditor = Posting(
            f"{day:%Y-%m} 报销 {name}", payable_code, 0, employee_number=number, employee_name=name
        )
        yield Voucher(
            day, list_spend_postings(own_spends, mapping, vat_account=Account.INPUT_VAT, creditor=creditor)
        )


def generate_payment_vouchers(payments: Iterable[Payment], mapping: AccountMapping) -> Iterator[Voucher]:
    """Yield one voucher a day, or more on a day with many payees. `payments` is sorted by day."""
    for day, group in groupby(payments, lambda payment: payment.paid_on):
        debits = [
            Posting(
                f"支付报销款 {payment.employee_name}",
                mapping.get_account(Account.EMPLOYEE_PAYABLE),
                payment.amount_fen,
                employee_number=payment.employee_number,
                employee_name=payment.employee_name,
            )
            for payment in group
        ]
        for start in range(0, len(debits), MAX_PAYEE_COUNT_PER_VOUCHER):
            part = debits[start : start + MAX_PAYEE_COUNT_PER_VOUCHER]
            total_fen = sum(debit.amount_fen for debit in part)
            yield Voucher(day, [*part, Posting("支付报销款", mapping.get_account(Account.BANK), -total_fen)])

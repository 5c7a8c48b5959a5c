"""The deductible input VAT of a claim's items. It is zero wherever the rule is unsettled."""

from collections import Counter

from farelane.expenses.documents.invoice import Invoice, InvoiceKind
from farelane.expenses.models import ClaimFlag, ClaimItem, ExpenseCategory
from farelane.ledger.input_vat import calculate_transport_vat

DEDUCTIBLE_CATEGORIES = (
    ExpenseCategory.FLIGHT,
    ExpenseCategory.HOTEL,
    ExpenseCategory.TRAIN,
    ExpenseCategory.CAR,
)
DISQUALIFYING_FLAGS = {ClaimFlag.BUYER_MISMATCH, ClaimFlag.OTHER_PASSENGER}
# Catering, entertainment and daily-life services, which are not deductible even on a special invoice.
EXCLUDED_SERVICE_NAMES = ("餐饮", "娱乐", "居民日常")
TOLL_NAME = "通行费"


def get_deductible_tax(invoice: Invoice) -> int:
    item_name = invoice.item_name or ""
    if invoice.is_international or any(name in item_name for name in EXCLUDED_SERVICE_NAMES):
        return 0
    if invoice.is_refund_fee and invoice.kind is not InvoiceKind.SPECIAL:
        return 0
    if invoice.kind is InvoiceKind.RAIL and invoice.tax_fen is None:
        return calculate_transport_vat(invoice.total_fen or 0)
    if invoice.kind in (InvoiceKind.SPECIAL, InvoiceKind.RAIL, InvoiceKind.AIR) or TOLL_NAME in item_name:
        return invoice.tax_fen or 0
    return 0


def is_deductible(item: ClaimItem) -> bool:
    if item.foreign_amount or DISQUALIFYING_FLAGS.intersection(item.flags):
        return False
    if item.company_category:
        return item.company_category.is_tax_deductible
    return item.category in DEDUCTIBLE_CATEGORIES


def set_input_vat(items: list[ClaimItem]) -> None:
    """The items of one invoice share its tax by their amounts, and never exceed it. `flags` must be set."""
    claimed_fen_by_number = Counter[str]()
    for item in items:
        invoice = item.invoice
        if invoice is None or not invoice.total_fen or not is_deductible(item):
            continue
        tax_fen = max(0, min(get_deductible_tax(invoice), invoice.total_fen))
        before_fen = claimed_fen_by_number[invoice.full_number]
        after_fen = min(before_fen + item.amount_fen, invoice.total_fen)
        claimed_fen_by_number[invoice.full_number] = after_fen
        item.tax_fen = tax_fen * after_fen // invoice.total_fen - tax_fen * before_fen // invoice.total_fen

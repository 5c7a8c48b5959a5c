"""The claim line that an invoice implies."""

import re

from farelane.expenses.documents.invoice import Invoice, InvoiceKind
from farelane.expenses.models import ExpenseCategory
from farelane.expenses.receipts.schemas import ItemSuggestion

CATEGORIES_BY_KIND = {InvoiceKind.RAIL: ExpenseCategory.TRAIN, InvoiceKind.AIR: ExpenseCategory.FLIGHT}
# The first match wins, so specific words precede general ones.
KEYWORDS_BY_CATEGORY = {
    ExpenseCategory.FLIGHT: "机票|航空",
    ExpenseCategory.TRAIN: "火车票|铁路",
    # A room's line often mentions its breakfast (早餐).
    ExpenseCategory.MEAL: "(?<!早)餐",
    ExpenseCategory.HOTEL: "住宿|房费|酒店|宾馆",
    ExpenseCategory.CAR: "客运|旅客运输|出租|网约车|通行费|停车|汽油",
}


def suggest_category(invoice: Invoice) -> ExpenseCategory:
    if invoice.kind in CATEGORIES_BY_KIND:
        return CATEGORIES_BY_KIND[invoice.kind]
    text = invoice.item_name or invoice.seller_name or ""
    matches = (category for category, keywords in KEYWORDS_BY_CATEGORY.items() if re.search(keywords, text))
    return next(matches, ExpenseCategory.OTHER)


def suggest_item(invoice: Invoice) -> ItemSuggestion:
    category = suggest_category(invoice)
    return ItemSuggestion(
        category=category,
        unit_count=(invoice.night_count or 1) if category is ExpenseCategory.HOTEL else 1,
        expense_date=invoice.travel_date or invoice.issue_date,
        amount_fen=invoice.total_fen or None,
        description=invoice.service_number or invoice.seller_name or "",
    )

"""Builds the items that a claimant entered. A draft may be incomplete; a submission may not."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.core.errors import InvalidFieldError
from farelane.core.language import LocalizedText
from farelane.expenses.amounts import calculate_item_amount
from farelane.expenses.caps import calculate_item_cap
from farelane.expenses.duplicates import build_document_lock
from farelane.expenses.models import Claim, ClaimItem, CompanyCategory, ExpenseCategory, Receipt
from farelane.expenses.options.categories import list_company_categories
from farelane.expenses.schemas import ITEM_AMOUNT_OUT_OF_RANGE, MAX_ITEM_FEN, ClaimItemForm
from farelane.policies.schemas import PolicyRules

# A date is in the future only if it has not begun in any time zone.
MAX_UTC_OFFSET = timedelta(hours=14)
RECEIPT_REQUIRED = LocalizedText(en="Add a photo or file of the receipt.", zh="请添加票据的照片或文件。")
UNKNOWN_RECEIPT = LocalizedText(en="Upload this receipt again.", zh="请重新上传该票据。")
FUTURE_DATE = LocalizedText(en="This date is in the future.", zh="日期不能晚于今天。")
UNKNOWN_CATEGORY = LocalizedText(
    en="This category is no longer in use. Choose another.", zh="该费用类型已停用，请重新选择。"
)
NO_MILEAGE_RATE = LocalizedText(en="Your travel policy pays no mileage.", zh="你的差旅政策不含自驾里程补贴。")
DISTANCE_REQUIRED = LocalizedText(en="Enter the distance.", zh="请输入里程。")
NO_EXCHANGE_RATE = LocalizedText(
    en="Your company has no {currency} rate for this date. Enter the yuan amount on your card statement.",
    zh="企业未设置该日期的 {currency} 汇率，请填写银行卡账单上的人民币金额。",
)


async def build_items(
    session: AsyncSession,
    claim: Claim,
    forms: list[ClaimItemForm],
    rules: PolicyRules,
    *,
    locks_files: bool = False,
) -> list[ClaimItem]:
    """`claim.trip` must be set. The items are not added to `session`."""
    receipts, categories = {}, dict[object, CompanyCategory]()
    if receipt_ids := [form.receipt_id for form in forms if form.receipt_id]:
        statement = select(Receipt).where(Receipt.id.in_(receipt_ids), Receipt.user_id == claim.user_id)
        if locks_files:
            lock = build_document_lock(claim.company_id, Receipt.upload_hash)
            statement = statement.add_columns(lock).order_by(Receipt.upload_hash)
        receipts = {receipt.id: receipt for receipt in await session.scalars(statement)}
    if any(form.company_category_id for form in forms):
        categories = {row.id: row for row in await list_company_categories(session, claim.company_id)}
    items = []
    for index, form in enumerate(forms):
        if form.receipt_id and form.receipt_id not in receipts:
            raise InvalidFieldError(f"items.{index}.receipt_id", UNKNOWN_RECEIPT)
        if form.company_category_id and form.company_category_id not in categories:
            raise InvalidFieldError(f"items.{index}.category", UNKNOWN_CATEGORY)
        amount = await calculate_item_amount(session, form, company_id=claim.company_id, rules=rules)
        if amount.amount_fen > MAX_ITEM_FEN:
            raise InvalidFieldError(f"items.{index}.amount_fen", ITEM_AMOUNT_OUT_OF_RANGE)
        item = ClaimItem(
            company_id=claim.company_id,
            claim_id=claim.id,
            line_index=index,
            expense_date=form.expense_date,
            category=form.category,
            company_category_id=form.company_category_id,
            amount_fen=amount.amount_fen,
            foreign_amount=amount.foreign_amount,
            mileage=amount.mileage,
            unit_count=form.unit_count,
            city_id=form.city_id,
            description=form.description,
            receipt_id=form.receipt_id,
            cap_fen=calculate_item_cap(rules, form, claim.trip),
        )
        item.receipt = receipts[form.receipt_id] if form.receipt_id else None
        item.company_category = categories.get(form.company_category_id)
        item.invoice_number = item.invoice.full_number if item.invoice else form.invoice_number
        items.append(item)
    return items


def find_omission(item: ClaimItem, now: datetime) -> tuple[str, LocalizedText] | None:
    """Return the field that keeps `item` from being submitted, and the reason."""
    if item.receipt is None and item.category is not ExpenseCategory.MILEAGE:
        return "receipt_id", RECEIPT_REQUIRED
    if item.expense_date > (now + MAX_UTC_OFFSET).date():
        return "expense_date", FUTURE_DATE
    if item.company_category and item.company_category.is_archived:
        return "category", UNKNOWN_CATEGORY
    if item.amount_fen > 0:
        return None
    if item.mileage:
        return "distance_metres", DISTANCE_REQUIRED if item.mileage.fen_per_km else NO_MILEAGE_RATE
    if item.foreign_amount and item.foreign_amount.yuan_per_unit is None:
        return "amount_fen", NO_EXCHANGE_RATE.interpolate(currency=item.foreign_amount.currency)
    return "amount_fen", ITEM_AMOUNT_OUT_OF_RANGE


def check_completeness(items: list[ClaimItem], now: datetime) -> None:
    for item in items:
        if omission := find_omission(item, now):
            field, reason = omission
            raise InvalidFieldError(f"items.{item.line_index}.{field}", reason)

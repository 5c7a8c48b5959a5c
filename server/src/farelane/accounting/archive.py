"""A ZIP file of the receipts of a month's approved claims, as they are stored, with an index."""

import re
from collections.abc import AsyncIterator
from tempfile import TemporaryFile
from typing import Any
from uuid import UUID
from zipfile import ZipFile

from sqlalchemy import Row, Select, select

from farelane.accounting.models import VoucherSource
from farelane.accounting.sources import build_claim_month_filter
from farelane.companies.models import Company, LegalEntity, User
from farelane.core.csv_files import convert_to_yuan
from farelane.core.downloads import GeneratedDownload, read_chunks
from farelane.core.file_layouts import Column, Record, WorkbookLayout, generate_workbook
from farelane.core.language import Language, LocalizedText
from farelane.core.pagination import generate_pages
from farelane.core.periods import Period
from farelane.expenses.documents.invoice import Invoice
from farelane.expenses.models import Claim, ClaimItem, CompanyCategory, Receipt
from farelane.expenses.receipts.downloads import FILE_EXTENSIONS, generate_chunks
from farelane.ledger.labels import SPEND_CATEGORY_NAMES
from farelane.runtime import Runtime

FILE_NAME = LocalizedText(en="{company} invoices {month}.zip", zh="{company} {month} 发票原件.zip")
INDEX_NAME = "index.xlsx"
INDEX_LAYOUT = WorkbookLayout(
    [
        Column(LocalizedText(en="File", zh="文件"), "path"),
        Column(LocalizedText(en="Claim", zh="报销单号"), "reference"),
        Column(LocalizedText(en="Legal entity", zh="法人主体"), "entity_name"),
        Column(LocalizedText(en="Employee number", zh="工号"), "employee_number"),
        Column(LocalizedText(en="Employee", zh="员工"), "employee_name"),
        Column(LocalizedText(en="Category", zh="费用类型"), "category"),
        Column(LocalizedText(en="Expense date", zh="费用日期"), "expense_date"),
        Column(LocalizedText(en="Invoice number", zh="发票号码"), "invoice_number"),
        Column(LocalizedText(en="Issue date", zh="开票日期"), "issue_date"),
        Column(LocalizedText(en="Seller", zh="销售方"), "seller_name"),
        Column(LocalizedText(en="Buyer tax id", zh="购买方税号"), "buyer_tax_id"),
        Column(LocalizedText(en="Claimed (CNY)", zh="报销金额（元）"), "amount"),
        Column(LocalizedText(en="Net (CNY)", zh="计入费用金额（元）"), "net"),
        Column(LocalizedText(en="Input VAT (CNY)", zh="可抵扣进项税额（元）"), "tax"),
    ]
)


def select_items(company_id: UUID, period: Period) -> Select[*tuple[Any, ...]]:
    return (
        select(
            ClaimItem.id,
            ClaimItem.line_index,
            ClaimItem.category,
            ClaimItem.expense_date,
            ClaimItem.invoice_number,
            ClaimItem.amount_fen,
            ClaimItem.tax_fen,
            Claim.reference,
            CompanyCategory.name.label("category_name"),
            LegalEntity.name.label("entity_name"),
            User.name.label("employee_name"),
            User.employee_number,
            Receipt,
        )
        .join_from(ClaimItem, Claim, Claim.id == ClaimItem.claim_id)
        .join(Receipt, Receipt.id == ClaimItem.receipt_id)
        .join(User, User.id == Claim.user_id)
        .outerjoin(CompanyCategory, CompanyCategory.id == ClaimItem.company_category_id)
        .outerjoin(LegalEntity, LegalEntity.id == Claim.legal_entity_id)
        .where(build_claim_month_filter(company_id, period, VoucherSource.CLAIMS))
    )


def build_path(item: Row[*tuple[Any, ...]]) -> str:
    number = re.sub(r"[^0-9A-Z]", "", item.invoice_number or "")
    stem = "-".join(filter(None, [f"{item.line_index + 1:03}", number]))
    return f"{item.reference}/{stem}.{FILE_EXTENSIONS[item.Receipt.content_type]}"


async def copy_receipts(
    runtime: Runtime, archive: ZipFile, items: Select[*tuple[Any, ...]], language: Language
) -> AsyncIterator[Record]:
    """Add each file to `archive` once, and yield the index's record of each item."""
    path_by_receipt_id: dict[UUID, str] = {}
    async for page in generate_pages(runtime.read_sessions, items, ClaimItem.id):
        for item in page:
            receipt = item.Receipt
            if receipt.id not in path_by_receipt_id:
                path_by_receipt_id[receipt.id] = build_path(item)
                with archive.open(path_by_receipt_id[receipt.id], "w") as member:
                    async for chunk in generate_chunks(runtime, receipt):
                        member.write(chunk)
            invoice = receipt.invoice or Invoice()
            yield item._asdict() | {
                "path": path_by_receipt_id[receipt.id],
                "category": item.category_name or SPEND_CATEGORY_NAMES[item.category].translate(language),
                "issue_date": invoice.issue_date,
                "seller_name": invoice.seller_name,
                "buyer_tax_id": invoice.buyer_tax_id,
                "amount": convert_to_yuan(item.amount_fen),
                "net": convert_to_yuan(item.amount_fen - item.tax_fen),
                "tax": convert_to_yuan(item.tax_fen),
            }


async def generate_archive(
    runtime: Runtime, items: Select[*tuple[Any, ...]], language: Language
) -> AsyncIterator[bytes]:
    with TemporaryFile() as file:
        with ZipFile(file, "w") as archive:
            records = copy_receipts(runtime, archive, items, language)
            index = b"".join([chunk async for chunk in generate_workbook(INDEX_LAYOUT, records, language)])
            archive.writestr(INDEX_NAME, index)
        async for chunk in read_chunks(file):
            yield chunk


def export_archive(
    runtime: Runtime, company: Company, *, month: str, language: Language
) -> GeneratedDownload:
    items = select_items(company.id, Period(month, company.time_zone))
    file_name = FILE_NAME.interpolate(company=company.name, month=month).translate(language)
    return GeneratedDownload(
        generate_archive(runtime, items, language), file_name=file_name, media_type="application/zip"
    )

"""Reads an invoice from the positioned text of a PDF or OFD page."""

import math
import re
from dataclasses import replace

from farelane.expenses.documents import values
from farelane.expenses.documents.invoice import Invoice, InvoiceKind
from farelane.expenses.documents.layout import Page, Span

BUYER, SELLER = "购买方", "销售方"
TAX_ID_LABELS = ["纳税人识别号", "统一社会信用代码"]
AMOUNT = r"-?¥ ?-?[\d,]+\.\d\d"


def search_lines(page: Page, label: str, pattern: str) -> str | None:
    """Return the first group of `pattern` in the first line with `label` that matches."""
    matches = (re.search(pattern, line) for line in page.list_lines(label))
    return next((match[1] for match in matches if match), None)


def read_party_fields(page: Page, labels: list[str]) -> dict[str, str]:
    """Return each party's value. A label belongs to the nearest party caption that is not to its right."""
    captions = [
        (party, span)
        for party in (BUYER, SELLER)
        for is_vertical in (True, False)
        for span in page.find_labels(party, is_vertical=is_vertical)
    ]
    # A long value can touch the vertical caption of the next column.
    column_captions = [
        span
        for caption in (f"{SELLER}信息", SELLER, "密码区", "备注")
        for span in page.find_labels(caption, is_vertical=True)
    ]
    body = Page([glyph for glyph in page.glyphs if not any(glyph in span for span in column_captions)])

    def find_party(label: Span) -> str | None:
        start = label[0]
        distances = [
            (math.hypot(start.left - span[0].left, start.middle - span[0].middle), party)
            for party, span in captions
            if span[0].left < start.right
        ]
        return min(distances)[1] if distances else None

    fields: dict[str, str] = {}
    for span in (span for label in labels for span in body.find_labels(f"{label}:")):
        if party := find_party(span):
            fields.setdefault(party, body.read_right(span))
    return fields


def add_vat_fields(invoice: Invoice, page: Page) -> Invoice:
    sums = search_lines(page, "计", rf"(?<!价税)[合总]\t?计\t?({AMOUNT}.*)") or ""
    net_text, tax_text, *_ = [*re.findall(AMOUNT, sums), None, None]
    item_lines = [line for line in page.list_lines("%") if re.search(r"\d\.\d\d", line)]
    return replace(
        invoice,
        total_fen=values.parse_fen(search_lines(page, "小写", r"小写\)?:?\s*(-?¥?\s?-?[\d,]+\.\d\d)")),
        net_fen=values.parse_fen(net_text),
        tax_fen=values.parse_fen(tax_text),
        tax_rates=values.parse_rates(re.findall(r"(?<![\d.])[\d.]+%", "\n".join(item_lines))),
        item_name=values.parse_name(search_lines(page, "*", r"(\*[\u4e00-\u9fff]+\*[^\t]*)")),
        night_count=values.parse_night_count(item_lines[0]) if item_lines else None,
        passenger_name=values.parse_name(page.read_column("出行人")),
        travel_date=values.parse_date(page.read_column("出行日期")),
    )


def add_rail_fields(invoice: Invoice, page: Page) -> Invoice:
    refund_fee = page.read_field("退票费")
    return replace(
        invoice,
        total_fen=values.parse_fen(refund_fee or page.read_field("票价")),
        is_refund_fee=refund_fee is not None,
        # The name follows the masked identity number.
        passenger_name=values.parse_name(search_lines(page, "****", r"\*{4}[\dX]{4}\s*([^\t\d]+)")),
        travel_date=values.parse_date(search_lines(page, "日", r"(\d{4}年\d+月\d+日)\s*\d+:\d+\s*开")),
        service_number=search_lines(page, "站", r"站\s*([A-Z]?\d{1,4})\s*[^\d\s]+\s*站"),
    )


def add_air_fields(invoice: Invoice, page: Page) -> Invoice:
    return replace(
        invoice,
        total_fen=values.parse_fen(page.read_column("合计")),
        net_fen=values.sum_air_net_fen(page.read_column("票价"), page.read_column("燃油附加费")),
        tax_fen=values.parse_fen(page.read_column("增值税税额")),
        tax_rates=values.parse_rates([page.read_column("增值税税率") or ""]),
        seller_name=values.parse_name(page.read_field("填开单位")),
        passenger_name=values.parse_name(page.read_column("旅客姓名")),
        travel_date=values.parse_date(page.read_column("日期")),
        service_number=values.parse_service_number(page.read_column("航班号")),
        is_international=values.parse_is_international(page.read_field("国内国际标识")),
    )


def read_page_invoice(page: Page) -> Invoice:
    names, tax_ids = read_party_fields(page, ["名称"]), read_party_fields(page, TAX_ID_LABELS)
    invoice = Invoice(
        kind=values.parse_kind(page.text),
        code=values.parse_code(page.read_field("发票代码")),
        number=values.parse_number(page.read_field("发票号码")),
        issue_date=values.parse_date(page.read_field("开票日期", "填开日期")),
        buyer_name=values.parse_name(names.get(BUYER)),
        buyer_tax_id=values.parse_tax_id(tax_ids.get(BUYER)),
        seller_name=values.parse_name(names.get(SELLER)),
        seller_tax_id=values.parse_tax_id(tax_ids.get(SELLER)),
        is_red_letter="被红冲蓝字" in page.text or None,
    )
    match invoice.kind:
        case InvoiceKind.RAIL:
            return add_rail_fields(invoice, page)
        case InvoiceKind.AIR:
            return add_air_fields(invoice, page)
        case _:
            return add_vat_fields(invoice, page)

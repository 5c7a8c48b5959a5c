"""The content of an invoice PDF."""

from collections.abc import Sequence

from farelane.billing.labels import ENTRY_KIND_NAMES
from farelane.billing.pdf_document import GOLD, MARGIN_MM, NAVY, SECONDARY_TEXT_COLOUR, WHITE, Document, Text
from farelane.billing.schemas import BillDetail, BillLineView, Subtotal
from farelane.core.csv_files import convert_to_yuan
from farelane.core.language import Language, LocalizedText

HEADER_HEIGHT_MM = 34
COLUMN_WIDTH_MM = 100
TITLE = LocalizedText(en="Invoice {number}", zh="结算单 {number}")
STATEMENT_TITLE = LocalizedText(en="Statement, part of {number}", zh="对账单（{number} 分主体）")
FOOTER = LocalizedText(en="{title} · Not a tax fapiao", zh="{title} · 本单不是税务发票")
TAGLINE = LocalizedText(en="Corporate travel settlement", zh="企业差旅月度结算")
BILLED_TO = LocalizedText(en="Billed to", zh="结算单位")
CREDIT_CODE = LocalizedText(en="Unified social credit code: {code}", zh="统一社会信用代码：{code}")
TOTAL = LocalizedText(en="Total", zh="合计")
CREDIT = LocalizedText(en="Total, credited to you", zh="合计（应退）")
INVOICE_DATE = LocalizedText(en="Invoice date: {date}", zh="出账日期：{date}")
COUNTS = LocalizedText(en="Orders: {orders} · Lines: {lines}", zh="订单 {orders} 笔 · 明细 {lines} 条")
DISCLAIMER = LocalizedText(
    en="This invoice is not a tax fapiao. Only the tax authority's platform issues a fapiao.",
    zh="本结算单不是税务发票，不能用于抵扣。发票仅由税务机关的平台开具。",
)
FAPIAO_NUMBERS = LocalizedText(en="Fapiao numbers: {numbers}", zh="对应发票号码：{numbers}")
SUMMARY = (LocalizedText(en="Summary", zh="账单构成"), LocalizedText(en="Item", zh="项目"))
BY_TRAVEL_TYPE = (LocalizedText(en="By travel type", zh="按类型"), LocalizedText(en="Travel type", zh="类型"))
BY_LEGAL_ENTITY = (
    LocalizedText(en="By legal entity", zh="按法人主体"),
    LocalizedText(en="Legal entity", zh="法人主体"),
)
BY_COST_CENTRE = (
    LocalizedText(en="By cost centre", zh="按成本中心"),
    LocalizedText(en="Cost centre", zh="成本中心"),
)
LINES = LocalizedText(en="Lines", zh="明细")
LINE_COUNT = LocalizedText(en="Lines", zh="条数")
AMOUNT = LocalizedText(en="Amount (CNY)", zh="金额（元）")
LINE_HEADER = [
    LocalizedText(en="Date", zh="记账日期"),
    LocalizedText(en="Order", zh="订单号"),
    LocalizedText(en="Description", zh="摘要"),
    LocalizedText(en="Traveller", zh="出行人"),
    LocalizedText(en="Entry", zh="费用项"),
    AMOUNT,
]
SEE_CSV = LocalizedText(
    en="This bill has {count} lines. Its CSV file lists every one of them.",
    zh="本账单共 {count} 条明细，完整内容请见账单的 CSV 文件。",
)


def format_amount(amount_fen: int, symbol: str = "") -> str:
    return f"{'−' if amount_fen < 0 else ''}{symbol}{convert_to_yuan(abs(amount_fen)):,}"


def write_page_header(document: Document, title: Text, month: Text) -> None:
    document.set_fill_color(NAVY)
    document.rect(0, 0, document.w, HEADER_HEIGHT_MM, style="F")
    document.set_fill_color(GOLD)
    document.rect(0, HEADER_HEIGHT_MM, document.w, 0.8, style="F")
    for heading, caption, align in (("Farelane", TAGLINE, "L"), (title, month, "R")):
        document.set_y(11)
        document.write_text(heading, size=17, colour=WHITE, is_bold=True, align=align)
        document.write_text(caption, colour=WHITE, align=align)


def write_overview(document: Document, bill: BillDetail) -> None:
    top = HEADER_HEIGHT_MM + 9
    document.set_xy(MARGIN_MM + COLUMN_WIDTH_MM, top)
    document.write_text(
        CREDIT if bill.total_fen < 0 else TOTAL, size=8.5, colour=SECONDARY_TEXT_COLOUR, align="R"
    )
    document.write_text(format_amount(bill.total_fen, "¥"), size=22, colour=NAVY, is_bold=True, align="R")
    document.write_text(INVOICE_DATE.interpolate(date=bill.settlement_date), align="R")
    counts = COUNTS.interpolate(orders=f"{bill.order_count:,}", lines=f"{bill.line_count:,}")
    document.write_text(counts, align="R")
    totals_bottom = document.y

    document.set_y(top)
    document.write_text(BILLED_TO, size=8.5, colour=SECONDARY_TEXT_COLOUR)
    document.write_text(bill.buyer.name, size=13, is_bold=True, width=COLUMN_WIDTH_MM)
    if bill.buyer.credit_code:
        document.write_text(CREDIT_CODE.interpolate(code=bill.buyer.credit_code), width=COLUMN_WIDTH_MM)
    if mailing := bill.buyer.mailing_address:
        document.write_text(
            f"{mailing.address}\n{mailing.recipient} · {mailing.phone}", width=COLUMN_WIDTH_MM
        )

    document.set_y(max(document.y, totals_bottom) + 5)
    document.write_text(DISCLAIMER, size=8.5, colour=SECONDARY_TEXT_COLOUR)
    if bill.fapiao_numbers:
        numbers = FAPIAO_NUMBERS.interpolate(numbers=", ".join(bill.fapiao_numbers))
        document.write_text(numbers, size=8.5, colour=SECONDARY_TEXT_COLOUR)


def write_subtotals(
    document: Document, bill: BillDetail, labels: tuple[Text, Text], subtotals: Sequence[Subtotal]
) -> None:
    heading, column_name = labels
    document.write_heading(heading)
    document.write_table(
        [column_name, LINE_COUNT, AMOUNT],
        [[item.name, f"{item.line_count:,}", format_amount(item.amount_fen)] for item in subtotals],
        widths=(120, 22, 32),
        alignments=("LEFT", "RIGHT", "RIGHT"),
        total_row=[TOTAL, f"{bill.line_count:,}", format_amount(bill.total_fen)],
    )


def build_line_row(line: BillLineView) -> list[Text]:
    return [
        line.posted_at.date().isoformat(),
        line.order_reference,
        line.order_title,
        line.traveller_name,
        ENTRY_KIND_NAMES[line.kind],
        format_amount(line.amount_fen),
    ]


def render_invoice(
    bill: BillDetail, lines: Sequence[BillLineView] | None, language: Language, *, is_statement: bool = False
) -> bytes:
    """`lines` is None for a bill that is too long to itemize. This blocks, so call it in a thread."""
    title = (STATEMENT_TITLE if is_statement else TITLE).interpolate(number=bill.invoice_number)
    document = Document(language=language, footer_text=FOOTER.interpolate(title=title))
    document.set_title(title.translate(language))
    document.set_author("Farelane")
    write_page_header(document, title, bill.title)
    write_overview(document, bill)
    write_subtotals(document, bill, SUMMARY, bill.reconciliation.categories)
    if bill.by_legal_entity:
        write_subtotals(document, bill, BY_LEGAL_ENTITY, bill.by_legal_entity)
    write_subtotals(document, bill, BY_TRAVEL_TYPE, bill.by_travel_type)
    write_subtotals(document, bill, BY_COST_CENTRE, bill.by_cost_centre)
    document.write_heading(LINES)
    if lines is None:
        document.write_text(SEE_CSV.interpolate(count=f"{bill.line_count:,}"))
    else:
        document.write_table(
            LINE_HEADER,
            [build_line_row(line) for line in lines],
            widths=(21, 30, 47, 26, 25, 25),
            alignments=("LEFT",) * 5 + ("RIGHT",),
            total_row=[TOTAL, "", "", "", "", format_amount(bill.total_fen)],
        )
    return bytes(document.output())

"""Page layouts, in points on a 600 by 400 page. Labels precede all values, as in issuers' files."""

from typing import NamedTuple

from dev.invoices.sample import AIR_FUEL_SURCHARGE_FEN, SampleInvoice, format_yuan
from farelane.expenses.documents.invoice import InvoiceKind

PAGE_SIZE = (600, 400)


class Text(NamedTuple):
    left: float
    baseline: float
    text: str
    size: float = 9


class Layout(NamedTuple):
    labels: list[Text]
    values: list[Text]


def stack_vertically(left: float, top: float, text: str) -> list[Text]:
    return [Text(left, top + 11 * index, character) for index, character in enumerate(text)]


def wrap_text(left: float, baseline: float, text: str, line_length: int) -> list[Text]:
    starts = range(0, len(text), line_length)
    return [
        Text(left, baseline + 10 * row, text[start : start + line_length]) for row, start in enumerate(starts)
    ]


def lay_out_lines(invoice: SampleInvoice, top: float) -> Layout:
    net, tax = format_yuan(invoice.net_fen), format_yuan(invoice.tax_fen)
    labels = [
        *(
            Text(left, top, text)
            for left, text in [(50, "项目名称"), (395, "金 额"), (450, "税率"), (545, "税 额")]
        ),
        Text(60, top + 100, "合        计"),
        Text(50, top + 120, "价税合计（大写）"),
        Text(400, top + 120, "（小写）"),
    ]
    values = [
        Text(25, top + 15, invoice.item_name),
        Text(200, top + 15, "天"),
        Text(270, top + 15, str(invoice.night_count)),
        Text(390, top + 15, net),
        Text(455, top + 15, f"{invoice.rate_percent}%"),
        Text(545, top + 15, tax),
        Text(385, top + 101, f"¥{net}"),
        Text(540, top + 101, f"¥{tax}"),
        Text(440, top + 121, f"¥ {format_yuan(invoice.total_fen)}"),
    ]
    if invoice.passenger_name:
        labels += [
            Text(40, top + 60, "出行人"),
            Text(120, top + 60, "有效身份证件号"),
            Text(240, top + 60, "出行日期"),
        ]
        values += [Text(44, top + 74, invoice.passenger_name), Text(236, top + 74, str(invoice.travel_date))]
    return Layout(labels, values)


def lay_out_digital(invoice: SampleInvoice) -> Layout:
    """The buyer and the seller are side by side."""
    title = "电子发票（增值税专用发票）" if invoice.kind is InvoiceKind.SPECIAL else "电子发票（普通发票）"
    labels, values = lay_out_lines(invoice, 165)
    labels += [Text(180, 45, title, 18), Text(440, 40, "发票号码："), Text(440, 58, "开票日期：")]
    values += [Text(486, 40, invoice.number, 8), Text(486, 58, f"{invoice.issue_date:%Y年%m月%d日}")]
    for left, caption, name, tax_id in [
        (20, "购买方信息", invoice.buyer_name, invoice.buyer_tax_id),
        (305, "销售方信息", invoice.seller_name, invoice.seller_tax_id),
    ]:
        labels += stack_vertically(left, 100, caption)
        labels += [Text(left + 16, 110, "名称："), Text(left + 16, 138, "统一社会信用代码/纳税人识别号：")]
        values += [*wrap_text(left + 45, 109, name, 26), Text(left + 158, 139, tax_id)]
    return Layout(labels, values)


def lay_out_legacy(invoice: SampleInvoice) -> Layout:
    """The buyer is above the lines, beside the cipher, and the seller is below them."""
    labels, values = lay_out_lines(invoice, 170)
    labels += [Text(190, 45, "北京增值税电子普通发票", 18), *stack_vertically(345, 105, "密码区")]
    values += [Text(365, baseline, "0092--9<+4-+/8+>-0<1<>15773") for baseline in (102, 117, 132)]
    header = {
        "发票代码": invoice.code,
        "发票号码": invoice.number,
        "开票日期": f"{invoice.issue_date:%Y 年 %m 月 %d 日}",
    }
    for index, (label, value) in enumerate(header.items()):
        labels.append(Text(430, 30 + 16 * index, f"{label}:"))
        values.append(Text(476, 30 + 16 * index, value))
    for top, caption, name, tax_id in [
        (102, "购买方", invoice.buyer_name, invoice.buyer_tax_id),
        (315, "销售方", invoice.seller_name, invoice.seller_tax_id),
    ]:
        labels += [*stack_vertically(22, top + 8, caption), Text(45, top, "名"), Text(90, top, "称:")]
        labels += [Text(45, top + 15, "纳税人识别号:"), Text(45, top + 30, "地 址、电 话:")]
        values += [Text(108, top, name), Text(108, top + 15, tax_id), Text(108, top + 30, "示例路1号")]
    return Layout(labels, values)


def lay_out_rail(invoice: SampleInvoice) -> Layout:
    labels = [
        Text(180, 45, "电子发票（铁路电子客票）", 18),
        Text(110, 90, "发票号码:"),
        Text(420, 90, "开票日期:"),
        Text(40, 200, "票价:", 12),
        Text(40, 320, "购买方名称:"),
        Text(320, 320, "统一社会信用代码:"),
    ]
    values = [
        Text(152, 90, invoice.number),
        Text(462, 90, f"{invoice.issue_date:%Y年%m月%d日}"),
        Text(80, 135, "北京南站", 18),
        Text(270, 135, invoice.service_number, 18),
        Text(420, 135, "上海虹桥站", 18),
        Text(40, 175, f"{invoice.travel_date:%Y年%m月%d日}   08:00开", 12),
        Text(72, 200, f"￥{format_yuan(invoice.total_fen)}", 12),
        Text(40, 250, "1101011990****123X", 12),
        Text(190, 250, invoice.passenger_name, 12),
        Text(92, 320, invoice.buyer_name),
        Text(400, 320, invoice.buyer_tax_id),
    ]
    return Layout(labels, values)


def lay_out_air(invoice: SampleInvoice) -> Layout:
    """Values are centred under their headers."""
    labels, values = [Text(150, 45, "电子发票（航空运输电子客票行程单）", 16)], []
    fields = [
        (420, 75, "发票号码：", invoice.number),
        (110, 75, "国内国际标识：", "国内"),
        (30, 320, "填开单位：", invoice.seller_name),
        (420, 320, "填开日期：", str(invoice.issue_date)),
        (30, 345, "购买方名称：", invoice.buyer_name),
        (290, 345, "统一社会信用代码/纳税人识别号：", invoice.buyer_tax_id),
    ]
    for left, baseline, label, value in fields:
        labels.append(Text(left, baseline, label))
        values.append(Text(left + 9 * len(label), baseline, value))
    amounts = {
        "票价": invoice.net_fen - AIR_FUEL_SURCHARGE_FEN,
        "燃油附加费": AIR_FUEL_SURCHARGE_FEN,
        "增值税税额": invoice.tax_fen,
        "民航发展基金": invoice.fund_fen,
        "合计": invoice.total_fen,
    }
    tables = {
        110: {"旅客姓名": invoice.passenger_name, "签注": "不得签转"},
        160: {
            "航班号": invoice.service_number,
            "日期": str(invoice.travel_date),
            "客票生效日期": "2027-01-01",
        },
        270: {header: f"CNY {format_yuan(amount_fen)}" for header, amount_fen in amounts.items()}
        | {"增值税税率": f"{invoice.rate_percent}%"},
    }
    for baseline, columns in tables.items():
        for index, (header, value) in enumerate(columns.items()):
            centre = 70 + 90 * index
            labels.append(Text(centre - 4.5 * len(header), baseline, header))
            values.append(Text(centre - 2.5 * len(value), baseline + 17, value))
    return Layout(labels, values)


def lay_out_invoice(invoice: SampleInvoice) -> Layout:
    if invoice.kind is InvoiceKind.RAIL:
        return lay_out_rail(invoice)
    if invoice.kind is InvoiceKind.AIR:
        return lay_out_air(invoice)
    return lay_out_legacy(invoice) if invoice.code else lay_out_digital(invoice)

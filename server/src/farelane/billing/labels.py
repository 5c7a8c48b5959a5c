"""The names that bills, reports, CSV files and invoices share."""

from farelane.billing.models import LineCategory
from farelane.core.language import LocalizedText
from farelane.core.periods import Period
from farelane.ledger.models import EntryKind

ENTRY_KIND_NAMES = {
    EntryKind.CHARGE: LocalizedText(en="Charge", zh="消费"),
    EntryKind.REFUND: LocalizedText(en="Refund", zh="退款"),
    EntryKind.SUPPLIER_FEE: LocalizedText(en="Supplier fee", zh="手续费"),
    EntryKind.FARE_DIFFERENCE: LocalizedText(en="Fare difference", zh="差价"),
    EntryKind.POINTS_REDEMPTION: LocalizedText(en="Points", zh="积分抵扣"),
}
CATEGORY_NAMES = {
    LineCategory.ORDERS: LocalizedText(en="This month's orders", zh="本月订单"),
    LineCategory.REFUNDS: LocalizedText(en="Refunds of this month's orders", zh="本月订单退款"),
    LineCategory.CHANGES: LocalizedText(en="Changes to this month's orders", zh="本月订单差价"),
    LineCategory.EARLIER_ORDERS: LocalizedText(en="Earlier orders not yet billed", zh="往月订单补记"),
    LineCategory.EARLIER_REFUNDS: LocalizedText(en="Refunds of earlier orders", zh="往月订单退款"),
    LineCategory.EARLIER_CHANGES: LocalizedText(en="Changes to earlier orders", zh="往月订单差价"),
    LineCategory.FEES: LocalizedText(en="Refund and change fees", zh="退改手续费"),
    LineCategory.POINTS: LocalizedText(en="Points", zh="积分抵扣"),
}


def format_month(period: Period) -> LocalizedText:
    start = period.starts_at
    return LocalizedText(en=f"{start:%B %Y}", zh=f"{start.year}年{start.month}月")

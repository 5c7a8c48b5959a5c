from dataclasses import replace
from datetime import date

import pytest

from dev.invoices.sample import SampleInvoice
from farelane.expenses.documents.errors import DocumentError
from farelane.expenses.documents.invoice import Invoice, InvoiceKind
from farelane.expenses.documents.parser import parse_document

DIGITAL = SampleInvoice()
LEGACY = SampleInvoice(kind=InvoiceKind.ORDINARY, code="011002000311", number="07150013")
RAIL = SampleInvoice(
    kind=InvoiceKind.RAIL, net_fen=250_00, tax_fen=22_50, rate_percent=9, passenger_name="林晓"
)
AIR = replace(
    RAIL, kind=InvoiceKind.AIR, fund_fen=50_00, seller_name="示例航空股份有限公司", service_number="MU5101"
)

COMMON_FIELDS = Invoice(
    number="27312000000012345678",
    issue_date=date(2027, 2, 26),
    buyer_name="北京星河科技有限公司",
    buyer_tax_id="91110108MA01ABCD2X",
    is_red_letter=False,
)
EXPECTED_DIGITAL = replace(
    COMMON_FIELDS,
    kind=InvoiceKind.SPECIAL,
    total_fen=424_00,
    net_fen=400_00,
    tax_fen=24_00,
    tax_rates=("0.06",),
    seller_name="上海云栖酒店管理有限公司",
    seller_tax_id="91310115MA1K3EFG7Q",
    item_name="*住宿服务*住宿费",
    night_count=1,
)
EXPECTED_LEGACY = replace(EXPECTED_DIGITAL, kind=InvoiceKind.ORDINARY, code="011002000311", number="07150013")
TICKET_FIELDS = replace(
    COMMON_FIELDS,
    net_fen=250_00,
    tax_fen=22_50,
    tax_rates=("0.09",),
    passenger_name="林晓",
    travel_date=date(2027, 2, 25),
)
EXPECTED_RAIL = replace(
    TICKET_FIELDS, kind=InvoiceKind.RAIL, total_fen=272_50, service_number="G1", is_refund_fee=False
)
EXPECTED_AIR = replace(
    TICKET_FIELDS,
    kind=InvoiceKind.AIR,
    total_fen=322_50,
    seller_name="示例航空股份有限公司",
    service_number="MU5101",
    is_international=False,
)


def read_invoice(content):
    return parse_document(bytes(content)).invoice


def get_defect(content):
    with pytest.raises(DocumentError) as error:
        parse_document(bytes(content))
    return error.value.defect

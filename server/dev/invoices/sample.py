"""An invented invoice, which the modules beside this one write in each format."""

import io
from dataclasses import dataclass
from datetime import date

import zxingcpp
from PIL import Image

from farelane.expenses.documents.invoice import InvoiceKind

QR_TYPES = {
    InvoiceKind.SPECIAL: "31",
    InvoiceKind.ORDINARY: "32",
    InvoiceKind.RAIL: "51",
    InvoiceKind.AIR: "61",
}
LEGACY_QR_TYPES = {InvoiceKind.SPECIAL: "08", InvoiceKind.ORDINARY: "10"}
AIR_FUEL_SURCHARGE_FEN = 45_87


def format_yuan(amount_fen: int) -> str:
    return f"{amount_fen / 100:.2f}"


@dataclass(frozen=True, kw_only=True)
class SampleInvoice:
    kind: InvoiceKind = InvoiceKind.SPECIAL
    # A code makes it a legacy invoice.
    code: str = ""
    number: str = "27312000000012345678"
    issue_date: date = date(2027, 2, 26)
    net_fen: int = 400_00
    tax_fen: int = 24_00
    # The development fund of an air itinerary.
    fund_fen: int = 0
    rate_percent: int = 6
    buyer_name: str = "北京星河科技有限公司"
    buyer_tax_id: str = "91110108MA01ABCD2X"
    seller_name: str = "上海云栖酒店管理有限公司"
    seller_tax_id: str = "91310115MA1K3EFG7Q"
    item_name: str = "*住宿服务*住宿费"
    night_count: int = 1
    passenger_name: str = ""
    travel_date: date = date(2027, 2, 25)
    service_number: str = "G1"

    @property
    def total_fen(self) -> int:
        return self.net_fen + self.tax_fen + self.fund_fen

    @property
    def qr_payload(self) -> str:
        qr_type = (LEGACY_QR_TYPES if self.code else QR_TYPES)[self.kind]
        amount = format_yuan(self.net_fen if self.code else self.total_fen)
        return f"01,{qr_type},{self.code},{self.number},{amount},{self.issue_date:%Y%m%d},,A1B2"


def draw_qr_code(payload: str) -> Image.Image:
    barcode = zxingcpp.create_barcode(payload, zxingcpp.BarcodeFormat.QRCode)
    return Image.fromarray(zxingcpp.write_barcode_to_image(barcode, scale=6))


def create_photo(*invoices: SampleInvoice) -> bytes:
    """Return a tilted photo of the invoices' QR codes."""
    image = Image.new("L", (1200, 800), "white")
    for index, invoice in enumerate(invoices):
        image.paste(draw_qr_code(invoice.qr_payload), (150 + 500 * index, 150))
    buffer = io.BytesIO()
    image.rotate(8, Image.Resampling.BICUBIC, fillcolor="gray").save(buffer, "JPEG")
    return buffer.getvalue()

import zxingcpp
from PIL import Image

from farelane.expenses.documents.invoice import Invoice, InvoiceKind
from farelane.expenses.documents.values import parse_code, parse_date, parse_fen, parse_number

QR_FORMATS = zxingcpp.BarcodeFormats(zxingcpp.BarcodeFormat.QRCode)
# The amount of these types includes tax.
DIGITAL_KINDS = {
    "31": InvoiceKind.SPECIAL,
    "32": InvoiceKind.ORDINARY,
    "51": InvoiceKind.RAIL,
    "61": InvoiceKind.AIR,
}
# The amount of these types excludes tax.
LEGACY_KINDS = {
    "01": InvoiceKind.SPECIAL,
    "04": InvoiceKind.ORDINARY,
    "08": InvoiceKind.SPECIAL,
    "10": InvoiceKind.ORDINARY,
}


def parse_qr_payload(payload: str) -> Invoice | None:
    """The payload is `01,type,code,number,amount,date,check code,checksum`."""
    match [part.strip() for part in payload.split(",")]:
        case ["01", type_code, code, number, amount, issue_date, *_] if parse_number(number):
            return Invoice(
                kind=(DIGITAL_KINDS | LEGACY_KINDS).get(type_code),
                code=parse_code(code),
                number=parse_number(number),
                issue_date=parse_date(issue_date),
                total_fen=parse_fen(amount) if type_code in DIGITAL_KINDS else None,
                net_fen=parse_fen(amount) if type_code in LEGACY_KINDS else None,
            )
    return None


def list_qr_invoices(image: Image.Image) -> list[Invoice]:
    barcodes = zxingcpp.read_barcodes(image.convert("L"), formats=QR_FORMATS)
    invoices = dict.fromkeys(parse_qr_payload(barcode.text) for barcode in barcodes)
    return [invoice for invoice in invoices if invoice]

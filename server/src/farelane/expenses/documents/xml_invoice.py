"""Reads the XML forms of an invoice: EInvoice, rail and air XBRL, and the two legacy forms."""

from dataclasses import replace
from xml.etree.ElementTree import Element, ParseError

from defusedxml import ElementTree

from farelane.expenses.documents import values
from farelane.expenses.documents.errors import Defect, DocumentError
from farelane.expenses.documents.invoice import Invoice, InvoiceKind

MAX_XML_BYTES = 4 * 1024 * 1024
VAT_KINDS = {"01": InvoiceKind.SPECIAL, "02": InvoiceKind.ORDINARY}
# The names of each field in the forms. They are unique across forms, so one table serves them all.
ELEMENT_NAMES = {
    "title": ["TypeOfInvoice", "TypeOfVoucher"],
    "code": ["InvoiceCode", "CodeOfInvoice"],
    "number": [
        "InvoiceNumber",
        "EIid",
        "InvoiceNo",
        "NumberOfInvoice",
        "ElectronicInvoiceRailwayETicketNumber",
        "ElectronicInvoiceAirTransportReceiptNumber",
    ],
    "issue_date": ["IssueTime", "RequestTime", "IssueDate", "DateOfIssue"],
    "total": ["TotalTax-includedAmount", "TaxInclusiveTotalAmount", "TaxIncludedAmountInFigures"],
    "net": ["TotalAmWithoutTax", "TaxExclusiveTotalAmount", "TotalAmountExcludingTax"],
    "tax": ["TotalTaxAm", "TaxTotalAmount", "TotalTaxAmount", "VatTaxAmount"],
    "rate": ["TaxRate", "TaxScheme", "VatRate"],
    "buyer_name": ["BuyerName", "NameOfPurchaser"],
    "buyer_tax_id": [
        "BuyerIdNum",
        "BuyerTaxID",
        "UnifiedSocialCreditCodeOfPurchaser",
        "TaxpayerIdentificationNumberUnifiedSocialCreditCodeOfPurchaser",
    ],
    "seller_name": ["SellerName", "NameOfSeller", "IssueParty"],
    "seller_tax_id": ["SellerIdNum", "SellerTaxID"],
    "item_name": ["ItemName", "Item"],
    "unit": ["MeaUnits", "MeasurementDimension"],
    "quantity": ["Quantity"],
    "travel_date": ["TravelDate", "CarrierDate"],
    "service_number": ["TrainNumber", "Flight"],
}


def parse_xml(content: bytes) -> Element:
    """Return the root, with the namespaces removed from all tags."""
    if len(content) > MAX_XML_BYTES:
        raise DocumentError(Defect.TOO_COMPLEX)
    try:
        root = ElementTree.fromstring(content.lstrip(b" \t\r\n"), forbid_dtd=True)
    except (ParseError, ValueError, LookupError) as error:
        raise DocumentError(Defect.CORRUPT) from error
    for element in root.iter():
        element.tag = element.tag.rpartition("}")[2]
    return root


def list_texts(root: Element, *paths: str) -> list[str]:
    elements = (element for path in paths for element in root.iterfind(f".//{path}"))
    return [text for element in elements if (text := (element.text or "").strip())]


def find_text(root: Element, *paths: str) -> str | None:
    return next(iter(list_texts(root, *paths)), None)


def read_xml_invoice(root: Element) -> Invoice:
    texts = {field: find_text(root, *names) for field, names in ELEMENT_NAMES.items()}
    invoice = Invoice(
        kind=VAT_KINDS.get(find_text(root, "GeneralOrSpecialVAT/LabelCode") or "")
        or values.parse_kind(texts["title"]),
        code=values.parse_code(texts["code"]),
        number=values.parse_number(texts["number"]),
        issue_date=values.parse_date(texts["issue_date"]),
        total_fen=values.parse_fen(texts["total"]),
        net_fen=values.parse_fen(texts["net"]),
        tax_fen=values.parse_fen(texts["tax"]),
        tax_rates=values.parse_rates(list_texts(root, *ELEMENT_NAMES["rate"])),
        buyer_name=values.parse_name(texts["buyer_name"]),
        buyer_tax_id=values.parse_tax_id(texts["buyer_tax_id"]),
        seller_name=values.parse_name(texts["seller_name"]),
        seller_tax_id=values.parse_tax_id(texts["seller_tax_id"]),
        item_name=values.parse_name(texts["item_name"]),
        night_count=values.parse_night_count(f"{texts['unit']} {texts['quantity']}"),
        travel_date=values.parse_date(texts["travel_date"]),
        service_number=values.parse_service_number(texts["service_number"]),
        is_red_letter=find_text(root, "InIssuType/LabelCode") == "N" or None,
    )
    if find_text(root, "ElectronicInvoiceRailwayETicketNumber"):
        return replace(
            invoice,
            kind=InvoiceKind.RAIL,
            # A rail fare includes tax.
            total_fen=values.parse_fen(find_text(root, "Fare")),
            tax_fen=values.parse_fen(find_text(root, "TaxAmount")),
            passenger_name=values.parse_name(find_text(root, "Name")),
            is_refund_fee=find_text(root, "TypeOfBusiness") == "退",
        )
    if find_text(root, "ElectronicInvoiceAirTransportReceiptNumber"):
        return replace(
            invoice,
            kind=InvoiceKind.AIR,
            total_fen=values.parse_fen(find_text(root, "TotalAmount")),
            # An air fare excludes tax.
            net_fen=values.sum_air_net_fen(find_text(root, "Fare"), find_text(root, "FuelSurcharge")),
            passenger_name=values.parse_name(find_text(root, "PassengerName")),
            is_international=values.parse_is_international(
                find_text(root, "MarkingOfDomesticOrInternational")
            ),
        )
    return invoice


def read_attachment(content: bytes) -> Invoice | None:
    """Return None for an attachment that is not an invoice's XML, since the page may still be readable."""
    try:
        invoice = read_xml_invoice(parse_xml(content))
    except DocumentError:
        return None
    return invoice if invoice.number else None

"""Writes a sample invoice as XML, OFD or PDF."""

import io
import logging
from pathlib import Path
from xml.sax.saxutils import escape
from zipfile import ZIP_DEFLATED, ZipFile

from fpdf import FPDF

import farelane
from dev.invoices.layouts import PAGE_SIZE, Layout, Text, lay_out_invoice
from dev.invoices.sample import AIR_FUEL_SURCHARGE_FEN, SampleInvoice, draw_qr_code, format_yuan
from farelane.expenses.documents.invoice import InvoiceKind

# fontTools warns of the CJK font's creation date on each use.
logging.getLogger("fontTools").setLevel(logging.ERROR)

FONT_DIRECTORY = Path(farelane.__file__).parent / "billing" / "fonts"
MM_PER_POINT = 25.4 / 72
OFD_NAMESPACE = 'xmlns="http://www.ofdspec.org/2016"'


def write_elements(prefix: str = "", /, **texts: object) -> str:
    return "".join(f"<{prefix}{name}>{escape(str(text))}</{prefix}{name}>" for name, text in texts.items())


def write_digital_xml(invoice: SampleInvoice) -> str:
    buyer = write_elements(BuyerName=invoice.buyer_name, BuyerIdNum=invoice.buyer_tax_id)
    seller = write_elements(SellerName=invoice.seller_name, SellerIdNum=invoice.seller_tax_id)
    sums = write_elements(
        TotalAmWithoutTax=format_yuan(invoice.net_fen),
        TotalTaxAm=format_yuan(invoice.tax_fen),
        **{"TotalTax-includedAmount": format_yuan(invoice.total_fen)},
    )
    line = write_elements(
        ItemName=invoice.item_name,
        MeaUnits="天",
        Quantity=invoice.night_count,
        TaxRate=f"{invoice.rate_percent / 100:.6f}",
    )
    label = write_elements(LabelCode="01" if invoice.kind is InvoiceKind.SPECIAL else "02")
    supervision = write_elements(InvoiceNumber=invoice.number, IssueTime=f"{invoice.issue_date} 10:08:05")
    return f"""<EInvoice>
        <Header><InherentLabel><GeneralOrSpecialVAT>{label}</GeneralOrSpecialVAT></InherentLabel></Header>
        <EInvoiceData>
            <SellerInformation>{seller}</SellerInformation><BuyerInformation>{buyer}</BuyerInformation>
            <BasicInformation>{sums}</BasicInformation><IssuItemInformation>{line}</IssuItemInformation>
        </EInvoiceData>
        <TaxSupervisionInfo>{supervision}</TaxSupervisionInfo>
    </EInvoice>"""


def write_legacy_xml(invoice: SampleInvoice) -> str:
    facts = write_elements(
        "fp:",
        InvoiceCode=invoice.code,
        InvoiceNo=invoice.number,
        IssueDate=f"{invoice.issue_date:%Y年%m月%d日}",
        BuyerName=invoice.buyer_name,
        BuyerTaxID=invoice.buyer_tax_id,
        SellerName=invoice.seller_name,
        SellerTaxID=invoice.seller_tax_id,
        TaxInclusiveTotalAmount=format_yuan(invoice.total_fen),
        TaxExclusiveTotalAmount=format_yuan(invoice.net_fen),
        TaxTotalAmount=format_yuan(invoice.tax_fen),
        Item=invoice.item_name,
        MeasurementDimension="天",
        Quantity=invoice.night_count,
        TaxScheme=f"{invoice.rate_percent}%",
    )
    return f'<eInvoice xmlns:fp="http://www.edrm.org.cn/schema/e-invoice/2019">{facts}</eInvoice>'


def write_xbrl(invoice: SampleInvoice) -> str:
    facts = write_elements(
        "t:", NameOfPurchaser=invoice.buyer_name, UnifiedSocialCreditCodeOfPurchaser=invoice.buyer_tax_id
    )
    if invoice.kind is InvoiceKind.RAIL:
        facts += write_elements(
            "t:",
            ElectronicInvoiceRailwayETicketNumber=invoice.number,
            DateOfIssue=invoice.issue_date,
            Fare=format_yuan(invoice.total_fen),
            TotalAmountExcludingTax=format_yuan(invoice.net_fen),
            TaxAmount=format_yuan(invoice.tax_fen),
            TaxRate=invoice.rate_percent / 100,
            Name=invoice.passenger_name,
            TravelDate=invoice.travel_date,
            TrainNumber=invoice.service_number,
            TypeOfBusiness="售",
            IssueParty="",
        )
    else:
        segment = write_elements("t:", CarrierDate=invoice.travel_date, Flight=invoice.service_number)
        facts += f"<t:DetailInformationOfAirTicketTuple>{segment}</t:DetailInformationOfAirTicketTuple>"
        facts += write_elements(
            "t:",
            ElectronicInvoiceAirTransportReceiptNumber=invoice.number,
            IssueDate=invoice.issue_date,
            NameOfSeller=invoice.seller_name,
            TotalAmount=format_yuan(invoice.total_fen),
            Fare=format_yuan(invoice.net_fen - AIR_FUEL_SURCHARGE_FEN),
            FuelSurcharge=format_yuan(AIR_FUEL_SURCHARGE_FEN),
            VatTaxAmount=format_yuan(invoice.tax_fen),
            VatRate=invoice.rate_percent / 100,
            PassengerName=invoice.passenger_name,
            MarkingOfDomesticOrInternational="国内",
        )
    taxonomy = "rai" if invoice.kind is InvoiceKind.RAIL else "atr"
    namespace = f"http://xbrl.mof.gov.cn/taxonomy/2021-11-30/{taxonomy}"
    return f'<xbrl xmlns="http://www.xbrl.org/2003/instance" xmlns:t="{namespace}">{facts}</xbrl>'


def create_xml(invoice: SampleInvoice) -> bytes:
    if invoice.kind in (InvoiceKind.RAIL, InvoiceKind.AIR):
        body = write_xbrl(invoice)
    else:
        body = write_legacy_xml(invoice) if invoice.code else write_digital_xml(invoice)
    return f'<?xml version="1.0" encoding="UTF-8"?>\n{body}'.encode()


def write_ofd_page(texts: list[Text], header: str = "") -> str:
    """A text object's ID is its index in `texts`."""
    objects = "".join(
        f'<TextObject ID="{index}" Size="{size * MM_PER_POINT}"'
        f' Boundary="{left * MM_PER_POINT} {baseline * MM_PER_POINT - 4} 80 5">'
        f'<TextCode X="0" Y="4">{escape(text)}</TextCode></TextObject>'
        for index, (left, baseline, text, size) in enumerate(texts)
    )
    return f"<Page {OFD_NAMESPACE}>{header}<Content><Layer>{objects}</Layer></Content></Page>"


def list_ofd_parts(layout: Layout) -> dict[str, str | bytes]:
    """The document links `Doc_0/Tags/Index.xml` and `Doc_0/Attachs/Index.xml`, which a caller can add."""
    return {
        "OFD.xml": f"<OFD {OFD_NAMESPACE}><DocBody><DocRoot>/Doc_0/Document.xml</DocRoot></DocBody></OFD>",
        "Doc_0/Document.xml": f"""<Document {OFD_NAMESPACE}>
            <CommonData><TemplatePage ID="1" BaseLoc="Template.xml"/></CommonData>
            <Pages><Page ID="2" BaseLoc="Pages/First.xml"/></Pages>
            <CustomTags>Tags/Index.xml</CustomTags><Attachments>Attachs/Index.xml</Attachments>
        </Document>""",
        "Doc_0/Template.xml": write_ofd_page(layout.labels),
        "Doc_0/Pages/First.xml": write_ofd_page(layout.values, '<Template TemplateID="1"/>'),
    }


def create_zip(parts: dict[str, str | bytes]) -> bytes:
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for path, content in parts.items():
            archive.writestr(path, content)
    return buffer.getvalue()


def create_ofd(invoice: SampleInvoice) -> bytes:
    return create_zip(list_ofd_parts(lay_out_invoice(invoice)))


def draw_pdf(layout: Layout, qr_payload: str | None = None) -> FPDF:
    pdf = FPDF(unit="pt", format=PAGE_SIZE)
    pdf.add_font("cjk", fname=FONT_DIRECTORY / "DroidSansFallbackFull.ttf")
    pdf.add_font("latin", fname=FONT_DIRECTORY / "Lato-Regular.ttf")
    pdf.set_fallback_fonts(["latin"])
    pdf.set_margin(0)
    pdf.c_margin = 0
    pdf.add_page()
    for colour, texts in [("#8B1A1A", layout.labels), ("#000000", layout.values)]:
        pdf.set_text_color(colour)
        for left, baseline, text, size in texts:
            pdf.set_font("cjk", size=size)
            pdf.set_xy(left, baseline - size)
            pdf.cell(text=text)
    if qr_payload:
        pdf.image(draw_qr_code(qr_payload), x=20, y=12, w=68)
    return pdf


def create_pdf(invoice: SampleInvoice) -> bytes:
    pdf = draw_pdf(lay_out_invoice(invoice), invoice.qr_payload)
    if invoice.kind is InvoiceKind.RAIL:
        pdf.embed_file(bytes=create_xml(invoice), basename="rai_issuer_1.xml")
    return bytes(pdf.output())

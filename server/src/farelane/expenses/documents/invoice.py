from collections.abc import Iterable
from dataclasses import dataclass, fields, replace
from datetime import date
from enum import StrEnum


class InvoiceKind(StrEnum):
    SPECIAL = "special"
    ORDINARY = "ordinary"
    RAIL = "rail"
    AIR = "air"


@dataclass(frozen=True, kw_only=True)
class Invoice:
    """The fields that a file states. None means that the field could not be read."""

    kind: InvoiceKind | None = None
    # Only a legacy invoice has a code.
    code: str | None = None
    number: str | None = None
    issue_date: date | None = None
    total_fen: int | None = None
    # An air itinerary's total also includes the untaxed development fund.
    net_fen: int | None = None
    tax_fen: int | None = None
    # Decimal fractions, such as "0.06".
    tax_rates: tuple[str, ...] | None = None
    buyer_name: str | None = None
    buyer_tax_id: str | None = None
    seller_name: str | None = None
    seller_tax_id: str | None = None
    # The first line's name, such as "*住宿服务*住宿费".
    item_name: str | None = None
    # The first line's quantity, if its unit is a day or a night.
    night_count: int | None = None
    passenger_name: str | None = None
    travel_date: date | None = None
    # The number of the train or the first flight.
    service_number: str | None = None
    is_international: bool | None = None
    is_refund_fee: bool | None = None
    is_red_letter: bool | None = None

    @property
    def full_number(self) -> str:
        """A legacy number is unique only within its code."""
        return (self.code or "") + (self.number or "")


def merge_invoices(sources: Iterable[Invoice | None]) -> Invoice | None:
    """Take each field from the first source that has it. Return None if no source has a number.

    A source with another number than the first describes another invoice, and is ignored.
    """
    invoice = Invoice()
    for source in sources:
        if source is None or (invoice.number and source.number and source.number != invoice.number):
            continue
        missing_names = [field.name for field in fields(Invoice) if getattr(invoice, field.name) is None]
        invoice = replace(invoice, **{name: getattr(source, name) for name in missing_names})
    if invoice.number is None:
        return None
    is_negative = (invoice.total_fen or invoice.net_fen or 0) < 0
    return reconcile_amounts(replace(invoice, is_red_letter=bool(invoice.is_red_letter or is_negative)))


def reconcile_amounts(invoice: Invoice) -> Invoice:
    """Complete a missing total, and discard a net amount and tax that contradict the total."""
    if invoice.net_fen is None or invoice.tax_fen is None:
        return invoice
    gross_fen = invoice.net_fen + invoice.tax_fen
    if invoice.kind is InvoiceKind.AIR:
        is_consistent = invoice.total_fen is None or abs(gross_fen) <= abs(invoice.total_fen)
    elif invoice.total_fen is None:
        return replace(invoice, total_fen=gross_fen)
    else:
        is_consistent = gross_fen == invoice.total_fen
    return invoice if is_consistent else replace(invoice, net_fen=None, tax_fen=None)

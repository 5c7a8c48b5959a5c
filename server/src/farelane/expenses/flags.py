"""What an approver should look at in an item. Flags block nothing."""

import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from farelane.companies.schemas import InvoiceTitle
from farelane.expenses.documents.invoice import Invoice
from farelane.expenses.models import ClaimFlag, ClaimItem
from farelane.suppliers.details import FlightDetails, HotelDetails, TrainDetails
from farelane.suppliers.schemas import SupplierOffer
from farelane.travel.trips.models import Trip

# An invoice is often issued some days after the stay, and a journey home can end after midnight.
LATE_INVOICE_PERIOD = timedelta(days=30)
TRIP_END_TOLERANCE = timedelta(days=1)


@dataclass(frozen=True)
class FlagContext:
    trip: Trip | None
    # Of the claimant's legal entity. None if the company has not entered it.
    invoice_title: InvoiceTitle | None
    # The claimant's display name, and the names on their travel documents.
    claimant_names: list[str]
    # The offers of the claimant's orders that the company paid, around the items' dates.
    paid_offers: Sequence[SupplierOffer]


def normalize_name(name: str) -> str:
    """Remove width, case, spaces and punctuation, which differ between issuers."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", name))).casefold()


def has_other_buyer(invoice: Invoice, title: InvoiceTitle) -> bool:
    pairs = [(invoice.buyer_name, title.name), (invoice.buyer_tax_id, title.credit_code)]
    return any(read and own and normalize_name(read) != normalize_name(own) for read, own in pairs)


def has_other_passenger(invoice: Invoice, context: FlagContext) -> bool:
    """The letters are sorted, because carriers print the family name first or last."""
    spellings = [sorted(normalize_name(name)) for name in context.claimant_names]
    return bool(invoice.passenger_name and sorted(normalize_name(invoice.passenger_name)) not in spellings)


def is_outside_trip(item: ClaimItem, trip: Trip) -> bool:
    dates = [item.expense_date, item.service_date]
    return any(not trip.start_date <= day <= trip.end_date + TRIP_END_TOLERANCE for day in dates)


def matches_offer(item: ClaimItem, offer: SupplierOffer) -> bool:
    details, invoice, day = offer.details, item.invoice, item.service_date
    if item.category.value != details.type.value:
        return False
    start_date, end_date = details.starts_at.date(), details.ends_at.date()
    has_same_amount = item.amount_fen == offer.price_fen
    if isinstance(details, HotelDetails):
        # A hotel's invoice is usually dated at check-out, and a typed date at check-in.
        is_issue_date = invoice is not None and day == invoice.issue_date
        first_night = day - timedelta(days=item.unit_count) if is_issue_date else day
        has_same_night = first_night < end_date and start_date < first_night + timedelta(days=item.unit_count)
        return has_same_night or (has_same_amount and start_date <= day <= end_date + LATE_INVOICE_PERIOD)
    if isinstance(details, FlightDetails | TrainDetails):
        number = details.flight_number if isinstance(details, FlightDetails) else details.train_number
        return day == start_date and ((invoice and invoice.service_number) or number) == number
    return day == start_date and has_same_amount


def list_item_flags(item: ClaimItem, *, context: FlagContext, invoice_claimed_fen: int) -> list[ClaimFlag]:
    """`invoice_claimed_fen` is the sum of the claim's items that have this item's invoice number."""
    invoice, title = item.invoice, context.invoice_title
    checks = {
        ClaimFlag.OVER_CAP: item.excess_fen > 0,
        ClaimFlag.COMPANY_PAID: any(matches_offer(item, offer) for offer in context.paid_offers),
        ClaimFlag.OUTSIDE_TRIP: context.trip and is_outside_trip(item, context.trip),
        ClaimFlag.BUYER_MISMATCH: invoice and title and has_other_buyer(invoice, title),
        ClaimFlag.ABOVE_INVOICE: invoice and invoice_claimed_fen > (invoice.total_fen or invoice_claimed_fen),
        ClaimFlag.OTHER_PASSENGER: invoice and has_other_passenger(invoice, context),
    }
    return [flag for flag, is_raised in checks.items() if is_raised]

"""The input VAT that a booking's invoice is expected to state."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import aliased

from farelane.cities.catalog import get_city
from farelane.cities.schemas import CityTier
from farelane.core.database import sum_integers
from farelane.ledger.models import LedgerEntry
from farelane.suppliers.details import LegDetails
from farelane.suppliers.schemas import PriceComponentKind, SupplierOffer

EARLIER_ENTRY = aliased(LedgerEntry)
TRANSPORT_VAT_PERCENT = 9
UNTAXED_COMPONENT_KINDS = (PriceComponentKind.AIRPORT_FEE, PriceComponentKind.TAXES)


def calculate_transport_vat(gross_fen: int) -> int:
    """Return the tax that `gross_fen` contains, rounded half up."""
    divisor = 100 + TRANSPORT_VAT_PERCENT
    return (2 * gross_fen * TRANSPORT_VAT_PERCENT + divisor) // (2 * divisor)


def estimate_input_vat(offer: SupplierOffer, *, is_guest: bool) -> int:
    """Only an employee's mainland flight or train has tax that is deductible whatever the invoice's kind."""
    details = offer.details
    if is_guest or not isinstance(details, LegDetails):
        return 0
    if any(get_city(city_id).tier is CityTier.OUTSIDE_MAINLAND for city_id in details.city_ids):
        return 0
    untaxed_fen = sum(
        component.amount_fen
        for component in offer.price_components
        if component.kind in UNTAXED_COMPONENT_KINDS
    )
    return calculate_transport_vat(offer.price_fen - untaxed_fen)


def select_reversed_tax(order_id: UUID) -> ColumnElement[int]:
    """Select the negated tax of the order's stored entries, as a value for the refund's INSERT."""
    tax_fen = sum_integers(EARLIER_ENTRY.estimated_tax_fen)
    return select(-tax_fen).where(EARLIER_ENTRY.order_id == order_id).scalar_subquery()

"""Loads what the flags compare a claim's items with, and sets the flags."""

from collections import Counter
from datetime import UTC, datetime, time, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.companies.queries import get_invoice_title
from farelane.core.database import match_constants
from farelane.expenses.flags import LATE_INVOICE_PERIOD, FlagContext, list_item_flags
from farelane.expenses.models import ClaimFlag, ClaimItem
from farelane.profiles.traveller_details import read_traveller_details
from farelane.settings import Settings
from farelane.suppliers.details import TravelType
from farelane.suppliers.schemas import SupplierOffer
from farelane.travel.orders.models import Order
from farelane.travel.orders.statuses import BOOKED_STATUSES
from farelane.travel.trips.models import Trip

SELECT_PAID_OFFERS = select(Order.offer).where(match_constants(Order.status, BOOKED_STATUSES))


async def list_paid_offers(
    session: AsyncSession, claimant: User, items: list[ClaimItem]
) -> list[SupplierOffer]:
    travel_types = [kind for kind in TravelType if any(item.category.value == kind for item in items)]
    if not travel_types:
        return []
    dates = [item.service_date for item in items]
    earliest, latest = (datetime.combine(day, time.min, UTC) for day in (min(dates), max(dates)))
    # The margins cover every time zone and the nights of a stay.
    margin = timedelta(days=1 + max(item.unit_count for item in items))
    lookback = margin + (LATE_INVOICE_PERIOD if TravelType.HOTEL in travel_types else timedelta())
    statement = SELECT_PAID_OFFERS.where(
        Order.user_id == claimant.id,
        Order.type.in_(travel_types),
        Order.ends_at >= earliest - lookback,
        Order.starts_at <= latest + margin,
    )
    return list(await session.scalars(statement))


async def flag_items(
    session: AsyncSession, items: list[ClaimItem], *, claimant: User, trip: Trip | None, settings: Settings
) -> None:
    has_invoices = any(item.invoice for item in items)
    title = await get_invoice_title(session, claimant) if has_invoices else None
    documents = read_traveller_details(settings, claimant).documents.values() if has_invoices else []
    context = FlagContext(
        trip=trip,
        # Without a credit code, the title's name may be the company's short name.
        invoice_title=title if title and title.credit_code else None,
        claimant_names=[claimant.name, *(document.legal_name for document in documents)],
        paid_offers=await list_paid_offers(session, claimant, items),
    )
    key_counts = Counter(key for item in items for key in item.document_keys)
    claimed_fen = Counter[str | None]()
    for item in items:
        claimed_fen[item.invoice_number] += item.amount_fen
    for item in items:
        item.flags = list_item_flags(
            item, context=context, invoice_claimed_fen=claimed_fen[item.invoice_number]
        )
        if any(key_counts[key] > 1 for key in item.document_keys):
            item.flags.append(ClaimFlag.DUPLICATE)

"""Searches and prices offers of every travel type. Nothing is stored: an id regenerates its offer."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from functools import lru_cache

from dev.gateway.flights.products import generate_flight_products
from dev.gateway.hotels.products import generate_hotel_products
from dev.gateway.meals.products import generate_meal_products
from dev.gateway.modes import GatewayModes
from dev.gateway.offer_ids import decode_query, encode_offer_id, encode_query
from dev.gateway.products import Product
from dev.gateway.rides.products import generate_ride_products
from dev.gateway.suppliers import SUPPLIERS_BY_TRAVEL_TYPE
from dev.gateway.trains.products import generate_train_products
from dev.gateway.trains.tariffs import get_sales_opening
from farelane.suppliers.schemas import (
    CarQuery,
    FeeTier,
    FlightQuery,
    HotelQuery,
    MealQuery,
    PriceComponent,
    RateType,
    Rejection,
    RejectionReason,
    SearchQuery,
    SearchRequest,
    SearchResult,
    SupplierOffer,
    TrainQuery,
)

# Unlike a ride's, the products of these queries do not depend on the time.
ScheduledQuery = FlightQuery | HotelQuery | TrainQuery | MealQuery

OFFER_LIFETIME = timedelta(minutes=15)


@lru_cache(maxsize=64)
def list_scheduled_products(query_class: type[ScheduledQuery], query_json: str) -> tuple[Product, ...]:
    """The query is passed as JSON, since a model is not hashable. Callers must not modify the products."""
    match query := query_class.model_validate_json(query_json):
        case FlightQuery():
            return tuple(generate_flight_products(query))
        case HotelQuery():
            return tuple(generate_hotel_products(query))
        case TrainQuery():
            return tuple(generate_train_products(query))
        case MealQuery():
            return tuple(generate_meal_products(query))


def find_future_sales_opening(query: SearchQuery, now: datetime) -> datetime | None:
    opens_at = get_sales_opening(query.departure_date) if isinstance(query, TrainQuery) else now
    return opens_at if opens_at > now else None


def list_products_on_sale(query: SearchQuery, now: datetime) -> dict[str, Product]:
    """Return the products by offer id, with every supplier's agreement rates."""
    if find_future_sales_opening(query, now):
        return {}
    if isinstance(query, HotelQuery):
        # Every search returns all of the city's hotels, at the same prices.
        query = query.model_copy(update={"latitude": None, "longitude": None, "hotel_name": ""})
    products = (
        generate_ride_products(query, now)
        if isinstance(query, CarQuery)
        else list_scheduled_products(type(query), query.model_dump_json())
    )
    encoded_query = encode_query(query)
    return {
        encode_offer_id(encoded_query, index): product
        for index, product in enumerate(products)
        if now < product.sales_end_at
    }


def build_offer(offer_id: str, product: Product, now: datetime) -> SupplierOffer:
    return SupplierOffer(
        id=offer_id,
        supplier=product.supplier,
        rate_type=product.rate_type,
        is_direct_store=product.is_direct_store,
        price_fen=sum(component.amount_fen for component in product.price_components),
        price_components=product.price_components,
        refund_fee_tiers=product.refund_fee_tiers,
        expires_at=now + OFFER_LIFETIME,
        details=product.details,
    )


def generate_offers(query: SearchQuery, now: datetime) -> Iterator[SupplierOffer]:
    for offer_id, product in list_products_on_sale(query, now).items():
        yield build_offer(offer_id, product, now)


def search_offers(request: SearchRequest, *, now: datetime, modes: GatewayModes) -> SearchResult:
    return SearchResult(
        offers=[
            offer
            for offer in generate_offers(request.query, now)
            if offer.supplier.id not in modes.failed_supplier_ids
            and (offer.rate_type is not RateType.AGREEMENT or offer.supplier.id in request.agreement_codes)
        ],
        failed_suppliers=[
            supplier
            for supplier in SUPPLIERS_BY_TRAVEL_TYPE[request.query.type]
            if supplier.id in modes.failed_supplier_ids
        ],
        sales_open_at=find_future_sales_opening(request.query, now),
    )


def apply_price_change(offer: SupplierOffer, change_fen: int) -> SupplierOffer:
    """Add `change_fen` to the first price component, which stops at 0. No fee exceeds the new price."""
    base, *surcharges = offer.price_components
    components = [
        PriceComponent(kind=base.kind, amount_fen=max(0, base.amount_fen + change_fen)),
        *surcharges,
    ]
    price_fen = sum(component.amount_fen for component in components)
    tiers = [
        FeeTier(until=tier.until, fee_fen=min(tier.fee_fen, price_fen)) for tier in offer.refund_fee_tiers
    ]
    return offer.model_copy(
        update={"price_fen": price_fen, "price_components": components, "refund_fee_tiers": tiers}
    )


def reprice_offer(offer_id: str, *, now: datetime, modes: GatewayModes) -> SupplierOffer | Rejection:
    query = decode_query(offer_id)
    if query and not modes.is_sold_out and (product := list_products_on_sale(query, now).get(offer_id)):
        return apply_price_change(build_offer(offer_id, product, now), modes.price_change_fen)
    return Rejection(reason=RejectionReason.SOLD_OUT)


def verify_offer_price(
    offer_id: str, price_fen: int, *, now: datetime, modes: GatewayModes
) -> SupplierOffer | Rejection:
    """Return the offer if it is still on sale at `price_fen`."""
    offer = reprice_offer(offer_id, now=now, modes=modes)
    if isinstance(offer, SupplierOffer) and offer.price_fen != price_fen:
        return Rejection(reason=RejectionReason.PRICE_CHANGED)
    return offer

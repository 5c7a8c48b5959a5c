"""A shared room is one supplier booking with one order for each guest, whose offer is that guest's share."""

from sqlalchemy import ColumnElement

from farelane.policies.schemas import PolicyLimit
from farelane.suppliers.schemas import FeeTier, PriceComponent, SupplierOffer
from farelane.travel.orders.models import Order

ROOM_GUEST_COUNT = 2


def calculate_share(amount_fen: int, guest_index: int) -> int:
    """The shares sum to `amount_fen`. The first guest takes an odd fen."""
    share_fen, remainder_fen = divmod(amount_fen, ROOM_GUEST_COUNT)
    return share_fen + (guest_index < remainder_fen)


def build_offer_share(offer: SupplierOffer, guest_index: int) -> SupplierOffer:
    price_fen = calculate_share(offer.price_fen, guest_index)
    components = [
        PriceComponent(kind=component.kind, amount_fen=calculate_share(component.amount_fen, guest_index))
        for component in offer.price_components
    ]
    if components:
        components[0].amount_fen += price_fen - sum(component.amount_fen for component in components)
    tiers = [
        FeeTier(until=tier.until, fee_fen=calculate_share(tier.fee_fen, guest_index))
        for tier in offer.refund_fee_tiers
    ]
    return offer.model_copy(
        update={"price_fen": price_fen, "price_components": components, "refund_fee_tiers": tiers}
    )


def build_room_limit(limits: list[PolicyLimit], *, night_count: int) -> PolicyLimit:
    """Return the sum of the guests' `limits`."""
    nightly_caps_fen = [limit.max_unit_price_fen or 0 for limit in limits]
    total_fen = sum(
        limit.max_total_fen or cap_fen * night_count
        for limit, cap_fen in zip(limits, nightly_caps_fen, strict=True)
    )
    return limits[0].model_copy(
        update={"max_unit_price_fen": sum(nightly_caps_fen), "max_total_fen": total_fen}
    )


def build_share_limit(room_limit: PolicyLimit, guest_index: int) -> PolicyLimit:
    """It is split like the price, so a room within `room_limit` is within both shares."""
    return room_limit.model_copy(
        update={
            "max_unit_price_fen": calculate_share(room_limit.max_unit_price_fen or 0, guest_index),
            "max_total_fen": calculate_share(room_limit.max_total_fen or 0, guest_index),
        }
    )


def get_guest_index(order: Order) -> int:
    return 0 if order.shared_room_id == order.id else 1


def get_order_share(order: Order, offer: SupplierOffer) -> SupplierOffer:
    """Return the part of the supplier's `offer` that `order` pays for."""
    return build_offer_share(offer, get_guest_index(order)) if order.shared_room_id else offer


def build_room_filter(order: Order) -> ColumnElement[bool]:
    """Match `order` and, in a shared room, the other guest's order."""
    return Order.shared_room_id == order.shared_room_id if order.shared_room_id else Order.id == order.id

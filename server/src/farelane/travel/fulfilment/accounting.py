"""The only writer of ledger entries and points transactions."""

from farelane.ledger.models import EntryKind, LedgerEntry
from farelane.points.models import PointsKind, PointsTransaction
from farelane.points.rules import calculate_earned_points, calculate_spendable_points
from farelane.policies.schemas import Verdict
from farelane.suppliers.schemas import SupplierOffer
from farelane.travel.fulfilment.locked_order import LockedOrder


def post_entry(locked: LockedOrder, kind: EntryKind, amount_fen: int) -> None:
    if amount_fen == 0:
        return
    order = locked.order
    locked.session.add(
        LedgerEntry(
            company_id=order.company_id,
            order_id=order.id,
            kind=kind,
            amount_fen=amount_fen,
            posted_at=locked.now,
        )
    )


def post_points(locked: LockedOrder, kind: PointsKind, delta: int) -> None:
    if delta == 0:
        return
    locked.traveller.points_balance += delta
    locked.session.add(
        PointsTransaction(
            company_id=locked.order.company_id,
            user_id=locked.traveller.id,
            order_id=locked.order.id,
            order_title=locked.order.title,
            kind=kind,
            delta=delta,
            created_at=locked.now,
        )
    )


def set_earned_points(locked: LockedOrder, points: int) -> None:
    """A guest's order earns none."""
    if locked.order.guest_id:
        return
    delta = points - locked.order.points_earned
    post_points(locked, PointsKind.EARN if delta > 0 else PointsKind.REVERSE, delta)
    locked.order.points_earned = points


def set_spent_points(locked: LockedOrder, points: int) -> None:
    delta = locked.order.points_spent - points
    post_points(locked, PointsKind.SPEND if delta < 0 else PointsKind.REVERSE, delta)
    # The redemption reaches the ledger with the charge. Before that there is no entry to adjust.
    if locked.order.confirmed_at:
        post_entry(locked, EntryKind.POINTS_REDEMPTION, delta)
    locked.order.points_spent = points


def reprice_order(locked: LockedOrder, offer: SupplierOffer, verdict: Verdict) -> None:
    """Replace the offer, and return the spent points that exceed half of its price."""
    order = locked.order
    order.set_offer(offer, verdict)
    set_spent_points(
        locked, calculate_spendable_points(balance=order.points_spent, price_fen=order.price_fen)
    )


def post_charge(locked: LockedOrder) -> None:
    order = locked.order
    order.confirmed_at = locked.now
    post_entry(locked, EntryKind.CHARGE, order.price_fen)
    post_entry(locked, EntryKind.POINTS_REDEMPTION, -order.points_spent)
    set_earned_points(locked, order.verdict.points)


def post_change(locked: LockedOrder, offer: SupplierOffer, verdict: Verdict, *, fee_fen: int) -> None:
    post_entry(locked, EntryKind.FARE_DIFFERENCE, offer.price_fen - locked.order.price_fen)
    post_entry(locked, EntryKind.SUPPLIER_FEE, fee_fen)
    reprice_order(locked, offer, verdict)
    set_earned_points(locked, verdict.points)


def post_final_fare(locked: LockedOrder, fare_fen: int) -> None:
    """The verdict stays that of the quote. Only the price and the points follow `fare_fen`."""
    order = locked.order
    post_entry(locked, EntryKind.FARE_DIFFERENCE, fare_fen - order.price_fen)
    order.price_fen = fare_fen
    order.lowest_price_fen = min(order.lowest_price_fen, fare_fen)
    set_spent_points(locked, calculate_spendable_points(balance=order.points_spent, price_fen=fare_fen))
    if order.in_policy:
        set_earned_points(locked, calculate_earned_points(cap_fen=order.cap_fen, price_fen=fare_fen))


def post_refund(locked: LockedOrder, *, fee_fen: int) -> None:
    post_entry(locked, EntryKind.REFUND, -locked.order.price_fen)
    post_entry(locked, EntryKind.SUPPLIER_FEE, fee_fen)
    set_spent_points(locked, 0)
    set_earned_points(locked, 0)

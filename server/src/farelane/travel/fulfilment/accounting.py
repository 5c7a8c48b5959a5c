"""The only writer of ledger entries and points transactions."""

from dataclasses import replace

from sqlalchemy import ColumnElement, select

from farelane.ledger.input_vat import estimate_input_vat, select_reversed_tax
from farelane.ledger.models import EntryKind, LedgerEntry
from farelane.points.models import PointsKind, PointsTransaction
from farelane.points.rules import calculate_shortfall, calculate_spendable_points
from farelane.policies.schemas import Verdict
from farelane.policies.verdicts import reevaluate_offer
from farelane.suppliers.schemas import SupplierOffer
from farelane.travel.fulfilment.locked_order import LockedOrder, record_history
from farelane.travel.orders.models import HistoryEntryKind, Order


def post_entry(
    locked: LockedOrder, kind: EntryKind, amount_fen: int, tax_fen: int | ColumnElement[int] = 0
) -> None:
    if amount_fen == 0:
        return
    order = locked.order
    locked.session.add(
        LedgerEntry(
            company_id=order.company_id,
            order_id=order.id,
            kind=kind,
            amount_fen=amount_fen,
            estimated_tax_fen=tax_fen,
            posted_at=locked.now,
        )
    )


def estimate_tax(locked: LockedOrder, offer: SupplierOffer) -> int:
    return estimate_input_vat(offer, is_guest=locked.order.guest_id is not None)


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


def charge_back_points(locked: LockedOrder, points: int) -> None:
    """A negative `points` settles an earlier chargeback."""
    locked.order.points_charged_back += points
    post_entry(locked, EntryKind.POINTS_REDEMPTION, points)


def set_earned_points(locked: LockedOrder, points: int) -> None:
    """A guest's order earns none. What the balance lacks for a reversal is charged back."""
    if locked.order.guest_id:
        return
    delta = points - locked.order.points_earned
    shortfall = calculate_shortfall(balance=locked.traveller.points_balance, reversed_points=-delta)
    post_points(locked, PointsKind.EARN if delta > 0 else PointsKind.REVERSE, delta + shortfall)
    charge_back_points(locked, shortfall)
    locked.order.points_earned = points


async def settle_chargebacks(locked: LockedOrder, returned_points: int) -> None:
    """Returned points no longer pay for anything, so they complete the reversals that were charged back."""
    statement = select(Order).where(Order.user_id == locked.traveller.id, Order.points_charged_back > 0)
    for order in (await locked.session.scalars(statement.order_by(Order.id))).all():
        points = min(returned_points, order.points_charged_back)
        if points == 0:
            return
        returned_points -= points
        charged = replace(locked, order=order)
        post_points(charged, PointsKind.REVERSE, -points)
        charge_back_points(charged, -points)
        await record_history(charged, HistoryEntryKind.CHARGEBACK_SETTLED)


async def set_spent_points(locked: LockedOrder, points: int) -> None:
    delta = locked.order.points_spent - points
    post_points(locked, PointsKind.SPEND if delta < 0 else PointsKind.REVERSE, delta)
    # The redemption reaches the ledger with the charge. Before that there is no entry to adjust.
    if locked.order.confirmed_at:
        post_entry(locked, EntryKind.POINTS_REDEMPTION, delta)
    locked.order.points_spent = points
    if delta > 0:
        await settle_chargebacks(locked, delta)


async def return_excess_points(locked: LockedOrder) -> None:
    """Return the spent points that exceed half of the order's new price."""
    order = locked.order
    await set_spent_points(
        locked, calculate_spendable_points(balance=order.points_spent, price_fen=order.price_fen)
    )


async def reprice_order(locked: LockedOrder, offer: SupplierOffer, verdict: Verdict) -> None:
    locked.order.set_offer(offer, verdict)
    await return_excess_points(locked)


def post_charge(locked: LockedOrder) -> None:
    order = locked.order
    order.confirmed_at = locked.now
    post_entry(locked, EntryKind.CHARGE, order.price_fen, estimate_tax(locked, order.offer))
    post_entry(locked, EntryKind.POINTS_REDEMPTION, -order.points_spent)
    set_earned_points(locked, order.verdict.points)


async def post_change(locked: LockedOrder, offer: SupplierOffer, verdict: Verdict, *, fee_fen: int) -> None:
    tax_fen = estimate_tax(locked, offer) - estimate_tax(locked, locked.order.offer)
    post_entry(locked, EntryKind.FARE_DIFFERENCE, offer.price_fen - locked.order.price_fen, tax_fen)
    post_entry(locked, EntryKind.SUPPLIER_FEE, fee_fen)
    await reprice_order(locked, offer, verdict)
    set_earned_points(locked, verdict.points)


async def post_final_fare(locked: LockedOrder, fare_fen: int) -> None:
    """The offer keeps the quote. The price, the verdict and the points follow `fare_fen`."""
    order = locked.order
    post_entry(locked, EntryKind.FARE_DIFFERENCE, fare_fen - order.price_fen)
    final_offer = order.offer.model_copy(update={"price_fen": fare_fen})
    order.set_cost(final_offer, reevaluate_offer(order.verdict, final_offer))
    order.lowest_price_fen = min(order.lowest_price_fen, fare_fen)
    await return_excess_points(locked)
    set_earned_points(locked, order.verdict.points)


async def post_refund(locked: LockedOrder, *, fee_fen: int) -> None:
    post_entry(locked, EntryKind.REFUND, -locked.order.price_fen, select_reversed_tax(locked.order.id))
    post_entry(locked, EntryKind.SUPPLIER_FEE, fee_fen)
    await set_spent_points(locked, 0)
    set_earned_points(locked, 0)

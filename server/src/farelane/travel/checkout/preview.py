"""What the checkout screen shows."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.directory import route_approval
from farelane.approvals.models import ApprovalKind
from farelane.approvals.steps import Assignee, list_pending_assignees
from farelane.companies.models import User
from farelane.profiles.traveller_details import mask_document, mask_mobile
from farelane.settings import Settings
from farelane.travel.checkout.alternatives import find_alternative
from farelane.travel.checkout.items import Item
from farelane.travel.checkout.schemas import BookingCheckout, Checkout, CheckoutItem, MaskedPassenger
from farelane.travel.checkout.terms import OrderTerms, list_order_terms
from farelane.travel.offers.transfers import build_transfer_view
from farelane.travel.orders.models import Alternative
from farelane.travel.travellers.resolution import resolve_travellers


def build_order_checkout(
    terms: OrderTerms, *, booker: User, assignees: list[Assignee], alternative: Alternative | None
) -> Checkout:
    traveller, document, conflict = terms.traveller, terms.passenger.document, terms.conflict
    passenger = None
    if document and traveller.shared_trip_ids is None:
        passenger = MaskedPassenger(
            masked_mobile=mask_mobile(terms.passenger.mobile), document=mask_document(document)
        )
    return Checkout(
        **dict(terms.view),
        item_index=terms.item.index,
        traveller=traveller,
        trip=terms.trip,
        cost_centre_name=terms.cost_centre.name if terms.cost_centre else None,
        passenger=passenger,
        roommate_name=terms.roommate.name if terms.roommate else None,
        blocker=terms.blocker,
        overlap_message=conflict.text if conflict else None,
        overlap_order_id=conflict.order_id if conflict and traveller.shared_trip_ids is None else None,
        needs_approval=terms.needs_approval,
        assignees=assignees if terms.needs_approval else [],
        alternative=alternative,
        points_balance=traveller.employee.points_balance if traveller.id == booker.id else 0,
        spendable_points=terms.spendable_points,
        price_after_points_fen=terms.view.company_paid_fen - terms.spendable_points,
    )


def build_checkout_items(items: list[Item], all_terms: list[OrderTerms]) -> list[CheckoutItem]:
    views = [terms.view for terms in all_terms if terms.traveller is all_terms[0].traveller]
    return [
        CheckoutItem(
            offer_id=item.stored.id,
            offer=item.stored.offer,
            is_connection=item.is_connection,
            pays_excess=item.pays_excess,
            shares_room=item.shares_room,
            transfer=build_transfer_view(views[item.index - 1], views[item.index])
            if item.is_connection
            else None,
        )
        for item in items
    ]


async def preview_booking(
    session: AsyncSession,
    settings: Settings,
    *,
    booker: User,
    traveller_ids: list[UUID],
    items: list[Item],
    now: datetime,
) -> BookingCheckout:
    travellers = await resolve_travellers(session, booker=booker, traveller_ids=traveller_ids, now=now)
    all_terms = await list_order_terms(
        session, settings, booker=booker, travellers=travellers, items=items, now=now
    )
    assignees_by_employee = {}
    for employee in {terms.traveller.employee for terms in all_terms if terms.needs_approval}:
        amount_fen = sum(
            terms.view.company_paid_fen for terms in all_terms if terms.traveller.employee is employee
        )
        steps = await route_approval(
            session, employee, [booker.id], kind=ApprovalKind.ORDER, amount_fen=amount_fen
        )
        assignees_by_employee[employee] = list_pending_assignees(steps)
    alternative = await find_alternative(session, all_terms, booker=booker, now=now)
    orders = [
        build_order_checkout(
            terms,
            booker=booker,
            assignees=assignees_by_employee.get(terms.traveller.employee, []),
            alternative=alternative,
        )
        for terms in all_terms
    ]
    return BookingCheckout(
        items=build_checkout_items(items, all_terms),
        orders=orders,
        company_paid_fen=sum(order.company_paid_fen for order in orders),
        traveller_paid_fen=sum(order.verdict.traveller_paid_fen for order in orders),
        spendable_points=sum(order.spendable_points for order in orders),
    )

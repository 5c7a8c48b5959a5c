"""The trip, orders, change or claim that an approval is about."""

from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalKind, ApprovalStatus, DecidedLine
from farelane.approvals.queries import find_latest_progress
from farelane.approvals.schemas import ApprovalProgress
from farelane.cities.catalog import get_local_date
from farelane.companies.models import User
from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText, join_texts
from farelane.expenses.detail import find_detailed_claim, list_order_lines
from farelane.expenses.models import Claim, ClaimStatus
from farelane.expenses.queries import build_shared_claim_filter
from farelane.expenses.schemas import ClaimOrderView
from farelane.travel.fulfilment.eligibility import find_approval_refusal
from farelane.travel.orders.models import Amendment, Order
from farelane.travel.orders.queries import select_orders
from farelane.travel.orders.schemas import OrderView
from farelane.travel.trips.models import UNAPPROVED_STATUSES, Trip, TripChange, TripStatus
from farelane.travel.trips.plans import TripPlan
from farelane.travel.trips.queries import find_shared_trip
from farelane.workflows.decisions.errors import TravellersLeftError, TripEndedError


@dataclass(frozen=True)
class ApprovalSubject:
    # The requested trip, or that of the first order.
    trip: Trip | None = None
    trip_change: TripChange | None = None
    claim: Claim | None = None
    claim_orders: list[ClaimOrderView] = field(default_factory=list)
    # For a change, the order that it would change.
    orders: list[Order] = field(default_factory=list)
    amendment: Amendment | None = None


async def load_subject(session: AsyncSession, *, viewer: User, approval: Approval) -> ApprovalSubject:
    """`viewer` may see `approval`. A subject that is deleted, or another user's draft again, is left out."""
    if approval.trip_id:
        trip = await find_shared_trip(session, viewer=viewer, trip_id=approval.trip_id)
        if trip is None or trip.status in UNAPPROVED_STATUSES:
            return ApprovalSubject(trip=trip)
        return ApprovalSubject(trip=trip, trip_change=await session.get(TripChange, approval.id))
    if approval.claim_id:
        claim = await find_detailed_claim(session, approval.claim_id, build_shared_claim_filter(viewer))
        return ApprovalSubject(
            claim=claim, claim_orders=await list_order_lines(session, claim) if claim else []
        )
    if approval.order_id is None:
        return ApprovalSubject()
    is_covered = Order.id == approval.order_id if approval.amendment_id else Order.approval_id == approval.id
    orders = list(await session.scalars(select_orders().where(is_covered).order_by(Order.id)))
    trip_id = orders[0].trip_id
    return ApprovalSubject(
        trip=await find_shared_trip(session, viewer=viewer, trip_id=trip_id) if trip_id else None,
        orders=orders,
        amendment=await session.get(Amendment, approval.amendment_id) if approval.amendment_id else None,
    )


def describe_order(order: Order | OrderView, amount_fen: int) -> DecidedLine:
    details = order.offer.details
    return DecidedLine(
        title=details.title,
        start_date=details.starts_at.date(),
        end_date=details.ends_at.date(),
        note="",
        amount_fen=amount_fen,
    )


def describe_trip(trip: Trip) -> DecidedLine:
    return DecidedLine(
        title=join_texts(
            [city.name for city in (trip.origin, *trip.destinations)], LocalizedText.from_text(" → ")
        ),
        start_date=trip.start_date,
        end_date=trip.end_date,
        note=", ".join(traveller.name for traveller in trip.travellers),
        amount_fen=trip.budget_fen,
    )


def list_lines(approval: Approval, subject: ApprovalSubject) -> list[DecidedLine]:
    """A change of an order or a trip has none, because its record is never edited."""
    if approval.kind is ApprovalKind.ORDER:
        return [describe_order(order, order.price_fen) for order in subject.orders]
    if approval.kind is ApprovalKind.TRIP and subject.trip and not subject.trip_change:
        return [describe_trip(subject.trip)]
    if subject.claim is None:
        return []
    return [describe_order(line.order, line.amount_fen) for line in subject.claim_orders] + [
        DecidedLine(
            title=LocalizedText.from_text(item.company_category.name) if item.company_category else None,
            category=item.category,
            start_date=item.expense_date,
            note=item.description,
            amount_fen=item.amount_fen,
        )
        for item in subject.claim.items
    ]


async def find_latest_approval(session: AsyncSession, approval: Approval) -> ApprovalProgress | None:
    """Return the latest approval of the same trip or claim."""
    if approval.trip_id:
        return await find_latest_progress(session, Approval.trip_id, approval.trip_id)
    if approval.claim_id:
        return await find_latest_progress(session, Approval.claim_id, approval.claim_id)
    return None


def is_outdated(approval: Approval, subject: ApprovalSubject, latest: ApprovalProgress | None) -> bool:
    if approval.status is ApprovalStatus.PENDING or subject.trip_change:
        return False
    if not subject.orders:
        record = subject.claim or subject.trip
        is_latest = latest is not None and latest.id == approval.id
        if record is None or record.status in (ClaimStatus.DRAFT, TripStatus.DRAFT) or not is_latest:
            return True
    return bool(approval.decided_lines) and approval.decided_lines != list_lines(approval, subject)


def find_trip_blocker(plan: TripPlan, *, has_active_traveller: bool, now: datetime) -> ApiError | None:
    if plan.end_date < get_local_date(plan.origin_city_id, now):
        return TripEndedError()
    return None if has_active_traveller else TravellersLeftError()


async def find_blocker(
    session: AsyncSession, approval: Approval, subject: ApprovalSubject, *, now: datetime
) -> ApiError | None:
    """Return why the request can only be rejected."""
    if approval.kind is not ApprovalKind.TRIP or subject.trip is None:
        return await find_approval_refusal(session, subject.orders, subject.amendment)
    plan = (subject.trip_change or subject.trip).plan
    has_active_traveller = any(traveller.is_active for traveller in subject.trip.travellers)
    return find_trip_blocker(plan, has_active_traveller=has_active_traveller, now=now)

"""Changes of an approved trip. The trip keeps its approved terms until a change is approved."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalKind
from farelane.approvals.service import list_pending_approvals, open_approval, withdraw_approvals
from farelane.companies.models import User
from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText
from farelane.core.topics import Topic, publish_topic
from farelane.travel.trips.models import Trip, TripChange, TripStatus
from farelane.travel.trips.plans import TripPlan
from farelane.travel.trips.queries import can_change_trip
from farelane.travel.trips.schemas import TripChangeForm
from farelane.travel.trips.service import lock_own_trip, notify_about_trip, validate_dates
from farelane.travel.trips.webhooks import enqueue_trip_event

APPROVAL_TITLE = LocalizedText(en="Change: {purpose}", zh="行程变更：{purpose}")
CHANGED_TITLE = LocalizedText(en="A trip that you're on was changed", zh="你参与的行程已变更")


class TripNotChangeableError(ApiError):
    code = "trip_not_changeable"
    message = LocalizedText(
        en="Only an approved trip that hasn't ended can be changed.", zh="只能变更已通过且尚未结束的行程。"
    )


def is_within_approval(trip: Trip, plan: TripPlan, *, budget_fen: int) -> bool:
    """True if `plan` adds no city, no day, no day in another city, and no budget."""
    approved = trip.plan
    return (
        budget_fen <= trip.budget_fen
        and plan.origin_city_id == approved.origin_city_id
        and set(plan.city_ids) <= set(approved.city_ids)
        and plan.map_days_to_city_ids().items() <= approved.map_days_to_city_ids().items()
    )


def list_person_ids(trip: Trip) -> list[UUID]:
    return list({trip.user_id, *(traveller.id for traveller in trip.travellers)})


async def apply_terms(
    session: AsyncSession, trip: Trip, plan: TripPlan, *, budget_fen: int, now: datetime
) -> None:
    trip.set_plan(plan)
    trip.budget_fen = budget_fen
    notify_about_trip(session, trip, set(trip.travellers) - {trip.requester}, title=CHANGED_TITLE, now=now)
    await enqueue_trip_event(session, trip, now=now)


async def is_change_pending(session: AsyncSession, trip: Trip, form: TripChangeForm) -> bool:
    approvals = await list_pending_approvals(session, Approval.trip_id == trip.id)
    changes = [await session.get_one(TripChange, approval.id) for approval in approvals]
    terms = (form.build_plan(), form.budget_fen, form.reason)
    return any((change.plan, change.budget_fen, change.reason) == terms for change in changes)


async def request_change(
    session: AsyncSession, *, user: User, trip_id: UUID, form: TripChangeForm, now: datetime
) -> None:
    """Replace the pending change, if there is one. Repeating a request has no effect."""
    trip = await lock_own_trip(session, user=user, trip_id=trip_id)
    if not can_change_trip(user, trip, now=now):
        raise TripNotChangeableError
    validate_dates(form, now=now, approved_start_date=trip.start_date)
    if await is_change_pending(session, trip, form):
        return
    await withdraw_approvals(session, Approval.trip_id == trip_id, requester=trip.requester, now=now)
    publish_topic(session, Topic.TRIPS, list_person_ids(trip))
    plan = form.build_plan()
    if (plan, form.budget_fen) == (trip.plan, trip.budget_fen):
        return
    if is_within_approval(trip, plan, budget_fen=form.budget_fen):
        await apply_terms(session, trip, plan, budget_fen=form.budget_fen, now=now)
        return
    approval = Approval(
        company_id=trip.company_id,
        kind=ApprovalKind.TRIP,
        requester_id=trip.user_id,
        excluded_user_ids=list_person_ids(trip),
        trip_id=trip.id,
        title=APPROVAL_TITLE.interpolate(purpose=trip.purpose),
        amount_fen=max(0, form.budget_fen - trip.budget_fen),
        created_at=now,
    )
    session.add(
        TripChange(
            approval_id=approval.id,
            company_id=trip.company_id,
            previous_plan=trip.plan,
            previous_budget_fen=trip.budget_fen,
            plan=plan,
            budget_fen=form.budget_fen,
            reason=form.reason,
        )
    )
    await open_approval(session, approval, requester=trip.requester, now=now)


async def withdraw_change(session: AsyncSession, *, user: User, trip_id: UUID, now: datetime) -> None:
    trip = await lock_own_trip(session, user=user, trip_id=trip_id)
    if trip.status is not TripStatus.APPROVED:
        raise TripNotChangeableError
    await withdraw_approvals(session, Approval.trip_id == trip_id, requester=trip.requester, now=now)
    publish_topic(session, Topic.TRIPS, list_person_ids(trip))


async def apply_change_decision(
    session: AsyncSession, trip: Trip, change: TripChange, *, is_approved: bool, now: datetime
) -> None:
    if is_approved:
        await apply_terms(session, trip, change.plan, budget_fen=change.budget_fen, now=now)
    publish_topic(session, Topic.TRIPS, list_person_ids(trip))

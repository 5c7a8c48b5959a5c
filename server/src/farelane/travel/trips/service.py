from collections.abc import Iterable
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalKind
from farelane.approvals.service import open_approval, withdraw_approvals
from farelane.cities.catalog import get_local_date
from farelane.companies.access import lock_user
from farelane.companies.models import User
from farelane.companies.queries import validate_cost_centre
from farelane.core.errors import ApiError, ForbiddenError, InvalidFieldError
from farelane.core.idempotency import IdempotentRequest, reserve_idempotency_key
from farelane.core.language import LocalizedText
from farelane.core.topics import Topic, publish_topic
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent, notify_users
from farelane.travel.trips.models import Trip, TripStatus, TripTraveller
from farelane.travel.trips.queries import (
    EDITABLE_STATUSES,
    can_manage_trip,
    get_visible_trip,
    load_trip_with_people,
)
from farelane.travel.trips.schemas import TripForm, TripPlanForm
from farelane.travel.trips.webhooks import enqueue_trip_event

# A traveller who had to leave at once can request the trip while it is under way.
MAX_BACKDATED_DAY_COUNT = 30
STARTED_TOO_EARLY = LocalizedText(
    en="A trip can start at most {count} days ago.", zh="出发日期最多可补填至 {count} 天前。"
)
UNKNOWN_TRAVELLER = LocalizedText(en="Choose travellers from your company.", zh="请选择本企业的在职同事。")
ALREADY_ENDED = LocalizedText(en="This date has passed.", zh="该日期已过。")
TRAVELLER_TITLES = {
    TripStatus.APPROVED: LocalizedText(en="A trip that you're on was approved", zh="你参与的行程已通过审批"),
    TripStatus.CANCELLED: LocalizedText(en="A trip that you're on was cancelled", zh="你参与的行程已取消"),
}


class TripNotEditableError(ApiError):
    code = "trip_not_editable"
    message = LocalizedText(
        en="This trip has been submitted and can't be edited.", zh="该行程已提交，不能再修改。"
    )


async def create_trip(
    session: AsyncSession, *, user: User, form: TripForm, idempotency: IdempotentRequest, now: datetime
) -> UUID:
    trip = Trip(company_id=user.company_id, user_id=user.id, created_at=now)
    previous_id = await reserve_idempotency_key(
        session, idempotency, user_id=user.id, company_id=user.company_id, resource_id=trip.id, now=now
    )
    if previous_id:
        return previous_id
    await save_trip(session, trip, requester=await lock_user(session, user.id), form=form, now=now)
    return trip.id


async def lock_own_trip(session: AsyncSession, *, user: User, trip_id: UUID) -> Trip:
    await lock_user(session, user.id)
    trip = await get_visible_trip(session, viewer=user, trip_id=trip_id)
    if trip.user_id != user.id:
        raise ForbiddenError
    return trip


async def update_trip(
    session: AsyncSession, *, user: User, trip_id: UUID, form: TripForm, now: datetime
) -> None:
    trip = await lock_own_trip(session, user=user, trip_id=trip_id)
    if trip.status not in EDITABLE_STATUSES:
        raise TripNotEditableError
    await session.execute(delete(TripTraveller).where(TripTraveller.trip_id == trip.id))
    await save_trip(session, trip, requester=trip.requester, form=form, now=now)


def validate_dates(form: TripPlanForm, *, now: datetime, approved_start_date: date | None = None) -> None:
    today = get_local_date(form.origin_city_id, now)
    if form.end_date < today:
        raise InvalidFieldError("end_date", ALREADY_ENDED)
    if form.start_date != approved_start_date and (today - form.start_date).days > MAX_BACKDATED_DAY_COUNT:
        raise InvalidFieldError("start_date", STARTED_TOO_EARLY.interpolate(count=MAX_BACKDATED_DAY_COUNT))


async def validate_trip_form(
    session: AsyncSession, *, company_id: UUID, form: TripForm, now: datetime
) -> None:
    if not form.is_draft:
        validate_dates(form, now=now)
    await validate_cost_centre(session, company_id=company_id, cost_centre_id=form.cost_centre_id)
    colleague_count = await session.scalar(
        select(func.count()).where(
            User.id.in_(form.traveller_ids), User.company_id == company_id, User.is_active
        )
    )
    if colleague_count != len(set(form.traveller_ids)):
        raise InvalidFieldError("traveller_ids", UNKNOWN_TRAVELLER)


async def save_trip(
    session: AsyncSession, trip: Trip, *, requester: User, form: TripForm, now: datetime
) -> None:
    await validate_trip_form(session, company_id=trip.company_id, form=form, now=now)
    trip.purpose = form.purpose
    trip.set_plan(form.build_plan())
    trip.budget_fen = form.budget_fen
    trip.cost_centre_id = form.cost_centre_id
    trip.status = TripStatus.DRAFT if form.is_draft else TripStatus.PENDING
    traveller_ids = set(form.traveller_ids)
    session.add(trip)
    session.add_all(
        TripTraveller(trip_id=trip.id, user_id=user_id, company_id=trip.company_id)
        for user_id in traveller_ids
    )
    if form.is_draft:
        return
    approval = Approval(
        company_id=trip.company_id,
        kind=ApprovalKind.TRIP,
        requester_id=requester.id,
        excluded_user_ids=list({requester.id, *traveller_ids}),
        trip_id=trip.id,
        title=LocalizedText.from_text(trip.purpose),
        amount_fen=trip.budget_fen,
        created_at=now,
    )
    await enqueue_trip_event(session, trip, now=now)
    await open_approval(session, approval, requester=requester, now=now)
    publish_topic(session, Topic.TRIPS, approval.excluded_user_ids)


def notify_about_trip(
    session: AsyncSession, trip: Trip, recipients: Iterable[User], *, title: LocalizedText, now: datetime
) -> None:
    content = NotificationContent(
        kind=NotificationKind.INFORMATION,
        title=title,
        body=LocalizedText.from_text(trip.purpose),
        target_type=TargetType.TRIP,
        target_id=trip.id,
    )
    notify_users(session, list(recipients), content, now=now)


async def set_trip_status(
    session: AsyncSession, trip: Trip, status: TripStatus, *, informed_user_id: UUID, now: datetime
) -> None:
    """Notify the trip's people when it starts or stops being approved, and its requester when it is
    cancelled while pending. `informed_user_id` is never notified. `trip` is loaded with its people.
    """
    people = {trip.requester, *trip.travellers}
    is_approval_changed = TripStatus.APPROVED in (trip.status, status)
    if is_approval_changed or (trip.status, status) == (TripStatus.PENDING, TripStatus.CANCELLED):
        affected = people if is_approval_changed else {trip.requester}
        recipients = (user for user in affected if user.id != informed_user_id)
        notify_about_trip(session, trip, recipients, title=TRAVELLER_TITLES[status], now=now)
    # A draft is private, and a repeated cancellation changes nothing.
    is_announced = trip.status not in (TripStatus.DRAFT, status)
    trip.status = status
    if is_announced:
        await enqueue_trip_event(session, trip, now=now)
    publish_topic(session, Topic.TRIPS, [user.id for user in people])


async def cancel_trip(session: AsyncSession, *, user: User, trip_id: UUID, now: datetime) -> None:
    """The trip's orders stay as they are: the app refunds or withdraws the ones that the user picks."""
    trip = await get_visible_trip(session, viewer=user, trip_id=trip_id)
    if not can_manage_trip(user, trip):
        raise ForbiddenError
    requester = await lock_user(session, trip.user_id)
    await withdraw_approvals(session, Approval.trip_id == trip_id, requester=requester, now=now)
    trip = await load_trip_with_people(session, trip_id)
    await set_trip_status(session, trip, TripStatus.CANCELLED, informed_user_id=user.id, now=now)

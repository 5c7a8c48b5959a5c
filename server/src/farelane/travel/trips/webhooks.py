from datetime import date, datetime
from uuid import UUID

from sqlalchemy import inspect
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.core.schemas import ResponseSchema
from farelane.travel.trips.models import Trip, TripStatus
from farelane.travel.trips.queries import load_trip_with_people
from farelane.webhooks.models import WebhookEventType
from farelane.webhooks.outbox import EventContent, enqueue_event
from farelane.webhooks.payloads import CostCentreData, EmployeeData, NamedData

EVENTS_BY_STATUS = {
    TripStatus.PENDING: (
        WebhookEventType.TRIP_SUBMITTED,
        LocalizedText(en="Trip requested", zh="出差申请已提交"),
    ),
    TripStatus.APPROVED: (
        WebhookEventType.TRIP_APPROVED,
        LocalizedText(en="Trip approved", zh="出差申请已通过"),
    ),
    TripStatus.REJECTED: (
        WebhookEventType.TRIP_REJECTED,
        LocalizedText(en="Trip rejected", zh="出差申请已驳回"),
    ),
    TripStatus.CANCELLED: (
        WebhookEventType.TRIP_CANCELLED,
        LocalizedText(en="Trip cancelled", zh="行程已取消"),
    ),
}
MESSAGE = LocalizedText(
    en="{heading}\n{name} · {purpose}\n{route} · {start:%d %b} to {end:%d %b %Y} · Budget {budget}",
    zh="{heading}\n{name} · {purpose}\n{route} · {start.year}年{start.month}月{start.day}日"
    "至{end.month}月{end.day}日 · 预算 {budget}",
)


class TripData(ResponseSchema):
    id: UUID
    status: TripStatus
    purpose: str
    requester: EmployeeData
    travellers: list[EmployeeData]
    origin: NamedData
    destinations: list[NamedData]
    start_date: date
    end_date: date
    budget_fen: int
    cost_centre: CostCentreData | None


async def load_trip_content(session: AsyncSession, trip: Trip, heading: LocalizedText) -> EventContent:
    if "travellers" in inspect(trip).unloaded:
        trip = await load_trip_with_people(session, trip.id)
    names = [city.name for city in (trip.origin, *trip.destinations)]
    message = MESSAGE.interpolate(
        heading=heading,
        name=trip.requester.name,
        purpose=trip.purpose,
        route=LocalizedText(
            en=" → ".join(name.en for name in names), zh=" → ".join(name.zh for name in names)
        ),
        start=trip.start_date,
        end=trip.end_date,
        budget=format_fen(trip.budget_fen),
    )
    return EventContent(TripData.model_validate(trip), message)


async def enqueue_trip_event(session: AsyncSession, trip: Trip, *, now: datetime) -> None:
    """Announce the status that `trip` has just entered."""
    event_type, heading = EVENTS_BY_STATUS[trip.status]
    await enqueue_event(
        session,
        event_type,
        lambda: load_trip_content(session, trip, heading),
        company_id=trip.company_id,
        now=now,
    )

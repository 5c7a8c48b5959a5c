from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.inbox import count_pending_approvals
from farelane.companies.models import Company, User
from farelane.home.schemas import Home
from farelane.notifications.service import count_unread_notifications
from farelane.orders.queries import find_next_order
from farelane.support.queries import count_unread_inbox_tickets, count_unread_tickets
from farelane.trips.queries import list_upcoming_trips

UPCOMING_TRIP_COUNT = 3


async def get_home(session: AsyncSession, *, user: User, now: datetime) -> Home:
    company = await session.get_one(Company, user.company_id)
    today = now.astimezone(ZoneInfo(company.time_zone)).date()
    return Home(
        points_balance=user.points_balance,
        pending_approval_count=await count_pending_approvals(session, user),
        unread_notification_count=await count_unread_notifications(session, user),
        unread_ticket_count=await count_unread_tickets(session, user),
        unread_inbox_ticket_count=await count_unread_inbox_tickets(session, user),
        next_order=await find_next_order(session, user=user, now=now),
        upcoming_trips=await list_upcoming_trips(session, user=user, today=today, limit=UPCOMING_TRIP_COUNT),
    )

from datetime import datetime

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.profiles.models import Guest
from farelane.profiles.queries import select_arranged_employee_ids, select_guests
from farelane.settings import Settings
from farelane.travel.travellers.guests import build_guest_view
from farelane.travel.travellers.resolution import get_shared_trip_ids_by_user_id
from farelane.travel.travellers.schemas import BookableTravellers


async def get_bookable_travellers(
    session: AsyncSession, settings: Settings, *, user: User, now: datetime
) -> BookableTravellers:
    companion_ids = await get_shared_trip_ids_by_user_id(session, user, now=now)
    is_arranged = User.id.in_(select_arranged_employee_ids(user))
    statement = select(User, is_arranged).where(User.is_active, or_(is_arranged, User.id.in_(companion_ids)))
    rows = (
        await session.execute(statement.where(User.company_id == user.company_id).order_by(User.name))
    ).all()
    guests = await session.scalars(select_guests(user).order_by(Guest.id.desc()))
    return BookableTravellers(
        arranged_employees=[employee for employee, has_grant in rows if has_grant],
        trip_companions=[employee for employee, has_grant in rows if not has_grant],
        guests=[build_guest_view(settings, guest) for guest in guests],
    )

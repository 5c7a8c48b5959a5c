"""A host's guests. Their details are stored and masked like an employee's."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.access import lock_user
from farelane.companies.models import User
from farelane.core.errors import require_found
from farelane.core.idempotency import IdempotentRequest, reserve_idempotency_key
from farelane.profiles.models import Guest
from farelane.profiles.queries import select_guests
from farelane.profiles.schemas import TravellerDetailsForm
from farelane.profiles.traveller_details import (
    mask_traveller_details,
    read_traveller_details,
    update_traveller_details,
)
from farelane.settings import Settings
from farelane.travel.travellers.schemas import GuestChanges, GuestForm, GuestView


def build_guest_view(settings: Settings, guest: Guest) -> GuestView:
    details = mask_traveller_details(read_traveller_details(settings, guest))
    return GuestView(id=guest.id, name=guest.name, **dict(details))


async def lock_guest(session: AsyncSession, *, host: User, guest_id: UUID) -> Guest:
    await lock_user(session, host.id)
    return require_found(await session.scalar(select_guests(host).where(Guest.id == guest_id)))


async def create_guest(
    session: AsyncSession,
    settings: Settings,
    *,
    host: User,
    form: GuestForm,
    idempotency: IdempotentRequest,
    now: datetime,
) -> Guest:
    guest = Guest(company_id=host.company_id, host_id=host.id, name=form.name)
    if previous_id := await reserve_idempotency_key(
        session, idempotency, user_id=host.id, company_id=host.company_id, resource_id=guest.id, now=now
    ):
        return await session.get_one(Guest, previous_id)
    update_traveller_details(
        settings, guest, TravellerDetailsForm(mobile=form.mobile, document=form.document)
    )
    session.add(guest)
    return guest


async def update_guest(
    session: AsyncSession, settings: Settings, *, host: User, guest_id: UUID, form: GuestChanges
) -> Guest:
    guest = await lock_guest(session, host=host, guest_id=guest_id)
    guest.name = form.name or guest.name
    update_traveller_details(settings, guest, form)
    return guest


async def remove_guest(session: AsyncSession, *, host: User, guest_id: UUID) -> None:
    """Erase the guest's details. Their orders keep their own encrypted copy."""
    (await lock_guest(session, host=host, guest_id=guest_id)).encrypted_traveller_details = None

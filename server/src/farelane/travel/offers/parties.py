"""Who makes a booking, and who travels. They differ when an admin books for an employee."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from farelane.auth.dependencies import CurrentUser
from farelane.companies.access import get_company_user
from farelane.companies.models import User
from farelane.companies.permissions import Permission, has_permission
from farelane.core.errors import ForbiddenError
from farelane.runtime import AppRuntime, Runtime


@dataclass(frozen=True)
class BookingParties:
    # Owns the stored searches and the idempotency keys.
    actor: User
    # Supplies the trips, documents, cost centre and approver, and owns the order.
    traveller: User

    @property
    def is_on_behalf(self) -> bool:
        return self.actor.id != self.traveller.id


async def resolve_parties(runtime: Runtime, *, actor: User, employee_id: UUID | None) -> BookingParties:
    if employee_id is None or employee_id == actor.id:
        return BookingParties(actor, actor)
    if not has_permission(actor, Permission.MANAGE_ORDERS):
        raise ForbiddenError
    async with runtime.read_sessions() as session:
        employee = await get_company_user(session, company_id=actor.company_id, user_id=employee_id)
    return BookingParties(actor, employee)


async def get_requested_parties(
    user: CurrentUser, runtime: AppRuntime, employee_id: UUID | None = None
) -> BookingParties:
    return await resolve_parties(runtime, actor=user, employee_id=employee_id)


RequestedParties = Annotated[BookingParties, Depends(get_requested_parties)]

from uuid import UUID

from fastapi import APIRouter

from farelane.auth.dependencies import CurrentUser
from farelane.companies.schemas import Person
from farelane.core.idempotency import Idempotency
from farelane.runtime import AppRuntime, ReadSession, Transaction
from farelane.travel.travellers import arrangers, guests, queries
from farelane.travel.travellers.schemas import BookableTravellers, GuestChanges, GuestForm, GuestView

router = APIRouter(tags=["travellers"])


@router.get("/travellers")
async def get_bookable_travellers(
    user: CurrentUser, session: ReadSession, runtime: AppRuntime
) -> BookableTravellers:
    return await queries.get_bookable_travellers(session, runtime.settings, user=user, now=runtime.get_now())


@router.post("/guests", status_code=201)
async def create_guest(
    form: GuestForm, user: CurrentUser, idempotency: Idempotency, session: Transaction, runtime: AppRuntime
) -> GuestView:
    guest = await guests.create_guest(
        session, runtime.settings, host=user, form=form, idempotency=idempotency, now=runtime.get_now()
    )
    return guests.build_guest_view(runtime.settings, guest)


@router.patch("/guests/{guest_id}")
async def update_guest(
    guest_id: UUID, form: GuestChanges, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> GuestView:
    guest = await guests.update_guest(session, runtime.settings, host=user, guest_id=guest_id, form=form)
    return guests.build_guest_view(runtime.settings, guest)


@router.delete("/guests/{guest_id}", status_code=204)
async def remove_guest(guest_id: UUID, user: CurrentUser, session: Transaction) -> None:
    await guests.remove_guest(session, host=user, guest_id=guest_id)


@router.get("/employees/{employee_id}/arrangers")
async def list_arrangers(employee_id: UUID, user: CurrentUser, session: ReadSession) -> list[Person]:
    employee = await arrangers.get_managed_employee(session, actor=user, employee_id=employee_id)
    return [Person.model_validate(arranger) for arranger in await arrangers.list_arrangers(session, employee)]


@router.put("/employees/{employee_id}/arrangers/{arranger_id}", status_code=204)
async def add_arranger(
    employee_id: UUID, arranger_id: UUID, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> None:
    await arrangers.set_arranger(
        session,
        actor=user,
        employee_id=employee_id,
        arranger_id=arranger_id,
        is_granted=True,
        now=runtime.get_now(),
    )


@router.delete("/employees/{employee_id}/arrangers/{arranger_id}", status_code=204)
async def remove_arranger(
    employee_id: UUID, arranger_id: UUID, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> None:
    await arrangers.set_arranger(
        session,
        actor=user,
        employee_id=employee_id,
        arranger_id=arranger_id,
        is_granted=False,
        now=runtime.get_now(),
    )

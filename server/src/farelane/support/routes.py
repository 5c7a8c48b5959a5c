from uuid import UUID

from fastapi import APIRouter

from farelane.audit.revision import REVISION_CHECK
from farelane.auth.dependencies import CurrentAdmin, CurrentUser
from farelane.core.idempotency import Idempotency
from farelane.core.pagination import Page, PageQuery, fetch_newest_first
from farelane.core.schemas import ShortText
from farelane.runtime import AppRuntime, ReadSession, Transaction
from farelane.suppliers.details import TravelType
from farelane.support import contacts, queries, ratings, service
from farelane.support.models import Rating, TicketStatus
from farelane.support.schemas import (
    MessageForm,
    OrderRating,
    RatingDetail,
    RatingForm,
    RatingSummary,
    SupplierRatingSummary,
    SupportContacts,
    SupportContactsForm,
    TicketDetail,
    TicketForm,
    TicketView,
)

router = APIRouter(tags=["support"])


@router.get("/tickets")
async def list_tickets(
    user: CurrentUser, page: PageQuery, session: ReadSession, runtime: AppRuntime
) -> Page[TicketView]:
    """The user's own tickets, by latest message."""
    rows = await queries.list_own_tickets(session, user=user, page=page, now=runtime.get_now())
    return Page[TicketView].model_validate(rows)


@router.post("/tickets", status_code=201)
async def create_ticket(
    form: TicketForm, user: CurrentUser, idempotency: Idempotency, session: Transaction, runtime: AppRuntime
) -> TicketDetail:
    ticket_id = await service.create_ticket(
        session, user=user, form=form, idempotency=idempotency, now=runtime.get_now()
    )
    return await get_ticket(ticket_id, user, session, runtime)


@router.get("/tickets/{ticket_id}")
async def get_ticket(
    ticket_id: UUID, user: CurrentUser, session: ReadSession, runtime: AppRuntime
) -> TicketDetail:
    return await queries.get_ticket_detail(session, viewer=user, ticket_id=ticket_id, now=runtime.get_now())


@router.post("/tickets/{ticket_id}/messages", status_code=201)
async def add_ticket_message(
    ticket_id: UUID,
    form: MessageForm,
    user: CurrentUser,
    idempotency: Idempotency,
    session: Transaction,
    runtime: AppRuntime,
) -> TicketDetail:
    await service.add_message(
        session,
        user=user,
        ticket_id=ticket_id,
        text=form.text,
        idempotency=idempotency,
        now=runtime.get_now(),
    )
    return await get_ticket(ticket_id, user, session, runtime)


@router.post("/tickets/{ticket_id}/read", status_code=204)
async def mark_ticket_read(ticket_id: UUID, user: CurrentUser, session: Transaction) -> None:
    await service.mark_ticket_read(session, user=user, ticket_id=ticket_id)


@router.post("/tickets/{ticket_id}/close")
async def close_ticket(
    ticket_id: UUID, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> TicketDetail:
    await service.close_ticket(session, user=user, ticket_id=ticket_id, now=runtime.get_now())
    return await get_ticket(ticket_id, user, session, runtime)


@router.post("/tickets/{ticket_id}/reopen")
async def reopen_ticket(
    ticket_id: UUID, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> TicketDetail:
    await service.reopen_ticket(session, user=user, ticket_id=ticket_id, now=runtime.get_now())
    return await get_ticket(ticket_id, user, session, runtime)


@router.put("/tickets/{ticket_id}/rating")
async def rate_ticket(
    ticket_id: UUID, form: RatingForm, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> TicketDetail:
    await service.rate_ticket(session, user=user, ticket_id=ticket_id, form=form)
    return await get_ticket(ticket_id, user, session, runtime)


@router.get("/support/inbox")
async def list_support_inbox(
    user: CurrentUser,
    page: PageQuery,
    session: ReadSession,
    runtime: AppRuntime,
    status: TicketStatus = TicketStatus.OPEN,
) -> Page[TicketView]:
    """For agents and admins. Open tickets are ordered by waiting time, imminent departures first."""
    rows = await queries.list_inbox(session, viewer=user, status=status, page=page, now=runtime.get_now())
    return Page[TicketView].model_validate(rows)


@router.get("/support/contacts")
async def get_support_contacts(user: CurrentUser, session: ReadSession) -> SupportContacts:
    return await contacts.get_contacts(session, user.company_id)


@router.put("/admin/support-contacts", dependencies=[REVISION_CHECK])
async def update_support_contacts(
    form: SupportContactsForm, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> SupportContacts:
    await contacts.update_contacts(session, admin=admin, form=form, now=runtime.get_now())
    return await get_support_contacts(admin, session)


@router.get("/orders/{order_id}/rating")
async def get_order_rating(
    order_id: UUID, user: CurrentUser, session: ReadSession, runtime: AppRuntime
) -> OrderRating:
    return await ratings.get_order_rating(session, viewer=user, order_id=order_id, now=runtime.get_now())


@router.put("/orders/{order_id}/rating")
async def rate_order(
    order_id: UUID, form: RatingForm, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> OrderRating:
    await ratings.rate_order(session, user=user, order_id=order_id, form=form, now=runtime.get_now())
    return await get_order_rating(order_id, user, session, runtime)


@router.get("/admin/ratings/suppliers")
async def list_supplier_ratings(admin: CurrentAdmin, session: ReadSession) -> list[SupplierRatingSummary]:
    return await ratings.summarize_ratings(session, admin.company_id)


@router.get("/admin/ratings/tickets")
async def get_ticket_rating_summary(admin: CurrentAdmin, session: ReadSession) -> RatingSummary:
    return await ratings.summarize_ticket_ratings(session, admin.company_id)


@router.get("/admin/ratings")
async def list_ratings(
    admin: CurrentAdmin,
    page: PageQuery,
    session: ReadSession,
    supplier_id: ShortText = "",
    travel_type: TravelType | None = None,
    requires_comment: bool = False,
) -> Page[RatingDetail]:
    statement = ratings.select_ratings(
        admin.company_id, supplier_id=supplier_id, travel_type=travel_type, requires_comment=requires_comment
    )
    return Page[RatingDetail].model_validate(await fetch_newest_first(session, Rating, statement, page))

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from fastapi.responses import StreamingResponse

from farelane.auth.dependencies import CurrentFinance, CurrentUser, RequestLanguage
from farelane.core.idempotency import Idempotency
from farelane.core.pagination import Page, PageQuery, build_page, fetch_newest_first, restrict_to_page
from farelane.expenses import payments, payouts, service
from farelane.expenses.detail import get_claim_detail
from farelane.expenses.models import Claim, ClaimStatus
from farelane.expenses.payouts import PayoutStatus
from farelane.expenses.per_diem import list_per_diem_days
from farelane.expenses.preview import preview_claim
from farelane.expenses.queries import select_claimable_orders
from farelane.expenses.schemas import (
    ClaimDetail,
    ClaimForm,
    ClaimPaymentForm,
    ClaimPreview,
    ClaimPreviewForm,
    ClaimReturnForm,
    ClaimSummary,
    PayoutQueue,
    PerDiemDay,
)
from farelane.expenses.summaries import SELECT_CLAIM_SUMMARIES, fetch_claim_summaries
from farelane.policies.queries import get_user_policy
from farelane.runtime import AppRuntime, ReadSession, Transaction
from farelane.travel.orders.models import Order
from farelane.travel.orders.schemas import OrderView

router = APIRouter(tags=["expenses"])


@router.get("/expenses")
async def list_claims(
    user: CurrentUser,
    page: PageQuery,
    session: ReadSession,
    status: Annotated[list[ClaimStatus] | None, Query()] = None,
) -> Page[ClaimSummary]:
    statement = SELECT_CLAIM_SUMMARIES.where(Claim.user_id == user.id)
    if status:
        statement = statement.where(Claim.status.in_(status))
    claims = await fetch_claim_summaries(session, restrict_to_page(statement, Claim, page))
    return Page[ClaimSummary].model_validate(build_page(claims, page))


@router.get("/expenses/claimable-orders")
async def list_claimable_orders(
    user: CurrentUser, page: PageQuery, session: ReadSession, trip_id: UUID | None = None
) -> Page[OrderView]:
    if trip_id:
        await service.get_own_trip(session, user=user, trip_id=trip_id)
    rows = await fetch_newest_first(session, Order, select_claimable_orders(user, trip_id), page)
    return Page[OrderView].model_validate(rows)


@router.get("/expenses/per-diem")
async def list_per_diem(
    trip_id: UUID, user: CurrentUser, session: ReadSession, runtime: AppRuntime, claim_id: UUID | None = None
) -> list[PerDiemDay]:
    trip = await service.get_own_trip(session, user=user, trip_id=trip_id)
    rules = await get_user_policy(session, user)
    return await list_per_diem_days(
        session, user_id=user.id, trip=trip, rules=rules, claim_id=claim_id, now=runtime.get_now()
    )


@router.post("/expenses/preview")
async def preview_claim_items(
    form: ClaimPreviewForm, user: CurrentUser, session: ReadSession, runtime: AppRuntime
) -> ClaimPreview:
    return await preview_claim(session, runtime, user=user, form=form)


@router.post("/expenses", status_code=201)
async def create_claim(
    form: ClaimForm, user: CurrentUser, idempotency: Idempotency, session: Transaction, runtime: AppRuntime
) -> ClaimDetail:
    return await service.create_claim(session, runtime, user=user, form=form, idempotency=idempotency)


@router.get("/expenses/{claim_id}")
async def get_claim(claim_id: UUID, user: CurrentUser, session: ReadSession) -> ClaimDetail:
    return await get_claim_detail(session, viewer=user, claim_id=claim_id)


@router.put("/expenses/{claim_id}")
async def update_claim(
    claim_id: UUID, form: ClaimForm, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> ClaimDetail:
    return await service.update_claim(session, runtime, user=user, claim_id=claim_id, form=form)


@router.post("/expenses/{claim_id}/withdraw")
async def withdraw_claim(
    claim_id: UUID, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> ClaimDetail:
    await service.withdraw_claim(session, user=user, claim_id=claim_id, now=runtime.get_now())
    return await get_claim_detail(session, viewer=user, claim_id=claim_id)


@router.delete("/expenses/{claim_id}", status_code=204)
async def delete_claim(claim_id: UUID, user: CurrentUser, session: Transaction) -> None:
    await service.delete_claim(session, user=user, claim_id=claim_id)


@router.get("/admin/expenses")
async def list_payouts(
    actor: CurrentFinance, page: PageQuery, session: ReadSession, status: PayoutStatus = PayoutStatus.APPROVED
) -> PayoutQueue:
    return await payouts.get_payout_queue(session, actor=actor, status=status, page=page)


@router.get("/admin/expenses/payouts.csv", response_class=Response)
async def export_payouts(
    actor: CurrentFinance, language: RequestLanguage, session: ReadSession, runtime: AppRuntime
) -> StreamingResponse:
    return await payouts.export_payouts(runtime, session, actor=actor, language=language)


@router.post("/admin/expenses/{claim_id}/payment")
async def record_claim_payment(
    claim_id: UUID,
    form: ClaimPaymentForm,
    actor: CurrentFinance,
    idempotency: Idempotency,
    session: Transaction,
    runtime: AppRuntime,
) -> ClaimDetail:
    await payments.review_claim(
        session, actor=actor, claim_id=claim_id, form=form, idempotency=idempotency, now=runtime.get_now()
    )
    return await get_claim_detail(session, viewer=actor, claim_id=claim_id)


@router.post("/admin/expenses/{claim_id}/return")
async def return_claim(
    claim_id: UUID,
    form: ClaimReturnForm,
    actor: CurrentFinance,
    idempotency: Idempotency,
    session: Transaction,
    runtime: AppRuntime,
) -> ClaimDetail:
    await payments.review_claim(
        session, actor=actor, claim_id=claim_id, form=form, idempotency=idempotency, now=runtime.get_now()
    )
    return await get_claim_detail(session, viewer=actor, claim_id=claim_id)

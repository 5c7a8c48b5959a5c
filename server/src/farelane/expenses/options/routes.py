from uuid import UUID

from fastapi import APIRouter

from farelane.audit.revision import REVISION_CHECK
from farelane.auth.dependencies import CurrentFinance, CurrentUser
from farelane.core.pagination import Page, PageQuery, fetch_newest_first
from farelane.expenses.models import ExchangeRate
from farelane.expenses.options import categories, exchange_rates
from farelane.expenses.options.currencies import CURRENCIES
from farelane.expenses.options.schemas import (
    ClaimOptions,
    CompanyCategoryForm,
    CompanyCategoryView,
    ExchangeRateForm,
    ExchangeRateView,
)
from farelane.policies.queries import get_user_policy
from farelane.runtime import AppRuntime, ReadSession, Transaction

router = APIRouter(tags=["expenses"])


@router.get("/expense-options")
async def get_claim_options(user: CurrentUser, session: ReadSession) -> ClaimOptions:
    return ClaimOptions(
        company_categories=await categories.list_company_categories(session, user.company_id),
        currencies=list(CURRENCIES.values()),
        mileage_fen_per_km=(await get_user_policy(session, user)).mileage_fen_per_km,
    )


@router.post("/admin/expense-categories", status_code=201)
async def create_company_category(
    form: CompanyCategoryForm, actor: CurrentFinance, session: Transaction, runtime: AppRuntime
) -> CompanyCategoryView:
    category = await categories.save_company_category(
        session, actor=actor, category_id=None, form=form, now=runtime.get_now()
    )
    return CompanyCategoryView.model_validate(category)


@router.put("/admin/expense-categories/{category_id}", dependencies=[REVISION_CHECK])
async def update_company_category(
    category_id: UUID,
    form: CompanyCategoryForm,
    actor: CurrentFinance,
    session: Transaction,
    runtime: AppRuntime,
) -> CompanyCategoryView:
    category = await categories.save_company_category(
        session, actor=actor, category_id=category_id, form=form, now=runtime.get_now()
    )
    return CompanyCategoryView.model_validate(category)


@router.get("/admin/exchange-rates")
async def list_exchange_rates(
    actor: CurrentFinance, page: PageQuery, session: ReadSession
) -> Page[ExchangeRateView]:
    statement = exchange_rates.select_exchange_rates(actor.company_id)
    return Page[ExchangeRateView].model_validate(
        await fetch_newest_first(session, ExchangeRate, statement, page)
    )


@router.put("/admin/exchange-rates")
async def save_exchange_rate(
    form: ExchangeRateForm, actor: CurrentFinance, session: Transaction, runtime: AppRuntime
) -> ExchangeRateView:
    rate = await exchange_rates.save_exchange_rate(session, actor=actor, form=form, now=runtime.get_now())
    return ExchangeRateView.model_validate(rate)


@router.delete("/admin/exchange-rates/{rate_id}", status_code=204)
async def delete_exchange_rate(
    rate_id: UUID, actor: CurrentFinance, session: Transaction, runtime: AppRuntime
) -> None:
    await exchange_rates.delete_exchange_rate(session, actor=actor, rate_id=rate_id, now=runtime.get_now())

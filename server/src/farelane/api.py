"""The HTTP interface, which needs no settings. `create_app` attaches a runtime to it."""

from importlib.metadata import version

from fastapi import Depends, FastAPI
from starlette.types import Lifespan

import farelane.models  # noqa: F401
from farelane.accounting.routes import router as accounting_router
from farelane.approvals.routes import router as approvals_router
from farelane.audit.routes import router as audit_router
from farelane.auth.dependencies import get_current_user
from farelane.auth.routes import router as auth_router
from farelane.billing.routes import router as billing_router
from farelane.cities.routes import router as cities_router
from farelane.company_settings.routes import router as company_settings_router
from farelane.core.body_limit import BodyLimitMiddleware
from farelane.core.cache_control import CacheControlMiddleware
from farelane.core.capacity import AdmissionMiddleware
from farelane.core.connections import is_pool_busy
from farelane.core.error_handlers import register_error_handlers
from farelane.core.errors import ErrorResponse
from farelane.core.request_log import RequestLogMiddleware
from farelane.expenses.bank_accounts.routes import router as bank_accounts_router
from farelane.expenses.options.routes import router as expense_options_router
from farelane.expenses.payment_batches.routes import router as payment_batches_router
from farelane.expenses.receipts.routes import router as receipts_router
from farelane.expenses.routes import router as expenses_router
from farelane.health.routes import router as health_router
from farelane.notifications.routes import router as notifications_router
from farelane.points.routes import router as points_router
from farelane.policies.routes import router as policies_router
from farelane.profiles.routes import router as profiles_router
from farelane.reports.routes import router as reports_router
from farelane.support.routes import router as support_router
from farelane.travel.budgets.routes import router as budgets_router
from farelane.travel.checkout.routes import router as checkout_router
from farelane.travel.fulfilment.routes import company_router as orphaned_orders_router
from farelane.travel.fulfilment.routes import router as fulfilment_router
from farelane.travel.offers.routes import router as offers_router
from farelane.travel.orders.routes import company_router as company_orders_router
from farelane.travel.orders.routes import router as orders_router
from farelane.travel.places.routes import router as places_router
from farelane.travel.proposals.routes import router as proposals_router
from farelane.travel.travellers.routes import router as travellers_router
from farelane.travel.trips.routes import router as trips_router
from farelane.webhooks.routes import router as webhooks_router
from farelane.workflows.decisions.routes import router as decisions_router
from farelane.workflows.employees.imports.routes import router as employee_imports_router
from farelane.workflows.employees.routes import router as employees_router
from farelane.workflows.home.routes import router as home_router
from farelane.workflows.locator.routes import router as locator_router
from farelane.workflows.onboarding.routes import router as onboarding_router
from farelane.workflows.organisation.routes import router as organisation_router
from farelane.workflows.simulations.routes import router as simulations_router

# A request is matched against each router in turn, so the most requested come first. `orders_router` must
# precede `fulfilment_router`, which would read `/orders/summaries` as an order's id.
ROUTERS = [
    orders_router,
    expenses_router,
    home_router,
    trips_router,
    decisions_router,
    offers_router,
    checkout_router,
    fulfilment_router,
    profiles_router,
    notifications_router,
    accounting_router,
    approvals_router,
    audit_router,
    auth_router,
    bank_accounts_router,
    billing_router,
    budgets_router,
    company_orders_router,
    company_settings_router,
    employee_imports_router,
    employees_router,
    expense_options_router,
    health_router,
    locator_router,
    onboarding_router,
    organisation_router,
    orphaned_orders_router,
    payment_batches_router,
    places_router,
    points_router,
    policies_router,
    proposals_router,
    receipts_router,
    reports_router,
    simulations_router,
    support_router,
    travellers_router,
    webhooks_router,
]


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Farelane",
        version=version("farelane"),
        lifespan=lifespan,
        openapi_url=None,
        # Otherwise each request looks for an OpenTelemetry provider, whose spans would hold query strings.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        responses={"default": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(AdmissionMiddleware, is_busy=lambda: is_pool_busy(api.state.runtime.engine))
    api.add_middleware(CacheControlMiddleware)
    api.add_middleware(RequestLogMiddleware)
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    # `cities` is below `auth`, so it cannot require a user itself.
    api.include_router(cities_router, dependencies=[Depends(get_current_user)])
    return api

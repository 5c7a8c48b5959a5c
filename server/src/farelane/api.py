"""The HTTP interface, which needs no settings. `create_app` attaches a runtime to it."""

from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import Lifespan

import farelane.models  # noqa: F401
from farelane.approvals.routes import router as approvals_router
from farelane.audit.routes import router as audit_router
from farelane.auth.routes import router as auth_router
from farelane.billing.routes import router as billing_router
from farelane.budgets.routes import router as budgets_router
from farelane.cities.routes import router as cities_router
from farelane.companies.routes import router as companies_router
from farelane.core.body_limit import BodyLimitMiddleware
from farelane.core.cache_control import CacheControlMiddleware
from farelane.core.error_handlers import register_error_handlers
from farelane.core.errors import ErrorResponse
from farelane.core.request_log import RequestLogMiddleware
from farelane.employees.imports.routes import router as employee_imports_router
from farelane.employees.routes import router as employees_router
from farelane.expenses.routes import router as expenses_router
from farelane.health.routes import router as health_router
from farelane.home.routes import router as home_router
from farelane.integrations.routes import router as integrations_router
from farelane.notifications.routes import router as notifications_router
from farelane.offers.routes import router as offers_router
from farelane.orders.routes import company_router as company_orders_router
from farelane.orders.routes import router as orders_router
from farelane.points.routes import router as points_router
from farelane.policies.routes import router as policies_router
from farelane.profiles.routes import router as profiles_router
from farelane.refund_fees.routes import router as refund_fees_router
from farelane.reports.routes import router as reports_router
from farelane.simulations.routes import router as simulations_router
from farelane.support.routes import router as support_router
from farelane.trips.routes import router as trips_router

ROUTERS = [
    approvals_router,
    audit_router,
    auth_router,
    billing_router,
    budgets_router,
    cities_router,
    companies_router,
    company_orders_router,
    employee_imports_router,
    employees_router,
    expenses_router,
    health_router,
    home_router,
    integrations_router,
    notifications_router,
    offers_router,
    orders_router,
    points_router,
    policies_router,
    profiles_router,
    refund_fees_router,
    reports_router,
    simulations_router,
    support_router,
    trips_router,
]


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Farelane",
        version=version("farelane"),
        lifespan=lifespan,
        openapi_url=None,
        responses={"default": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(CacheControlMiddleware)
    api.add_middleware(RequestLogMiddleware)
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api

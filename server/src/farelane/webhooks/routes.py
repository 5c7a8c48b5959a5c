from uuid import UUID

from fastapi import APIRouter

from farelane.auth.dependencies import CurrentAdmin
from farelane.core.idempotency import Idempotency
from farelane.core.pagination import Page, PageQuery
from farelane.runtime import AppRuntime, ReadSession, Transaction
from farelane.webhooks import deliveries, queries, service
from farelane.webhooks.models import DeliveryStatus, IntegrationSystem
from farelane.webhooks.schemas import DeliveryView, IntegrationCatalog, IntegrationForm

router = APIRouter(tags=["integrations"])


@router.get("/admin/integrations")
async def get_integration_catalog(
    admin: CurrentAdmin, session: ReadSession, runtime: AppRuntime
) -> IntegrationCatalog:
    """The three systems with their state, and the formats and events that an integration can have."""
    return await queries.get_catalog(session, runtime.settings, admin.company_id)


@router.put("/admin/integrations/{system}")
async def save_integration(
    system: IntegrationSystem,
    form: IntegrationForm,
    admin: CurrentAdmin,
    session: Transaction,
    runtime: AppRuntime,
    revision: int | None = None,
) -> IntegrationCatalog:
    await service.save_integration(
        session,
        runtime.settings,
        admin=admin,
        system=system,
        form=form,
        revision=revision,
        now=runtime.get_now(),
    )
    return await get_integration_catalog(admin, session, runtime)


@router.delete("/admin/integrations/{system}", status_code=204)
async def delete_integration(
    system: IntegrationSystem, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> None:
    await service.delete_integration(
        session, runtime.settings, admin=admin, system=system, now=runtime.get_now()
    )


@router.get("/admin/integrations/{system}/deliveries")
async def list_deliveries(
    system: IntegrationSystem,
    admin: CurrentAdmin,
    page: PageQuery,
    session: ReadSession,
    status: DeliveryStatus | None = None,
) -> Page[DeliveryView]:
    rows = await deliveries.list_deliveries(
        session, company_id=admin.company_id, system=system, status=status, page=page
    )
    return Page[DeliveryView].model_validate(rows)


@router.post("/admin/integrations/{system}/test", status_code=201)
async def create_test_delivery(
    system: IntegrationSystem,
    admin: CurrentAdmin,
    idempotency: Idempotency,
    session: Transaction,
    runtime: AppRuntime,
) -> DeliveryView:
    """Queues a test event. Its result appears in the delivery log."""
    delivery = await deliveries.create_test_delivery(
        session, admin=admin, system=system, idempotency=idempotency, now=runtime.get_now()
    )
    return DeliveryView.model_validate(delivery)


@router.post("/admin/integrations/{system}/failures/redeliver", status_code=204)
async def redeliver_failures(
    system: IntegrationSystem, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> None:
    await deliveries.redeliver_flagged_events(
        session, company_id=admin.company_id, system=system, now=runtime.get_now()
    )


@router.post("/admin/integrations/{system}/failures/dismiss", status_code=204)
async def dismiss_failures(system: IntegrationSystem, admin: CurrentAdmin, session: Transaction) -> None:
    await deliveries.dismiss_flagged_events(session, company_id=admin.company_id, system=system)


@router.post("/admin/webhook-deliveries/{delivery_id}/redeliver", status_code=204)
async def redeliver_event(
    delivery_id: UUID, admin: CurrentAdmin, session: Transaction, runtime: AppRuntime
) -> None:
    await deliveries.redeliver_event(
        session, company_id=admin.company_id, delivery_id=delivery_id, now=runtime.get_now()
    )

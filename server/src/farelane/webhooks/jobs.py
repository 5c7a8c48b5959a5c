from functools import partial

from farelane.core.encryption import decrypt_model
from farelane.due_rows import process_leases
from farelane.runtime import Runtime
from farelane.webhooks.attempts import LeasedDelivery, lease_deliveries, record_attempt
from farelane.webhooks.formats import RULES_BY_FORMAT, OutgoingMessage
from farelane.webhooks.models import Endpoint
from farelane.webhooks.sender import send_message

MAX_CONCURRENT_REQUESTS = 100


async def send_webhooks(runtime: Runtime) -> None:
    """Send concurrently, one request per integration."""

    async def acquire_leases(limit: int) -> list[LeasedDelivery]:
        async with runtime.sessions.begin() as session:
            return await lease_deliveries(session, limit=limit, now=runtime.get_now())

    await process_leases(
        runtime,
        job_name="webhooks",
        acquire_leases=acquire_leases,
        process_lease=partial(attempt_delivery, runtime),
        concurrency=MAX_CONCURRENT_REQUESTS,
    )


async def attempt_delivery(runtime: Runtime, lease: LeasedDelivery) -> None:
    """No database connection is held during the request."""
    integration, delivery = lease.integration, lease.delivery
    attempt = await send_message(
        runtime.settings,
        rules=RULES_BY_FORMAT[integration.format],
        endpoint=decrypt_model(runtime.settings, Endpoint, integration.encrypted_endpoint),
        message=OutgoingMessage(
            id=str(delivery.id),
            payload=delivery.payload,
            text=f"[Farelane] {delivery.message.translate(integration.language)}",
            sent_at=runtime.get_now(),
        ),
    )
    async with runtime.sessions.begin() as session:
        await record_attempt(session, lease, attempt, now=runtime.get_now())

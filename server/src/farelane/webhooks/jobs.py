import asyncio

from farelane.core.encryption import decrypt_model
from farelane.due_rows import log_row_failure
from farelane.runtime import Runtime
from farelane.webhooks.attempts import LeasedDelivery, lease_deliveries, record_attempt
from farelane.webhooks.formats import RULES_BY_FORMAT, OutgoingMessage
from farelane.webhooks.models import Endpoint
from farelane.webhooks.sender import send_message

MAX_CONCURRENT_REQUESTS = 100
POLL_INTERVAL_SECONDS = 0.5


async def send_webhooks(runtime: Runtime) -> None:
    """Send concurrently, one request per integration.

    The scheduler starts no run while one is active, so this run keeps leasing while a request is open.
    """
    tasks: set[asyncio.Task[None]] = set()
    async with asyncio.TaskGroup() as group:
        while True:
            async with runtime.sessions.begin() as session:
                limit = MAX_CONCURRENT_REQUESTS - len(tasks)
                leases = await lease_deliveries(session, limit=limit, now=runtime.get_now())
            tasks.update(group.create_task(attempt_delivery(runtime, lease)) for lease in leases)
            if not tasks:
                return
            _, tasks = await asyncio.wait(
                tasks, timeout=POLL_INTERVAL_SECONDS, return_when=asyncio.FIRST_COMPLETED
            )


async def attempt_delivery(runtime: Runtime, lease: LeasedDelivery) -> None:
    """No database connection is held during the request."""
    integration, delivery = lease.integration, lease.delivery
    with log_row_failure(delivery.id):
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

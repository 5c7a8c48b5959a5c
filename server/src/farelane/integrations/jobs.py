import asyncio

from farelane.core.encryption import decrypt_model
from farelane.due_rows import log_row_failure
from farelane.integrations.attempts import ClaimedDelivery, claim_deliveries, record_attempt
from farelane.integrations.formats import RULES_BY_FORMAT, OutgoingMessage
from farelane.integrations.models import Endpoint
from farelane.integrations.sender import send_message
from farelane.runtime import Runtime

MAX_CONCURRENT_REQUESTS = 100
POLL_INTERVAL_SECONDS = 0.5


async def send_webhooks(runtime: Runtime) -> None:
    """Send concurrently, one request per integration.

    The scheduler starts no run while one is active, so this run keeps claiming while a request is open.
    """
    tasks: set[asyncio.Task[None]] = set()
    async with asyncio.TaskGroup() as group:
        while True:
            async with runtime.sessions.begin() as session:
                limit = MAX_CONCURRENT_REQUESTS - len(tasks)
                claims = await claim_deliveries(session, limit=limit, now=runtime.get_now())
            tasks.update(group.create_task(attempt_delivery(runtime, claim)) for claim in claims)
            if not tasks:
                return
            _, tasks = await asyncio.wait(
                tasks, timeout=POLL_INTERVAL_SECONDS, return_when=asyncio.FIRST_COMPLETED
            )


async def attempt_delivery(runtime: Runtime, claim: ClaimedDelivery) -> None:
    """No database connection is held during the request."""
    integration, delivery = claim.integration, claim.delivery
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
            await record_attempt(session, claim, attempt, now=runtime.get_now())

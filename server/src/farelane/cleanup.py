from datetime import timedelta

from sqlalchemy import delete, text

from farelane.auth.models import RateLimitCounter, SignIn, SignInCode
from farelane.core.idempotency import IdempotencyRecord
from farelane.ledger.report_entries import MERGE_SUBTOTALS
from farelane.runtime import Runtime
from farelane.travel.offers.models import Search
from farelane.webhooks.models import WebhookDelivery

SEARCH_RETENTION = timedelta(days=1)
IDEMPOTENCY_RETENTION = timedelta(days=7)
DELIVERY_RETENTION = timedelta(days=90)


async def delete_expired_rows(runtime: Runtime) -> None:
    now = runtime.get_now()
    async with runtime.job_monitor.watch_step("cleanup"), runtime.sessions.begin() as session:
        for model in (SignInCode, SignIn, RateLimitCounter):
            await session.execute(delete(model).where(model.expires_at < now))
        await session.execute(delete(Search).where(Search.created_at < now - SEARCH_RETENTION))
        await session.execute(
            delete(IdempotencyRecord).where(IdempotencyRecord.created_at < now - IDEMPOTENCY_RETENTION)
        )
        await session.execute(
            delete(WebhookDelivery).where(
                WebhookDelivery.created_at < now - DELIVERY_RETENTION,
                WebhookDelivery.due_at.is_(None),
                ~WebhookDelivery.is_flagged,
            )
        )


async def merge_report_subtotals(runtime: Runtime) -> None:
    async with runtime.sessions.begin() as session:
        await session.execute(text(MERGE_SUBTOTALS))

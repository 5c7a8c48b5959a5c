from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.access import lock_company
from farelane.companies.models import User
from farelane.core.errors import require_found
from farelane.core.topics import Topic, publish_topic
from farelane.expenses.models import ExchangeRate
from farelane.expenses.options.schemas import ExchangeRateForm


def select_exchange_rates(company_id: UUID) -> Select[ExchangeRate]:
    return select(ExchangeRate).where(ExchangeRate.company_id == company_id)


async def find_exchange_rate(
    session: AsyncSession, *, company_id: UUID, currency: str, day: date
) -> ExchangeRate | None:
    """A rate applies from its date until the currency's next rate."""
    statement = select_exchange_rates(company_id).where(
        ExchangeRate.currency == currency, ExchangeRate.valid_from <= day
    )
    return await session.scalar(statement.order_by(ExchangeRate.valid_from.desc()).limit(1))


def capture_rate(rate: ExchangeRate) -> Snapshot:
    return {AuditField.VALID_FROM: rate.valid_from.isoformat(), AuditField.EXCHANGE_RATE: rate.yuan_per_unit}


async def save_exchange_rate(
    session: AsyncSession, *, actor: User, form: ExchangeRateForm, now: datetime
) -> ExchangeRate:
    """Replaces the currency's rate of the same date. Submitted claims keep the rates that they stored."""
    await lock_company(session, actor.company_id)
    rate = await find_exchange_rate(
        session, company_id=actor.company_id, currency=form.currency, day=form.valid_from
    )
    if rate and rate.valid_from == form.valid_from:
        before = capture_rate(rate)
        rate.yuan_per_unit = form.yuan_per_unit
    else:
        rate, before = ExchangeRate(company_id=actor.company_id, **form.model_dump()), None
        session.add(rate)
    record_audit_entry(
        session,
        AuditAction.EXCHANGE_RATE_SAVED,
        actor=actor,
        subject=Subject(rate.id, rate.currency),
        before=before,
        after=capture_rate(rate),
        now=now,
    )
    publish_topic(session, Topic.EXPENSES, [actor.company_id])
    return rate


async def delete_exchange_rate(session: AsyncSession, *, actor: User, rate_id: UUID, now: datetime) -> None:
    await lock_company(session, actor.company_id)
    rate = require_found(
        await session.scalar(select_exchange_rates(actor.company_id).where(ExchangeRate.id == rate_id))
    )
    await session.delete(rate)
    record_audit_entry(
        session,
        AuditAction.EXCHANGE_RATE_DELETED,
        actor=actor,
        subject=Subject(rate.id, rate.currency),
        before=capture_rate(rate),
        now=now,
    )
    publish_topic(session, Topic.EXPENSES, [actor.company_id])

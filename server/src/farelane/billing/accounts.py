"""A company's billing settings, and the month that it settles next."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.audit.service import record_audit_entry
from farelane.billing.models import BillingAccount, Buyer, MailingAddress, TicketBatch
from farelane.billing.schemas import BillingSettings, BillingSettingsForm
from farelane.companies.access import lock_company
from farelane.companies.models import Company, User
from farelane.companies.queries import build_invoice_title
from farelane.core.periods import Period
from farelane.notifications.models import TargetType
from farelane.notifications.service import mark_actions_read


@dataclass(frozen=True)
class CompanyAccount:
    company: Company
    account: BillingAccount

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.company.time_zone)

    @property
    def open_period(self) -> Period:
        return self.get_period(self.account.open_month)

    @property
    def next_settlement_at(self) -> datetime:
        return self.open_period.get_settlement_time(self.company.settlement_day)

    @property
    def buyer(self) -> Buyer:
        return Buyer(**dict(build_invoice_title(self.company)), mailing_address=self.account.mailing_address)

    def get_period(self, month: str) -> Period:
        return Period(month, self.company.time_zone)

    def schedule_settlement(self) -> None:
        self.account.settlement_due_at = self.next_settlement_at


def create_billing_account(company: Company) -> BillingAccount:
    period = Period.from_instant(company.created_at, company.time_zone)
    return BillingAccount(
        company_id=company.id,
        open_month=period.month,
        settlement_due_at=period.get_settlement_time(company.settlement_day),
    )


async def get_account(session: AsyncSession, company_id: UUID) -> CompanyAccount:
    statement = select(Company, BillingAccount).join(BillingAccount).where(Company.id == company_id)
    return CompanyAccount(*(await session.execute(statement.execution_options(populate_existing=True))).one())


async def lock_account(session: AsyncSession, company_id: UUID) -> CompanyAccount:
    """Serialize settlement and changes to bills. Take it after any company lock. Bookings do not take it."""
    statement = select(BillingAccount.id).where(BillingAccount.company_id == company_id)
    await session.execute(statement.with_for_update(key_share=True))
    # A separate statement, so that it sees the company as the lock's previous holder left it.
    return await get_account(session, company_id)


def build_settings(billing: CompanyAccount) -> BillingSettings:
    return BillingSettings(
        legal_name=billing.company.legal_name,
        credit_code=billing.company.credit_code,
        mailing_address=billing.account.mailing_address,
        settlement_day=billing.company.settlement_day,
        time_zone=billing.company.time_zone,
        next_settlement_date=billing.next_settlement_at.date(),
    )


def capture_billing_settings(company: Company, account: BillingAccount) -> Snapshot:
    mailing = account.mailing_address
    return {
        AuditField.SETTLEMENT_DAY: company.settlement_day,
        AuditField.LEGAL_NAME: company.legal_name,
        AuditField.CREDIT_CODE: company.credit_code,
        AuditField.MAILING_ADDRESS: [mailing.recipient, mailing.phone, mailing.address] if mailing else None,
    }


async def update_settings(
    session: AsyncSession, *, actor: User, form: BillingSettingsForm, now: datetime
) -> BillingSettings:
    await lock_company(session, actor.company_id)
    billing = await lock_account(session, actor.company_id)
    before = capture_billing_settings(billing.company, billing.account)
    billing.company.settlement_day = form.settlement_day
    billing.company.legal_name = form.legal_name
    billing.company.credit_code = form.credit_code
    billing.account.mailing_address = (
        MailingAddress.model_validate(form.mailing_address) if form.mailing_address else None
    )
    if form.mailing_address:
        batch_ids = await session.scalars(
            select(TicketBatch.id).where(TicketBatch.company_id == actor.company_id)
        )
        await mark_actions_read(session, TargetType.TICKET_BATCH, batch_ids)
    billing.schedule_settlement()
    after = capture_billing_settings(billing.company, billing.account)
    record_audit_entry(
        session, AuditAction.BILLING_SETTINGS_UPDATED, actor=actor, before=before, after=after, now=now
    )
    return build_settings(billing)

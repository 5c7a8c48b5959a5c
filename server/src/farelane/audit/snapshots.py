"""The audited values of each kind of record. Capture `before` while holding the record's lock."""

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.fields import AuditField, Snapshot
from farelane.billing.models import BillingAccount
from farelane.companies.models import Company, CostCentre, User
from farelane.policies.models import Agreement
from farelane.policies.schemas import PolicyRules


def capture_policy(rules: PolicyRules) -> Snapshot:
    values = rules.model_dump(mode="json")
    hotel_caps = {f"hotel_max_{tier}_fen": cap for tier, cap in values.pop("hotel_max_per_night_fen").items()}
    return {AuditField(name): value for name, value in (values | hotel_caps).items()}


def capture_agreement(agreement: Agreement) -> Snapshot:
    return {
        AuditField.SUPPLIER: agreement.supplier.name,
        AuditField.CODE: agreement.code,
        AuditField.VALID_FROM: agreement.valid_from.isoformat(),
        AuditField.VALID_UNTIL: agreement.valid_until.isoformat(),
    }


def capture_company(company: Company) -> Snapshot:
    return {
        AuditField.NAME: company.name,
        AuditField.ALLOWED_EMAIL_DOMAINS: company.allowed_email_domains,
        AuditField.SUPPORT_HOTLINE: company.support_hotline,
        AuditField.SUPPORT_EMAIL: company.support_email,
    }


def capture_billing_settings(company: Company, account: BillingAccount) -> Snapshot:
    mailing = account.mailing_address
    return {
        AuditField.SETTLEMENT_DAY: company.settlement_day,
        AuditField.LEGAL_NAME: account.legal_name,
        AuditField.CREDIT_CODE: account.credit_code,
        AuditField.MAILING_ADDRESS: [mailing.recipient, mailing.phone, mailing.address] if mailing else None,
    }


def capture_cost_centre(cost_centre: CostCentre) -> Snapshot:
    return {
        AuditField.CODE: cost_centre.code,
        AuditField.NAME: cost_centre.name,
        AuditField.IS_ACTIVE: cost_centre.is_active,
        AuditField.MONTHLY_BUDGET_FEN: cost_centre.monthly_budget_fen,
    }


def format_approver(*, name: str, email: str) -> str:
    """The address distinguishes two approvers who have the same name."""
    return f"{name} ({email})"


async def capture_employee(session: AsyncSession, employee: User) -> Snapshot:
    approver = await session.get(User, employee.approver_id) if employee.approver_id else None
    cost_centre = await session.get(CostCentre, employee.cost_centre_id) if employee.cost_centre_id else None
    return {
        AuditField.NAME: employee.name,
        AuditField.EMAIL: employee.email,
        AuditField.ROLE: employee.role,
        AuditField.APPROVER: format_approver(name=approver.name, email=approver.email) if approver else None,
        AuditField.DEPARTMENT: employee.department,
        AuditField.COST_CENTRE: f"{cost_centre.name} ({cost_centre.code})" if cost_centre else None,
        AuditField.EMPLOYEE_STATUS: employee.status,
    }

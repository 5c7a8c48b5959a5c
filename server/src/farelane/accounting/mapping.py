"""The account of each amount. An expense's is its cost centre's code followed by its category's."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.accounting.models import AccountCode
from farelane.accounting.schemas import MappingEntry, MappingEntryForm, MappingSection
from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.access import lock_company
from farelane.companies.models import Company, User
from farelane.companies.queries import build_invoice_title, list_cost_centres, list_legal_entities
from farelane.core.errors import InvalidFieldError
from farelane.core.language import LocalizedText
from farelane.expenses.options.categories import list_company_categories
from farelane.ledger.labels import SPEND_CATEGORY_NAMES

UNKNOWN_KEY = LocalizedText(en="Choose from your company's list.", zh="请从本企业的列表中选择。")


class Account(StrEnum):
    EXPENSE = "expense"
    SUB_ACCOUNT = "sub_account"
    INPUT_VAT = "input_vat"
    ESTIMATED_VAT = "estimated_vat"
    SUPPLIER_PAYABLE = "supplier_payable"
    EMPLOYEE_PAYABLE = "employee_payable"
    BANK = "bank"
    SUPPLIER = "supplier"


DEFAULTS_BY_ACCOUNT = {
    Account.EXPENSE: ("6602", LocalizedText(en="Expenses", zh="费用科目")),
    Account.SUB_ACCOUNT: ("01", LocalizedText(en="Travel sub-account", zh="差旅费明细科目")),
    Account.INPUT_VAT: ("22210101", LocalizedText(en="Input VAT", zh="进项税额")),
    Account.ESTIMATED_VAT: ("222103", LocalizedText(en="Estimated input VAT", zh="待认证进项税额")),
    Account.SUPPLIER_PAYABLE: ("2202", LocalizedText(en="Payable to Farelane", zh="应付账款")),
    Account.EMPLOYEE_PAYABLE: ("2241", LocalizedText(en="Payable to employees", zh="其他应付款")),
    Account.BANK: ("1002", LocalizedText(en="Bank", zh="银行存款")),
    Account.SUPPLIER: ("", LocalizedText(en="Farelane's supplier code", zh="Farelane 的供应商编码")),
}


def build_key(section: MappingSection, subject: object) -> str:
    return f"{section}:{subject or ''}"


VAT_KEYS = [build_key(MappingSection.ACCOUNT, name) for name in (Account.INPUT_VAT, Account.ESTIMATED_VAT)]


@dataclass(frozen=True)
class AccountMapping:
    code_by_key: dict[str, str]

    def get_code(self, section: MappingSection, subject: object) -> str:
        if (code := self.code_by_key.get(build_key(section, subject))) is not None:
            return code
        match section:
            case MappingSection.ACCOUNT:
                return DEFAULTS_BY_ACCOUNT[Account(str(subject))][0]
            case MappingSection.COST_CENTRE:
                return self.get_account(Account.EXPENSE)
            case MappingSection.CATEGORY:
                return self.get_account(Account.SUB_ACCOUNT)
            case MappingSection.BOOK:
                return ""

    def get_account(self, account: Account) -> str:
        return self.get_code(MappingSection.ACCOUNT, account)

    def get_expense_account(self, *, cost_centre_id: UUID | None, category_key: str) -> str:
        parent_code = self.get_code(MappingSection.COST_CENTRE, cost_centre_id)
        return parent_code + self.get_code(MappingSection.CATEGORY, category_key)


async def load_mapping(session: AsyncSession, company_id: UUID) -> AccountMapping:
    rows = await session.execute(
        select(AccountCode.key, AccountCode.code).where(AccountCode.company_id == company_id)
    )
    return AccountMapping(dict(rows.all()))


async def list_mapping_entries(session: AsyncSession, company_id: UUID) -> list[MappingEntry]:
    mapping = await load_mapping(session, company_id)
    company = await session.get_one(Company, company_id)
    cost_centres = await list_cost_centres(session, company_id)
    categories = await list_company_categories(session, company_id)
    entities = await list_legal_entities(session, company_id)
    names_by_section: dict[MappingSection, list[tuple[object, str | LocalizedText]]] = {
        MappingSection.ACCOUNT: [(account, name) for account, (_, name) in DEFAULTS_BY_ACCOUNT.items()],
        MappingSection.COST_CENTRE: [(row.id, row.name) for row in cost_centres],
        MappingSection.CATEGORY: [*SPEND_CATEGORY_NAMES.items(), *((row.id, row.name) for row in categories)],
        MappingSection.BOOK: [
            (None, build_invoice_title(company).name),
            *((row.id, row.name) for row in entities),
        ],
    }
    return [
        MappingEntry(
            key=build_key(section, subject),
            section=section,
            name=LocalizedText.from_text(name),
            code=mapping.get_code(section, subject),
            is_custom=build_key(section, subject) in mapping.code_by_key,
        )
        for section, names in names_by_section.items()
        for subject, name in names
    ]


async def save_mapping_entry(
    session: AsyncSession, *, actor: User, form: MappingEntryForm, now: datetime
) -> list[MappingEntry]:
    company_id = actor.company_id
    await lock_company(session, company_id)
    previous = next(
        (row for row in await list_mapping_entries(session, company_id) if row.key == form.key), None
    )
    if previous is None:
        raise InvalidFieldError("key", UNKNOWN_KEY)
    await session.execute(
        delete(AccountCode).where(AccountCode.company_id == company_id, AccountCode.key == form.key)
    )
    if form.code or form.key in VAT_KEYS:
        session.add(AccountCode(company_id=company_id, key=form.key, code=form.code))
    entries = await list_mapping_entries(session, company_id)
    record_audit_entry(
        session,
        AuditAction.ACCOUNT_MAPPING_UPDATED,
        actor=actor,
        subject=Subject(company_id, previous.name),
        before={AuditField.CODE: previous.code},
        after={AuditField.CODE: next(row.code for row in entries if row.key == form.key)},
        now=now,
    )
    return entries

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.access import filter_finance_recipients, list_finance_staff, lock_user
from farelane.companies.models import User
from farelane.core.encryption import decrypt_model, encrypt_model
from farelane.core.language import LocalizedText
from farelane.expenses.bank_accounts.models import BankAccount, BankDetails
from farelane.expenses.bank_accounts.schemas import BankAccountForm, BankAccountView, OwnBankAccount
from farelane.expenses.queries import filter_payers, publish_expenses
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent, notify_users
from farelane.settings import Settings

SAVED_TITLE = LocalizedText(en="Your bank account was updated", zh="你的收款账户已更新")
SAVED_BODY = LocalizedText(
    en="Reimbursements now go to {label}. If you didn't do this, tell your finance team at once.",
    zh="报销款将转入 {label}。如非本人操作，请立即联系财务。",
)
CHANGED_TITLE = LocalizedText(en="{name} changed their bank account", zh="{name} 更换了收款账户")
CHANGED_BODY = LocalizedText(
    en="It is now {label}. Confirm it with them before you pay.", zh="新账户为 {label}，付款前请与本人核实。"
)


def mask_number(number: str) -> str:
    return f"•••• {number[-4:]}"


def build_own_account(details: BankDetails | None) -> OwnBankAccount:
    if details is None:
        return OwnBankAccount(account=None)
    view = BankAccountView(
        **details.model_dump(exclude={"number"}), masked_number=mask_number(details.number)
    )
    return OwnBankAccount(account=view)


async def find_bank_account(session: AsyncSession, user_id: UUID) -> BankAccount | None:
    return await session.scalar(select(BankAccount).where(BankAccount.user_id == user_id))


def decrypt_details(settings: Settings, account: BankAccount | None) -> BankDetails | None:
    return decrypt_model(settings, BankDetails, account.encrypted_bank_details) if account else None


async def announce_account(session: AsyncSession, user: User, account: BankAccount, now: datetime) -> None:
    saved = NotificationContent(
        kind=NotificationKind.INFORMATION,
        title=SAVED_TITLE,
        body=SAVED_BODY.interpolate(label=account.label),
        target_type=TargetType.BANK_ACCOUNT,
    )
    notify_users(session, [user], saved, now=now)
    publish_expenses(session, user.company_id, user.id)
    if account.is_changed:
        changed = NotificationContent(
            kind=NotificationKind.INFORMATION,
            title=CHANGED_TITLE.interpolate(name=user.name),
            body=CHANGED_BODY.interpolate(label=account.label),
            target_type=TargetType.PAYOUTS,
        )
        staff = await list_finance_staff(session, user.company_id)
        notify_users(session, filter_finance_recipients(filter_payers(staff, user.id)), changed, now=now)


async def save_bank_account(
    session: AsyncSession, settings: Settings, *, user_id: UUID, form: BankAccountForm, now: datetime
) -> OwnBankAccount:
    """Saving the stored details again changes nothing."""
    user = await lock_user(session, user_id)
    account, details = await find_bank_account(session, user_id), BankDetails(**form.model_dump())
    if decrypt_details(settings, account) == details:
        return build_own_account(details)
    ciphertext, label = encrypt_model(settings, details), f"{details.bank_name} {mask_number(details.number)}"
    previous_label = account.label if account else None
    if account is None:
        account = BankAccount(
            company_id=user.company_id, user_id=user_id, encrypted_bank_details=ciphertext, label=label
        )
        session.add(account)
    else:
        account.encrypted_bank_details, account.label = ciphertext, label
        account.revision += 1
        account.is_changed = True
    record_audit_entry(
        session,
        AuditAction.BANK_ACCOUNT_SAVED,
        actor=user,
        subject=Subject(user.id, user.name),
        # A new number with the same last digits is still a change.
        before=None if previous_label == label else {AuditField.BANK_ACCOUNT: previous_label},
        after={AuditField.BANK_ACCOUNT: label},
        now=now,
    )
    await announce_account(session, user, account, now)
    return build_own_account(details)

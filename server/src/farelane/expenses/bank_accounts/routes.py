from fastapi import APIRouter

from farelane.auth.dependencies import CurrentUser
from farelane.expenses.bank_accounts import service
from farelane.expenses.bank_accounts.schemas import BankAccountForm, OwnBankAccount
from farelane.runtime import AppRuntime, ReadSession, Transaction

router = APIRouter(tags=["expenses"])


@router.get("/me/bank-account")
async def get_bank_account(user: CurrentUser, session: ReadSession, runtime: AppRuntime) -> OwnBankAccount:
    account = await service.find_bank_account(session, user.id)
    return service.build_own_account(service.decrypt_details(runtime.settings, account))


@router.put("/me/bank-account")
async def save_bank_account(
    form: BankAccountForm, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> OwnBankAccount:
    return await service.save_bank_account(
        session, runtime.settings, user_id=user.id, form=form, now=runtime.get_now()
    )

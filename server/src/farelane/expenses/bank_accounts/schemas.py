import re
from typing import Annotated

from pydantic import AfterValidator

from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import Name, RequestSchema, ResponseSchema, ShortText, compact_code

INVALID_NUMBER = LocalizedText(
    en="Enter the card or account number, which has 10 to 30 digits.",
    zh="请输入 10 至 30 位数字的银行卡号或账号。",
)


def normalize_account_number(typed_number: str) -> str:
    """Passbook accounts and some cards have no Luhn check digit."""
    number = compact_code(typed_number)
    if not re.fullmatch(r"[0-9]{10,30}", number):
        raise FieldValueError(INVALID_NUMBER)
    return number


AccountNumber = Annotated[ShortText, AfterValidator(normalize_account_number)]


class BankAccountForm(RequestSchema):
    holder_name: Name
    number: AccountNumber
    bank_name: Name
    branch_name: ShortText = ""
    province: ShortText = ""
    city: ShortText = ""


class BankAccountView(ResponseSchema):
    holder_name: str
    masked_number: str
    bank_name: str
    branch_name: str
    province: str
    city: str


class OwnBankAccount(ResponseSchema):
    account: BankAccountView | None

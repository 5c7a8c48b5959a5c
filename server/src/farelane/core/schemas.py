"""Base classes and field types of the API's schemas."""

import re
import unicodedata
from collections.abc import Callable
from datetime import date
from typing import Annotated, Literal

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints, ValidationInfo

from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.core.validation_messages import REQUIRED

INVALID_CHARACTER = LocalizedText(en="Remove the invisible characters.", zh="请删除不可见字符。")
INVALID_EMAIL = LocalizedText(en="Enter a valid e-mail address.", zh="请输入有效的邮箱地址。")
AMOUNT_OUT_OF_RANGE = LocalizedText(
    en="Enter an amount from ¥0 to {maximum}.", zh="请输入 ¥0 至 {maximum} 之间的金额。"
)
END_BEFORE_START = LocalizedText(en="This can't be before the start date.", zh="不能早于开始日期。")


class RequestSchema(BaseModel):
    model_config = ConfigDict(str_strip_whitespace=True)


class ResponseSchema(BaseModel):
    model_config = ConfigDict(from_attributes=True, json_schema_serialization_defaults_required=True)


def reject_nul(value: str) -> str:
    """PostgreSQL cannot store U+0000."""
    if "\x00" in value:
        raise FieldValueError(INVALID_CHARACTER)
    return value


def collapse_whitespace(value: str) -> str:
    """Make `value` a single line, which is safe in a mail header."""
    return " ".join(reject_nul(value).split())


def normalize_name(value: str) -> str:
    """`str.split` removes separators, such as U+001F, that Pydantic's `min_length` check counts."""
    if name := collapse_whitespace(value):
        return name
    raise FieldValueError(REQUIRED)


def normalize_key(text: str) -> str:
    """Return the form in which names and codes are compared, which ignores case and character width."""
    return unicodedata.normalize("NFKC", text).casefold()


def compact_code(typed_code: str) -> str:
    """Accept lower case, full-width characters, spaces and hyphens."""
    return re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", typed_code)).upper()


def normalize_email(value: str) -> str:
    try:
        address = validate_email(value, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise FieldValueError(INVALID_EMAIL) from error
    return f"{address.local_part}@{address.ascii_domain}".lower()


def create_amount_validator(max_fen: int) -> Callable[[int], int]:
    def validate_amount(amount_fen: int) -> int:
        if not 0 <= amount_fen <= max_fen:
            raise FieldValueError(AMOUNT_OUT_OF_RANGE.interpolate(maximum=format_fen(max_fen)))
        return amount_fen

    return validate_amount


def create_date_order_validator(start_field: str) -> Callable[[date, ValidationInfo], date]:
    def validate_end_date(end_date: date, info: ValidationInfo) -> date:
        if end_date < info.data.get(start_field, end_date):
            raise FieldValueError(END_BEFORE_START)
        return end_date

    return validate_end_date


ShortText = Annotated[str, StringConstraints(max_length=200), AfterValidator(collapse_whitespace)]
Name = Annotated[str, StringConstraints(min_length=1, max_length=200), AfterValidator(normalize_name)]
Message = Annotated[str, StringConstraints(max_length=5000), AfterValidator(reject_nul)]
Email = Annotated[str, StringConstraints(max_length=254), AfterValidator(normalize_email)]
Fen = Annotated[int, Field(strict=True), AfterValidator(create_amount_validator(100_000_000_00))]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]


class PublicKey(ResponseSchema):
    """A JSON Web Key."""

    kty: Literal["EC"]
    crv: Literal["P-256"]
    x: str
    y: str

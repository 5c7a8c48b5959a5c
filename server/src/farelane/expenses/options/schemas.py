import re
import unicodedata
from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import CalendarDate, Name, RequestSchema, ResponseSchema
from farelane.expenses.options.currencies import Currency, CurrencyCode

RATE_PATTERN = re.compile(r"\d{1,3}(\.\d{1,8})?", re.ASCII)
INVALID_RATE = LocalizedText(
    en="Enter the yuan for one unit of the currency, such as 7.85, with at most 8 decimals.",
    zh="请输入 1 单位外币折合的人民币，例如 7.85，最多 8 位小数。",
)


def normalize_rate(text: str) -> str:
    """No rate has a thousands separator, so a comma is a decimal mark."""
    rate = unicodedata.normalize("NFKC", text).replace(",", ".")
    if not RATE_PATTERN.fullmatch(rate) or Decimal(rate) == 0:
        raise FieldValueError(INVALID_RATE)
    return f"{Decimal(rate).normalize():f}"


class CompanyCategoryForm(RequestSchema):
    name: Name
    # Whether the tax on a special invoice of this category is input VAT.
    is_tax_deductible: bool = False
    # An archived category stays on its claims, and cannot be chosen for a submission.
    is_archived: bool = False


class CompanyCategoryView(ResponseSchema):
    id: UUID
    name: str
    is_tax_deductible: bool
    is_archived: bool


class ExchangeRateForm(RequestSchema):
    currency: CurrencyCode
    valid_from: CalendarDate
    # Text, because a JSON number is not exact.
    yuan_per_unit: Annotated[str, AfterValidator(normalize_rate)]


class ExchangeRateView(ResponseSchema):
    id: UUID
    currency: str
    valid_from: date
    yuan_per_unit: str


class ClaimOptions(ResponseSchema):
    company_categories: list[CompanyCategoryView]
    currencies: list[Currency]
    # None if the user's policy pays no mileage.
    mileage_fen_per_km: int | None

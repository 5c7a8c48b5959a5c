"""An item's amount in fen, from what the claimant entered."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.expenses.models import ExpenseCategory, ForeignAmount, Mileage
from farelane.expenses.options.currencies import CURRENCIES, convert_to_fen
from farelane.expenses.options.exchange_rates import find_exchange_rate
from farelane.expenses.schemas import ClaimItemForm
from farelane.policies.schemas import PolicyRules

METRES_PER_KM = 1000


@dataclass(frozen=True)
class ItemAmount:
    # Zero if an amount, a distance or a rate is missing.
    amount_fen: int
    foreign_amount: ForeignAmount | None = None
    mileage: Mileage | None = None


async def calculate_item_amount(
    session: AsyncSession, item: ClaimItemForm, *, company_id: UUID, rules: PolicyRules
) -> ItemAmount:
    if item.category is ExpenseCategory.MILEAGE:
        mileage = Mileage(distance_metres=item.distance_metres or 0, fen_per_km=rules.mileage_fen_per_km or 0)
        amount_fen = (mileage.distance_metres * mileage.fen_per_km + METRES_PER_KM // 2) // METRES_PER_KM
        return ItemAmount(amount_fen, mileage=mileage)
    if item.foreign_amount is None:
        return ItemAmount(item.amount_fen or 0)
    currency, amount_minor = CURRENCIES[item.foreign_amount.currency], item.foreign_amount.amount_minor
    amount_fen, rate = item.amount_fen or 0, None
    if item.amount_fen is None:
        rate = await find_exchange_rate(
            session, company_id=company_id, currency=currency.code, day=item.expense_date
        )
        amount_fen = convert_to_fen(amount_minor, currency, Decimal(rate.yuan_per_unit)) if rate else 0
    foreign_amount = ForeignAmount(
        currency=currency.code,
        amount_minor=amount_minor,
        decimal_count=currency.decimal_count,
        is_from_card_statement=item.amount_fen is not None,
        yuan_per_unit=rate.yuan_per_unit if rate else None,
    )
    return ItemAmount(amount_fen, foreign_amount=foreign_amount)

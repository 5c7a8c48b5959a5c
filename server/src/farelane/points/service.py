from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.points.models import PointsKind, PointsTransaction
from farelane.points.schemas import Wallet


async def get_wallet(session: AsyncSession, user: User) -> Wallet:
    delta = PointsTransaction.delta
    is_reversal = PointsTransaction.kind == PointsKind.REVERSE
    # A negative reversal takes back earned points; a positive one returns spent points.
    affects_earned = (PointsTransaction.kind == PointsKind.EARN) | (is_reversal & (delta < 0))
    statement = select(
        func.coalesce(func.sum(delta), 0), func.coalesce(func.sum(delta).filter(affects_earned), 0)
    ).where(PointsTransaction.user_id == user.id)
    balance, total_earned = (await session.execute(statement)).one()
    return Wallet(
        balance=balance,
        value_fen=max(0, balance),
        total_earned=total_earned,
        total_spent=total_earned - balance,
    )

from fastapi import APIRouter
from sqlalchemy import select

from farelane.auth.dependencies import CurrentUser
from farelane.core.pagination import Page, PageQuery, fetch_newest_first
from farelane.points import service
from farelane.points.models import PointsTransaction
from farelane.points.schemas import PointsTransactionView, Wallet
from farelane.runtime import ReadSession

router = APIRouter(prefix="/points", tags=["points"])


@router.get("")
async def get_wallet(user: CurrentUser, session: ReadSession) -> Wallet:
    return await service.get_wallet(session, user)


@router.get("/transactions")
async def list_points_transactions(
    user: CurrentUser, page: PageQuery, session: ReadSession
) -> Page[PointsTransactionView]:
    statement = select(PointsTransaction).where(PointsTransaction.user_id == user.id)
    rows = await fetch_newest_first(session, PointsTransaction, statement, page)
    return Page[PointsTransactionView].model_validate(rows)

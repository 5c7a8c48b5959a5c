"""Notifies the admins once a month for each threshold that a cost centre's spend reaches."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.access import list_admins
from farelane.companies.models import CostCentre
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent, notify_users
from farelane.travel.budgets.checks import find_budgeted_cost_centre
from farelane.travel.budgets.usage import get_current_period, get_usage

WARNING_PERCENT = 80
LIMIT_PERCENT = 100

TITLE_BY_PERCENT = {
    WARNING_PERCENT: LocalizedText(
        en="{name} has used 80% of its monthly budget", zh="{name}本月预算已使用 80%"
    ),
    LIMIT_PERCENT: LocalizedText(en="{name} has used all of its monthly budget", zh="{name}本月预算已用完"),
}
BODY = LocalizedText(
    en="{spent} spent of {budget}. Orders beyond the budget need approval.",
    zh="已支出 {spent}，预算 {budget}。超出预算的订单须经审批。",
)


def get_reached_threshold(*, spent_fen: int, budget_fen: int) -> int:
    """Return the highest threshold that `spent_fen` has reached, in per cent, or 0."""
    if spent_fen <= 0:
        return 0
    return max(
        (percent for percent in TITLE_BY_PERCENT if spent_fen * 100 >= budget_fen * percent), default=0
    )


def is_new_alert(cost_centre: CostCentre, *, month: str, percent: int) -> bool:
    return percent > 0 and (month, percent) > (
        cost_centre.budget_alert_month,
        cost_centre.budget_alert_percent,
    )


async def is_near_alert(session: AsyncSession, cost_centre_id: UUID | None, *, now: datetime) -> bool:
    """Needs no lock, because an order that is being charged concurrently already counts as pending."""
    cost_centre = await find_budgeted_cost_centre(session, cost_centre_id, for_update=False)
    if cost_centre is None or cost_centre.monthly_budget_fen is None:
        return False
    period = await get_current_period(session, cost_centre.company_id, now=now)
    usage = await get_usage(session, cost_centre, period)
    percent = get_reached_threshold(
        spent_fen=usage.spent_fen + usage.pending_fen, budget_fen=cost_centre.monthly_budget_fen
    )
    return is_new_alert(cost_centre, month=period.month, percent=percent)


async def send_budget_alert(session: AsyncSession, cost_centre_id: UUID | None, *, now: datetime) -> None:
    """Call in each transaction that can raise the cost centre's spend or lower its budget."""
    if not await is_near_alert(session, cost_centre_id, now=now):
        return
    cost_centre = await find_budgeted_cost_centre(session, cost_centre_id, for_update=True)
    if cost_centre is None or cost_centre.monthly_budget_fen is None:
        return
    budget_fen = cost_centre.monthly_budget_fen
    period = await get_current_period(session, cost_centre.company_id, now=now)
    spent_fen = (await get_usage(session, cost_centre, period)).spent_fen
    percent = get_reached_threshold(spent_fen=spent_fen, budget_fen=budget_fen)
    if not is_new_alert(cost_centre, month=period.month, percent=percent):
        return
    cost_centre.budget_alert_month, cost_centre.budget_alert_percent = period.month, percent
    content = NotificationContent(
        kind=NotificationKind.INFORMATION,
        title=TITLE_BY_PERCENT[percent].interpolate(name=cost_centre.name),
        body=BODY.interpolate(spent=format_fen(spent_fen), budget=format_fen(budget_fen)),
        target_type=TargetType.COST_CENTRES,
    )
    notify_users(session, await list_admins(session, cost_centre.company_id), content, now=now)

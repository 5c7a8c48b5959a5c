"""Notifies the admins once a month for each threshold that a cost centre's spend reaches."""

from sqlalchemy import select, tuple_, update

from farelane.companies.access import list_admins
from farelane.companies.models import Company, CostCentre
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.core.periods import Period
from farelane.due_rows import log_row_failure
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent, notify_users
from farelane.runtime import Runtime
from farelane.travel.budgets.usage import (
    LIMIT_PERCENT,
    WARNING_PERCENT,
    get_reached_threshold,
    get_usage_by_cost_centre_id,
)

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


async def send_budget_alerts(runtime: Runtime) -> None:
    """A job, so that a charge waits for neither a budget's lock nor its sum."""
    company_ids = select(CostCentre.company_id).where(CostCentre.monthly_budget_fen.is_not(None)).distinct()
    async with runtime.read_sessions() as session:
        companies = (await session.scalars(select(Company).where(Company.id.in_(company_ids)))).all()
    for company in companies:
        with log_row_failure(company.id):
            async with runtime.job_monitor.watch_step("budget_alerts"):
                await check_budgets(runtime, company)


async def check_budgets(runtime: Runtime, company: Company) -> None:
    period = Period.from_instant(runtime.get_now(), company.time_zone)
    statement = select(CostCentre).where(CostCentre.company_id == company.id)
    async with runtime.read_sessions() as session:
        cost_centres = (await session.scalars(statement)).all()
        usage_by_id = await get_usage_by_cost_centre_id(session, [item.id for item in cost_centres], period)
    for cost_centre in cost_centres:
        await alert_if_due(
            runtime, cost_centre, spent_fen=usage_by_id[cost_centre.id].spent_fen, month=period.month
        )


async def alert_if_due(runtime: Runtime, cost_centre: CostCentre, *, spent_fen: int, month: str) -> None:
    budget_fen = cost_centre.monthly_budget_fen
    if budget_fen is None:
        return
    percent = get_reached_threshold(spent_fen=spent_fen, budget_fen=budget_fen)
    if percent == 0 or (month, percent) <= (cost_centre.budget_alert_month, cost_centre.budget_alert_percent):
        return
    content = NotificationContent(
        kind=NotificationKind.INFORMATION,
        title=TITLE_BY_PERCENT[percent].interpolate(name=cost_centre.name),
        body=BODY.interpolate(spent=format_fen(spent_fen), budget=format_fen(budget_fen)),
        target_type=TargetType.COST_CENTRES,
    )
    # Updates no row if another process has sent the alert meanwhile.
    record_alert = (
        update(CostCentre)
        .where(CostCentre.id == cost_centre.id)
        .where(tuple_(CostCentre.budget_alert_month, CostCentre.budget_alert_percent) < (month, percent))
        .values(budget_alert_month=month, budget_alert_percent=percent)
        .returning(CostCentre.id)
    )
    async with runtime.sessions.begin() as session:
        if await session.scalar(record_alert):
            admins = await list_admins(session, cost_centre.company_id)
            notify_users(session, admins, content, now=runtime.get_now())

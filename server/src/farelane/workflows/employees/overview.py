from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.companies.models import IS_CURRENT_EMPLOYEE, Company, CostCentre, JoinRequest, User
from farelane.core.database import TenantRecord
from farelane.policies.models import Agreement, Policy
from farelane.policies.service import DEFAULT_RULES
from farelane.travel.fulfilment.orphaned_orders import select_orphaned_ids
from farelane.travel.orders.models import Order
from farelane.webhooks.models import Integration, WebhookDelivery
from farelane.workflows.employees.schemas import AdminOverview, SetupChecklist, SetupItem, SetupStep


async def get_admin_overview(session: AsyncSession, company_id: UUID, *, now: datetime) -> AdminOverview:
    def count_rows(model: type[TenantRecord], *conditions: ColumnElement[bool]) -> ScalarSelect[int]:
        return select(func.count()).where(model.company_id == company_id, *conditions).scalar_subquery()

    statement = select(
        count_rows(User, User.is_active.is_(True)).label("employee_count"),
        count_rows(User, User.invited_at.is_not(None)).label("invited_count"),
        count_rows(User, IS_CURRENT_EMPLOYEE, User.approver_id != User.id).label("with_approver_count"),
        count_rows(JoinRequest, JoinRequest.declined_at.is_(None)).label("join_request_count"),
        count_rows(CostCentre, CostCentre.is_active.is_(True)).label("cost_centre_count"),
        count_rows(Agreement).label("agreement_count"),
        count_rows(Approval, Approval.status == ApprovalStatus.PENDING).label("pending_approval_count"),
        count_rows(Order, Order.id.in_(select_orphaned_ids(company_id, now))).label("orphaned_order_count"),
        count_rows(Integration).label("integration_count"),
        count_rows(WebhookDelivery, WebhookDelivery.is_flagged.expression).label("flagged_delivery_count"),
    )
    counts = (await session.execute(statement)).one()
    company = await session.get_one(Company, company_id)
    policies = await session.scalars(select(Policy).where(Policy.company_id == company_id))
    is_done_by_step = {
        SetupStep.POLICY: any(policy.rules != DEFAULT_RULES for policy in policies),
        SetupStep.COST_CENTRES: counts.cost_centre_count > 0,
        SetupStep.EMPLOYEES: counts.employee_count + counts.invited_count > 1,
        SetupStep.APPROVERS: counts.with_approver_count > 0,
        SetupStep.SUPPORT_CONTACTS: bool(company.support_hotline or company.support_email),
    }
    checklist = SetupChecklist(
        items=[SetupItem(step=step, is_done=is_done) for step, is_done in is_done_by_step.items()],
        done_count=sum(is_done_by_step.values()),
        is_visible=not company.is_setup_checklist_dismissed and not all(is_done_by_step.values()),
    )
    return AdminOverview(**counts._asdict(), setup_checklist=checklist)

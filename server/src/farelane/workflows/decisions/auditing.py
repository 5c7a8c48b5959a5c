from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.models import User


def audit_decision(
    session: AsyncSession, approval: Approval, *, requester: User, decider: User, now: datetime
) -> None:
    is_approved = approval.status is ApprovalStatus.APPROVED
    record_audit_entry(
        session,
        AuditAction.REQUEST_APPROVED if is_approved else AuditAction.REQUEST_REJECTED,
        actor=decider,
        subject=Subject(approval.id, approval.title),
        before={AuditField.APPROVAL_STATUS: ApprovalStatus.PENDING},
        after={
            AuditField.EMPLOYEE: requester.name,
            AuditField.APPROVAL_KIND: approval.kind,
            AuditField.AMOUNT_FEN: approval.amount_fen,
            AuditField.APPROVAL_STATUS: approval.status,
            AuditField.COMMENT: approval.comment,
        },
        now=now,
    )

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.models import User
from farelane.expenses.payment_batches.models import PaymentBatch, PaymentBatchStatus
from farelane.expenses.queries import publish_expenses


def record_batch_change(
    session: AsyncSession, action: AuditAction, batch: PaymentBatch, *, actor: User, now: datetime
) -> None:
    """Write the audit entry, and refresh finance's screens."""
    is_paid = batch.status is PaymentBatchStatus.PAID
    record_audit_entry(
        session,
        action,
        actor=actor,
        subject=Subject(batch.id, batch.reference),
        after={
            AuditField.LEGAL_NAME: batch.payer_name,
            AuditField.AMOUNT_FEN: batch.paid_fen if is_paid else batch.total_fen,
            AuditField.PAYMENT_REFERENCE: batch.payment_reference,
        },
        now=now,
    )
    publish_expenses(session, batch.company_id)

"""Renders a bill's invoice and records its issue."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, AuditValue
from farelane.audit.service import Subject, record_audit_entry
from farelane.billing.accounts import lock_account
from farelane.billing.entities import EntityKey
from farelane.billing.lines import fetch_lines
from farelane.billing.notices import publish_billing_change
from farelane.billing.queries import get_bill_detail, get_billing_month, get_statement
from farelane.billing.schemas import BillDetail, InvoiceIssueForm
from farelane.billing.webhooks import enqueue_bill_event
from farelane.companies.models import User
from farelane.core.language import Language
from farelane.core.pagination import PageRequest
from farelane.runtime import Runtime

# A longer bill's invoice has the totals only, and refers to the CSV file for the lines.
MAX_ITEMIZED_LINE_COUNT = 300
# Rendering is CPU-bound Python. More threads would only compete with the event loop for the GIL.
RENDER_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="invoice")


async def generate_invoice(
    runtime: Runtime, *, company_id: UUID, month: str, entity_key: EntityKey | None, language: Language
) -> tuple[str, bytes]:
    """Return the file name and the PDF. No connection is held during rendering."""
    async with runtime.sessions.begin() as session:
        billing_month = await get_billing_month(
            session, company_id=company_id, month=month, entity_key=entity_key, now=runtime.get_now()
        )
        bill = billing_month.get_closed_bill()
        part = billing_month.part
        detail = await (
            get_statement(session, billing_month, part) if part else get_bill_detail(session, billing_month)
        )
        lines = None
        if detail.line_count <= MAX_ITEMIZED_LINE_COUNT:
            page = PageRequest(None, MAX_ITEMIZED_LINE_COUNT)
            zone = billing_month.billing.zone
            lines = (await fetch_lines(session, billing_month.select_lines(), page=page, zone=zone)).items

    def render_pdf() -> bytes:
        # fpdf takes 35 MB, so only a worker that renders an invoice imports it.
        from farelane.billing.invoice_layout import render_invoice  # noqa: PLC0415

        return render_invoice(detail, lines, language, is_statement=part is not None)

    content = await asyncio.get_running_loop().run_in_executor(RENDER_EXECUTOR, render_pdf)
    suffix = f"-{part.name.translate(language)}" if part else ""
    return f"Farelane-{bill.invoice_number}-{bill.month}{suffix}.pdf", content


async def mark_invoice_issued(
    session: AsyncSession, *, actor: User, month: str, form: InvoiceIssueForm, now: datetime
) -> BillDetail:
    """A repeat replaces the fapiao numbers, and keeps the first request's time and buyer."""
    company_id = actor.company_id
    billing = await lock_account(session, company_id)
    billing_month = await get_billing_month(session, company_id=company_id, month=month, now=now)
    bill = billing_month.get_closed_bill()
    action = AuditAction.INVOICE_UPDATED
    before = {AuditField.FAPIAO_NUMBERS: bill.fapiao_numbers}
    after: dict[AuditField, AuditValue] = {AuditField.FAPIAO_NUMBERS: form.fapiao_numbers}
    is_changed = bill.issued_at is None or bill.fapiao_numbers != form.fapiao_numbers
    if bill.issued_at is None:
        bill.issued_at = now
        bill.buyer = billing.buyer
        action = AuditAction.INVOICE_ISSUED
        after |= {AuditField.BILL_MONTH: bill.month, AuditField.AMOUNT_FEN: bill.total_fen}
    bill.fapiao_numbers = form.fapiao_numbers
    subject = Subject(bill.id, bill.invoice_number)
    record_audit_entry(session, action, actor=actor, subject=subject, before=before, after=after, now=now)
    if is_changed:
        await enqueue_bill_event(session, bill, now=now)
    await publish_billing_change(session, company_id)
    return await get_bill_detail(session, billing_month)

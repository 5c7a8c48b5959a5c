from collections.abc import AsyncIterator
from zoneinfo import ZoneInfo

from fastapi.responses import StreamingResponse
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import Company
from farelane.core.csv_files import convert_to_yuan
from farelane.core.encryption import decrypt_model
from farelane.core.file_layouts import Record, stream_layout
from farelane.core.language import Language, LocalizedText
from farelane.core.pagination import generate_pages
from farelane.expenses.bank_accounts.models import BankDetails
from farelane.expenses.payment_batches.errors import BatchClosedError
from farelane.expenses.payment_batches.layouts import BANK_LAYOUTS, BankLayout
from farelane.expenses.payment_batches.models import PaymentBatch, PaymentBatchStatus, PaymentRow
from farelane.runtime import Runtime


async def generate_records(
    runtime: Runtime, batch: PaymentBatch, zone: ZoneInfo, paying_account: str | None
) -> AsyncIterator[Record]:
    batch_fields = {
        "batch_reference": batch.reference,
        "payer_name": batch.payer_name,
        "paying_account": paying_account,
        "compact_date": f"{batch.created_at.astimezone(zone):%Y%m%d}",
    }
    statement = select(PaymentRow.__table__).where(PaymentRow.batch_id == batch.id)
    async for rows in generate_pages(runtime.read_sessions, statement, PaymentRow.id):
        for row in rows:
            details = decrypt_model(runtime.settings, BankDetails, row.encrypted_bank_details)
            yield {
                **batch_fields,
                **dict(details),
                "row_number": row.row_number,
                "employee_name": row.employee_name,
                "employee_number": row.employee_number,
                "amount": convert_to_yuan(row.amount_fen),
                "reference": f"PAY{batch.sequence_number:06}{row.row_number:05}",
            }


async def export_batch(
    runtime: Runtime,
    session: AsyncSession,
    batch: PaymentBatch,
    *,
    layout: BankLayout,
    paying_account: str | None,
    language: Language,
) -> StreamingResponse:
    """A closed batch has no file, which a bank could pay again."""
    if batch.status is not PaymentBatchStatus.OPEN:
        raise BatchClosedError
    zone = ZoneInfo((await session.get_one(Company, batch.company_id)).time_zone)
    file_stem = LocalizedText.from_text(f"{batch.reference}-{layout}")
    records = generate_records(runtime, batch, zone, paying_account)
    return stream_layout(BANK_LAYOUTS[layout], records, file_stem=file_stem, language=language)

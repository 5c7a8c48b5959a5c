from collections.abc import AsyncIterator

from fastapi.responses import StreamingResponse
from sqlalchemy import select

from farelane.accounting.layouts import VOUCHER_LAYOUTS, VoucherLayout
from farelane.accounting.models import VoucherExport, VoucherLine, VoucherSource
from farelane.core.csv_files import Cell, convert_to_yuan
from farelane.core.errors import ApiError
from farelane.core.file_layouts import Record, stream_layout
from farelane.core.language import LocalizedText
from farelane.core.pagination import generate_pages
from farelane.runtime import Runtime

FILE_STEM = LocalizedText.from_text("{reference} {month} {source} {layout}")
SOURCE_NAMES = {
    VoucherSource.BILL: LocalizedText(en="bill", zh="账单凭证"),
    VoucherSource.CLAIMS: LocalizedText(en="claims", zh="报销凭证"),
    VoucherSource.PAYMENTS: LocalizedText(en="payments", zh="付款凭证"),
}
# Kingdee's preset code of the voucher group 记.
GROUP_CODE = "PRE001"


class ExportVoidedError(ApiError):
    code = "export_voided"
    message = LocalizedText(
        en="This export was voided, so it has no file.", zh="该次导出已作废，不能再下载。"
    )


async def generate_records(runtime: Runtime, export: VoucherExport) -> AsyncIterator[Record]:
    export_fields = {
        "reference": export.reference,
        "entity_name": export.entity_name,
        "creator_name": export.creator_name,
    }
    statement, row_number = select(VoucherLine.__table__).where(VoucherLine.export_id == export.id), 0
    async for lines in generate_pages(runtime.read_sessions, statement, VoucherLine.id):
        for line in lines:
            row_number += 1
            amount, side = convert_to_yuan(abs(line.amount_fen)), "debit" if line.amount_fen > 0 else "credit"
            record: dict[str, Cell] = (
                line._asdict() | export_fields | {"row_number": row_number, "amount": amount, side: amount}
            )
            if line.line_number == 1:
                record |= {
                    "head_number": line.voucher_number,
                    "head_date": line.voucher_date,
                    "head_book_code": export.book_code,
                    "head_group_code": GROUP_CODE,
                }
            yield record


def export_vouchers(runtime: Runtime, export: VoucherExport, layout: VoucherLayout) -> StreamingResponse:
    if export.voided_at:
        raise ExportVoidedError
    file_stem = FILE_STEM.interpolate(
        reference=export.reference, month=export.month, source=SOURCE_NAMES[export.source], layout=layout
    )
    records = generate_records(runtime, export)
    return stream_layout(VOUCHER_LAYOUTS[layout], records, file_stem=file_stem, language=export.language)

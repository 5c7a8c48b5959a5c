from collections.abc import AsyncIterator
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.billing.models import BatchTicket, TicketBatch
from farelane.core.csv_files import BATCH_ROW_COUNT, Cell, convert_to_yuan, stream_csv
from farelane.core.language import Language, LocalizedText
from farelane.core.pagination import PageRequest, RowPage, fetch_newest_first
from farelane.runtime import Runtime

FILE_NAME = LocalizedText(en="Paper tickets {month}.csv", zh="{month} 纸质火车票清单.csv")
HEADER = [
    LocalizedText(en="Departure date", zh="乘车日期"),
    LocalizedText(en="Order", zh="订单号"),
    LocalizedText(en="Train", zh="车次"),
    LocalizedText(en="Traveller", zh="乘车人"),
    LocalizedText(en="Confirmation number", zh="取票号"),
    LocalizedText(en="Fare (CNY)", zh="票价（元）"),
]


async def fetch_tickets(session: AsyncSession, batch_id: UUID, page: PageRequest) -> RowPage[BatchTicket]:
    statement = select(BatchTicket).where(BatchTicket.batch_id == batch_id)
    return await fetch_newest_first(session, BatchTicket, statement, page)


async def generate_rows(runtime: Runtime, batch_id: UUID, language: Language) -> AsyncIterator[list[Cell]]:
    cursor = None
    while True:
        async with runtime.read_sessions() as session:
            page = await fetch_tickets(session, batch_id, PageRequest(cursor, BATCH_ROW_COUNT))
        for ticket in page.items:
            yield [
                ticket.departure_date,
                ticket.order_reference,
                ticket.order_title.translate(language),
                ticket.traveller_name,
                ticket.confirmation_number,
                convert_to_yuan(ticket.price_fen),
            ]
        if (cursor := page.next_cursor) is None:
            return


def export_manifest(runtime: Runtime, batch: TicketBatch, language: Language) -> StreamingResponse:
    file_name = FILE_NAME.interpolate(month=batch.month)
    rows = generate_rows(runtime, batch.id, language)
    return stream_csv(file_name=file_name, header=HEADER, rows=rows, language=language)

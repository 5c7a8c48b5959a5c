import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from typing import NoReturn
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine

from dev.gateway import bookings, offers, quotes, tables
from dev.gateway.context import CallContext
from dev.gateway.modes import GatewayModes
from dev.gateway.operations import Request, WriteHandler, find_operation_result, run_operation
from dev.gateway.suppliers import SUPPLIERS
from farelane.suppliers.gateway import GatewayError, SupplierGateway
from farelane.suppliers.schemas import (
    Booking,
    BookingRequest,
    CancellationRequest,
    ChangeQuote,
    ConfirmationRequest,
    NotFound,
    OperationResult,
    RefundQuote,
    Rejection,
    SearchRequest,
    SearchResult,
    Supplier,
    SupplierOffer,
    WriteResult,
)

TIMEOUT_SECONDS = 60


class FakeGateway(SupplierGateway):
    """Generates offers, stores bookings in PostgreSQL and simulates the faults in `modes`."""

    def __init__(self, engine: AsyncEngine, get_now: Callable[[], datetime]) -> None:
        self.modes = GatewayModes()
        # How long a call blocks in a timeout mode.
        self.timeout_seconds: float = TIMEOUT_SECONDS
        self._engine = engine
        self._get_now = get_now

    async def create_tables(self) -> None:
        async with self._engine.begin() as connection:
            await tables.create_tables(connection)

    async def delete_all(self) -> None:
        async with self._engine.begin() as connection:
            for table in tables.metadata.sorted_tables:
                await connection.execute(table.delete())

    async def cancel_as_supplier(self, booking_id: str) -> None:
        """Raise `LookupError` unless `booking_id` is a confirmed booking."""
        async with self._begin_call() as context:
            await bookings.cancel_as_supplier(context, booking_id)

    async def list_bookings(self) -> list[Booking]:
        async with self._begin_call() as context:
            return await bookings.list_bookings(context)

    async def list_suppliers(self) -> list[Supplier]:
        if self.modes.has_ride_features:
            return list(SUPPLIERS)
        return [supplier.model_copy(update={"ride_features": []}) for supplier in SUPPLIERS]

    async def search_offers(self, request: SearchRequest) -> SearchResult:
        await self._apply_read_mode()
        return offers.search_offers(request, now=self._get_now(), modes=self.modes)

    async def reprice_offer(self, offer_id: str) -> SupplierOffer | Rejection:
        await self._apply_read_mode()
        return offers.reprice_offer(offer_id, now=self._get_now(), modes=self.modes)

    async def create_booking(self, request: BookingRequest) -> WriteResult:
        travel_type = self.modes.timeout_travel_type
        if travel_type and not request.offer_id.startswith(travel_type):
            return await self._commit_write(request, bookings.create_booking)
        return await self._run_write(request, bookings.create_booking)

    async def quote_refund(self, booking_id: str) -> RefundQuote | Rejection:
        await self._apply_read_mode()
        async with self._begin_call() as context:
            return await quotes.quote_refund(context, booking_id)

    async def confirm_refund(self, request: ConfirmationRequest) -> WriteResult:
        return await self._run_write(request, quotes.confirm_refund)

    async def quote_change(self, booking_id: str, offer_id: str) -> ChangeQuote | Rejection:
        await self._apply_read_mode()
        async with self._begin_call() as context:
            return await quotes.quote_change(context, booking_id, offer_id)

    async def confirm_change(self, request: ConfirmationRequest) -> WriteResult:
        return await self._run_write(request, quotes.confirm_change)

    async def cancel_booking(self, request: CancellationRequest) -> WriteResult:
        return await self._run_write(request, bookings.cancel_booking)

    async def get_operation(self, operation_id: UUID) -> OperationResult:
        async with self._begin_call(operation_id) as context:
            return await find_operation_result(context, operation_id) or NotFound()

    async def get_bookings(self, booking_ids: list[str]) -> list[Booking]:
        async with self._begin_call() as context:
            return await bookings.list_bookings(context, booking_ids)

    @asynccontextmanager
    async def _begin_call(self, operation_id: UUID | None = None) -> AsyncIterator[CallContext]:
        """Calls with one `operation_id` run serially, so a lookup never misses a write in progress."""
        async with self._engine.begin() as connection:
            if operation_id:
                await tables.acquire_lock(connection, str(operation_id))
            yield CallContext(connection, self._get_now(), self.modes)

    async def _simulate_timeout(self) -> NoReturn:
        await asyncio.sleep(self.timeout_seconds)
        raise GatewayError(f"simulated timeout after {self.timeout_seconds} s")

    async def _apply_read_mode(self) -> None:
        if self.modes.read == "fail":
            raise GatewayError("simulated failure: read mode is 'fail'")
        if self.modes.read == "timeout":
            await self._simulate_timeout()

    async def _run_write(self, request: Request, handler: WriteHandler[Request]) -> WriteResult:
        if self.modes.write == "timeout_before_booking":
            await self._simulate_timeout()
        if self.modes.write == "timeout_after_booking":
            # A separate task commits the write however early the caller cancels.
            commit_task = asyncio.create_task(self._commit_write(request, handler))
            try:
                await self._simulate_timeout()
            finally:
                await commit_task
        return await self._commit_write(request, handler)

    async def _commit_write(self, request: Request, handler: WriteHandler[Request]) -> WriteResult:
        async with self._begin_call(request.operation_id) as context:
            return await run_operation(context, request, handler)

"""The production adapter. docs/supplier-gateway.md describes the JSON contract."""

from typing import TypeVar
from uuid import UUID

import httpx
from pydantic import BaseModel, TypeAdapter, ValidationError

from farelane.core.http_errors import CONNECTION_ERRORS
from farelane.suppliers.gateway import GatewayError, SupplierGateway
from farelane.suppliers.schemas import (
    Booking,
    BookingRequest,
    CancellationRequest,
    ChangeQuote,
    ConfirmationRequest,
    OperationResult,
    RefundQuote,
    Rejection,
    SearchRequest,
    SearchResult,
    Supplier,
    SupplierOffer,
    WriteResult,
)

Result = TypeVar("Result")

# Applies to each socket operation. `call_supplier` bounds the whole call.
SOCKET_TIMEOUT_SECONDS = 30

SUPPLIERS = TypeAdapter(list[Supplier])
SEARCH_RESULT = TypeAdapter(SearchResult)
REPRICE_RESULT: TypeAdapter[SupplierOffer | Rejection] = TypeAdapter(SupplierOffer | Rejection)
REFUND_QUOTE_RESULT: TypeAdapter[RefundQuote | Rejection] = TypeAdapter(RefundQuote | Rejection)
CHANGE_QUOTE_RESULT: TypeAdapter[ChangeQuote | Rejection] = TypeAdapter(ChangeQuote | Rejection)
WRITE_RESULT: TypeAdapter[WriteResult] = TypeAdapter(WriteResult)
OPERATION_RESULT: TypeAdapter[OperationResult] = TypeAdapter(OperationResult)
BOOKINGS = TypeAdapter(list[Booking])


class SuppliersRequest(BaseModel):
    pass


class RepriceRequest(BaseModel):
    offer_id: str


class RefundQuoteRequest(BaseModel):
    booking_id: str


class ChangeQuoteRequest(BaseModel):
    booking_id: str
    offer_id: str


class OperationLookupRequest(BaseModel):
    operation_id: UUID


class BookingsLookupRequest(BaseModel):
    booking_ids: list[str]


def create_gateway_client(*, base_url: str, token: str) -> httpx.AsyncClient:
    return httpx.AsyncClient(
        base_url=base_url,
        headers={"Authorization": f"Bearer {token}"},
        timeout=SOCKET_TIMEOUT_SECONDS,
        # A call waits for seconds, so with any limit a burst of users would time out in the client's queue.
        limits=httpx.Limits(max_connections=None, max_keepalive_connections=20),
        trust_env=False,
        follow_redirects=False,
    )


class HttpGateway(SupplierGateway):
    """The caller owns `client` and closes it."""

    def __init__(self, client: httpx.AsyncClient) -> None:
        self._client = client

    async def list_suppliers(self) -> list[Supplier]:
        return await self._post_json("/list-suppliers", SuppliersRequest(), SUPPLIERS)

    async def search_offers(self, request: SearchRequest) -> SearchResult:
        return await self._post_json("/search-offers", request, SEARCH_RESULT)

    async def reprice_offer(self, offer_id: str) -> SupplierOffer | Rejection:
        return await self._post_json("/reprice-offer", RepriceRequest(offer_id=offer_id), REPRICE_RESULT)

    async def create_booking(self, request: BookingRequest) -> WriteResult:
        return await self._post_json("/create-booking", request, WRITE_RESULT)

    async def quote_refund(self, booking_id: str) -> RefundQuote | Rejection:
        request = RefundQuoteRequest(booking_id=booking_id)
        return await self._post_json("/quote-refund", request, REFUND_QUOTE_RESULT)

    async def confirm_refund(self, request: ConfirmationRequest) -> WriteResult:
        return await self._post_json("/confirm-refund", request, WRITE_RESULT)

    async def quote_change(self, booking_id: str, offer_id: str) -> ChangeQuote | Rejection:
        request = ChangeQuoteRequest(booking_id=booking_id, offer_id=offer_id)
        return await self._post_json("/quote-change", request, CHANGE_QUOTE_RESULT)

    async def confirm_change(self, request: ConfirmationRequest) -> WriteResult:
        return await self._post_json("/confirm-change", request, WRITE_RESULT)

    async def cancel_booking(self, request: CancellationRequest) -> WriteResult:
        return await self._post_json("/cancel-booking", request, WRITE_RESULT)

    async def get_operation(self, operation_id: UUID) -> OperationResult:
        request = OperationLookupRequest(operation_id=operation_id)
        return await self._post_json("/get-operation", request, OPERATION_RESULT)

    async def get_bookings(self, booking_ids: list[str]) -> list[Booking]:
        return await self._post_json(
            "/get-bookings", BookingsLookupRequest(booking_ids=booking_ids), BOOKINGS
        )

    async def _post_json(self, path: str, request: BaseModel, adapter: TypeAdapter[Result]) -> Result:
        """Errors omit bodies and causes, since a response can echo the passenger's data."""
        try:
            response = await self._client.post(path, json=request.model_dump(mode="json"))
        except CONNECTION_ERRORS as error:
            raise GatewayError(f"POST {path} failed with {type(error).__name__}") from None
        if not response.is_success:
            raise GatewayError(f"POST {path} returned status {response.status_code}")
        try:
            return adapter.validate_json(response.content)
        except ValidationError as error:
            error_types = sorted({detail["type"] for detail in error.errors()})
            raise GatewayError(f"POST {path} returned an invalid body: {error_types}") from None

"""Serves a gateway behind the JSON contract that `HttpGateway` calls."""

import secrets
from typing import Annotated

from fastapi import Depends, FastAPI, Header, HTTPException, Request
from fastapi.responses import JSONResponse
from starlette.types import Lifespan

from farelane.suppliers.gateway import GatewayError, SupplierGateway
from farelane.suppliers.http_gateway import (
    BookingsLookupRequest,
    ChangeQuoteRequest,
    OperationLookupRequest,
    RefundQuoteRequest,
    RepriceRequest,
)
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


def create_gateway_app(
    gateway: SupplierGateway, *, token: str, lifespan: Lifespan[FastAPI] | None = None
) -> FastAPI:
    async def require_token(authorization: Annotated[str, Header()] = "") -> None:
        if not secrets.compare_digest(authorization.encode(), f"Bearer {token}".encode()):
            raise HTTPException(401, "missing or invalid bearer token")

    app = FastAPI(title="Farelane supplier gateway", dependencies=[Depends(require_token)], lifespan=lifespan)

    @app.exception_handler(GatewayError)
    async def handle_gateway_error(_request: Request, error: GatewayError) -> JSONResponse:
        return JSONResponse({"detail": str(error)}, 502)

    @app.post("/list-suppliers")
    async def list_suppliers() -> list[Supplier]:
        return await gateway.list_suppliers()

    @app.post("/search-offers")
    async def search_offers(request: SearchRequest) -> SearchResult:
        return await gateway.search_offers(request)

    @app.post("/reprice-offer")
    async def reprice_offer(request: RepriceRequest) -> SupplierOffer | Rejection:
        return await gateway.reprice_offer(request.offer_id)

    @app.post("/create-booking")
    async def create_booking(request: BookingRequest) -> WriteResult:
        return await gateway.create_booking(request)

    @app.post("/quote-refund")
    async def quote_refund(request: RefundQuoteRequest) -> RefundQuote | Rejection:
        return await gateway.quote_refund(request.booking_id)

    @app.post("/confirm-refund")
    async def confirm_refund(request: ConfirmationRequest) -> WriteResult:
        return await gateway.confirm_refund(request)

    @app.post("/quote-change")
    async def quote_change(request: ChangeQuoteRequest) -> ChangeQuote | Rejection:
        return await gateway.quote_change(request.booking_id, request.offer_id)

    @app.post("/confirm-change")
    async def confirm_change(request: ConfirmationRequest) -> WriteResult:
        return await gateway.confirm_change(request)

    @app.post("/cancel-booking")
    async def cancel_booking(request: CancellationRequest) -> WriteResult:
        return await gateway.cancel_booking(request)

    @app.post("/get-operation")
    async def get_operation(request: OperationLookupRequest) -> OperationResult:
        return await gateway.get_operation(request.operation_id)

    @app.post("/get-bookings")
    async def get_bookings(request: BookingsLookupRequest) -> list[Booking]:
        return await gateway.get_bookings(request.booking_ids)

    return app

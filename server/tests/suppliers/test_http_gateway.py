import traceback
from uuid import uuid4

import httpx
import pytest

from dev.gateway.http_app import create_gateway_app
from farelane.suppliers.gateway import GatewayError
from farelane.suppliers.http_gateway import HttpGateway, create_gateway_client
from farelane.suppliers.schemas import BookingRequest
from tests.suppliers.factories import DISTANT_DEADLINE, PASSENGER

BASE_URL = "https://gateway.example/v1"
BOOKING_REQUEST = BookingRequest(
    operation_id=uuid4(), deadline=DISTANT_DEADLINE, offer_id="offer", price_fen=800_00, passenger=PASSENGER
)


async def send_booking(transport: httpx.AsyncBaseTransport, base_url: str = BASE_URL) -> None:
    async with httpx.AsyncClient(transport=transport, base_url=base_url) as client:
        await HttpGateway(client).create_booking(BOOKING_REQUEST)


@pytest.mark.parametrize(
    "error_class", [httpx.ConnectError, httpx.ReadTimeout, httpx.DecodingError, AttributeError]
)
async def test_transport_error_raises_gateway_error(error_class):
    def raise_error(_request):
        raise error_class("simulated")

    with pytest.raises(GatewayError, match=error_class.__name__):
        await send_booking(httpx.MockTransport(raise_error))


@pytest.mark.parametrize("status_code", [307, 404, 500])
async def test_status_other_than_2xx_raises_gateway_error(status_code):
    response = httpx.Response(status_code, json={"status": "pending"})

    with pytest.raises(GatewayError, match=f"status {status_code}"):
        await send_booking(httpx.MockTransport(lambda _request: response))


@pytest.mark.parametrize("body", ["", "<html>", "{}", '{"status": "succeeded"}', '{"status": "not_found"}'])
async def test_invalid_body_raises_gateway_error(body):
    with pytest.raises(GatewayError, match="invalid body"):
        await send_booking(httpx.MockTransport(lambda _request: httpx.Response(200, text=body)))


@pytest.mark.parametrize("status_code", [200, 422])
async def test_error_omits_passenger_data_that_the_response_echoes(status_code):
    response = httpx.Response(status_code, json={"status": PASSENGER.document.number})

    with pytest.raises(GatewayError) as raised:
        await send_booking(httpx.MockTransport(lambda _request: response))

    assert PASSENGER.document.number not in "".join(traceback.format_exception(raised.value))


async def test_client_sends_the_bearer_token():
    async with create_gateway_client(base_url=BASE_URL, token="secret") as client:
        request = client.build_request("POST", "/list-suppliers")

    assert request.headers["Authorization"] == "Bearer secret"


async def test_client_ignores_redirects_and_the_environment():
    async with create_gateway_client(base_url=BASE_URL, token="secret") as client:
        assert (client.follow_redirects, client.trust_env) == (False, False)


async def test_gateway_app_refuses_a_request_without_the_token(gateway):
    transport = httpx.ASGITransport(create_gateway_app(gateway, token="secret"))

    with pytest.raises(GatewayError, match="status 401"):
        await send_booking(transport, "http://gateway.example")

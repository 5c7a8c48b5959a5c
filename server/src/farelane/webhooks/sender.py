"""Makes one HTTP attempt."""

import asyncio
import ssl
from contextlib import aclosing, suppress
from functools import cache

import httpx

from farelane.core.http_errors import CONNECTION_ERRORS
from farelane.core.language import LocalizedText
from farelane.settings import Settings
from farelane.webhooks.addresses import Address, AddressRefusedError, resolve_allowed_addresses
from farelane.webhooks.formats import FormatRules, OutgoingMessage, find_response_error
from farelane.webhooks.models import DeliveryAttempt, Endpoint

CONNECT_TIMEOUT_SECONDS = 4
MAX_RESPONSE_BYTES = 16 * 1024

TIMED_OUT = LocalizedText(en="The receiver didn't answer in time.", zh="接收方响应超时。")
CONNECTION_FAILED = LocalizedText(
    en="Couldn't connect. Check that the receiver is running and its certificate is valid.",
    zh="连接失败，请确认接收方服务正常且证书有效。",
)
CONNECTION_BROKEN = LocalizedText(
    en="The connection ended without a valid answer.", zh="连接中断，未收到有效应答。"
)


@cache
def get_ssl_context() -> ssl.SSLContext:
    """Loading the trusted certificates blocks the event loop, so it happens once."""
    return httpx.create_ssl_context()


def pin_request(request: httpx.Request, address: Address) -> httpx.Request:
    """Direct `request` to `address`. The Host header and the certificate check keep the URL's host name."""
    return httpx.Request(
        request.method,
        request.url.copy_with(host=str(address)),
        headers=[*request.headers.items(), ("user-agent", "Farelane"), ("accept-encoding", "identity")],
        content=request.content,
        extensions={
            "sni_hostname": request.url.raw_host.decode(),
            "timeout": httpx.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS).as_dict(),
        },
    )


async def send_request(request: httpx.Request) -> tuple[int, bytes]:
    """Return the status code and the start of the body.

    Each request has its own transport, because a pooled connection skips the certificate check for a second
    host name. Unlike a client, a transport uses no proxy, follows no redirect and does not log the URL.
    """
    async with (
        httpx.AsyncHTTPTransport(verify=get_ssl_context(), trust_env=False) as transport,
        aclosing(await transport.handle_async_request(request)) as response,
    ):
        body = b""
        async for chunk in response.aiter_raw():
            body += chunk
            if len(body) >= MAX_RESPONSE_BYTES:
                break
        return response.status_code, body


async def send_to_allowed_address(settings: Settings, request: httpx.Request) -> tuple[int, bytes]:
    *addresses, last_address = await resolve_allowed_addresses(request.url, settings.webhook_allowed_networks)
    for address in addresses:
        with suppress(httpx.ConnectError, httpx.ConnectTimeout):
            return await send_request(pin_request(request, address))
    return await send_request(pin_request(request, last_address))


async def send_message(
    settings: Settings, *, rules: FormatRules, endpoint: Endpoint, message: OutgoingMessage
) -> DeliveryAttempt:
    status_code, error = None, None
    try:
        async with asyncio.timeout(settings.webhook_timeout_seconds):
            status_code, body = await send_to_allowed_address(
                settings, rules.build_request(endpoint, message)
            )
        error = find_response_error(rules, status_code=status_code, body=body)
    except AddressRefusedError as refusal:
        error = refusal.text
    except (TimeoutError, httpx.TimeoutException):
        error = TIMED_OUT
    except httpx.ConnectError:
        error = CONNECTION_FAILED
    except CONNECTION_ERRORS:
        error = CONNECTION_BROKEN
    return DeliveryAttempt(attempted_at=message.sent_at, status_code=status_code, error=error)

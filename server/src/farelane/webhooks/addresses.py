"""Decides which addresses a webhook may reach. Only `resolve_allowed_addresses` performs I/O."""

import asyncio
import socket
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from ipaddress import IPv4Address, IPv4Network, IPv6Address, IPv6Network, ip_address, ip_network

import httpx

from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText

Address = IPv4Address | IPv6Address
Network = IPv4Network | IPv6Network

GLOBAL_UNICAST_NETWORK = IPv6Network("2000::/3")
# Protocol assignments, documentation and IPv4 tunnels, which `is_global` accepts in some Python versions.
RESERVED_NETWORKS = [
    ip_network(network)
    for network in ("192.0.0.0/24", "192.88.99.0/24", "2001::/23", "2002::/16", "3fff::/20")
]
RESOLUTION_TIMEOUT_SECONDS = 5
# `getaddrinfo` blocks its thread. A slow name server must not exhaust the event loop's default executor.
RESOLVER_EXECUTOR = ThreadPoolExecutor(max_workers=100, thread_name_prefix="webhook-resolver")

INVALID_URL = LocalizedText(
    en="Enter a full web address that starts with https://, without a user name or password.",
    zh="请输入以 https:// 开头的完整地址，且不含用户名或密码。",
)
UNKNOWN_HOST = LocalizedText(en="No server was found at this address.", zh="无法解析该地址的域名。")
NOT_PUBLIC = LocalizedText(
    en="This address isn't on the public internet, so Farelane can't send to it.",
    zh="该地址不是公网地址，Farelane 无法向其推送。",
)
HTTPS_REQUIRED = LocalizedText(
    en="Use an address that starts with https://.", zh="请使用 https:// 开头的地址。"
)


class AddressRefusedError(FieldValueError):
    """The URL is malformed, does not resolve, or resolves to an address that is not allowed."""


def parse_webhook_url(value: str) -> httpx.URL:
    try:
        url = httpx.URL(value)
        has_host = bool(url.host)
    except (httpx.InvalidURL, UnicodeError) as error:
        raise AddressRefusedError(INVALID_URL) from error
    has_valid_port = url.port is None or 0 < url.port < 2**16
    if (
        url.scheme not in ("http", "https")
        or not has_host
        or not has_valid_port
        or url.userinfo
        or " " in value
    ):
        raise AddressRefusedError(INVALID_URL)
    return url


def is_public_address(address: Address) -> bool:
    # This excludes the IPv4-mapped and NAT64 ranges, which can embed a private IPv4 address.
    if address.version == 6 and address not in GLOBAL_UNICAST_NETWORK:
        return False
    is_reserved = any(address in network for network in RESERVED_NETWORKS)
    return address.is_global and not address.is_multicast and not is_reserved


def check_addresses(
    addresses: Sequence[Address], *, scheme: str, allowed_networks: Sequence[Network]
) -> None:
    """Require each of `addresses` to be in `allowed_networks`, or else public and reached over TLS."""
    for address in addresses:
        if any(address in network for network in allowed_networks):
            continue
        if not is_public_address(address):
            raise AddressRefusedError(NOT_PUBLIC)
        if scheme != "https":
            raise AddressRefusedError(HTTPS_REQUIRED)


def resolve_host(host: bytes) -> list[Address]:
    records = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return list(dict.fromkeys(ip_address(record[4][0]) for record in records))


async def resolve_allowed_addresses(url: httpx.URL, allowed_networks: Sequence[Network]) -> list[Address]:
    """Return the checked addresses of `url`. Connect to these: a second lookup can give different ones."""
    try:
        async with asyncio.timeout(RESOLUTION_TIMEOUT_SECONDS):
            loop = asyncio.get_running_loop()
            addresses = await loop.run_in_executor(RESOLVER_EXECUTOR, resolve_host, url.raw_host)
    except OSError as error:
        raise AddressRefusedError(UNKNOWN_HOST) from error
    check_addresses(addresses, scheme=url.scheme, allowed_networks=allowed_networks)
    return addresses

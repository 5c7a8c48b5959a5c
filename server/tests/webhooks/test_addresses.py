"""Pure functions only: nothing here resolves a name or opens a connection."""

from ipaddress import ip_address, ip_network

import httpx
import pytest

from farelane.webhooks.addresses import (
    HTTPS_REQUIRED,
    NOT_PUBLIC,
    AddressRefusedError,
    check_addresses,
    parse_webhook_url,
)
from farelane.webhooks.sender import pin_request

PUBLIC_ADDRESS = "93.184.216.34"


def find_refusal(*addresses, scheme="https", allowed=()):
    networks = [ip_network(network) for network in allowed]
    try:
        check_addresses(
            [ip_address(address) for address in addresses], scheme=scheme, allowed_networks=networks
        )
    except AddressRefusedError as error:
        return error.text
    return None


@pytest.mark.parametrize(
    "address",
    [
        *("127.0.0.1", "0.0.0.0", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.1.1", "100.64.0.1"),
        *("192.0.0.9", "198.18.0.1", "224.0.0.1", "255.255.255.255", "::", "::1", "fe80::1", "fd00::1"),
        *("ff0e::1", "::ffff:10.0.0.1", "64:ff9b::a00:1", "2002:a00:1::", "2001::1", "2001:db8::1"),
    ],
)
def test_non_public_address_is_refused(address):
    assert find_refusal(address) == NOT_PUBLIC


@pytest.mark.parametrize("address", [PUBLIC_ADDRESS, "2606:2800:220:1::1"])
def test_public_address_is_accepted(address):
    assert find_refusal(address) is None


def test_host_with_one_private_address_among_public_ones_is_refused():
    assert find_refusal(PUBLIC_ADDRESS, "10.0.0.1") == NOT_PUBLIC


def test_public_address_without_tls_is_refused():
    assert find_refusal(PUBLIC_ADDRESS, scheme="http") == HTTPS_REQUIRED


def test_allowed_network_admits_only_its_own_addresses():
    assert find_refusal("10.1.0.5", scheme="http", allowed=["10.1.0.0/16"]) is None
    assert find_refusal("10.2.0.5", allowed=["10.1.0.0/16"]) == NOT_PUBLIC


@pytest.mark.parametrize(
    "url",
    [
        *("", "oa.example/hook", "ftp://oa.example", "https://", "https://user:password@oa.example"),
        *(
            "https://oa.example:0",
            "https://oa.example:70000",
            "https://oa example",
            "https://oa.example/\x00",
        ),
        *("https://[::1", "https://xn--.example"),
    ],
)
def test_malformed_url_is_refused(url):
    with pytest.raises(AddressRefusedError):
        parse_webhook_url(url)


@pytest.mark.parametrize(("address", "host"), [(PUBLIC_ADDRESS, PUBLIC_ADDRESS), ("2606::1", "[2606::1]")])
def test_pinned_request_targets_the_address_and_keeps_the_host_name(address, host):
    request = httpx.Request("POST", "https://oa.example:8443/hook?token=a%2Bb", content="{}")

    pinned = pin_request(request, ip_address(address))

    assert str(pinned.url) == f"https://{host}:8443/hook?token=a%2Bb"
    assert (pinned.headers["host"], pinned.extensions["sni_hostname"]) == ("oa.example:8443", "oa.example")

from dataclasses import replace
from datetime import timedelta

import pytest

from farelane.auth import rate_limits
from farelane.auth.errors import RateLimitedError
from farelane.auth.rate_limits import RateLimit, enforce_rate_limits, revert_count
from farelane.travel.offers import rate_limit as search_limit
from tests.factories import FLIGHT_QUERY
from tests.responses import get_error

WINDOW = timedelta(hours=1)


@pytest.fixture(autouse=True)
def low_limits(monkeypatch):
    monkeypatch.setattr(rate_limits, "EMAIL_LIMIT", RateLimit(1, WINDOW))
    monkeypatch.setattr(rate_limits, "IP_LIMIT", RateLimit(3, WINDOW))


async def count_request(server, email="wei@acme.example"):
    return await enforce_rate_limits(server.runtime, action="code", email=email, client_ip="192.0.2.1")


async def test_refused_requests_do_not_use_the_allowance_of_the_ip(server):
    await count_request(server)
    for _ in range(3):
        with pytest.raises(RateLimitedError):
            await count_request(server)

    assert (await count_request(server, "li@acme.example")).key == "code:email:li@acme.example"


async def test_reverted_count_admits_a_request_despite_a_refusal_in_between(server):
    request = await count_request(server)
    with pytest.raises(RateLimitedError):
        await count_request(server)

    await revert_count(server.runtime, request)

    assert await count_request(server) == request


async def test_count_of_an_expired_window_is_not_reverted_in_the_next(server, clock):
    request = await count_request(server)
    clock.advance(WINDOW)
    await count_request(server)

    await revert_count(server.runtime, request)

    with pytest.raises(RateLimitedError):
        await count_request(server)


@pytest.fixture
async def limited_admin(admin, monkeypatch):
    """An admin who has used up a search limit of 1."""
    monkeypatch.setattr(search_limit, "SEARCH_LIMIT", replace(search_limit.SEARCH_LIMIT, max_count=1))
    await admin.get_json("/offers", **FLIGHT_QUERY)
    return admin


async def test_search_above_the_limit_is_refused_with_the_time_to_wait(limited_admin):
    response = await limited_admin.client.get("/offers", params=FLIGHT_QUERY)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 60


async def test_search_limit_of_one_user_leaves_a_colleague_searching(limited_admin, colleague):
    assert (await colleague.client.get("/offers", params=FLIGHT_QUERY)).status_code == 200

import pytest

from farelane.auth.errors import RateLimitedError
from farelane.auth.rate_limits import WINDOW, count_request, revert_count


async def count_only_request(server):
    return await count_request(server.runtime, key="code:email:wei@acme.example", max_count=1)


async def test_reverted_count_admits_a_request_despite_a_refusal_in_between(server):
    request = await count_only_request(server)
    with pytest.raises(RateLimitedError):
        await count_only_request(server)

    await revert_count(server.runtime, request)

    assert await count_only_request(server) == request


async def test_count_of_an_expired_window_is_not_reverted_in_the_next(server, clock):
    request = await count_only_request(server)
    clock.advance(WINDOW)
    await count_only_request(server)

    await revert_count(server.runtime, request)

    with pytest.raises(RateLimitedError):
        await count_only_request(server)

import asyncio
import json
from contextlib import asynccontextmanager

import httpx

from tests.loopback import HANG_TIMEOUT_SECONDS


@asynccontextmanager
async def open_stream(api_url, member):
    """Yield the topics of the events that follow the first one."""
    async with (
        asyncio.timeout(HANG_TIMEOUT_SECONDS),
        httpx.AsyncClient(headers=member.client.headers, timeout=None, trust_env=False) as client,
        client.stream("GET", f"{api_url}/events") as response,
    ):
        events = (
            json.loads(line.removeprefix("data:"))["topics"]
            async for line in response.aiter_lines()
            if line.startswith("data:")
        )
        assert await anext(events) == []
        yield events


async def read_topics_until(events, last_topic):
    topics = set()
    while last_topic not in topics:
        topics.update(await anext(events))
    return topics

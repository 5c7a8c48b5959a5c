import pytest

from tests.faults.generated.api_requests import RequestSender
from tests.webhooks.factories import SUCCESS


@pytest.fixture
async def sender(server, caplog):
    server.webhook_receiver.response = SUCCESS
    sender = RequestSender(server, caplog)
    await sender.create_company()
    yield sender
    print(f"\n{sender.format_summary()}")

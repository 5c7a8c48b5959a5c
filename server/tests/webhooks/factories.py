import json
from datetime import timedelta

from dev.webhook_receiver import ReceiverResponse
from farelane.webhooks.attempts import RETRY_DELAYS
from farelane.webhooks.jobs import send_webhooks
from tests.factories import list_items

# The secret of the Standard Webhooks specification's vector.
SECRET = "whsec_MfKQ9r8GKYqrTwjUPD8ILPZIo2LaLaSw"
SUCCESS = ReceiverResponse(status_code=200)


def build_integration_form(**fields):
    return {"format": "standard", "events": ["trip.submitted"], "language": "en"} | fields


async def connect_system(server, admin, system="finance", **fields):
    """Connect `system` to the dev receiver, and return the integration."""
    form = (
        build_integration_form(webhook_url=f"{server.webhook_receiver.url}/{system}", secret=SECRET) | fields
    )
    await admin.send_json("PUT", f"/admin/integrations/{system}", form)
    return await get_integration(admin, system)


async def get_integration(admin, system="finance"):
    systems = (await admin.get_json("/admin/integrations"))["systems"]
    return next(view["integration"] for view in systems if view["system"] == system)


async def create_test_delivery(admin, system="finance"):
    return await admin.send_json("POST", f"/admin/integrations/{system}/test")


async def list_deliveries(admin, system="finance", **parameters):
    return await list_items(admin, f"/admin/integrations/{system}/deliveries", **parameters)


async def send_after(server, **duration):
    server.clock.advance(timedelta(**duration))
    await send_webhooks(server.runtime)


async def exhaust_retries(server):
    for delay in (timedelta(), *RETRY_DELAYS):
        await send_after(server, seconds=delay.total_seconds())


async def receive_payloads(server):
    """Deliver what is due, and return every body that the receiver has."""
    server.webhook_receiver.response = SUCCESS
    await send_webhooks(server.runtime)
    return [json.loads(request.body) for request in server.webhook_receiver.requests]

import re

import pytest

from dev.api_client import create_client
from tests.factories import create_trip
from tests.responses import list_invalid_fields


async def test_link_in_a_mail_opens_the_app_without_a_sign_in(server, admin, colleague):
    trip = await create_trip(colleague)
    await server.run_jobs()
    [url] = re.findall(r"http\S+", server.mailbox.list_mails(admin.email)[-1].body)

    async with create_client(server) as client:
        response = await client.get(url)

    assert f'href="farelane://approvals/{trip["approval"]["id"]}"' in response.text


@pytest.mark.parametrize("path", ['"><script>', "/example.com", "orders\n", ""])
async def test_malformed_link_path_is_refused(admin, path):
    assert list_invalid_fields(await admin.client.get("/open", params={"path": path})) == ["path"]

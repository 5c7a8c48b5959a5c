import asyncio
from uuid import uuid4

from dev.api_client import create_client
from tests.access.valid_requests import PUBLIC_ROUTES, STREAMING_ROUTES
from tests.loopback import HANG_TIMEOUT_SECONDS
from tests.responses import get_error, send_request
from tests.routes import ROUTES, list_path_parameters


def build_placeholder_request(route):
    method, path = route.split()
    return method, path.format_map({name: uuid4() for name in list_path_parameters(route)})


def test_exempt_routes_exist():
    assert set(ROUTES) >= PUBLIC_ROUTES | STREAMING_ROUTES


async def test_only_the_public_routes_respond_without_a_token(server):
    client = create_client(server)

    statuses = {}
    for route in ROUTES:
        async with asyncio.timeout(HANG_TIMEOUT_SECONDS):
            statuses[route] = (await client.request(*build_placeholder_request(route))).status_code

    assert {route for route, status in statuses.items() if status != 401} == PUBLIC_ROUTES


async def test_every_admin_route_refuses_an_approver(approver):
    admin_routes = [route for route in ROUTES if " /admin/" in route]

    errors = {
        route: get_error(await send_request(approver, *build_placeholder_request(route)))
        for route in admin_routes
    }

    assert errors == dict.fromkeys(admin_routes, (403, "forbidden"))

import asyncio
import io
import json
import logging
import warnings
from contextlib import redirect_stderr

import httpx
import pytest
from aiosmtplib import SMTPRecipientRefused
from cryptography.fernet import Fernet
from pydantic import SecretStr, TypeAdapter
from sqlalchemy import text

from dev.api_client import create_client
from dev.demo import RESIDENT_ID
from farelane.logs import configure_logging
from tests.factories import book_flight, register_admin
from tests.loopback import reserve_closed_port, serve_on_loopback
from tests.webhooks.factories import SECRET, connect_system, create_test_delivery, receive_payloads

logger = logging.getLogger("farelane.test")


@pytest.fixture
def read_log(restore_logging):
    with redirect_stderr(io.StringIO()) as stream:
        configure_logging("info")
    return lambda: [json.loads(line) for line in stream.getvalue().splitlines()]


def list_errors(line):
    return [exception["error"] for exception in line["exceptions"]]


async def test_request_logs_one_line_with_its_route_template_and_response_id(admin, read_log):
    order = await book_flight(admin)

    response = await admin.client.get(f"/orders/{order['id']}")

    [line] = [line for line in read_log() if line["request_id"] == response.headers["X-Request-Id"]]
    assert (line["method"], line["route"], line["status"]) == ("GET", "/orders/{order_id}", 200)
    assert isinstance(line["duration_ms"], float)


async def test_each_request_has_its_own_id(server):
    responses = [await create_client(server).get("/me", headers={"X-Request-Id": "a"}) for _ in range(2)]

    assert len({response.headers["X-Request-Id"] for response in responses}) == 2


async def test_unknown_path_and_query_are_not_logged(server, read_log):
    async with serve_on_loopback(server.app) as url, httpx.AsyncClient(trust_env=False) as client:
        await client.get(f"{url}/{RESIDENT_ID}", params={"query": RESIDENT_ID})

    lines = read_log()
    assert [(line["route"], line["status"]) for line in lines if "route" in line] == [(None, 404)]
    assert RESIDENT_ID not in json.dumps(lines)


async def test_unhandled_exception_is_logged_with_the_response_id(server, admin, read_log):
    server.runtime.settings.encryption_key = SecretStr(Fernet.generate_key().decode())

    async with serve_on_loopback(server.app) as url, httpx.AsyncClient(trust_env=False) as client:
        response = await client.get(f"{url}/me/traveller-details", headers=admin.client.headers)

    request_id = response.headers["X-Request-Id"]
    request_line, error_line = [line for line in read_log() if line.get("request_id") == request_id]
    assert (response.status_code, request_line["status"]) == (500, 500)
    assert list_errors(error_line) == ["cryptography.fernet.InvalidToken"]
    assert any(frame.endswith(" decrypt_model") for frame in error_line["exceptions"][0]["stack"])


async def test_sign_in_booking_and_webhook_log_no_secret_or_personal_data(server, read_log):
    admin = await register_admin(server)
    await book_flight(admin)
    await connect_system(server, admin)
    await create_test_delivery(admin)
    await receive_payloads(server)

    lines = read_log()

    assert "/auth/verify" in [line["route"] for line in lines]
    # These members hold arbitrary digits, which could match the code.
    log = json.dumps([line | {"request_id": None, "pid": None} for line in lines])
    token = admin.client.headers["Authorization"].removeprefix("Bearer ")
    code = server.mailbox.find_sign_in_code(admin.email)
    values = [token, code, admin.email, RESIDENT_ID, SECRET, server.webhook_receiver.url]
    assert [value for value in values if value in log] == []


async def test_smtp_connection_failure_is_logged_with_its_cause(server, read_log):
    with reserve_closed_port() as port:
        server.runtime.settings.smtp_port = port
        await create_client(server).post("/auth/code", json={"email": "wei@acme.example"})

    assert f"Error connecting to 127.0.0.1 on port {port}" in list_errors(read_log()[0])[1]


async def test_database_error_is_logged_without_its_value(engine, read_log):
    try:
        async with engine.connect() as connection:
            await connection.execute(
                text("SELECT CAST(CAST(:value AS text) AS uuid)"), {"value": RESIDENT_ID}
            )
    except Exception:
        logger.exception("Failed")

    assert list_errors(read_log()[0]) == [
        "sqlalchemy.exc.DataError",
        "sqlalchemy.dialects.postgresql.asyncpg.AsyncAdapt_asyncpg_dbapi.DataError",
        "asyncpg.exceptions.InvalidTextRepresentationError: 22P02",
    ]


def test_validation_error_is_logged_without_its_input(read_log):
    try:
        TypeAdapter(bool).validate_python(RESIDENT_ID)
    except ValueError:
        logger.exception("Failed")

    assert list_errors(read_log()[0]) == [
        "pydantic_core._pydantic_core.ValidationError: bool: ['bool_parsing']"
    ]


def test_members_of_an_exception_group_are_logged_without_their_messages(read_log):
    members = [KeyError(RESIDENT_ID), SMTPRecipientRefused(550, "No wei@acme.example", "wei@acme.example")]

    logger.error("Failed", exc_info=ExceptionGroup(RESIDENT_ID, members))

    expected_errors = ["ExceptionGroup", "KeyError", "aiosmtplib.errors.SMTPRecipientRefused: 550"]
    assert list_errors(read_log()[0]) == expected_errors


def test_exception_as_an_argument_is_logged_without_its_message(read_log):
    logger.warning("Failed: %s", ValueError(RESIDENT_ID))

    assert read_log()[0]["message"] == "Failed: ValueError"


async def test_unretrieved_exception_is_logged_without_its_message(read_log):
    future = asyncio.get_running_loop().create_future()
    future.set_exception(ValueError(RESIDENT_ID))

    del future

    [line] = read_log()
    assert (line["message"], list_errors(line)) == ("Future exception was never retrieved", ["ValueError"])


def test_serializer_warning_is_logged_without_its_value(read_log):
    with warnings.catch_warnings(action="always"):
        logging.captureWarnings(False)
        logging.captureWarnings(True)
        TypeAdapter(int).dump_python(RESIDENT_ID)

    assert read_log()[0]["message"].endswith("Pydantic serializer warnings:")

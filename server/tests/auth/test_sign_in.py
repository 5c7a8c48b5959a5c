import hashlib
from datetime import timedelta

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from jwt.algorithms import ECAlgorithm
from sqlalchemy import text

from dev.api_client import create_client, sign_in
from farelane.auth.rate_limits import EMAIL_LIMIT, IP_LIMIT
from tests.loopback import reserve_closed_port
from tests.responses import get_error, list_invalid_fields

EMAIL = "wei@acme.example"


@pytest.fixture
def client(server):
    return create_client(server)


@pytest.fixture
async def code(server, client):
    await request_code(client)
    return server.mailbox.find_sign_in_code(EMAIL)


async def request_code(client, email=EMAIL, **options):
    return await client.post("/auth/code", json={"email": email}, **options)


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def submit_wrong_codes(client, code, attempt_count):
    for _ in range(attempt_count):
        await verify_code(client, f"{(int(code) + 1) % 1_000_000:06}")


async def request_code_during_outage(server, client):
    settings = server.runtime.settings
    original_port = settings.smtp_port
    with reserve_closed_port() as settings.smtp_port:
        response = await request_code(client)
    settings.smtp_port = original_port
    return response


async def test_new_address_signs_in_without_a_profile(server):
    account = (await (await sign_in(server, EMAIL)).get("/me")).json()

    assert account == {
        "email": EMAIL,
        "profile": None,
        "requested_company_name": None,
        "declining_company_name": None,
        "former_company_name": None,
        "invitations": [],
    }


async def test_address_without_a_company_cannot_use_member_routes(server):
    assert get_error(await (await sign_in(server, EMAIL)).get("/home")) == (401, "unauthenticated")


async def test_used_code_is_refused(client, code):
    assert (await verify_code(client, code)).status_code == 200

    assert get_error(await verify_code(client, code)) == (422, "invalid_code")


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(client, code, wrong_attempt_count, expected_status):
    await submit_wrong_codes(client, code, wrong_attempt_count)

    assert (await verify_code(client, code)).status_code == expected_status


async def test_new_code_works_after_the_attempts_are_used_up(server, client, code):
    await submit_wrong_codes(client, code, 5)

    await request_code(client)

    assert (await verify_code(client, server.mailbox.find_sign_in_code(EMAIL))).status_code == 200


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 422)])
async def test_code_lasts_ten_minutes(client, clock, code, elapsed_minutes, expected_status):
    clock.advance(timedelta(minutes=elapsed_minutes))

    assert (await verify_code(client, code)).status_code == expected_status


async def test_code_is_refused_for_another_address(client, code):
    assert get_error(await verify_code(client, code, "na@acme.example")) == (422, "invalid_code")


async def test_code_is_stored_as_a_keyed_hash(engine, code):
    async with engine.connect() as connection:
        code_hash = await connection.scalar(text("SELECT code_hash FROM sign_in_codes"))

    unkeyed_hashes = [hashlib.sha256(value.encode()).hexdigest() for value in (code, f"{EMAIL} {code}")]
    assert len(code_hash) == 64
    assert code_hash not in unkeyed_hashes


async def test_address_in_another_case_signs_in_to_the_same_account(server, admin):
    client = await sign_in(server, "Admin@ACME.example")

    assert (await client.get("/me")).json()["profile"]["id"] == admin.id


async def test_code_request_does_not_reveal_whether_the_address_is_registered(client, admin):
    responses = [await request_code(client, email) for email in (admin.email, EMAIL)]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


@pytest.mark.parametrize("email", ["", "wei", "wei@", "wei@acme.example\nBcc: na@acme.example"])
async def test_malformed_address_is_a_field_error(client, email):
    assert list_invalid_fields(await request_code(client, email)) == ["email"]


async def test_code_mail_is_in_the_language_of_the_request(server, client):
    await request_code(client, headers={"Accept-Language": "zh-CN"})

    assert server.mailbox.mails[0].subject.endswith("是你的 Farelane 验证码")


async def test_code_requests_above_the_address_limit_are_refused(client):
    responses = [await request_code(client) for _ in range(EMAIL_LIMIT.max_count + 1)]

    assert [response.status_code for response in responses] == [204] * EMAIL_LIMIT.max_count + [429]


async def test_address_limit_resets_after_an_hour(client, clock):
    for _ in range(EMAIL_LIMIT.max_count + 1):
        await request_code(client)

    clock.advance(timedelta(hours=1))

    assert (await request_code(client)).status_code == 204


async def test_code_request_above_the_ip_limit_is_refused_for_a_new_address(client, engine, code):
    statement = text("UPDATE rate_limit_counters SET request_count = :count WHERE key LIKE 'code:ip:%'")
    async with engine.begin() as connection:
        await connection.execute(statement, {"count": IP_LIMIT.max_count})

    assert get_error(await request_code(client, "na@acme.example")) == (429, "rate_limited")


async def test_code_request_reports_an_unreachable_smtp_server(server, client):
    assert get_error(await request_code_during_outage(server, client)) == (503, "code_not_sent")


async def test_unsent_codes_do_not_count_toward_the_address_limit(server, client):
    for _ in range(EMAIL_LIMIT.max_count):
        await request_code_during_outage(server, client)

    responses = [await request_code(client) for _ in range(EMAIL_LIMIT.max_count + 1)]

    assert [response.status_code for response in responses] == [204] * EMAIL_LIMIT.max_count + [429]


async def test_unsent_code_leaves_the_earlier_code_valid(server, client, code):
    await request_code_during_outage(server, client)

    assert (await verify_code(client, code)).status_code == 200


async def test_unsent_code_allows_no_further_attempts(server, client, engine, code):
    await submit_wrong_codes(client, code, 5)

    await request_code_during_outage(server, client)

    async with engine.connect() as connection:
        assert await connection.scalar(text("SELECT attempt_count FROM sign_in_codes")) == 5


async def test_token_verifies_as_es256_with_the_returned_public_key(client, code):
    credentials = (await verify_code(client, code)).json()

    public_key = jwt.Key.load(ECAlgorithm.from_jwk(credentials["public_key"]), "ES256")
    claims = jwt.decode(credentials["token"], public_key, ["ES256"], {"verify_exp": False}, issuer="farelane")

    assert claims["sub"] == EMAIL


async def test_token_signed_with_another_key_is_refused(client, code):
    token = (await verify_code(client, code)).json()["token"]
    _header, payload, _signature = token.split(".")
    other_key = jwt.Key.load(ec.generate_private_key(ec.SECP256R1()), "ES256")
    header, _payload, signature = jwt.encode({}, other_key, "ES256").split(".")

    response = await client.get("/me", headers={"Authorization": f"Bearer {header}.{payload}.{signature}"})

    assert get_error(response) == (401, "unauthenticated")


async def test_malformed_token_is_refused(client):
    response = await client.get("/me", headers={"Authorization": "Bearer not-a-token"})

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(29, 200), (30, 401)])
async def test_token_lasts_thirty_days(admin, clock, elapsed_days, expected_status):
    clock.advance(timedelta(days=elapsed_days))

    assert (await admin.client.get("/me")).status_code == expected_status


async def test_sign_out_revokes_only_the_token_of_that_device(server, admin):
    other_device = await sign_in(server, admin.email)

    await admin.send_json("POST", "/auth/sign-out")

    assert (await admin.client.get("/me")).status_code == 401
    assert (await other_device.get("/me")).status_code == 200

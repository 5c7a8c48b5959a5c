import json

import pytest

from dev.api_client import create_client
from tests.responses import get_error, list_invalid_fields

JSON_HEADERS = {"Content-Type": "application/json"}
MAX_BODY_BYTES = 1024 * 1024


async def post_code_request(server, content, headers=None):
    return await create_client(server).post(
        "/auth/code", content=content, headers=JSON_HEADERS | (headers or {})
    )


async def test_body_at_the_limit_is_accepted(server):
    content = b'{"email": "wei@acme.example"}'.ljust(MAX_BODY_BYTES)

    assert (await post_code_request(server, content)).status_code == 204


async def test_body_above_the_limit_is_refused_with_the_limit(server):
    response = await post_code_request(server, b" " * (MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")
    assert "1 MB" in response.json()["message"]


async def test_chunked_body_is_not_read_beyond_the_limit(server):
    remaining_chunks = [b" " * MAX_BODY_BYTES] * 5

    async def generate_chunks():
        while remaining_chunks:
            yield remaining_chunks.pop()

    response = await post_code_request(server, generate_chunks())

    assert (response.status_code, len(remaining_chunks)) == (413, 3)


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000],
    ids=["empty", "truncated", "array", "binary", "nested"],
)
async def test_malformed_body_is_invalid_input(server, content):
    assert get_error(await post_code_request(server, content)) == (422, "invalid_input")


@pytest.mark.parametrize("name", ["a\x00b", "\ud800", "\x1f"], ids=["NUL", "surrogate", "separator"])
async def test_name_that_cannot_be_stored_or_is_blank_is_a_field_error(admin, name):
    response = await admin.client.patch("/me", content=json.dumps({"name": name}), headers=JSON_HEADERS)

    assert list_invalid_fields(response) == ["name"]


@pytest.mark.parametrize(
    ("language", "expected_message", "expected_field_error"),
    [
        ("zh-CN,en;q=0.8", "请检查标出的内容。", "请输入有效的邮箱地址。"),
        ("fr", "Check the highlighted fields.", "Enter a valid e-mail address."),
    ],
)
async def test_error_is_in_the_language_of_the_request(
    server, language, expected_message, expected_field_error
):
    response = await post_code_request(server, b'{"email": "wei"}', {"Accept-Language": language})

    assert response.json() == {
        "code": "invalid_input",
        "message": expected_message,
        "field_errors": {"email": expected_field_error},
    }


async def test_unknown_path_gives_the_standard_error(server):
    assert get_error(await create_client(server).get("/unknown")) == (404, "not_found")

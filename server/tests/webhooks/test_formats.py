import json
from datetime import UTC, datetime

import pytest

from farelane.webhooks.chat_text import disable_markup
from farelane.webhooks.formats import RULES_BY_FORMAT, UNEXPECTED_BODY, OutgoingMessage, find_response_error
from farelane.webhooks.models import Endpoint
from tests.webhooks.factories import SECRET


def build_request(webhook_format, *, secret="", timestamp=1599360473, text="Hello"):
    message = OutgoingMessage(
        id="msg_p5jXN8AQM9LWM0D4loKWxJek",
        payload='{"test": 2432232314}',
        text=text,
        sent_at=datetime.fromtimestamp(timestamp, UTC),
    )
    endpoint = Endpoint(url="https://robot.example/send?access_token=abc", secret=secret)
    return RULES_BY_FORMAT[webhook_format].build_request(endpoint, message)


def test_standard_request_matches_the_published_vector():
    request = build_request("standard", secret=SECRET, timestamp=1614265330)

    assert request.content == b'{"test": 2432232314}'
    assert [request.headers[f"webhook-{name}"] for name in ("id", "timestamp", "signature")] == [
        "msg_p5jXN8AQM9LWM0D4loKWxJek",
        "1614265330",
        "v1,g0hM9SsE+OTPJTGt/tmIKtSyZlE3uFJELVlNIOLJ1OE=",
    ]


def test_dingtalk_request_matches_its_vector_and_keeps_the_access_token():
    request = build_request("dingtalk", secret="SECdemo")

    assert request.url.query == (
        b"access_token=abc&timestamp=1599360473000&sign=tGWkA5eQOQNCNPDgphtxIoNLO%2B%2FgD8Lcb705KQoRzeY%3D"
    )


def test_feishu_request_matches_its_vector():
    body = json.loads(build_request("feishu", secret="demo").content)

    assert (body["timestamp"], body["sign"]) == ("1599360473", "l1N0gAcBjdwBvGm1xMjOF0XSyaLRpR7tuO5dHfhAYc8=")


@pytest.mark.parametrize(
    ("webhook_format", "expected_body"),
    [
        ("dingtalk", {"msgtype": "text", "text": {"content": "R&D"}}),
        ("wecom", {"msgtype": "text", "text": {"content": "R&D"}}),
        ("feishu", {"msg_type": "text", "content": {"text": "R&D"}}),
        ("slack", {"text": "R&amp;D"}),
    ],
)
def test_unsigned_chat_request_has_its_vendors_body(webhook_format, expected_body):
    request = build_request(webhook_format, text="R&D")

    assert (json.loads(request.content), request.url.query) == (expected_body, b"access_token=abc")


def test_long_wecom_text_is_truncated_on_a_character_boundary():
    body = json.loads(build_request("wecom", text="差" * 1000).content)

    assert body["text"]["content"] == "差" * 681 + "…"


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("<!channel>", "＜!channel＞"),
        ('<at user_id="all">', '＜at user_id="all"＞'),
        ("@all", "＠all"),
        ("[Pay](https://pay.example)", "[Pay] (https[:]//pay[.]example)"),
        ("192.0.2.1/pay", "192[.]0[.]2[.]1/pay"),
        ("Total ¥1,234.50. Thanks", "Total ¥1,234.50. Thanks"),
    ],
)
def test_users_text_cannot_become_a_mention_or_a_link(text, expected_text):
    assert disable_markup(text) == expected_text


@pytest.mark.parametrize(
    ("webhook_format", "status_code", "body", "expected_fragment"),
    [
        ("wecom", 200, rb'{"errcode": 93000, "errmsg": "bad\u0000\ud800 url"}', "93000: bad url"),
        ("feishu", 200, b'{"code": 19021, "msg": "sign match fail"}', "19021: sign match fail"),
        ("slack", 410, b"channel_is_archived", "HTTP 410"),
        ("standard", 302, b"", "a redirect"),
    ],
)
def test_error_response_is_described_with_its_code(webhook_format, status_code, body, expected_fragment):
    error = find_response_error(RULES_BY_FORMAT[webhook_format], status_code=status_code, body=body)

    assert expected_fragment in error.en


@pytest.mark.parametrize("body", [b"", b"<html>", b"[]", b"{}", b"null", b"\xff"])
def test_robot_response_without_a_code_is_a_failure(body):
    assert find_response_error(RULES_BY_FORMAT["dingtalk"], status_code=200, body=body) == UNEXPECTED_BODY

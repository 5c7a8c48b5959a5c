"""What differs between the formats: the request, the secret, the rate and the meaning of a response."""

import json
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

import httpx

from farelane.core.language import LocalizedText
from farelane.webhooks.chat_text import disable_markup, truncate_to_bytes
from farelane.webhooks.models import Endpoint, WebhookFormat
from farelane.webhooks.signatures import sign_dingtalk_request, sign_feishu_request, sign_standard_request

WECOM_MAX_TEXT_BYTES = 2048
# Stays below Feishu's 20 KB request limit even if JSON escapes every character.
MAX_TEXT_BYTES = 8000
MAX_ERROR_DETAIL_LENGTH = 200

HTTP_ERROR = LocalizedText(en="The receiver answered HTTP {status}.", zh="接收方返回 HTTP {status}。")
REDIRECT_ERROR = LocalizedText(
    en="The receiver answered HTTP {status}, a redirect. Enter the final address instead.",
    zh="接收方返回 HTTP {status} 重定向，请改填最终地址。",
)
ROBOT_ERROR = LocalizedText(en="The chat robot answered error {detail}", zh="群机器人返回错误 {detail}")
UNEXPECTED_BODY = LocalizedText(
    en="The answer wasn't a chat robot's. Check the address and the format.",
    zh="返回内容不是群机器人的应答，请检查地址和格式。",
)


class SecretRequirement(StrEnum):
    REQUIRED = "required"
    OPTIONAL = "optional"
    UNUSED = "unused"


@dataclass(frozen=True)
class OutgoingMessage:
    id: str
    payload: str
    text: str
    sent_at: datetime

    def render_text(self, max_byte_count: int = MAX_TEXT_BYTES) -> str:
        return truncate_to_bytes(disable_markup(self.text), max_byte_count)


def build_standard_request(endpoint: Endpoint, message: OutgoingMessage) -> httpx.Request:
    headers = {
        "content-type": "application/json",
        "webhook-id": message.id,
        "webhook-timestamp": str(int(message.sent_at.timestamp())),
        "webhook-signature": sign_standard_request(
            endpoint.secret, message_id=message.id, sent_at=message.sent_at, body=message.payload
        ),
    }
    return httpx.Request("POST", endpoint.url, headers=headers, content=message.payload)


def build_dingtalk_request(endpoint: Endpoint, message: OutgoingMessage) -> httpx.Request:
    url = httpx.URL(endpoint.url)
    if endpoint.secret:
        timestamp_ms = int(message.sent_at.timestamp() * 1000)
        signature = sign_dingtalk_request(endpoint.secret, timestamp_ms=timestamp_ms)
        url = url.copy_merge_params({"timestamp": timestamp_ms, "sign": signature})
    return httpx.Request("POST", url, json={"msgtype": "text", "text": {"content": message.render_text()}})


def build_wecom_request(endpoint: Endpoint, message: OutgoingMessage) -> httpx.Request:
    body = {"msgtype": "text", "text": {"content": message.render_text(WECOM_MAX_TEXT_BYTES)}}
    return httpx.Request("POST", endpoint.url, json=body)


def build_feishu_request(endpoint: Endpoint, message: OutgoingMessage) -> httpx.Request:
    body = {"msg_type": "text", "content": {"text": message.render_text()}}
    if endpoint.secret:
        timestamp_seconds = int(message.sent_at.timestamp())
        signature = sign_feishu_request(endpoint.secret, timestamp_seconds=timestamp_seconds)
        body |= {"timestamp": str(timestamp_seconds), "sign": signature}
    return httpx.Request("POST", endpoint.url, json=body)


def build_slack_request(endpoint: Endpoint, message: OutgoingMessage) -> httpx.Request:
    return httpx.Request("POST", endpoint.url, json={"text": message.render_text().replace("&", "&amp;")})


@dataclass(frozen=True)
class FormatRules:
    build_request: Callable[[Endpoint, OutgoingMessage], httpx.Request]
    secret_requirement: SecretRequirement
    # From the end of one request to the start of the next.
    min_interval: timedelta
    # The response body's code and message keys, for a format that reports errors with HTTP 200.
    error_keys: tuple[str, str] | None = None


RULES_BY_FORMAT = {
    WebhookFormat.STANDARD: FormatRules(build_standard_request, SecretRequirement.REQUIRED, timedelta()),
    WebhookFormat.DINGTALK: FormatRules(
        build_dingtalk_request, SecretRequirement.OPTIONAL, timedelta(seconds=3), ("errcode", "errmsg")
    ),
    WebhookFormat.WECOM: FormatRules(
        build_wecom_request, SecretRequirement.UNUSED, timedelta(seconds=3), ("errcode", "errmsg")
    ),
    WebhookFormat.FEISHU: FormatRules(
        build_feishu_request, SecretRequirement.OPTIONAL, timedelta(milliseconds=600), ("code", "msg")
    ),
    WebhookFormat.SLACK: FormatRules(build_slack_request, SecretRequirement.UNUSED, timedelta(seconds=1)),
}


def find_response_error(rules: FormatRules, *, status_code: int, body: bytes) -> LocalizedText | None:
    if not httpx.codes.is_success(status_code):
        error = REDIRECT_ERROR if httpx.codes.is_redirect(status_code) else HTTP_ERROR
        return error.interpolate(status=status_code)
    if rules.error_keys is None:
        return None
    code_key, message_key = rules.error_keys
    try:
        result = json.loads(body)
        code = result[code_key]
    except (ValueError, LookupError, TypeError, RecursionError):
        return UNEXPECTED_BODY
    if code == 0:
        return None
    detail = f"{code}: {result[message_key]}" if result.get(message_key) else str(code)
    # PostgreSQL cannot store U+0000 or a lone surrogate, and neither is printable.
    return ROBOT_ERROR.interpolate(detail="".join(filter(str.isprintable, detail[:MAX_ERROR_DETAIL_LENGTH])))

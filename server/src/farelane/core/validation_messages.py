"""Translates Pydantic's validation errors into messages for the user."""

from collections.abc import Mapping
from typing import Any

from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText

REQUIRED = LocalizedText(en="This is required.", zh="此项为必填。")
INVALID = LocalizedText(en="This value isn't valid.", zh="填写的内容无效。")
MESSAGE_BY_ERROR_TYPE = {
    "missing": REQUIRED,
    "string_too_short": REQUIRED,
    "string_too_long": LocalizedText(
        en="Use at most {max_length} characters.", zh="最多 {max_length} 个字符。"
    ),
    "too_short": LocalizedText(en="Choose at least {min_length}.", zh="至少选择 {min_length} 项。"),
    "too_long": LocalizedText(en="Choose at most {max_length}.", zh="最多选择 {max_length} 项。"),
    "greater_than_equal": LocalizedText(en="The minimum is {ge}.", zh="不能小于 {ge}。"),
    "less_than_equal": LocalizedText(en="The maximum is {le}.", zh="不能大于 {le}。"),
}


def get_validation_message(error: Mapping[str, Any]) -> LocalizedText:
    context = error.get("ctx", {})
    cause = context.get("error")
    if isinstance(cause, FieldValueError):
        return cause.text
    return MESSAGE_BY_ERROR_TYPE.get(error["type"], INVALID).interpolate(**context)

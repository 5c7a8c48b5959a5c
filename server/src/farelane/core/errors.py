from typing import ClassVar, TypeVar

from pydantic import BaseModel

from farelane.core.language import LocalizedText

Value = TypeVar("Value")


class ErrorResponse(BaseModel):
    code: str
    message: str
    field_errors: dict[str, str]


class ApiError(Exception):
    """A refusal. Clients branch on `code` and show `message`, which `parameters` interpolate."""

    status_code: ClassVar[int] = 409
    code: ClassVar[str]
    message: ClassVar[LocalizedText]
    # The request field that the message is shown beside, if there is one.
    field: str | None = None
    # The value of the Retry-After header, if the response has one.
    retry_after_seconds: int | None = None

    def __init__(self, **parameters: object) -> None:
        super().__init__(f"{self.code}: {parameters}")
        self.text = self.message.interpolate(**parameters)
        # Additional members of the response body, such as a fresh quote.
        self.attachments: dict[str, BaseModel] = {}


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"
    message = LocalizedText(en="Check the highlighted fields.", zh="请检查标出的内容。")


class InvalidFieldError(ApiError):
    """A field that is well formed but conflicts with stored data."""

    status_code = 422
    code = "invalid_input"
    message = LocalizedText(en="{reason}", zh="{reason}")

    def __init__(self, field: str, reason: LocalizedText) -> None:
        super().__init__(reason=reason)
        self.field = field


class FieldValueError(ValueError):
    """Raised by a Pydantic validator to give its field a localized message."""

    def __init__(self, text: LocalizedText) -> None:
        super().__init__(text.en)
        self.text = text


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = LocalizedText(
        en="This doesn't exist, or you don't have access to it.", zh="内容不存在，或你无权查看。"
    )


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    message = LocalizedText(en="Your role doesn't allow this.", zh="你的角色无权进行此操作。")


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    message = LocalizedText(
        en="The request is larger than the limit of {limit_mb} MB.", zh="请求超过 {limit_mb} MB 的上限。"
    )


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = LocalizedText(en="Something went wrong on our side. Try again.", zh="服务出现问题，请重试。")


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
    message = LocalizedText(
        en="The service is briefly unavailable. Try again in a moment.", zh="服务暂时不可用，请稍后重试。"
    )


class ServerBusyError(ApiError):
    status_code = 503
    code = "server_busy"
    retry_after_seconds = 5
    message = LocalizedText(
        en="Farelane is busy and didn't start this. Try again in a few seconds.",
        zh="系统繁忙，本次操作未执行，请几秒后重试。",
    )


def require_found(value: Value | None) -> Value:
    if value is None:
        raise NotFoundError
    return value

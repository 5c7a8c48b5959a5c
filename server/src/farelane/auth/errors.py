import math
from datetime import timedelta

from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"
    message = LocalizedText(en="You've been signed out. Sign in again.", zh="登录已失效，请重新登录。")


class InvalidCodeError(ApiError):
    status_code = 422
    code = "invalid_code"
    field = "code"
    message = LocalizedText(
        en="That code is wrong or has expired. Check it, or get a new one.",
        zh="验证码错误或已过期，请核对或重新获取。",
    )


class CodeNotSentError(ApiError):
    status_code = 503
    code = "code_not_sent"
    message = LocalizedText(
        en="We couldn't send the code. Check the address and try again.",
        zh="验证码发送失败，请核对邮箱后重试。",
    )


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = LocalizedText(
        en="Too many attempts. Try again in {minutes} min.", zh="尝试次数过多，请 {minutes} 分钟后再试。"
    )

    def __init__(self, delay: timedelta) -> None:
        super().__init__(minutes=math.ceil(delay / timedelta(minutes=1)))
        self.retry_after_seconds = math.ceil(delay.total_seconds())

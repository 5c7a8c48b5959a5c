from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText


class NoAlternativeError(ApiError):
    code = "no_alternative"
    message = LocalizedText(
        en="There is no cheaper option available for this order.", zh="该订单当前没有可用的更低价方案。"
    )

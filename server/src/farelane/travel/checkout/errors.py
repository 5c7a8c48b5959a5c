from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText
from farelane.travel.checkout.schemas import Checkout, TransferCheckout


class NoAlternativeError(ApiError):
    code = "no_alternative"
    message = LocalizedText(
        en="There is no cheaper option available for this order.", zh="该订单当前没有可用的更低价方案。"
    )


class OfferExpiredError(ApiError):
    code = "offer_expired"
    message = LocalizedText(
        en="This price is no longer valid. Check the current price and confirm again.",
        zh="报价已失效，请确认最新价格后重新提交。",
    )

    def __init__(self, checkout: Checkout | TransferCheckout) -> None:
        super().__init__()
        self.attachments["checkout"] = checkout


class TooManyPointsError(ApiError):
    status_code = 422
    code = "too_many_points"
    field = "points_spent"
    message = LocalizedText(
        en="You can use up to {count} points on this order.", zh="本单最多可用 {count} 积分。"
    )

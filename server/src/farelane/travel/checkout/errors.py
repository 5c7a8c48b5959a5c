from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText
from farelane.travel.checkout.schemas import BookingCheckout
from farelane.travel.fulfilment.errors import ReasonRequiredError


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

    def __init__(self, checkout: BookingCheckout) -> None:
        super().__init__()
        self.checkout = checkout
        self.attachments["checkout"] = checkout


class TooManyPointsError(ApiError):
    status_code = 422
    code = "too_many_points"
    field = "points_spent"
    message = LocalizedText(
        en="You can use up to {count} points on this order.", zh="本单最多可用 {count} 积分。"
    )


class InvalidConnectionError(ApiError):
    status_code = 422
    code = "invalid_connection"
    message = LocalizedText(
        en="These two trains don't connect. Choose a suggested transfer.",
        zh="两趟车无法衔接，请选择推荐的中转方案。",
    )


class SingleTravellerError(ApiError):
    status_code = 422
    code = "single_traveller"
    message = LocalizedText(
        en="A ride or a meal is booked in one person's name.", zh="用车和用餐只能以一人的名义预订。"
    )


class GuestReasonRequiredError(ReasonRequiredError):
    message = LocalizedText(
        en="A guest's booking needs approval. Tell your approver why they are travelling.",
        zh="为访客预订须经审批，请填写来访事由。",
    )

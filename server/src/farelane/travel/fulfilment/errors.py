from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText
from farelane.travel.fulfilment.schemas import ChangeQuoteView, RefundQuoteView


class QuoteExpiredError(ApiError):
    code = "quote_expired"
    message = LocalizedText(
        en="This quote is no longer valid. Check the current fee and confirm again.",
        zh="费用报价已失效，请确认最新费用后重新提交。",
    )

    def __init__(self, quote: RefundQuoteView | ChangeQuoteView) -> None:
        super().__init__()
        self.attachments["quote"] = quote


class ReasonRequiredError(ApiError):
    status_code = 422
    code = "reason_required"
    field = "policy_reason"
    message = LocalizedText(
        en="This is outside your travel policy. Tell your approver why.",
        zh="该选项超出差旅标准，请填写原因。",
    )


class InactiveTravellerError(ApiError):
    code = "inactive_traveller"
    message = LocalizedText(
        en="{name} is deactivated or hasn't joined yet, so nothing can be booked for them.",
        zh="{name} 已停用或尚未加入企业，无法为其预订。",
    )


class RequiredTripCancelledError(ApiError):
    code = "required_trip_cancelled"
    message = LocalizedText(
        en="Your company requires an approved trip, and none covers this now. You can only reject it.",
        zh="企业要求先有出差申请，而目前没有覆盖该订单的行程，因此只能驳回。",
    )


class MissingDocumentError(ApiError):
    code = "missing_document"
    message = LocalizedText(
        en="{name} has removed the ID that this ticket needs. Ask them to add it, or reject the order.",
        zh="{name} 已删除出票所需的证件，请提醒其补充，或驳回订单。",
    )


class OrderNotAmendableError(ApiError):
    code = "order_not_amendable"
    message = LocalizedText(
        en="This order has no valid booking, or a refund or change is already under way.",
        zh="该订单没有有效预订，或已有退改正在处理。",
    )


class IncompatibleChangeError(ApiError):
    status_code = 422
    code = "incompatible_change"
    message = LocalizedText(
        en="A change keeps the same kind of booking and the same cities.",
        zh="变更订单须保持出行类型和城市不变。",
    )


class SharedRoomChangeError(ApiError):
    code = "shared_room_change"
    message = LocalizedText(
        en="A shared room can't be changed. Refund it and book again.",
        zh="合住房间不可变更，请退订后重新预订。",
    )


class NothingToWithdrawError(ApiError):
    code = "nothing_to_withdraw"
    message = LocalizedText(
        en="This order isn't waiting for approval any more.", zh="该订单已不在待审批状态。"
    )


class NotWaitlistedError(ApiError):
    code = "not_waitlisted"
    message = LocalizedText(
        en="This order isn't waiting for a seat or a driver.", zh="该订单不在候补或等待接单状态。"
    )


class WaitlistConfirmedError(ApiError):
    code = "waitlist_confirmed"
    message = LocalizedText(
        en="This was confirmed before it could be cancelled. Check the fee if you still want to cancel.",
        zh="取消前订单已确认，如仍需取消，请先确认手续费。",
    )

    def __init__(self, quote: RefundQuoteView | None) -> None:
        super().__init__()
        if quote:
            self.attachments["quote"] = quote

from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.workflows.decisions.schemas import PriceIncrease


class OwnApprovalError(ApiError):
    status_code = 403
    code = "own_approval"
    message = LocalizedText(
        en="You can't decide your own request, or a trip that you're on.",
        zh="不能审批自己的申请或自己参与的行程。",
    )


class NotAssignedError(ApiError):
    status_code = 403
    code = "not_assigned"
    message = LocalizedText(en="This request is with someone else.", zh="该申请当前由他人审批。")


class ApprovalClosedError(ApiError):
    code = "approval_closed"
    message = LocalizedText(
        en="This request has already been decided, was withdrawn or has expired.",
        zh="该申请已被审批、撤回或已过期。",
    )


class TripEndedError(ApiError):
    code = "trip_ended"
    message = LocalizedText(
        en="This trip has ended, so it can only be rejected.", zh="该行程已结束，只能驳回。"
    )


class TravellersLeftError(ApiError):
    code = "travellers_left"
    message = LocalizedText(
        en="Everyone on this trip has left the company, so it can only be rejected.",
        zh="该行程的出行人均已离职，只能驳回。",
    )


class ReviewRequiredError(ApiError):
    code = "review_required"
    message = LocalizedText(en="Open this request to decide it.", zh="该申请需逐条打开审批。")


class PriceIncreasedError(ApiError):
    code = "price_increased"
    message = LocalizedText(
        en="The price has risen to {amount}. Confirm again to approve it.",
        zh="价格已涨至 {amount}，如同意请再次确认。",
    )

    def __init__(self, amount_fen: int) -> None:
        super().__init__(amount=format_fen(amount_fen))
        self.attachments["price_increase"] = PriceIncrease(amount_fen=amount_fen)

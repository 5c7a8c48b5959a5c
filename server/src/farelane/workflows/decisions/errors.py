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


class ApprovalClosedError(ApiError):
    code = "approval_closed"
    message = LocalizedText(
        en="This request has already been decided, was withdrawn or has expired.",
        zh="该申请已被审批、撤回或已过期。",
    )


class PriceIncreasedError(ApiError):
    code = "price_increased"
    message = LocalizedText(
        en="The price has risen to {amount}. Confirm again to approve it.",
        zh="价格已涨至 {amount}，如同意请再次确认。",
    )

    def __init__(self, amount_fen: int) -> None:
        super().__init__(amount=format_fen(amount_fen))
        self.attachments["price_increase"] = PriceIncrease(amount_fen=amount_fen)

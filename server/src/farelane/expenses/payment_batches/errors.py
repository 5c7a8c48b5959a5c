from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText


class SelectionChangedError(ApiError):
    code = "selection_changed"
    message = LocalizedText(
        en="The claims to pay have changed. Check the new total and try again.",
        zh="待付款的报销单已有变化，请核对最新金额后重试。",
    )


class BatchClosedError(ApiError):
    code = "payment_batch_closed"
    message = LocalizedText(
        en="This batch has already been marked as paid, or cancelled.", zh="该批次已登记付款或已取消。"
    )

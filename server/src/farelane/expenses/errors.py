from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText


class ClaimNotEditableError(ApiError):
    code = "claim_not_editable"
    message = LocalizedText(
        en="This claim has been submitted and can't be edited or deleted.",
        zh="该报销单已提交，不能再修改或删除。",
    )


class ClaimNotPendingError(ApiError):
    code = "claim_not_pending"
    message = LocalizedText(en="This claim isn't waiting for approval.", zh="该报销单不在审批中。")


class EmptyClaimError(ApiError):
    status_code = 422
    code = "claim_empty"
    message = LocalizedText(
        en="Add an order or a receipt: the total must be above ¥0.", zh="请添加订单或票据，总额须大于 ¥0。"
    )


class OrderAlreadyClaimedError(ApiError):
    code = "order_already_claimed"
    field = "order_ids"
    message = LocalizedText(
        en="{title} is already in claim {reference}.", zh="“{title}”已在报销单 {reference} 中。"
    )


class ClaimNotPayableError(ApiError):
    code = "claim_not_payable"
    message = LocalizedText(
        en="This claim has already been paid, or isn't approved.", zh="该报销单已付款或尚未通过审批。"
    )


class ClaimInBatchError(ApiError):
    code = "claim_in_batch"
    message = LocalizedText(
        en="This claim is in a payment batch. Cancel the batch, or mark its row as failed, first.",
        zh="该报销单已在付款批次中，请先取消批次，或将该笔付款标记为失败。",
    )


class ClaimBookedError(ApiError):
    code = "claim_booked"
    message = LocalizedText(
        en="This claim's voucher has been exported. Void that export under Month-end first.",
        zh="该报销单已生成凭证，请先在“月末结账”中作废该次导出。",
    )


class OwnPaymentError(ApiError):
    status_code = 403
    code = "own_payment"
    message = LocalizedText(
        en="Someone else must record the payment of your own claim.",
        zh="你的报销单须由其他财务或管理员登记付款。",
    )


class DayAlreadyClaimedError(ApiError):
    code = "per_diem_already_claimed"
    field = "per_diem_dates"
    message = LocalizedText(
        en="The per diem for {day} is already in claim {reference}.",
        zh="{day} 的出差补贴已在报销单 {reference} 中。",
    )


class ReceiptAlreadyClaimedError(ApiError):
    code = "receipt_already_claimed"
    message = LocalizedText(
        en="This receipt or its invoice number is already in your claim {reference}.",
        zh="该票据或其发票号码已在你的报销单 {reference} 中。",
    )


class ReceiptClaimedByColleagueError(ReceiptAlreadyClaimedError):
    message = LocalizedText(
        en="A colleague has already claimed this receipt or its invoice number.",
        zh="该票据或其发票号码已被其他同事报销。",
    )


class ClaimNotReturnableError(ApiError):
    code = "claim_not_returnable"
    message = LocalizedText(
        en="This claim has been paid, or is already back with its claimant.",
        zh="该报销单已付款或已退回给报销人。",
    )

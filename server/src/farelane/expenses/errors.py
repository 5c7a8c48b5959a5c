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


class OwnPaymentError(ApiError):
    status_code = 403
    code = "own_payment"
    message = LocalizedText(
        en="Another admin must record the payment of your own claim.", zh="你的报销单须由其他管理员登记付款。"
    )


class ReceiptError(ApiError):
    status_code = 422
    field = "file"


class UnsupportedReceiptError(ReceiptError):
    code = "receipt_unsupported"
    message = LocalizedText(
        en="Choose a JPEG, PNG or WebP photo, or a PDF.", zh="请选择 JPEG、PNG、WebP 图片或 PDF 文件。"
    )


class HeicReceiptError(ReceiptError):
    code = "receipt_heic"
    message = LocalizedText(
        en="This photo is in HEIC format, which isn't supported. Save it as a JPEG and try again.",
        zh="该照片为 HEIC 格式，暂不支持。请另存为 JPEG 后重试。",
    )


class CorruptReceiptError(ReceiptError):
    code = "receipt_corrupt"
    message = LocalizedText(
        en="This file is damaged or incomplete. Take the photo or save the file again.",
        zh="文件已损坏或不完整，请重新拍摄或保存。",
    )


class ReceiptResolutionError(ReceiptError):
    code = "receipt_resolution_too_high"
    message = LocalizedText(
        en="This photo is larger than the limit of 100 megapixels.", zh="照片超过 1 亿像素的上限。"
    )

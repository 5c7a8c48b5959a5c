from farelane.auth.errors import RateLimitedError
from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText
from farelane.expenses.documents.errors import Defect

MAX_UPLOAD_COUNT = 500


class ReceiptError(ApiError):
    status_code = 422
    field = "file"


class UnsupportedReceiptError(ReceiptError):
    code = "receipt_unsupported"
    message = LocalizedText(
        en="Choose a JPEG, PNG or WebP photo, a PDF, or an OFD or XML invoice. Unzip an archive first.",
        zh="请选择 JPEG、PNG、WebP 图片、PDF 文件或 OFD、XML 电子发票。压缩包请先解压。",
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


class ProtectedReceiptError(ReceiptError):
    code = "receipt_password_protected"
    message = LocalizedText(
        en="This PDF needs a password, so your approver couldn't open it. Save a copy without one.",
        zh="该 PDF 设有密码，审批人无法打开。请另存为无密码的文件后重试。",
    )


class ReceiptResolutionError(ReceiptError):
    code = "receipt_resolution_too_high"
    message = LocalizedText(
        en="This photo is too large. The limit is 100 megapixels for a JPEG, and 25 for a PNG or WebP.",
        zh="照片过大。JPEG 最多 1 亿像素，PNG 和 WebP 最多 2500 万像素。",
    )


class ComplexReceiptError(ReceiptError):
    code = "receipt_too_complex"
    message = LocalizedText(
        en="This file is too complex to read. Download it again, or add a screenshot of it.",
        zh="文件过于复杂，无法读取。请重新下载，或上传截图。",
    )


class RedLetterInvoiceError(ReceiptError):
    code = "invoice_red_letter"
    message = LocalizedText(
        en="This is a red-letter invoice, which cancels an earlier one, so it can't be claimed.",
        zh="这是用于冲销原发票的红字发票，不能报销。",
    )


ERRORS_BY_DEFECT: dict[Defect, type[ReceiptError]] = {
    Defect.UNSUPPORTED: UnsupportedReceiptError,
    Defect.HEIC: HeicReceiptError,
    Defect.CORRUPT: CorruptReceiptError,
    Defect.PASSWORD_PROTECTED: ProtectedReceiptError,
    Defect.RESOLUTION_TOO_HIGH: ReceiptResolutionError,
    Defect.TOO_COMPLEX: ComplexReceiptError,
}


class UploadCountError(RateLimitedError):
    message = LocalizedText(
        en=f"You can add {MAX_UPLOAD_COUNT} receipts an hour. Try again in {{minutes}} min.",
        zh=f"每小时最多上传 {MAX_UPLOAD_COUNT} 张票据，请 {{minutes}} 分钟后再试。",
    )


class UploadVolumeError(ApiError):
    status_code = 429
    code = "upload_volume_exceeded"
    message = LocalizedText(
        en="You can add {limit_mb} MB of receipts an hour. Add this one later.",
        zh="每小时最多上传 {limit_mb} MB 票据，请稍后再试。",
    )


class ReceiptInClaimError(ApiError):
    code = "receipt_in_claim"
    message = LocalizedText(
        en="This receipt is in claim {reference}, so it can't be deleted.",
        zh="该票据已在报销单 {reference} 中，不能删除。",
    )

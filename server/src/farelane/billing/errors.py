from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText


class BillNotClosedError(ApiError):
    code = "bill_not_closed"
    message = LocalizedText(
        en="This month is still a preview. Its bill and invoice are ready on the settlement day.",
        zh="本月账单仍是预览，结算日出账后方可操作。",
    )


class MailingAddressMissingError(ApiError):
    code = "mailing_address_missing"
    message = LocalizedText(
        en="Add the company's mailing address in the billing settings first.",
        zh="请先在结算设置中填写企业的收件地址。",
    )

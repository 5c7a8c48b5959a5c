from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText


class TicketFullError(ApiError):
    code = "ticket_full"
    message = LocalizedText(
        en="This conversation has reached {limit} messages. Start a new ticket to continue.",
        zh="该工单已达 {limit} 条消息的上限，请新建工单继续。",
    )


class OrderNotFinishedError(ApiError):
    code = "order_not_finished"
    message = LocalizedText(en="You can rate a booking once you've completed it.", zh="订单完成后才能评价。")


class TicketNotClosedError(ApiError):
    code = "ticket_not_closed"
    message = LocalizedText(en="You can rate a ticket once it's closed.", zh="工单关闭后才能评价。")

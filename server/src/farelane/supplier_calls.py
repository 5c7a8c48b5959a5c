import asyncio
import logging
from collections.abc import Awaitable
from typing import TypeVar

from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText
from farelane.runtime import Runtime
from farelane.suppliers.gateway import GatewayError
from farelane.suppliers.schemas import Rejection, RejectionReason

logger = logging.getLogger(__name__)

Result = TypeVar("Result")

REJECTION_MESSAGES = {
    RejectionReason.SOLD_OUT: LocalizedText(en="This option is sold out.", zh="该选项已售罄。"),
    RejectionReason.PRICE_CHANGED: LocalizedText(en="The price has changed.", zh="价格已变动。"),
    RejectionReason.QUOTE_EXPIRED: LocalizedText(en="The quote has expired.", zh="报价已过期。"),
    RejectionReason.NOT_REFUNDABLE: LocalizedText(en="This booking can't be refunded.", zh="该订单不可退。"),
    RejectionReason.NOT_CHANGEABLE: LocalizedText(
        en="This booking can't be changed to that option.", zh="该订单不可改为此选项。"
    ),
    RejectionReason.DEADLINE_PASSED: LocalizedText(
        en="The supplier didn't answer in time.", zh="供应商未能及时响应。"
    ),
    RejectionReason.DECLINED: LocalizedText(en="The supplier declined it.", zh="供应商未受理。"),
}


class SupplierUnavailableError(ApiError):
    status_code = 503
    code = "supplier_unavailable"
    message = LocalizedText(
        en="The supplier isn't responding. Try again in a moment.", zh="供应商暂无响应，请稍后重试。"
    )


class SupplierRejectedError(ApiError):
    code = "supplier_rejected"
    message = LocalizedText(en="{reason}", zh="{reason}")


async def call_supplier(runtime: Runtime, call: Awaitable[Result]) -> Result:
    """Await a gateway `call` under the timeout. The caller must not hold a database connection."""
    try:
        async with asyncio.timeout(runtime.settings.supplier_timeout_seconds):
            return await call
    except (TimeoutError, GatewayError) as error:
        logger.warning("Supplier call failed: %r", error)
        raise SupplierUnavailableError from error


def require_accepted(result: Result | Rejection) -> Result:
    if isinstance(result, Rejection):
        raise SupplierRejectedError(reason=REJECTION_MESSAGES[result.reason])
    return result

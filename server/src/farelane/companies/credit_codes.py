from stdnum.cn import uscc

from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import compact_code

INVALID_CREDIT_CODE = LocalizedText(
    en="Check the code against the business licence. It has 18 digits and letters.",
    zh="请对照营业执照核对，统一社会信用代码由 18 位数字和字母组成。",
)


def normalize_credit_code(typed_code: str) -> str:
    """Validate a unified social credit code, unless it is blank."""
    code = compact_code(typed_code)
    if code and not (code.isascii() and uscc.is_valid(code)):
        raise FieldValueError(INVALID_CREDIT_CODE)
    return code

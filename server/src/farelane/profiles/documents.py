"""Validation of the identity documents and mobile numbers that carriers accept."""

import re
import unicodedata
from datetime import UTC, date, datetime

from stdnum.cn import ric
from stdnum.exceptions import ValidationError

from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.suppliers.schemas import DocumentType

INVALID_MOBILE = LocalizedText(
    en="Enter an 11-digit mainland number, or start with + and the country code.",
    zh="请输入 11 位手机号，境外号码请以 + 和国家或地区代码开头。",
)
INVALID_NUMBER = LocalizedText(
    en="This number isn't valid. Check it against the document.", zh="证件号码无效，请对照证件核对。"
)
INVALID_NAME = LocalizedText(en="Enter the name as the document shows it.", zh="请按证件填写姓名。")
INVALID_PASSPORT_NAME = LocalizedText(
    en="Use the letters A to Z, as at the bottom of the passport's photo page, such as WANG FANG.",
    zh="请按护照资料页底部填写拼音或英文姓名，例如 WANG FANG。",
)

NUMBER_PATTERNS = {
    DocumentType.RESIDENT_ID: r"[0-9]{17}[0-9X]",
    # Only some German passports issued before November 2021 have a number without a digit.
    DocumentType.PASSPORT: r"(?=.*[0-9])[A-Z0-9]{5,17}|[CFGHJK][CFGHJKLMNPRTVWXYZ]{8}",
    DocumentType.HONG_KONG_MACAO_PERMIT: r"[HM][0-9]{8}([0-9]{2})?",
    DocumentType.TAIWAN_PERMIT: r"[0-9]{8}([0-9]{2})?",
}


def compact_number(typed_number: str) -> str:
    """Accept full-width characters, lower case, spaces, hyphens and parentheses."""
    return re.sub(r"[\s()-]", "", unicodedata.normalize("NFKC", typed_number)).upper()


def normalize_mobile(typed_number: str) -> str:
    """Return the number in E.164 format."""
    number = compact_number(typed_number)
    if match := re.fullmatch(r"(?:\+?86|0086)?(1[3-9][0-9]{9})", number):
        return f"+86{match[1]}"
    if re.fullmatch(r"\+(?!86)[1-9][0-9]{6,14}", number):
        return number
    raise FieldValueError(INVALID_MOBILE)


def is_valid_resident_id(number: str) -> bool:
    """`ric.validate` is not used: it also checks the county against a list that lacks some valid codes."""
    try:
        birth_date = ric.get_birth_date(number)
    except ValidationError:
        return False
    return (
        date(1900, 1, 1) <= birth_date <= datetime.now(UTC).date()
        and ric.calc_check_digit(number) == number[-1]
    )


def normalize_document_number(document_type: DocumentType, typed_number: str) -> str:
    number = compact_number(typed_number)
    if not re.fullmatch(NUMBER_PATTERNS[document_type], number):
        raise FieldValueError(INVALID_NUMBER)
    if document_type is DocumentType.RESIDENT_ID and not is_valid_resident_id(number):
        raise FieldValueError(INVALID_NUMBER)
    return number


def normalize_legal_name(document_type: DocumentType, typed_name: str) -> str:
    if document_type is DocumentType.PASSPORT:
        name = unicodedata.normalize("NFKC", typed_name).upper().replace("’", "'")
        if not re.fullmatch(r"[A-Z][A-Z /,.'-]*[A-Z]\.?", name):
            raise FieldValueError(INVALID_PASSPORT_NAME)
        return name
    if any(map(str.isdigit, typed_name)) or not any(map(str.isalpha, typed_name)):
        raise FieldValueError(INVALID_NAME)
    return typed_name

"""Converts an invoice's text to values. Each function returns None for text that is not such a value."""

import re
import unicodedata
from collections.abc import Iterable
from datetime import date
from decimal import Decimal

from farelane.expenses.documents.invoice import InvoiceKind

MAX_NAME_LENGTH = 200
AMOUNT = re.compile(r"(-?)(?:¥|CNY)?(-?)(\d{1,12}(?:\.\d{1,2})?)0*", re.ASCII)
DATE = re.compile(r"(20\d\d)(?:[-/.年](\d\d?)[-/.月](\d\d?)|(\d\d)(\d\d))", re.ASCII)
RATE = re.compile(r"(\d{1,2}(?:\.\d{1,8})?)(%?)", re.ASCII)
NIGHT_COUNT = re.compile(r"(?:^| )间?[天晚夜日] ?([1-9]\d?)(?:\.0+)?(?: |$)", re.ASCII)
# CJK Radicals Supplement forms that PDF fonts substitute and NFKC leaves unchanged.
RADICALS = str.maketrans(
    "⺠⻄⻅⻆⻉⻋⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻨⻩⻬⻮⻰⻳", "民西见角贝车长门青韦页风飞食马骨鬼鱼鸟麦黄齐齿龙龟"
)
KINDS_BY_TITLE = {
    "铁路电子客票": InvoiceKind.RAIL,
    "航空运输电子客票": InvoiceKind.AIR,
    "专用发票": InvoiceKind.SPECIAL,
    "普通发票": InvoiceKind.ORDINARY,
}


def normalize_text(text: str | None) -> str:
    """Fold full-width forms and radicals into ordinary characters, and collapse whitespace."""
    words = unicodedata.normalize("NFKC", text or "").translate(RADICALS).split()
    return "".join(character for character in " ".join(words) if character.isprintable())


def remove_spaces(text: str | None) -> str:
    return normalize_text(text).replace(" ", "")


def match_text(pattern: str, text: str | None) -> str | None:
    match = re.fullmatch(pattern, remove_spaces(text).upper(), re.ASCII)
    return match[0] if match else None


def parse_name(text: str | None) -> str | None:
    name = normalize_text(text)
    return name if 0 < len(name) <= MAX_NAME_LENGTH else None


def parse_number(text: str | None) -> str | None:
    return match_text(r"\d{8,20}", text)


def parse_code(text: str | None) -> str | None:
    return match_text(r"\d{10,12}", text)


def parse_tax_id(text: str | None) -> str | None:
    return match_text(r"[0-9A-Z]{6,20}", text)


def parse_service_number(text: str | None) -> str | None:
    return match_text(r"[0-9A-Z]{0,2}\d{1,4}", text)


def parse_fen(text: str | None) -> int | None:
    match = AMOUNT.fullmatch(remove_spaces(text).replace(",", ""))
    if match is None:
        return None
    return int(Decimal(match[3]) * 100) * (-1 if match[1] or match[2] else 1)


def parse_date(text: str | None) -> date | None:
    """A time may follow the date."""
    match = DATE.match(re.sub(r" ?([年月]) ?", r"\1", normalize_text(text)))
    try:
        return date(*(int(part) for part in match.groups() if part)) if match else None
    except ValueError:
        return None


def parse_night_count(text: str | None) -> int | None:
    """`text` has a line's unit, then its quantity, such as "天 2"."""
    match = NIGHT_COUNT.search(normalize_text(text))
    return int(match[1]) if match else None


def parse_rates(texts: Iterable[str]) -> tuple[str, ...] | None:
    """Accepts "6%", "6.00%" and "0.060000"."""
    matches = [RATE.fullmatch(remove_spaces(text)) for text in texts]
    rates = {Decimal(match[1]) / (100 if match[2] else 1) for match in matches if match}
    return tuple(f"{rate.normalize():f}" for rate in sorted(rates) if rate < 1) or None


def parse_kind(text: str | None) -> InvoiceKind | None:
    """Return the kind whose title occurs first in `text`."""
    match = re.search("|".join(KINDS_BY_TITLE), remove_spaces(text))
    return KINDS_BY_TITLE[match[0]] if match else None


def parse_is_international(text: str | None) -> bool | None:
    return {"国内": False, "国际": True}.get(remove_spaces(text)[:2])


def sum_air_net_fen(fare_text: str | None, fuel_surcharge_text: str | None) -> int | None:
    fare_fen = parse_fen(fare_text)
    return None if fare_fen is None else fare_fen + (parse_fen(fuel_surcharge_text) or 0)

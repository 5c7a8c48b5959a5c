"""A report's period. Dates are inclusive and in the company's time zone."""

from datetime import date, timedelta
from enum import StrEnum


class Period(StrEnum):
    THIS_MONTH = "this_month"
    LAST_MONTH = "last_month"
    THIS_QUARTER = "this_quarter"
    THIS_YEAR = "this_year"
    LAST_6_MONTHS = "last_6_months"
    LAST_12_MONTHS = "last_12_months"
    CUSTOM = "custom"


# `resolve_period` ends these with the current month.
FULL_MONTH_COUNTS = {Period.THIS_QUARTER: 3, Period.THIS_YEAR: 12}


def get_month_start(day: date, month_offset: int) -> date:
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_offset, 12)
    return date(year, month_index + 1, 1)


def resolve_period(period: Period, today: date) -> tuple[date, date]:
    """Return the first and last date of a relative `period`. It ends no later than the current month."""
    first_offset, last_offset = {
        Period.THIS_MONTH: (0, 0),
        Period.LAST_MONTH: (-1, -1),
        Period.THIS_QUARTER: (-((today.month - 1) % 3), 0),
        Period.THIS_YEAR: (1 - today.month, 0),
        Period.LAST_6_MONTHS: (-5, 0),
        Period.LAST_12_MONTHS: (-11, 0),
    }[period]
    return get_month_start(today, first_offset), get_month_start(today, last_offset + 1) - timedelta(days=1)


def get_previous_period(period: Period, start_date: date, end_date: date, today: date) -> tuple[date, date]:
    """Return the period to compare with. If `end_date` is after `today`, it ends at the matching date."""
    last_date = min(end_date, today)
    if not (start_date.day == 1 and is_month_end(end_date)):
        length = end_date - start_date + timedelta(days=1)
        return start_date - length, last_date - length
    month_count = FULL_MONTH_COUNTS.get(period) or len(list_months(start_date, end_date))
    month_end = get_month_start(last_date, 1 - month_count) - timedelta(days=1)
    day = month_end.day if is_month_end(last_date) else min(last_date.day, month_end.day)
    return get_month_start(start_date, -month_count), month_end.replace(day=day)


def is_month_end(day: date) -> bool:
    return (day + timedelta(days=1)).day == 1


def list_months(start_date: date, end_date: date) -> list[str]:
    month_count = (end_date.year - start_date.year) * 12 + end_date.month - start_date.month + 1
    return [f"{get_month_start(start_date, offset):%Y-%m}" for offset in range(month_count)]

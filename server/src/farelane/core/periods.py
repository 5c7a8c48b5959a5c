"""Calendar months in a company's time zone. A month is written "YYYY-MM", which sorts chronologically."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Self
from zoneinfo import ZoneInfo

MONTH_PATTERN = r"^2[0-9]{3}-(0[1-9]|1[0-2])$"


@dataclass(frozen=True)
class Period:
    month: str
    time_zone: str

    @classmethod
    def from_instant(cls, instant: datetime, time_zone: str) -> Self:
        return cls(f"{instant.astimezone(ZoneInfo(time_zone)):%Y-%m}", time_zone)

    @property
    def starts_at(self) -> datetime:
        year, month = map(int, self.month.split("-"))
        return datetime(year, month, 1, tzinfo=ZoneInfo(self.time_zone))

    @property
    def ends_at(self) -> datetime:
        """Exclusive."""
        return self.get_next_period().starts_at

    def get_next_period(self) -> Self:
        year_offset, month_index = divmod(self.starts_at.month, 12)
        return type(self)(f"{self.starts_at.year + year_offset}-{month_index + 1:02}", self.time_zone)

    def get_previous_period(self) -> Self:
        return self.from_instant(self.starts_at - timedelta(days=1), self.time_zone)

    def get_settlement_time(self, settlement_day: int) -> datetime:
        """Return the local midnight that starts `settlement_day` of the following month."""
        return self.ends_at.replace(day=settlement_day)

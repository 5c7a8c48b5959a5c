from datetime import UTC, datetime, timedelta


class ControllableClock:
    """Runs at real speed, at an adjustable offset from the system clock."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_now(self, now: datetime) -> None:
        self._offset = now - datetime.now(UTC)

    def advance(self, duration: timedelta) -> None:
        self._offset += duration

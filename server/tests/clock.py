from datetime import UTC, datetime, timedelta

from dev.clock import ControllableClock

TICK = timedelta(microseconds=1)


class TickingClock(ControllableClock):
    """Advances by `TICK` at each read instead of with real time, so a slow machine passes no deadline."""

    def __init__(self):
        self._now = datetime.now(UTC)

    def get_now(self):
        self._now += TICK
        return self._now

    def set_now(self, now):
        self._now = now.astimezone(UTC)

    def advance(self, duration):
        self._now += duration


def get_future_date(day_count):
    """For a production app, which uses the system clock."""
    return str(datetime.now(UTC).date() + timedelta(days=day_count))

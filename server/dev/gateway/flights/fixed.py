"""Economy offers that exist on every date. No other offer of the route has one of their prices."""

from dataclasses import dataclass
from datetime import time


@dataclass(frozen=True)
class FixedFare:
    price_yuan: int
    # The refund fee in yuan, by the number of hours before departure until which it applies.
    refund_fees: dict[int, int]


FIXED_FARES_BY_ROUTE = {
    ("beijing", "shanghai"): {
        time(17, 0): FixedFare(2180, {4: 0, 0: 110}),
        time(18, 0): FixedFare(1480, {48: 0, 0: 150}),
        time(19, 30): FixedFare(800, {168: 0, 48: 80, 4: 160, 0: 320}),
        time(20, 30): FixedFare(900, {0: 90}),
        time(21, 45): FixedFare(620, {48: 180, 4: 370}),
    },
    ("shanghai", "los-angeles"): {time(13, 0): FixedFare(6800, {168: 400, 4: 1200})},
}

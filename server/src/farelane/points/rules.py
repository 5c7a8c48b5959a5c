"""One point is worth one fen."""

FEN_SAVED_PER_POINT = 1000
MAX_EARNED_PERCENT = 5


def calculate_earned_points(*, cap_fen: int, price_fen: int) -> int:
    return min(max(0, cap_fen - price_fen) // FEN_SAVED_PER_POINT, price_fen * MAX_EARNED_PERCENT // 100)


def calculate_spendable_points(*, balance: int, price_fen: int) -> int:
    return max(0, min(balance, price_fen // 2))


def calculate_shortfall(*, balance: int, reversed_points: int) -> int:
    """Return the part of `reversed_points` that `balance` cannot cover."""
    return max(0, reversed_points - max(0, balance))

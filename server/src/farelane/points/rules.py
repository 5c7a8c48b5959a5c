"""One point is worth one fen."""

FEN_SAVED_PER_POINT = 1000


def calculate_earned_points(*, cap_fen: int, price_fen: int) -> int:
    return max(0, cap_fen - price_fen) // FEN_SAVED_PER_POINT


def calculate_spendable_points(*, balance: int, price_fen: int) -> int:
    return max(0, min(balance, price_fen // 2))

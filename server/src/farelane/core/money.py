def format_fen(amount_fen: int) -> str:
    """Format an amount for a message: 123450 gives "¥1,234.50" and 80000 gives "¥800"."""
    yuan, fen = divmod(abs(amount_fen), 100)
    sign = "-" if amount_fen < 0 else ""
    return f"{sign}¥{yuan:,}.{fen:02}" if fen else f"{sign}¥{yuan:,}"

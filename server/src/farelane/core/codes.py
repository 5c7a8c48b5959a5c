import secrets

# 32 characters, without I, O, 0 and 1, which are easily confused.
ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"


def generate_code(length: int) -> str:
    """Return a random code, for people to read and type, with 5 bits of entropy per character."""
    return "".join(secrets.choice(ALPHABET) for _ in range(length))

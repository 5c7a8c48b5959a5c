"""The text that a spreadsheet shows for a code which it stores as a number."""

import re

# A quoted or escaped literal, a colour or padding directive, a digit placeholder, or any other character.
FORMAT_TOKEN = re.compile(r'"([^"]*)"|\\(.)|\[[^\]]*\]|[_*].|([0#?])|(.)')
PLAIN_LITERALS = " -+()/:"


def format_number(value: float, number_format: str) -> str:
    """Apply a format of digits and literals, such as `0000`, `"E"0000`, `000-0000` or `0.00`.

    Under any other format the number is written in full, because "1.38E+10" is no one's mobile number.
    """
    section = number_format.partition(";")[0]
    if match := re.fullmatch(r"(0+)\.(0+)", section):
        return f"{value:0{len(section)}.{len(match[2])}f}"
    if value != int(value):
        return str(value)
    digits = str(int(value))
    tokens = FORMAT_TOKEN.findall(section)
    placeholder_count = sum(bool(placeholder) for _, _, placeholder, _ in tokens)
    if value < 0 or not placeholder_count or any(other not in PLAIN_LITERALS for *_, other in tokens):
        return digits
    text = ""
    for quoted, escaped, placeholder, other in reversed(tokens):
        if placeholder:
            placeholder_count -= 1
            # The leftmost placeholder takes all the remaining digits.
            taken = digits[-1:] if placeholder_count else digits
            digits = digits.removesuffix(taken)
            text = (taken or ("0" if placeholder == "0" else "")) + text
        else:
            text = quoted + escaped + other + text
    return text

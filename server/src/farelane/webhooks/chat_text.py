"""Makes a message that contains users' text safe for a chat robot."""

import re

ELLIPSIS = "…"
# Full-width forms read the same, and no chat client parses them as a tag or a mention.
FULL_WIDTH_FORMS = str.maketrans("<>@", "＜＞＠")
CONTROL_CHARACTERS = re.compile(r"[\x00-\x09\x0b-\x1f\x7f]")
# Chat clients turn a bare host name into a link.
HOST_NAME_DOT = re.compile(r"(?<=\w)\.(?=[A-Za-z]{2})")
IPV4_ADDRESS = re.compile(r"\d{1,3}(?:\.\d{1,3}){3}")


def disable_markup(text: str) -> str:
    """Return `text` without anything that a chat client renders as a mention or a link."""
    text = CONTROL_CHARACTERS.sub(" ", text).translate(FULL_WIDTH_FORMS)
    text = text.replace("://", "[:]//").replace("](", "] (")
    text = IPV4_ADDRESS.sub(lambda match: match[0].replace(".", "[.]"), text)
    return HOST_NAME_DOT.sub("[.]", text)


def truncate_to_bytes(text: str, max_byte_count: int) -> str:
    """Cut `text` on a character boundary, so that its UTF-8 with the ellipsis fits `max_byte_count`."""
    encoded = text.encode()
    if len(encoded) <= max_byte_count:
        return text
    return encoded[: max_byte_count - len(ELLIPSIS.encode())].decode(errors="ignore") + ELLIPSIS

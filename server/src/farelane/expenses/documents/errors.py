from enum import StrEnum


class Defect(StrEnum):
    UNSUPPORTED = "unsupported"
    HEIC = "heic"
    CORRUPT = "corrupt"
    PASSWORD_PROTECTED = "password_protected"
    RESOLUTION_TOO_HIGH = "resolution_too_high"
    # Parsing exceeded a limit of size, time or memory.
    TOO_COMPLEX = "too_complex"


class DocumentError(Exception):
    def __init__(self, defect: Defect) -> None:
        super().__init__(defect)
        self.defect = defect

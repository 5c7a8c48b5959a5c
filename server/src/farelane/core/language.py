from collections.abc import Sequence
from enum import StrEnum
from typing import Self

from pydantic import BaseModel, ConfigDict


class Language(StrEnum):
    EN = "en"
    ZH = "zh"


class LocalizedText(BaseModel):
    """A text in English and in Simplified Chinese."""

    model_config = ConfigDict(frozen=True)

    en: str
    zh: str

    @classmethod
    def from_text(cls, text: "str | LocalizedText") -> "LocalizedText":
        """A string, such as one that a user typed, is the same in both languages."""
        return cls(en=text, zh=text) if isinstance(text, str) else text

    def translate(self, language: Language) -> str:
        return self.zh if language is Language.ZH else self.en

    def interpolate(self, **parameters: object) -> Self:
        """Fill the `{name}` fields. A `LocalizedText` parameter contributes the matching translation."""
        en_values, zh_values = dict(parameters), dict(parameters)
        for name, value in parameters.items():
            if isinstance(value, LocalizedText):
                en_values[name], zh_values[name] = value.en, value.zh
        return type(self)(en=self.en.format_map(en_values), zh=self.zh.format_map(zh_values))


def join_texts(texts: Sequence[LocalizedText], separator: LocalizedText) -> LocalizedText:
    return LocalizedText(
        en=separator.en.join(text.en for text in texts), zh=separator.zh.join(text.zh for text in texts)
    )


def parse_accept_language(header: str | None) -> Language:
    return Language.ZH if header and header.lower().startswith("zh") else Language.EN

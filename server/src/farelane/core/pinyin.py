"""Lets a name be found by its pinyin or its initials."""

import re

from anyascii import anyascii

# The surnames whose reading differs from the character's most common one.
SURNAME_READINGS = {
    **{"曾": "Zeng", "单": "Shan", "解": "Xie", "仇": "Qiu", "朴": "Piao", "查": "Zha", "区": "Ou"},
    **{"乐": "Yue", "覃": "Qin", "翟": "Zhai", "缪": "Miao", "盖": "Ge", "尉": "Yu", "卜": "Bu"},
    **{"柏": "Bo", "秘": "Bi", "折": "She", "种": "Chong", "召": "Shao", "员": "Yun", "都": "Du"},
    **{"薄": "Bo", "长": "Chang"},
}


def normalize_pinyin(text: str) -> str:
    """Keep the letters only. Keyboards type "ü" as "v", passports as "yu", and `anyascii` gives "u"."""
    return re.sub(r"(?<=[ln])(?:v|yu)", "u", re.sub(r"[^a-z]", "", text.lower()))


def build_name_keys(name: str) -> str:
    """Return each reading and its initials: "曾伟" gives "cengwei cw zengwei zw"."""
    readings = [anyascii(name)]
    if surname_reading := SURNAME_READINGS.get(name[:1]):
        readings.append(surname_reading + anyascii(name[1:]))
    keys = []
    for reading in readings:
        syllables = re.findall(r"[A-Z]?[a-z]+|[A-Z]+(?![a-z])", reading)
        keys += [normalize_pinyin(reading), normalize_pinyin("".join(syllable[0] for syllable in syllables))]
    return " ".join(dict.fromkeys(keys))

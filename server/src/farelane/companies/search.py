from sqlalchemy import ColumnElement, or_

from farelane.companies.models import User
from farelane.core.pinyin import normalize_pinyin


def build_person_filter(search: str) -> ColumnElement[bool]:
    """Match a part of a user's name, its pinyin or initials, address or employee number."""
    columns = (User.name, User.email, User.employee_number)
    conditions = [column.icontains(search, autoescape=True) for column in columns]
    if search.isascii() and search.replace(" ", "").replace("'", "").isalpha():
        conditions.append(User.name_keys.contains(normalize_pinyin(search)))
    return or_(*conditions)
